import { randomUUID } from 'node:crypto';

import { type CallInput, type CallName, type CallReply, calls, requestFor } from '@school-timetable/api';

export type Account = {
  id: string;
  email: string;
  password: string;
  /** Calls the API as this account, from a device of its own. Rejects when the server refuses. */
  call: <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallReply<Name>>;
};

const callerOf =
  (url: string, token?: string): Account['call'] =>
  async (name, input) => {
    const { method, path, body } = requestFor(name, input);
    const headers = {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await fetch(new URL(path, url), { method, headers, body });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return calls[name].reply.parse(await response.json()) as CallReply<typeof name>;
  };

export const newCredentials = (): { email: string; password: string } => ({
  // With no digits, since the menu shows it, and a spec that looks for the class 7A would find "7a".
  email: `${randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'.charAt(Number(digit)))}@example.org`,
  password: randomUUID(),
});

export const createAccount = async (url: string): Promise<Account> => {
  const credentials = newCredentials();
  const { token, user } = await callerOf(url)('register', credentials);
  return { id: user.id, ...credentials, call: callerOf(url, token) };
};

export const goPro = async (account: Account): Promise<void> => {
  await account.call('verifyReceipt', { store: 'local', plan: 'year' });
};
