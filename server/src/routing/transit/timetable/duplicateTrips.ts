import { getOrCreate, groupBy } from '../../../utils/collections.js';
import { ServiceOverlap } from './serviceOverlap.js';
import type { Pattern, Schedule, Timetable } from './types.js';

/** Equal for the patterns that offer users the same calls of one line. */
function getCallsKey({ routeIndex, stops }: Pattern): string {
  const calls = stops.map(
    stop =>
      `${stop.stopIndex},${stop.canBoard},${stop.canAlight},${stop.isOnDemand}`,
  );
  return `${routeIndex} ${calls.join(' ')}`;
}

/** Groups of two or more trips with the same line, stops and times, accessible vehicles first. */
function listEqualTrips({ patterns, trips }: Schedule): number[][] {
  const accessiblePatterns = patterns.filter(
    pattern => pattern.wheelchairAccessible === 'yes',
  );
  const orderedPatterns = new Set([...accessiblePatterns, ...patterns]);

  return [...groupBy(orderedPatterns, getCallsKey).values()]
    .flatMap(equalPatterns => [
      ...groupBy(
        equalPatterns.flatMap(pattern => pattern.tripIndexes),
        tripIndex => {
          const { startSeconds, timingIndex, headway } = trips[tripIndex];
          return `${startSeconds} ${timingIndex} ${headway?.seconds} ${headway?.periodSeconds}`;
        },
      ).values(),
    ])
    .filter(tripIndexes => tripIndexes.length > 1);
}

/** Removes from each trip's service the days on which an equal trip runs, and returns those trips. */
export function removeDuplicateRuns(
  schedule: Schedule,
): Timetable['duplicateTripIndexes'] {
  const { patterns, trips, services } = schedule;
  const overlap = new ServiceOverlap();
  const duplicateTripIndexes = new Map<string, number[]>();

  function removeCommonDays(tripIndex: number, keptTripIndex: number): void {
    const trip = trips[tripIndex];
    const service = services[trip.serviceIndex];
    const remainder = overlap.subtractDays(
      service,
      services[trips[keptTripIndex].serviceIndex],
    );
    if (remainder === service) {
      return;
    }

    if (!services.includes(remainder)) {
      services.push(remainder);
    }
    trip.serviceIndex = services.indexOf(remainder);

    const pattern = patterns[trip.patternIndex];
    pattern.tripServiceIndexes[pattern.tripIndexes.indexOf(tripIndex)] =
      trip.serviceIndex;
    getOrCreate(duplicateTripIndexes, trip.id, () => []).push(keptTripIndex);
  }

  for (const tripIndexes of listEqualTrips(schedule)) {
    tripIndexes.forEach((tripIndex, rank) => {
      for (const keptTripIndex of tripIndexes.slice(0, rank)) {
        removeCommonDays(tripIndex, keptTripIndex);
      }
    });
  }
  return duplicateTripIndexes;
}

/** The trip `tripId`, then the trips that replace it on some days. Empty if the id is unknown. */
export function listEquivalentTrips(
  { tripIndexById, duplicateTripIndexes }: Timetable,
  tripId: string,
): number[] {
  const tripIndex = tripIndexById.get(tripId);
  return tripIndex === undefined
    ? []
    : [tripIndex, ...(duplicateTripIndexes.get(tripId) ?? [])];
}
