import { getEpochSeconds } from '../clock.js';
import { parseAlerts, type FeedAlert } from '../feeds/gtfs-realtime/alerts.js';
import {
  isFeedStale,
  MAX_FEED_AGE_SECONDS,
  parseTripUpdates,
  type TripUpdateFeed,
} from '../feeds/gtfs-realtime/tripUpdates.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import {
  resolveAlerts,
  type ResolvedAlert,
} from '../routing/transit/alerts/resolveAlerts.js';
import type { AlertNetwork } from '../routing/transit/alerts/resolveSelector.js';
import type { TransitFeedConfig } from '../region/regionSchema.js';
import { buildRealtimeOverlay } from '../routing/transit/realtime/buildOverlay.js';
import type { RealtimeState } from '../routing/transit/realtime/types.js';
import { createFeedDownloader } from './feedDownload.js';
import {
  FeedPoller,
  type PollerDependencies,
  type PollResult,
} from './feedPoller.js';

const TRIP_UPDATES_TIMING = {
  pollIntervalMs: 15_000,
  maxAgeMs: MAX_FEED_AGE_SECONDS * 1000,
};
// Alerts carry their own periods, and publishers often renew the header only when one changes.
const ALERTS_TIMING = { pollIntervalMs: 30_000, maxAgeMs: Infinity };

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

  function readTripUpdates(
    bytes: Buffer,
    previous: TripUpdateFeed | null,
  ): PollResult<TripUpdateFeed> {
    const nowSeconds = getEpochSeconds(clock.getCurrentTime());
    const received = parseTripUpdates(bytes);
    received.timestampSeconds ??= nowSeconds;
    // A stale message that is no newer than the last one must not undo its cancellations.
    const isSuperseded =
      previous !== null &&
      isFeedStale(received, nowSeconds) &&
      received.timestampSeconds <= (previous.timestampSeconds ?? 0);
    const feed = isSuperseded ? previous : received;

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

  for (const { id, tripUpdatesUrl, alertsUrl, requestHeaders } of feeds) {
    const downloadFeed = createFeedDownloader(requestHeaders);
    if (tripUpdatesUrl) {
      const poller: FeedPoller<TripUpdateFeed> = new FeedPoller(
        async () =>
          readTripUpdates(
            await downloadFeed(tripUpdatesUrl),
            poller.getLastValue(),
          ),
        { clock, logger: logger.child({ feedId: id, kind: 'tripUpdates' }) },
      );
      tripUpdatePollersByFeedId.set(id, poller);
    }
    if (alertsUrl) {
      const poller = new FeedPoller(
        () => downloadFeed(alertsUrl).then(readAlerts),
        { clock, logger: logger.child({ feedId: id, kind: 'alerts' }) },
      );
      alertPollersByFeedId.set(id, poller);
    }
  }

  const feedIds = [...tripUpdatePollersByFeedId.keys()];
  const buildRealtimeState = memoizeLastCall(
    (
      _staleCount: number,
      ...messages: (TripUpdateFeed | null)[]
    ): RealtimeState => {
      const messagesByFeedId = new Map(
        messages.flatMap((message, index) =>
          message ? [[feedIds[index], message] as const] : [],
        ),
      );
      return buildRealtimeOverlay(
        network.timetable,
        messagesByFeedId,
        getEpochSeconds(clock.getCurrentTime()),
      );
    },
  );

  function getRealtimeState(): RealtimeState {
    const nowSeconds = getEpochSeconds(clock.getCurrentTime());
    const messages = [...tripUpdatePollersByFeedId.values()].map(poller =>
      poller.getLastValue(),
    );
    const staleMessages = messages.filter(
      message => message && isFeedStale(message, nowSeconds),
    );

    // The count is an argument so that the state is rebuilt when a message becomes stale.
    return buildRealtimeState(staleMessages.length, ...messages);
  }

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
    getRealtimeState,
    listResolvedAlerts: () =>
      mergeAlerts(
        ...[...alertPollersByFeedId.values()].map(poller =>
          poller.getLastValue(),
        ),
      ),
  };
}
