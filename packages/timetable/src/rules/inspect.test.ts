import { describe, expect, test } from 'vitest';

import { away, buildLesson, buildSchool, madeUpTimetable } from '../testing';
import { inspect } from './inspect';

const data = buildSchool({
  week: { days: [0, 1, 2], periodsPerDay: 5, lunchPeriod: 3, halfDays: [{ day: 2, lastPeriod: 2 }] },
  rows: [
    ['A', 'Maths', 'T1', 3],
    ['B', 'Maths', 'T1', 2],
    ['A', 'Science', 'T2', 1],
    ['B', 'Art', 'T3', 1, 'Studio'],
    [null, 'Assembly', 'T4', 2],
    ['B', 'Science', 'T5', 1],
  ],
  classes: { A: { studentCount: 30 } },
  teachers: { T1: { maxWeeklyHours: 4 }, T2: { unavailable: [{ day: 1, period: 1 }] } },
  subjects: { Science: { requiresRoomType: 'lab' } },
  rooms: { Lab: { roomType: 'Lab', capacity: 24 } },
});
const at = (id, day, period, changes?) => buildLesson(data, id, day, period, changes);
const inLab = { roomId: 'Lab' };

describe('conflicts', () => {
  const innocent = at('q3', 2, 1);

  test.each([
    [{ kind: 'teacherClash', teacherId: 'T1' }, [at('q0', 0, 1), at('q1', 0, 1)], 1],
    [{ kind: 'classClash', classId: 'A' }, [at('q0', 0, 1), at('q2', 0, 1, inLab)], 1],
    [{ kind: 'classClash', classId: 'A' }, [at('q4', 0, 1), at('q0', 0, 1)], 1],
    [{ kind: 'roomClash', roomId: 'Lab' }, [at('q2', 0, 1, inLab), at('q5', 0, 1, inLab)], 1],
    [{ kind: 'teacherUnavailable', teacherId: 'T2' }, [at('q2', 1, 1, inLab)], 0],
    [{ kind: 'lunch', cell: { day: 0, period: 3 } }, [at('q0', 0, 3)], 0],
    [{ kind: 'pastHalfDay' }, [at('q0', 2, 4)], 0],
    [{ kind: 'outsideWeek' }, [at('q0', 4, 1)], 0],
    [{ kind: 'outsideWeek' }, [at('q0', 0, 14)], 0],
    [{ kind: 'roomMissing', roomType: 'lab' }, [at('q2', 0, 1)], 0],
    [{ kind: 'wrongRoomType', roomId: 'Studio', roomType: 'lab' }, [at('q2', 0, 1, { roomId: 'Studio' })], 0],
    [{ kind: 'roomDeleted' }, [at('q2', 0, 1, { roomId: 'gone' })], 0],
    [{ kind: 'requirementDeleted' }, [at('q0', 0, 1, { requirementId: 'gone' })], 0],
    [{ kind: 'teacherChanged', teacherId: 'T1' }, [at('q0', 0, 1, { teacherId: 'gone' })], 0],
    [{ kind: 'classChanged', classId: 'A' }, [at('q0', 0, 1, { classId: 'B' })], 0],
    [{ kind: 'tooManyLessons', hours: 2, required: 1, cell: null }, [at('q2', 0, 1, inLab), at('q2', 0, 2, inLab)], 1],
    [
      { kind: 'teacherOverMaximum', teacherId: 'T1', hours: 5, maximum: 4, cell: null },
      [at('q0', 0, 1), at('q0', 0, 2), at('q0', 1, 1), at('q1', 1, 2), at('q1', 0, 4)],
      5,
    ],
  ])('%j', (breach, guilty, counted) => {
    const { conflicts, conflictsOfLesson, placed } = inspect(data, [...guilty, innocent]);
    expect(conflicts).toMatchObject([{ ...breach, lessons: guilty.map((_, i) => i) }]);
    expect(conflictsOfLesson.has(guilty.length)).toBe(false);
    expect(placed).toBe(counted + 1);
  });

  test('a lesson outside the room that its requirement now names', () => {
    expect(inspect(data, [at('q3', 0, 1, inLab)]).conflicts).toMatchObject([{ kind: 'roomChanged', roomId: 'Studio' }]);
  });

  test('common courses in one cell are one class clash, however many classes there are', () => {
    expect(inspect(data, [at('q4', 0, 1), at('q4', 0, 1)]).conflicts).toMatchObject([
      { kind: 'classClash', classId: null, classIds: ['A', 'B'] },
      { kind: 'teacherClash' },
    ]);
  });

  test('the record at fault comes first, then the requirements', () => {
    expect(inspect(data, [at('q0', 0, 1), at('q1', 0, 1)]).conflicts[0]!.records).toEqual([
      { type: 'teacher', id: 'T1' },
      { type: 'requirement', id: 'q0' },
      { type: 'requirement', id: 'q1' },
    ]);
  });

  test('a lesson that does not count leaves its cell to the next', () => {
    const { uncounted, unplaced } = inspect(data, [at('q2', 0, 1), at('q0', 0, 1), at('q1', 0, 1)]);
    expect(uncounted).toEqual([0, 2]);
    expect(unplaced).toContainEqual({ requirementId: 'q1', hours: 2, missing: 1 });
  });
});

describe('conflicts of the optional parts', () => {
  const school = buildSchool({
    week: { days: [0, 1, 2], periodsPerDay: 6, lunchPeriod: 4, breaksAfter: [2] },
    rows: [
      ['A', 'Maths', 'T1', 4, { longLessons: [2] }],
      ['A', 'French', 'T2', 1, { togetherId: 'x', sharedWith: ['B'] }],
      ['A', 'German', 'T3', 1, { togetherId: 'x', sharedWith: ['B'], coTeacherIds: ['T4'] }],
      ['B', 'Sport', 'T5', 1, { roomId: 'Gym', ...away('. . .x') }],
      [null, 'Meeting', 'T4', 1, { isCommon: false, fixed: [{ day: 0, period: 1 }] }],
      ['C', 'Study', null, 3],
      ['C', 'Art', 'T6', 4],
    ],
    classes: { C: away('. . x') },
    teachers: { T1: away('. .x'), T6: { maxDailyHours: 2, maxDays: 2 } },
    subjects: { Sport: away('. . x') },
    rooms: { Gym: away('. x') },
  });
  const on = (id, day, period, length = 1) => buildLesson(school, id, day, period, { length });

  test.each([
    [{ kind: 'spansBreak' }, [on('q0', 0, 2, 2)], 0],
    [{ kind: 'spansLunch' }, [on('q0', 0, 3, 2)], 0],
    [{ kind: 'pastDayEnd' }, [on('q0', 0, 6, 2)], 0],
    [{ kind: 'teacherUnavailable', teacherId: 'T1' }, [on('q0', 1, 1, 2)], 0],
    [{ kind: 'classUnavailable', classIds: ['C'] }, [on('q5', 2, 1)], 0],
    [{ kind: 'roomUnavailable', roomId: 'Gym' }, [on('q3', 1, 1)], 0],
    [{ kind: 'subjectUnavailable', subjectId: 'Sport' }, [on('q3', 2, 1)], 0],
    [{ kind: 'courseUnavailable' }, [on('q3', 2, 2)], 0],
    [{ kind: 'notTogether', absentIds: ['q2'] }, [on('q1', 0, 1)], 0],
    [{ kind: 'wrongLength', length: 1, allowed: 2 }, [on('q0', 0, 1), on('q0', 0, 2), on('q0', 0, 3)], 2],
    [{ kind: 'notAtFixedTime', times: [{ day: 0, period: 1 }] }, [on('q4', 0, 2)], 0],
    [
      { kind: 'classClash', classIds: ['A'], cell: { period: 2 } },
      [on('q0', 0, 1, 2), on('q1', 0, 2), on('q2', 0, 2)],
      2,
    ],
    [{ kind: 'dailyMaximum', amount: 3, maximum: 2 }, [on('q6', 0, 1), on('q6', 0, 2), on('q6', 0, 3)], 2],
    [{ kind: 'daysMaximum', amount: 3, maximum: 2 }, [on('q6', 0, 1), on('q6', 1, 1), on('q6', 2, 2)], 2],
  ])('%j', (breach, guilty, counted) => {
    const { conflicts, placed } = inspect(school, [...guilty, on('q5', 1, 6)]);
    expect(conflicts).toMatchObject([{ ...breach, lessons: guilty.map((_, i) => i) }]);
    expect(placed).toBe(counted + 1);
  });

  test('a clash of a co-teacher names only that course, and unplaces all that run with it', () => {
    const { conflicts, uncounted } = inspect(school, [on('q4', 0, 1), on('q1', 0, 1), on('q2', 0, 1)]);
    expect(conflicts).toMatchObject([{ kind: 'teacherClash', teacherId: 'T4', lessons: [0, 2] }]);
    expect(uncounted).toEqual([1, 2]);
  });
});

describe('gaps and empty slots', () => {
  const oneClass = buildSchool({ week: { days: [0, 1], lunchPeriod: 2 }, rows: [['A', 'Maths', 'T1', 3]] });
  const inspectCells = (...cells) =>
    inspect(
      oneClass,
      cells.map(([day, period]) => buildLesson(oneClass, 'q0', day, period)),
    );
  const cellsOf = (findings) => findings.map(({ day, period }) => [day, period]);

  test('lunch is no gap, and a complete timetable has no empty slot however short its days', () => {
    expect(inspectCells([0, 1], [0, 3], [1, 1])).toMatchObject({ score: 100, emptySlots: [], teacherGaps: 0 });
  });

  test('a late start is a gap, and costs 2', () => {
    expect(inspectCells([0, 1], [0, 3], [1, 3])).toMatchObject({
      score: 98,
      classGaps: [{ classId: 'A', day: 1, period: 1 }],
      emptySlotCount: 1,
    });
  });

  test('with as many gaps as unplaced lessons, only the gaps are empty', () => {
    expect(cellsOf(inspectCells([0, 1], [0, 4]).emptySlots)).toEqual([[0, 3]]);
  });

  test('with more unplaced lessons, the next period of each day is empty too', () => {
    const { emptySlots, emptySlotCount } = inspectCells([0, 1]);
    expect(cellsOf(emptySlots)).toEqual([
      [0, 3],
      [1, 1],
    ]);
    expect(emptySlotCount).toBe(2);
  });

  test('a lesson in conflict is no empty slot', () => {
    expect(inspectCells([0, 1], [0, 3], [1, 2])).toMatchObject({ missing: 0, emptySlots: [], emptySlotCount: 0 });
  });

  test('a period that is closed to the class is no gap', () => {
    const shift = buildSchool({ rows: [['A', 'Maths', 'T1', 1]], classes: { A: away('xx') } });
    expect(inspect(shift, [buildLesson(shift, 'q0', 0, 3)]).score).toBe(100);
  });

  test('courses that run together are missing once for their class, and once each for the score', () => {
    const options = buildSchool({
      rows: [
        ['A', 'French', 'T1', 2, { togetherId: 'x', sharedWith: ['B'] }],
        ['A', 'German', 'T2', 2, { togetherId: 'x' }],
      ],
    });
    const found = inspect(options, []);
    expect(found).toMatchObject({ missing: 4, emptySlotCount: 4 });
    expect(Object.fromEntries(found.emptySlotsOfClass)).toEqual({ A: 2, B: 2 });
  });

  test('the free periods of a class that may have them are outlined only while it has lessons to place', () => {
    const sixthForm = (hours) =>
      buildSchool({
        week: { days: [0], periodsPerDay: 6 },
        rows: [['A', 'Maths', 'T1', hours]],
        classes: { A: { gapsAllowed: true } },
      });
    const lessons = [2, 4].map((period) => buildLesson(sixthForm(2), 'q0', 0, period));
    expect(inspect(sixthForm(2), lessons)).toMatchObject({ score: 100, emptySlots: [], freePeriods: 1 });
    const short = inspect(sixthForm(3), lessons);
    expect([short.emptySlots.map(({ period }) => period), short.emptySlotCount]).toEqual([[3, 5], 1]);
  });
});

describe('score', () => {
  const school = madeUpTimetable({ classes: 30, seed: 1 });

  test('is rounded down, so one lesson short of hundreds is not 100', () => {
    const last = school.lessons.reduce((latest, lesson) => (lesson.period > latest.period ? lesson : latest));
    const lessons = school.lessons.filter((lesson) => lesson !== last);
    expect(inspect(school.data, lessons)).toMatchObject({ score: 99, classGaps: [] });
  });

  test('is at most 99 with any conflict', () => {
    expect(inspect(school.data, [...school.lessons, school.lessons[0]!])).toMatchObject({ points: 100, score: 99 });
  });

  test('loses 5 for each teacher over the maximum, by however many hours', () => {
    const teachers = school.data.teachers.map((teacher, i) => (i < 2 ? { ...teacher, maxWeeklyHours: 1 } : teacher));
    expect(inspect({ ...school.data, teachers }, school.lessons).score).toBe(90);
  });
});

test('a room too small is reported, and is no conflict', () => {
  expect(inspect(data, [at('q2', 0, 1, inLab)])).toMatchObject({
    conflicts: [],
    smallRooms: [{ requirementId: 'q2', roomId: 'Lab', students: 30, capacity: 24, lessons: [0] }],
  });
});
