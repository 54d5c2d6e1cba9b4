import type { transit_realtime } from '#gtfs-realtime';
import type { AlertPeriod } from '../../model/alert.js';
import { parseEpochSeconds } from './feedMessage.js';

const MAX_BOUND_SECONDS = Date.UTC(2100, 0, 1) / 1000;

/** Publishers write an open bound as 0, or as a date so distant that it cannot be formatted. */
function readBound(
  range: transit_realtime.ITimeRange,
  field: 'start' | 'end',
): number | null {
  const seconds = parseEpochSeconds(range[field]);
  if (seconds === null) {
    return null;
  }
  return seconds < MAX_BOUND_SECONDS ? seconds : Infinity;
}

/** The union of `ranges` as sorted, disjoint periods. No range means always. */
export function readAlertPeriods(
  ranges?: transit_realtime.ITimeRange[] | null,
): AlertPeriod[] {
  const sortedPeriods = (ranges?.length ? ranges : [{}])
    .map(range => ({
      startSeconds: readBound(range, 'start') ?? -Infinity,
      endSeconds: readBound(range, 'end') ?? Infinity,
    }))
    .filter(period => period.startSeconds < period.endSeconds)
    .sort((left, right) => left.startSeconds - right.startSeconds);

  const union: AlertPeriod[] = [];
  for (const period of sortedPeriods) {
    const previous = union.at(-1);
    if (previous && period.startSeconds <= previous.endSeconds) {
      previous.endSeconds = Math.max(previous.endSeconds, period.endSeconds);
    } else {
      union.push(period);
    }
  }
  return union;
}
