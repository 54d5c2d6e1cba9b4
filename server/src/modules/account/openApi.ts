import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeJsonBody,
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  verificationHeadersSchema,
} from '../auth/schemas.js';
import {
  deletionStatusRequestSchema,
  deletionStatusSchema,
  settingsSchema,
  settingsUpdateSchema,
  userSchema,
  userUpdateSchema,
} from './schemas.js';

export const accountPaths: ZodOpenApiPathsObject = {
  '/account': {
    get: {
      operationId: 'getAccount',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse('The signed-in user', userSchema),
        default: describeProblemResponse(),
      },
    },
    patch: {
      operationId: 'updateAccount',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(userUpdateSchema),
      responses: {
        200: describeJsonResponse('The updated user', userSchema),
        default: describeProblemResponse(),
      },
    },
    delete: {
      operationId: 'deleteAccount',
      security: BEARER_SECURITY,
      responses: {
        204: { description: 'Only orders remain, without a user id' },
        default: describeProblemResponse(),
      },
    },
  },
  '/account/deletion-status': {
    post: {
      operationId: 'getDeletionStatus',
      description:
        'For a device whose token is refused. A POST keeps the user id out of access logs.',
      requestBody: describeJsonBody(deletionStatusRequestSchema),
      responses: {
        200: describeJsonResponse(
          'isDeleted is false for an unknown id',
          deletionStatusSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/account/email/code': {
    post: {
      operationId: 'requestEmailChangeCode',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(codeRequestSchema),
      responses: {
        204: { description: 'A code was mailed to the new address' },
        default: describeProblemResponse(
          'too_many_codes',
          'mail_unavailable',
          'mail_delayed',
        ),
      },
    },
  },
  '/account/email': {
    put: {
      operationId: 'changeEmail',
      security: BEARER_SECURITY,
      requestParams: { header: verificationHeadersSchema },
      requestBody: describeJsonBody(codeVerificationSchema),
      responses: {
        200: describeJsonResponse('The updated user', userSchema),
        default: describeProblemResponse(
          'invalid_code',
          'code_attempts_exhausted',
          'too_many_codes',
          'email_taken',
        ),
      },
    },
  },
  '/account/settings': {
    get: {
      operationId: 'getSettings',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse("The user's settings", settingsSchema),
        default: describeProblemResponse(),
      },
    },
    patch: {
      operationId: 'updateSettings',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(settingsUpdateSchema),
      responses: {
        200: describeJsonResponse('The updated settings', settingsSchema),
        default: describeProblemResponse(),
      },
    },
  },
};
