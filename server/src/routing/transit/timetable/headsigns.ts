import type { GtfsStopTime, GtfsTrip } from '../../../feeds/gtfs/types.js';

/** "884512", or a number after a service brand, such as "TER 884512". */
const TRAIN_NUMBER_PATTERN = /^(\d+|[A-Z]{1,4} ?\d{3,})$/;

function isDestination(headsign: string): boolean {
  return headsign !== '' && !TRAIN_NUMBER_PATTERN.test(headsign);
}

/** The destination shown at each stop of a trip. */
export function listHeadsigns(
  trip: GtfsTrip,
  stopTimes: GtfsStopTime[],
): string[] {
  const lastStop = stopTimes[stopTimes.length - 1].stop;
  const tripHeadsign = isDestination(trip.headsign)
    ? trip.headsign
    : (lastStop.station ?? lastStop).name;

  return stopTimes.map(({ headsign }) =>
    isDestination(headsign) ? headsign : tripHeadsign,
  );
}
