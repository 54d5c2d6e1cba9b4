import { createHash } from 'node:crypto';
import type { transit_realtime } from '#gtfs-realtime';
import type { DateTime } from 'luxon';
import {
  formatGtfsDate,
  toLocalTime,
  WEEKDAYS_BY_SERVICE,
} from '../sample-region/transit/calendar.js';
import type { Trip } from '../sample-region/transit/trips.js';
import { ROADWORKS } from './alerts.js';
import { TripDescriptor, TripUpdate, type FeedEntity } from './feedMessage.js';

const PREDICTION_HORIZON_MIN = 90;
const RETENTION_MIN = 15;

/** A number is a delay in seconds. */
type TripOutcome = number | 'untracked' | 'cancelled';

const OUTCOME_PERCENTAGES: [TripOutcome, number][] = [
  [0, 62],
  [60, 12],
  [120, 9],
  [300, 4],
  ['untracked', 10],
  ['cancelled', 3],
];

const OUTCOMES = OUTCOME_PERCENTAGES.flatMap(([outcome, percentage]) =>
  Array<TripOutcome>(percentage).fill(outcome),
);

/** A function of `runId` alone, so that every poll and every process agrees. */
function getTripOutcome(runId: string): TripOutcome {
  return OUTCOMES[
    createHash('sha256').update(runId).digest().readUInt32BE() % OUTCOMES.length
  ];
}

function listSkippedStops({
  pattern,
}: Trip): transit_realtime.TripUpdate.IStopTimeUpdate[] {
  if (pattern.line.id !== ROADWORKS.lineId) {
    return [];
  }
  const stopIndex = pattern.stops.findIndex(
    stop => stop.site.name === ROADWORKS.stopName,
  );
  return [
    {
      stopSequence: stopIndex + 1,
      scheduleRelationship:
        TripUpdate.StopTimeUpdate.ScheduleRelationship.SKIPPED,
    },
  ];
}

function buildTripEntity(
  trip: Trip,
  startDate: string,
): FeedEntity | undefined {
  const id = `${trip.id}-${startDate}`;
  const descriptor = {
    tripId: trip.id,
    routeId: trip.pattern.line.id,
    startDate,
  };
  const outcome = getTripOutcome(id);
  if (outcome === 'cancelled') {
    const scheduleRelationship = TripDescriptor.ScheduleRelationship.CANCELED;
    return {
      id,
      tripUpdate: { trip: { ...descriptor, scheduleRelationship } },
    };
  }

  // The delay at the first stop propagates to the following stops.
  const predictions =
    outcome === 'untracked'
      ? []
      : [{ stopSequence: 1, departure: { delay: outcome } }];
  const stopTimeUpdate = [...predictions, ...listSkippedStops(trip)];
  return stopTimeUpdate.length > 0
    ? { id, tripUpdate: { trip: descriptor, stopTimeUpdate } }
    : undefined;
}

function listCurrentTrips(
  trips: Trip[],
  serviceDate: DateTime,
  now: DateTime,
): Trip[] {
  // GTFS times are offsets from noon minus 12 h on serviceDate.
  const serviceStart = serviceDate
    .startOf('day')
    .set({ hour: 12 })
    .minus({ hours: 12 });
  const elapsedMin = now.diff(serviceStart).as('minutes');

  return trips.filter(({ serviceId, startMin, pattern: { stops } }) => {
    const endMin = startMin + stops[stops.length - 1].offsetMin;
    return (
      WEEKDAYS_BY_SERVICE[serviceId].includes(serviceDate.weekday) &&
      elapsedMin >= startMin - PREDICTION_HORIZON_MIN &&
      elapsedMin <= endMin + RETENTION_MIN
    );
  });
}

export function buildTripUpdates(trips: Trip[], now: Date): FeedEntity[] {
  const localNow = toLocalTime(now);

  return [localNow.minus({ days: 1 }), localNow].flatMap(serviceDate => {
    const startDate = formatGtfsDate(serviceDate);
    return listCurrentTrips(trips, serviceDate, localNow).flatMap(
      trip => buildTripEntity(trip, startDate) ?? [],
    );
  });
}
