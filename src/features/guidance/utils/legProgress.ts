import type { GuidanceSnapshot, Leg, OnBoardPhase } from '../types';

export interface StopEntry {
  name: string;
  timeMs: number;
  state: 'passed' | 'ahead' | 'notServed' | 'alighting';
  legIndex: number;
}

/** The next leg that the user has to board or pick up, including the one being waited for. */
export function findNextVehicleLegIndex({
  legs,
  status: { phase, legIndex },
}: GuidanceSnapshot): number | null {
  const firstIndex = phase.type === 'waiting' ? legIndex : legIndex + 1;
  const nextIndex = legs.findIndex(
    ({ mode, trip }, index) =>
      index >= firstIndex && mode !== 'walk' && !trip?.staysAboard,
  );

  return nextIndex === -1 ? null : nextIndex;
}

/** The leg whose vehicle the user walks to or waits for. None on board, where the user's marker is the vehicle. */
export function listAwaitedLegs(snapshot: GuidanceSnapshot): Leg[] {
  const legIndex = findNextVehicleLegIndex(snapshot);

  return legIndex === null || snapshot.status.phase.type === 'onBoard'
    ? []
    : [snapshot.legs[legIndex]];
}

/** From the stop just left to the alighting stop, across the legs that the vehicle continues as. */
export function listRemainingStops(
  { legs, status }: GuidanceSnapshot,
  { nextStopIndex, alightingLegIndex, delayMs }: OnBoardPhase,
): StopEntry[] {
  const { fromName, startAt } = legs[status.legIndex];
  const calls = [
    {
      name: fromName,
      arriveAt: startAt,
      cancelled: false,
      legIndex: status.legIndex,
    },
  ];

  for (
    let legIndex = status.legIndex;
    legIndex <= alightingLegIndex;
    legIndex++
  ) {
    const { trip, toName, endAt } = legs[legIndex];
    calls.push(
      ...(trip?.intermediateStops ?? []).map(stop => ({ ...stop, legIndex })),
      { name: toName, arriveAt: endAt, cancelled: false, legIndex },
    );
  }

  const remainingCalls = calls.slice(nextStopIndex);

  function getState(index: number): StopEntry['state'] {
    if (remainingCalls[index].cancelled) {
      return 'notServed';
    }
    if (index === 0) {
      return 'passed';
    }
    return index === remainingCalls.length - 1 ? 'alighting' : 'ahead';
  }

  return remainingCalls.map(({ name, arriveAt, legIndex }, index) => ({
    name,
    timeMs: Date.parse(arriveAt) + delayMs,
    state: getState(index),
    legIndex,
  }));
}
