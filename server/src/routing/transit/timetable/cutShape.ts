import CheapRuler from 'cheap-ruler';
import type { Coordinate } from '../../../geometry/coordinate.js';

/** A stop further than this from the shape shows that the shape is wrong there. */
const MAX_STOP_OFFSET_METERS = 300;

type LonLat = [lon: number, lat: number];

function toLonLat({ lat, lon }: Coordinate): LonLat {
  return [lon, lat];
}

/** Whether two vectors, each given by its start and end, are more than 90 degrees apart. */
function areOpposed(
  firstStart: LonLat,
  firstEnd: LonLat,
  secondStart: LonLat,
  secondEnd: LonLat,
): boolean {
  const lonProduct =
    (firstEnd[0] - firstStart[0]) * (secondEnd[0] - secondStart[0]);
  const latProduct =
    (firstEnd[1] - firstStart[1]) * (secondEnd[1] - secondStart[1]);
  return lonProduct + latProduct < 0;
}

/**
 * Assigns each stop a segment of the shape, in order, minimising the sum of their distances.
 * The nearest segment alone is the wrong one wherever a line uses a street twice.
 */
function matchSegments(
  shape: LonLat[],
  stops: LonLat[],
  ruler: CheapRuler,
): number[] {
  const segmentCount = shape.length - 1;
  // totals[s] is the least sum for the stops so far, with the last one on segment s or earlier.
  const totals = new Float64Array(segmentCount);

  /** Two stops can share a segment only if it passes them in their order. */
  function getLastSegmentOfPreviousStop(
    stopIndex: number,
    segment: number,
  ): number {
    const isReversed =
      stopIndex > 0 &&
      areOpposed(
        stops[stopIndex - 1],
        stops[stopIndex],
        shape[segment],
        shape[segment + 1],
      );
    return isReversed ? segment - 1 : segment;
  }

  const choicesByStop = stops.map((stop, stopIndex) => {
    const previousTotals = totals.slice();
    const choices = new Int32Array(segmentCount);

    for (let segment = 0; segment < segmentCount; segment++) {
      const distance = ruler.pointToSegmentDistance(
        stop,
        shape[segment],
        shape[segment + 1],
      );
      const total =
        (previousTotals[getLastSegmentOfPreviousStop(stopIndex, segment)] ??
          Infinity) + distance;
      const isBest = segment === 0 || total < totals[segment - 1];
      totals[segment] = isBest ? total : totals[segment - 1];
      choices[segment] = isBest ? segment : choices[segment - 1];
    }
    return choices;
  });

  const segments: number[] = [];
  let lastSegment = segmentCount - 1;
  for (let stopIndex = stops.length - 1; stopIndex >= 0; stopIndex--) {
    segments.unshift(choicesByStop[stopIndex][lastSegment]);
    lastSegment = Math.max(
      0,
      getLastSegmentOfPreviousStop(stopIndex, segments[0]),
    );
  }
  return segments;
}

/** The part of `shape` between each stop and the next; null where the shape misses a stop. */
export function cutShape(
  shape: Coordinate[],
  stops: Coordinate[],
): (Coordinate[] | null)[] {
  const ruler = new CheapRuler(stops[0].lat, 'meters');
  const shapePoints = shape.map(toLonLat);
  const stopPoints = stops.map(toLonLat);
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
