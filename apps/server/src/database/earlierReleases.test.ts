import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { MIGRATIONS_DIR } from '../migrationsDir';
import { createScratchPostgres, pullSchool, runSql, sample, TEST_PASSWORD } from '../testing';
import { startTestServer } from '../testing/suite';
import { openInMemory } from './embedded';
import { openPostgres } from './postgres';

// A release's dump is never edited. Beside it stands what that release served from it.
const fixture = (name) => readFileSync(new URL(`../../fixtures/${name}`, import.meta.url), 'utf8');

const openDump = async (dump) => {
  if (!process.env.TEST_DATABASE_URL) return openInMemory(MIGRATIONS_DIR, dump);
  const { url, drop } = await createScratchPostgres(process.env.TEST_DATABASE_URL);
  onTestFinished(drop);
  await runSql(url, dump);
  return openPostgres(url, MIGRATIONS_DIR, () => {});
};

test.each(['0.1.0'])('the database of release %s opens whole, and its devices carry on', async (release) => {
  const then = JSON.parse(fixture(`${release}.json`));
  const { db, close } = await openDump(fixture(`${release}.sql`));
  onTestFinished(close);
  const server = await startTestServer({ db, now: () => Date.parse(then.dumpedAt), operatorToken: 'operator' });
  const { token, schoolId, changes } = then;

  expect((await server.call('login', { email: then.user.email, password: TEST_PASSWORD })).user).toEqual(then.user);
  expect(await server.call('readEntitlement', {}, token)).toMatchObject(then.entitlement);
  expect((await pullSchool(server, token, schoolId)).changes).toMatchObject(changes);
  const tickets = await fetch(`${server.url}/operator/tickets`, { headers: { authorization: 'Bearer operator' } });
  expect(await tickets.json()).toMatchObject({ tickets: [then.ticket] });

  const record = await server.call('putRecord', { type: 'room', ...sample('room', { schoolId }) }, token);
  const unseen = [...changes.slice(then.changesBeforeCursor), { record }];
  expect((await pullSchool(server, token, schoolId, then.cursor)).changes).toMatchObject(unseen);
});
