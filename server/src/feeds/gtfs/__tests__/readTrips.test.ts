import { expect, it } from 'vitest';
import { readTestFeed } from '../../../../test/gtfsFiles.js';

it.each([
  ['', { id: 'L1', mode: 'train' }],
  ['102', { id: 'L1', mode: 'train' }],
  ['701', { id: 'L1@bus', mode: 'bus', shortName: 'K2' }],
  ['715', { id: 'L1@ondemand', mode: 'ondemand' }],
])(
  'puts a rail trip whose trip_route_type is "%s" on the route %o',
  async (tripRouteType, expectedRoute) => {
    const feed = await readTestFeed({
      'routes.txt': 'route_id,route_short_name,route_type\nL1,K2,106',
      'trips.txt': `route_id,service_id,trip_id,trip_route_type\nL1,S,T1,${tripRouteType}`,
    });

    expect(feed.trips[0].route).toMatchObject(expectedRoute);
  },
);
