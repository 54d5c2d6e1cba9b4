import express, { type Express, type RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { listFeedValidities } from './dataset/feedValidity.js';
import type { DatabaseMonitor } from './db/databaseMonitor.js';
import { getRoutePattern } from './http/requestLogger.js';
import type { LiveFeedHealth } from './live/liveFeeds.js';
import type { ActiveRegion } from './runtime/activeRegion.js';

export interface Metrics {
  measureRequest: RequestHandler;
  /** Serves GET /metrics. It listens on its own port, so the public API never exposes it. */
  metricsApp: Express;
}

interface GaugeDefinition {
  name: string;
  help: string;
  labelNames?: string[];
  listSamples(): { value: number; labels?: Record<string, string> }[];
}

function defineRegionGauges({ findRuntime }: ActiveRegion): GaugeDefinition[] {
  const listFeedHealth = (): LiveFeedHealth[] =>
    findRuntime()?.liveFeeds.listFeedHealth() ?? [];

  return [
    {
      name: 'rivelac_planner_pending_tasks',
      help: 'Searches that are running or queued',
      listSamples: () => [
        { value: findRuntime()?.planner.getPendingTaskCount() ?? 0 },
      ],
    },
    {
      name: 'rivelac_dataset_imported_timestamp_seconds',
      help: 'When the loaded dataset was imported; 0 without one',
      listSamples: () => [
        { value: (findRuntime()?.importedAt.getTime() ?? 0) / 1000 },
      ],
    },
    {
      name: 'rivelac_timetable_last_service_timestamp_seconds',
      help: "Midnight UTC at the start of a transit feed's last service date; 0 without one",
      labelNames: ['feed'],
      listSamples() {
        const runtime = findRuntime();
        const feeds = runtime ? listFeedValidities(runtime.dataset) : [];
        return feeds.map(({ id, lastServiceDate }) => ({
          labels: { feed: id },
          value: lastServiceDate ? Date.parse(lastServiceDate) / 1000 : 0,
        }));
      },
    },
    {
      name: 'rivelac_feed_up',
      help: '1 while a live feed answers with fresh data',
      labelNames: ['feed', 'kind'],
      listSamples: () =>
        listFeedHealth().map(({ id, kind, state }) => ({
          labels: { feed: id, kind },
          value: Number(state === 'ok'),
        })),
    },
    {
      name: 'rivelac_feed_match_rate',
      help: "Share of a feed's trip updates that match a trip, from 0 to 1",
      labelNames: ['feed'],
      listSamples: () =>
        listFeedHealth().flatMap(({ id, matchRate }) =>
          matchRate === null ? [] : { labels: { feed: id }, value: matchRate },
        ),
    },
  ];
}

function defineDatabaseGauges({
  getState,
  getPoolUsage,
}: DatabaseMonitor): GaugeDefinition[] {
  return [
    {
      name: 'rivelac_database_up',
      help: '1 while PostgreSQL answers',
      listSamples: () => [{ value: Number(getState() !== 'unavailable') }],
    },
    {
      name: 'rivelac_database_writable',
      help: '1 while PostgreSQL accepts writes',
      listSamples: () => [{ value: Number(getState() === 'ok') }],
    },
    {
      name: 'rivelac_database_pool_connections',
      help: 'Connections of the pool that serves requests',
      labelNames: ['state'],
      listSamples: () => [
        { labels: { state: 'busy' }, value: getPoolUsage().busyCount },
        { labels: { state: 'idle' }, value: getPoolUsage().idleCount },
      ],
    },
    {
      name: 'rivelac_database_pool_waiting_queries',
      help: 'Queries that wait for a connection of that pool',
      listSamples: () => [{ value: getPoolUsage().waitingCount }],
    },
  ];
}

function createGauge({
  listSamples,
  ...configuration
}: GaugeDefinition): Gauge {
  return new Gauge({
    ...configuration,
    registers: [],
    collect() {
      this.reset();
      for (const { labels = {}, value } of listSamples()) {
        this.set(labels, value);
      }
    },
  });
}

export function createMetrics(
  activeRegion: ActiveRegion,
  databaseMonitor: DatabaseMonitor,
): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const definition of [
    ...defineRegionGauges(activeRegion),
    ...defineDatabaseGauges(databaseMonitor),
  ]) {
    registry.registerMetric(createGauge(definition));
  }

  const requestDuration = new Histogram({
    name: 'rivelac_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  return {
    measureRequest(request, response, next) {
      const stopTimer = requestDuration.startTimer();
      response.on('finish', () =>
        stopTimer({
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
        }),
      );
      next();
    },

    metricsApp: express().get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    }),
  };
}
