export function formatInstant(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
}

/** Rounds to minutes; any positive duration is at least one. */
export function roundToMinutes(durationSeconds: number): number {
  return durationSeconds > 0
    ? Math.max(1, Math.round(durationSeconds / 60))
    : 0;
}
