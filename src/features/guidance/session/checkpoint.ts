import { SECOND_MS } from '../../../constants/time';
import type { GuidedTrip } from '../../../store/guidedTrip';
import { areDeeplyEqual } from '../../../utils/deepEquality';
import { INITIAL_PROGRESS, resetLaterCues } from '../engine';
import {
  useStoredGuidanceStore,
  type Checkpoint,
} from '../store/guidanceStore';

const WRITE_INTERVAL_MS = 10 * SECOND_MS;

/** The same for every refresh of a trip. */
export function getTripKey({ itinerary, retained }: GuidedTrip): string {
  return `${retained?.legCount ?? 0}:${itinerary.id}`;
}

/** For a new trip. A switch made on board continues the progress of `previous`. */
export function createCheckpoint(
  trip: GuidedTrip,
  previous: Checkpoint | null,
): Checkpoint {
  const { itinerary, retained } = trip;

  return {
    tripKey: getTripKey(trip),
    progress:
      previous && retained
        ? resetLaterCues(itinerary, previous.progress, retained.legCount - 1)
        : INITIAL_PROGRESS,
    scheduledTimesMs: {},
  };
}

function getCueState(checkpoint: Checkpoint | null): unknown[] {
  return [
    checkpoint?.tripKey,
    checkpoint?.progress.emittedCueIds,
    checkpoint?.scheduledTimesMs,
  ];
}

/** Stores at once what keeps a cue from repeating, and the rest every WRITE_INTERVAL_MS. */
export function createCheckpointWriter(): (
  checkpoint: Checkpoint,
  nowMs: number,
) => void {
  let writtenAtMs = -Infinity;

  return (checkpoint, nowMs) => {
    const stored = useStoredGuidanceStore.getState().checkpoint;

    if (
      Math.abs(nowMs - writtenAtMs) >= WRITE_INTERVAL_MS ||
      !areDeeplyEqual(getCueState(stored), getCueState(checkpoint))
    ) {
      writtenAtMs = nowMs;
      useStoredGuidanceStore.setState({ checkpoint });
    }
  };
}
