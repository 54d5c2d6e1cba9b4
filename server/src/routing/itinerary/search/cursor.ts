import { hash } from 'node:crypto';
import type { PlanQuery } from '../../../modules/plan/schemas.js';

const DIGEST_LENGTH = 8;
const MAX_DIGEST_COUNT = 48;
const CURSOR_PATTERN = /^(earlier|later)\.\d{9,10}(\.[\w-]{8})*$/;

/**
 * Where a page starts. Itineraries are ordered by their departure or, in an arrive-by search, by
 * their arrival: a `later` page has those at or after boundarySeconds, an `earlier` page those before.
 */
export interface Cursor {
  direction: 'earlier' | 'later';
  boundarySeconds: number;
  /** Itineraries of previous pages. For variety, a page may show some that lie past its end. */
  shownDigests: string[];
  isFirstPage: boolean;
}

export function getDigest(candidateKey: string): string {
  return hash('sha1', candidateKey, 'base64url').slice(0, DIGEST_LENGTH);
}

export function wasShown(
  { shownDigests }: Cursor,
  candidateKey: string,
): boolean {
  return (
    shownDigests.length > 0 && shownDigests.includes(getDigest(candidateKey))
  );
}

export function encodeCursor({
  direction,
  boundarySeconds,
  shownDigests,
}: Omit<Cursor, 'isFirstPage'>): string {
  return [
    direction,
    boundarySeconds,
    ...shownDigests.slice(-MAX_DIGEST_COUNT),
  ].join('.');
}

function decodeCursor(text: string): Cursor | null {
  if (!CURSOR_PATTERN.test(text)) {
    return null;
  }

  const [direction, boundary, ...shownDigests] = text.split('.');
  return {
    direction: direction === 'earlier' ? 'earlier' : 'later',
    boundarySeconds: Number(boundary),
    shownDigests,
    isFirstPage: false,
  };
}

/** Null when `query.cursor` is malformed. */
export function getQueryCursor(
  { cursor, dateTime, arriveBy }: PlanQuery,
  nowSeconds: number,
): Cursor | null {
  if (cursor !== undefined) {
    return decodeCursor(cursor);
  }

  const timeSeconds = dateTime
    ? Math.floor(dateTime.getTime() / 1000)
    : nowSeconds;
  return {
    direction: arriveBy ? 'earlier' : 'later',
    boundarySeconds: arriveBy ? timeSeconds + 1 : timeSeconds,
    shownDigests: [],
    isFirstPage: true,
  };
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
