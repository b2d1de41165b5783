import fc from 'fast-check';
import { expect, test } from 'vitest';

import { away, buildSchool, perfectTimetables } from '../testing';
import { precheck } from './precheck';

test('acceptance 5: a teacher with 12 hours and a maximum of 10 blocks generation', () => {
  const schoolWith = (maxWeeklyHours) =>
    buildSchool({
      rows: [
        ['7A', 'Maths', 'T1', 6],
        ['7B', 'Maths', 'T1', 6],
      ],
      teachers: { T1: { maxWeeklyHours } },
    });
  expect(precheck(schoolWith(10))).toEqual([{ kind: 'teacherOverMaximum', teacherId: 'T1', hours: 12, maximum: 10 }]);
  expect(precheck(schoolWith(12))).toEqual([]);
});

test('a common course counts once for its teacher and once in every class, against the usable slots', () => {
  const data = buildSchool({
    week: { days: [0, 1], lunchPeriod: 3, halfDays: [{ day: 1, lastPeriod: 2 }] },
    rows: [
      [null, 'Assembly', 'T1', 2],
      ['7A', 'Maths', 'T2', 4],
      ['7B', 'Maths', 'T3', 3],
    ],
    teachers: { T1: { maxWeeklyHours: 2 } },
  });
  expect(precheck(data)).toEqual([{ kind: 'classOverCapacity', classId: '7A', hours: 6, capacity: 5 }]);
});

test('unavailable cells count once, and only inside the week', () => {
  const unavailable = [
    { day: 0, period: 1 },
    { day: 0, period: 1 },
    { day: 0, period: 9 },
    { day: 5, period: 1 },
  ];
  const data = buildSchool({
    week: { days: [0] },
    rows: [['7A', 'Maths', 'T1', 4]],
    teachers: { T1: { unavailable } },
  });
  expect(precheck(data)).toEqual([{ kind: 'teacherOverAvailability', teacherId: 'T1', hours: 4, available: 3 }]);
});

test('the daily and days maximum count with the absences', () => {
  const blockersWith = (hours) =>
    precheck(
      buildSchool({
        rows: [['7A', 'Maths', 'T1', hours]],
        teachers: { T1: { maxDailyHours: 3, maxDays: 2, ...away('.... xx.. xxx. xxxx xxx.') } },
      }),
    );
  expect(blockersWith(5)).toEqual([]);
  expect(blockersWith(6)).toEqual([{ kind: 'teacherOverLimits', teacherId: 'T1', hours: 6, available: 5 }]);
});

test('courses that run together count once, against the periods open to the class, and must agree', () => {
  const blockersWith = (hours) =>
    precheck(
      buildSchool({
        week: { days: [0] },
        rows: [
          ['7A', 'French', 'T1', 3, { togetherId: 'languages' }],
          ['7A', 'German', null, hours, { togetherId: 'languages' }],
        ],
        classes: { '7A': away('...x') },
      }),
    );
  expect(blockersWith(3)).toEqual([]);
  expect(blockersWith(2)).toEqual([
    { kind: 'classOverCapacity', classId: '7A', hours: 5, capacity: 3 },
    { kind: 'togetherMismatch', requirementIds: ['q1', 'q0'], field: 'weeklyHours' },
  ]);
});

test('every failure is listed at once', () => {
  const data = buildSchool({
    week: { days: [0] },
    rows: [
      ['7A', 'Maths', 'T1', 5],
      ['7B', 'Maths', 'T2', 5],
    ],
    teachers: { T2: { maxWeeklyHours: 1 } },
  });
  expect(precheck(data).map((blocker) => `${blocker.kind} ${blocker.classId ?? blocker.teacherId}`)).toEqual([
    'classOverCapacity 7A',
    'classOverCapacity 7B',
    'teacherOverAvailability T1',
    'teacherOverMaximum T2',
    'teacherOverAvailability T2',
  ]);
});

test.each([
  ['class', { rows: [] }],
  ['class', { rows: [[null, 'Assembly', 'T1', 1]] }],
  ['requirement', { rows: [], classes: { '7A': {} } }],
])('a school with no %s has nothing to place', (missing, sketch) => {
  expect(precheck(buildSchool(sketch))).toEqual([{ kind: 'nothingToPlace', missing }]);
});

test('a school that has a perfect timetable is never blocked', () => {
  fc.assert(
    fc.property(perfectTimetables(), ({ data }) => void expect(precheck(data)).toEqual([])),
    { seed: 1 },
  );
}, 60_000);
