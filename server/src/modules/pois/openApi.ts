import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  poiListSchema,
  poiPathSchema,
  poiSchema,
  poisQuerySchema,
} from './schemas.js';

export const poisPaths: ZodOpenApiPathsObject = {
  '/pois': {
    get: {
      operationId: 'listPois',
      requestParams: { query: poisQuerySchema },
      responses: {
        200: describeJsonResponse(
          'Points of interest within radiusMeters, nearest first',
          poiListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/pois/{id}': {
    get: {
      operationId: 'getPoi',
      requestParams: { path: poiPathSchema },
      responses: {
        200: describeJsonResponse('A point of interest', poiSchema),
        default: describeProblemResponse('poi_not_found'),
      },
    },
  },
};
