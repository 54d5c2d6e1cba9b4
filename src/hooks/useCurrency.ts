import { useRegion } from '../api/region';

/** The region's ISO 4217 code; undefined until the region has loaded once. */
export function useCurrency(): string | undefined {
  return useRegion().data?.currency;
}
