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
  signInResultSchema,
  verificationHeadersSchema,
} from './schemas.js';

export const authPaths: ZodOpenApiPathsObject = {
  '/auth/code': {
    post: {
      operationId: 'requestSignInCode',
      description:
        'Mails a code in the Accept-Language. A repeat within 30 s mails nothing; a later one replaces the code.',
      requestBody: describeJsonBody(codeRequestSchema),
      responses: {
        204: { description: 'The same whether or not the account exists' },
        default: describeProblemResponse(
          'too_many_codes',
          'mail_unavailable',
          'mail_delayed',
        ),
      },
    },
  },
  '/auth/verify': {
    post: {
      operationId: 'verifySignInCode',
      requestParams: { header: verificationHeadersSchema },
      requestBody: describeJsonBody(codeVerificationSchema),
      responses: {
        200: describeJsonResponse(
          'A new session. The first sign-in creates the account',
          signInResultSchema,
        ),
        default: describeProblemResponse(
          'invalid_code',
          'code_attempts_exhausted',
          'too_many_codes',
        ),
      },
    },
  },
  '/auth/other-sessions': {
    delete: {
      operationId: 'endOtherSessions',
      security: BEARER_SECURITY,
      responses: {
        204: {
          description:
            "The user's other tokens get 401 session_ended, except to report a ticket activation or to sign out",
        },
        default: describeProblemResponse(),
      },
    },
  },
  '/auth/session': {
    delete: {
      operationId: 'deleteSession',
      security: BEARER_SECURITY,
      responses: {
        204: { description: 'The token is revoked' },
        default: describeProblemResponse(),
      },
    },
  },
};
