import { MINUTE_MS } from '../../../constants/time';
import type { GuidanceSnapshot, Itinerary, Leg } from '../types';

const MAX_REALTIME_AGE_MS = 3 * MINUTE_MS;

/** Rounded down, so that a departure is never later on the screen than at the stop. */
export function getCountdownMin(timeMs: number, nowMs: number): number {
  return Math.floor((timeMs - nowMs) / MINUTE_MS);
}

/** At least 1, for something that is still ahead. */
export function getRemainingMin(timeMs: number, nowMs: number): number {
  return Math.max(1, Math.round((timeMs - nowMs) / MINUTE_MS));
}

/** The estimate, or the itinerary's time where a problem leaves none. */
export function getLegEndMs(
  { legs, status }: GuidanceSnapshot,
  legIndex: number,
): number {
  return status.legEndTimesMs[legIndex] ?? Date.parse(legs[legIndex].endAt);
}

export function hasRecentRealtime(
  { delayMin }: Leg,
  { trip, nowMs }: GuidanceSnapshot,
): boolean {
  return delayMin !== null && nowMs - trip.updatedAtMs <= MAX_REALTIME_AGE_MS;
}

/** The delay of the vehicle that the user is in. Null when only the timetable or old data tells. */
export function getVehicleDelayMin(snapshot: GuidanceSnapshot): number | null {
  const { phase, legIndex, source } = snapshot.status;
  const leg = snapshot.legs[legIndex];

  if (phase.type !== 'onBoard' || !leg.trip) {
    return null;
  }
  if (source === 'position') {
    return (leg.delayMin ?? 0) + Math.trunc(phase.delayMs / MINUTE_MS);
  }
  return hasRecentRealtime(leg, snapshot) ? leg.delayMin : null;
}

/** The itinerary with each leg that is not over ending when it is now expected to. */
export function applyEstimatedEnds(snapshot: GuidanceSnapshot): Itinerary {
  const { trip, status } = snapshot;

  return {
    ...trip.itinerary,
    legs: trip.itinerary.legs.map((leg, legIndex) =>
      legIndex < status.legIndex
        ? leg
        : {
            ...leg,
            endAt: new Date(getLegEndMs(snapshot, legIndex)).toISOString(),
          },
    ),
  };
}
