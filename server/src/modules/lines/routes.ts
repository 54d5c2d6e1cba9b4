import { Router } from 'express';
import type { LineService } from '../../runtime/lineService.js';
import {
  idPathSchema,
  lineQuerySchema,
  tripQuerySchema,
  vehiclesQuerySchema,
} from './schemas.js';

export function createLinesRouter(getLineService: () => LineService): Router {
  const router = Router();

  router.get('/lines', (_request, response) => {
    response.json(getLineService().listLines());
  });

  router.get('/lines/:id', (request, response) => {
    const { id } = idPathSchema.parse(request.params);
    const { dateTime } = lineQuerySchema.parse(request.query);
    response.json(getLineService().getLine(id, dateTime));
  });

  router.get('/lines/:id/vehicles', (request, response) => {
    const { id } = idPathSchema.parse(request.params);
    const { tripId } = vehiclesQuerySchema.parse(request.query);
    response.json(getLineService().listVehicles(id, tripId));
  });

  router.get('/trips/:id', (request, response) => {
    const { id } = idPathSchema.parse(request.params);
    const { serviceDate } = tripQuerySchema.parse(request.query);
    response.json(getLineService().getTrip(id, serviceDate));
  });

  return router;
}
