import { SECOND_MS } from '../../../constants/time';
import { decodePolyline } from '../../../utils/geometry';
import { buildPath, interpolateValue, type Path } from './path';
import type { Itinerary, Leg, LegOffset } from './types';

/** Timetables in whole minutes give some consecutive stops the same time. */
const MIN_HOP_DURATION_MS = 30 * SECOND_MS;
/** A longer segment of a line may be a straight substitute for a missing shape. */
const MAX_EXACT_SEGMENT_METERS = 200;
const MIN_FREE_ROUTE_TOLERANCE_METERS = 300;

/** A leg, measured. "Route meters" count from the start of the itinerary, offsets from that of the leg. */
export interface RouteLeg {
  leg: Leg;
  index: number;
  /** Odd for a vehicle and even for a walk, so that an inserted walk changes no other key. */
  key: number;
  path: Path;
  startMeters: number;
  endMeters: number;
  startMs: number;
  endMs: number;
  /** The offsets and times of the leg's start, its intermediate stops and its end. */
  stopOffsets: number[];
  stopTimesMs: number[];
  /** The offset at which each step starts. */
  stepOffsets: number[];
}

export type Route = RouteLeg[];

export interface RouteLocation {
  routeLeg: RouteLeg;
  offsetMeters: number;
}

export function isLineLeg({ mode }: Leg): boolean {
  return mode === 'bus' || mode === 'train';
}

export function isStreetLeg({ mode }: Leg): boolean {
  return mode === 'walk' || mode === 'bike' || mode === 'carshare';
}

/** The driver chooses the roads, so the geometry is only indicative. */
export function isFreeRouteLeg(leg: Leg): boolean {
  return !isLineLeg(leg) && leg.mode !== 'walk' && leg.mode !== 'bike';
}

export function isContinuationLeg({ trip }: Leg): boolean {
  return trip?.staysAboard === true;
}

export function isBoardingLeg(leg: Leg): boolean {
  return !isStreetLeg(leg) && !isContinuationLeg(leg);
}

/** A timetabled departure or a booked pickup does not wait for the user. */
export function hasFixedStart(leg: Leg): boolean {
  return isBoardingLeg(leg) && leg.trip?.headwayMin === null;
}

function getToleranceMeters(leg: Leg, segmentLengthMeters: number): number {
  if (isFreeRouteLeg(leg)) {
    return Math.max(MIN_FREE_ROUTE_TOLERANCE_METERS, leg.distanceMeters / 4);
  }
  return isLineLeg(leg)
    ? Math.max(0, segmentLengthMeters - MAX_EXACT_SEGMENT_METERS) / 3
    : 0;
}

function listStopTimesMs({ startAt, endAt, trip }: Leg): number[] {
  const arrivals = (trip?.intermediateStops ?? []).map(stop => stop.arriveAt);
  const minDurationMs = trip ? MIN_HOP_DURATION_MS : 0;
  let previousMs = -Infinity;

  return [startAt, ...arrivals, endAt].map(instant => {
    previousMs = Math.max(Date.parse(instant), previousMs + minDurationMs);
    return previousMs;
  });
}

function listStepStartsMeters({ steps }: Leg): number[] {
  let totalMeters = 0;

  return steps.map(({ distanceMeters }) => {
    totalMeters += distanceMeters;
    return totalMeters - distanceMeters;
  });
}

function buildRoute({ legs }: Itinerary): Route {
  let vehicleCount = 0;
  let endMeters = 0;

  return legs.map((leg, index) => {
    const path = buildPath(decodePolyline(leg.geometry), lengthMeters =>
      getToleranceMeters(leg, lengthMeters),
    );
    // The API measures distances before it rounds the geometry.
    const scale = path.lengthMeters / Math.max(1, leg.distanceMeters);
    const stops = leg.trip?.intermediateStops ?? [];
    const startMeters = endMeters;
    const key = leg.mode === 'walk' ? 2 * vehicleCount : 2 * vehicleCount + 1;

    vehicleCount += leg.mode === 'walk' ? 0 : 1;
    endMeters += path.lengthMeters;
    return {
      leg,
      index,
      key,
      path,
      startMeters,
      endMeters,
      startMs: Date.parse(leg.startAt),
      endMs: Date.parse(leg.endAt),
      stopOffsets: [
        0,
        ...stops.map(stop => stop.offsetMeters * scale),
        path.lengthMeters,
      ],
      stopTimesMs: listStopTimesMs(leg),
      stepOffsets: listStepStartsMeters(leg).map(meters => meters * scale),
    };
  });
}

const routeCache = new WeakMap<Itinerary, Route>();

export function getRoute(itinerary: Itinerary): Route {
  const route = routeCache.get(itinerary) ?? buildRoute(itinerary);
  routeCache.set(itinerary, route);
  return route;
}

export function toRouteMeters({
  routeLeg,
  offsetMeters,
}: RouteLocation): number {
  return routeLeg.startMeters + offsetMeters;
}

export function locateRouteMeters(route: Route, meters: number): RouteLocation {
  const routeLeg =
    route.find(({ endMeters }) => meters < endMeters) ??
    route[route.length - 1];
  return {
    routeLeg,
    offsetMeters: Math.min(meters, routeLeg.endMeters) - routeLeg.startMeters,
  };
}

/** A walk that a refresh has removed resolves to the start of the next leg. */
export function locateLegOffset(
  route: Route,
  { legKey, offsetMeters }: LegOffset,
): RouteLocation {
  const routeLeg =
    route.find(({ key }) => key >= legKey) ?? route[route.length - 1];

  return {
    routeLeg,
    offsetMeters:
      routeLeg.key > legKey
        ? 0
        : Math.min(offsetMeters, routeLeg.path.lengthMeters),
  };
}

/** When the itinerary passes the location. */
export function getPlannedTimeMs({
  routeLeg,
  offsetMeters,
}: RouteLocation): number {
  return interpolateValue(
    offsetMeters,
    routeLeg.stopOffsets,
    index => routeLeg.stopTimesMs[index],
  );
}

export function getPlannedOffsetMeters(
  routeLeg: RouteLeg,
  timeMs: number,
): number {
  return interpolateValue(
    timeMs,
    routeLeg.stopTimesMs,
    index => routeLeg.stopOffsets[index],
  );
}
