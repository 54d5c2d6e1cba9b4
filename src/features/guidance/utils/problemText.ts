import { formatClockTime } from '../../../utils/dateFormat';
import { getLegName, type TextFormat } from '../../planner';
import type { GuidanceProblem } from '../engine';
import type { GuidanceSnapshot, Message } from '../types';
import { getVehicleDelayMin } from './timing';
import { t } from './translate';

export function describeProblem(
  { type, legIndex }: GuidanceProblem,
  snapshot: GuidanceSnapshot,
  format: TextFormat,
): Message {
  const leg = snapshot.legs[legIndex];
  const name = getLegName(leg);
  const time = formatClockTime(leg.startAt);
  const departure = t('problem.departure', { time, name: leg.fromName });

  switch (type) {
    case 'missedConnection': {
      const hasLeft = Date.parse(leg.startAt) < snapshot.nowMs;
      return {
        title: t(hasLeft ? 'problem.missed' : 'problem.willMiss', { name }),
        detail: describeVehicleDelay(snapshot, format) ?? departure,
      };
    }
    case 'departureOverdue':
      return {
        title: t('problem.overdue', { name, time }),
        detail: t('problem.overdueDetail'),
      };
    case 'legCancelled':
      return {
        title: t('planner:warnings.cancelled', { name }),
        detail: departure,
      };
    case 'rentalUnavailable':
      return {
        title: t(
          `planner:warnings.${leg.mode === 'bike' ? 'noBike' : 'noCar'}`,
        ),
        detail: leg.rental?.docksAvailable === 0 ? leg.toName : leg.fromName,
      };
    case 'stopPassed':
      return {
        title: t('problem.stopPassed', { name: leg.toName }),
        detail: t('onBoard.getOff'),
      };
    case 'offRoute':
      return {
        title: t('problem.offRoute'),
        detail: t('problem.offRouteDetail', { name: leg.toName }),
      };
  }
}

function describeVehicleDelay(
  snapshot: GuidanceSnapshot,
  format: TextFormat,
): string | null {
  const delayMin = getVehicleDelayMin(snapshot) ?? 0;

  return delayMin > 0
    ? t('problem.vehicleLate', {
        name: getLegName(snapshot.legs[snapshot.status.legIndex]),
        duration: format.formatDuration(delayMin),
      })
    : null;
}
