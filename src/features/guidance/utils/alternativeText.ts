import { MINUTE_MS } from '../../../constants/time';
import { formatClockTime } from '../../../utils/dateFormat';
import { getLegName, type TextFormat } from '../../planner';
import type { GuidanceSnapshot, Itinerary, Leg, Message } from '../types';
import { t } from './translate';
import { buildAlternativeSearch, findAlightingLegIndex } from './tripSwitch';

export function findFirstVehicleLeg({ legs }: Itinerary): Leg | undefined {
  return legs.find(({ mode }) => mode !== 'walk');
}

/** "From Liberté instead", then how long to stay on board. */
export function describeAlternativeOrigin(snapshot: GuidanceSnapshot): Message {
  const { origin } = buildAlternativeSearch(snapshot);
  const { phase } = snapshot.status;
  const stopCount =
    phase.type === 'onBoard' && findAlightingLegIndex(snapshot) !== null
      ? phase.remainingStopCount
      : null;

  return {
    title:
      origin.kind === 'place'
        ? t('alternatives.fromStop', { name: origin.name })
        : t('alternatives.fromHere'),
    detail: stopCount
      ? t('alternatives.stayOnBoard', { count: stopCount })
      : '',
  };
}

/** In whole minutes of the clock, as the two arrival times are displayed. */
export function getArrivalDifferenceMin(
  alternative: Itinerary,
  { trip }: GuidanceSnapshot,
): number {
  const getMinute = ({ arriveAt }: Itinerary): number =>
    Math.floor(Date.parse(arriveAt) / MINUTE_MS);

  return getMinute(alternative) - getMinute(trip.itinerary);
}

export function describeArrivalDifference(
  differenceMin: number,
  format: TextFormat,
): string {
  if (differenceMin === 0) {
    return t('alternatives.sameTime');
  }
  return t(differenceMin > 0 ? 'alternatives.later' : 'alternatives.earlier', {
    duration: format.formatDuration(Math.abs(differenceMin)),
  });
}

/** "Take Bus 1 at 08:18" */
export function describeSwitch(alternative: Itinerary): string {
  const leg = findFirstVehicleLeg(alternative);

  return leg?.trip?.headwayMin === null
    ? t('alternatives.take', {
        name: getLegName(leg),
        time: formatClockTime(leg.startAt),
      })
    : t('alternatives.takeRoute');
}
