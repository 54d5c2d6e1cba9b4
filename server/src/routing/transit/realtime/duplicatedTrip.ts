import {
  createDatedService,
  getServiceDayStart,
} from '../../../model/serviceDay.js';
import type { TripUpdate } from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../../../model/ids.js';
import type { Timetable, TimetableFeed, Trip } from '../timetable/types.js';
import type { AddedTrip } from './addedTrip.js';

/** Any of the runs that frequencies.txt generates from a trip stands for it. */
function findOriginalTrip(
  { trips, tripIndexById }: Timetable,
  tripId: string,
): Trip | undefined {
  const tripIndex = tripIndexById.get(tripId);
  return tripIndex === undefined
    ? trips.find(trip => trip.id.startsWith(`${tripId}@`))
    : trips[tripIndex];
}

/** Null unless the update copies a known trip with exact times to a new id, date and start time. */
export function defineDuplicatedTrip(
  timetable: Timetable,
  feed: TimetableFeed,
  { tripId, copy }: TripUpdate,
): AddedTrip | null {
  const original = findOriginalTrip(timetable, toScopedId(feed.id, tripId));
  if (!copy || !original || original.headway) {
    return null;
  }

  const id = toScopedId(feed.id, copy.tripId);
  if (timetable.tripIndexById.has(id)) {
    return null;
  }

  const { serviceDay, startSeconds } = copy;
  const pattern = timetable.patterns[original.patternIndex];
  const departureSeconds =
    getServiceDayStart(serviceDay, feed.timeZone) + startSeconds;
  const times = pattern.stops.map((_, position) => ({
    arrivalSeconds:
      departureSeconds +
      timetable.arrivalOffsets[original.timingIndex + position],
    departureSeconds:
      departureSeconds +
      timetable.departureOffsets[original.timingIndex + position],
  }));

  return {
    serviceDay,
    pattern,
    trip: {
      id,
      startSeconds,
      headway: null,
      service: createDatedService([serviceDay]),
      times,
    },
  };
}

/**
 * Producers may repeat a DUPLICATED trip as ADDED for older consumers, under either of its ids and
 * in either order. So the added trips come last, once every copy is known.
 */
export function* dropRepeatedCopies(
  batches: Iterable<TripUpdate[]>,
): Generator<TripUpdate[]> {
  const copiedTripIds = new Set<string>();
  const addedBatches: TripUpdate[][] = [];

  for (const updates of batches) {
    for (const { tripId, copy } of updates) {
      if (copy) {
        copiedTripIds.add(tripId).add(copy.tripId);
      }
    }
    addedBatches.push(
      updates.filter(update => update.relationship === 'added'),
    );
    yield updates.filter(update => update.relationship !== 'added');
  }

  for (const updates of addedBatches.filter(batch => batch.length > 0)) {
    yield updates.filter(update => !copiedTripIds.has(update.tripId));
  }
}
