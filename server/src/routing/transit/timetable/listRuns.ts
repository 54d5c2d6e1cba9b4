import { findLowerBound } from '../../../utils/collections.js';
import {
  getServiceDayStart,
  isServiceActive,
  SECONDS_PER_DAY,
} from '../../../model/serviceDay.js';
import type { TransitData } from '../realtime/types.js';
import { getTimeZone, Run } from './run.js';
import type { Pattern } from './types.js';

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

/** The first service day that starts at or after `epochSeconds`. */
export function findFirstDayFrom(
  epochSeconds: number,
  timeZone: string,
): number {
  let serviceDay = Math.floor(epochSeconds / SECONDS_PER_DAY);
  while (getServiceDayStart(serviceDay, timeZone) < epochSeconds) {
    serviceDay += 1;
  }
  return serviceDay;
}

/** The runs of a pattern, of any service day, that can leave a stop between two instants. */
export function listRuns(
  data: TransitData,
  patternIndex: number,
  fromSeconds: number,
  toSeconds: number,
): Run[] {
  const { minDelaySeconds, maxDelaySeconds } = data.overlay;
  const pattern = getPattern(data, patternIndex);
  const { tripStartSeconds, minOffsets, maxOffsets } = pattern;
  const minStartSeconds =
    fromSeconds - maxOffsets[maxOffsets.length - 1] - maxDelaySeconds;
  const maxStartSeconds = toSeconds - minOffsets[0] - minDelaySeconds;

  const earliestDayStart =
    minStartSeconds - tripStartSeconds[tripStartSeconds.length - 1];
  const latestDayStart = maxStartSeconds - tripStartSeconds[0];
  const timeZone = getTimeZone(data.timetable, pattern);
  const firstDay = findFirstDayFrom(earliestDayStart, timeZone);

  const runs: Run[] = [];
  for (
    let serviceDay = firstDay;
    getServiceDayStart(serviceDay, timeZone) <= latestDayStart;
    serviceDay++
  ) {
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
