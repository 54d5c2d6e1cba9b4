import type { Random } from '../random.js';
import {
  getDistance,
  getHeading,
  getTangentHeading,
  interpolatePoint,
  movePoint,
  RIGHT_ANGLE,
  type Point,
} from './point.js';

export const NODE_SPACING_METERS = 25;
const BEND_SPACING_METERS = 380;

/** Ratios strictly between 0 and 1 that divide `length` into parts of about `spacing`. */
function listInnerRatios(length: number, spacing: number): number[] {
  const partCount = Math.max(1, Math.round(length / spacing));
  return Array.from(
    { length: partCount - 1 },
    (_, index) => (index + 1) / partCount,
  );
}

/** Inserts control points into long spans, each up to `amplitudeMeters` off the straight line. */
export function addBends(
  points: Point[],
  amplitudeMeters: number,
  random: Random,
): Point[] {
  const spans = points.slice(1).map((to, index) => {
    const from = points[index];
    const bends = listInnerRatios(
      getDistance(from, to),
      BEND_SPACING_METERS,
    ).map(ratio =>
      movePoint(
        interpolatePoint(from, to, ratio),
        getHeading(from, to) + RIGHT_ANGLE,
        random.drawNumber(-amplitudeMeters, amplitudeMeters),
      ),
    );
    return [...bends, to];
  });
  return [points[0], ...spans.flat()];
}

/** De Casteljau's algorithm. */
function evaluateBezier(controlPoints: Point[], ratio: number): Point {
  if (controlPoints.length === 1) {
    return controlPoints[0];
  }
  return evaluateBezier(
    controlPoints
      .slice(1)
      .map((to, index) => interpolatePoint(controlPoints[index], to, ratio)),
    ratio,
  );
}

/** A smooth polyline through `points`, which it contains by identity. */
export function sampleCurve(
  points: Point[],
  spacingMeters = NODE_SPACING_METERS,
): Point[] {
  const spans = points.slice(1).map((to, index) => {
    const from = points[index];
    const length = getDistance(from, to);
    const controlPoints = [
      from,
      movePoint(from, getTangentHeading(points, index), length / 3),
      movePoint(to, getTangentHeading(points, index + 1), -length / 3),
      to,
    ];
    const samples = listInnerRatios(length, spacingMeters).map(ratio =>
      evaluateBezier(controlPoints, ratio),
    );
    return [...samples, to];
  });
  return [points[0], ...spans.flat()];
}

/** The parallel polyline `meters` to the right of `points`. */
export function offsetCurve(points: Point[], meters: number): Point[] {
  return points.map((point, index) =>
    movePoint(point, getTangentHeading(points, index) - RIGHT_ANGLE, meters),
  );
}
