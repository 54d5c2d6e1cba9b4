import {
  findNearestSegmentPoint,
  getBearing,
  getPointDistance,
  interpolatePoint,
  type Point,
} from '../../geometry/planar.js';

interface PolylinePosition {
  /** Distance along the polyline from its first point. */
  offsetMeters: number;
  /** Distance between the polyline and the located point. */
  distanceMeters: number;
}

export function measurePolyline(points: Point[]): number {
  let lengthMeters = 0;
  for (let index = 1; index < points.length; index++) {
    lengthMeters += getPointDistance(points[index - 1], points[index]);
  }
  return lengthMeters;
}

/** An offset beyond either end gives that end. */
export function getPointAtOffset(points: Point[], offsetMeters: number): Point {
  let remainingMeters = Math.max(0, offsetMeters);
  for (let index = 1; index < points.length; index++) {
    const segmentMeters = getPointDistance(points[index - 1], points[index]);
    if (remainingMeters < segmentMeters) {
      const fraction = remainingMeters / segmentMeters;
      return interpolatePoint(points[index - 1], points[index], fraction);
    }
    remainingMeters -= segmentMeters;
  }
  return points[points.length - 1];
}

export function getBearingBetweenOffsets(
  points: Point[],
  fromMeters: number,
  toMeters: number,
): number {
  return getBearing(
    getPointAtOffset(points, fromMeters),
    getPointAtOffset(points, toMeters),
  );
}

/** The part between two offsets, reversed when `fromMeters` is the greater. */
export function slicePolyline(
  points: Point[],
  fromMeters: number,
  toMeters: number,
): Point[] {
  if (fromMeters > toMeters) {
    return slicePolyline(points, toMeters, fromMeters).reverse();
  }

  const slice = [getPointAtOffset(points, fromMeters)];
  let offsetMeters = 0;
  for (let index = 1; index < points.length - 1; index++) {
    offsetMeters += getPointDistance(points[index - 1], points[index]);
    if (offsetMeters > fromMeters && offsetMeters < toMeters) {
      slice.push(points[index]);
    }
  }
  slice.push(getPointAtOffset(points, toMeters));
  return slice;
}

export function findNearestPosition(
  points: Point[],
  point: Point,
): PolylinePosition {
  const nearest = { offsetMeters: 0, distanceMeters: Infinity };
  let startOffsetMeters = 0;

  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const candidate = findNearestSegmentPoint(point, start, points[index]);
    const distanceMeters = getPointDistance(point, candidate);
    if (distanceMeters < nearest.distanceMeters) {
      nearest.distanceMeters = distanceMeters;
      nearest.offsetMeters =
        startOffsetMeters + getPointDistance(start, candidate);
    }
    startOffsetMeters += getPointDistance(start, points[index]);
  }
  return nearest;
}
