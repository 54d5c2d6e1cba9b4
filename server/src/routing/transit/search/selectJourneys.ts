import { Run } from '../timetable/run.js';
import {
  getAccessibilityPenalty,
  getAccessPenalty,
  type SearchContext,
} from './searchPass.js';
import type { Journey, Ride } from './types.js';

interface Candidate {
  journey: Journey;
  rideCount: number;
  /** The cost beyond the duration. */
  penalty: number;
}

function getRidePenalty(
  { query, network: { data } }: SearchContext,
  ride: Ride,
): number {
  const { stops } = data.timetable;
  const { pattern } = new Run(data, ride.tripIndex, ride.serviceDay);

  return (
    (ride.transfer?.walkSeconds ?? 0) +
    getAccessibilityPenalty(
      query,
      stops[ride.fromStopIndex].wheelchairBoarding,
    ) +
    getAccessibilityPenalty(query, pattern.wheelchairAccessible) +
    getAccessibilityPenalty(query, stops[ride.toStopIndex].wheelchairBoarding)
  );
}

function createCandidate(context: SearchContext, journey: Journey): Candidate {
  const { accesses, egresses } = context.query;
  const { rides } = journey;
  const endpointPenalty =
    getAccessPenalty(accesses[journey.accessIndex]) +
    getAccessPenalty(egresses[journey.egressIndex]);

  return {
    journey,
    rideCount: rides.filter(ride => ride.transfer?.kind !== 'inSeat').length,
    penalty: rides.reduce(
      (sum, ride) => sum + getRidePenalty(context, ride),
      endpointPenalty,
    ),
  };
}

function isAtLeastAsGood(first: Candidate, second: Candidate): boolean {
  return (
    first.journey.departureSeconds >= second.journey.departureSeconds &&
    first.journey.arrivalSeconds <= second.journey.arrivalSeconds &&
    first.rideCount <= second.rideCount &&
    first.penalty <= second.penalty
  );
}

/** The Pareto set on departure, arrival, rides and penalty, by departure. */
export function selectJourneys(
  context: SearchContext,
  journeys: Journey[],
): Journey[] {
  let selected: Candidate[] = [];

  for (const candidate of journeys.map(journey =>
    createCandidate(context, journey),
  )) {
    if (!selected.some(other => isAtLeastAsGood(other, candidate))) {
      selected = [
        ...selected.filter(other => !isAtLeastAsGood(candidate, other)),
        candidate,
      ];
    }
  }

  return selected
    .map(candidate => candidate.journey)
    .sort(
      (first, second) =>
        first.departureSeconds - second.departureSeconds ||
        first.arrivalSeconds - second.arrivalSeconds,
    );
}
