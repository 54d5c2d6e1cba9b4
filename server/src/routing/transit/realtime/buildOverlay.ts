import { isFeedStale } from '../../../feeds/gtfs-realtime/tripUpdates.js';
import type { Timetable } from '../timetable/types.js';
import type { AppliedMessage } from './applyMessage.js';
import { OverlayBuilder } from './overlayBuilder.js';
import type { RealtimeState, TripUpdateReport } from './types.js';

export { EMPTY_OVERLAY } from './overlayBuilder.js';

/** Merges the latest message of each feed into an overlay without closures. */
export function buildRealtimeOverlay(
  timetable: Timetable,
  messages: AppliedMessage[],
  nowSeconds: number,
): RealtimeState {
  const builder = new OverlayBuilder(timetable.trips.length);
  const reports: TripUpdateReport[] = [];

  for (const message of messages) {
    const { feedId, matchedCount, unmatchedCount, part } = message;
    const isStale = isFeedStale(message, nowSeconds);
    builder.addPart(part, isStale);
    reports.push(
      isStale
        ? { feedId, isStale, matchedCount: 0, unmatchedCount: 0 }
        : { feedId, isStale, matchedCount, unmatchedCount },
    );
  }

  return { overlay: builder.buildOverlay(), reports };
}
