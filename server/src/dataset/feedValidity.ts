import type { Database } from '../db/database.js';
import { formatLocalDate, formatServiceDay } from '../model/serviceDay.js';
import { InputError } from '../InputError.js';
import { findLastServiceDay } from '../routing/transit/timetable/lastServiceDay.js';
import type { Dataset } from './dataset.js';
import { decodeDataset } from './datasetCodec.js';
import { loadNewDataset } from './datasetStorage.js';

export interface FeedValidity {
  id: string;
  /** YYYY-MM-DD, over timetabled and on-demand trips. */
  lastServiceDate: string | null;
}

export function listFeedValidities({
  timetable,
  flexFeeds,
}: Dataset): FeedValidity[] {
  return timetable.feeds.map(({ id, lastServiceDate }) => {
    const flexTrips = flexFeeds.find(feed => feed.id === id)?.trips ?? [];
    const lastFlexDay = findLastServiceDay(flexTrips.map(trip => trip.service));
    const lastFlexDate =
      lastFlexDay === null ? null : formatServiceDay(lastFlexDay);

    return {
      id,
      lastServiceDate:
        (lastFlexDate ?? '') > (lastServiceDate ?? '')
          ? lastFlexDate
          : lastServiceDate,
    };
  });
}

/**
 * Throws if a feed of `dataset` has ended and the same feed of the active dataset has not. A feed
 * that has ended in both passes, so that it does not hold back the updates of the others.
 */
export async function assertNoServiceLost(
  database: Database,
  dataset: Dataset,
  now: Date,
): Promise<void> {
  const today = formatLocalDate(now, dataset.region.timeZone);
  const isExpired = ({ lastServiceDate }: FeedValidity): boolean =>
    lastServiceDate === null || lastServiceDate < today;

  const expiredFeeds = listFeedValidities(dataset).filter(isExpired);
  const stored = expiredFeeds.length > 0 && (await loadNewDataset(database));
  if (!stored) {
    return;
  }

  const activeFeeds = listFeedValidities(decodeDataset(stored));
  for (const { id, lastServiceDate } of expiredFeeds) {
    const activeFeed = activeFeeds.find(feed => feed.id === id);
    if (activeFeed && !isExpired(activeFeed)) {
      throw new InputError(
        `Transit feed "${id}": its last service date, ${lastServiceDate ?? 'none'}, has passed, but the active timetable runs until ${activeFeed.lastServiceDate}; check gtfsSource`,
      );
    }
  }
}
