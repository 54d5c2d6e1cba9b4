import { Run } from '../timetable/run.js';
import {
  getAccessibilityPenalty,
  getAccessPenalty,
  type SearchInput,
} from './searchPass.js';
import type { Journey, JourneyLeg } from './types.js';

interface RatedJourney {
  journey: Journey;
  boardingCount: number;
  /** The cost beyond the duration. */
  penalty: number;
}

function getLegPenalty(
  { query, network: { data } }: SearchInput,
  leg: JourneyLeg,
): number {
  const { stops } = data.timetable;
  const { pattern } = new Run(data, leg.tripIndex, leg.serviceDay);

  return (
    (leg.transfer?.walkSeconds ?? 0) +
    getAccessibilityPenalty(
      query,
      stops[leg.fromStopIndex].wheelchairBoarding,
    ) +
    getAccessibilityPenalty(query, pattern.wheelchairAccessible) +
    getAccessibilityPenalty(query, stops[leg.toStopIndex].wheelchairBoarding)
  );
}

function rateJourney(input: SearchInput, journey: Journey): RatedJourney {
  const { accesses, egresses } = input.query;
  const { legs } = journey;
  const endpointPenalty =
    getAccessPenalty(accesses[journey.accessIndex]) +
    getAccessPenalty(egresses[journey.egressIndex]);

  return {
    journey,
    boardingCount: legs.filter(leg => leg.transfer?.kind !== 'inSeat').length,
    penalty: legs.reduce(
      (sum, leg) => sum + getLegPenalty(input, leg),
      endpointPenalty,
    ),
  };
}

function isAtLeastAsGood(first: RatedJourney, second: RatedJourney): boolean {
  return (
    first.journey.departureSeconds >= second.journey.departureSeconds &&
    first.journey.arrivalSeconds <= second.journey.arrivalSeconds &&
    first.boardingCount <= second.boardingCount &&
    first.penalty <= second.penalty
  );
}

/** The Pareto set on departure, arrival, boardings and penalty, by departure. */
export function selectJourneys(
  input: SearchInput,
  journeys: Journey[],
): Journey[] {
  let selected: RatedJourney[] = [];

  for (const rated of journeys.map(journey => rateJourney(input, journey))) {
    if (!selected.some(other => isAtLeastAsGood(other, rated))) {
      selected = [
        ...selected.filter(other => !isAtLeastAsGood(rated, other)),
        rated,
      ];
    }
  }

  return selected
    .map(rated => rated.journey)
    .sort(
      (first, second) =>
        first.departureSeconds - second.departureSeconds ||
        first.arrivalSeconds - second.arrivalSeconds,
    );
}
