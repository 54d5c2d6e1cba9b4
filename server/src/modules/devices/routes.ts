import { Router } from 'express';
import {
  getSession,
  requireSession,
  type SessionDependencies,
} from '../auth/authentication.js';
import { registerDevice } from './deviceService.js';
import { deviceRegistrationSchema } from './schemas.js';

export function createDevicesRouter(dependencies: SessionDependencies): Router {
  const router = Router();
  const authenticate = requireSession(dependencies);

  router.put('/device', authenticate, async (request, response) => {
    const registration = deviceRegistrationSchema.parse(request.body);
    await registerDevice(
      dependencies.database,
      getSession(request),
      registration,
    );
    response.status(204).end();
  });

  return router;
}
