import type { Logger } from 'pino';
import type { Piscina } from 'piscina';
import { getEpochSeconds, type Clock } from '../clock.js';
import type { Dataset } from '../dataset/dataset.js';
import { decodeDataset } from '../dataset/datasetCodec.js';
import type { StoredDataset } from '../dataset/datasetStorage.js';
import type { RentalSnapshot } from '../feeds/gbfs/types.js';
import { createGeocoder, type Geocoder } from '../geocoding/geocoder.js';
import type { HoldCounts } from '../live/holdCounts.js';
import { createLiveFeeds, type LiveFeeds } from '../live/liveFeeds.js';
import type { OperatorAlertCache } from '../live/operatorAlerts.js';
import type { OperatorAlert } from '../model/alert.js';
import { resolveOperatorAlert } from '../routing/transit/alerts/resolveOperatorAlert.js';
import { createAlertService, type AlertService } from './alertService.js';
import { applyClosures } from '../routing/transit/alerts/applyClosures.js';
import type { ResolvedAlert } from '../routing/transit/alerts/resolveAlerts.js';
import { createLineService, type LineService } from './lineService.js';
import { createPoiService, type PoiService } from './poiService.js';
import type { Line } from '../model/transit.js';
import { createStopService, type StopService } from './stopService.js';
import { createTerritory } from '../routing/territory/territory.js';
import type { RealtimeOverlay } from '../routing/transit/realtime/types.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import {
  spawnPlannerThreads,
  startPlannerPool,
  type PlannerPool,
  type PlannerPoolOptions,
  type PoolLiveState,
} from './plannerPool.js';
import {
  createScheduleService,
  type ScheduleService,
} from './scheduleService.js';

/** A loaded dataset with the services, pollers and threads that work on it. */
export interface RegionRuntime extends Pick<
  StoredDataset,
  'id' | 'importedAt'
> {
  dataset: Dataset;
  linesById: Map<string, Line>;
  liveFeeds: LiveFeeds;
  geocoder: Geocoder;
  stops: StopService;
  schedules: ScheduleService;
  lines: LineService;
  pois: PoiService;
  alerts: AlertService;
  planner: PlannerPool;
  /** A source of alerts is failing or has not loaded yet. */
  areAlertsIncomplete(): boolean;
  /** The rental inventory, less the bikes that bookings hold. */
  getUnheldRentals(): RentalSnapshot;
  close(): Promise<void>;
}

export interface RuntimeDependencies {
  clock: Clock;
  logger: Logger;
  holdCounts: HoldCounts;
  operatorAlerts: OperatorAlertCache;
  plannerPool: PlannerPoolOptions;
}

function indexLines({ timetable, flexFeeds }: Dataset): Map<string, Line> {
  const lineHolders = [
    ...timetable.routes,
    ...flexFeeds.flatMap(feed => feed.trips),
  ];
  return new Map(lineHolders.map(({ line }) => [line.id, line]));
}

async function createRuntime(
  { id, importedAt, ...encodedDataset }: StoredDataset,
  threads: Piscina,
  dependencies: RuntimeDependencies,
): Promise<RegionRuntime> {
  const dataset = decodeDataset(encodedDataset);
  const { clock, holdCounts, operatorAlerts } = dependencies;

  const { region, timetable, carpoolStops, staticPois } = dataset;
  const territory = createTerritory(dataset.territoryData);
  const geocoder = createGeocoder(dataset.placeIndex, territory);
  const linesById = indexLines(dataset);
  const liveFeeds = createLiveFeeds(dataset, dependencies);
  const { isRealtimeUnavailable } = liveFeeds;

  const mergeAlerts = memoizeLastCall(
    (published: OperatorAlert[], feedAlerts: ResolvedAlert[]) => [
      ...published.flatMap(alert => resolveOperatorAlert(dataset, alert) ?? []),
      ...feedAlerts,
    ],
  );
  const listResolvedAlerts = (): ResolvedAlert[] =>
    mergeAlerts(operatorAlerts.listAlerts(), liveFeeds.listResolvedAlerts());
  const buildOverlay = memoizeLastCall(
    (overlay: RealtimeOverlay, alerts: ResolvedAlert[]) =>
      applyClosures({ timetable, overlay }, alerts),
  );
  const getOverlay = (): RealtimeOverlay =>
    buildOverlay(liveFeeds.getOverlay(), listResolvedAlerts());
  const getUnheldRentals = (): RentalSnapshot =>
    holdCounts.subtractHolds(liveFeeds.getRentalSnapshot());
  const getLiveState = (): PoolLiveState => ({
    nowSeconds: getEpochSeconds(clock.getCurrentTime()),
    overlay: getOverlay(),
    unavailableFeedIds: timetable.feeds
      .map(feed => feed.id)
      .filter(isRealtimeUnavailable),
    rentals: getUnheldRentals(),
    alerts: listResolvedAlerts(),
  });
  const planner = await startPlannerPool(
    threads,
    getLiveState,
    dependencies.plannerPool.warmUpMs,
  );
  const stops = createStopService({
    timetable,
    carpoolStops,
    timeZone: region.timeZone,
    territory,
    clock,
    getOverlay,
    isRealtimeUnavailable,
  });

  return {
    id,
    importedAt,
    dataset,
    linesById,
    liveFeeds,
    geocoder,
    planner,
    stops,
    schedules: createScheduleService(timetable, region.timeZone, stops),
    lines: createLineService({
      timetable,
      linesById,
      clock,
      getOverlay,
      findVehiclePositions: liveFeeds.findVehiclePositions,
      isRealtimeUnavailable,
    }),
    pois: createPoiService(staticPois, importedAt, geocoder.findAddress),
    alerts: createAlertService(timetable, clock, listResolvedAlerts),
    areAlertsIncomplete: () =>
      liveFeeds.isAlertFeedUnavailable() || operatorAlerts.isUnavailable(),
    getUnheldRentals,

    async close() {
      liveFeeds.stopPolling();
      await planner.close();
    },
  };
}

export async function startRegionRuntime(
  stored: StoredDataset,
  dependencies: RuntimeDependencies,
): Promise<RegionRuntime> {
  // Spawned first, so that they decode the dataset while this thread does.
  const threads = spawnPlannerThreads(stored, dependencies.plannerPool);

  try {
    return await createRuntime(stored, threads, dependencies);
  } catch (error) {
    await threads.destroy();
    throw error;
  }
}
