import type { GtfsFrequency } from '../../../feeds/gtfs/types.js';
import { toFrequencyTripId } from '../../../model/ids.js';
import type { Trip } from './types.js';

type TripStart = Pick<Trip, 'id' | 'startSeconds' | 'headway'>;

/** One trip for each exact run, and one for each period that has only a headway. */
export function expandFrequencies(
  tripId: string,
  frequencies: GtfsFrequency[],
): TripStart[] {
  function createTripStart(
    startSeconds: number,
    headway: Trip['headway'],
  ): TripStart {
    return {
      id: toFrequencyTripId(tripId, startSeconds),
      startSeconds,
      headway,
    };
  }

  return frequencies.flatMap(
    ({ startSeconds, endSeconds, headwaySeconds, hasExactTimes }) => {
      const periodSeconds = endSeconds - startSeconds;
      if (!hasExactTimes) {
        return createTripStart(startSeconds, {
          seconds: headwaySeconds,
          periodSeconds,
        });
      }

      const runCount = Math.ceil(periodSeconds / headwaySeconds);
      return Array.from({ length: runCount }, (_, runIndex) =>
        createTripStart(startSeconds + runIndex * headwaySeconds, null),
      );
    },
  );
}
