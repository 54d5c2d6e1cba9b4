import type { Schemas } from '../../../api/types';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import type { SelectedTrip } from '../../../types/navigation';
import { getHeadwayExpiryMs, type DepartureBoard } from './departureBoard';

export const DEPARTURE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export const REALTIME_MAX_AGE_MS = 3 * MINUTE_MS;
const COUNTDOWN_LIMIT_MIN = 60;

export type DeparturePlatform = Pick<
  Schemas['Departure'],
  'platformCode' | 'isPlatformChanged'
>;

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
export interface UpcomingDeparture extends DepartureTiming, DeparturePlatform {
  id: string;
  tripId: string;
  serviceDate: string;
  lineId: string;
  line: Schemas['Line'];
  headsign: string;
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
  }: Pick<
    Schemas['TimetableDeparture'],
    'scheduledAt' | 'expectedAt' | 'realtime' | 'cancelled'
  >,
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

export function toSelectedTrip(
  {
    tripId,
    serviceDate,
    scheduledAtMs,
  }: Pick<UpcomingDeparture, 'tripId' | 'serviceDate' | 'scheduledAtMs'>,
  { lat, lon }: Schemas['Stop'],
): SelectedTrip {
  return { id: tripId, serviceDate, scheduledAtMs, stop: { lat, lon } };
}

/** The departures that have not left at `now`, the soonest first. */
export function listUpcomingDepartures(
  { stop, departures }: DepartureBoard,
  now: Date,
): UpcomingDeparture[] {
  return departures
    .flatMap(departure => {
      const {
        id,
        lineId,
        headsign,
        platformCode,
        isPlatformChanged,
        headwayMin,
      } = departure;
      const line = stop.lines.find(candidate => candidate.id === lineId);
      const timing = getDepartureTiming(departure, departure.updatedAtMs, now);
      const expiryMs =
        headwayMin === null ? timing.departAtMs : getHeadwayExpiryMs(departure);

      return line && expiryMs >= now.getTime()
        ? {
            ...timing,
            id,
            tripId: departure.tripId,
            serviceDate: departure.serviceDate,
            lineId,
            line,
            headsign,
            platformCode,
            isPlatformChanged,
            headwayMin,
            now,
          }
        : [];
    })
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
