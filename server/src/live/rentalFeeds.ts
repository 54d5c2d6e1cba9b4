import type { Clock } from '../clock.js';
import type { JsonLoader } from '../feeds/gbfs/readGbfsFiles.js';
import {
  readRentalSystem,
  type RentalSystem,
} from '../feeds/gbfs/readRentalSystem.js';
import type { VehicleKind } from '../feeds/gbfs/rentalStations.js';
import type { RentalSnapshot, ServiceState } from '../feeds/gbfs/types.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import type { GbfsFeedConfig, Region } from '../region/regionSchema.js';
import { createFeedDownloader } from './feedDownload.js';
import {
  FeedPoller,
  type PollerDependencies,
  type PollResult,
} from './feedPoller.js';

/** How long past its poll interval GBFS data is still used. */
const STALE_MARGIN_MS = 10 * 60_000;
const STATIC_FILE_LIFETIME_MS = 10 * 60_000;

export interface RentalFeeds {
  pollersByFeedId: Map<string, FeedPoller<RentalSystem>>;
  /** Returns the same object until a feed's data or state changes. */
  getSnapshot(): RentalSnapshot;
}

function createRentalSystemLoader(
  feed: GbfsFeedConfig,
  operatorUrlSchemes: string[],
  clock: Clock,
): () => Promise<PollResult<RentalSystem>> {
  const downloadFeed = createFeedDownloader(feed.requestHeaders);
  const staticFilesByUrl = new Map<string, unknown>();
  let staticFilesExpireAtMs = 0;

  const loadJson: JsonLoader = async (url, fileKind) => {
    const content =
      staticFilesByUrl.get(url) ??
      JSON.parse(new TextDecoder().decode(await downloadFeed(url)));
    if (fileKind === 'static') {
      staticFilesByUrl.set(url, content);
    }
    return content;
  };

  return async () => {
    const nowMs = clock.getCurrentTime().getTime();
    if (nowMs >= staticFilesExpireAtMs) {
      staticFilesByUrl.clear();
      staticFilesExpireAtMs = nowMs + STATIC_FILE_LIFETIME_MS;
    }

    const system = await readRentalSystem(
      { feedId: feed.id, discoveryUrl: feed.url, operatorUrlSchemes },
      loadJson,
    ).catch((error: unknown) => {
      // The cause may be a cached file: an invalid one, or a gbfs.json whose URLs have changed.
      staticFilesExpireAtMs = 0;
      throw error;
    });
    const pollIntervalMs = system.pollIntervalSeconds * 1000;
    return {
      value: system,
      updatedAtMs: system.updatedAtMs,
      maxAgeMs: pollIntervalMs + STALE_MARGIN_MS,
      pollIntervalMs,
    };
  };
}

function getServiceState(
  pollers: FeedPoller<RentalSystem>[],
  kind: VehicleKind,
): ServiceState {
  const providers = pollers.filter(poller =>
    poller.getLastValue()?.vehicleKinds.includes(kind),
  );
  if (providers.some(poller => poller.getState() === 'ok')) {
    return 'available';
  }
  // A feed that has never answered may offer either kind of vehicle.
  const hasUnknownFeed = pollers.some(poller => poller.getLastValue() === null);
  return providers.length > 0 || hasUnknownFeed ? 'unavailable' : 'absent';
}

export function createRentalFeeds(
  region: Pick<Region, 'gbfsFeeds' | 'operatorUrlSchemes'>,
  { clock, logger }: PollerDependencies,
): RentalFeeds {
  const pollersByFeedId = new Map(
    region.gbfsFeeds.map(feed => [
      feed.id,
      new FeedPoller(
        createRentalSystemLoader(feed, region.operatorUrlSchemes, clock),
        {
          clock,
          logger: logger.child({ feedId: feed.id, kind: 'gbfs' }),
        },
      ),
    ]),
  );
  const pollers = [...pollersByFeedId.values()];

  const buildSnapshot = memoizeLastCall(
    (
      bikeState: ServiceState,
      carState: ServiceState,
      ...systems: RentalSystem[]
    ): RentalSnapshot => ({
      bikeState,
      carState,
      bikeStations: systems.flatMap(system => system.bikeStations),
      carStations: systems.flatMap(system => system.carStations),
      cars: systems.flatMap(system => system.cars),
    }),
  );

  function getSnapshot(): RentalSnapshot {
    const healthySystems = pollers
      .filter(poller => poller.getState() === 'ok')
      .flatMap(poller => poller.getLastValue() ?? []);
    return buildSnapshot(
      getServiceState(pollers, 'bike'),
      getServiceState(pollers, 'car'),
      ...healthySystems,
    );
  }

  return { pollersByFeedId, getSnapshot };
}
