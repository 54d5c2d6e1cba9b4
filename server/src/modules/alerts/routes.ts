import { Router } from 'express';
import { HttpProblem } from '../../http/problem.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { alertPathSchema, alertsQuerySchema } from './schemas.js';
import type { AlertService } from './types.js';

interface AlertsDependencies {
  getAlertService(): AlertService;
}

export function createAlertsRouter({
  getAlertService,
}: AlertsDependencies): Router {
  const router = Router();

  router.get('/alerts', (request, response) => {
    const { lineIds } = alertsQuerySchema.parse(request.query);
    response.json({
      alerts: getAlertService().listAlerts(
        getRequestLanguage(request),
        lineIds,
      ),
    });
  });

  router.get('/alerts/:id', (request, response) => {
    const { id } = alertPathSchema.parse(request.params);
    const alert = getAlertService()
      .listAlerts(getRequestLanguage(request))
      .find(candidate => candidate.id === id);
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
