import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import { healthSchema } from './schemas.js';

export const healthPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: {
      operationId: 'getHealth',
      responses: {
        200: describeJsonResponse(
          'The loaded dataset and the state of the database and of each feed',
          healthSchema,
        ),
        default: describeProblemResponse('dataset_unavailable'),
      },
    },
  },
};
