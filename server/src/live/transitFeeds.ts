import { getEpochSeconds } from '../clock.js';
import { parseAlerts, type FeedAlert } from '../feeds/gtfs-realtime/alerts.js';
import {
  parseTripUpdates,
  type TripUpdateFeed,
} from '../feeds/gtfs-realtime/tripUpdates.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import {
  resolveAlerts,
  type ResolvedAlert,
} from '../modules/alerts/resolveAlerts.js';
import type { AlertNetwork } from '../modules/alerts/resolveSelector.js';
import type { TransitFeedConfig } from '../region/regionSchema.js';
import { buildRealtimeOverlay } from '../routing/transit/realtime/buildOverlay.js';
import type {
  RealtimeOverlay,
  TripUpdateReport,
} from '../routing/transit/realtime/types.js';
import { createFeedDownloader } from './feedDownload.js';
import {
  FeedPoller,
  type PollerDependencies,
  type PollResult,
} from './feedPoller.js';

const TRIP_UPDATES_TIMING = { pollIntervalMs: 15_000, maxAgeMs: 180_000 };
// Alerts carry their own periods, and publishers often renew the header only when one changes.
const ALERTS_TIMING = { pollIntervalMs: 30_000, maxAgeMs: Infinity };

export interface RealtimeState {
  overlay: RealtimeOverlay;
  reports: TripUpdateReport[];
}

export interface TransitFeeds {
  tripUpdatePollersByFeedId: Map<string, FeedPoller<TripUpdateFeed>>;
  alertPollersByFeedId: Map<string, FeedPoller<FeedAlert[]>>;
  /** Returns the same object until a feed delivers new data or becomes stale. */
  getRealtimeState(): RealtimeState;
  /** Returns the same array until a feed delivers new data. */
  listResolvedAlerts(): ResolvedAlert[];
}

export function createTransitFeeds(
  feeds: TransitFeedConfig[],
  network: AlertNetwork,
  { clock, logger }: PollerDependencies,
): TransitFeeds {
  const tripUpdatePollersByFeedId = new Map<
    string,
    FeedPoller<TripUpdateFeed>
  >();
  const alertPollersByFeedId = new Map<string, FeedPoller<FeedAlert[]>>();

  function getUpdatedAtMs(timestampSeconds: number | null): number {
    return timestampSeconds === null
      ? clock.getCurrentTime().getTime()
      : timestampSeconds * 1000;
  }

  function readTripUpdates(bytes: Buffer): PollResult<TripUpdateFeed> {
    const feed = parseTripUpdates(bytes);
    return {
      value: feed,
      updatedAtMs: getUpdatedAtMs(feed.timestampSeconds),
      ...TRIP_UPDATES_TIMING,
    };
  }

  function readAlerts(bytes: Buffer): PollResult<FeedAlert[]> {
    const { alerts, timestampSeconds } = parseAlerts(bytes);
    return {
      value: alerts,
      updatedAtMs: getUpdatedAtMs(timestampSeconds),
      ...ALERTS_TIMING,
    };
  }

  for (const {
    id: feedId,
    tripUpdatesUrl,
    alertsUrl,
    requestHeaders,
  } of feeds) {
    const downloadFeed = createFeedDownloader(requestHeaders);
    if (tripUpdatesUrl) {
      const dependencies = {
        clock,
        logger: logger.child({ feedId, kind: 'tripUpdates' }),
      };
      tripUpdatePollersByFeedId.set(
        feedId,
        new FeedPoller(
          () => downloadFeed(tripUpdatesUrl).then(readTripUpdates),
          dependencies,
        ),
      );
    }
    if (alertsUrl) {
      const dependencies = {
        clock,
        logger: logger.child({ feedId, kind: 'alerts' }),
      };
      alertPollersByFeedId.set(
        feedId,
        new FeedPoller(
          () => downloadFeed(alertsUrl).then(readAlerts),
          dependencies,
        ),
      );
    }
  }

  const feedIds = [...tripUpdatePollersByFeedId.keys()];
  const buildRealtimeState = memoizeLastCall(
    (...freshFeeds: (TripUpdateFeed | null)[]): RealtimeState => {
      const feedsById = new Map(
        freshFeeds.flatMap((feed, index) =>
          feed ? [[feedIds[index], feed] as const] : [],
        ),
      );
      return buildRealtimeOverlay(
        network.timetable,
        feedsById,
        getEpochSeconds(clock.getCurrentTime()),
      );
    },
  );

  const alertFeedIds = [...alertPollersByFeedId.keys()];
  const mergeAlerts = memoizeLastCall(
    (...alertsByFeed: (FeedAlert[] | null)[]) =>
      alertsByFeed.flatMap((alerts, index) =>
        resolveAlerts(network, alertFeedIds[index], alerts ?? []),
      ),
  );

  return {
    tripUpdatePollersByFeedId,
    alertPollersByFeedId,
    getRealtimeState: () =>
      buildRealtimeState(
        ...[...tripUpdatePollersByFeedId.values()].map(poller =>
          poller.getFreshValue(),
        ),
      ),
    listResolvedAlerts: () =>
      mergeAlerts(
        ...[...alertPollersByFeedId.values()].map(poller =>
          poller.getLastValue(),
        ),
      ),
  };
}
