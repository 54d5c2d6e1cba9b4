import type { Dataset } from '../dataset/dataset.js';
import type { RentalSnapshot } from '../feeds/gbfs/types.js';
import type { VehiclePositionFeed } from '../feeds/gtfs-realtime/vehiclePositions.js';
import type { ResolvedAlert } from '../routing/transit/alerts/resolveAlerts.js';
import type { RealtimeOverlay } from '../routing/transit/realtime/types.js';
import type {
  FeedHealth,
  FeedPoller,
  PollerDependencies,
} from './feedPoller.js';
import type { MessagePoller } from './messagePoller.js';
import { createRentalFeeds } from './rentalFeeds.js';
import { createTransitFeeds } from './transitFeeds.js';
import { createVehiclePollers } from './vehicleFeeds.js';

export interface LiveFeedHealth extends FeedHealth {
  id: string;
  kind: 'tripUpdates' | 'vehiclePositions' | 'alerts' | 'gbfs';
  matchRate: number | null;
}

export interface LiveFeeds {
  /** The trip-update and alert feeds, by `<kind>:<feed id>`. */
  messagePollersByFeedKey: Map<string, MessagePoller<unknown>>;
  getOverlay(): RealtimeOverlay;
  isRealtimeUnavailable(feedId: string): boolean;
  findVehiclePositions(feedId: string): VehiclePositionFeed | null;
  listResolvedAlerts(): ResolvedAlert[];
  isAlertFeedUnavailable(): boolean;
  getRentalSnapshot(): RentalSnapshot;
  listFeedHealth(): LiveFeedHealth[];
  findPoller(
    kind: PolledFeed['kind'],
    id: string,
  ): FeedPoller<unknown> | undefined;
  /**
   * Resolves after the first polls; each feed then keeps polling at its own interval. A feed
   * starts with the data that it had in `previous`, so an import during an outage loses none.
   */
  startPolling(previous?: LiveFeeds): Promise<void>;
  /** Polls every feed now, without waiting for its interval. */
  pollFeeds(): Promise<void>;
  stopPolling(): void;
}

interface PolledFeed extends Pick<LiveFeedHealth, 'id' | 'kind'> {
  poller: FeedPoller<unknown>;
}

function listPolledFeeds(
  kind: PolledFeed['kind'],
  pollersByFeedId: Map<string, FeedPoller<unknown>>,
): PolledFeed[] {
  return [...pollersByFeedId].map(([id, poller]) => ({ id, kind, poller }));
}

function listMessageFeeds(
  kind: PolledFeed['kind'],
  sourcesByFeedId: Map<string, MessagePoller<unknown>>,
): (PolledFeed & MessagePoller<unknown>)[] {
  return [...sourcesByFeedId].map(([id, source]) => ({ id, kind, ...source }));
}

export function createLiveFeeds(
  { region, timetable, flexFeeds }: Dataset,
  dependencies: PollerDependencies,
): LiveFeeds {
  const transit = createTransitFeeds(
    region.transitFeeds,
    { timetable, flexFeeds },
    dependencies,
  );
  const vehiclePollers = createVehiclePollers(
    region.transitFeeds,
    dependencies,
  );
  const rentals = createRentalFeeds(region, dependencies);
  const tripUpdateFeeds = listMessageFeeds(
    'tripUpdates',
    transit.tripUpdateSources,
  );
  const alertFeeds = listMessageFeeds('alerts', transit.alertSources);
  const messageFeeds = [...tripUpdateFeeds, ...alertFeeds];
  const feeds: PolledFeed[] = [
    ...tripUpdateFeeds,
    ...listPolledFeeds('vehiclePositions', vehiclePollers),
    ...alertFeeds,
    ...listPolledFeeds('gbfs', rentals.pollersByFeedId),
  ];

  function getMatchRate(feedId: string): number | null {
    const report = transit
      .getRealtimeState()
      .reports.find(candidate => candidate.feedId === feedId);
    const updateCount = report
      ? report.matchedCount + report.unmatchedCount
      : 0;
    return report && updateCount > 0 ? report.matchedCount / updateCount : null;
  }

  return {
    messagePollersByFeedKey: new Map(
      messageFeeds.map(feed => [`${feed.kind}:${feed.id}`, feed]),
    ),
    getOverlay: () => transit.getRealtimeState().overlay,
    listResolvedAlerts: transit.listResolvedAlerts,
    getRentalSnapshot: rentals.getSnapshot,

    isRealtimeUnavailable(feedId) {
      const poller = transit.tripUpdateSources.get(feedId)?.poller;
      return poller !== undefined && poller.getState() !== 'ok';
    },

    findVehiclePositions: feedId =>
      vehiclePollers.get(feedId)?.getLastValue() ?? null,

    isAlertFeedUnavailable: () =>
      alertFeeds.some(({ poller }) => poller.getState() !== 'ok'),

    listFeedHealth: () =>
      feeds.map(({ id, kind, poller }) => ({
        id,
        kind,
        ...poller.getHealth(),
        matchRate: kind === 'tripUpdates' ? getMatchRate(id) : null,
      })),

    findPoller: (kind, id) =>
      feeds.find(feed => feed.kind === kind && feed.id === id)?.poller,

    async startPolling(previous) {
      for (const { id, kind, poller } of feeds) {
        const previousPoller = previous?.findPoller(kind, id);
        if (previousPoller) {
          poller.inheritState(previousPoller);
        }
      }
      await Promise.all(messageFeeds.map(feed => feed.matchLastMessage()));
      await Promise.all(feeds.map(({ poller }) => poller.startPolling()));
    },

    async pollFeeds() {
      await Promise.all(feeds.map(({ poller }) => poller.pollNow()));
    },

    stopPolling: () => feeds.forEach(({ poller }) => poller.stopPolling()),
  };
}
