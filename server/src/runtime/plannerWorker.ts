import { deserialize } from 'node:v8';
import { workerData } from 'piscina';
import type { PlanQuery } from '../modules/plan/schemas.js';
import { createPlanner } from '../routing/itinerary/planner.js';
import type {
  LiveState,
  PlanResult,
  RefreshResult,
} from '../routing/itinerary/types.js';

/** A serialized value on shared memory. `version` changes whenever the value does. */
export interface SharedValue {
  version: number;
  bytes: Uint8Array;
}

export interface PlannerTask<Input> {
  input: Input;
  nowSeconds: number;
  overlay: SharedValue;
  rentals: SharedValue;
}

/** Deserializes each version once, because the planner indexes live data by identity. */
function createSharedValueReader<Value>(): (shared: SharedValue) => Value {
  let latest: { version: number; value: Value } | undefined;

  return ({ version, bytes }) => {
    if (latest?.version !== version) {
      latest = { version, value: deserialize(bytes) };
    }
    return latest.value;
  };
}

const planner = createPlanner(workerData);
const readOverlay = createSharedValueReader<LiveState['overlay']>();
const readRentals = createSharedValueReader<LiveState['rentals']>();

function readLiveState({
  nowSeconds,
  overlay,
  rentals,
}: PlannerTask<unknown>): LiveState {
  return {
    nowSeconds,
    overlay: readOverlay(overlay),
    rentals: readRentals(rentals),
  };
}

export function planTrip(task: PlannerTask<PlanQuery>): PlanResult {
  return planner.planTrip(task.input, readLiveState(task));
}

export function refreshItinerary(task: PlannerTask<string>): RefreshResult {
  return planner.refreshItinerary(task.input, readLiveState(task));
}

/** A task that completes once this module, and so the planner, has loaded. */
export function confirmStartup(): void {}
