import { MODE_APPEARANCES } from '../../../components/transit';
import type { Theme } from '../../../theme';
import { getEndpointName } from '../../../utils/endpoints';
import type { Itinerary, Journey, Leg } from '../types';
import { t } from './translate';

const MAX_SEGMENT_COUNT = 5;
const MAX_NEGLIGIBLE_WALK_METERS = 30;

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

/** True when the user gets off a transit vehicle at the end of `leg`. */
export function isAlighting(leg: Leg, nextLeg: Leg | undefined): boolean {
  return leg.trip !== null && !nextLeg?.trip?.staysAboard;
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

/** Omits a few metres without an obstacle at either end of the trip or within one stop. */
export function omitNegligibleWalks(legs: Leg[]): Leg[] {
  if (!legs.some(isVehicleLeg)) {
    return legs;
  }
  return legs.filter(
    (leg, legIndex) =>
      isVehicleLeg(leg) ||
      leg.distanceMeters > MAX_NEGLIGIBLE_WALK_METERS ||
      leg.obstacles.length > 0 ||
      (legIndex > 0 &&
        legIndex < legs.length - 1 &&
        !isSameStop(leg.from, leg.to)),
  );
}

export function isSameStop(first: Leg['to'], second: Leg['from']): boolean {
  return (
    first.stopId !== null &&
    first.stopId === second.stopId &&
    first.platformCode === second.platformCode
  );
}

/** The legs to draw in a segment bar. A long itinerary omits its walks between vehicles. */
export function listSegmentLegs(allLegs: Leg[]): Leg[] {
  const legs = omitNegligibleWalks(allLegs);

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
