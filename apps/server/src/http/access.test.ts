import { calls, packLessons, SYNCED_TYPES } from '@school-timetable/api';
import { expect, test } from 'vitest';

import { at, sample, sampleLesson, signUpOwner, writeOf } from '../testing';
import { startTestServer } from '../testing/suite';

const OPEN_CALLS = ['health', 'register', 'login', 'requestMagicLink', 'verifyMagicLink'];
const signedInCalls = Object.keys(calls).filter((name) => !OPEN_CALLS.includes(name));

test.each(signedInCalls)('%s is refused with no token, and with one that is unknown or signed out', async (name) => {
  const server = await startTestServer();
  const { token, school } = await signUpOwner(server);
  await server.call('logout', {}, token);
  for (const badToken of [undefined, 'unknown', token]) {
    const refused = { status: 401, code: 'unauthenticated' };
    await expect(server.call(name, { type: 'school', ...school }, badToken)).rejects.toMatchObject(refused);
  }
});

test("no call reads, changes or points at another account's data", async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server, 'year');
  const records = { school: owner.school };
  for (const type of SYNCED_TYPES.slice(1)) records[type] = await owner.add(type);
  const ticket = await server.call('createTicket', { subject: 'Private', message: 'Private' }, owner.token);
  const ownersView = () =>
    Promise.all([
      owner.pull(),
      ...['readAccount', 'readEntitlement'].map((name) => server.call(name, {}, owner.token)),
    ]);
  const before = await ownersView();

  const other = await signUpOwner(server);
  const call = (name, input = {}) => server.call(name, input, other.token);
  const expectRefusal = async (attempt, expected) => {
    const error = await attempt.then(
      () => ({}),
      (refusal) => refusal,
    );
    expect(error).toMatchObject(expected);
    expect(error).not.toHaveProperty('record');
  };
  const missing = { status: 404 };

  // Keyed by call, so that a new call needs its own attempt. Those that end the session come last.
  const attempts = {
    readAccount: async () => expect(await call('readAccount')).toMatchObject(other.user),
    listSchools: async () => expect((await call('listSchools')).schools).toEqual([other.school]),
    readEntitlement: async () => expect((await call('readEntitlement')).isPro).toBe(false),
    verifyReceipt: () => call('verifyReceipt', { store: 'local', plan: 'month', userId: owner.user.id }),
    listChanges: () => expectRefusal(call('listChanges', { id: owner.school.id }), missing),
    createSchool: () => expectRefusal(call('createSchool', { ...owner.school, updatedAt: at(9) }), missing),
    createTicket: () => expectRefusal(call('createTicket', { ...ticket, subject: 'Mine' }), { field: 'id' }),
    putRecord: async () => {
      for (const [type, record] of Object.entries(records)) {
        for (const updatedAt of [at(-9), at(0), at(9)]) {
          await expectRefusal(other.put(type, { ...record, updatedAt }), missing);
          await expectRefusal(other.put(type, { ...record, updatedAt, schoolId: other.school.id }), missing);
        }
        if (type !== 'school')
          await expectRefusal(other.put(type, sample(type, { schoolId: owner.school.id })), missing);
      }
      for (const type of ['class', 'subject', 'teacher', 'room']) {
        await expectRefusal(other.add('requirement', { [`${type}Id`]: records[type].id }), { field: `${type}Id` });
      }
      const lessons = [sampleLesson({ teacherId: records.teacher.id })];
      await expectRefusal(other.add('version', { lessons }), { field: 'lessons' });
      await expectRefusal(other.add('version', { lessons: packLessons(lessons) }), { field: 'lessons' });
      await expectRefusal(other.add('school', { activeVersionId: records.version.id }), { field: 'activeVersionId' });
    },
    writeRecords: async () => {
      const { changes } = before[0];
      const edits = changes.map(({ type, record, revision }) => writeOf(type, record, revision));
      const deletions = edits.map((write) => ({ ...write, record: null }));
      for (const { id } of [owner.school, other.school]) {
        for (const writes of [edits, deletions]) {
          for (const { error } of (await call('writeRecords', { id, writes })).results) {
            expect(error).toEqual({ code: expect.any(String), field: 'id', message: expect.any(String) });
          }
        }
      }
      const additions = [writeOf('room', sample('room'), 0), { type: 'room', id: sample('room').id, record: null }];
      const { results } = await call('writeRecords', { id: owner.school.id, writes: additions });
      expect(results[0]).toMatchObject({ error: { code: 'schoolNotFound' } });
    },
    deleteRecord: async () => {
      for (const [type, { id }] of Object.entries(records)) await expectRefusal(other.remove({ type, id }), missing);
    },
    setPassword: () => call('setPassword', { password: 'another password', email: owner.user.email }),
    logout: async () => server.call('logout', { token: owner.token }, (await server.signUp()).token),
    deleteAccount: () => call('deleteAccount', { id: owner.user.id }),
  };
  expect(Object.keys(attempts).sort()).toEqual([...signedInCalls].sort());
  for (const attempt of Object.values(attempts)) await attempt();
  expect(await ownersView()).toEqual(before);
});
