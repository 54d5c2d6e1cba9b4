import { describe, expect, it } from 'vitest';
import { readTestFeed } from '../../../../../test/gtfsFiles.js';
import { TEST_FEED_ID } from '../../../../../test/textTimetable.js';
import { applyTripUpdates } from '../../../../../test/tripUpdateFixtures.js';
import { compileTimetable } from '../compileTimetable.js';

async function compileCoachFeed() {
  const gtfs = await readTestFeed({
    'routes.txt': 'route_id,route_short_name,route_type\nL1,K2,106',
    'trips.txt': 'route_id,service_id,trip_id,trip_route_type\nL1,S,T1,701',
    'transfers.txt': `from_stop_id,to_stop_id,from_route_id,transfer_type,min_transfer_time
      B,B,L1,2,600`,
  });
  return compileTimetable([{ id: TEST_FEED_ID, gtfs }], {
    isInServiceArea: () => true,
  });
}

describe('a coach under a rail route', () => {
  it("follows the route's transfer rules", async () => {
    const { transferRules, routes } = await compileCoachFeed();

    expect(
      transferRules.map(({ from }) => routes[from.routeIndex].line.id),
    ).toEqual(['t:L1@bus']);
  });

  it("matches an update that names the route and the trip's start time", async () => {
    const { report } = applyTripUpdates(await compileCoachFeed(), [
      { trip: { routeId: 'L1', startTime: '08:00:00' }, delay: 120 },
    ]);

    expect(report.matchedCount).toBe(1);
  });
});
