import { joinSentences } from '../../../utils/textJoin';
import { describeVehicle, VISIBLE, type TextFormat } from '../../planner';
import type { Cue, FutureCue } from '../engine';
import type { GuidanceSnapshot, Leg, Message } from '../types';
import {
  describeEnd,
  describeLegEnd,
  describeStayingAboard,
} from './instructionText';
import {
  describeBikeEnd,
  describeDeparture,
  describeHeading,
  describePlatformChange,
  describeStreetLeg,
  describeTurn,
  describeWait,
} from './legText';
import { describeProblem } from './problemText';
import { t } from './translate';

export function describeCue(
  cue: Cue,
  snapshot: GuidanceSnapshot,
  format: TextFormat,
): Message {
  const { legs, status, nowMs } = snapshot;
  const { legIndex } = cue;
  const leg = legs[legIndex];

  switch (cue.type) {
    case 'leave': {
      const firstVehicleLeg = legs.slice(1).find(({ mode }) => mode !== 'walk');
      const { title, detail } = describeLegStart(leg, nowMs, format);
      return {
        title: t('leave.now'),
        detail: joinSentences([
          firstVehicleLeg && describeDeparture(firstVehicleLeg),
          title,
          detail,
        ]),
      };
    }
    case 'legStart':
      return describeLegStart(leg, nowMs, format);
    case 'board':
      // The cue comes in the last minute, whatever the time at which it is scheduled.
      return describeWait(leg, Date.parse(leg.startAt), format);
    case 'turn':
      return describeTurn(leg.steps[cue.stepIndex], cue.distanceMeters, format);
    case 'getOffSoon':
    case 'getOff':
      return {
        title: t(`onBoard.${cue.type}`),
        detail: joinSentences([
          describeLegEnd(snapshot, legIndex, format),
          status.source === 'schedule' && t('location.predicted'),
        ]),
      };
    case 'stayAboard':
      return describeStayingAboard(leg);
    case 'legEnd':
      return (
        describeBikeEnd(leg, status.legRemainingMeters, format) ?? {
          title: t('onBoard.dropOff', { name: leg.toName }),
          detail: '',
        }
      );
    case 'platformChange':
      return {
        title: describePlatformChange(leg),
        detail: describeVehicle(leg),
      };
    case 'arrive':
      return describeEnd(snapshot);
    case 'problem':
      return describeProblem(
        { type: cue.problemType, legIndex },
        snapshot,
        format,
      );
  }
}

/** The text that will be true at `cue.timeMs`, when no position confirms it. */
export function describePredictedCue(
  cue: FutureCue,
  snapshot: GuidanceSnapshot,
): Message {
  return describeCue(
    cue,
    {
      ...snapshot,
      status: { ...snapshot.status, source: 'schedule' },
      nowMs: cue.timeMs,
    },
    VISIBLE,
  );
}

function describeLegStart(
  leg: Leg,
  nowMs: number,
  format: TextFormat,
): Message {
  if (leg.trip || leg.mode === 'taxi') {
    return describeWait(leg, nowMs, format);
  }

  const firstStep = leg.steps.at(0);
  return {
    title: describeStreetLeg(leg),
    detail: firstStep ? describeHeading(firstStep) : '',
  };
}
