import { ERROR_STATUS, type ErrorBody } from '@school-timetable/api';
import { fastify, type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

import { accountDeleted } from '../accounts/sessions';
import { type Log, rootCause } from '../log';
import { createPause } from '../pause';
import { invalid, isRefusal, orRefusal, storageFull } from '../refusal';
import { MINUTE } from '../time';
import { checkBody } from './checkBody';

const FOREIGN_KEY_VIOLATION = '23503';
const DISK_FULL = '53100';

const errorBodyOf = (error: FastifyError, request: FastifyRequest): ErrorBody => {
  if (isRefusal(error)) return error.body;
  const { code } = rootCause(error) as { code?: string };
  // Every foreign key points at an account, so the caller's was deleted during the call.
  if (code === FOREIGN_KEY_VIOLATION) return accountDeleted().body;
  if (code === DISK_FULL) return storageFull().body;
  const status = error.statusCode ?? 500;
  if (status >= 500) return { code: 'internal', message: 'The server failed. Try again later.' };
  if (status === 413) {
    return { code: 'tooLarge', field: 'body', message: `The body is over ${request.routeOptions.bodyLimit} bytes.` };
  }
  if (status === 415) return invalid('body', 'must be sent as application/json').body;
  return invalid(error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'path', error.message).body;
};

/** A Fastify server that reads JSON, and answers every failure in the API's error shape. */
export const createHttp = (trustedProxies: string | undefined, log: Log): FastifyInstance => {
  const sendError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const body = errorBodyOf(error, request);
    // The route's pattern, since the address itself may hold a link's token.
    if (body.code === 'internal' || (body.code === 'storageFull' && !isRefusal(error)))
      log(`${request.method} ${request.routeOptions.url}: ${rootCause(error).stack}`);
    if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
    reply.status(ERROR_STATUS[body.code]).send(body);
  };
  const app = fastify({ trustProxy: trustedProxies ?? false, requestTimeout: 5 * MINUTE, frameworkErrors: sendError });
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'DENY', 'referrer-policy': 'no-referrer' });
    done();
  });

  // Many clients name JSON on every request, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    const pause = createPause();
    const fault = orRefusal(() => checkBody(body));
    if (fault) done(fault);
    else if (body.length === 0) done(null, undefined);
    else {
      const finish = (error: Error | null, parsed?: unknown): void => void pause().then(() => done(error, parsed));
      void pause().then(() => parseJson(request, body.toString(), finish));
    }
  });
  return app;
};
