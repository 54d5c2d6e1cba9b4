import CheapRuler from 'cheap-ruler';
import type { Coordinate } from '../../../geometry.js';

/** A stop further than this from the shape shows that the shape is wrong there. */
const MAX_STOP_OFFSET_METERS = 300;

type Point = [lon: number, lat: number];

function toPoint({ lat, lon }: Coordinate): Point {
  return [lon, lat];
}

/**
 * Assigns each stop a segment of the shape, in order, minimising the sum of their distances.
 * The nearest segment alone is the wrong one wherever a line uses a street twice.
 */
function matchSegments(
  shape: Point[],
  stops: Point[],
  ruler: CheapRuler,
): number[] {
  const segmentCount = shape.length - 1;
  // totals[s] is the least sum for the stops so far, with the last one on segment s or earlier.
  const totals = new Float64Array(segmentCount);

  const choicesByStop = stops.map(stop => {
    const choices = new Int32Array(segmentCount);
    for (let segment = 0; segment < segmentCount; segment++) {
      const total =
        totals[segment] +
        ruler.pointToSegmentDistance(stop, shape[segment], shape[segment + 1]);
      const isBest = segment === 0 || total < totals[segment - 1];
      totals[segment] = isBest ? total : totals[segment - 1];
      choices[segment] = isBest ? segment : choices[segment - 1];
    }
    return choices;
  });

  const segments: number[] = [];
  for (const choices of choicesByStop.reverse()) {
    segments.unshift(choices[segments[0] ?? segmentCount - 1]);
  }
  return segments;
}

/** The part of `shape` between each stop and the next; null where the shape misses a stop. */
export function cutShape(
  shape: Coordinate[],
  stops: Coordinate[],
): (Coordinate[] | null)[] {
  const ruler = new CheapRuler(stops[0].lat, 'meters');
  const shapePoints = shape.map(toPoint);
  const stopPoints = stops.map(toPoint);
  const segments = matchSegments(shapePoints, stopPoints, ruler);

  const projections = stopPoints.map((stop, index) => {
    const segment = shapePoints.slice(segments[index], segments[index] + 2);
    const { point } = ruler.pointOnLine(segment, stop);
    return ruler.distance(point, stop) <= MAX_STOP_OFFSET_METERS
      ? { lat: point[1], lon: point[0] }
      : null;
  });

  return projections.slice(1).map((end, index) => {
    const start = projections[index];
    return (
      start &&
      end && [
        start,
        ...shape.slice(segments[index] + 1, segments[index + 1] + 1),
        end,
      ]
    );
  });
}
