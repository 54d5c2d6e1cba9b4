import { transit_realtime } from '#gtfs-realtime';
import { createFakeClock } from '../../../../test/fakeClock.js';
import {
  parseClockTime,
  parseTimetable,
} from '../../../../test/textTimetable.js';
import { applyTripUpdates } from '../../../../test/tripUpdateFixtures.js';
import { readVehiclePositions } from '../../../../test/feedMessages.js';
import { createLineService } from '../../../runtime/lineService.js';

const { FeedMessage } = transit_realtime;

/** Every 6 minutes from 06:00 to 10:00, without exact times. */
export const HEADWAY_TRIP = {
  frequencies: [
    {
      startSeconds: 21_600,
      endSeconds: 36_000,
      headwaySeconds: 360,
      hasExactTimes: false,
    },
  ],
};

export function createServiceAt(nowSeconds, { timetable, overlay }, feed) {
  return createLineService({
    timetable,
    linesById: new Map(timetable.routes.map(({ line }) => [line.id, line])),
    clock: createFakeClock(new Date(nowSeconds * 1000).toISOString()),
    getOverlay: () => overlay,
    findVehiclePositions: () => feed,
    isRealtimeUnavailable: () => false,
  });
}

/** `tripUpdates` and `positions` are GTFS-Realtime messages in their JSON form. Other options are parseTimetable's. */
export function createTestService(
  timetableText,
  { now = '08:00', tripUpdates = [], positions = [], ...options } = {},
) {
  const nowSeconds = parseClockTime(now);
  const timetable = parseTimetable(timetableText, options);
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0' },
    entity: positions.map((vehicle, index) => ({ id: `${index}`, vehicle })),
  });

  return createServiceAt(
    nowSeconds,
    applyTripUpdates(timetable, tripUpdates, { now }),
    readVehiclePositions(FeedMessage.encode(message).finish(), nowSeconds),
  );
}

/** A text timetable's stops lie on one meridian, at latitudes 45.70, 45.71 and so on. */
export function buildPosition(tripId, latitude, overrides = {}) {
  return {
    trip: { tripId },
    position: { latitude, longitude: 5.9 },
    ...overrides,
  };
}
