export function toScopedId(feedId: string, sourceId: string): string {
  return `${feedId}:${sourceId}`;
}

/** The id of a trip that frequencies.txt generates from the trip `tripId`. */
export function toFrequencyTripId(
  tripId: string,
  startSeconds: number,
): string {
  return `${tripId}@${startSeconds}`;
}
