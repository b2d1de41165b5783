import { dataWithIds, schoolDataSchema, versionWithIds, weekOf } from '@school-timetable/timetable';
import { damagedTimetables, madeUpSchool } from '@school-timetable/timetable/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { imported } from '../testing';
import { writeBackup } from './writeBackup';

const EMPTY = {
  data: {
    school: { ...madeUpSchool({ classes: 1, seed: 1 }).school, name: 'New' },
    classes: [],
    teachers: [],
    subjects: [],
    rooms: [],
    requirements: [],
  },
  versions: [],
  activeVersionId: null,
};

const versionOf = ({ data, lessons }, place, isLocked) => ({
  id: `v${place}`,
  name: `Version "${place}" 🗓`,
  createdAt: `2030-09-0${place + 1}T08:00:00.000Z`,
  status: isLocked ? 'locked' : 'edited',
  statusBeforeLock: isLocked ? 'generated' : null,
  week: weekOf(data.school),
  score: 90,
  report: {
    unplaced: [{ requirementId: 'deleted', reason: 'noSlot' }],
    gaps: 1,
    overCap: data.teachers.slice(0, 1).map(({ id }) => id),
  },
  lessons,
  ...(isLocked && { snapshot: schoolDataSchema.parse(data) }),
});

// The other versions are of other schools, so they name records that are gone.
const backups = fc
  .tuple(damagedTimetables(), fc.array(fc.tuple(damagedTimetables(), fc.boolean()), { maxLength: 2 }))
  .map(([own, others]) => ({
    data: schoolDataSchema.parse(own.data),
    versions: [[own, false], ...others].map(([timetable, isLocked], place) => versionOf(timetable, place, isLocked)),
    activeVersionId: `v${others.length}`,
  }));

it('a backup is a school file, restores to an equal school, and adds nothing the second time', () => {
  fc.assert(
    fc.property(backups, (backup) => {
      const file = writeBackup(backup);
      expect(schoolDataSchema.parse(JSON.parse(Buffer.from(file)))).toEqual(backup.data);

      const newId = (type, id) => `new ${type} ${id}`;
      const { faults, outcome } = imported(file, { into: EMPTY, newId });
      expect(faults).toEqual([]);
      expect(outcome.result).toEqual({
        data: dataWithIds(backup.data, newId),
        versions: backup.versions.map((version) => versionWithIds(version, newId)),
        activeVersionId: newId('version', backup.activeVersionId),
      });
      expect(imported(file, { into: EMPTY, newId: (_, id) => id }).outcome.result).toEqual(backup);

      const again = imported(file, { into: outcome.result }).outcome;
      expect([again.school, again.newVersions, Object.values(again.changes).flat()]).toEqual([null, [], []]);
    }),
    { seed: 1, numRuns: 100 },
  );
}, 60_000);

const data = schoolDataSchema.parse(madeUpSchool({ classes: 2, seed: 1 }));
const lesson = {
  requirementId: data.requirements[0].id,
  classId: null,
  teacherId: null,
  roomId: null,
  day: 0,
  period: 1,
  manual: false,
};
const backup = { data, versions: [versionOf({ data, lessons: [lesson] }, 0, false)], activeVersionId: 'v0' };

it('restoring undoes edits to records, and stands beside a version that was edited since', () => {
  const [teacher, ...others] = data.teachers;
  const versions = [{ ...backup.versions[0], lessons: [{ ...lesson, day: 1 }] }];
  const into = { ...backup, data: { ...data, teachers: [{ ...teacher, maxDays: 2 }, ...others] }, versions };
  const { result } = imported(writeBackup(backup), { into }).outcome;
  expect(result.data).toEqual(data);
  expect(result.versions.map(({ lessons }) => lessons[0].day)).toEqual([0, 1]);
  expect(result.activeVersionId).toBe('v0');
  expect(imported(writeBackup(backup), { into: EMPTY, leavesVersions: true }).outcome.result).toMatchObject({
    versions: [],
    activeVersionId: null,
  });
});

it('a name that two devices each gave is told apart, so that the backup opens', () => {
  const twin = { ...data.classes[0], id: 'twin' };
  const restored = imported(writeBackup({ ...backup, data: { ...data, classes: [...data.classes, twin] } }));
  expect(restored.data.classes.at(-1).name).toBe(`${twin.name} (2)`);
});

it.each([
  [{ teachers: [{ ...data.teachers[0], maxWeeklyHours: 99 }] }, 'teachers[0].maxWeeklyHours must be at most'],
  [{ teachers: [{ ...data.teachers[0], name: ' ' }] }, 'teachers[0].name is missing or empty'],
  [{ teachers: [{ ...data.teachers[0], name: 'x'.repeat(500) }] }, 'teachers[0].name is longer than the limit'],
  [{ teachers: undefined }, 'teachers is missing'],
  [{ teachers: 3 }, 'teachers holds the wrong kind of value'],
  [{ classes: [...data.classes, data.classes[0]] }, 'classes[2].id is the same as that of an earlier record'],
  [{ school: { ...data.school, startTime: '23:00' } }, 'does not agree with the rest of its week'],
  [{ subjects: [] }, 'requirements[0].subjectId points at a record that is not in the file'],
  [{ versions: [{ ...backup.versions[0], lessons: [{ ...lesson, day: 9 }] }] }, 'versions[0].lessons[0].day'],
  [{ versionsFormat: 2 }, 'newer release'],
])('names the fault in %#', (fields, cause) =>
  expect(imported(JSON.stringify({ ...data, ...fields })).faults).toEqual([expect.stringContaining(cause)]),
);

it('refuses a backup that was cut short', () =>
  expect(imported(writeBackup(backup).subarray(0, 500)).faults).toEqual([expect.stringContaining('cut short')]));
