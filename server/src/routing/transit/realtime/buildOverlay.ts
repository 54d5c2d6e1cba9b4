import {
  isFeedStale,
  type TripUpdateFeed,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../../../model/ids.js';
import { hasTripHash } from '../timetable/outsideTrips.js';
import type { Timetable, TimetableFeed } from '../timetable/types.js';
import { carryDelays } from './carryDelays.js';
import { dropRepeatedCopies } from './duplicatedTrip.js';
import { OverlayBuilder } from './overlayBuilder.js';
import type { RealtimeState, TripUpdateReport } from './types.js';
import { UpdateApplier } from './updateApplier.js';

export { EMPTY_OVERLAY } from './overlayBuilder.js';

function applyMessage(
  timetable: Timetable,
  feed: TimetableFeed,
  message: TripUpdateFeed,
  builder: OverlayBuilder,
  nowSeconds: number,
): TripUpdateReport {
  const isStale = isFeedStale(message, nowSeconds);
  // Matched to the present, an old cancellation without start_date would move on to the next day's run.
  const referenceSeconds =
    (isStale ? message.timestampSeconds : null) ?? nowSeconds;
  const applier = new UpdateApplier(
    { timetable, feed, referenceSeconds, isStale },
    builder,
  );
  let matchedCount = 0;
  let unmatchedCount = 0;

  for (const update of dropRepeatedCopies(message.tripUpdates)) {
    if (applier.applyUpdate(update)) {
      matchedCount += 1;
    } else if (
      !hasTripHash(
        timetable.outsideTripHashes,
        toScopedId(feed.id, update.tripId),
      )
    ) {
      unmatchedCount += 1;
    }
  }

  return isStale
    ? { feedId: feed.id, isStale, matchedCount: 0, unmatchedCount: 0 }
    : { feedId: feed.id, isStale, matchedCount, unmatchedCount };
}

/** Builds the overlay of the latest trip updates of each feed, given by feed id. It has no closures. */
export function buildRealtimeOverlay(
  timetable: Timetable,
  updatesByFeedId: Map<string, TripUpdateFeed>,
  nowSeconds: number,
): RealtimeState {
  const builder = new OverlayBuilder(timetable.trips.length);
  const reports = timetable.feeds.flatMap(feed => {
    const message = updatesByFeedId.get(feed.id);
    return message
      ? applyMessage(timetable, feed, message, builder, nowSeconds)
      : [];
  });
  carryDelays(timetable, builder);

  return { overlay: builder.buildOverlay(), reports };
}
