import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeJsonBody,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import { deviceRegistrationSchema } from './schemas.js';

export const devicesPaths: ZodOpenApiPathsObject = {
  '/device': {
    put: {
      operationId: 'registerDevice',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(deviceRegistrationSchema),
      responses: {
        204: { description: 'The session is bound to the installation' },
        default: describeProblemResponse(),
      },
    },
  },
};
