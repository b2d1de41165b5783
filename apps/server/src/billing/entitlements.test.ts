import { FREE_ENTITLEMENT } from '@school-timetable/api';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';

import { signUpOwner } from '../testing';
import { startAppStoreMock, startGooglePlayMock } from '../testing/storeMocks';
import { startTestServer } from '../testing/suite';
import { DAY, HOUR, MINUTE } from '../time';

const iso = (time) => new Date(time).toISOString();
const badReceipt = { status: 400, code: 'receiptInvalid', field: 'receipt' };
const taken = { status: 409, code: 'purchaseTaken' };

const openShop = async (store, changes = {}) => {
  const clock = { time: Date.now() };
  const now = () => clock.time;
  const mock = await { apple: startAppStoreMock, google: startGooglePlayMock }[store](now);
  const server = await startTestServer({ now, testReceipts: false, stores: { [store]: mock.client } });
  const buyer = await signUpOwner(server);
  const sale = { state: 'active', productId: 'pro_monthly', expiresAt: now() + 30 * DAY, buyerId: buyer.user.id };
  Object.assign(sale, changes);
  const receipt = await mock.sell(sale);
  const verify = (token = buyer.token, shown = receipt) =>
    server.call('verifyReceipt', { store, receipt: shown }, token);
  const read = (token = buyer.token) => server.call('readEntitlement', {}, token);
  return { clock, mock, server, buyer, sale, receipt, verify, read };
};

describe.each(['apple', 'google'])('%s', (store) => {
  test('a purchase gives Pro, and the store is not asked again for hours', async () => {
    const { mock, sale, verify, read } = await openShop(store, { productId: 'pro_yearly' });
    expect(await read()).toEqual(FREE_ENTITLEMENT);
    const pro = { isPro: true, plan: 'year', expiresAt: iso(sale.expiresAt), source: store };
    expect([await verify(), await verify()]).toEqual([pro, pro]);
    const { requests } = mock.traffic;
    expect(await read()).toEqual(pro);
    expect(mock.traffic.requests).toBe(requests);
  });

  test.each(Object.entries({ cancelled: true, grace: true, onHold: false, expired: false, refunded: false }))(
    'in the state %s, Pro is %s',
    async (state, isPro) => {
      const { verify } = await openShop(store, { state });
      expect((await verify()).isPro).toBe(isPro);
    },
  );

  test.each([{ productId: 'something_else' }, { appId: 'org.example.other' }])('%o is refused', async (changes) => {
    const { verify, read } = await openShop(store, changes);
    await expect(verify()).rejects.toMatchObject(badReceipt);
    expect(await read()).toEqual(FREE_ENTITLEMENT);
  });

  test('a made-up receipt is refused', async () => {
    const { buyer, verify } = await openShop(store);
    await expect(verify(buyer.token, 'made.up.receipt')).rejects.toMatchObject(badReceipt);
  });

  test('a renewal is found with no new receipt, even by a write that needs it', async () => {
    const { clock, buyer, sale, verify, read } = await openShop(store);
    await verify();
    clock.time += 31 * DAY;
    sale.expiresAt += 30 * DAY;
    await buyer.add('school');
    expect(await read()).toMatchObject({ isPro: true, expiresAt: iso(sale.expiresAt) });
  });

  test('Pro ends at expiry, and comes back when a late payment goes through', async () => {
    const { clock, sale, verify, read } = await openShop(store);
    await verify();
    clock.time += 31 * DAY;
    sale.state = 'onHold';
    expect(await read()).toMatchObject({ isPro: false, plan: 'month', expiresAt: iso(sale.expiresAt) });
    clock.time += 6 * MINUTE;
    Object.assign(sale, { state: 'active', expiresAt: clock.time + 30 * DAY });
    expect((await read()).isPro).toBe(true);
  });

  test('a refund ends Pro within hours', async () => {
    const { clock, sale, verify, read } = await openShop(store);
    await verify();
    sale.state = 'refunded';
    clock.time += 7 * HOUR;
    expect((await read()).isPro).toBe(false);
  });

  test.each([401, 429, 503])('while the store answers %i, the last answer holds until it expires', async (status) => {
    const { clock, mock, server, receipt, verify, read } = await openShop(store);
    const pro = await verify();
    mock.traffic.outage = status;
    await expect(verify()).rejects.toMatchObject({ status: 503, code: 'storeUnreachable' });
    clock.time += 29 * DAY;
    expect(await read()).toEqual(pro);
    clock.time += 2 * DAY;
    expect(await read()).toEqual({ ...pro, isPro: false });
    expect(server.logged).toHaveLength(3);
    expect(server.logged.join()).not.toContain(receipt);
  });

  test('an outage at the first check after a long absence is not the last word', async () => {
    const { clock, mock, sale, verify, read } = await openShop(store);
    await verify();
    clock.time += 29 * DAY;
    await read();
    clock.time += 80 * DAY;
    sale.expiresAt = clock.time + DAY;
    mock.traffic.outage = 503;
    expect((await read()).isPro).toBe(false);
    clock.time += 6 * MINUTE;
    mock.traffic.outage = undefined;
    expect((await read()).isPro).toBe(true);
  });

  test('a subscription that expired long ago is no longer asked about', async () => {
    const { clock, mock, sale, verify, read } = await openShop(store);
    await verify();
    sale.state = 'expired';
    for (let checks = 0; checks < 2; checks++) {
      clock.time += 50 * DAY;
      await read();
    }
    const { requests } = mock.traffic;
    clock.time += DAY;
    await read();
    expect(mock.traffic.requests).toBe(requests);
  });

  test("a purchase serves its buyer alone, until the buyer's account is deleted", async () => {
    const { server, buyer, verify } = await openShop(store);
    const { token } = await server.signUp();
    await expect(verify(token)).rejects.toMatchObject(taken);
    await verify();
    await expect(verify(token)).rejects.toMatchObject(taken);
    await server.call('deleteAccount', {}, buyer.token);
    expect((await verify(token)).isPro).toBe(true);
  });

  test('a purchase that names no buyer serves one of those who show it', async () => {
    const { server, verify } = await openShop(store, { buyerId: undefined });
    const sessions = await Promise.all([1, 2, 3].map(() => server.signUp()));
    const results = await Promise.allSettled(sessions.map(({ token }) => verify(token)));
    expect(results.map(({ reason }) => reason?.code ?? 'ok').sort()).toEqual(['ok', 'purchaseTaken', 'purchaseTaken']);
  });

  test('a subscription that is bought again for another account leaves the first', async () => {
    const { clock, server, sale, verify, read } = await openShop(store);
    await verify();
    sale.buyerId = (await server.signUp()).user.id;
    clock.time += 7 * HOUR;
    expect(await read()).toEqual(FREE_ENTITLEMENT);
  });

  test('a server without the settings says so', async () => {
    const server = await startTestServer();
    const attempt = server.call('verifyReceipt', { store, receipt: 'receipt' }, (await server.signUp()).token);
    await expect(attempt).rejects.toMatchObject({ status: 501, code: 'notConfigured' });
  });
});

test("apple: a purchase in the sandbox, as in Apple's review, is looked up there", async () => {
  const { verify } = await openShop('apple', { sandbox: true });
  expect((await verify()).isPro).toBe(true);
});

test("apple: a receipt's own claims grant nothing, and a transaction's id is no receipt", async () => {
  const { buyer, sale, receipt, verify } = await openShop('apple');
  const altered = (claims) => verify(buyer.token, new UnsecuredJWT({ ...decodeJwt(receipt), ...claims }).encode());
  await expect(altered({ originalTransactionId: '1' })).rejects.toMatchObject(badReceipt);
  await expect(altered({ appAccountToken: undefined })).rejects.toMatchObject(badReceipt);
  await expect(altered({ originalPurchaseDate: 0 })).rejects.toMatchObject(badReceipt);
  const entitlement = await altered({ productId: 'pro_yearly', expiresDate: sale.expiresAt * 2 });
  expect(entitlement).toMatchObject({ plan: 'month', expiresAt: iso(sale.expiresAt) });
});

test.each([
  [4040002, 'storeUnreachable'],
  [4040004, 'storeUnreachable'],
  [4040006, 'storeUnreachable'],
  [4040005, 'receiptInvalid'],
])('apple: a 404 with the code %i is %s', async (errorCode, code) => {
  const { mock, verify } = await openShop('apple');
  Object.assign(mock.traffic, { outage: 404, errorCode });
  await expect(verify()).rejects.toMatchObject({ code });
});

test('google: paused on day 30, opened on day 95 and resumed on day 120, it gives Pro again', async () => {
  const { clock, sale, verify, read } = await openShop('google');
  await verify();
  clock.time += 29 * DAY;
  await read();
  sale.state = 'paused';
  clock.time += 66 * DAY;
  expect((await read()).isPro).toBe(false);
  clock.time += 25 * DAY;
  Object.assign(sale, { state: 'active', expiresAt: clock.time + 30 * DAY });
  expect((await read()).isPro).toBe(true);
});

test('google: a purchase is acknowledged once it is granted, and again if that fails', async () => {
  const { clock, mock, server, sale, verify, read } = await openShop('google');
  await expect(verify((await server.signUp()).token)).rejects.toMatchObject(taken);
  Object.assign(mock.traffic, { outage: 503, only: ':acknowledge' });
  expect((await verify()).isPro).toBe(true);
  expect(sale.isAcknowledged).toBeUndefined();

  mock.traffic.outage = undefined;
  clock.time += 6 * MINUTE;
  await read();
  expect(sale.isAcknowledged).toBe(true);
});

test('google: a pending payment grants nothing yet', async () => {
  const { sale, verify } = await openShop('google', { state: 'pending' });
  await expect(verify()).rejects.toMatchObject({ code: 'purchasePending' });
  sale.state = 'active';
  expect((await verify()).isPro).toBe(true);
});

test('google: a change of plan ends the purchase that it replaces', async () => {
  const { clock, mock, buyer, sale, receipt, verify } = await openShop('google', { productId: 'pro_yearly' });
  await verify();
  const next = await mock.sell({ ...sale, productId: 'pro_monthly', expiresAt: clock.time + DAY, replaces: receipt });
  expect(await verify(buyer.token, next)).toMatchObject({ plan: 'month', expiresAt: iso(clock.time + DAY) });
});

test('test receipts count only on a server that takes them', async () => {
  const [local, real] = [await startTestServer(), await startTestServer({ testReceipts: false })];
  const { token } = await local.signUp();
  const receipt = { store: 'local', plan: 'year' };
  expect(await local.call('verifyReceipt', receipt, token)).toMatchObject({ isPro: true, plan: 'year' });
  await expect(real.call('verifyReceipt', receipt, token)).rejects.toMatchObject({ code: 'testReceiptRefused' });
  expect(await real.call('readEntitlement', {}, token)).toEqual(FREE_ENTITLEMENT);
});

test('an account that is deleted while the store answers is told that it is signed out', async () => {
  const verify = async () => {
    await server.call('deleteAccount', {}, token);
    return { reference: 'late', plan: 'month', expiresAt: Date.now() + DAY };
  };
  const server = await startTestServer({ stores: { google: { verify } } });
  const { token } = await server.signUp();
  const attempt = server.call('verifyReceipt', { store: 'google', receipt: 'late' }, token);
  await expect(attempt).rejects.toMatchObject({ status: 401, code: 'unauthenticated' });
});
