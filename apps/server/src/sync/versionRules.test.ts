import { randomUUID } from 'node:crypto';

import { packLessons } from '@school-timetable/api';
import { describe, expect, test } from 'vitest';

import { at, SAMPLE_WEEK, sampleLesson, signUpOwner } from '../testing';
import { startTestServer } from '../testing/suite';

const otherLessons = packLessons([sampleLesson({ period: 2, manual: true })]);

const withLockedVersion = async () => {
  const owner = await signUpOwner(await startTestServer());
  const open = await owner.add('version');
  const locked = { ...open, status: 'locked', statusBeforeLock: 'generated', updatedAt: at(10) };
  await owner.put('version', locked);
  return { owner, open, locked, refused: { status: 409, code: 'versionLocked', record: locked, updatedAt: at(10) } };
};

describe('a locked version', () => {
  test('is not edited, renamed, replaced or deleted, even by a later write', async () => {
    const { owner, open, locked, refused } = await withLockedVersion();
    for (const write of [
      { ...locked, name: 'Renamed' },
      { ...locked, lessons: otherLessons },
      { ...open, status: 'edited', lessons: otherLessons },
      { ...open, name: 'Renamed' },
      { ...open, week: { ...SAMPLE_WEEK, lunchPeriod: 3 } },
      { ...open, lessons: otherLessons, unlockedAt: at(9) },
    ]) {
      await expect(owner.put('version', { ...write, updatedAt: at(20) })).rejects.toMatchObject(refused);
    }
    await expect(owner.remove({ type: 'version', id: open.id })).rejects.toMatchObject(refused);
    await expect(owner.remove({ type: 'version', id: open.id, unlockedAt: at(9) })).rejects.toMatchObject(refused);
    expect(await owner.put('version', locked)).toEqual(locked);
  });

  test('is unlocked without Pro, to the status from before', async () => {
    const { owner, open } = await withLockedVersion();
    await owner.put('version', { ...open, status: 'draft', score: 1, updatedAt: at(20) });
    expect(await owner.stored(open.id)).toEqual({ ...open, updatedAt: at(20) });
  });

  test.each([
    ['an edit', { status: 'edited' }],
    ['an edit and a new lock', { status: 'locked', statusBeforeLock: 'edited' }],
  ])('takes an unlock that was queued together with %s', async (_, status) => {
    const { owner, open } = await withLockedVersion();
    const write = { ...open, ...status, lessons: otherLessons, unlockedAt: at(11), updatedAt: at(20) };
    await owner.put('version', write);
    await owner.put('version', write);
    expect(await owner.stored(open.id)).toEqual(write);
  });

  test('takes an unlock that was queued together with a deletion', async () => {
    const { owner, open } = await withLockedVersion();
    await owner.remove({ type: 'version', id: open.id, unlockedAt: at(11), updatedAt: at(12) });
    expect(await owner.stored(open.id)).toBeNull();
  });

  test('may come from an edit and a lock in one write', async () => {
    const owner = await signUpOwner(await startTestServer());
    const open = await owner.add('version');
    const write = { ...open, lessons: otherLessons, status: 'locked', statusBeforeLock: 'edited', updatedAt: at(1) };
    expect(await owner.put('version', write)).toEqual(write);
  });
});

test('a version with a plain list of lessons and no more than its basic fields goes through its whole life', async () => {
  const owner = await signUpOwner(await startTestServer());
  const id = randomUUID();
  const lesson = sampleLesson();
  const version = {
    id,
    schoolId: owner.school.id,
    name: 'First',
    createdAt: at(0),
    score: 90,
    status: 'edited',
    report: { unplaced: [{ requirementId: randomUUID(), reason: 'No free slot' }], gaps: 1, overCap: ['Teacher 4'] },
    lessons: [{ id: randomUUID(), versionId: id, ...lesson }],
    updatedAt: at(0),
  };
  expect(await owner.put('version', version)).toMatchObject({ ...version, week: SAMPLE_WEEK });
  expect(await owner.stored(id)).toMatchObject({ lessons: packLessons([lesson]) });

  await owner.put('school', { ...owner.school, lunchPeriod: 3, updatedAt: at(1) });
  const locked = { ...version, status: 'locked', updatedAt: at(2) };
  await owner.put('version', locked);
  expect(await owner.put('version', locked)).toMatchObject({ statusBeforeLock: 'edited', week: SAMPLE_WEEK });
  await owner.put('version', { ...version, updatedAt: at(3) });
  expect(await owner.put('version', { ...version, updatedAt: at(3) })).toMatchObject({ status: 'edited' });

  const regenerated = await owner.put('version', { ...version, lessons: [sampleLesson()], updatedAt: at(4) });
  expect(regenerated.week).toEqual({ ...SAMPLE_WEEK, lunchPeriod: 3 });
});
