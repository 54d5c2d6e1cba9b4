// The planner's own form of a leg. It has no geometry or directions: response/ adds those to the
// itineraries that are kept. Instants are epoch seconds.
import { sumBy } from '../../utils/aggregates.js';
import type { RentalStation, SharedCar } from '../../feeds/gbfs/types.js';
import type { FlexSegment } from '../../feeds/gtfs-flex/flexSegments.js';
import type { Accessibility } from '../../model/transit.js';
import type { LegMode } from '../../model/leg.js';
import type { StreetCost } from '../street/types.js';
import type { TripCall, TripRun } from '../transit/timetable/tripRun.js';
import type { Waypoint } from './waypoints.js';

export interface LegSpan extends StreetCost {
  from: Waypoint;
  to: Waypoint;
}

/** A `link` is a walk without a street path: inside a station, or given by transfers.txt. */
interface PlainLeg extends LegSpan {
  kind: 'walk' | 'link' | 'ownBike' | 'taxi';
}

/** A station is null when a refresh no longer finds it in the feed. */
export interface SharedBikeLeg extends LegSpan {
  kind: 'sharedBike';
  pickupStation: RentalStation | null;
  returnStation: RentalStation | null;
}

/** `car` is null when a refresh no longer finds it in the feed. */
export interface CarshareLeg extends LegSpan {
  kind: 'carshare';
  car: SharedCar | null;
}

export interface FlexLeg extends LegSpan {
  kind: 'flex';
  segment: FlexSegment;
  serviceDay: number;
}

export interface TransitLeg extends LegSpan {
  kind: 'transit';
  run: TripRun;
  boardPosition: number;
  alightPosition: number;
  staysAboard: boolean;
}

export type RouteLeg =
  PlainLeg | SharedBikeLeg | CarshareLeg | FlexLeg | TransitLeg;

export type TimedLeg<Leg extends RouteLeg = RouteLeg> = Leg & {
  startSeconds: number;
};

const MODES_BY_KIND = {
  walk: 'walk',
  link: 'walk',
  ownBike: 'bike',
  sharedBike: 'bike',
  carshare: 'carshare',
  taxi: 'taxi',
  flex: 'ondemand',
} as const;

/** Null for a kind of leg whose vehicle, if it has one, is not routed on streets. */
export const VEHICLE_PROFILES = {
  walk: null,
  link: null,
  transit: null,
  ownBike: 'bike',
  sharedBike: 'bike',
  carshare: 'car',
  taxi: 'car',
  flex: 'car',
} as const;

export function getLegMode(leg: RouteLeg): LegMode {
  if (leg.kind !== 'transit') {
    return MODES_BY_KIND[leg.kind];
  }

  return getBoardingCall(leg).isOnDemand ? 'ondemand' : leg.run.route.line.mode;
}

export function isWalk(leg: RouteLeg): boolean {
  return getLegMode(leg) === 'walk';
}

/** Whether the user gets on a vehicle at the start of `leg`. */
export function isBoarding(leg: RouteLeg): boolean {
  return leg.kind === 'transit' ? !leg.staysAboard : !isWalk(leg);
}

/** A timetabled departure or a booked pickup does not wait for the legs before it. */
export function hasFixedStart(leg: RouteLeg): boolean {
  return (
    leg.kind === 'flex' ||
    (leg.kind === 'transit' && leg.run.headwaySeconds === null)
  );
}

export function getBoardingCall(leg: TransitLeg): TripCall {
  return leg.run.calls[leg.boardPosition];
}

export function getAlightingCall(leg: TransitLeg): TripCall {
  return leg.run.calls[leg.alightPosition];
}

export function listIntermediateCalls(leg: TransitLeg): TripCall[] {
  return leg.run.calls.slice(leg.boardPosition + 1, leg.alightPosition);
}

export function getVehicleAccessibility(
  leg: TransitLeg | FlexLeg,
): Accessibility {
  return (leg.kind === 'transit' ? leg.run.pattern : leg.segment.trip)
    .wheelchairAccessible;
}

export function isOnLine<Leg extends RouteLeg>(
  leg: Leg,
): leg is Leg & (TransitLeg | FlexLeg) {
  return leg.kind === 'transit' || leg.kind === 'flex';
}

export function getEndSeconds(leg: TimedLeg): number {
  return leg.startSeconds + leg.durationSeconds;
}

export function sumDurations(legs: RouteLeg[]): number {
  return sumBy(legs, leg => leg.durationSeconds);
}

export function sumDistances(legs: RouteLeg[]): number {
  return sumBy(legs, leg => leg.distanceMeters);
}

/** When the user sets out. A first leg on a headway starts only after its wait. */
export function getDepartureSeconds([firstLeg]: TimedLeg[]): number {
  const waitSeconds =
    firstLeg.kind === 'transit' ? firstLeg.run.headwaySeconds : null;
  return firstLeg.startSeconds - (waitSeconds ?? 0);
}

export function getArrivalSeconds(legs: TimedLeg[]): number {
  return getEndSeconds(legs[legs.length - 1]);
}

/** Runs `legs` back to back from `startSeconds`. */
export function scheduleLegs(
  legs: RouteLeg[],
  startSeconds: number,
): TimedLeg[] {
  return legs.map((leg, legIndex) => ({
    startSeconds: startSeconds + sumDurations(legs.slice(0, legIndex)),
    ...leg,
  }));
}
