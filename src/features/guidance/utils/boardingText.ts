import { MINUTE_MS } from '../../../constants/time';
import { formatClockTime } from '../../../utils/dateFormat';
import { MINUTES_PER_HOUR } from '../../../utils/quantityFormat';
import { joinPhrases } from '../../../utils/textJoin';
import { isTimetabledLeg, type TextFormat } from '../../planner';
import type { GuidanceSnapshot, Leg } from '../types';
import { getCountdownMin, hasRecentRealtime } from './timing';
import { t } from './translate';

export interface BoardingNote {
  text: string;
  tone: 'success' | 'warning' | 'neutral';
}

interface BoardingText {
  /** Null for a vehicle without a departure time. */
  countdown: string | null;
  isRealtime: boolean;
  isScheduled: boolean;
  note: BoardingNote | null;
  following: string | null;
}

export function formatTimes(timesMs: number[]): string {
  return joinPhrases(timesMs.map(formatClockTime));
}

export function describeBoarding(
  snapshot: GuidanceSnapshot,
  legIndex: number,
  followingTimesMs: number[],
  format: TextFormat,
): BoardingText {
  const leg = snapshot.legs[legIndex];
  const isTimetabled = isTimetabledLeg(leg) && !leg.trip?.cancelled;
  const isRealtime = isTimetabled && hasRecentRealtime(leg, snapshot);

  return {
    countdown: describeCountdown(leg, snapshot.nowMs, format),
    isRealtime,
    isScheduled: isTimetabled && !isRealtime,
    note:
      describeSpareTime(snapshot, legIndex, format) ??
      describeAvailability(leg, format),
    following:
      followingTimesMs.length > 0
        ? t('boarding.following', { times: formatTimes(followingTimesMs) })
        : null,
  };
}

function describeCountdown(
  { mode, trip, startAt }: Leg,
  nowMs: number,
  format: TextFormat,
): string | null {
  const countdownMin = getCountdownMin(Date.parse(startAt), nowMs);

  if (trip?.cancelled) {
    return t('common:realtime.cancelled');
  }
  if (mode !== 'taxi' && trip?.headwayMin !== null) {
    return null;
  }
  if (countdownMin < 0 || countdownMin >= MINUTES_PER_HOUR) {
    return formatClockTime(startAt);
  }
  return countdownMin === 0
    ? t('boarding.now')
    : format.formatDuration(countdownMin);
}

function describeSpareTime(
  { legs, status: { nextBoarding, phase } }: GuidanceSnapshot,
  legIndex: number,
  format: TextFormat,
): BoardingNote | null {
  if (
    nextBoarding?.legIndex !== legIndex ||
    nextBoarding.spareMs === null ||
    legs[legIndex].trip?.cancelled
  ) {
    return null;
  }
  // Until the user sets out, the walk is timed to end at the departure.
  if (phase.type === 'waiting' || phase.type === 'beforeDeparture') {
    const time = formatClockTime(nextBoarding.departAtMs);
    return { text: t('boarding.atStop', { time }), tone: 'neutral' };
  }

  const spareMin = Math.trunc(nextBoarding.spareMs / MINUTE_MS);
  const duration = format.formatDuration(Math.abs(spareMin));

  if (spareMin > 0) {
    return { text: t('boarding.spare', { duration }), tone: 'success' };
  }
  return {
    text:
      spareMin < 0 ? t('boarding.short', { duration }) : t('boarding.tight'),
    tone: 'warning',
  };
}

function describeAvailability(
  { trip, rental }: Leg,
  format: TextFormat,
): BoardingNote | null {
  if (trip?.headwayMin) {
    const duration = format.formatDuration(trip.headwayMin);
    return { text: t('planner:leg.headway', { duration }), tone: 'neutral' };
  }
  if (rental?.isAvailabilityKnown && rental.bikesAvailable !== null) {
    return {
      text: t('planner:leg.bikesAvailable', { count: rental.bikesAvailable }),
      tone: rental.bikesAvailable > 0 ? 'success' : 'warning',
    };
  }
  return null;
}
