import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { MIGRATIONS_DIR } from '../migrationsDir';
import { eraseDeletedSchools } from '../sync/erasure';
import { bytesOf, ROW_BYTES } from '../sync/recordTable';
import { createScratchPostgres, pullSchool, runSql, sample, TEST_PASSWORD } from '../testing';
import { startTestServer } from '../testing/suite';
import { DAY } from '../time';
import { openInMemory } from './embedded';
import { openPostgres } from './postgres';
import { records, users } from './schema';

// A release's dump is never edited. Beside it stands what that release served from it.
const fixture = (name) => readFileSync(new URL(`../../fixtures/${name}`, import.meta.url), 'utf8');

const openDump = async (dump) => {
  if (!process.env.TEST_DATABASE_URL) return openInMemory(MIGRATIONS_DIR, dump);
  const { url, drop } = await createScratchPostgres(process.env.TEST_DATABASE_URL);
  onTestFinished(drop);
  await runSql(url, dump);
  return openPostgres(url, MIGRATIONS_DIR, () => {});
};

test.each(['0.1.0', '0.2.0'])('the database of release %s opens whole, and its devices carry on', async (release) => {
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

  const [{ bytesUsed }] = await db.select().from(users);
  expect(bytesUsed).toBe((await db.select().from(records)).reduce((sum, row) => sum + bytesOf(row), 0));
  const { revision } = await server.call('listSchools', { seen: then.seen }, token);

  const record = await server.call('putRecord', { type: 'room', ...sample('room', { schoolId }) }, token);
  const unseen = [...changes.slice(then.changesBeforeCursor), { record }];
  expect((await pullSchool(server, token, schoolId, then.cursor)).changes).toMatchObject(unseen);
  await server.call('listSchools', { seen: revision }, token);
  await expect(server.call('listSchools', { seen: revision + 1 }, token)).rejects.toMatchObject({
    keptUntil: revision,
  });
});

test('a school that was deleted under the first release is erased 30 days after the upgrade', async () => {
  const deletion = "UPDATE public.records SET json = NULL WHERE type = 'school';";
  const { db, close } = await openDump(fixture('0.1.0.sql') + deletion);
  onTestFinished(close);
  await eraseDeletedSchools(db, Date.now() + 29 * DAY);
  expect(await db.$count(records)).toBe(9);
  await eraseDeletedSchools(db, Date.now() + 31 * DAY);
  expect(await db.select().from(users)).toMatchObject([{ bytesUsed: ROW_BYTES }]);
  expect(await db.$count(records)).toBe(1);
});
