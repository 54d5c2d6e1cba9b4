import { formatDayAndTime } from '../../../utils/dateFormat';
import { MINUTES_PER_HOUR } from '../../../utils/quantityFormat';
import { describeVehicle, type TextFormat } from '../../planner';
import type { GuidanceProblem } from '../engine';
import type {
  GuidanceSnapshot,
  Leg,
  Message,
  OnBoardPhase,
  StreetPhase,
} from '../types';
import {
  describeBikeEnd,
  describeStreetLeg,
  describeTurn,
  describeWait,
  describeWay,
} from './legText';
import { describeProblem } from './problemText';
import { getCountdownMin, getLegEndMs, getRemainingMin } from './timing';
import { t } from './translate';

/** The problem that replaces the instruction. Getting off comes before a problem further on. */
export function getLeadingProblem({
  status: { problem, phase, legIndex, isEnded },
}: GuidanceSnapshot): GuidanceProblem | null {
  const isGettingOff =
    phase.type === 'onBoard' && phase.remainingStopCount === 1;

  return isEnded || (problem && problem.legIndex > legIndex && isGettingOff)
    ? null
    : problem;
}

/** What the user has to do next. */
export function describeInstruction(
  snapshot: GuidanceSnapshot,
  format: TextFormat,
): Message {
  const { legs, status, nowMs } = snapshot;
  const { phase, legIndex } = status;
  const problem = getLeadingProblem(snapshot);

  if (problem) {
    return describeProblem(problem, snapshot, format);
  }
  if (status.isEnded || phase.type === 'arrived') {
    return describeEnd(snapshot);
  }

  switch (phase.type) {
    case 'beforeDeparture':
      return {
        title: describeLeaving(phase.leaveAtMs, nowMs, format),
        detail: describeStreetLeg(legs[legIndex]),
      };
    case 'street':
      return describeStreet(phase, snapshot, format);
    case 'waiting':
      return describeWait(legs[legIndex], nowMs, format);
    case 'onBoard':
      return describeOnBoard(phase, snapshot, format);
  }
}

export function describeEnd({ legs, status }: GuidanceSnapshot): Message {
  const detail = legs[legs.length - 1].toName;

  if (status.phase.type !== 'arrived') {
    return { title: t('arrival.ended'), detail };
  }
  return {
    title: t(
      status.source === 'position' ? 'arrival.reached' : 'arrival.predicted',
    ),
    detail,
  };
}

/** "Technolac, in 2 min" */
export function describeLegEnd(
  snapshot: GuidanceSnapshot,
  legIndex: number,
  format: TextFormat,
): string {
  return t('onBoard.stopIn', {
    name: snapshot.legs[legIndex].toName,
    duration: formatTimeToLegEnd(snapshot, legIndex, format),
  });
}

export function describeStayingAboard(nextLeg: Leg): Message {
  return {
    title: t('onBoard.stay'),
    detail: t('onBoard.continuesAs', { name: describeVehicle(nextLeg) }),
  };
}

function formatTimeToLegEnd(
  snapshot: GuidanceSnapshot,
  legIndex: number,
  format: TextFormat,
): string {
  return format.formatDuration(
    getRemainingMin(getLegEndMs(snapshot, legIndex), snapshot.nowMs),
  );
}

function describeLeaving(
  leaveAtMs: number,
  nowMs: number,
  format: TextFormat,
): string {
  const countdownMin = getCountdownMin(leaveAtMs, nowMs);

  if (countdownMin >= MINUTES_PER_HOUR) {
    return t('leave.at', {
      time: formatDayAndTime(leaveAtMs, nowMs, format.formatDate),
    });
  }
  return countdownMin > 0
    ? t('leave.in', { duration: format.formatDuration(countdownMin) })
    : t('leave.now');
}

function describeStreet(
  { stepIndex, nextTurn }: StreetPhase,
  snapshot: GuidanceSnapshot,
  format: TextFormat,
): Message {
  const { legIndex, legRemainingMeters, source } = snapshot.status;
  const leg = snapshot.legs[legIndex];

  // A predicted position is too rough to turn by.
  if (source === 'schedule') {
    return {
      title: describeStreetLeg(leg),
      detail: t('street.about', {
        duration: formatTimeToLegEnd(snapshot, legIndex, format),
      }),
    };
  }
  if (nextTurn) {
    return describeTurn(
      leg.steps[nextTurn.stepIndex],
      nextTurn.distanceMeters,
      format,
    );
  }
  return (
    describeBikeEnd(leg, legRemainingMeters, format) ?? {
      title: t('street.endIn', {
        name: leg.toName,
        distance: format.formatDistance(legRemainingMeters),
      }),
      detail: stepIndex === null ? '' : describeWay(leg.steps[stepIndex]),
    }
  );
}

function describeOnBoard(
  { nextStopIndex, remainingStopCount, alightingLegIndex }: OnBoardPhase,
  snapshot: GuidanceSnapshot,
  format: TextFormat,
): Message {
  const { legs, status } = snapshot;
  const leg = legs[status.legIndex];
  const name = legs[alightingLegIndex].toName;
  const nextStop = leg.trip?.intermediateStops
    .slice(nextStopIndex)
    .find(stop => !stop.cancelled);

  if (remainingStopCount === null) {
    const duration = formatTimeToLegEnd(snapshot, alightingLegIndex, format);
    return {
      title: t('waiting.in', { name, duration }),
      detail: describeVehicle(leg),
    };
  }
  if (remainingStopCount === 1) {
    return {
      title: t('onBoard.getOff'),
      detail: describeLegEnd(snapshot, alightingLegIndex, format),
    };
  }
  if (!nextStop && alightingLegIndex > status.legIndex) {
    return describeStayingAboard(legs[status.legIndex + 1]);
  }
  return {
    title: t('onBoard.stopsTo', { count: remainingStopCount, name }),
    detail: t('onBoard.nextStop', { name: nextStop?.name ?? leg.toName }),
  };
}
