import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { moment } from '../../../i18n/moment';
import type { Leg } from '../types';
import { describeAscent, describeDescent } from './elevation';
import { isOwnBikeLeg, isSameStop, isTimetabledLeg } from './legs';
import { SPOKEN, t, type TextFormat } from './translate';

/** "Bus 1", "Train TER", "Carpool" or "Your bike". */
export function getLegName(leg: Leg): string {
  if (isOwnBikeLeg(leg)) {
    return t('leg.ownBike');
  }
  return [i18n.t(`modes.${leg.mode}`), leg.line?.shortName]
    .filter(Boolean)
    .join(' ');
}

/** "to Plage du Bourget" */
export function describeHeadsign({ trip }: Leg): string | null {
  return trip?.headsign ? t('leg.headsign', { headsign: trip.headsign }) : null;
}

/** "Bus 1 to Plage du Bourget" */
export function describeVehicle(leg: Leg): string {
  return [getLegName(leg), describeHeadsign(leg)].filter(Boolean).join(' ');
}

/** "11 stops · 20 min" or "Walk 4 min · 280 m · 35 m climb". */
export function describeLegLength(leg: Leg, format: TextFormat): string {
  const duration = format.formatDuration(leg.durationMin);

  if (
    leg.trip &&
    (leg.mode !== 'ondemand' || leg.trip.intermediateStops.length > 0)
  ) {
    return format.join([
      t('leg.stops', { count: leg.trip.intermediateStops.length + 1 }),
      duration,
    ]);
  }
  return format.join([
    t(`leg.${getActivity(leg)}`, { duration }),
    format.formatDistance(leg.distanceMeters),
    describeAscent([leg], format),
    describeDescent(leg, format),
  ]);
}

/** "Get off at Liberté, same stop · 5 min wait" or "Stay on board: it continues as Bus 12", between two vehicle legs. */
export function describeTransfer(
  previousLeg: Leg,
  leg: Leg,
  format: TextFormat,
): string {
  if (leg.trip?.staysAboard) {
    return t('leg.staysAboard', { name: getLegName(leg) });
  }

  const waitMin = moment(leg.startAt).diff(
    moment(previousLeg.endAt).startOf('minute'),
    'minutes',
  );
  return format.join([
    isSameStop(previousLeg.to, leg.from)
      ? t('leg.sameStopTransfer', { name: previousLeg.toName })
      : t('leg.transfer'),
    waitMin > 0 &&
      t('leg.transferWait', { duration: format.formatDuration(waitMin) }),
  ]);
}

/** "delayed by 2 minutes", "on time", "scheduled" or "cancelled"; null without published times. */
export function describeRealtimeStatus(leg: Leg): string | null {
  if (leg.trip?.cancelled) {
    return t('realtime.cancelled');
  }
  if (!isTimetabledLeg(leg)) {
    return null;
  }
  if (leg.delayMin === null) {
    return i18n.t('realtime.scheduled');
  }
  if (leg.delayMin === 0) {
    return t('realtime.onTime');
  }
  return t(leg.delayMin > 0 ? 'realtime.delayed' : 'realtime.early', {
    duration: SPOKEN.formatDuration(Math.abs(leg.delayMin)),
  });
}

export function getHeadingName(heading: Schemas['Step']['heading']): string {
  return t(`steps.headings.${heading}`);
}

/** "Head north: Rue du Lac", "Turn left: Rue de Genève" or "Continue: Montée des Thermes (steps)". */
export function describeStep({
  direction,
  heading,
  streetName,
  wayKind,
}: Schemas['Step']): string {
  const kindName = t(`steps.wayKinds.${wayKind}`);
  const changesLevel = wayKind === 'steps' || wayKind === 'elevator';
  const way =
    streetName && changesLevel
      ? `${streetName} (${kindName})`
      : (streetName ?? kindName);

  return t('steps.instruction', {
    direction:
      direction === 'depart'
        ? t('steps.directions.depart', { heading: getHeadingName(heading) })
        : t(`steps.directions.${direction}`),
    way,
  });
}

function getActivity({ mode }: Leg): 'walk' | 'drive' | 'ride' {
  if (mode === 'walk') {
    return 'walk';
  }
  return mode === 'carshare' ? 'drive' : 'ride';
}
