import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { getDistanceMeters, type Coordinate } from './coordinate.js';

export type WithDistance<Point> = Point & { distanceMeters: number };

export interface PointIndex<Point> {
  findById(id: string): Point | undefined;
  /** Nearest first. */
  listWithinRadius(
    center: Coordinate,
    radiusMeters: number,
  ): WithDistance<Point>[];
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
    listWithinRadius: (center, radiusMeters) =>
      around(tree, center.lon, center.lat, Infinity, radiusMeters / 1000).map(
        // A spread would give each copy its own hidden class, which is several times slower.
        index =>
          Object.assign({}, points[index], {
            distanceMeters: Math.round(
              getDistanceMeters(center, points[index]),
            ),
          }),
      ),
  };
}
