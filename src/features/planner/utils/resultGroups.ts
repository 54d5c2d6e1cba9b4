import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { getDayOffset } from '../../../utils/dateFormat';
import type { Itinerary } from '../types';

export type OtherRun = Schemas['Itinerary']['otherRuns'][number];

export interface DayGroup {
  /** Days from today to the departures. */
  dayOffset: number;
  itineraries: Itinerary[];
}

export function isTransitItinerary({ legs }: Itinerary): boolean {
  return legs.some(({ mode }) => mode === 'bus' || mode === 'train');
}

/** Bus and train itineraries are in departure order. The others keep the planner's order. */
export function groupResults(
  itineraries: Itinerary[],
  now: Date,
): { transitGroups: DayGroup[]; otherGroups: DayGroup[] } {
  const transitItineraries = itineraries
    .filter(isTransitItinerary)
    .sort(
      (first, second) =>
        Date.parse(first.departAt) - Date.parse(second.departAt) ||
        Date.parse(first.arriveAt) - Date.parse(second.arriveAt),
    );
  const otherItineraries = itineraries.filter(
    itinerary => !isTransitItinerary(itinerary),
  );

  return {
    transitGroups: groupByDay(transitItineraries, now),
    otherGroups: groupByDay(otherItineraries, now),
  };
}

/** A run stays listed during its minute of departure. */
export function listRemainingRuns(
  { otherRuns }: Itinerary,
  now: Date,
): OtherRun[] {
  return otherRuns.filter(
    run => Date.parse(run.departAt) + MINUTE_MS > now.getTime(),
  );
}

function groupByDay(itineraries: Itinerary[], now: Date): DayGroup[] {
  const dayOffsets = itineraries.map(({ departAt }) =>
    getDayOffset(departAt, now),
  );

  return [...new Set(dayOffsets)]
    .sort((first, second) => first - second)
    .map(dayOffset => ({
      dayOffset,
      itineraries: itineraries.filter(
        (_itinerary, index) => dayOffsets[index] === dayOffset,
      ),
    }));
}
