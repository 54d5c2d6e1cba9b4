import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon, Position } from 'geojson';

const MIN_RING_POSITION_COUNT = 4;

function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function getEnd(line: Position[]): Position {
  return line[line.length - 1];
}

function isClosed(line: Position[]): boolean {
  return (
    line.length >= MIN_RING_POSITION_COUNT &&
    isSamePosition(line[0], getEnd(line))
  );
}

/** Joins lines end to end, in either direction. A chain that does not close is dropped. */
function assembleRings(lines: Position[][]): Position[][] {
  const remainingLines = [...lines];
  const rings = [];

  for (let ring = remainingLines.pop(); ring; ring = remainingLines.pop()) {
    while (!isClosed(ring)) {
      const end = getEnd(ring);
      const index = remainingLines.findIndex(
        line =>
          isSamePosition(line[0], end) || isSamePosition(getEnd(line), end),
      );
      if (index === -1) {
        break;
      }
      const [line] = remainingLines.splice(index, 1);
      const continuation: Position[] = isSamePosition(line[0], end)
        ? line
        : line.toReversed();
      ring = ring.concat(continuation.slice(1));
    }
    rings.push(ring);
  }

  return rings.filter(isClosed);
}

export function assemblePolygons(
  outerLines: Position[][],
  innerLines: Position[][],
): Polygon[] {
  const innerRings = assembleRings(innerLines);

  return assembleRings(outerLines).map(outerRing => {
    const holes = innerRings.filter(ring =>
      booleanPointInPolygon(ring[0], {
        type: 'Polygon',
        coordinates: [outerRing],
      }),
    );
    return { type: 'Polygon', coordinates: [outerRing, ...holes] };
  });
}
