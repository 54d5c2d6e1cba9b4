import { Router } from 'express';
import { sendCompressedJson } from '../../http/jsonBody.js';
import type { ActiveRegion } from '../../runtime/activeRegion.js';
import { poiPathSchema, poisQuerySchema } from './schemas.js';

export function createPoisRouter(
  { getRuntime }: ActiveRegion,
  refreshHoldCounts: () => Promise<void>,
): Router {
  const router = Router();

  router.get('/pois', async (request, response) => {
    const query = poisQuerySchema.parse(request.query);
    await refreshHoldCounts();
    const { pois, getUnheldRentals } = getRuntime();
    sendCompressedJson(response, pois.listPois(query, getUnheldRentals()));
  });

  router.get('/pois/:id', async (request, response) => {
    const { id } = poiPathSchema.parse(request.params);
    await refreshHoldCounts();
    const { pois, getUnheldRentals } = getRuntime();
    response.json(pois.getPoi(id, getUnheldRentals()));
  });

  return router;
}
