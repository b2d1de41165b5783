import { uuidSchema } from '@school-timetable/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { digest } from '../accounts/secrets';
import { parseOrRefuse, refusal } from '../refusal';
import type { Tickets } from '../tickets';
import { bearerTokenOf } from './callRoutes';

const ticketAddress = z.object({ id: uuidSchema });

/** How whoever runs the server reads tickets, which must work while the embedded database is locked. */
export const addOperatorRoutes = (app: FastifyInstance, tickets: Tickets, operatorToken: string | undefined): void => {
  const onRequest = async (request: FastifyRequest): Promise<void> => {
    // Digests are compared, so the time taken says nothing about the token.
    if (operatorToken && digest(bearerTokenOf(request) ?? '') === digest(operatorToken)) return;
    throw refusal('unauthenticated', "Set OPERATOR_TOKEN on the server, and send it as this call's bearer token.");
  };
  app.get('/operator/tickets', { onRequest }, async () => ({ tickets: await tickets.listOpen() }));
  app.post('/operator/tickets/:id/answered', { onRequest }, (request) =>
    tickets.markAnswered(parseOrRefuse(ticketAddress, request.params).id),
  );
};
