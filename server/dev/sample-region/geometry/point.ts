import type { Position } from 'geojson';
import type { Coordinate } from '../../../src/geometry/coordinate.js';

/** Metres east and north of DEFAULT_POSITION. Headings are radians counterclockwise from east. */
export type Point = [x: number, y: number];

const DEFAULT_POSITION: Coordinate = { lat: 45.69, lon: 5.912 };
export const RIGHT_ANGLE = Math.PI / 2;

const METERS_PER_DEGREE_LAT = 111_150;
const METERS_PER_DEGREE_LON = 77_900;

/** Six decimals are about 10 cm. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function toCoordinate([x, y]: Point): Coordinate {
  return {
    lat: roundDegrees(DEFAULT_POSITION.lat + y / METERS_PER_DEGREE_LAT),
    lon: roundDegrees(DEFAULT_POSITION.lon + x / METERS_PER_DEGREE_LON),
  };
}

export function toPosition(point: Point): Position {
  const { lat, lon } = toCoordinate(point);
  return [lon, lat];
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function getHeading(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** Heading of the polyline `points` at vertex `index`. */
export function getTangentHeading(points: Point[], index: number): number {
  return getHeading(
    points[Math.max(index - 1, 0)],
    points[Math.min(index + 1, points.length - 1)],
  );
}

export function movePoint(from: Point, heading: number, meters: number): Point {
  return [
    from[0] + meters * Math.cos(heading),
    from[1] + meters * Math.sin(heading),
  ];
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

export function findNearestIndex(points: Point[], target: Point): number {
  const distances = points.map(point => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}
