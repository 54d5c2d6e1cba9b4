import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeJsonBody,
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import { acknowledgementSchema, notificationListSchema } from './schemas.js';

export const notificationsPaths: ZodOpenApiPathsObject = {
  '/notifications': {
    get: {
      operationId: 'listNotifications',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse(
          'Alerts on favourite lines with alertOn that this installation has not acknowledged',
          notificationListSchema,
        ),
        default: describeProblemResponse('device_not_registered'),
      },
    },
  },
  '/notifications/acknowledge': {
    post: {
      operationId: 'acknowledgeNotifications',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(acknowledgementSchema),
      responses: {
        204: { description: 'This installation will not receive them again' },
        default: describeProblemResponse('device_not_registered'),
      },
    },
  },
};
