import { packLessons } from '@school-timetable/api';
import { expect, test } from 'vitest';

import { at, pullSchool, sampleLesson, signUpOwner } from '../testing';
import { startTestServer } from '../testing/suite';

test('a new account has no schools, and a school belongs to whoever made it', async () => {
  const server = await startTestServer();
  expect(await server.call('listSchools', {}, (await server.signUp()).token)).toMatchObject({
    schools: [],
    deleted: [],
  });

  const owner = await signUpOwner(server);
  await owner.put('school', { ...owner.school, ownerId: 'someone else', updatedAt: at(1) });
  const { schools } = await server.call('listSchools', {}, owner.token);
  expect(schools).toEqual([{ ...owner.school, ownerId: owner.user.id, updatedAt: at(1) }]);
});

test("a cursor gives each of the school's later changes once, in its latest state", async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server, 'month');
  const room = await owner.add('room');
  await owner.add('subject');
  const { cursor } = await owner.pull();

  const other = await owner.add('school');
  await owner.add('class', { schoolId: other.id });
  await owner.put('room', { ...room, capacity: 1, updatedAt: at(1) });
  const record = await owner.put('room', { ...room, capacity: 2, updatedAt: at(2) });
  expect((await owner.pull(cursor)).changes).toMatchObject([{ type: 'room', id: room.id, updatedAt: at(2), record }]);
  expect((await pullSchool(server, owner.token, other.id)).changes.map(({ type }) => type)).toEqual([
    'school',
    'class',
  ]);
});

test('other devices learn of a deleted school, and a newer edit brings it back whole', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server);
  const { id } = owner.school;
  const room = await owner.add('room');
  const before = await owner.pull();
  await owner.remove({ type: 'school', id, updatedAt: at(5) });

  const deleted = [{ id, updatedAt: at(5) }];
  expect(await server.call('listSchools', {}, owner.token)).toMatchObject({ schools: [], deleted });
  const gone = await owner.pull(before.cursor);
  expect(gone.changes).toMatchObject([{ type: 'school', ...deleted[0], record: null }]);

  const late = await owner.add('class');
  await owner.put('school', { ...owner.school, updatedAt: at(6) });
  expect((await owner.pull(gone.cursor)).changes.map((change) => change.id)).toEqual([room.id, late.id, id]);
});

test('a cursor from before a backup was restored still gives later changes', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server);
  const restore = await server.backUp(owner.user.id);
  await owner.add('room');
  const { cursor } = await owner.pull();
  await restore();

  const record = await owner.add('class');
  expect((await owner.pull(cursor)).changes).toMatchObject([{ record }]);
});

test('pages end by size', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server, 'month');
  const lessons = packLessons(Array.from({ length: 5000 }, () => sampleLesson()));
  for (let i = 0; i < 3; i++) await owner.add('version', { lessons });
  const first = await server.call('listChanges', { id: owner.school.id }, owner.token);
  expect([first.changes.length, first.more]).toEqual([3, true]);
  expect((await owner.pull(first.cursor)).changes).toMatchObject([{ record: { lessons } }]);
});

test('a reader that follows ten writers misses nothing, and pages end at 1,000 records', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server);
  const written = new Map([[owner.school.id, at(0)]]);
  const write = async () => {
    for (let i = 0; i < 101; i++) {
      const record = await owner.add('requirement');
      const updatedAt =
        i % 10 === 0 ? (await owner.put('requirement', { ...record, updatedAt: at(1) })).updatedAt : at(0);
      written.set(record.id, updatedAt);
    }
  };
  let isWriting = true;
  const writing = Promise.all(Array.from({ length: 10 }, write)).finally(() => (isWriting = false));

  const seen = new Map();
  let cursor = '';
  const catchUp = async () => {
    const pulled = await owner.pull(cursor);
    for (const { id, updatedAt } of pulled.changes) seen.set(id, updatedAt);
    cursor = pulled.cursor;
  };
  while (isWriting) await catchUp();
  await writing;
  await catchUp();
  expect(seen).toEqual(written);

  const first = await server.call('listChanges', { id: owner.school.id }, owner.token);
  expect([first.changes.length, first.more]).toEqual([1000, true]);
  expect((await owner.pull(first.cursor)).changes).toHaveLength(11);
});
