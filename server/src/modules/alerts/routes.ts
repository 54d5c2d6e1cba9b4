import { Router } from 'express';
import { HttpProblem } from '../../http/problem.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import {
  alertPathSchema,
  alertsQuerySchema,
  type AlertList,
} from './schemas.js';
import type { ActiveRegion } from '../../runtime/activeRegion.js';

const RETRY_AFTER_SECONDS = 15;

export function createAlertsRouter({ getRuntime }: ActiveRegion): Router {
  const router = Router();

  router.get('/alerts', (request, response) => {
    const { lineIds } = alertsQuerySchema.parse(request.query);
    const { alerts, areAlertsIncomplete } = getRuntime();
    response.json({
      alerts: alerts.listAlerts(getRequestLanguage(request), lineIds),
      isFeedUnavailable: areAlertsIncomplete(),
    } satisfies AlertList);
  });

  router.get('/alerts/:id', (request, response) => {
    const { id } = alertPathSchema.parse(request.params);
    const { alerts, areAlertsIncomplete } = getRuntime();
    const alert = alerts
      .listAlerts(getRequestLanguage(request))
      .find(candidate => candidate.id === id);
    if (!alert && areAlertsIncomplete()) {
      throw new HttpProblem(
        503,
        'alerts_unavailable',
        'A source of alerts is failing or has not loaded yet',
        RETRY_AFTER_SECONDS,
      );
    }
    if (!alert) {
      throw new HttpProblem(
        404,
        'alert_not_found',
        `No current or upcoming alert has the id ${id}`,
      );
    }
    response.json(alert);
  });

  return router;
}
