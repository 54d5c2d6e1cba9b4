import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import { formatServiceDay, SECONDS_PER_DAY } from './serviceDay.js';

const TWO_DIGIT_NUMBERS = Array.from({ length: 60 }, (_, value) =>
  String(value).padStart(2, '0'),
);

export const formatDay = memoizeLastCall(formatServiceDay);

/** Date.toISOString for whole seconds, several times faster: one response has thousands of instants. */
export function formatInstant(epochSeconds: number): string {
  const day = Math.floor(epochSeconds / SECONDS_PER_DAY);
  const secondOfDay = Math.floor(epochSeconds - day * SECONDS_PER_DAY);
  const hours = TWO_DIGIT_NUMBERS[Math.floor(secondOfDay / 3600)];
  const minutes = TWO_DIGIT_NUMBERS[Math.floor(secondOfDay / 60) % 60];

  return `${formatDay(day)}T${hours}:${minutes}:${TWO_DIGIT_NUMBERS[secondOfDay % 60]}.000Z`;
}

/** The difference of the two clock times that a user sees. */
export function countClockMinutes(
  startSeconds: number,
  endSeconds: number,
): number {
  return Math.floor(endSeconds / 60) - Math.floor(startSeconds / 60);
}
