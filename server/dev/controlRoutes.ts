import { Router } from 'express';
import * as z from 'zod';
import { HttpProblem } from '../src/http/problem.js';
import type { Region } from '../src/region/regionSchema.js';
import { createFakeReceipt } from './billing/fakeReceipts.js';
import {
  REALTIME_FEED_IDS,
  SIMULATED_FEED_IDS,
  type FeedSimulator,
} from './feed-simulator/feedSimulator.js';
import type { MailInbox } from './mailInbox.js';
import { buildMap } from './map/buildMap.js';

interface ControlDependencies {
  region: Pick<Region, 'osmSource' | 'products'>;
  inbox: MailInbox;
  simulator: FeedSimulator;
  pollFeeds: () => Promise<void>;
}

const mailQuerySchema = z.object({ to: z.string().optional() });
const lineIdSchema = z.templateLiteral(
  [z.enum(REALTIME_FEED_IDS), ':', z.string().min(1)],
  'must be a bus or train line id, such as bus:1',
);
const alertSchema = z.object({
  id: z.string().min(1),
  lineIds: z.array(lineIdSchema).min(1),
  title: z.string().min(1),
});
const delaySchema = z.object({
  tripId: z.templateLiteral(
    [z.enum(REALTIME_FEED_IDS), ':', z.string().min(1)],
    'must be the id of a bus or train trip',
  ),
  delayMin: z.int(),
});
const feedParamsSchema = z.object({ id: z.enum(SIMULATED_FEED_IDS) });
const feedStateSchema = z.object({ isAvailable: z.boolean() });
const purchaseSchema = z.object({
  orderId: z.string().min(1),
  productId: z.string(),
  qty: z.int().min(1),
});

export function createControlRouter({
  region,
  inbox,
  simulator,
  pollFeeds,
}: ControlDependencies): Router {
  const router = Router();
  let mapJson: Promise<string> | undefined;

  router.get('/mail', (request, response) => {
    const { to } = mailQuerySchema.parse(request.query);
    response.json({ messages: inbox.listMessages(to) });
  });

  router.post('/alerts', async (request, response) => {
    simulator.addAlert(alertSchema.parse(request.body));
    await pollFeeds();
    response.sendStatus(204);
  });

  router.delete('/alerts', async (_request, response) => {
    simulator.removeAddedAlerts();
    await pollFeeds();
    response.sendStatus(204);
  });

  router.post('/delays', async (request, response) => {
    const { tripId, delayMin } = delaySchema.parse(request.body);
    simulator.setTripDelay(tripId, delayMin * 60);
    await pollFeeds();
    response.sendStatus(204);
  });

  router.delete('/delays', async (_request, response) => {
    simulator.removeTripDelays();
    await pollFeeds();
    response.sendStatus(204);
  });

  router.get('/feeds', (_request, response) => {
    response.json({ feeds: simulator.listFeeds() });
  });

  router.put('/feeds/:id', async (request, response) => {
    const { id } = feedParamsSchema.parse(request.params);
    const { isAvailable } = feedStateSchema.parse(request.body);
    simulator.setFeedAvailability(id, isAvailable);

    // The server marks a feed unavailable after two consecutive failed polls.
    await pollFeeds();
    await pollFeeds();
    response.sendStatus(204);
  });

  router.post('/receipts', (request, response) => {
    const { orderId, productId, qty } = purchaseSchema.parse(request.body);
    const product = region.products.find(({ id }) => id === productId);
    if (!product) {
      throw new HttpProblem(
        400,
        'product_not_found',
        `No product has the id "${productId}"`,
      );
    }

    const { storeProductId } = product;
    response.json({
      receipt: createFakeReceipt({ orderId, storeProductId, qty }),
    });
  });

  router.get('/map', async (_request, response) => {
    mapJson ??= buildMap(region.osmSource).then(map => JSON.stringify(map));
    response.type('json').send(await mapJson);
  });

  return router;
}
