import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  alertListSchema,
  alertPathSchema,
  alertSchema,
  alertsQuerySchema,
} from './schemas.js';

export const alertsPaths: ZodOpenApiPathsObject = {
  '/alerts': {
    get: {
      operationId: 'listAlerts',
      requestParams: { query: alertsQuerySchema },
      responses: {
        200: describeJsonResponse(
          'Current and upcoming alerts in the Accept-Language',
          alertListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/alerts/{id}': {
    get: {
      operationId: 'getAlert',
      requestParams: { path: alertPathSchema },
      responses: {
        200: describeJsonResponse('A current or upcoming alert', alertSchema),
        default: describeProblemResponse(
          'alert_not_found',
          'alerts_unavailable',
        ),
      },
    },
  },
};
