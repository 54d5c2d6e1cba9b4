import type { Schemas } from '../../../api/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../constants/time';

export const DEPARTURE_POLL_INTERVAL_MS = 30 * SECOND_MS;
/** How many departures a stop's sheet shows and speaks. */
export const NEXT_DEPARTURE_COUNT = 5;

const REALTIME_MAX_AGE_MS = 3 * MINUTE_MS;
const COUNTDOWN_LIMIT_MIN = 60;
/** The API does not give the end of a headway period, so a cached one is assumed to last this long. */
const HEADWAY_VALIDITY_MS = HOUR_MS;

/** A stop and its departures as they were at `updatedAtMs`. */
export interface DepartureBoard {
  stop: Schemas['Stop'];
  departures: Schemas['Departure'][];
  updatedAtMs: number;
}

export interface DepartureTiming {
  scheduledAtMs: number;
  /** The expected time when `isRealtime`, else the scheduled time. */
  departAtMs: number;
  /** Negative when the vehicle is early. */
  delayMin: number;
  isRealtime: boolean;
  isCancelled: boolean;
}

/** A departure as it is shown at `now`. */
export interface UpcomingDeparture extends DepartureTiming {
  id: string;
  line: Schemas['Line'];
  headsign: string;
  platformCode: string | null;
  /** Set when the line has no exact times. `departAtMs` is then the start of its service. */
  headwayMin: number | null;
  now: Date;
}

export function getDepartureTiming(
  {
    scheduledAt,
    expectedAt,
    realtime,
    cancelled,
  }: Schemas['TimetableDeparture'],
  updatedAtMs: number,
  now: Date,
): DepartureTiming {
  const isFresh = now.getTime() - updatedAtMs <= REALTIME_MAX_AGE_MS;
  const isRealtime = realtime && isFresh && expectedAt !== null;
  const scheduledAtMs = Date.parse(scheduledAt);
  const departAtMs = isRealtime ? Date.parse(expectedAt) : scheduledAtMs;

  return {
    scheduledAtMs,
    departAtMs,
    // The difference of the two clock times, so that it agrees with them on screen.
    delayMin:
      Math.floor(departAtMs / MINUTE_MS) -
      Math.floor(scheduledAtMs / MINUTE_MS),
    isRealtime,
    isCancelled: cancelled,
  };
}

/** The departures that have not left at `now`, the soonest first. */
export function listUpcomingDepartures(
  { stop, departures, updatedAtMs }: DepartureBoard,
  now: Date,
): UpcomingDeparture[] {
  return departures
    .flatMap(departure => {
      const { id, lineId, headsign, platformCode, headwayMin } = departure;
      const line = stop.lines.find(candidate => candidate.id === lineId);
      const timing = getDepartureTiming(departure, updatedAtMs, now);

      return line
        ? { ...timing, id, line, headsign, platformCode, headwayMin, now }
        : [];
    })
    .filter(departure => getExpiryMs(departure, updatedAtMs) >= now.getTime())
    .sort((a, b) => a.departAtMs - b.departAtMs);
}

/** Whole minutes left, rounded down. Null when a clock time or a headway is shown instead. */
export function getCountdownMin({
  departAtMs,
  headwayMin,
  now,
}: UpcomingDeparture): number | null {
  const countdownMin = Math.floor((departAtMs - now.getTime()) / MINUTE_MS);

  return headwayMin === null && countdownMin < COUNTDOWN_LIMIT_MIN
    ? countdownMin
    : null;
}

/** True for an exact time that comes from the timetable alone. */
export function isScheduledOnly({
  isRealtime,
  isCancelled,
  headwayMin,
}: UpcomingDeparture): boolean {
  return !isRealtime && !isCancelled && headwayMin === null;
}

function getExpiryMs(
  { departAtMs, headwayMin }: UpcomingDeparture,
  updatedAtMs: number,
): number {
  return headwayMin === null
    ? departAtMs
    : Math.max(departAtMs, updatedAtMs) + HEADWAY_VALIDITY_MS;
}
