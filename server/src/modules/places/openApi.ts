import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  coordinateDescriptionSchema,
  placeListSchema,
  placeSearchQuerySchema,
  reverseQuerySchema,
} from './schemas.js';

export const placesPaths: ZodOpenApiPathsObject = {
  '/places': {
    get: {
      operationId: 'searchPlaces',
      requestParams: { query: placeSearchQuerySchema },
      responses: {
        200: describeJsonResponse(
          'Matches, best first. lat and lon favour the places near them',
          placeListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/places/reverse': {
    get: {
      operationId: 'reverseGeocode',
      requestParams: { query: reverseQuerySchema },
      responses: {
        200: describeJsonResponse(
          'Places that describe the coordinate, best first; possibly none',
          coordinateDescriptionSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
};
