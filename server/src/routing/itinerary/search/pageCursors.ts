import type { TripPlan } from '../../../model/itinerary.js';
import type { TripSearch } from '../tripSearch.js';
import { isDirect } from '../ranking/candidate.js';
import { listRuns } from '../ranking/runGroups.js';
import type { Page } from '../ranking/selectPage.js';
import {
  type Cursor,
  encodeCursor,
  getBoundaryAtOffset,
  getDigest,
  isFirstPage,
} from './cursor.js';
import type { WindowResult } from './searchWindow.js';

/** The page that continues in the direction of `cursor`. */
function createForwardCursor(
  cursor: Cursor,
  { nextOffsetSeconds }: Page,
  { windowSeconds, hasServiceBeyond }: WindowResult,
  shownDigests: string[],
): string | null {
  const hasNextPage =
    nextOffsetSeconds !== null || (shownDigests.length > 0 && hasServiceBeyond);
  if (!hasNextPage) {
    return null;
  }

  const boundarySeconds = getBoundaryAtOffset(
    cursor,
    nextOffsetSeconds ?? windowSeconds,
  );
  return encodeCursor(cursor.direction, [
    ...cursor.steps,
    { boundarySeconds, shownDigests },
  ]);
}

/** The previous page or, from the first page, the departures before it. Nothing follows a deadline. */
function createBackwardCursor(
  { cursor, isArriveBy }: TripSearch,
  shownDigests: string[],
): string | null {
  if (!isFirstPage(cursor)) {
    return encodeCursor(cursor.direction, cursor.steps.slice(0, -1));
  }
  if (isArriveBy || shownDigests.length === 0) {
    return null;
  }

  const { boundarySeconds } = cursor;
  return encodeCursor('earlier', [{ boundarySeconds, shownDigests }]);
}

export function createPageCursors(
  search: TripSearch,
  page: Page,
  transit: WindowResult,
): Pick<TripPlan, 'earlierCursor' | 'laterCursor'> {
  const { cursor } = search;
  const digests = listRuns(page.groups)
    .filter(candidate => !isDirect(candidate))
    .map(({ key }) => getDigest(key));
  const forwardCursor = createForwardCursor(cursor, page, transit, digests);
  const backwardCursor = createBackwardCursor(search, digests);

  return cursor.direction === 'later'
    ? { earlierCursor: backwardCursor, laterCursor: forwardCursor }
    : { earlierCursor: forwardCursor, laterCursor: backwardCursor };
}
