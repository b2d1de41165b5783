import { randomUUID } from 'node:crypto';

import { MAX_WRITES, packLessons } from '@school-timetable/api';
import { describe, expect, test } from 'vitest';

import { at, sample, sampleLesson, sampleSnapshot, signUpOwner, writeOf } from '../testing';
import { startTestServer } from '../testing/suite';

const newOwner = async (plan?) => signUpOwner(await startTestServer(), plan);
const codesOf = (results) => results.map((result) => result.error?.code ?? 'ok');

/** Stores a sample, and gives it with a function that writes on top of it. */
const start = async (owner, type, changes?) => {
  const record = sample(type, changes);
  const [{ revision }] = await owner.write([writeOf(type, record, 0)]);
  const edit = async (fields, base = revision) =>
    (await owner.write([writeOf(type, { ...record, ...fields }, base)]))[0];
  return { record, revision, edit };
};

describe('a write with a base', () => {
  test('is stored if the record is still there, and otherwise gets the record back, whatever its stamp', async () => {
    const owner = await newOwner();
    const { record, revision, edit } = await start(owner, 'room', { updatedAt: at(5) });
    const first = await edit({ name: 'First', updatedAt: at(1) });
    expect(first.revision).toBeGreaterThan(revision);
    expect(first.updatedAt > at(5)).toBe(true);
    expect((await owner.pull()).changes.at(-1)).toMatchObject({ ...first, record: { name: 'First' } });

    const movedOn = { error: { code: 'movedOn', ...first, record: { name: 'First' } } };
    expect(await edit({ name: 'Second', updatedAt: at(9) })).toMatchObject(movedOn);
    expect(await owner.write([{ type: 'room', id: record.id, record: null, base: revision }])).toMatchObject([movedOn]);
    expect(await edit({ name: 'First', updatedAt: at(1) })).toEqual(first);
    const unknown = await owner.write([writeOf('room', sample('room'), revision)]);
    expect(unknown).toMatchObject([{ error: { code: 'movedOn', record: null, revision: 0 } }]);
  });

  test('of many on one base, exactly one stands, with the rest of its group', async () => {
    const owner = await newOwner();
    const { record, revision } = await start(owner, 'room');
    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, i) =>
        owner.write([
          { ...writeOf('requirement', sample('requirement'), 0), group: 'g' },
          { ...writeOf('room', { ...record, name: `R${i}` }, revision), group: 'g' },
        ]),
      ),
    );
    expect(replies.map((results) => codesOf(results).join()).sort()).toEqual([
      ...Array(7).fill('groupRefused,movedOn'),
      'ok,ok',
    ]);
    expect((await owner.pull()).changes).toHaveLength(3);
  });

  test('leaves no stamp in the future, and frees a record that one had frozen', async () => {
    const owner = await newOwner();
    const room = await owner.add('room', { updatedAt: '9999-12-31T23:59:59.999Z' });
    const { revision } = (await owner.pull()).changes.at(-1);
    const [{ updatedAt }] = await owner.write([
      writeOf('room', { ...room, name: 'Thawed', updatedAt: '2999-01-01T00:00:00Z' }, revision),
    ]);
    expect(Math.abs(Date.parse(updatedAt) - Date.now())).toBeLessThan(60_000);
    expect(await owner.stored(room.id)).toMatchObject({ name: 'Thawed', updatedAt });

    const frozen = await owner.add('room', { updatedAt: '9999-12-31T23:59:59.999Z' });
    await owner.remove({ type: 'room', id: frozen.id });
    expect(await owner.stored(frozen.id)).toBeNull();
  });

  test('replaces the record whole, with any fields of a later release, which a plain write keeps', async () => {
    const owner = await newOwner();
    const { record, edit } = await start(owner, 'teacher', { maxDays: 4, later: { list: [1] } });
    await edit({ maxDays: undefined });
    await owner.add('teacher', { id: record.id, updatedAt: at(1), misspelt: true });
    const stored = await owner.stored(record.id);
    expect(stored).toMatchObject({ later: { list: [1] }, updatedAt: at(1) });
    expect(Object.keys(stored).filter((field) => field === 'maxDays' || field === 'misspelt')).toEqual([]);
  });

  test('is refused by a deleted school, unless the call brings the school back', async () => {
    const owner = await newOwner();
    await owner.remove({ type: 'school', id: owner.school.id });
    const room = writeOf('room', sample('room'), 0);
    expect(codesOf(await owner.write([room]))).toEqual(['schoolDeleted']);
    const [{ revision }] = (await owner.pull()).changes;
    expect(codesOf(await owner.write([writeOf('school', owner.school, revision), room]))).toEqual(['ok', 'ok']);
  });

  test('lifts a lock by a new unlockedAt, however early, and by no old one', async () => {
    const owner = await newOwner();
    const { record, revision, edit } = await start(owner, 'version', { status: 'locked', unlockedAt: at(5) });
    const edited = { status: 'edited', lessons: packLessons([sampleLesson()]) };
    const deletion = { type: 'version', id: record.id, record: null, base: revision, unlockedAt: at(5) };
    expect(codesOf([await edit(edited), ...(await owner.write([deletion]))])).toEqual([
      'versionLocked',
      'versionLocked',
    ]);
    expect(codesOf([await edit({ ...edited, unlockedAt: at(-5) })])).toEqual(['ok']);
  });
});

describe("a locked version's snapshot", () => {
  test('is taken once by a version that was locked without one, and goes with the lock', async () => {
    const owner = await newOwner();
    const { record, edit } = await start(owner, 'version', { status: 'locked', statusBeforeLock: 'edited' });
    const snapshot = sampleSnapshot();
    expect(codesOf([await edit({ snapshot, name: 'Renamed' })])).toEqual(['versionLocked']);
    const { revision } = await edit({ snapshot });
    expect(await owner.stored(record.id)).toMatchObject({ status: 'locked', snapshot });
    for (const other of [sampleSnapshot(), undefined]) {
      expect(codesOf([await edit({ snapshot: other }, revision)])).toEqual(['versionLocked']);
    }

    await edit({ snapshot, status: 'draft' }, revision);
    const unlocked = await owner.stored(record.id);
    expect([unlocked.status, unlocked.snapshot]).toEqual(['edited', undefined]);
  });

  test('is checked', async () => {
    const snapshot = { ...sampleSnapshot(), teachers: [{ id: 't', name: 'No code' }] };
    const refused = { status: 400, field: 'snapshot.teachers.0.shortCode' };
    await expect((await newOwner()).add('version', { status: 'locked', snapshot })).rejects.toMatchObject(refused);
  });
});

describe('many writes in one call', () => {
  test('make a school and its records, and only those at fault are refused', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();
    const school = sample('school');
    const classes = Array.from({ length: 7 }, () => writeOf('class', sample('class'), 0));
    const writes = [
      writeOf('school', school, 0),
      ...classes,
      writeOf('room', sample('room', { capacity: -1 }), 0),
      writeOf('requirement', sample('requirement', { teacherId: classes[0].id }), 0),
      writeOf('school', sample('school'), 0),
      { type: 'class', id: randomUUID(), record: null },
    ];
    const { results, revision } = await server.call('writeRecords', { id: school.id, writes }, token);
    expect(codesOf(results)).toEqual([...Array(7).fill('ok'), 'freeLimit', 'invalid', 'invalid', 'invalid', 'ok']);
    expect(results.slice(8, 11).map(({ error }) => error.field)).toEqual(['capacity', 'teacherId', 'id']);
    const page = await server.call('listChanges', { id: school.id }, token);
    expect(page.changes.map((change) => change.revision)).toEqual(results.flatMap((result) => result.revision ?? []));
    expect([page.revision, page.changes.at(-1).revision]).toEqual([revision, revision]);
  });

  test('a deletion and what it takes with it stand or fall together, and a fallen one makes no room', async () => {
    const owner = await newOwner();
    const [version, course] = [await start(owner, 'version'), await start(owner, 'requirement')];
    const deletion = (type, { record, revision }) => ({
      type,
      id: record.id,
      base: revision,
      record: null,
      group: 'g',
    });
    const moved = await course.edit({ weeklyHours: 3 });
    const writes = [deletion('version', version), writeOf('version', sample('version'), 0)];

    const fallen = await owner.write([...writes, deletion('requirement', course)]);
    expect(codesOf(fallen)).toEqual(['groupRefused', 'freeLimit', 'movedOn']);
    expect(await owner.stored(version.record.id)).not.toBeNull();
    const again = [...writes, deletion('requirement', { ...course, ...moved })];
    const stood = await owner.write(again);
    expect(codesOf(stood)).toEqual(['ok', 'ok', 'ok']);
    expect(await owner.write(again)).toEqual(stood);
  });

  test('are refused whole when they are too many, or name a record twice', async () => {
    const owner = await newOwner();
    const room = writeOf('room', sample('room'), 0);
    await expect(owner.write([room, room])).rejects.toMatchObject({ status: 400, field: 'writes.1.id' });
    await expect(owner.write(Array(MAX_WRITES + 1).fill(room))).rejects.toMatchObject({ status: 400, field: 'writes' });
  });
});
