import type { Logger } from 'pino';
import { getEpochSeconds, type Clock } from '../clock.js';
import type { Dataset } from '../dataset/dataset.js';
import type { StoredDataset } from '../dataset/datasetStorage.js';
import type { RentalSnapshot } from '../feeds/gbfs/types.js';
import { createGeocoder, type Geocoder } from '../geocoding/geocoder.js';
import type { HoldCounts } from '../live/holdCounts.js';
import { createLiveFeeds, type LiveFeeds } from '../live/liveFeeds.js';
import { createAlertService } from '../modules/alerts/alertService.js';
import type { AlertService } from '../modules/alerts/types.js';
import {
  createPoiService,
  type PoiService,
} from '../modules/pois/poiService.js';
import type { Line } from '../modules/stops/schemas.js';
import {
  createStopService,
  type StopService,
} from '../modules/stops/stopService.js';
import type { PlannerData } from '../routing/itinerary/types.js';
import { createTerritory } from '../routing/territory/territory.js';
import {
  startPlannerPool,
  type PlannerPool,
  type PlannerPoolOptions,
  type PoolLiveState,
} from './plannerPool.js';

/** A loaded dataset with the services, pollers and threads that work on it. */
export interface RegionRuntime extends StoredDataset {
  linesById: Map<string, Line>;
  liveFeeds: LiveFeeds;
  geocoder: Geocoder;
  stops: StopService;
  pois: PoiService;
  alerts: AlertService;
  planner: PlannerPool;
  /** The rental inventory, less the bikes that bookings hold. */
  getUnheldRentals(): RentalSnapshot;
  close(): Promise<void>;
}

export interface RuntimeDependencies {
  clock: Clock;
  logger: Logger;
  holdCounts: HoldCounts;
  plannerPool: PlannerPoolOptions;
}

function indexLines({ timetable, flexFeeds }: Dataset): Map<string, Line> {
  const lineHolders = [
    ...timetable.routes,
    ...flexFeeds.flatMap(feed => feed.trips),
  ];
  return new Map(lineHolders.map(({ line }) => [line.id, line]));
}

function selectPlannerData({
  placeIndex,
  carpoolStops,
  staticPois,
  ...plannerData
}: Dataset): PlannerData {
  return plannerData;
}

export async function startRegionRuntime(
  stored: StoredDataset,
  dependencies: RuntimeDependencies,
): Promise<RegionRuntime> {
  const { dataset, importedAt } = stored;
  const { clock, holdCounts } = dependencies;

  const { region, timetable, carpoolStops, staticPois } = dataset;
  const territory = createTerritory(dataset.territoryData);
  const geocoder = createGeocoder(dataset.placeIndex, territory);
  const liveFeeds = createLiveFeeds(dataset, dependencies);
  const { getOverlay, isRealtimeUnavailable, listResolvedAlerts } = liveFeeds;

  const getUnheldRentals = (): RentalSnapshot =>
    holdCounts.subtractHolds(liveFeeds.getRentalSnapshot());
  const getLiveState = (): PoolLiveState => ({
    nowSeconds: getEpochSeconds(clock.getCurrentTime()),
    overlay: getOverlay(),
    rentals: getUnheldRentals(),
    alerts: listResolvedAlerts(),
  });
  const planner = await startPlannerPool(
    selectPlannerData(dataset),
    getLiveState,
    dependencies.plannerPool,
  );

  return {
    ...stored,
    linesById: indexLines(dataset),
    liveFeeds,
    geocoder,
    planner,
    stops: createStopService({
      timetable,
      carpoolStops,
      timeZone: region.timeZone,
      territory,
      clock,
      getOverlay,
      isRealtimeUnavailable,
    }),
    pois: createPoiService({
      staticPois,
      importedAt,
      findAddress: geocoder.findAddress,
    }),
    alerts: createAlertService({ timetable, clock, listResolvedAlerts }),
    getUnheldRentals,

    async close() {
      liveFeeds.stopPolling();
      await planner.close();
    },
  };
}
