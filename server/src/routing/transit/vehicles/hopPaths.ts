import {
  type Coordinate,
  getDistanceMeters,
  measureLengthMeters,
} from '../../../geometry/coordinate.js';
import {
  createProjection,
  findNearestSegmentPoint,
  getPointDistance,
  projectCoordinate,
} from '../../../geometry/planar.js';
import { decodePolyline } from '../../../geometry/polyline.js';
import { getOrCreate } from '../../../utils/collections.js';
import type { Pattern, Timetable } from '../timetable/types.js';

const pathsByPattern = new WeakMap<Pattern, Coordinate[][]>();

/** By position, the path to the next stop. Decoded on a pattern's first use. */
export function listHopPaths(
  { stops, hopPolylines }: Timetable,
  pattern: Pattern,
): Coordinate[][] {
  return getOrCreate(pathsByPattern, pattern, () =>
    pattern.stops
      .slice(0, -1)
      .map(({ hopIndex, stopIndex }, position) =>
        hopIndex === null
          ? [stops[stopIndex], stops[pattern.stops[position + 1].stopIndex]]
          : decodePolyline(hopPolylines[hopIndex]),
      ),
  );
}

/** The point at `fraction`, from 0 to 1, of the length of `path`. */
export function interpolatePath(
  path: Coordinate[],
  fraction: number,
): Coordinate {
  let remainingMeters = measureLengthMeters(path) * fraction;

  for (let index = 1; index < path.length; index++) {
    const start = path[index - 1];
    const end = path[index];
    const segmentMeters = getDistanceMeters(start, end);
    if (remainingMeters < segmentMeters) {
      const ratio = remainingMeters / segmentMeters;
      return {
        lat: start.lat + (end.lat - start.lat) * ratio,
        lon: start.lon + (end.lon - start.lon) * ratio,
      };
    }
    remainingMeters -= segmentMeters;
  }
  return path[path.length - 1];
}

export function getPathDistanceMeters(
  coordinate: Coordinate,
  path: Coordinate[],
): number {
  const projection = createProjection(coordinate);
  const origin = { x: 0, y: 0 };
  const points = path.map(vertex => projectCoordinate(projection, vertex));

  return points.reduce((minMeters, end, index) => {
    const start = points[Math.max(index - 1, 0)];
    const nearest = findNearestSegmentPoint(origin, start, end);
    return Math.min(minMeters, getPointDistance(origin, nearest));
  }, Infinity);
}
