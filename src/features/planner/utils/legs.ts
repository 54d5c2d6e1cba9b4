import { MODE_APPEARANCES } from '../../../components/transit';
import type { Theme } from '../../../theme';
import { getEndpointName } from '../../../utils/endpoints';
import type { Itinerary, Journey, Leg } from '../types';
import { t } from './translate';

const MAX_SEGMENT_COUNT = 5;

export function isVehicleLeg(leg: Leg): boolean {
  return leg.mode !== 'walk';
}

export function isOwnBikeLeg(leg: Leg): boolean {
  return leg.mode === 'bike' && leg.rental === null;
}

/** True for a leg with published times, as opposed to a headway or a booked pickup. */
export function isTimetabledLeg({ mode, trip }: Leg): boolean {
  return trip !== null && trip.headwayMin === null && mode !== 'ondemand';
}

/** True for a leg that can no longer be taken, which also voids the times after it. */
export function isBrokenLeg({ trip, connection, rental }: Leg): boolean {
  return (
    trip?.cancelled === true ||
    connection?.state === 'missed' ||
    rental?.isAvailable === false
  );
}

export function isArrivalKnown({ legs }: Itinerary): boolean {
  return !legs.some(isBrokenLeg);
}

export function isStepFreeLeg({ from, to, trip }: Leg): boolean {
  return [
    from.wheelchairBoarding,
    to.wheelchairBoarding,
    trip?.wheelchairAccessible,
  ].every(state => state === 'yes');
}

/** The legs to draw in a segment bar. A long itinerary omits its walks between vehicles. */
export function listSegmentLegs(legs: Leg[]): Leg[] {
  if (legs.length <= MAX_SEGMENT_COUNT) {
    return legs;
  }
  return legs.filter(
    (leg, legIndex) =>
      isVehicleLeg(leg) || legIndex === 0 || legIndex === legs.length - 1,
  );
}

/** The colour of a leg's rail and polyline. */
export function getLegColor(leg: Leg, { colors }: Theme): string {
  return (
    leg.line?.color ??
    colors[
      isVehicleLeg(leg) ? MODE_APPEARANCES[leg.mode].fill : 'foregroundMuted'
    ]
  );
}

/** The itinerary's legs, with a name wherever the API leaves one empty. */
export function listNamedLegs(
  { legs }: Itinerary,
  { origin, destination }: Journey,
): Leg[] {
  return legs.map((leg, legIndex) => ({
    ...leg,
    fromName:
      leg.fromName ||
      (legIndex === 0 ? getEndpointName(origin) : getDefaultName(leg.from)),
    toName:
      leg.toName ||
      (legIndex === legs.length - 1
        ? getEndpointName(destination)
        : getDefaultName(leg.to)),
  }));
}

function getDefaultName({ poiType }: Leg['from']): string {
  return t(`leg.unnamed.${poiType ?? 'street'}`);
}
