import { Router } from 'express';
import type { ScheduleService } from '../../runtime/scheduleService.js';
import {
  schedulePathSchema,
  scheduleQuerySchema,
  versionQuerySchema,
} from './schemas.js';

export function createSchedulesRouter(
  getScheduleService: () => ScheduleService,
): Router {
  const router = Router();

  router.get('/schedules/directory', (request, response) => {
    const { version } = versionQuerySchema.parse(request.query);
    response.json(getScheduleService().getStopDirectory(version));
  });

  router.get('/schedules/stops/:id', (request, response) => {
    const { id } = schedulePathSchema.parse(request.params);
    const query = scheduleQuerySchema.parse(request.query);
    response.json(getScheduleService().getStopSchedule(id, query));
  });

  router.get('/schedules/lines/:id', (request, response) => {
    const { id } = schedulePathSchema.parse(request.params);
    const query = scheduleQuerySchema.parse(request.query);
    response.json(getScheduleService().getLineSchedule(id, query));
  });

  return router;
}
