import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  itineraryPathSchema,
  itineraryQuerySchema,
  itinerarySchema,
  planQuerySchema,
  tripPlanSchema,
} from './schemas.js';

export const planPaths: ZodOpenApiPathsObject = {
  '/plan': {
    get: {
      operationId: 'planTrip',
      requestParams: { query: planQuerySchema },
      responses: {
        200: describeJsonResponse(
          'Up to 6 itineraries, the best first',
          tripPlanSchema,
        ),
        default: describeProblemResponse(
          'outside_service_area',
          'invalid_cursor',
        ),
      },
    },
  },
  '/itineraries/{id}': {
    get: {
      operationId: 'getItinerary',
      requestParams: { path: itineraryPathSchema, query: itineraryQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The same legs with current realtime data',
          itinerarySchema,
        ),
        default: describeProblemResponse(
          'invalid_itinerary_id',
          'itinerary_not_found',
        ),
      },
    },
  },
};
