import { deserialize } from 'node:v8';
import { workerData } from 'piscina';
import type { Dataset } from '../dataset/dataset.js';
import { decodeDataset } from '../dataset/datasetCodec.js';
import { type AlertService, createAlertService } from './alertService.js';
import type { ResolvedAlert } from '../routing/transit/alerts/resolveAlerts.js';
import {
  encodePlanResponse,
  type PlanResponse,
  type ResponseFormat,
} from './planResponse.js';
import type { PlanQuery } from '../model/itinerary.js';
import { createPlanner } from '../routing/itinerary/planner.js';
import type { LiveState, PlannerData } from '../routing/itinerary/types.js';
import { listWarmUpQueries } from './warmUpQueries.js';

/** A serialized value on shared memory. `version` changes whenever the value does. */
export interface SharedValue {
  version: number;
  bytes: Uint8Array;
}

export interface SharedLiveState {
  nowSeconds: number;
  unavailableFeedIds: string[];
  overlay: SharedValue;
  rentals: SharedValue;
  alerts: SharedValue;
}

export interface PlannerTask<Input> extends SharedLiveState {
  input: Input;
  format: ResponseFormat;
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

/** Leaves the rest of the dataset to the garbage collector. */
function selectPlannerData({
  placeIndex,
  carpoolStops,
  staticPois,
  ...plannerData
}: Dataset): PlannerData {
  return plannerData;
}

const data = selectPlannerData(decodeDataset(workerData));
const planner = createPlanner(data);
const readOverlay = createSharedValueReader<LiveState['overlay']>();
const readRentals = createSharedValueReader<LiveState['rentals']>();
const readAlerts = createSharedValueReader<ResolvedAlert[]>();

function readLiveState({
  nowSeconds,
  unavailableFeedIds,
  overlay,
  rentals,
}: SharedLiveState): LiveState {
  return {
    nowSeconds,
    unavailableFeedIds,
    overlay: readOverlay(overlay),
    rentals: readRentals(rentals),
  };
}

function createTaskAlertService({
  nowSeconds,
  alerts,
}: SharedLiveState): AlertService {
  const clock = { getCurrentTime: () => new Date(nowSeconds * 1000) };
  return createAlertService(data.timetable, clock, () => readAlerts(alerts));
}

export function planTrip(task: PlannerTask<PlanQuery>): PlanResponse {
  const result = planner.planTrip(task.input, readLiveState(task));
  return encodePlanResponse(result, createTaskAlertService(task), task.format);
}

export function refreshItinerary(task: PlannerTask<string>): PlanResponse {
  const result = planner.refreshItinerary(task.input, readLiveState(task));
  return encodePlanResponse(result, createTaskAlertService(task), task.format);
}

export function prepareSearches(state: SharedLiveState): void {
  planner.prepareSearches(readLiveState(state));
}

/** Searches for `input` milliseconds, so that V8 has compiled the planner before a user's search. */
export function warmUpPlanner(task: PlannerTask<number>): void {
  const endTimeMs = performance.now() + task.input;

  for (const input of listWarmUpQueries(data.timetable, task.nowSeconds)) {
    if (performance.now() >= endTimeMs) {
      return;
    }
    // At the epoch no arrive-by deadline has passed.
    planTrip({ ...task, input, nowSeconds: 0 });
  }
}
