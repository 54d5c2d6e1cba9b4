import type { transit_realtime } from '#gtfs-realtime';
import type { Trip } from '../sample-region/transit/trips.js';
import { ROADWORKS } from './alerts.js';
import { TripDescriptor, TripUpdate, type FeedEntity } from './feedMessage.js';
import {
  listCurrentRuns,
  type InjectedDelays,
  type SimulatedRun,
} from './simulatedRuns.js';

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

function buildTripEntity({
  id,
  trip,
  descriptor,
  outcome,
}: SimulatedRun): FeedEntity | undefined {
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

export function buildTripUpdates(
  trips: Trip[],
  now: Date,
  injectedDelays?: InjectedDelays,
): FeedEntity[] {
  return listCurrentRuns(trips, now, injectedDelays).flatMap(
    run => buildTripEntity(run) ?? [],
  );
}
