import { deserialize } from 'node:v8';
import { workerData } from 'piscina';
import type { Dataset } from '../dataset/dataset.js';
import { decodeDataset } from '../dataset/datasetCodec.js';
import { createAlertService } from './alertService.js';
import type { ResolvedAlert } from '../routing/transit/alerts/resolveAlerts.js';
import {
  createPlanService,
  type PlanResponse,
  type PlanService,
  type ResponseFormat,
} from './planService.js';
import type { PlanQuery } from '../model/itinerary.js';
import { createPlanner } from '../routing/itinerary/planner.js';
import type { LiveState, PlannerData } from '../routing/itinerary/types.js';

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

/** Binds the planner and the alerts to the live data of `task`. */
function createTaskService(task: PlannerTask<unknown>): PlanService {
  const live = readLiveState(task);

  return createPlanService({
    planner: {
      planTrip: query => planner.planTrip(query, live),
      refreshItinerary: id => planner.refreshItinerary(id, live),
    },
    alerts: createAlertService({
      timetable: data.timetable,
      clock: { getCurrentTime: () => new Date(live.nowSeconds * 1000) },
      listResolvedAlerts: () => readAlerts(task.alerts),
    }),
  });
}

export function planTrip(task: PlannerTask<PlanQuery>): PlanResponse {
  return createTaskService(task).planTrip(task.input, task.format);
}

export function refreshItinerary(task: PlannerTask<string>): PlanResponse {
  return createTaskService(task).refreshItinerary(task.input, task.format);
}

export function prepareSearches(state: SharedLiveState): void {
  planner.prepareSearches(readLiveState(state));
}

/** A task that completes once this module, and so the planner, has loaded. */
export function confirmStartup(): void {}
