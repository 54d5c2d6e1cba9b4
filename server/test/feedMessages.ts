import { parseTripUpdates } from '../src/feeds/gtfs-realtime/tripUpdates.js';
import { parseVehiclePositions } from '../src/feeds/gtfs-realtime/vehiclePositions.js';
import { applyMessage } from '../src/routing/transit/realtime/applyMessage.js';
import { buildRealtimeOverlay } from '../src/routing/transit/realtime/buildOverlay.js';

function runStepsSync(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Every item of a decoded GTFS-Realtime message. */
export function listItems({ batches }) {
  return [...batches].flat();
}

export function readVehiclePositions(bytes, nowSeconds) {
  return runStepsSync(parseVehiclePositions(bytes, nowSeconds));
}

/** Applies an encoded message to each feed of `timetable`, in order. */
export function applyEncodedUpdates(timetable, bytesByFeed, nowSeconds) {
  const messages = bytesByFeed.map((bytes, feedIndex) =>
    runStepsSync(
      applyMessage(
        timetable,
        timetable.feeds[feedIndex],
        parseTripUpdates(bytes),
        nowSeconds,
      ),
    ),
  );
  return buildRealtimeOverlay(timetable, messages, nowSeconds);
}
