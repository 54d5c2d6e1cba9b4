import type { Coordinate } from '../../geometry/coordinate.js';
import { PROFILE_SPEEDS_MPS } from './speeds.js';
import type { Footpath, StreetRouter } from './types.js';

// Steps and slopes are slower than level ground, so a footpath can take longer than its length implies.
const CLIMB_ALLOWANCE_SECONDS = 120;

/** Every walk of at most `maxDistanceMeters` between two different stops, by fromStopIndex. */
export function computeFootpaths(
  router: StreetRouter,
  stops: readonly Coordinate[],
  profile: 'walk' | 'wheelchair',
  maxDistanceMeters: number,
): Footpath[] {
  const targetSet = router.createTargetSet(stops, profile);

  const maxDurationSeconds =
    maxDistanceMeters / PROFILE_SPEEDS_MPS[profile] + CLIMB_ALLOWANCE_SECONDS;

  return targetSet.locations.flatMap((root, fromStopIndex) => {
    if (!root) {
      return [];
    }
    return router
      .findTargets({
        root,
        targetSet,
        direction: 'forward',
        maxDurationSeconds,
      })
      .filter(
        ({ targetIndex, distanceMeters }) =>
          targetIndex !== fromStopIndex && distanceMeters <= maxDistanceMeters,
      )
      .map(({ targetIndex, distanceMeters, durationSeconds }) => ({
        fromStopIndex,
        toStopIndex: targetIndex,
        distanceMeters,
        durationSeconds,
      }));
  });
}
