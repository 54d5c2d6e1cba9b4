import type { Schemas } from '../../../api/types';

export type DestinationId = Pick<Schemas['Departure'], 'lineId' | 'headsign'>;

export interface DestinationCoverage extends DestinationId {
  untilMs: number;
}

/** Up to when a list of departures is complete: it omits none that leaves by then. */
export interface Coverage {
  /** Applies to every line and headsign that is not in `destinations`. */
  untilMs: number;
  destinations: DestinationCoverage[];
}

export function isSameDestination(
  first: DestinationId,
  second: DestinationId,
): boolean {
  return first.lineId === second.lineId && first.headsign === second.headsign;
}

export function getCoverageEndMs(
  { untilMs, destinations }: Coverage,
  destination: DestinationId,
): number {
  return (
    destinations.find(candidate => isSameDestination(candidate, destination))
      ?.untilMs ?? untilMs
  );
}

/** Up to when every line and headsign is complete. */
export function getCompleteUntilMs({
  untilMs,
  destinations,
}: Coverage): number {
  return Math.min(
    untilMs,
    ...destinations.map(destination => destination.untilMs),
  );
}

/** Each destination is complete for as long as either coverage says so. */
export function mergeCoverages(first: Coverage, second: Coverage): Coverage {
  const destinations = [
    ...first.destinations,
    ...second.destinations.filter(
      destination =>
        !first.destinations.some(other =>
          isSameDestination(other, destination),
        ),
    ),
  ];

  return {
    untilMs: Math.max(first.untilMs, second.untilMs),
    destinations: destinations.map(destination => ({
      ...destination,
      untilMs: Math.max(
        getCoverageEndMs(first, destination),
        getCoverageEndMs(second, destination),
      ),
    })),
  };
}
