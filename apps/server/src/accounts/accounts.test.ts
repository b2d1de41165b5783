import { eq, is, Table } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { removeExpiredRows } from '../database/expiry';
import * as schema from '../database/schema';
import { newEmail, signUpOwner, TEST_PASSWORD } from '../testing';
import { startTestServer } from '../testing/suite';
import { DAY, MINUTE } from '../time';
import { digest, hashPassword, matchesPassword, PASSWORD_COST } from './secrets';

const signedOut = { status: 401, code: 'unauthenticated' };
const wrong = { status: 401, code: 'wrongCredentials' };

const everyRow = async (db) => {
  const tables = Object.values(schema).filter((table) => is(table, Table));
  return JSON.stringify(await Promise.all(tables.map((table) => db.select().from(table))));
};

describe('passwords', () => {
  test('the case of an address, outer spaces and the form of accents do not matter', async () => {
    const server = await startTestServer();
    const email = newEmail();
    const { user } = await server.call('register', { email: ` ${email.toUpperCase()}\n`, password: 'très secret' });
    expect(user.email).toBe(email);
    const again = await server.call('login', { email: `\u00a0${email} `, password: 'très secret'.normalize('NFD') });
    expect(await server.call('readAccount', {}, again.token)).toEqual({ ...user, hasPassword: true });
    await expect(server.signUp(email)).rejects.toMatchObject({ status: 409, code: 'emailTaken', field: 'email' });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const server = await startTestServer();
    const { user } = await server.signUp();
    await expect(server.call('login', { email: user.email, password: 'another' })).rejects.toMatchObject(wrong);
    await expect(server.call('login', { email: newEmail(), password: TEST_PASSWORD })).rejects.toMatchObject(wrong);
  });

  test('a new password replaces the old one and signs other devices out', async () => {
    const server = await startTestServer();
    const { token, user } = await server.signUp();
    const login = (password) => server.call('login', { email: user.email, password });
    const other = await login(TEST_PASSWORD);
    await server.call('setPassword', { password: 'the next password' }, token);
    await expect(login(TEST_PASSWORD)).rejects.toMatchObject(wrong);
    await expect(server.call('listSchools', {}, other.token)).rejects.toMatchObject(signedOut);
    await expect(server.call('listSchools', {}, other.token)).rejects.not.toHaveProperty('accountDeleted');
    await login('the next password');
    await server.call('listSchools', {}, token);
  });

  test('the real cost gives salted scrypt hashes', async () => {
    const [one, two] = await Promise.all([1, 2].map(() => hashPassword(TEST_PASSWORD, PASSWORD_COST)));
    expect(one).toMatch(/^scrypt\$32768\$8\$3\$/);
    expect(one).not.toBe(two);
    expect([await matchesPassword(TEST_PASSWORD, one), await matchesPassword('other', one)]).toEqual([true, false]);
  });
});

describe('sessions', () => {
  test('signing out ends that session alone', async () => {
    const server = await startTestServer();
    const { token, user } = await server.signUp();
    const other = await server.call('login', { email: user.email, password: TEST_PASSWORD });
    await server.call('logout', {}, token);
    await expect(server.call('readAccount', {}, token)).rejects.toMatchObject(signedOut);
    await server.call('readAccount', {}, other.token);
  });

  test('a session lasts 90 days from its last use, and is then swept away', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();
    for (let use = 0; use < 2; use++) {
      server.passTime(89 * DAY);
      await server.call('readAccount', {}, token);
    }
    server.passTime(90 * DAY + MINUTE);
    await expect(server.call('readAccount', {}, token)).rejects.toMatchObject(signedOut);

    const rowsAfterSweep = async (days) => {
      await removeExpiredRows(server.db, Date.now() + days * DAY);
      return server.db.$count(schema.sessions, eq(schema.sessions.tokenHash, digest(token)));
    };
    expect([await rowsAfterSweep(267), await rowsAfterSweep(269)]).toEqual([1, 0]);
  });
});

test('the database holds no password, token or link, and nothing of a deleted account', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server, 'month');
  const { email, id } = owner.user;
  const bystander = await signUpOwner(server);
  const teacher = await owner.add('teacher');
  const ticket = await server.call('createTicket', { subject: 'Help', message: 'Please' }, owner.token);
  const { deviceKey } = await server.call('requestMagicLink', { email });
  const foundOf = async (texts) => {
    const rows = await everyRow(server.db);
    return texts.filter((text) => rows.includes(text));
  };
  const traces = [email, id, owner.school.id, teacher.id, ticket.id];
  expect(await foundOf([TEST_PASSWORD, owner.token, deviceKey, server.lastLinkFor(email).slice(-43)])).toEqual([]);
  expect(await foundOf(traces)).toEqual(traces);

  await server.call('deleteAccount', {}, owner.token);
  expect(await foundOf(traces)).toEqual([]);
  await expect(owner.add('room')).rejects.toMatchObject({ ...signedOut, accountDeleted: true });
  expect(await bystander.stored(bystander.school.id)).toEqual(bystander.school);
  expect(await server.call('listSchools', {}, (await server.signUp(email)).token)).toMatchObject({ schools: [] });
});

test('writes that meet the deletion of their account leave nothing behind', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server, 'month');
  const writes = () => [
    ...Array.from({ length: 5 }, () => owner.add('class')),
    server.call('createTicket', { subject: 'Help', message: 'Please' }, owner.token),
    server.call('verifyReceipt', { store: 'local', plan: 'year' }, owner.token),
  ];
  const results = await Promise.allSettled([...writes(), server.call('deleteAccount', {}, owner.token), ...writes()]);
  expect(results.filter(({ reason }) => reason?.status >= 500)).toEqual([]);
  expect(await everyRow(server.db)).not.toContain(owner.user.id);
});
