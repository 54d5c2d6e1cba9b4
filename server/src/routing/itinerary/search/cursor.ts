import { hash } from 'node:crypto';
import { MAX_CURSOR_LENGTH, type PlanQuery } from '../../../model/itinerary.js';

const DIGEST_LENGTH = 8;
const FIRST_PAGE_CURSOR = 'first';
const CURSOR_PATTERN = /^(earlier|later)(~\d{9,10}(\.[\w-]{8})*)+$/;

/** The move from one page to the next. */
export interface PageStep {
  /** Where the next page starts. */
  boundarySeconds: number;
  /** The itineraries of the previous page. For variety, it may show some that lie past its end. */
  shownDigests: string[];
}

/**
 * Where a page starts. Itineraries are ordered by their departure or, in an arrive-by search, by
 * their arrival: a `later` page has those at or after boundarySeconds, an `earlier` page those before.
 */
export interface Cursor {
  direction: 'earlier' | 'later';
  boundarySeconds: number;
  /** The path from the first page, so that paging back returns each page as it was. */
  steps: PageStep[];
}

export function getDigest(candidateKey: string): string {
  return hash('sha1', candidateKey, 'base64url').slice(0, DIGEST_LENGTH);
}

export function isFirstPage({ steps }: Cursor): boolean {
  return steps.length === 0;
}

export function wasShown(cursor: Cursor, candidateKey: string): boolean {
  if (isFirstPage(cursor)) {
    return false;
  }

  const digest = getDigest(candidateKey);
  return cursor.steps.some(({ shownDigests }) => shownDigests.includes(digest));
}

/** Null past the last page that a cursor can describe. */
export function encodeCursor(
  direction: Cursor['direction'],
  steps: PageStep[],
): string | null {
  if (steps.length === 0) {
    return FIRST_PAGE_CURSOR;
  }

  const encodedSteps = steps.map(({ boundarySeconds, shownDigests }) =>
    [boundarySeconds, ...shownDigests].join('.'),
  );
  const text = [direction, ...encodedSteps].join('~');
  return text.length <= MAX_CURSOR_LENGTH ? text : null;
}

function decodeCursor(text: string): Cursor | null {
  if (!CURSOR_PATTERN.test(text)) {
    return null;
  }

  const [direction, ...encodedSteps] = text.split('~');
  const steps = encodedSteps.map(encodedStep => {
    const [boundary, ...shownDigests] = encodedStep.split('.');
    return { boundarySeconds: Number(boundary), shownDigests };
  });
  return {
    direction: direction === 'earlier' ? 'earlier' : 'later',
    boundarySeconds: steps[steps.length - 1].boundarySeconds,
    steps,
  };
}

/** The departure time of `query`, or its arrive-by deadline. */
export function getRequestedSeconds(
  { dateTime }: PlanQuery,
  nowSeconds: number,
): number {
  return dateTime ? Math.floor(dateTime.getTime() / 1000) : nowSeconds;
}

export function createFirstCursor(
  query: PlanQuery,
  nowSeconds: number,
): Cursor {
  const timeSeconds = getRequestedSeconds(query, nowSeconds);

  return query.arriveBy
    ? { direction: 'earlier', boundarySeconds: timeSeconds + 1, steps: [] }
    : { direction: 'later', boundarySeconds: timeSeconds, steps: [] };
}

/** Null when `query.cursor` is malformed, or reaches past an arrive-by deadline. */
export function getQueryCursor(
  query: PlanQuery,
  nowSeconds: number,
): Cursor | null {
  const firstCursor = createFirstCursor(query, nowSeconds);
  if (query.cursor === undefined || query.cursor === FIRST_PAGE_CURSOR) {
    return firstCursor;
  }

  const cursor = decodeCursor(query.cursor);
  if (!cursor || !query.arriveBy) {
    return cursor;
  }

  const isWithinDeadline =
    cursor.direction === 'earlier' &&
    cursor.boundarySeconds <= firstCursor.boundarySeconds;
  return isWithinDeadline ? cursor : null;
}

/** How far into the page `timeSeconds` lies: 0 at its first second, negative before the page. */
export function getPageOffset(
  { direction, boundarySeconds }: Cursor,
  timeSeconds: number,
): number {
  return direction === 'later'
    ? timeSeconds - boundarySeconds
    : boundarySeconds - 1 - timeSeconds;
}

/** The boundary of a page that starts `offsetSeconds` into this one. */
export function getBoundaryAtOffset(
  { direction, boundarySeconds }: Cursor,
  offsetSeconds: number,
): number {
  return (
    boundarySeconds + (direction === 'later' ? offsetSeconds : -offsetSeconds)
  );
}
