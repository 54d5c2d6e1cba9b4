import { transit_realtime } from '#gtfs-realtime';
import { applyEncodedUpdates } from './feedMessages.js';
import { parseClockTime } from './textTimetable.js';

const { FeedMessage } = transit_realtime;

/** Encodes TripUpdate messages, given in their JSON form, as a feed. */
export function encodeTripUpdates(tripUpdates, header = {}) {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', ...header },
    entity: tripUpdates.map((tripUpdate, index) => ({
      id: String(index),
      tripUpdate,
    })),
  });
  return FeedMessage.encode(message).finish();
}

/** Applies TripUpdate messages to a text timetable, by way of their encoded form. */
export function applyTripUpdates(
  timetable,
  tripUpdates,
  { now = '08:00', ageSeconds = 0 } = {},
) {
  const nowSeconds = parseClockTime(now);
  const { overlay, reports } = applyEncodedUpdates(
    timetable,
    [encodeTripUpdates(tripUpdates, { timestamp: nowSeconds - ageSeconds })],
    nowSeconds,
  );

  return { timetable, overlay, report: reports[0] };
}

export function buildDelayUpdate(tripId, delay) {
  return {
    trip: { tripId },
    stopTimeUpdate: [{ stopSequence: 1, departure: { delay } }],
  };
}

/** `timeByStopId` lists the calls in order, such as `{ A: '08:05', B: '08:15' }`. */
export function buildAddedTripUpdate(
  routeId,
  timeByStopId,
  scheduleRelationship = 'NEW',
) {
  return {
    trip: { tripId: 'extra', routeId, scheduleRelationship },
    stopTimeUpdate: Object.entries(timeByStopId).map(([stopId, time]) => ({
      stopId,
      departure: { time: parseClockTime(time) },
    })),
  };
}

/** `timeByStopId` is as for buildAddedTripUpdate. */
export function buildReplacementUpdate(tripId, timeByStopId) {
  return {
    ...buildAddedTripUpdate('', timeByStopId),
    trip: { tripId, scheduleRelationship: 'REPLACEMENT' },
  };
}

export function buildDuplicationUpdate(
  tripId,
  startTime,
  startDate = '20270301',
) {
  return {
    trip: { tripId, scheduleRelationship: 'DUPLICATED' },
    tripProperties: { tripId: 'copy', startDate, startTime },
  };
}

export function buildPlatformUpdate(tripId, stopSequence, assignedStopId) {
  return {
    trip: { tripId },
    stopTimeUpdate: [
      {
        stopSequence,
        departure: { delay: 0 },
        stopTimeProperties: { assignedStopId },
      },
    ],
  };
}
