import { Router } from 'express';
import { HttpProblem } from '../../http/problem.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import {
  alertPathSchema,
  alertsQuerySchema,
  type AlertList,
} from './schemas.js';
import type { AlertService } from '../../runtime/alertService.js';

const RETRY_AFTER_SECONDS = 15;

interface AlertsDependencies {
  getAlertService(): AlertService;
  isFeedUnavailable(): boolean;
}

export function createAlertsRouter({
  getAlertService,
  isFeedUnavailable,
}: AlertsDependencies): Router {
  const router = Router();

  router.get('/alerts', (request, response) => {
    const { lineIds } = alertsQuerySchema.parse(request.query);
    response.json({
      alerts: getAlertService().listAlerts(
        getRequestLanguage(request),
        lineIds,
      ),
      isFeedUnavailable: isFeedUnavailable(),
    } satisfies AlertList);
  });

  router.get('/alerts/:id', (request, response) => {
    const { id } = alertPathSchema.parse(request.params);
    const alert = getAlertService()
      .listAlerts(getRequestLanguage(request))
      .find(candidate => candidate.id === id);
    if (!alert && isFeedUnavailable()) {
      throw new HttpProblem(
        503,
        'alerts_unavailable',
        'An alert feed is failing or has not loaded yet',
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
