import {
  isFeedStale,
  type TripUpdateFeed,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../../../model/ids.js';
import type { Steps } from '../../../utils/steps.js';
import { hasTripHash } from '../timetable/outsideTrips.js';
import type { Timetable, TimetableFeed } from '../timetable/types.js';
import { carryDelays } from './carryDelays.js';
import { dropRepeatedCopies } from './duplicatedTrip.js';
import { OverlayBuilder, type OverlayPart } from './overlayBuilder.js';
import type { TripUpdateReport } from './types.js';
import { UpdateApplier } from './updateApplier.js';

/** The trip updates of one message, matched to one timetable. */
export interface AppliedMessage extends Omit<TripUpdateReport, 'isStale'> {
  timestampSeconds: number | null;
  part: OverlayPart;
}

export function* applyMessage(
  timetable: Timetable,
  feed: TimetableFeed,
  message: TripUpdateFeed,
  nowSeconds: number,
): Steps<AppliedMessage> {
  const { timestampSeconds } = message;
  // Matched to the present, an old cancellation without start_date would move on to the next day's run.
  const referenceSeconds =
    (isFeedStale(message, nowSeconds) ? timestampSeconds : null) ?? nowSeconds;
  const builder = new OverlayBuilder(timetable.trips.length);
  const applier = new UpdateApplier(
    { timetable, feed, referenceSeconds },
    builder,
  );
  let matchedCount = 0;
  let unmatchedCount = 0;

  for (const updates of dropRepeatedCopies(message.batches)) {
    for (const update of updates) {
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
    yield;
  }
  carryDelays(timetable, builder);

  return {
    feedId: feed.id,
    timestampSeconds,
    matchedCount,
    unmatchedCount,
    part: builder.buildPart(),
  };
}
