import { getEpochSeconds } from '../clock.js';
import { parseAlerts } from '../feeds/gtfs-realtime/alerts.js';
import { decodeTimestamp } from '../feeds/gtfs-realtime/feedMessage.js';
import {
  isFeedStale,
  MAX_FEED_AGE_SECONDS,
  parseTripUpdates,
} from '../feeds/gtfs-realtime/tripUpdates.js';
import type { TransitFeedConfig } from '../region/regionSchema.js';
import {
  resolveAlerts,
  type ResolvedAlert,
} from '../routing/transit/alerts/resolveAlerts.js';
import type { AlertNetwork } from '../routing/transit/alerts/resolveSelector.js';
import {
  applyMessage,
  type AppliedMessage,
} from '../routing/transit/realtime/applyMessage.js';
import { buildRealtimeOverlay } from '../routing/transit/realtime/buildOverlay.js';
import type { RealtimeState } from '../routing/transit/realtime/types.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import { flatMapInSteps } from '../utils/steps.js';
import { createFeedDownloader } from './feedDownload.js';
import type { PollerDependencies } from './feedPoller.js';
import {
  createMessagePoller,
  type MessagePoller,
  type ReceivedMessage,
} from './messagePoller.js';

const TRIP_UPDATES_TIMING = {
  pollIntervalMs: 15_000,
  maxAgeMs: MAX_FEED_AGE_SECONDS * 1000,
};
// Alerts carry their own periods, and publishers often renew the header only when one changes.
const ALERTS_TIMING = { pollIntervalMs: 30_000, maxAgeMs: Infinity };

export interface TransitFeeds {
  /** By feed id, like alertSources. */
  tripUpdateSources: Map<string, MessagePoller<unknown>>;
  alertSources: Map<string, MessagePoller<unknown>>;
  /** Returns the same object until a feed delivers new data or becomes stale. */
  getRealtimeState(): RealtimeState;
  /** Returns the same array until a feed delivers new data. */
  listResolvedAlerts(): ResolvedAlert[];
}

/** Returns `previous` if the feed repeats it. */
function receiveMessage(
  bytes: Buffer,
  previous: ReceivedMessage | null,
  nowSeconds: number,
): ReceivedMessage {
  const timestampSeconds = decodeTimestamp(bytes) ?? nowSeconds;
  return previous?.timestampSeconds === timestampSeconds &&
    previous.bytes.equals(bytes)
    ? previous
    : { bytes, timestampSeconds };
}

/** A stale message that is no newer than the last one must not undo its cancellations. */
function selectTripUpdates(
  received: ReceivedMessage,
  previous: ReceivedMessage | null,
  nowSeconds: number,
): ReceivedMessage {
  const isSuperseded =
    previous !== null &&
    isFeedStale(received, nowSeconds) &&
    received.timestampSeconds <= previous.timestampSeconds;
  return isSuperseded ? previous : received;
}

function listResults<Result>(
  sourcesByFeedId: Map<string, MessagePoller<Result>>,
): Result[] {
  return [...sourcesByFeedId.values()]
    .map(source => source.getResult())
    .filter(result => result !== null);
}

export function createTransitFeeds(
  feeds: TransitFeedConfig[],
  network: AlertNetwork,
  { clock, logger }: PollerDependencies,
): TransitFeeds {
  const { timetable } = network;
  const tripUpdateSources = new Map<string, MessagePoller<AppliedMessage>>();
  const alertSources = new Map<string, MessagePoller<ResolvedAlert[]>>();
  const getNowSeconds = (): number => getEpochSeconds(clock.getCurrentTime());

  for (const { id, tripUpdatesUrl, alertsUrl, requestHeaders } of feeds) {
    const downloadFeed = createFeedDownloader(requestHeaders);
    const downloadMessage = async (
      url: string,
      previous: ReceivedMessage | null,
    ): Promise<ReceivedMessage> =>
      receiveMessage(await downloadFeed(url), previous, getNowSeconds());
    const feed = timetable.feeds.find(candidate => candidate.id === id);

    if (tripUpdatesUrl && feed) {
      const source = createMessagePoller(
        {
          ...TRIP_UPDATES_TIMING,
          loadMessage: async previous =>
            selectTripUpdates(
              await downloadMessage(tripUpdatesUrl, previous),
              previous,
              getNowSeconds(),
            ),
          matchMessage: ({ bytes, timestampSeconds }) =>
            applyMessage(
              timetable,
              feed,
              { ...parseTripUpdates(bytes), timestampSeconds },
              getNowSeconds(),
            ),
        },
        { clock, logger: logger.child({ feedId: id, kind: 'tripUpdates' }) },
      );
      tripUpdateSources.set(id, source);
    }
    if (alertsUrl) {
      const source = createMessagePoller(
        {
          ...ALERTS_TIMING,
          loadMessage: previous => downloadMessage(alertsUrl, previous),
          matchMessage: ({ bytes }) =>
            flatMapInSteps(parseAlerts(bytes).batches, alerts =>
              resolveAlerts(network, id, alerts),
            ),
        },
        { clock, logger: logger.child({ feedId: id, kind: 'alerts' }) },
      );
      alertSources.set(id, source);
    }
  }

  const buildRealtimeState = memoizeLastCall(
    (_staleCount: number, ...messages: AppliedMessage[]) =>
      buildRealtimeOverlay(timetable, messages, getNowSeconds()),
  );
  const mergeAlerts = memoizeLastCall((...alertsByFeed: ResolvedAlert[][]) =>
    alertsByFeed.flat(),
  );

  return {
    tripUpdateSources,
    alertSources,
    listResolvedAlerts: () => mergeAlerts(...listResults(alertSources)),

    getRealtimeState() {
      const nowSeconds = getNowSeconds();
      const messages = listResults(tripUpdateSources);
      const staleMessages = messages.filter(message =>
        isFeedStale(message, nowSeconds),
      );

      // The count is an argument so that the state is rebuilt when a message becomes stale.
      return buildRealtimeState(staleMessages.length, ...messages);
    },
  };
}
