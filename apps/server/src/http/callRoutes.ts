import { type Call, type CallName, calls, MAX_WRITE_BYTES } from '@school-timetable/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Caller, Sessions } from '../accounts/sessions';
import { invalid, parseOrRefuse } from '../refusal';
import type { Handlers, Visitor } from './handlers';
import { networkOf } from './networkOf';

const MAX_OTHER_BYTES = 100_000;

export const bearerTokenOf = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** A call's fields, from its path, query and body together. */
const inputOf = ({ method, params, query, body = {} }: FastifyRequest): object => {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) throw invalid('body', 'must be a JSON object');
  const fields: Record<string, unknown> =
    method === 'GET' || method === 'DELETE' ? { ...query!, ...body } : { ...body };
  for (const [field, value] of Object.entries(params as Record<string, string>)) {
    const repeated = fields[field] ?? value;
    if (typeof repeated !== 'string' || repeated.toLowerCase() !== value.toLowerCase()) {
      throw invalid(field, 'differs from the one in the path');
    }
    fields[field] = value;
  }
  return fields;
};

/** One route for each call of the API package, signed in unless the call is open. */
export const addCallRoutes = (app: FastifyInstance, handlers: Handlers, sessions: Sessions): void => {
  app.decorateRequest('from');
  for (const [name, call] of Object.entries(calls) as [CallName, Call][]) {
    const handle = handlers[name] as (input: object, from: Caller | Visitor) => Promise<unknown>;
    app.route({
      method: call.method,
      url: call.path,
      bodyLimit: name === 'putRecord' || name === 'writeRecords' ? MAX_WRITE_BYTES : MAX_OTHER_BYTES,
      // Before the body is read, so that strangers cannot make the server parse a large one.
      onRequest: async (request) => {
        const from = call.open
          ? { address: networkOf(request.ip), origin: `${request.protocol}://${request.host}` }
          : await sessions.identify(bearerTokenOf(request));
        request.setDecorator('from', from);
      },
      handler: async (request, reply) => {
        const result = await handle(parseOrRefuse(call.input, inputOf(request)), request.getDecorator('from'));
        return reply
          .type('application/json')
          .header('cache-control', 'no-store')
          .send(result ?? {});
      },
    });
  }
};
