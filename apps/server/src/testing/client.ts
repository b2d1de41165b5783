import { randomUUID } from 'node:crypto';

import {
  type CallInput,
  type CallName,
  type CallReply,
  calls,
  errorSchema,
  requestFor,
  type Session,
} from '@school-timetable/api';

export const TEST_PASSWORD = 'a test password';

export type TestClient = {
  /** Rejects a refused call with an error that has the reply's `status` and the fields of its body. */
  call: <Name extends CallName>(name: Name, input: CallInput<Name>, token?: string) => Promise<CallReply<Name>>;
  /** Registers an account with `TEST_PASSWORD`, at a new address unless one is given. */
  signUp: (email?: string) => Promise<Session>;
};

export const newEmail = (): string => `${randomUUID()}@example.org`;

export const createTestClient = (url: string): TestClient => {
  const call: TestClient['call'] = async (name, input, token) => {
    const { method, path, body } = requestFor(name, input);
    const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
    const response = await fetch(url + path, { method, headers, body });
    const reply: unknown = await response.json();
    if (!response.ok) throw Object.assign(new Error(), { status: response.status }, errorSchema.parse(reply));
    return calls[name].reply.parse(reply) as CallReply<typeof name>;
  };
  return { call, signUp: (email = newEmail()) => call('register', { email, password: TEST_PASSWORD }) };
};
