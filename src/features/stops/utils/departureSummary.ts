import type { Schemas } from '../../../api/types';
import type { UpcomingDeparture } from './departureRules';

const MAX_DESTINATION_COUNT = 3;

/** The departures of one line towards one headsign. */
export interface Destination {
  next: UpcomingDeparture;
  /** The first departure after `next` that is not cancelled. */
  following: UpcomingDeparture | undefined;
}

export interface DepartureSummary {
  destinations: Destination[];
  /** The stop's lines that are in none of `destinations`. */
  otherLines: Schemas['Line'][];
}

/** The lines of `stop` that have none of `departures`. */
export function listOtherLines(
  stop: Schemas['Stop'],
  departures: UpcomingDeparture[],
): Schemas['Line'][] {
  return stop.lines.filter(({ id }) =>
    departures.every(({ line }) => line.id !== id),
  );
}

/** What a stop's card shows of `departures`, which are sorted by time. */
export function summarizeDepartures(
  stop: Schemas['Stop'],
  departures: UpcomingDeparture[],
): DepartureSummary {
  const destinationsByKey = new Map<string, Destination>();

  for (const departure of departures) {
    const key = `${departure.line.id} ${departure.headsign}`;
    const destination = destinationsByKey.get(key);

    if (!destination) {
      destinationsByKey.set(key, { next: departure, following: undefined });
    } else if (!departure.isCancelled) {
      destination.following ??= departure;
    }
  }

  const destinations = [...destinationsByKey.values()].slice(
    0,
    MAX_DESTINATION_COUNT,
  );
  const otherLines = listOtherLines(
    stop,
    destinations.map(({ next }) => next),
  );

  return { destinations, otherLines };
}
