import {
  findNearestSegmentPoint,
  getBearing,
  getPointDistance,
  interpolatePoint,
  type Point,
} from '../../geometry/planar.js';
import { findLowerBound } from '../../utils/collections.js';

interface PolylinePosition {
  point: Point;
  /** Distance along the polyline from its first point. */
  offsetMeters: number;
  /** Distance between the polyline and the located point. */
  distanceMeters: number;
}

export interface MeasuredPolyline {
  points: Point[];
  /** By point, the meters from the first one. */
  offsets: number[];
  lengthMeters: number;
}

export function measurePolyline(points: Point[]): MeasuredPolyline {
  const offsets = [0];
  for (let index = 1; index < points.length; index++) {
    offsets.push(
      offsets[index - 1] + getPointDistance(points[index - 1], points[index]),
    );
  }
  return { points, offsets, lengthMeters: offsets[offsets.length - 1] };
}

/** An offset beyond either end gives that end. */
export function getPointAtOffset(
  { points, offsets, lengthMeters }: MeasuredPolyline,
  offsetMeters: number,
): Point {
  if (offsetMeters <= 0) {
    return points[0];
  }
  if (offsetMeters >= lengthMeters) {
    return points[points.length - 1];
  }

  const endIndex = findLowerBound(
    offsets.length,
    index => offsets[index] > offsetMeters,
  );
  const startMeters = offsets[endIndex - 1];
  const fraction =
    (offsetMeters - startMeters) / (offsets[endIndex] - startMeters);
  return interpolatePoint(points[endIndex - 1], points[endIndex], fraction);
}

export function getBearingBetweenOffsets(
  polyline: MeasuredPolyline,
  fromMeters: number,
  toMeters: number,
): number {
  return getBearing(
    getPointAtOffset(polyline, fromMeters),
    getPointAtOffset(polyline, toMeters),
  );
}

/** The part between two offsets, reversed when `fromMeters` is the greater. */
export function slicePolyline(
  polyline: MeasuredPolyline,
  fromMeters: number,
  toMeters: number,
): Point[] {
  if (fromMeters > toMeters) {
    return slicePolyline(polyline, toMeters, fromMeters).reverse();
  }

  const { points, offsets } = polyline;
  const slice = [getPointAtOffset(polyline, fromMeters)];
  for (let index = 1; index < points.length - 1; index++) {
    if (offsets[index] > fromMeters && offsets[index] < toMeters) {
      slice.push(points[index]);
    }
  }
  slice.push(getPointAtOffset(polyline, toMeters));
  return slice;
}

export function findNearestPosition(
  points: Point[],
  point: Point,
): PolylinePosition {
  const nearest = {
    point: points[0],
    offsetMeters: 0,
    distanceMeters: Infinity,
  };
  let startOffsetMeters = 0;

  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const candidate = findNearestSegmentPoint(point, start, points[index]);
    const distanceMeters = getPointDistance(point, candidate);
    if (distanceMeters < nearest.distanceMeters) {
      nearest.point = candidate;
      nearest.distanceMeters = distanceMeters;
      nearest.offsetMeters =
        startOffsetMeters + getPointDistance(start, candidate);
    }
    startOffsetMeters += getPointDistance(start, points[index]);
  }
  return nearest;
}
