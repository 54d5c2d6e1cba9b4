import express, { type RequestHandler } from 'express';
import type { Clock } from '../../src/clock.js';
import { startHttpListener, type HttpListener } from '../httpListener.js';
import { buildPatterns } from '../sample-region/transit/patterns.js';
import { listTrips } from '../sample-region/transit/trips.js';
import {
  buildCurrentAlert,
  buildInjectedAlert,
  buildUpcomingAlert,
} from './alerts.js';
import { bikeSystem } from './bikeSystem.js';
import { carSystem } from './carSystem.js';
import { encodeFeedMessage, type FeedEntity } from './feedMessage.js';
import { createGbfsRouter } from './gbfsSystem.js';
import { buildTripUpdates } from './tripUpdates.js';
import { buildVehiclePositions } from './vehiclePositions.js';

export const REALTIME_FEED_IDS = ['bus', 'train'] as const;
export const SIMULATED_FEED_IDS = [
  ...REALTIME_FEED_IDS,
  'bikes',
  'cars',
] as const;

type RealtimeFeedId = (typeof REALTIME_FEED_IDS)[number];
type SimulatedFeedId = (typeof SIMULATED_FEED_IDS)[number];

const ALERT_BUILDERS = { bus: buildCurrentAlert, train: buildUpcomingAlert };

export interface FeedSimulator extends HttpListener {
  /** `lineIds` are API ids, such as `bus:2`. Replaces the feed's alert with the same `id`. */
  addAlert(alert: { id: string; lineIds: string[]; title: string }): void;
  removeAddedAlerts(): void;
  /** `tripId` is an API id, which starts with that of its feed. */
  setTripDelay(tripId: string, delaySeconds: number): void;
  removeTripDelays(): void;
  listFeeds(): { id: SimulatedFeedId; isAvailable: boolean }[];
  /** An unavailable feed answers 503. */
  setFeedAvailability(feedId: SimulatedFeedId, isAvailable: boolean): void;
}

interface SimulatorState {
  unavailableFeedIds: Set<string>;
  injectedAlerts: Record<RealtimeFeedId, Map<string, FeedEntity>>;
  injectedDelaysSeconds: Record<RealtimeFeedId, Map<string, number>>;
}

function createProtobufHandler(
  clock: Clock,
  buildEntities: (now: Date) => FeedEntity[],
): RequestHandler {
  return (_request, response) => {
    const now = clock.getCurrentTime();
    response
      .type('application/x-protobuf')
      .send(encodeFeedMessage(buildEntities(now), now));
  };
}

function createFeedApp(
  { unavailableFeedIds, injectedAlerts, injectedDelaysSeconds }: SimulatorState,
  clock: Clock,
): express.Express {
  const app = express();
  app.use('/:feedId', (request, response, next) => {
    if (unavailableFeedIds.has(request.params.feedId)) {
      response.sendStatus(503);
    } else {
      next();
    }
  });

  const patterns = buildPatterns();
  for (const feedId of REALTIME_FEED_IDS) {
    const trips = patterns[feedId].flatMap(listTrips);
    app.get(
      `/${feedId}/trip-updates`,
      createProtobufHandler(clock, now =>
        buildTripUpdates(trips, now, injectedDelaysSeconds[feedId]),
      ),
    );
    app.get(
      `/${feedId}/alerts`,
      createProtobufHandler(clock, now => [
        ALERT_BUILDERS[feedId](now),
        ...injectedAlerts[feedId].values(),
      ]),
    );
  }

  // The train feed has none, so that its vehicles are estimated.
  const busTrips = patterns.bus.flatMap(listTrips);
  app.get(
    '/bus/vehicle-positions',
    createProtobufHandler(clock, now =>
      buildVehiclePositions(busTrips, now, injectedDelaysSeconds.bus),
    ),
  );

  app.use('/bikes', createGbfsRouter(bikeSystem, clock));
  app.use('/cars', createGbfsRouter(carSystem, clock));
  return app;
}

/** Serves the sample region's GTFS-Realtime and GBFS feeds on a free loopback port. */
export async function startFeedSimulator(clock: Clock): Promise<FeedSimulator> {
  const state: SimulatorState = {
    unavailableFeedIds: new Set(),
    injectedAlerts: { bus: new Map(), train: new Map() },
    injectedDelaysSeconds: { bus: new Map(), train: new Map() },
  };

  return {
    ...(await startHttpListener(createFeedApp(state, clock))),

    addAlert({ id, lineIds, title }) {
      for (const feedId of REALTIME_FEED_IDS) {
        const prefix = `${feedId}:`;
        const routeIds = lineIds
          .filter(lineId => lineId.startsWith(prefix))
          .map(lineId => lineId.slice(prefix.length));
        if (routeIds.length > 0) {
          state.injectedAlerts[feedId].set(
            id,
            buildInjectedAlert({ id, title, routeIds }, clock.getCurrentTime()),
          );
        }
      }
    },

    removeAddedAlerts() {
      Object.values(state.injectedAlerts).forEach(alerts => alerts.clear());
    },

    setTripDelay(tripId, delaySeconds) {
      for (const feedId of REALTIME_FEED_IDS) {
        const prefix = `${feedId}:`;
        if (tripId.startsWith(prefix)) {
          state.injectedDelaysSeconds[feedId].set(
            tripId.slice(prefix.length),
            delaySeconds,
          );
        }
      }
    },

    removeTripDelays() {
      Object.values(state.injectedDelaysSeconds).forEach(delays =>
        delays.clear(),
      );
    },

    listFeeds: () =>
      SIMULATED_FEED_IDS.map(id => ({
        id,
        isAvailable: !state.unavailableFeedIds.has(id),
      })),

    setFeedAvailability(feedId, isAvailable) {
      if (isAvailable) {
        state.unavailableFeedIds.delete(feedId);
      } else {
        state.unavailableFeedIds.add(feedId);
      }
    },
  };
}
