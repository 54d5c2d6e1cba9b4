import { createFakeClock } from '../../../../test/fakeClock.js';
import { createTestClient } from '../../../../test/testClient.js';
import { EMPTY_OVERLAY } from '../../../routing/transit/realtime/buildOverlay.js';
import { createStopService } from '../../../runtime/stopService.js';
import { createStopsRouter } from '../routes.js';

/** Serves the stops of `timetable` at 07:00 on TEST_SERVICE_DAY, without realtime data. */
export function createStopsClient(timetable) {
  const stopService = createStopService({
    timetable,
    carpoolStops: [],
    timeZone: 'UTC',
    territory: { findMunicipalityName: () => null },
    clock: createFakeClock('2027-03-01T07:00:00Z'),
    getOverlay: () => EMPTY_OVERLAY,
    isRealtimeUnavailable: () => false,
  });
  return createTestClient(createStopsRouter(() => stopService));
}
