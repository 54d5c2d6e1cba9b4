import { Router } from 'express';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import {
  getSession,
  requireCurrentOrEndedSession,
  requireSession,
} from '../auth/authentication.js';
import { recordActivation } from './activations.js';
import { activationRequestSchema, ticketPathSchema } from './schemas.js';
import { listTicketKeys } from './ticketKeys.js';
import { getWallet, type WalletDependencies } from './ticketService.js';
import { serializeTicket } from './ticketState.js';
import { transferTickets } from './transfer.js';

export function createTicketsRouter(dependencies: WalletDependencies): Router {
  const { database, clock } = dependencies;
  const authenticate = requireSession(dependencies);
  const router = Router();

  router.get('/tickets', authenticate, async (request, response) => {
    const language = getRequestLanguage(request);

    response.json(await getWallet(dependencies, getSession(request), language));
  });

  router.post('/tickets/transfer', authenticate, async (request, response) => {
    const session = getSession(request);
    const language = getRequestLanguage(request);

    await transferTickets(dependencies, session);
    response.json(await getWallet(dependencies, session, language));
  });

  router.post(
    '/tickets/:id/activate',
    requireCurrentOrEndedSession(dependencies),
    async (request, response) => {
      const session = getSession(request);
      const { id } = ticketPathSchema.parse(request.params);
      const activation = activationRequestSchema.parse(request.body);
      const language = getRequestLanguage(request);

      const ticket = await recordActivation(
        dependencies,
        session,
        id,
        activation,
      );
      response.json(serializeTicket(ticket, language, clock.getCurrentTime()));
    },
  );

  router.get('/ticket-keys', async (_request, response) => {
    response.json(await listTicketKeys(database));
  });

  return router;
}
