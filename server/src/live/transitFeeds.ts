import { getEpochSeconds } from '../clock.js';
import { parseAlerts } from '../feeds/gtfs-realtime/alerts.js';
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
import { downloadFeedBytes } from './feedDownload.js';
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
  alertPollersByFeedId: Map<string, FeedPoller<ResolvedAlert[]>>;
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
  const alertPollersByFeedId = new Map<string, FeedPoller<ResolvedAlert[]>>();

  function getUpdatedAtMs(timestampSeconds: number | null): number {
    return timestampSeconds === null
      ? clock.getCurrentTime().getTime()
      : timestampSeconds * 1000;
  }

  async function loadTripUpdates(
    url: string,
  ): Promise<PollResult<TripUpdateFeed>> {
    const feed = parseTripUpdates(await downloadFeedBytes(url));
    return {
      value: feed,
      updatedAtMs: getUpdatedAtMs(feed.timestampSeconds),
      ...TRIP_UPDATES_TIMING,
    };
  }

  async function loadAlerts(
    feedId: string,
    url: string,
  ): Promise<PollResult<ResolvedAlert[]>> {
    const { alerts, timestampSeconds } = parseAlerts(
      await downloadFeedBytes(url),
    );
    return {
      value: resolveAlerts(network, feedId, alerts),
      updatedAtMs: getUpdatedAtMs(timestampSeconds),
      ...ALERTS_TIMING,
    };
  }

  for (const { id: feedId, tripUpdatesUrl, alertsUrl } of feeds) {
    if (tripUpdatesUrl) {
      const dependencies = {
        clock,
        logger: logger.child({ feedId, kind: 'tripUpdates' }),
      };
      tripUpdatePollersByFeedId.set(
        feedId,
        new FeedPoller(() => loadTripUpdates(tripUpdatesUrl), dependencies),
      );
    }
    if (alertsUrl) {
      const dependencies = {
        clock,
        logger: logger.child({ feedId, kind: 'alerts' }),
      };
      alertPollersByFeedId.set(
        feedId,
        new FeedPoller(() => loadAlerts(feedId, alertsUrl), dependencies),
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

  const mergeAlerts = memoizeLastCall(
    (...alertsByFeed: (ResolvedAlert[] | null)[]) =>
      alertsByFeed.flatMap(alerts => alerts ?? []),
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
