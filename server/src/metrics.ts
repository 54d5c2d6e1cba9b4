import express, { type Express, type RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { getRoutePattern } from './http/requestLogger.js';
import type { ActiveRegion } from './runtime/activeRegion.js';

export interface Metrics {
  measureRequest: RequestHandler;
  /** Serves GET /metrics. It listens on its own port, so the public API never exposes it. */
  metricsApp: Express;
}

function createRegionGauges({ findRuntime }: ActiveRegion): Gauge[] {
  return [
    new Gauge({
      name: 'rivelac_planner_pending_tasks',
      help: 'Searches that are running or queued',
      registers: [],
      collect() {
        this.set(findRuntime()?.planner.getPendingTaskCount() ?? 0);
      },
    }),
    new Gauge({
      name: 'rivelac_dataset_imported_timestamp_seconds',
      help: 'When the loaded dataset was imported; 0 without one',
      registers: [],
      collect() {
        this.set((findRuntime()?.importedAt.getTime() ?? 0) / 1000);
      },
    }),
    new Gauge({
      name: 'rivelac_feed_up',
      help: '1 while a live feed answers with fresh data',
      labelNames: ['feed', 'kind'],
      registers: [],
      collect() {
        this.reset();
        for (const {
          id,
          kind,
          state,
        } of findRuntime()?.liveFeeds.listFeedHealth() ?? []) {
          this.set({ feed: id, kind }, state === 'ok' ? 1 : 0);
        }
      },
    }),
  ];
}

export function createMetrics(activeRegion: ActiveRegion): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  createRegionGauges(activeRegion).forEach(gauge =>
    registry.registerMetric(gauge),
  );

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
