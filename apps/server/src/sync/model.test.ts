import { packLessons } from '@school-timetable/api';
import { expect, test } from 'vitest';

import { at, LATER_FIELDS, sample, SAMPLE_WEEK, sampleLesson, signUpOwner } from '../testing';
import { startTestServer } from '../testing/suite';

const newOwner = async (plan?) => signUpOwner(await startTestServer(), plan);

test.each(Object.entries(LATER_FIELDS))(
  "a %s's later fields are stored, and kept by a program that has not heard of them",
  async (type, fields) => {
    const owner = await newOwner('month');
    const home = type === 'school' ? { id: owner.school.id } : { schoolId: owner.school.id };
    const plain = sample(type, home);
    await owner.put(type, { ...plain, ...fields, updatedAt: at(1) });
    expect(await owner.stored(plain.id)).toMatchObject(fields);

    const write = { ...plain, updatedAt: at(2) };
    expect(await owner.put(type, write)).toMatchObject({ ...write, ...fields });
    expect(await owner.put(type, write)).toEqual(await owner.stored(plain.id));
  },
);

test('a plain write clears a later field by naming it, and is refused if what it keeps no longer fits', async () => {
  const owner = await newOwner();
  const { longLessons, ...course } = await owner.add('requirement', { longLessons: [2], togetherId: 'options' });
  const shorter = { ...course, weeklyHours: 1, togetherId: null, updatedAt: at(1) };
  await expect(owner.put('requirement', shorter)).rejects.toMatchObject({ status: 400, field: 'longLessons' });
  expect(await owner.put('requirement', { ...shorter, longLessons: [] })).toEqual({ ...shorter, longLessons: [] });
});

test('such a program can unlock a version whose week has later fields', async () => {
  const owner = await newOwner();
  const week = { ...SAMPLE_WEEK, ...LATER_FIELDS.school };
  const locked = await owner.add('version', { week, status: 'locked', statusBeforeLock: 'edited' });
  const unlock = { ...locked, week: SAMPLE_WEEK, status: 'edited', updatedAt: at(1) };
  expect(await owner.put('version', unlock)).toMatchObject({ status: 'edited', week });
});

test('long lessons, Sundays and lessons without a teacher are stored, listed or packed', async () => {
  const owner = await newOwner('month');
  const lessons = [sampleLesson({ length: 3, day: 6, teacherId: null }), sampleLesson()];
  for (const form of [lessons, packLessons(lessons)]) {
    const version = sample('version', { schoolId: owner.school.id, lessons: form });
    expect(await owner.put('version', version)).toEqual(version);
    expect((await owner.stored(version.id)).lessons).toEqual(packLessons(lessons));
  }
});

test.each([
  ['sharedWith', 'class'],
  ['coTeacherIds', 'teacher'],
])("%s lists only this school's records of its type", async (field, type) => {
  const [owner, stranger] = [await newOwner('month'), await newOwner()];
  const own = await owner.add(type);
  const elsewhere = await owner.add(type, { schoolId: (await owner.add('school')).id });
  for (const { id } of [elsewhere, await stranger.add(type), await owner.add('room')]) {
    await expect(owner.add('requirement', { [field]: [own.id, id] })).rejects.toMatchObject({ status: 400, field });
  }
  await owner.add('requirement', { [field]: [own.id] });
});
