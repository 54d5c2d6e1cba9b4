import type { Coordinate } from '../src/geometry/coordinate.js';
import type { PlanQuery } from '../src/model/itinerary.js';
import type { Random } from './sample-region/random.js';

type TripQuery = Required<
  Pick<PlanQuery, 'fromLat' | 'fromLon' | 'toLat' | 'toLon' | 'dateTime'>
>;

const MAX_JITTER_DEGREES = 0.002;

/** A trip between random points near two of `anchors`, at a random time between the two instants. */
export function drawTripQuery(
  random: Random,
  anchors: Coordinate[],
  earliestTime: string,
  latestTime: string,
): TripQuery {
  const drawJitter = (): number =>
    random.drawNumber(-MAX_JITTER_DEGREES, MAX_JITTER_DEGREES);
  const drawAnchor = (): Coordinate =>
    anchors[Math.floor(random.drawNumber(0, anchors.length))];
  const from = drawAnchor();
  const to = drawAnchor();

  return {
    fromLat: from.lat + drawJitter(),
    fromLon: from.lon + drawJitter(),
    toLat: to.lat + drawJitter(),
    toLon: to.lon + drawJitter(),
    dateTime: new Date(
      random.drawNumber(Date.parse(earliestTime), Date.parse(latestTime)),
    ),
  };
}
