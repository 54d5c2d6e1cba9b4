import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeJsonBody,
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  activationRequestSchema,
  ticketKeyListSchema,
  ticketPathSchema,
  ticketSchema,
  walletSchema,
} from './schemas.js';

export const ticketsPaths: ZodOpenApiPathsObject = {
  '/tickets': {
    get: {
      operationId: 'getWallet',
      description:
        'Signs again the unused and active tickets whose signing key was withdrawn.',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse("The user's tickets", walletSchema),
        default: describeProblemResponse(),
      },
    },
  },
  '/tickets/{id}/activate': {
    post: {
      operationId: 'activateTicket',
      description:
        'Records an activation that a device has made. activatedAt is clamped between the payment and the request. Idempotent for one devicePublicKey and activationIndex. Accepts the token of an ended session.',
      security: BEARER_SECURITY,
      requestParams: { path: ticketPathSchema },
      requestBody: describeJsonBody(activationRequestSchema),
      responses: {
        200: describeJsonResponse('The ticket', ticketSchema),
        default: describeProblemResponse(
          'ticket_not_found',
          'activation_index_out_of_range',
          'device_key_revoked',
        ),
      },
    },
  },
  '/tickets/transfer': {
    post: {
      operationId: 'transferTickets',
      description:
        "Binds every unused or active ticket to this session's device, revokes the keys that held them and ends the other sessions.",
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse("The user's tickets", walletSchema),
        default: describeProblemResponse(
          'transfer_limit_reached',
          'device_not_registered',
          'device_key_unusable',
        ),
      },
    },
  },
  '/ticket-keys': {
    get: {
      operationId: 'listTicketKeys',
      responses: {
        200: describeJsonResponse(
          'Everything that an offline verifier needs',
          ticketKeyListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
};
