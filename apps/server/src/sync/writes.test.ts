import { randomUUID } from 'node:crypto';

import { FREE_LIMITS, MAX_VERSIONS, SYNCED_TYPES } from '@school-timetable/api';
import { describe, expect, test } from 'vitest';

import { at, sample, signUpOwner } from '../testing';
import { startTestServer } from '../testing/suite';
import { DAY } from '../time';

const newOwner = async (plan?) => signUpOwner(await startTestServer(), plan);
const times = (count, act) => Promise.allSettled(Array.from({ length: count }, act));
const codesOf = (results) => results.map((result) => result.reason?.code ?? 'ok').sort();

describe('last write wins', () => {
  test.each(SYNCED_TYPES)('a %s is stored, repeated harmlessly, and kept against older writes', async (type) => {
    const owner = await newOwner();
    const first = type === 'school' ? owner.school : await owner.add(type);
    const change = (second, number) => ({
      ...first,
      updatedAt: at(second),
      ...(type === 'requirement' ? { weeklyHours: number } : { name: `Name ${number}` }),
    });
    expect(await owner.stored(first.id)).toEqual(first);

    expect(await owner.put(type, change(5, 5))).toEqual(change(5, 5));
    const { cursor } = await owner.pull();
    expect(await owner.put(type, change(5, 5))).toEqual(change(5, 5));
    const lost = { status: 409, code: 'staleWrite', record: change(5, 5), updatedAt: at(5) };
    await expect(owner.put(type, change(4, 4))).rejects.toMatchObject(lost);
    await expect(owner.put(type, change(5, 6))).rejects.toMatchObject(lost);
    await expect(owner.remove({ type, id: first.id, updatedAt: at(5) })).rejects.toMatchObject(lost);
    expect(await owner.pull(cursor)).toEqual({ changes: [], cursor });
  });

  test('a deletion is timed: it beats older edits, repeats harmlessly and loses to newer ones', async () => {
    const owner = await newOwner();
    const room = await owner.add('room');
    const deletion = { type: 'room', id: room.id, updatedAt: at(5) };
    await owner.remove(deletion);
    await owner.remove(deletion);
    await owner.remove({ ...deletion, updatedAt: at(2) });
    expect((await owner.pull()).changes.at(-1)).toMatchObject({ ...deletion, record: null });

    const lost = { code: 'staleWrite', record: null, updatedAt: at(5) };
    await expect(owner.put('room', { ...room, updatedAt: at(4) })).rejects.toMatchObject(lost);
    await owner.put('room', { ...room, updatedAt: at(6) });
    expect(await owner.stored(room.id)).toEqual({ ...room, updatedAt: at(6) });
  });

  test('a deletion that overtakes the creation still stands', async () => {
    const owner = await newOwner();
    const id = randomUUID();
    await owner.remove({ type: 'class', id, updatedAt: at(5) });
    await expect(owner.add('class', { id })).rejects.toMatchObject({ code: 'staleWrite', record: null });
    const later = await owner.add('class', { id, updatedAt: at(6) });
    expect(await owner.stored(id)).toEqual(later);
  });

  test('stamps from wrong clocks and other zones compare as instants', async () => {
    const owner = await newOwner();
    const room = await owner.add('room', { updatedAt: '1970-01-01T00:00:00Z' });
    const stored = await owner.put('room', { ...room, updatedAt: '2099-01-01T10:00:00+02:00' });
    expect(stored.updatedAt).toBe('2099-01-01T08:00:00.000Z');
    await owner.put('room', { ...room, updatedAt: '2099-01-01T09:00:00Z' });
    await owner.remove({ type: 'room', id: room.id });
    expect((await owner.pull()).changes.at(-1)).toMatchObject({ record: null, updatedAt: '2099-01-01T09:00:00.001Z' });
  });

  test('of many writes at once, the latest stands', async () => {
    const owner = await newOwner();
    const id = randomUUID();
    const results = await times(20, (_, i) => owner.add('room', { id, name: `R${i}`, updatedAt: at((i * 7) % 20) }));
    expect(codesOf(results).filter((code) => code !== 'ok' && code !== 'staleWrite')).toEqual([]);
    expect(await owner.stored(id)).toMatchObject({ name: 'R17', updatedAt: at(19) });
  });
});

describe('what offline devices produce', () => {
  test('records may point at ones that are deleted or still to come, and may share a name', async () => {
    const owner = await newOwner();
    const teacher = await owner.add('teacher');
    await owner.remove({ type: 'teacher', id: teacher.id });
    const requirement = await owner.add('requirement', { teacherId: teacher.id });
    await owner.add('class', { id: requirement.classId });
    await owner.add('class');
    await owner.put('school', { ...owner.school, activeVersionId: randomUUID(), updatedAt: at(1) });
    const names = (await owner.pull()).changes.filter(({ type }) => type === 'class').map(({ record }) => record.name);
    expect(names).toEqual(['7A', '7A']);
    expect(await owner.stored(requirement.id)).toEqual(requirement);
  });

  test('a record waits for its school', async () => {
    const owner = await newOwner('month');
    const school = sample('school');
    const refused = { status: 404, code: 'schoolNotFound', field: 'schoolId' };
    await expect(owner.add('class', { schoolId: school.id })).rejects.toMatchObject(refused);
    await owner.put('school', school);
    await owner.add('class', { schoolId: school.id });
  });

  test('a record keeps its type and its school, and points only inside that school', async () => {
    const owner = await newOwner('month');
    const other = await owner.add('school');
    const room = await owner.add('room');
    await expect(owner.add('class', { id: room.id })).rejects.toMatchObject({ code: 'invalid', field: 'id' });
    const moved = { ...room, schoolId: other.id, updatedAt: at(1) };
    await expect(owner.put('room', moved)).rejects.toMatchObject({ code: 'invalid', field: 'schoolId' });
    const borrowing = owner.add('requirement', { schoolId: other.id, roomId: room.id });
    await expect(borrowing).rejects.toMatchObject({ code: 'invalid', field: 'roomId' });
  });

  test('a field points at a record of its own type', async () => {
    const owner = await newOwner('month');
    const room = await owner.add('room');
    for (const teacherId of [room.id, room.schoolId]) {
      await expect(owner.add('requirement', { teacherId })).rejects.toMatchObject({ status: 400, field: 'teacherId' });
    }
    expect(await owner.add('requirement', { roomId: room.id })).toMatchObject({ roomId: room.id });
  });

  test('text in any script comes back as it went', async () => {
    const owner = await newOwner();
    const teacher = await owner.add('teacher', { name: `معلم 老师 🎓 "'); drop table records; \\ \u0001 \ud800` });
    expect(await owner.stored(teacher.id)).toEqual(teacher);
  });
});

describe('limits', () => {
  test.each(Object.entries(FREE_LIMITS))(
    'free use stops a %s at %i, also when they come at once',
    async (type, limit) => {
      const owner = await newOwner();
      const room = type === 'school' ? 0 : limit;
      const results = await times(room + 4, () => owner.add(type));
      expect(codesOf(results)).toEqual([...Array(4).fill('freeLimit'), ...Array(room).fill('ok')]);
      expect(results.find(({ reason }) => reason).reason).toMatchObject({ status: 403, limit });
    },
  );

  test('a deletion makes room, and bringing a record back needs room', async () => {
    const owner = await newOwner();
    const first = await owner.add('version');
    await owner.remove({ type: 'version', id: first.id, updatedAt: at(1) });
    await owner.add('version');
    await expect(owner.put('version', { ...first, updatedAt: at(2) })).rejects.toMatchObject({ code: 'freeLimit' });
  });

  test('Pro has no cap but 20 versions a school', async () => {
    const owner = await newOwner('year');
    expect(codesOf(await times(30, () => owner.add('class')))).toEqual(Array(30).fill('ok'));
    const results = await times(MAX_VERSIONS + 2, () => owner.add('version'));
    expect(codesOf(results)).toEqual([...Array(20).fill('ok'), 'versionLimit', 'versionLimit']);
    await owner.add('version', { schoolId: (await owner.add('school')).id });
  });

  test('after Pro, everything stays and can be edited, and only adding is refused, from 7 days on', async () => {
    const server = await startTestServer();
    const owner = await signUpOwner(server, 'month');
    const [{ value: first }] = await times(8, () => owner.add('class'));
    server.passTime(36 * DAY);
    expect(await server.call('readEntitlement', {}, owner.token)).toMatchObject({ isPro: false });
    await owner.add('class');
    server.passTime(2 * DAY);
    await owner.put('class', { ...first, name: '8B', updatedAt: at(1) });
    await expect(owner.add('class')).rejects.toMatchObject({ code: 'freeLimit' });
    expect((await owner.pull()).changes).toHaveLength(10);
  });
});
