import { MINUTE_MS } from '../../../constants/time';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dateFormat';
import type { DepartureTiming } from '../../stops';
import type { RouteStop, Vehicle } from '../types';

const COUNTDOWN_LIMIT_MIN = 60;

/** Where a trip is relative to the user's stop. */
export interface TripStatus {
  tone: Tone;
  message: string;
  /** Null when the departure is over, cancelled or an hour or more away. */
  countdownMin: number | null;
  timing: DepartureTiming;
  vehicle: Vehicle | undefined;
}

function describeApproach(
  stops: RouteStop[],
  vehicle: Vehicle,
  userStopIndex: number,
): string {
  const stop = stops[userStopIndex].name;
  const count = stops
    .slice(vehicle.stopIndex, userStopIndex)
    .filter(({ timing }) => !timing?.isCancelled).length;

  if (count > 0) {
    return i18n.t('lines:status.stopsBefore', { count, stop });
  }
  return vehicle.isAtStop && vehicle.stopIndex === userStopIndex
    ? i18n.t('lines:status.atStop', { stop })
    : i18n.t('lines:status.approaching', { stop });
}

/** Null for a line without a trip, and for a trip without exact times. */
export function getTripStatus(
  stops: RouteStop[],
  now: Date,
): TripStatus | null {
  const userStopIndex = stops.findIndex(({ isUserStop }) => isUserStop);
  const timing = stops[userStopIndex]?.timing;
  if (!timing) {
    return null;
  }

  const { name: stop, isPassed } = stops[userStopIndex];
  const [vehicle] = stops.flatMap(({ vehicles }) => vehicles);
  const status = { timing, vehicle, countdownMin: null };
  const time = formatDayAndTime(timing.departAtMs, now);
  const minutesLeft = Math.floor(
    (timing.departAtMs - now.getTime()) / MINUTE_MS,
  );

  if (timing.isCancelled) {
    const message = stops.every(other => other.timing?.isCancelled)
      ? i18n.t('lines:status.cancelled')
      : i18n.t('lines:status.skipped', { stop });
    return { ...status, tone: 'error', message };
  }
  if (isPassed) {
    const message = i18n.t('lines:status.departed', { stop });
    return { ...status, tone: 'neutral', message };
  }
  if (!vehicle && minutesLeft < 0) {
    const message = i18n.t('lines:status.wasDue', { stop, time });
    return { ...status, tone: 'neutral', message };
  }

  const hasCountdown = minutesLeft >= 0 && minutesLeft < COUNTDOWN_LIMIT_MIN;
  return {
    ...status,
    tone: vehicle || timing.isRealtime ? 'success' : 'accent',
    message: vehicle
      ? describeApproach(stops, vehicle, userStopIndex)
      : i18n.t('lines:status.due', { stop, time }),
    countdownMin: hasCountdown ? minutesLeft : null,
  };
}
