import { writeBackup } from '@school-timetable/exchange';
import { fetFile, imported, rule } from '@school-timetable/exchange/testing';
import { startStandIn } from '@school-timetable/server/testing';
import { inspect, weekOf } from '@school-timetable/timetable';
import { perfectTimetables } from '@school-timetable/timetable/testing';
import fc from 'fast-check';
import { v7 as uuid } from 'uuid';
import { afterAll, expect, test } from 'vitest';

import { newUser, problemFrom } from '../infrastructures/testing/samples';
import { createImports } from './createImports';
import { versionDataOf } from './views/versionData';

const server = await startStandIn();
afterAll(server.close);

const withSchool = async (plan?) => {
  const { app } = await newUser(server.url, plan);
  await app.schools.create('Empty');
  const backup = () => {
    const { data, versions, activeVersion } = app.read().open;
    return { data, versions, activeVersionId: activeVersion?.id ?? null };
  };
  const preview = (content) => imported(content, { into: backup(), newId: () => uuid() }).outcome;
  const apply = (content) => createImports(app, uuid).apply(preview(content), backup().data.school);
  return { app, backup, preview, apply };
};

const versionOf = (data, lessons, fields?) => ({
  id: 'v',
  name: 'Handed out',
  createdAt: '2030-09-01T08:00:00.000Z',
  status: 'generated',
  statusBeforeLock: null,
  week: weekOf(data.school),
  score: 100,
  report: { unplaced: [], gaps: 0, overCap: [] },
  lessons,
  ...fields,
});

const sheetOf = (classes) =>
  ['Class,Subject,Teacher,Hours', ...Array.from({ length: classes }, (_, i) => `C${i},Art,AR1,1`)].join('\n');

test('a restored backup is stored and synced whole, with its locked version', async () => {
  const { app, backup, preview, apply } = await withSchool('pro');
  const restores = fc.asyncProperty(perfectTimetables(), async ({ data, lessons }) => {
    const locked = versionOf(data, lessons, { status: 'locked', statusBeforeLock: 'edited', snapshot: data });
    const file = writeBackup({ data, versions: [locked], activeVersionId: 'v' });
    await app.schools.create('Empty');
    await apply(file);
    await app.sync.now();

    const { activeVersion, data: stored } = app.read().open;
    expect(activeVersion).toMatchObject({ name: 'Handed out', status: 'locked' });
    expect(versionDataOf(activeVersion, stored).differs).toBe(false);
    expect(inspect(stored, activeVersion.lessons).score).toBe(100);
    for (const again of [preview(file), preview(writeBackup(backup()))]) {
      expect([again.school, again.newVersions, Object.values(again.changes).flat()]).toEqual([null, [], []]);
    }
  });
  await fc.assert(restores, { seed: 1, numRuns: 15 });
}, 120_000);

test('what a file no longer has is cleared from the week and from a record', async () => {
  const { backup, apply } = await withSchool();
  const activities = [{ Students: '7A', Subject: 'Art', Teacher: 'AR1' }];
  await apply(
    fetFile({ activities, days: ['Sun', 'Mon'], rules: [rule('TeachersMaxDaysPerWeek', { Max_Days_Per_Week: 1 })] }),
  );
  expect(backup().data).toMatchObject({ school: { firstDay: 6 }, teachers: [{ maxDays: 1 }] });
  await apply(fetFile({ activities }));
  expect([backup().data.school.firstDay, backup().data.teachers[0].maxDays]).toEqual([undefined, undefined]);
});

test('past a free limit, nothing is imported', async () => {
  const { backup, apply } = await withSchool('free');
  expect(await problemFrom(apply(sheetOf(7)))).toEqual({ kind: 'limit', limit: 'class' });
  expect(backup().data.teachers).toEqual([]);

  await apply(sheetOf(6));
  const { data } = backup();
  const versions = [versionOf(data, []), versionOf(data, [], { id: 'w' })];
  expect(await problemFrom(apply(writeBackup({ data, versions, activeVersionId: null })))).toEqual({
    kind: 'limit',
    limit: 'version',
  });
  expect(backup().versions).toEqual([]);
});
