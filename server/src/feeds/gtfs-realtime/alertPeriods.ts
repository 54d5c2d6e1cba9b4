import type { transit_realtime } from 'gtfs-realtime-bindings';
import { getOptionalNumber } from './feedMessage.js';

/** Epoch seconds; `endSeconds` is exclusive. An open end is infinite. */
export interface AlertPeriod {
  startSeconds: number;
  endSeconds: number;
}

/** The union of `ranges` as sorted, disjoint periods. No range means always. */
export function readAlertPeriods(ranges?: transit_realtime.ITimeRange[] | null): AlertPeriod[] {
  const sortedPeriods = (ranges?.length ? ranges : [{}])
    .map(range => ({
      // Some publishers write 0 for an open end.
      startSeconds: getOptionalNumber(range, 'start') || -Infinity,
      endSeconds: getOptionalNumber(range, 'end') || Infinity,
    }))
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
