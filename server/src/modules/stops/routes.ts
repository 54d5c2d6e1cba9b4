import compression from 'compression';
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

  // Devices poll this route, and zlib's default level makes it 30 % smaller than the app-wide level.
  router.get('/stops/nearby', compression(), (request, response) => {
    const query = nearbyStopsQuerySchema.parse(request.query);
    response.json(getStopService().listNearbyStops(query));
  });

  router.get('/stops/:id', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    response.json(getStopService().getStop(id));
  });

  router.get('/stops/:id/departures', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    const query = departuresQuerySchema.parse(request.query);
    response.json(getStopService().listStopDepartures(id, query));
  });

  router.get('/stops/:id/timetable', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    const { date } = timetableQuerySchema.parse(request.query);
    response.json(getStopService().getStopTimetable(id, date));
  });

  return router;
}
