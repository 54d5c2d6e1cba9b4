import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeJsonBody,
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  favouriteCreationSchema,
  favouriteListSchema,
  favouriteOrderSchema,
  favouritePathSchema,
  favouriteSchema,
  favouriteUpdateSchema,
} from './schemas.js';

export const favouritesPaths: ZodOpenApiPathsObject = {
  '/favourites': {
    get: {
      operationId: 'listFavourites',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse(
          'All favourites, by order',
          favouriteListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
    post: {
      operationId: 'createFavourite',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(favouriteCreationSchema),
      responses: {
        200: describeJsonResponse(
          'The existing favourite of the same stop, line, place or journey',
          favouriteSchema,
        ),
        201: describeJsonResponse('The new favourite', favouriteSchema),
        default: describeProblemResponse(
          'favourite_limit_reached',
          'favourite_id_taken',
          'alert_requires_line',
        ),
      },
    },
  },
  '/favourites/order': {
    put: {
      operationId: 'reorderFavourites',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(favouriteOrderSchema),
      responses: {
        200: describeJsonResponse(
          'All favourites, by order',
          favouriteListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/favourites/{id}': {
    patch: {
      operationId: 'updateFavourite',
      security: BEARER_SECURITY,
      requestParams: { path: favouritePathSchema },
      requestBody: describeJsonBody(favouriteUpdateSchema),
      responses: {
        200: describeJsonResponse('The updated favourite', favouriteSchema),
        default: describeProblemResponse(
          'favourite_not_found',
          'alert_requires_line',
          'icon_requires_place',
          'schedule_requires_journey',
        ),
      },
    },
    delete: {
      operationId: 'deleteFavourite',
      security: BEARER_SECURITY,
      requestParams: { path: favouritePathSchema },
      responses: {
        204: { description: 'The favourite is deleted' },
        default: describeProblemResponse('favourite_not_found'),
      },
    },
  },
};
