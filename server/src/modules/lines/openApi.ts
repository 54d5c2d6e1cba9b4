import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  idPathSchema,
  lineDetailSchema,
  lineListSchema,
  lineQuerySchema,
  tripDetailSchema,
  tripQuerySchema,
  vehicleListSchema,
  vehiclesQuerySchema,
} from './schemas.js';

export const linesPaths: ZodOpenApiPathsObject = {
  '/lines': {
    get: {
      operationId: 'listLines',
      responses: {
        200: describeJsonResponse('Every line, by name', lineListSchema),
        default: describeProblemResponse(),
      },
    },
  },
  '/lines/{id}': {
    get: {
      operationId: 'getLine',
      requestParams: { path: idPathSchema, query: lineQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The line on the service date in progress at dateTime, which defaults to now',
          lineDetailSchema,
        ),
        default: describeProblemResponse('line_not_found'),
      },
    },
  },
  '/lines/{id}/vehicles': {
    get: {
      operationId: 'listVehicles',
      requestParams: { path: idPathSchema, query: vehiclesQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The vehicles of the line, or of its trip tripId',
          vehicleListSchema,
        ),
        default: describeProblemResponse('line_not_found'),
      },
    },
  },
  '/trips/{id}': {
    get: {
      operationId: 'getTrip',
      requestParams: { path: idPathSchema, query: tripQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The trip on serviceDate, with current realtime',
          tripDetailSchema,
        ),
        default: describeProblemResponse('trip_not_found'),
      },
    },
  },
};
