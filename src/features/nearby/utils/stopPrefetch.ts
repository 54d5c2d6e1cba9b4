import { SECOND_MS } from '../../../constants/time';
import type { NearbyItem, StopItem } from './nearbyItems';
import { SPOKEN_ITEM_COUNT } from './nearbyLabels';

/** With the polling interval, this stays under the age at which a departure loses its realtime mark. */
const MAX_BOARD_AGE_MS = 140 * SECOND_MS;
/** Shorter than the polling interval, so that every poll renews them, but not every request of a scroll. */
const MAX_SPOKEN_BOARD_AGE_MS = 20 * SECOND_MS;
/** The limit of GET /stops/nearby. */
const MAX_STOP_ID_COUNT = 50;

/** Indexes of the list's items, inclusive. */
export interface VisibleRange {
  firstIndex: number;
  lastIndex: number;
}

/** A number of items on each side of the visible ones. */
interface Margin {
  beforeCount: number;
  afterCount: number;
}

/** Requested at every poll. */
const POLL_MARGIN: Margin = { beforeCount: 1, afterCount: 1 };
/** An outdated stop this close starts a request at once. */
const TRIGGER_MARGIN: Margin = { beforeCount: 2, afterCount: 7 };
/** A request includes the outdated stops this close. */
const PREFETCH_MARGIN: Margin = { beforeCount: 4, afterCount: 14 };

export function isOutdated(
  { isTruncated, board }: StopItem,
  nowMs: number,
  maxAgeMs = MAX_BOARD_AGE_MS,
): boolean {
  return isTruncated || nowMs - board.updatedAtMs > maxAgeMs;
}

export function isPrefetchDue(
  items: NearbyItem[],
  range: VisibleRange,
  nowMs: number,
): boolean {
  return listStopsAround(items, range, TRIGGER_MARGIN).some(stop =>
    isOutdated(stop, nowMs),
  );
}

/** The stops that are on screen or spoken, then the outdated ones that scrolling reaches next. */
export function listDueStopIds(
  items: NearbyItem[],
  range: VisibleRange,
  nowMs: number,
): string[] {
  const dueStops = new Set([
    ...listStopsAround(items, range, POLL_MARGIN),
    ...listStops(items)
      .slice(0, SPOKEN_ITEM_COUNT)
      .filter(stop => isOutdated(stop, nowMs, MAX_SPOKEN_BOARD_AGE_MS)),
    ...listStopsAround(items, range, PREFETCH_MARGIN).filter(stop =>
      isOutdated(stop, nowMs),
    ),
  ]);

  return [...dueStops].slice(0, MAX_STOP_ID_COUNT).map(({ point }) => point.id);
}

function listStopsAround(
  items: NearbyItem[],
  { firstIndex, lastIndex }: VisibleRange,
  { beforeCount, afterCount }: Margin,
): StopItem[] {
  return listStops(
    items.slice(
      Math.max(firstIndex - beforeCount, 0),
      lastIndex + 1 + afterCount,
    ),
  );
}

function listStops(items: NearbyItem[]): StopItem[] {
  return items.filter(item => item.board !== null);
}
