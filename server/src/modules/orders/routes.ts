import { Router } from 'express';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { getSession, requireSession } from '../auth/authentication.js';
import type { ProductDependencies } from '../products/routes.js';
import type { TicketDependencies } from '../tickets/ticketService.js';
import { getOrder, listOrders, serializeOrder } from './orderQueries.js';
import { cancelOrder, createOrder } from './orderService.js';
import { createPaymentsRouter } from './paymentRoutes.js';
import {
  cancellationRequestSchema,
  orderHeadersSchema,
  orderPathSchema,
  orderRequestSchema,
  ordersQuerySchema,
  type OrderList,
} from './schemas.js';

export function createOrdersRouter(
  dependencies: ProductDependencies & TicketDependencies,
): Router {
  const { database, clock, getRegion } = dependencies;
  const authenticate = requireSession(dependencies);
  const router = Router();

  router.post('/orders', authenticate, async (request, response) => {
    const { userId, deviceId } = getSession(request);
    const { items } = orderRequestSchema.parse(request.body);
    const headers = orderHeadersSchema.parse(request.headers);
    const language = getRequestLanguage(request);

    const order = await createOrder(
      database,
      {
        userId,
        deviceId,
        items,
        language,
        idempotencyKey: headers['idempotency-key'],
      },
      getRegion(),
      clock.getCurrentTime(),
    );
    response.status(201).json(serializeOrder(order, language));
  });

  router.get('/orders', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const { cursor } = ordersQuerySchema.parse(request.query);
    const language = getRequestLanguage(request);

    const { page, nextCursor } = await listOrders(database, userId, cursor);
    response.json({
      orders: page.map(order => serializeOrder(order, language)),
      nextCursor,
    } satisfies OrderList);
  });

  router.get('/orders/:id', authenticate, async (request, response) => {
    const { id } = orderPathSchema.parse(request.params);

    const order = await getOrder(database, getSession(request).userId, id);
    response.json(serializeOrder(order, getRequestLanguage(request)));
  });

  router.post('/orders/:id/cancel', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const { id } = orderPathSchema.parse(request.params);
    const { reason } = cancellationRequestSchema.parse(request.body ?? {});

    const order = await cancelOrder(database, userId, id, reason);
    response.json(serializeOrder(order, getRequestLanguage(request)));
  });

  return router.use(createPaymentsRouter(dependencies));
}
