import type { Coordinate } from '../../../types/geometry';
import { getDisplacement } from '../../../utils/geometry';

/** `x` and `y` are meters east and north of the path's origin. */
interface Segment {
  x: number;
  y: number;
  directionX: number;
  directionY: number;
  lengthMeters: number;
  offsetMeters: number;
  toleranceMeters: number;
}

export interface Path {
  coordinates: Coordinate[];
  /** The distance from the start to each coordinate. */
  offsets: number[];
  segments: Segment[];
  lengthMeters: number;
}

export interface Projection {
  offsetMeters: number;
  distanceMeters: number;
  /** How far the real course may lie from the path there. */
  toleranceMeters: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Piecewise linear, and constant beyond both ends. `inputs` does not decrease. */
export function interpolateValue(
  input: number,
  inputs: number[],
  getOutput: (index: number) => number,
): number {
  const index = inputs.findIndex(value => value > input);
  if (index <= 0) {
    return getOutput(index === 0 ? 0 : inputs.length - 1);
  }

  const ratio =
    (input - inputs[index - 1]) / (inputs[index] - inputs[index - 1]);
  return getOutput(index - 1) * (1 - ratio) + getOutput(index) * ratio;
}

export function buildPath(
  coordinates: Coordinate[],
  getToleranceMeters: (segmentLengthMeters: number) => number,
): Path {
  const points = coordinates.map(coordinate =>
    getDisplacement(coordinates[0], coordinate),
  );
  const offsets = [0];
  const segments: Segment[] = [];

  for (let index = 1; index < points.length; index++) {
    const { eastMeters: x, northMeters: y } = points[index - 1];
    const deltaX = points[index].eastMeters - x;
    const deltaY = points[index].northMeters - y;
    const lengthMeters = Math.hypot(deltaX, deltaY);

    if (lengthMeters > 0) {
      segments.push({
        x,
        y,
        directionX: deltaX / lengthMeters,
        directionY: deltaY / lengthMeters,
        lengthMeters,
        offsetMeters: offsets[index - 1],
        toleranceMeters: getToleranceMeters(lengthMeters),
      });
    }
    offsets.push(offsets[index - 1] + lengthMeters);
  }
  return {
    coordinates,
    offsets,
    segments,
    lengthMeters: offsets[offsets.length - 1],
  };
}

export function getPointAt(
  { coordinates, offsets }: Path,
  offsetMeters: number,
): Coordinate {
  return {
    lat: interpolateValue(
      offsetMeters,
      offsets,
      index => coordinates[index].lat,
    ),
    lon: interpolateValue(
      offsetMeters,
      offsets,
      index => coordinates[index].lon,
    ),
  };
}

/** Each local minimum of the distance to `coordinate` that is within `radiusMeters` plus the tolerance. */
export function listProjections(
  { coordinates, segments }: Path,
  coordinate: Coordinate,
  radiusMeters: number,
): Projection[] {
  const { eastMeters, northMeters } = getDisplacement(
    coordinates[0],
    coordinate,
  );
  const projections: Projection[] = [];
  let isPastPreviousSegment = true;

  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    const x = eastMeters - segment.x;
    const y = northMeters - segment.y;
    const alongMeters = x * segment.directionX + y * segment.directionY;
    const isPastSegment = alongMeters >= segment.lengthMeters;
    const isLocalMinimum = isPastSegment
      ? index === segments.length - 1
      : alongMeters > 0 || isPastPreviousSegment;
    isPastPreviousSegment = isPastSegment;

    if (isLocalMinimum) {
      const footMeters = clampValue(alongMeters, 0, segment.lengthMeters);
      const distanceMeters = Math.hypot(
        x - footMeters * segment.directionX,
        y - footMeters * segment.directionY,
      );
      if (distanceMeters <= radiusMeters + segment.toleranceMeters) {
        projections.push({
          offsetMeters: segment.offsetMeters + footMeters,
          distanceMeters,
          toleranceMeters: segment.toleranceMeters,
        });
      }
    }
  }
  return projections;
}
