import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  departureListSchema,
  departuresQuerySchema,
  nearbyStopListSchema,
  nearbyStopsQuerySchema,
  stopPathSchema,
  stopSchema,
  stopTimetableSchema,
  timetableQuerySchema,
} from './schemas.js';

export const stopsPaths: ZodOpenApiPathsObject = {
  '/stops/nearby': {
    get: {
      operationId: 'listNearbyStops',
      requestParams: { query: nearbyStopsQuerySchema },
      responses: {
        200: describeJsonResponse(
          'Stops within radiusMeters, nearest first',
          nearbyStopListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/stops/{id}': {
    get: {
      operationId: 'getStop',
      requestParams: { path: stopPathSchema },
      responses: {
        200: describeJsonResponse('The stop and its lines', stopSchema),
        default: describeProblemResponse('stop_not_found'),
      },
    },
  },
  '/stops/{id}/departures': {
    get: {
      operationId: 'listDepartures',
      requestParams: { path: stopPathSchema, query: departuresQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The next departures from dateTime, which defaults to now',
          departureListSchema,
        ),
        default: describeProblemResponse('stop_not_found'),
      },
    },
  },
  '/stops/{id}/timetable': {
    get: {
      operationId: 'getStopTimetable',
      requestParams: { path: stopPathSchema, query: timetableQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The trips of that service date, and those of earlier ones that leave after its midnight, by line and direction',
          stopTimetableSchema,
        ),
        default: describeProblemResponse('stop_not_found'),
      },
    },
  },
};
