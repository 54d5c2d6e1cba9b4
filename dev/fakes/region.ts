import { queryClient } from '../../src/api/queryClient';
import { regionQueryOptions } from '../../src/api/region';
import { setTimeZone } from '../../src/i18n/moment';
import { regionFixture } from '../fixtures/region';

/** Puts the app in the state that follows a successful GET /region. */
export function loadRegionFixture(): void {
  queryClient.setQueryData(regionQueryOptions.queryKey, regionFixture);
  setTimeZone(regionFixture);
}
