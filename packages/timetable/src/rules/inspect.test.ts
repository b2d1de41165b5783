import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildLesson, buildSchool, damagedTimetables, judge, madeUpTimetable } from '../testing';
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
      { kind: 'classClash', classId: null },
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

describe('gaps and empty slots', () => {
  const oneClass = buildSchool({ week: { days: [0, 1], lunchPeriod: 2 }, rows: [['A', 'Maths', 'T1', 3]] });
  const inspectCells = (...cells) =>
    inspect(
      oneClass,
      cells.map(([day, period]) => buildLesson(oneClass, 'q0', day, period)),
    );
  const cellsOf = (findings) => findings.map(({ day, period }) => [day, period]);

  test('lunch is no gap, and a complete timetable has no empty slot however short its days', () => {
    expect(inspectCells([0, 1], [0, 3], [1, 1])).toMatchObject({ score: 100, emptySlots: [], teacherGaps: [] });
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

  test('an unavailable cell is no teacher gap', () => {
    const away = buildSchool({
      rows: [['A', 'Maths', 'T1', 2]],
      teachers: { T1: { unavailable: [{ day: 0, period: 2 }] } },
    });
    const lessons = [buildLesson(away, 'q0', 0, 1), buildLesson(away, 'q0', 0, 4)];
    expect(inspect(away, lessons).teacherGaps).toEqual([{ teacherId: 'T1', day: 0, period: 3 }]);
  });

  test('bunching and unevenness are located and leave the score alone', () => {
    const bunched = inspectCells([0, 1], [0, 3], [0, 4]);
    expect(bunched).toMatchObject({
      score: 100,
      discomfort: 3 * 1 + 2 * 2,
      bunchedSubjects: [{ classId: 'A', subjectId: 'Maths', day: 0, hours: 3, fairShare: 2 }],
      unevenDays: [
        { classId: 'A', day: 0, hours: 3, levelHours: 2 },
        { classId: 'A', day: 1, hours: 0, levelHours: 1 },
      ],
    });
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

const CHECKER_RULE = {
  classClash: 'class twice',
  teacherClash: 'teacher twice',
  roomClash: 'room twice',
  teacherUnavailable: 'unavailable',
  teacherOverMaximum: 'maximum',
  tooManyLessons: 'surplus',
  lunch: 'cell',
  pastHalfDay: 'cell',
  outsideWeek: 'cell',
  requirementDeleted: 'requirement',
  teacherChanged: 'teacher',
  classChanged: 'class',
  roomChanged: 'room',
  roomDeleted: 'room',
  roomMissing: 'room',
  wrongRoomType: 'room',
};

test('agrees with the independent checker on damaged timetables', { timeout: 120_000 }, () => {
  const kindsSeen = new Set();
  fc.assert(
    fc.property(damagedTimetables(), ({ data, lessons }) => {
      const { broken, classGaps, teacherGaps, capOverruns, ...figures } = judge(data, lessons);
      const found = inspect(data, lessons);
      expect(found).toMatchObject(figures);
      expect([found.classGaps, found.teacherGaps, found.overCap].map((list) => list.length)).toEqual([
        classGaps,
        teacherGaps,
        capOverruns,
      ]);
      expect(new Set(found.conflicts.map(({ kind, lessons }) => `${CHECKER_RULE[kind]} ${lessons}`))).toEqual(
        new Set(broken.map(({ rule, lessons }) => `${rule} ${lessons}`)),
      );
      expect(found.unplaced.reduce((sum, { hours }) => sum + hours, 0)).toBe(found.required - found.placed);
      found.conflicts.forEach(({ kind }) => kindsSeen.add(kind));
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(kindsSeen).toEqual(new Set(Object.keys(CHECKER_RULE)));
});
