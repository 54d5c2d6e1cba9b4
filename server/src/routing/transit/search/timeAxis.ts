import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';

/** A search time later than any other. Sums of it and a duration stay 32-bit integers. */
export const NEVER = 1_000_000_000;

/**
 * The search only ever moves towards larger times. An arrive-by query runs on an axis that
 * points into the past, from the destination, along reversed routes and transfers.
 */
export interface TimeAxis {
  isBackward: boolean;
  /** The epoch seconds of search time 0. */
  originSeconds: number;
}

/** The axis, shared by all queries of one UTC day, on which `timeSeconds` is in the first 24 h. */
export function createTimeAxis(
  timeSeconds: number,
  isBackward: boolean,
): TimeAxis {
  const day = Math.floor(timeSeconds / SECONDS_PER_DAY);
  return {
    isBackward,
    originSeconds: (isBackward ? day + 1 : day) * SECONDS_PER_DAY,
  };
}

/** A 32-bit integer, also for an infinite `epochSeconds`. */
export function toSearchTime(
  { isBackward, originSeconds }: TimeAxis,
  epochSeconds: number,
): number {
  const time = isBackward
    ? originSeconds - epochSeconds
    : epochSeconds - originSeconds;
  return Math.max(-NEVER, Math.min(NEVER, time)) | 0;
}

export function toPatternPosition(
  { isBackward }: TimeAxis,
  stopCount: number,
  searchPosition: number,
): number {
  return isBackward ? stopCount - 1 - searchPosition : searchPosition;
}
