import { getDistanceMeters } from '../../geometry/coordinate.js';
import { BLANK, type StopTimeRow } from './stopTimeTable.js';

/** The distance of each row from the first, along the shape if the rows give it. */
function listDistances(rows: StopTimeRow[]): number[] {
  const hasShapeDistances = rows.every(
    (row, index) =>
      row.shapeDistance > (rows[index - 1]?.shapeDistance ?? BLANK),
  );
  if (hasShapeDistances) {
    return rows.map(row => row.shapeDistance - rows[0].shapeDistance);
  }

  const distances = [0];
  for (let index = 1; index < rows.length; index++) {
    distances.push(
      distances[index - 1] +
        getDistanceMeters(rows[index - 1].stop, rows[index].stop),
    );
  }
  return distances;
}

/** Only the first and last of `rows` have times. */
function interpolateSpan(rows: StopTimeRow[]): void {
  const lastIndex = rows.length - 1;
  const distances = listDistances(rows);
  const startSeconds = rows[0].departureSeconds;
  const durationSeconds = rows[lastIndex].arrivalSeconds - startSeconds;

  for (let index = 1; index < lastIndex; index++) {
    const fraction =
      distances[lastIndex] > 0
        ? distances[index] / distances[lastIndex]
        : index / lastIndex;
    rows[index].arrivalSeconds =
      startSeconds + Math.round(durationSeconds * fraction);
    rows[index].departureSeconds = rows[index].arrivalSeconds;
  }
}

/** Fills the blank times of a trip in place, by distance. Its first and last rows have times. */
export function interpolateTimes(rows: StopTimeRow[]): StopTimeRow[] {
  let timedIndex = 0;

  for (let index = 1; index < rows.length; index++) {
    if (rows[index].arrivalSeconds === BLANK) {
      continue;
    }
    if (index > timedIndex + 1) {
      interpolateSpan(rows.slice(timedIndex, index + 1));
    }
    timedIndex = index;
  }

  return rows;
}
