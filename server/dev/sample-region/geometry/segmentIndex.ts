import { getOrCreate } from '../../../src/utils/collections.js';
import { getDistance, interpolatePoint, type Point } from './point.js';

/** Points closer than this are the same point. */
export const TOLERANCE_METERS = 0.5;

const CELL_SIZE_METERS = 60;
const CELLS_PER_ROW = 4096;
const RATIO_EPSILON = 1e-6;

interface Segment {
  from: Point;
  to: Point;
  polyline: Point[];
}

export interface Crossing {
  point: Point;
  distanceMeters: number;
  segment: Segment;
}

/** A spatial hash of line segments that accepts insertions between queries. */
export interface SegmentIndex {
  addPolyline(polyline: Point[]): void;
  /** The crossing nearest to `from`, ignoring segments that touch `from`. */
  findCrossing(from: Point, to: Point): Crossing | undefined;
  /** Returns the vertex at `crossing`, inserting it into the crossed polyline if necessary. */
  insertVertex(crossing: Crossing): Point;
}

function toCell(meters: number): number {
  return Math.floor(meters / CELL_SIZE_METERS);
}

function listCellKeys(from: Point, to: Point): number[] {
  const maxColumn = toCell(Math.max(from[0], to[0]));
  const maxRow = toCell(Math.max(from[1], to[1]));
  const keys = [];
  for (let row = toCell(Math.min(from[1], to[1])); row <= maxRow; row++) {
    for (
      let column = toCell(Math.min(from[0], to[0]));
      column <= maxColumn;
      column++
    ) {
      keys.push(row * CELLS_PER_ROW + column);
    }
  }
  return keys;
}

function isWithinSegment(ratio: number): boolean {
  return ratio >= -RATIO_EPSILON && ratio <= 1 + RATIO_EPSILON;
}

function intersectSegment(
  from: Point,
  to: Point,
  segment: Segment,
): Crossing | undefined {
  const rayX = to[0] - from[0];
  const rayY = to[1] - from[1];
  const segmentX = segment.to[0] - segment.from[0];
  const segmentY = segment.to[1] - segment.from[1];
  const offsetX = segment.from[0] - from[0];
  const offsetY = segment.from[1] - from[1];

  // For parallel lines the determinant is 0, so neither ratio is finite.
  const determinant = rayX * segmentY - rayY * segmentX;
  const rayRatio = (offsetX * segmentY - offsetY * segmentX) / determinant;
  const segmentRatio = (offsetX * rayY - offsetY * rayX) / determinant;
  if (!isWithinSegment(rayRatio) || !isWithinSegment(segmentRatio)) {
    return undefined;
  }

  const point = interpolatePoint(from, to, rayRatio);
  const distanceMeters = getDistance(from, point);
  return distanceMeters > TOLERANCE_METERS
    ? { point, distanceMeters, segment }
    : undefined;
}

export function createSegmentIndex(): SegmentIndex {
  const segmentsByCell = new Map<number, Segment[]>();

  function addSegment(segment: Segment): void {
    for (const key of listCellKeys(segment.from, segment.to)) {
      getOrCreate(segmentsByCell, key, () => []).push(segment);
    }
  }

  return {
    addPolyline(polyline) {
      polyline
        .slice(1)
        .forEach((to, index) =>
          addSegment({ from: polyline[index], to, polyline }),
        );
    },

    findCrossing(from, to) {
      let nearest: Crossing | undefined;
      for (const key of listCellKeys(from, to)) {
        for (const segment of segmentsByCell.get(key) ?? []) {
          const crossing = intersectSegment(from, to, segment);
          if (
            crossing &&
            crossing.distanceMeters < (nearest?.distanceMeters ?? Infinity)
          ) {
            nearest = crossing;
          }
        }
      }
      return nearest;
    },

    insertVertex({ point, segment }) {
      const { from, to, polyline } = segment;
      const existingVertex = [from, to].find(
        vertex => getDistance(vertex, point) <= TOLERANCE_METERS,
      );
      if (existingVertex) {
        return existingVertex;
      }

      polyline.splice(polyline.indexOf(from) + 1, 0, point);
      segment.to = point;
      addSegment({ from: point, to, polyline });
      return point;
    },
  };
}
