import { Router } from 'express';
import { sendCompressedJson } from '../../http/jsonBody.js';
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
    const query = nearbyStopsQuerySchema.parse(request.query);
    sendCompressedJson(response, getStopService().listNearbyStops(query));
  });

  router.get('/stops/:id', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    response.json(getStopService().getStop(id));
  });

  router.get('/stops/:id/departures', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    const query = departuresQuerySchema.parse(request.query);
    sendCompressedJson(
      response,
      getStopService().listStopDepartures(id, query),
    );
  });

  router.get('/stops/:id/timetable', (request, response) => {
    const { id } = stopPathSchema.parse(request.params);
    const { date } = timetableQuerySchema.parse(request.query);
    sendCompressedJson(response, getStopService().getStopTimetable(id, date));
  });

  return router;
}
