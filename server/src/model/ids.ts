import * as z from 'zod';

const MAX_ID_LENGTH = 300;

/** `<feed id>:<source id>`. The source id is opaque, so it is not trimmed. */
export const feedScopedIdSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .refine(
    value => !/[\p{Cc}\p{Cs}]/u.test(value),
    'must not contain control characters',
  );

export function toScopedId(feedId: string, sourceId: string): string {
  return `${feedId}:${sourceId}`;
}

/** The inverse of toScopedId. */
export function removeFeedScope(scopedId: string): string {
  return scopedId.slice(scopedId.indexOf(':') + 1);
}

/** The id of a trip that frequencies.txt generates from the trip `tripId`. */
export function toFrequencyTripId(
  tripId: string,
  startSeconds: number,
): string {
  return `${tripId}@${startSeconds}`;
}

/** The inverse of toFrequencyTripId. */
export function removeFrequencySuffix(frequencyTripId: string): string {
  return frequencyTripId.slice(0, frequencyTripId.lastIndexOf('@'));
}
