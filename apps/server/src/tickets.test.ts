import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { signUpOwner } from './testing';
import { startTestServer } from './testing/suite';

const operatorToken = 'a-token-for-the-operator';

const asOperator = (server, method, path, token = operatorToken) =>
  fetch(`${server.url}/operator/${path}`, { method, headers: { authorization: `Bearer ${token}` } });

test('the entitlement sets the priority, and the operator reads priority tickets first', async () => {
  const server = await startTestServer({ operatorToken });
  const [free, pro] = [await signUpOwner(server), await signUpOwner(server, 'month')];
  const plain = await server.call('createTicket', { subject: 'One', message: 'Text', priority: true }, free.token);
  const request = { id: randomUUID(), subject: 'سؤال', message: '<b>Two</b>\nlines' };
  await server.call('createTicket', request, pro.token);
  const urgent = await server.call('createTicket', request, pro.token);
  expect(plain).toMatchObject({ userId: free.user.id, priority: false, status: 'open' });
  expect(urgent).toMatchObject({ ...request, priority: true });

  const openTickets = async () => {
    const { tickets } = await (await asOperator(server, 'GET', 'tickets')).json();
    return tickets.filter(({ userId }) => userId === free.user.id || userId === pro.user.id);
  };
  expect(await openTickets()).toEqual([
    { ...urgent, email: pro.user.email },
    { ...plain, email: free.user.email },
  ]);
  const answered = await asOperator(server, 'POST', `tickets/${urgent.id}/answered`);
  expect(await answered.json()).toEqual({ ...urgent, status: 'answered' });
  expect(await openTickets()).toMatchObject([plain]);
});

test('a repeat after a purchase gains priority, and open tickets are bounded', async () => {
  const server = await startTestServer();
  const { token } = await server.signUp();
  const send = (id) => server.call('createTicket', { id, subject: 'One', message: 'Text' }, token);
  const { id, priority } = await send();
  await Promise.all(Array.from({ length: 99 }, () => send()));
  await expect(send()).rejects.toMatchObject({ code: 'allowanceUsed' });
  await server.call('verifyReceipt', { store: 'local', plan: 'month' }, token);
  expect([priority, (await send(id)).priority]).toEqual([false, true]);
});

test.each([operatorToken, undefined])("the operator's calls take no other token (set: %s)", async (setting) => {
  const server = await startTestServer({ operatorToken: setting });
  for (const token of ['', 'undefined', (await server.signUp()).token]) {
    expect((await asOperator(server, 'GET', 'tickets', token)).status).toBe(401);
    expect((await asOperator(server, 'POST', `tickets/${randomUUID()}/answered`, token)).status).toBe(401);
  }
});
