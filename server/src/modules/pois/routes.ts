import { Router } from 'express';
import type { RentalSnapshot } from '../../feeds/gbfs/types.js';
import type { PoiService } from '../../runtime/poiService.js';
import { poiPathSchema, poisQuerySchema } from './schemas.js';

interface PoisDependencies {
  getPoiService(): PoiService;
  refreshHoldCounts(): Promise<void>;
  getUnheldRentals(): RentalSnapshot;
}

export function createPoisRouter({
  getPoiService,
  refreshHoldCounts,
  getUnheldRentals,
}: PoisDependencies): Router {
  const router = Router();

  router.get('/pois', async (request, response) => {
    const query = poisQuerySchema.parse(request.query);
    await refreshHoldCounts();
    response.json(getPoiService().listPois(query, getUnheldRentals()));
  });

  router.get('/pois/:id', async (request, response) => {
    const { id } = poiPathSchema.parse(request.params);
    await refreshHoldCounts();
    response.json(getPoiService().getPoi(id, getUnheldRentals()));
  });

  return router;
}
