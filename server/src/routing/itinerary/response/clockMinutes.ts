/** The difference of the two clock times that a user sees. */
export function countClockMinutes(
  startSeconds: number,
  endSeconds: number,
): number {
  return Math.floor(endSeconds / 60) - Math.floor(startSeconds / 60);
}
