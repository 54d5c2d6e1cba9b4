import type { Schemas } from '../../../api/types';
import { formatClockTime } from '../../../utils/dateFormat';
import {
  getHeadingName,
  describeHeadsign,
  describeVehicle,
  getLegName,
  type TextFormat,
} from '../../planner';
import type { Leg, Message } from '../types';
import { getCountdownMin } from './timing';
import { t } from './translate';

type Step = Schemas['Step'];

const TURN_NOW_METERS = 15;

export function isPickupLeg({ mode }: Leg): boolean {
  return mode === 'taxi' || mode === 'ondemand';
}

export function describeWay({ streetName, wayKind }: Step): string {
  const kindName = t(`planner:steps.wayKinds.${wayKind}`);
  const needsWarning = ['steps', 'elevator', 'crossing'].includes(wayKind);

  if (!streetName) {
    return kindName.charAt(0).toUpperCase() + kindName.slice(1);
  }
  return needsWarning ? `${streetName} (${kindName})` : streetName;
}

/** "Head south-west: Rue de Genève" */
export function describeHeading(step: Step): string {
  return t('street.heading', {
    heading: getHeadingName(step.heading),
    way: describeWay(step),
  });
}

/** "Turn right in 60 m", then the way to turn into. */
export function describeTurn(
  step: Step,
  distanceMeters: number,
  format: TextFormat,
): Message {
  return {
    title: t(
      distanceMeters < TURN_NOW_METERS ? 'street.turnNow' : 'street.turnIn',
      {
        direction: t(`planner:steps.directions.${step.direction}`),
        distance: format.formatDistance(distanceMeters),
      },
    ),
    detail: describeWay(step),
  };
}

/** "Walk to Thermes" */
export function describeStreetLeg({ mode, toName }: Leg): string {
  const activity = mode === 'walk' || mode === 'bike' ? mode : 'drive';

  return t(`street.${activity}`, { name: toName });
}

/** "Return the bike in 150 m", for a bike leg that ends at a dock or a rack. Else null. */
export function describeBikeEnd(
  { mode, rental, to, toName }: Leg,
  remainingMeters: number,
  format: TextFormat,
): Message | null {
  if (mode !== 'bike' || !(rental || to.poiType)) {
    return null;
  }

  const dockCount = rental?.isAvailabilityKnown ? rental.docksAvailable : null;

  return {
    title: t(rental ? 'street.returnBike' : 'street.parkBike', {
      distance: format.formatDistance(remainingMeters),
    }),
    detail:
      dockCount === null
        ? toName
        : t('planner:leg.docksAvailable', { count: dockCount, name: toName }),
  };
}

export function describePlatform({ from }: Leg): string | null {
  return (
    from.platformCode && t('planner:leg.platform', { code: from.platformCode })
  );
}

export function describePlatformChange({ from, fromName }: Leg): string {
  return from.platformCode
    ? t('planner:leg.platformChanged', {
        name: fromName,
        code: from.platformCode,
      })
    : t('planner:leg.platformChangedWithoutCode', { name: fromName });
}

/** "Bus 1 to Plage du Bourget from Thermes at 08:20", or "Bike at Viviers" without a fixed time. */
export function describeDeparture(leg: Leg): string {
  const hasTime = leg.mode === 'taxi' || leg.trip?.headwayMin === null;

  return t(hasTime ? 'boarding.departure' : 'boarding.pickup', {
    name: describeVehicle(leg),
    stop: leg.fromName,
    time: formatClockTime(leg.startAt),
  });
}

/** "Bus 1 in 4 min", then where it goes and leaves from. */
export function describeWait(
  leg: Leg,
  nowMs: number,
  format: TextFormat,
): Message {
  const name = getLegName(leg);
  const countdownMin = getCountdownMin(Date.parse(leg.startAt), nowMs);
  const duration = format.formatDuration(countdownMin);
  const headwayMin = leg.trip?.headwayMin;

  if (isPickupLeg(leg)) {
    return {
      title: t(countdownMin > 0 ? 'waiting.pickupIn' : 'waiting.pickupDue', {
        duration,
      }),
      detail: format.join([leg.operator?.name ?? name, leg.fromName]),
    };
  }

  const detail = format.join([
    describeHeadsign(leg),
    describePlatform(leg) ?? t('waiting.from', { name: leg.fromName }),
  ]);

  if (headwayMin) {
    return { title: t('waiting.for', { name }), detail };
  }
  return {
    title: t(countdownMin > 0 ? 'waiting.in' : 'waiting.due', {
      name,
      duration,
    }),
    detail,
  };
}
