import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { pastRevisions, users } from '../database/schema';
import { sample, signUpOwner, writeOf } from '../testing';
import { startTestServer } from '../testing/suite';
import { DAY } from '../time';
import { REVISIONS_KEPT } from './history';

const callsWith = (server, { token, school: { id } }, seen) => [
  () => server.call('listSchools', { seen }, token),
  () => server.call('listChanges', { id, seen }, token),
  () => server.call('writeRecords', { id, seen, writes: [writeOf('requirement', sample('requirement'), 0)] }, token),
];

const revisionOf = async (server, { token }) => (await server.call('listSchools', {}, token)).revision;

test("replies give the server's time", async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server);
  server.passTime(DAY);
  for (const call of callsWith(server, owner)) {
    expect(Math.abs(Date.parse((await call()).now) - Date.now() - DAY)).toBeLessThan(60_000);
  }
});

test('a device learns how much a restore lost, also once others have written since', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server);
  const early = await revisionOf(server, owner);
  await owner.add('room');
  const keptUntil = await revisionOf(server, owner);
  const restore = await server.backUp(owner.user.id);
  await owner.add('class');
  const seen = await revisionOf(server, owner);
  await restore();

  for (let writesSince = 0; writesSince < 2; writesSince++) {
    for (const call of callsWith(server, owner, seen)) {
      await expect(call()).rejects.toMatchObject({ status: 409, code: 'historyLost', keptUntil });
    }
    await owner.add('teacher');
  }
  expect((await owner.pull()).changes.map(({ type }) => type)).toEqual(['school', 'room', 'teacher', 'teacher']);
  for (const kept of [early, keptUntil]) for (const call of callsWith(server, owner, kept)) await call();
});

test('a restore to before the first write is seen, in place of a missing school', async () => {
  const server = await startTestServer();
  const { token, user } = await server.signUp();
  const restore = await server.backUp(user.id);
  const owner = { token, school: await server.call('createSchool', sample('school'), token) };
  const seen = await revisionOf(server, owner);
  await restore();
  await server.call('createSchool', sample('school'), token);
  for (const call of callsWith(server, owner, seen)) await expect(call()).rejects.toMatchObject({ keptUntil: 0 });
});

test('the history is bounded, and a revision older than it is not taken for lost', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server);
  const seen = await revisionOf(server, owner);
  await server.db.update(users).set({ writeCount: REVISIONS_KEPT }).where(eq(users.id, owner.user.id));
  await owner.add('room');
  expect(await server.db.$count(pastRevisions, eq(pastRevisions.userId, owner.user.id))).toBe(1);
  for (const call of callsWith(server, owner, seen)) await call();
});
