import { findLowerBound } from '../../../collections.js';
import {
  getServiceDayStart,
  isServiceActive,
  SECONDS_PER_DAY,
} from '../../../feeds/gtfs/serviceDay.js';
import type { TransitData } from '../realtime/types.js';
import { getTimeZone, Run } from './run.js';
import type { Pattern } from './types.js';

/** The largest difference between UTC and a local time. */
const MAX_UTC_OFFSET_SECONDS = 14 * 3600;

export function getPattern(
  { timetable, overlay }: TransitData,
  patternIndex: number,
): Pattern {
  return (
    timetable.patterns[patternIndex] ??
    overlay.added.patterns[patternIndex - timetable.patterns.length]
  );
}

/** The runs of a pattern on `serviceDay` whose scheduled start, in epoch seconds, is in the range. */
export function listDayRuns(
  data: TransitData,
  patternIndex: number,
  serviceDay: number,
  minStartSeconds = -Infinity,
  maxStartSeconds = Infinity,
): Run[] {
  const { timetable, overlay } = data;
  const isAdded = patternIndex >= timetable.patterns.length;
  const { services } = isAdded ? overlay.added : timetable;
  const firstTripIndex = isAdded ? timetable.trips.length : 0;
  const pattern = getPattern(data, patternIndex);
  const { tripIndexes, tripStartSeconds, tripServiceIndexes } = pattern;

  const dayStartSeconds = getServiceDayStart(
    serviceDay,
    getTimeZone(timetable, pattern),
  );
  const startIndex = findLowerBound(
    tripIndexes.length,
    index => dayStartSeconds + tripStartSeconds[index] >= minStartSeconds,
  );
  const endIndex = findLowerBound(
    tripIndexes.length,
    index => dayStartSeconds + tripStartSeconds[index] > maxStartSeconds,
  );

  const runs: Run[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (isServiceActive(services[tripServiceIndexes[index]], serviceDay)) {
      runs.push(new Run(data, firstTripIndex + tripIndexes[index], serviceDay));
    }
  }
  return runs;
}

/**
 * The runs of a pattern, of any service day, that can leave `position` between two instants.
 * Without `position`, those that can leave any stop.
 */
export function listRuns(
  data: TransitData,
  patternIndex: number,
  fromSeconds: number,
  toSeconds: number,
  position?: number,
): Run[] {
  const { minDelaySeconds, maxDelaySeconds } = data.overlay;
  const { tripStartSeconds, minOffsets, maxOffsets } = getPattern(
    data,
    patternIndex,
  );
  const minStartSeconds =
    fromSeconds -
    maxOffsets[position ?? maxOffsets.length - 1] -
    maxDelaySeconds;
  const maxStartSeconds =
    toSeconds - minOffsets[position ?? 0] - minDelaySeconds;

  const earliestDayStart =
    minStartSeconds - tripStartSeconds[tripStartSeconds.length - 1];
  const latestDayStart = maxStartSeconds - tripStartSeconds[0];
  const firstDay = Math.ceil(
    (earliestDayStart - MAX_UTC_OFFSET_SECONDS) / SECONDS_PER_DAY,
  );
  const lastDay = Math.floor(
    (latestDayStart + MAX_UTC_OFFSET_SECONDS) / SECONDS_PER_DAY,
  );

  const runs: Run[] = [];
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    runs.push(
      ...listDayRuns(
        data,
        patternIndex,
        serviceDay,
        minStartSeconds,
        maxStartSeconds,
      ),
    );
  }
  return runs;
}
