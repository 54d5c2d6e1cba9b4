import { useMemo } from 'react';
import { useRegion } from '../../../api/region';
import { useFilterStore } from '../store/filters';
import { listOfferedTypes, type NearbyType } from '../utils/nearbyTypes';

export interface TypeFilter {
  /** The types that the region has. */
  offeredTypes: NearbyType[];
  selectedTypes: NearbyType[];
}

export function useTypeFilter(): TypeFilter {
  const region = useRegion().data;
  const hiddenTypes = useFilterStore(filters => filters.hiddenTypes);

  return useMemo(() => {
    const offeredTypes = listOfferedTypes(region);

    return {
      offeredTypes,
      selectedTypes: offeredTypes.filter(type => !hiddenTypes.includes(type)),
    };
  }, [hiddenTypes, region]);
}
