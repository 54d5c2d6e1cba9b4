import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  schedulePathSchema,
  scheduleQuerySchema,
  scheduleSchema,
  stopDirectorySchema,
  versionQuerySchema,
} from './schemas.js';

export const schedulesPaths: ZodOpenApiPathsObject = {
  '/schedules/directory': {
    get: {
      operationId: 'getStopDirectory',
      requestParams: { query: versionQuerySchema },
      responses: {
        200: describeJsonResponse(
          'Every stop in the service area',
          stopDirectorySchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/schedules/stops/{id}': {
    get: {
      operationId: 'getStopSchedule',
      requestParams: { path: schedulePathSchema, query: scheduleQuerySchema },
      responses: {
        200: describeJsonResponse(
          "The stop's scheduled departures on date, which defaults to today, and the next 7 days",
          scheduleSchema,
        ),
        default: describeProblemResponse('stop_not_found'),
      },
    },
  },
  '/schedules/lines/{id}': {
    get: {
      operationId: 'getLineSchedule',
      requestParams: { path: schedulePathSchema, query: scheduleQuerySchema },
      responses: {
        200: describeJsonResponse(
          "The line's scheduled departures from each of its stops in the service area, on date and the next 7 days",
          scheduleSchema,
        ),
        default: describeProblemResponse('line_not_found'),
      },
    },
  },
};
