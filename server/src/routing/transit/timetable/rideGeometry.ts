import type { Coordinate } from '../../../geometry/coordinate.js';
import { decodePolyline } from '../../../geometry/polyline.js';
import type { Pattern, Timetable } from './types.js';

/** The vehicle's path. A hop without a known path is a straight line between its stops. */
export function getRideGeometry(
  timetable: Timetable,
  pattern: Pattern,
  boardPosition: number,
  alightPosition: number,
): Coordinate[] {
  const coordinates: Coordinate[] = [];

  for (let position = boardPosition; position < alightPosition; position++) {
    const { hopIndex, stopIndex } = pattern.stops[position];
    const path =
      hopIndex === null
        ? [
            timetable.stops[stopIndex],
            timetable.stops[pattern.stops[position + 1].stopIndex],
          ]
        : decodePolyline(timetable.hopPolylines[hopIndex]);

    for (const { lat, lon } of path) {
      const previous = coordinates.at(-1);
      if (previous?.lat !== lat || previous.lon !== lon) {
        coordinates.push({ lat, lon });
      }
    }
  }

  return coordinates;
}
