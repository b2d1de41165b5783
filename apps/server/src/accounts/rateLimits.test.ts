import { expect, test } from 'vitest';

import { attempts } from '../database/schema';
import { newEmail, TEST_PASSWORD } from '../testing';
import { startTestServer } from '../testing/suite';
import { MINUTE } from '../time';

const startLimitedServer = async (parts = {}) => {
  const server = await startTestServer({ rateLimits: undefined, ...parts });
  await server.db.delete(attempts);
  return server;
};

const countCodes = async (times, act) => {
  const counts = {};
  for (const { reason } of await Promise.allSettled(Array.from({ length: times }, act))) {
    counts[reason?.code ?? 'ok'] = (counts[reason?.code ?? 'ok'] ?? 0) + 1;
  }
  return counts;
};

test('ten wrong passwords close an address for the rest of 15 minutes, on every server', async () => {
  const server = await startLimitedServer();
  const { email } = (await server.signUp()).user;
  const wrong = () => server.call('login', { email: email.toUpperCase(), password: 'wrong' });
  expect(await countCodes(12, wrong)).toEqual({ wrongCredentials: 10, rateLimited: 2 });

  const second = await startTestServer({ rateLimits: undefined });
  const right = () => second.call('login', { email, password: TEST_PASSWORD });
  second.passTime(10 * MINUTE);
  const refused = await right().catch((error) => error);
  expect(refused).toMatchObject({ status: 429, code: 'rateLimited' });
  expect(refused.retryAfterSeconds).toBeLessThanOrEqual(300);
  second.passTime(5 * MINUTE);
  for (let i = 0; i < 12; i++) await right();
});

test('links are limited for each e-mail address and each network address', async () => {
  const server = await startLimitedServer();
  const email = newEmail();
  expect(await countCodes(7, () => server.call('requestMagicLink', { email }))).toEqual({ ok: 5, rateLimited: 2 });
  const spread = await countCodes(55, () => server.call('requestMagicLink', { email: newEmail() }));
  expect(spread).toEqual({ ok: 53, rateLimited: 2 });
});

test('sign-ins are limited for each network address, which only a trusted proxy may name', async () => {
  const direct = await startLimitedServer();
  const guess = () => direct.call('login', { email: newEmail(), password: 'wrong' });
  for (let i = 0; i < 10; i++) expect(await countCodes(30, guess)).toEqual({ wrongCredentials: 30 });

  const loginThroughProxy = ({ url }) =>
    fetch(`${url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': '192.0.2.7' },
      body: JSON.stringify({ email: newEmail(), password: 'wrong' }),
    });
  const refused = await loginThroughProxy(direct);
  expect([refused.status, Number(refused.headers.get('retry-after')) > 0]).toEqual([429, true]);
  const proxied = await startTestServer({ rateLimits: undefined, trustedProxies: 'loopback' });
  expect((await loginThroughProxy(proxied)).status).toBe(401);
});
