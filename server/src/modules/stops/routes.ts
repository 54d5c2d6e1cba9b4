import { Router } from 'express';
import {
  departuresQuerySchema,
  nearbyStopsQuerySchema,
  stopPathSchema,
  timetableQuerySchema,
} from './schemas.js';
import type { StopService } from '../../runtime/stopService.js';

export function createStopsRouter(getStopService: () => StopService): Router {
  const router = Router();

  router.get('/stops/nearby', (request, response) => {
    const { dateTime, ...query } = nearbyStopsQuerySchema.parse(request.query);
    response.json(getStopService().listNearbyStops(query, dateTime));
  });

  router.get('/stops/:id', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    response.json(getStopService().getStop(id));
  });

  router.get('/stops/:id/departures', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    const { limit, dateTime } = departuresQuerySchema.parse(request.query);
    response.json(getStopService().listStopDepartures(id, limit, dateTime));
  });

  router.get('/stops/:id/timetable', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    const { date } = timetableQuerySchema.parse(request.query);
    response.json(getStopService().getStopTimetable(id, date));
  });

  return router;
}
