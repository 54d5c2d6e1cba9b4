import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import { regionSettingsSchema } from './schemas.js';

export const regionPaths: ZodOpenApiPathsObject = {
  '/region': {
    get: {
      operationId: 'getRegion',
      responses: {
        200: describeJsonResponse(
          'Region settings and data attributions',
          regionSettingsSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
};
