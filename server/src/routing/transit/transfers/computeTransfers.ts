import { isSeparated } from '../../street/search/arrivals.js';
import { computeFootpaths } from '../../street/footpaths.js';
import type { Footpath, StreetRouter } from '../../street/types.js';
import type { Timetable } from '../timetable/types.js';
import { buildTransfers } from './buildTransfers.js';
import type { Transfers } from './types.js';

const MAX_TRANSFER_DISTANCE_METERS = 500;

/** Routes between the stops of `timetable` on the streets, and builds its transfers. */
export function computeTransfers(
  timetable: Timetable,
  streetRouter: StreetRouter,
): Transfers {
  const listFootpaths = (profile: 'walk' | 'wheelchair'): Footpath[] =>
    computeFootpaths(
      streetRouter,
      timetable.stops,
      profile,
      MAX_TRANSFER_DISTANCE_METERS,
    );
  const { locations } = streetRouter.createTargetSet(
    timetable.stops,
    'wheelchair',
  );

  return buildTransfers(timetable, {
    walk: listFootpaths('walk'),
    stepFree: listFootpaths('wheelchair'),
    isSeparated: (fromStopIndex, toStopIndex) =>
      isSeparated(locations[fromStopIndex], locations[toStopIndex]),
  });
}
