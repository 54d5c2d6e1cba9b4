import { Router } from 'express';
import { getSession, requireSession } from '../auth/authentication.js';
import {
  createBooking,
  endHold,
  findCurrentBooking,
  type BookingDependencies,
} from './bookingService.js';
import { bookingPathSchema, bookingRequestSchema } from './schemas.js';

export function createBookingsRouter(
  dependencies: BookingDependencies,
): Router {
  const router = Router();
  const authenticate = requireSession(dependencies);

  router.post('/bookings', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const bookingRequest = bookingRequestSchema.parse(request.body);
    const booking = await createBooking(dependencies, userId, bookingRequest);
    response.status(201).json(booking);
  });

  router.get('/bookings/current', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    response.json({ booking: await findCurrentBooking(dependencies, userId) });
  });

  router.post(
    '/bookings/:id/start',
    authenticate,
    async (request, response) => {
      const { userId } = getSession(request);
      const { id } = bookingPathSchema.parse(request.params);
      response.json(await endHold(dependencies, userId, id, 'started'));
    },
  );

  router.post(
    '/bookings/:id/cancel',
    authenticate,
    async (request, response) => {
      const { userId } = getSession(request);
      const { id } = bookingPathSchema.parse(request.params);
      response.json(await endHold(dependencies, userId, id, 'cancelled'));
    },
  );

  return router;
}
