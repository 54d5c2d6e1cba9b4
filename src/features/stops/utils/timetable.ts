import type { Schemas } from '../../../api/types';
import { moment } from '../../../i18n/moment';
import { getDepartureTiming, type DepartureTiming } from './departureRules';
import { toServiceDate } from './serviceDate';

const FOOTNOTE_MARKS = 'abcdefghijklmnopqrstuvwxyz';

/** What leaves on one date, and that date's trips past midnight, for one line in one direction, as it was at `updatedAtMs`. */
export interface DirectionTimetable {
  serviceDate: string;
  line: Schemas['Line'];
  direction: Schemas['TimetableDirection'];
  updatedAtMs: number;
  /** True when it comes from a stored schedule, without realtime. */
  isStored?: boolean;
}

export interface TimetableSelection {
  line: Schemas['Line'] | undefined;
  /** Empty when `line` does not run that day. */
  directions: Schemas['TimetableDirection'][];
  direction: Schemas['TimetableDirection'] | undefined;
}

/** Marks the departures whose headsign differs from their direction's. */
interface Footnote {
  mark: string;
  headsign: string;
}

export interface TimetableEntry extends DepartureTiming {
  id: string;
  tripId: string;
  serviceDate: string;
  footnote: Footnote | undefined;
  /** True when it is scheduled on another calendar date than the timetable's. */
  isOtherDay: boolean;
  isPast: boolean;
  isNext: boolean;
}

/** Falls back to the first line that runs that day, and to its first direction. */
export function resolveSelection(
  { stop, lines }: Schemas['StopTimetable'],
  lineId: string | undefined,
  headsign: string | undefined,
): TimetableSelection {
  const line =
    stop.lines.find(({ id }) => id === lineId) ??
    lines.at(0)?.line ??
    stop.lines.at(0);
  const directions =
    lines.find(lineTimetable => lineTimetable.line.id === line?.id)
      ?.directions ?? [];
  const direction =
    directions.find(candidate => candidate.headsign === headsign) ??
    directions.at(0);

  return { line, directions, direction };
}

export function listFootnotes(
  direction: Schemas['TimetableDirection'],
): Footnote[] {
  const headsigns = new Set(
    direction.departures.map(({ headsign }) => headsign),
  );
  headsigns.delete(direction.headsign);

  return [...headsigns].map((headsign, index) => ({
    mark: FOOTNOTE_MARKS.charAt(index),
    headsign,
  }));
}

/** No entry of a future service date is marked as next. */
export function listTimetableEntries(
  { serviceDate, direction, updatedAtMs }: DirectionTimetable,
  now: Date,
): TimetableEntry[] {
  const footnotes = listFootnotes(direction);
  const entries = direction.departures.map(departure => {
    const timing = getDepartureTiming(departure, updatedAtMs, now);

    return {
      ...timing,
      id: departure.id,
      tripId: departure.tripId,
      serviceDate: departure.serviceDate,
      footnote: footnotes.find(
        ({ headsign }) => headsign === departure.headsign,
      ),
      isOtherDay: toServiceDate(timing.scheduledAtMs) !== serviceDate,
      isPast: timing.departAtMs < now.getTime(),
    };
  });

  const hasServiceDayBegun = serviceDate <= toServiceDate(now);
  const nextEntry = entries
    .filter(({ isPast, isCancelled }) => !isPast && !isCancelled)
    .sort((a, b) => a.departAtMs - b.departAtMs)
    .at(0);

  return entries.map(entry => ({
    ...entry,
    isNext: hasServiceDayBegun && entry === nextEntry,
  }));
}

/** The rows of the grid. Hours after midnight follow the evening, as in `entries`. */
export function groupEntriesByHour(
  entries: TimetableEntry[],
): TimetableEntry[][] {
  const entriesByHour = new Map<string, TimetableEntry[]>();

  for (const entry of entries) {
    // The UTC offset separates the two 02:00 hours of the night on which clocks go back.
    const hour = moment(entry.scheduledAtMs).format('YYYY-MM-DD HH Z');
    entriesByHour.set(hour, [...(entriesByHour.get(hour) ?? []), entry]);
  }
  return [...entriesByHour.values()];
}
