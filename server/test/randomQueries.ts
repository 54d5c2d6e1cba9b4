import type { Random } from '../dev/sample-region/random.js';

const MAX_JITTER_DEGREES = 0.002;

/** A trip between random points near two of `anchors`, at a random time between the two instants. */
export function drawTripQuery(
  random: Random,
  anchors,
  earliestTime: string,
  latestTime: string,
) {
  const drawJitter = () =>
    random.drawNumber(-MAX_JITTER_DEGREES, MAX_JITTER_DEGREES);
  const drawAnchor = () =>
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
