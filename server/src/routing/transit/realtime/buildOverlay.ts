import type {
  TripUpdate,
  TripUpdateFeed,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../timetable/ids.js';
import { hasTripHash } from '../timetable/outsideTrips.js';
import type { Timetable, TimetableFeed } from '../timetable/types.js';
import { defineAddedTrip } from './addedTrip.js';
import { createTripMatcher } from './matchTrip.js';
import { OverlayBuilder } from './overlayBuilder.js';
import { predictCalls } from './predictCalls.js';
import {
  CallState,
  type RealtimeOverlay,
  type TripUpdateReport,
} from './types.js';

const MAX_FEED_AGE_SECONDS = 180;

export const EMPTY_OVERLAY: RealtimeOverlay = new OverlayBuilder(0).build();

/** Returns a function that applies one update of `feed` and tells whether it could. */
function createUpdateApplier(
  timetable: Timetable,
  feed: TimetableFeed,
  builder: OverlayBuilder,
  nowSeconds: number,
): (update: TripUpdate) => boolean {
  const matchTrip = createTripMatcher(
    { timetable, overlay: EMPTY_OVERLAY },
    feed.id,
    nowSeconds,
  );

  return update => {
    const { relationship } = update;
    if (
      relationship === 'added' &&
      !timetable.tripIndexById.has(toScopedId(feed.id, update.tripId))
    ) {
      const addedTrip = defineAddedTrip(timetable, feed, update, nowSeconds);
      if (addedTrip) {
        builder.addTrip(addedTrip);
      }
      return addedTrip !== null;
    }

    const run = relationship === 'unsupported' ? null : matchTrip(update);
    if (!run) {
      return false;
    }

    const status =
      relationship === 'cancelled' || relationship === 'deleted'
        ? relationship
        : 'running';
    const calls = builder.addRun(
      run.tripIndex,
      run.serviceDay,
      status,
      run.pattern.stops.length,
    );
    if (status === 'running') {
      predictCalls(timetable, feed.id, run, update, calls);
    } else {
      calls.callStates.fill(CallState.skipped);
    }
    return true;
  };
}

/** Builds the overlay of the latest trip updates of each feed, given by feed id. */
export function buildRealtimeOverlay(
  timetable: Timetable,
  updatesByFeedId: Map<string, TripUpdateFeed>,
  nowSeconds: number,
): { overlay: RealtimeOverlay; reports: TripUpdateReport[] } {
  const builder = new OverlayBuilder(timetable.trips.length);
  const reports: TripUpdateReport[] = [];

  for (const feed of timetable.feeds) {
    const message = updatesByFeedId.get(feed.id);
    if (!message) {
      continue;
    }

    const isStale =
      nowSeconds - (message.timestampSeconds ?? nowSeconds) >
      MAX_FEED_AGE_SECONDS;
    const report = {
      feedId: feed.id,
      isStale,
      matchedCount: 0,
      unmatchedCount: 0,
    };
    const applyUpdate = createUpdateApplier(
      timetable,
      feed,
      builder,
      nowSeconds,
    );

    for (const update of isStale ? [] : message.tripUpdates) {
      if (applyUpdate(update)) {
        report.matchedCount += 1;
      } else if (
        !hasTripHash(
          timetable.outsideTripHashes,
          toScopedId(feed.id, update.tripId),
        )
      ) {
        report.unmatchedCount += 1;
      }
    }
    reports.push(report);
  }

  return { overlay: builder.build(), reports };
}
