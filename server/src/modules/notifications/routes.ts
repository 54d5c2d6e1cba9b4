import { Router } from 'express';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { getSession, requireSession } from '../auth/authentication.js';
import { acknowledgeAlerts, getInstallation } from './acknowledgements.js';
import {
  listNotifications,
  type NotificationDependencies,
} from './notificationService.js';
import { acknowledgementSchema } from './schemas.js';

export function createNotificationsRouter(
  dependencies: NotificationDependencies,
): Router {
  const router = Router();
  const authenticate = requireSession(dependencies);

  router.get('/notifications', authenticate, async (request, response) => {
    const notifications = await listNotifications(
      dependencies,
      getSession(request),
      getRequestLanguage(request),
    );
    response.json({ notifications });
  });

  router.post(
    '/notifications/acknowledge',
    authenticate,
    async (request, response) => {
      const installation = getInstallation(getSession(request));
      const { alertIds } = acknowledgementSchema.parse(request.body);
      await acknowledgeAlerts(dependencies.database, installation, alertIds);
      response.status(204).end();
    },
  );

  return router;
}
