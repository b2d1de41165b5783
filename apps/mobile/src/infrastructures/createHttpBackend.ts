import { type CallName, type CallReply, calls, errorSchema, requestFor } from '@school-timetable/api';

import type { Backend } from '../repositories/backend';
import { failure, type Problem } from '../repositories/problem';

const TIME_OUT_MS = 15_000;
/** A page of changes can hold whole versions. */
const PULL_TIME_OUT_MS = 120_000;
const SLOWEST_UPLOAD_BYTES_A_MS = 10;

const timeOutFor = (name: CallName, body = ''): number =>
  name === 'listChanges' ? PULL_TIME_OUT_MS : TIME_OUT_MS + body.length / SLOWEST_UPLOAD_BYTES_A_MS;

/** A later server may have codes that this release does not know. */
const refusalSchema = errorSchema.extend({
  code: errorSchema.shape.code.or(errorSchema.shape.message.transform(() => 'invalid' as const)),
});

const problemOfReply = (status: number, body: unknown): Problem => {
  const refusal = (status < 500 ? refusalSchema : errorSchema).safeParse(body);
  if (refusal.success) return { kind: 'refused', ...refusal.data };
  if (status === 413)
    return { kind: 'refused', code: 'tooLarge', message: 'A proxy refused the request as too large.' };
  if (status >= 500 || status === 429) return { kind: 'serverFailed' };
  // Something else answered, such as a proxy or the sign-in page of a Wi-Fi network.
  return { kind: 'offline' };
};

/** The server's own reply, then, with a record that this release cannot read. */
const holdsChanges = (body: unknown): boolean => Array.isArray((body as { changes?: unknown } | null)?.changes);

export const createHttpBackend =
  (serverUrl: string, send: typeof fetch = fetch): Backend =>
  async (name, input, token) => {
    const { method, path, body } = requestFor(name, input);
    const headers = {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const aborter = new AbortController();
    const timer = setTimeout(() => aborter.abort(), timeOutFor(name, body));
    try {
      const response = await send(serverUrl + path, { method, headers, body, signal: aborter.signal }).catch(
        (cause) => {
          throw failure({ kind: 'offline' }, cause);
        },
      );
      const json: unknown = await response.json().catch(() => undefined);
      if (!response.ok) throw failure(problemOfReply(response.status, json));
      const reply = calls[name].reply.safeParse(json);
      if (!reply.success) throw failure({ kind: holdsChanges(json) ? 'needsNewerApp' : 'offline' }, reply.error);
      return reply.data as CallReply<typeof name>;
    } finally {
      clearTimeout(timer);
    }
  };
