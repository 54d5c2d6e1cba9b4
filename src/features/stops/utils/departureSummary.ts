import type { Schemas } from '../../../api/types';
import { HOUR_MS } from '../../../constants/time';
import type { DepartureBoard } from './departureBoard';
import {
  listUpcomingDepartures,
  type UpcomingDeparture,
} from './departureRules';

const MAX_DESTINATION_COUNT = 6;

/** The departures of one line towards one headsign. */
export interface Destination {
  line: Schemas['Line'];
  headsign: string;
  /** Undefined when the board has run out of these departures. */
  next: UpcomingDeparture | undefined;
  /** The first departure after `next` that is not cancelled. */
  following: UpcomingDeparture | undefined;
}

export interface DepartureSummary {
  /** By line, then by headsign. Empty when no departure is left. */
  destinations: Destination[];
  /** The stop's lines that are in none of `destinations`. */
  otherLines: Schemas['Line'][];
}

/** What a stop's card shows: whole lines, in an order that does not change as vehicles leave. */
export function summarizeDepartures(
  board: DepartureBoard,
  now: Date,
): DepartureSummary {
  const { lines } = board.stop;
  const departures = listUpcomingDepartures(board, now);
  if (departures.length === 0) {
    return { destinations: [], otherLines: lines };
  }

  const lineGroups = lines.map(line =>
    listLineDestinations(line, board, departures, now),
  );
  const destinations = selectLineGroups(lineGroups, now).flat();

  return {
    destinations,
    otherLines: lines.filter(line =>
      destinations.every(destination => destination.line !== line),
    ),
  };
}

function listLineDestinations(
  line: Schemas['Line'],
  { coverage }: DepartureBoard,
  departures: UpcomingDeparture[],
  now: Date,
): Destination[] {
  const lineDepartures = departures.filter(({ lineId }) => lineId === line.id);
  const exhaustedDestinations = coverage.destinations.filter(
    ({ lineId, untilMs }) => lineId === line.id && untilMs < now.getTime(),
  );
  const headsigns = new Set(
    [...lineDepartures, ...exhaustedDestinations].map(
      ({ headsign }) => headsign,
    ),
  );

  return [...headsigns]
    .sort((a, b) => a.localeCompare(b))
    .map(headsign => {
      const isExhausted = exhaustedDestinations.some(
        destination => destination.headsign === headsign,
      );
      const [next, ...laterDepartures] = isExhausted
        ? []
        : lineDepartures.filter(departure => departure.headsign === headsign);
      const following = laterDepartures.find(({ isCancelled }) => !isCancelled);

      return { line, headsign, next, following };
    });
}

/** The lines that fit in MAX_DESTINATION_COUNT rows. Those that leave within the hour have priority. */
function selectLineGroups(
  lineGroups: Destination[][],
  now: Date,
): Destination[][] {
  // Every line that leaves within the hour has the same rank, so the selection is stable.
  function getRank(destinations: Destination[]): number {
    const departAtMs = Math.min(
      ...destinations.map(({ next }) => next?.departAtMs ?? Number.MAX_VALUE),
    );
    return Math.max(departAtMs, now.getTime() + HOUR_MS);
  }

  const rankedGroups = lineGroups
    .filter(destinations => destinations.length > 0)
    .sort((a, b) => getRank(a) - getRank(b));
  const selectedGroups = new Set<Destination[]>();
  let rowCount = 0;

  for (const destinations of rankedGroups) {
    if (
      rowCount === 0 ||
      rowCount + destinations.length <= MAX_DESTINATION_COUNT
    ) {
      selectedGroups.add(destinations);
      rowCount += destinations.length;
    }
  }
  return lineGroups.filter(destinations => selectedGroups.has(destinations));
}
