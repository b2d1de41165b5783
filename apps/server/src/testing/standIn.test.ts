import { expect, onTestFinished, test } from 'vitest';

import { signUpOwner, startStandIn } from '.';
import { startTestServer } from './suite';

test('it runs on a database of its own, and sets entitlements', async () => {
  const standIn = await startStandIn();
  onTestFinished(standIn.close);
  const { token, user } = await standIn.signUp();
  const isProWith = async (pro) => {
    await standIn.setEntitlement(user.email, pro);
    return (await standIn.call('readEntitlement', {}, token)).isPro;
  };
  expect(await isProWith({ plan: 'year', expiresAt: '2999-01-01T00:00:00Z' })).toBe(true);
  expect(await isProWith(null)).toBe(false);
  expect(await isProWith({ plan: 'year', expiresAt: '2001-01-01T00:00:00Z' })).toBe(false);
});

test.each([
  [{ failure: 'error' }, { status: 500 }, 0],
  [{ failure: 'dropRequest' }, { message: 'fetch failed' }, 0],
  [{ failure: 'dropReply' }, { message: 'fetch failed' }, 1],
  [{ unauthorized: true }, { status: 401, code: 'unauthenticated' }, 0],
])('with %o a write fails with %o and stores %i', async (switches, failure, stored) => {
  const server = await startTestServer();
  const owner = await signUpOwner(server);
  Object.assign(server.switches, switches);
  await expect(owner.add('room')).rejects.toMatchObject(failure);
  Object.assign(server.switches, { failure: 'none', unauthorized: false });
  expect((await owner.pull()).changes.filter(({ type }) => type === 'room')).toHaveLength(stored);
});

test('it delays calls', async () => {
  const server = await startTestServer();
  server.switches.delayMs = 150;
  const start = performance.now();
  await server.call('health', {});
  expect(performance.now() - start).toBeGreaterThan(140);
});
