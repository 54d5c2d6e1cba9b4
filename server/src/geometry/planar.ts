import type { Coordinate } from './coordinate.js';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_LAT_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Meters east (x) and north (y) of a projection's origin. */
export interface Point {
  x: number;
  y: number;
}

/** Equirectangular. At mid latitudes, lengths within 30 km of `origin` are accurate to 0.5 %. */
export interface Projection {
  origin: Coordinate;
  metersPerLonDegree: number;
}

export function createProjection({ lat, lon }: Coordinate): Projection {
  return {
    origin: { lat, lon },
    metersPerLonDegree:
      METERS_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

export function projectCoordinate(
  { origin, metersPerLonDegree }: Projection,
  { lat, lon }: Coordinate,
): Point {
  return {
    x: (lon - origin.lon) * metersPerLonDegree,
    y: (lat - origin.lat) * METERS_PER_LAT_DEGREE,
  };
}

export function unprojectPoint(
  { origin, metersPerLonDegree }: Projection,
  { x, y }: Point,
): Coordinate {
  return {
    lat: origin.lat + y / METERS_PER_LAT_DEGREE,
    lon: origin.lon + x / metersPerLonDegree,
  };
}

// Math.hypot is several times slower in V8, and this runs inside the search loop.
export function getVectorLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

export function getPointDistance(from: Point, to: Point): number {
  return getVectorLength(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function findNearestSegmentPoint(
  point: Point,
  start: Point,
  end: Point,
): Point {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const dotProduct = (point.x - start.x) * dx + (point.y - start.y) * dy;
  if (dotProduct <= 0) {
    return start;
  }
  const fraction = Math.min(1, dotProduct / (dx * dx + dy * dy));
  return interpolatePoint(start, end, fraction);
}

/** Degrees clockwise from north, from 0 to 360. */
export function getBearing(from: Point, to: Point): number {
  const radians = Math.atan2(to.x - from.x, to.y - from.y);
  return (radians / RADIANS_PER_DEGREE + 360) % 360;
}

/** Degrees from -180 to 180; positive turns right. */
export function getTurnAngle(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}
