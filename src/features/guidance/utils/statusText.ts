import { MINUTE_MS } from '../../../constants/time';
import { formatClockTime, formatDayAndTime } from '../../../utils/dateFormat';
import {
  describeRealtimeStatus,
  describeVehicle,
  getLegName,
  SPOKEN,
  type TextFormat,
} from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { describeInstruction } from './instructionText';
import { describeDeparture, describeWay } from './legText';
import { getRemainingMin, getVehicleDelayMin } from './timing';
import { listSentences, t, toSentence } from './translate';

/** "Arrive 08:31" */
export function describeArrival(
  { status: { arriveAtMs }, nowMs }: GuidanceSnapshot,
  key: 'arrival.time' | 'arrival.spoken' = 'arrival.time',
): string {
  return arriveAtMs === null
    ? t('arrival.unknown')
    : t(key, { time: formatDayAndTime(arriveAtMs, nowMs) });
}

/** "Technolac · 28 min", or "Bus 1 · on time · 7 min" on board. */
export function describeRemainder(
  snapshot: GuidanceSnapshot,
  format: TextFormat,
): string {
  const { legs, status, nowMs } = snapshot;
  const leg = legs[status.legIndex];
  const duration =
    status.arriveAtMs !== null &&
    format.formatDuration(getRemainingMin(status.arriveAtMs, nowMs));

  if (status.phase.type !== 'onBoard') {
    return format.join([legs[legs.length - 1].toName, duration]);
  }
  return format.join([
    getLegName(leg),
    describeRealtimeStatus({ ...leg, delayMin: getVehicleDelayMin(snapshot) }),
    duration,
  ]);
}

/** Null unless the search has a deadline that the trip now misses. */
export function describeMissedDeadline({
  trip,
  status: { arriveAtMs },
}: GuidanceSnapshot): string | null {
  const { time } = trip.search;

  return time.kind === 'arriveBy' &&
    arriveAtMs !== null &&
    arriveAtMs >= Date.parse(time.dateTime) + MINUTE_MS
    ? t('arrival.late', { deadline: formatClockTime(time.dateTime) })
    : null;
}

/** The answer to "Where am I?". */
export function buildStatusSpeech(snapshot: GuidanceSnapshot): string[] {
  const { legs, status } = snapshot;
  const { phase, nextBoarding, source } = status;
  const location =
    source === 'position'
      ? describeLocation(snapshot)
      : t('location.predicted');
  const outlook = [
    nextBoarding &&
      phase.type !== 'waiting' &&
      describeDeparture(legs[nextBoarding.legIndex]),
    phase.type !== 'arrived' && describeArrival(snapshot, 'arrival.spoken'),
  ];

  return [
    ...(location ? [toSentence(location)] : []),
    ...listSentences(describeInstruction(snapshot, SPOKEN)),
    ...outlook.flatMap(text => (text ? toSentence(text) : [])),
  ];
}

function describeLocation({ legs, status }: GuidanceSnapshot): string | null {
  const { phase, legIndex, problem } = status;
  const leg = legs[legIndex];

  if (problem?.type === 'offRoute' || problem?.type === 'stopPassed') {
    return null;
  }
  if (phase.type === 'street' && phase.stepIndex !== null) {
    return t('location.onWay', {
      way: describeWay(leg.steps[phase.stepIndex]),
    });
  }
  if (phase.type === 'waiting') {
    return t('location.atStop', { name: leg.fromName });
  }
  return phase.type === 'onBoard'
    ? t('location.onBoard', { name: describeVehicle(leg) })
    : null;
}
