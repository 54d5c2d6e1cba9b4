import { around } from 'geokdbush';
import KDBush from 'kdbush';
import {
  getDistanceMeters,
  type Circle,
  type Coordinate,
} from './coordinate.js';

export type WithDistance<Point> = Point & { distanceMeters: number };

export interface PointIndex<Point> {
  findById(id: string): Point | undefined;
  /** Nearest first. */
  listWithinRadius(circle: Circle): WithDistance<Point>[];
}

export function createPointIndex<Point extends Coordinate & { id: string }>(
  points: Point[],
): PointIndex<Point> {
  const pointsById = new Map(points.map(point => [point.id, point]));
  const tree = new KDBush(points.length);
  points.forEach(point => tree.add(point.lon, point.lat));
  tree.finish();

  return {
    findById: id => pointsById.get(id),
    listWithinRadius: circle =>
      around(
        tree,
        circle.lon,
        circle.lat,
        Infinity,
        circle.radiusMeters / 1000,
      ).map(
        // A spread would give each copy its own hidden class, which is several times slower.
        index =>
          Object.assign({}, points[index], {
            distanceMeters: Math.round(
              getDistanceMeters(circle, points[index]),
            ),
          }),
      ),
  };
}
