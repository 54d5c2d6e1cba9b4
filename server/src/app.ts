import type { Express, RequestHandler, Router } from 'express';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { ServerConfig } from './config.js';
import type { Database } from './db/database.js';
import type { DatabaseMonitor } from './db/databaseMonitor.js';
import { isPrivateAddress } from './http/clientNetwork.js';
import { createHttpApp } from './http/httpApp.js';
import { createWriteQueue } from './http/writeQueue.js';
import type { HoldCounts } from './live/holdCounts.js';
import type { Mailer } from './mail/mailer.js';
import { createAccountRouter } from './modules/account/routes.js';
import { createAlertsRouter } from './modules/alerts/routes.js';
import { createAuthRouter } from './modules/auth/routes.js';
import { createBookingsRouter } from './modules/bookings/routes.js';
import { createDevicesRouter } from './modules/devices/routes.js';
import { createFavouritesRouter } from './modules/favourites/routes.js';
import { createHealthRouter } from './modules/health/routes.js';
import { createLinesRouter } from './modules/lines/routes.js';
import { createNotificationsRouter } from './modules/notifications/routes.js';
import type { ReceiptVerifier } from './modules/orders/receiptVerifier.js';
import { createOrdersRouter } from './modules/orders/routes.js';
import { createPlacesRouter } from './modules/places/routes.js';
import { createPlanRouter } from './modules/plan/routes.js';
import { createPoisRouter } from './modules/pois/routes.js';
import { listNetworks, type Network } from './modules/products/networks.js';
import { createProductsRouter } from './modules/products/routes.js';
import { createRegionRouter } from './modules/region/routes.js';
import { createSchedulesRouter } from './modules/schedules/routes.js';
import { createStopsRouter } from './modules/stops/routes.js';
import type { TicketSigner } from './modules/tickets/code/ticketSigner.js';
import { createTicketsRouter } from './modules/tickets/routes.js';
import type { Region } from './region/regionSchema.js';
import type { ActiveRegion } from './runtime/activeRegion.js';

export interface AppDependencies extends Pick<
  ServerConfig,
  'authSecret' | 'codeLimits' | 'trustedProxyCount'
> {
  database: Database;
  databaseMonitor: DatabaseMonitor;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier | null;
  ticketSigner: TicketSigner;
  activeRegion: ActiveRegion;
  holdCounts: HoldCounts;
  measureRequest: RequestHandler;
  limitRequestRate: RequestHandler;
}

// Routers call getRuntime on each request, because an import replaces the runtime.

function createTravelRouters({
  activeRegion,
  clock,
  databaseMonitor,
  holdCounts,
}: AppDependencies): Router[] {
  const { getRuntime } = activeRegion;

  return [
    createPlanRouter(() => getRuntime().planner),
    createStopsRouter(() => getRuntime().stops),
    createLinesRouter(() => getRuntime().lines),
    createPlacesRouter(() => getRuntime().geocoder),
    createPoisRouter(activeRegion, async () => {
      if (databaseMonitor.getState() !== 'unavailable') {
        await holdCounts.refreshCounts();
      }
    }),
    createAlertsRouter(activeRegion),
    createSchedulesRouter(() => getRuntime().schedules),
    createRegionRouter(activeRegion, clock),
  ];
}

function createUserRouters(dependencies: AppDependencies): Router[] {
  const { getRuntime } = dependencies.activeRegion;

  return [
    createAuthRouter(dependencies),
    createAccountRouter(dependencies),
    createDevicesRouter(dependencies),
    createFavouritesRouter({
      ...dependencies,
      findLine: id => getRuntime().linesById.get(id),
      findStop: id => getRuntime().stops.findStop(id),
    }),
    createNotificationsRouter({
      ...dependencies,
      listAlerts: (language, lineIds) =>
        getRuntime().alerts.listAlerts(language, lineIds),
    }),
    createBookingsRouter({
      ...dependencies,
      findBikeStation: id =>
        getRuntime()
          .liveFeeds.getRentalSnapshot()
          .bikeStations.find(station => station.id === id),
    }),
  ];
}

function createTicketingRouters(dependencies: AppDependencies): Router[] {
  const getRegion = (): Region =>
    dependencies.activeRegion.getRuntime().dataset.region;
  const getNetworks = (): Network[] =>
    listNetworks(dependencies.activeRegion.getRuntime().dataset);

  return [
    createProductsRouter({ ...dependencies, getRegion, getNetworks }),
    createOrdersRouter({ ...dependencies, getRegion }),
    createTicketsRouter({ ...dependencies, getRegion, getNetworks }),
  ];
}

export function createApp(dependencies: AppDependencies): Express {
  return createHttpApp(dependencies.logger, [
    dependencies.measureRequest,
    // A load balancer's probes are not rate limited.
    createHealthRouter(dependencies.activeRegion, dependencies.databaseMonitor),
    dependencies.limitRequestRate,
    ...createTravelRouters(dependencies),
    createWriteQueue(),
    ...createUserRouters(dependencies),
    ...createTicketingRouters(dependencies),
  ]).set('trust proxy', dependencies.trustedProxyCount ?? isPrivateAddress);
}
