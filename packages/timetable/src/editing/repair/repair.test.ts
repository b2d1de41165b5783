import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { usableCells } from '../../entities';
import {
  away,
  buildLesson,
  buildSchool,
  damagedTimetables,
  judge,
  leastShortfall,
  madeUpTimetable,
  outdatedTimetables,
  perfectTimetables,
  repairUntimed,
} from '../../testing';
import { finish } from '../../work';
import { applyMoves } from '../moves';
import { applyRepair } from '../versionEdits';
import { repair } from './repair';

const repaired = (data, lessons) => finish(repairUntimed(data, lessons));
const changeTeacher = (data, id, change) => ({
  ...data,
  teachers: data.teachers.map((teacher) => (teacher.id === id ? { ...teacher, ...change(teacher) } : teacher)),
});
const withAbsence = (data, { teacherId, day, period }) =>
  changeTeacher(data, teacherId, ({ unavailable }) => ({ unavailable: [...unavailable, { day, period }] }));
const medianOf = (counts) => counts.toSorted((a, b) => a - b)[counts.length >> 1];

describe('in one class', () => {
  const data = buildSchool({
    week: { days: [0, 1], periodsPerDay: 3 },
    rows: [
      ['A', 'Maths', 'T1', 2],
      ['A', 'Science', 'T2', 1],
    ],
    subjects: { Science: { requiresRoomType: 'lab' } },
    rooms: { Lab: { roomType: 'lab' } },
  });
  const at = (id, day, period, changes?) => buildLesson(data, id, day, period, changes);
  const science = at('q1', 1, 1, { roomId: 'Lab' });
  const lessons = [at('q0', 0, 1), at('q0', 0, 2), science];

  test('a complete timetable is left alone', () => {
    expect(repaired(data, lessons)).toEqual({ lessons, moves: [] });
  });

  test('a new teacher or room takes over in place, and the lesson stays hand-placed', () => {
    const from = { ...science, teacherId: 'gone', roomId: 'gone', manual: true };
    expect(repaired(data, lessons.with(2, from)).moves).toEqual([
      { kind: 'move', index: 2, from, to: { ...science, manual: true } },
    ]);
  });

  test('of two lessons that clash, the one placed by hand stays', () => {
    const clashing = [lessons[0], lessons[1], { ...science, day: 0, period: 2, manual: true }];
    expect(repaired(data, clashing).moves).toMatchObject([{ index: 1, to: { manual: false } }]);
  });

  test('a lesson placed by hand stays even behind a gap', () => {
    const { lessons: after, moves } = repaired(data, lessons.with(2, { ...science, period: 3, manual: true }));
    expect(moves.map(({ index }) => index)).toEqual([0, 1]);
    expect(judge(data, after).score).toBe(100);
  });

  test('the lesson too many that goes is the one that leaves no gap', () => {
    expect(repaired(data, [at('q0', 0, 3), ...lessons]).moves).toMatchObject([{ kind: 'remove', index: 0 }]);
  });

  test('a teacher over the maximum loses a lesson, and one without a requirement goes', () => {
    const capped = changeTeacher(data, 'T1', () => ({ maxWeeklyHours: 1 }));
    expect(repaired(capped, [...lessons, at('q0', 1, 2, { requirementId: 'gone' })]).moves).toMatchObject([
      { kind: 'remove', index: 1 },
      { kind: 'remove', index: 3 },
    ]);
  });

  test('of two short repairs, the more comfortable is chosen', () => {
    const [move] = repaired(data, [at('q0', 0, 1), { ...science, day: 0, period: 2 }]).moves;
    expect(move).toMatchObject({ kind: 'add', to: { day: 1, period: 1 } });
  });
});

describe('long lessons and courses that run together', () => {
  const week = { days: [0, 1], periodsPerDay: 2 };

  test('a double trades places with two singles', () => {
    const rows = [
      ['A', 'Art', 'T1', 2, { longLessons: [2] }],
      ['A', 'Maths', 'T2', 1],
      ['A', 'Music', 'T3', 1],
    ];
    const data = buildSchool({ week, rows, teachers: { T1: away('.x ..') } });
    const before = [
      buildLesson(data, 'q0', 0, 1, { length: 2 }),
      buildLesson(data, 'q1', 1, 1),
      buildLesson(data, 'q2', 1, 2),
    ];
    const { lessons, moves } = repaired(data, before);
    expect(moves.map(({ kind }) => kind)).toEqual(['move', 'move', 'move']);
    expect(lessons[0]).toMatchObject({ day: 1, period: 1, length: 2 });
    expect(judge(data, lessons).score).toBe(100);
  });

  test('options move as one, and a course that joins them is added in place', () => {
    const rows = ['French', 'German', 'Latin'].map((id) => ['A', id, id, 1, { togetherId: 'options' }]);
    const data = buildSchool({ week, rows });
    const before = ['q0', 'q1'].map((id) => buildLesson(data, id, 0, 1));
    expect(repaired(data, before).moves).toEqual([{ kind: 'add', to: buildLesson(data, 'q2', 0, 1) }]);
    const { lessons } = repaired(withAbsence(data, before[0]), before);
    expect(lessons).toMatchObject(rows.map(() => ({ day: 1, period: 1 })));
  });

  test('a lesson returns to its fixed time, and the one that stood there gives way', () => {
    const rows = [
      ['A', 'Assembly', 'T1', 1, { fixed: [{ day: 0, period: 1 }] }],
      ['A', 'Maths', 'T2', 1],
    ];
    const data = buildSchool({ week, rows });
    const { lessons } = repaired(data, [buildLesson(data, 'q0', 1, 1), buildLesson(data, 'q1', 0, 1)]);
    expect(lessons).toMatchObject([
      { day: 0, period: 1 },
      { day: 1, period: 1 },
    ]);
  });

  test('in a secondary school, an absence during one of them moves a median of at most 6', { timeout: 60_000 }, () => {
    const { data, lessons } = madeUpTimetable({ classes: 12, seed: 1, wholeModel: true });
    const isMovable = ({ requirementId }) => !data.requirements.find(({ id }) => id === requirementId).fixed;
    const sample = lessons.filter((lesson) => lesson.length > 1 && lesson.teacherId && isMovable(lesson)).slice(0, 10);
    const results = sample.map((lesson) => {
      const { lessons: after, moves } = repaired(withAbsence(data, lesson), lessons);
      return { moved: moves.length, ...judge(withAbsence(data, lesson), after) };
    });
    expect(results.filter(({ score }) => score === 100).length).toBeGreaterThanOrEqual(9);
    expect(medianOf(results.map(({ moved }) => moved))).toBeLessThanOrEqual(6);
  });
});

describe('in a school of 30 classes', { timeout: 120_000 }, () => {
  const { data, lessons } = madeUpTimetable({ classes: 30, seed: 1 });
  const expectComplete = (school, before, mostMoves) => {
    const { lessons: after, moves } = repaired(school, before);
    expect(judge(school, after)).toMatchObject({ broken: [], score: 100 });
    expect(moves.length).toBeLessThanOrEqual(mostMoves);
    return moves.length;
  };

  test('a teacher who is away for one lesson moves a median of at most 4', () => {
    const sample = lessons.filter((lesson, i) => i % 40 === 0 && lesson.classId);
    const counts = sample.map((lesson) => expectComplete(withAbsence(data, lesson), lessons, 15));
    expect(medianOf(counts)).toBeLessThanOrEqual(4);
  });

  test('a common course moves for about one lesson in each class', () => {
    const common = lessons.find(({ classId }) => classId === null);
    const free = changeTeacher(data, common.teacherId, () => ({ unavailable: [] }));
    expectComplete(withAbsence(free, common), lessons, 2 * data.classes.length);
  });

  test('a new requirement is fitted in', () => {
    const { id, weeklyHours } = data.requirements.find(({ isCommon }) => !isCommon);
    const others = { ...data, requirements: data.requirements.filter((requirement) => requirement.id !== id) };
    expectComplete(data, repaired(others, lessons).lessons, 4 * weeklyHours);
  });

  test('the lessons of a removed day are fitted in', () => {
    const saturday = lessons.map((lesson) => (lesson.day === 2 ? { ...lesson, day: 5 } : lesson));
    expectComplete(data, saturday, 1.2 * saturday.filter(({ day }) => day === 5).length);
  });

  test('a later lunch moves little more than the lessons that it displaces', () => {
    const free = { ...data, teachers: data.teachers.map((teacher) => ({ ...teacher, unavailable: [] })) };
    const later = { ...free, school: { ...data.school, lunchPeriod: 6 } };
    expectComplete(later, lessons, 1.05 * lessons.filter(({ period }) => period === 6).length);
  });

  test('a week that has become too short is filled without a gap, for little work', () => {
    const shorter = { ...data, school: { ...data.school, days: [1, 2, 3, 4] } };
    const work = repairUntimed(shorter, lessons);
    let slices = 0;
    let step;
    while (!(step = work.next()).done) slices++;
    expect(slices).toBeLessThan(500);
    expect(judge(shorter, step.value.lessons)).toMatchObject({ broken: [], classGaps: 0 });
    expect(step.value.lessons.length).toBeGreaterThan(lessons.filter(({ day }) => day !== 0).length);
  });

  test('a large timetable is gone through in slices, even when little is wrong', () => {
    const large = madeUpTimetable({ classes: 300, seed: 1 });
    const slices = [...repairUntimed(large.data, large.lessons.slice(1))].length;
    expect(slices).toBeGreaterThan((4 * large.lessons.length) / 500);
  });

  test.for([0, 1, 20])('stopped after %i trials, it still clears every conflict', (trials) => {
    const saturday = lessons.map((lesson) => (lesson.day === 2 ? { ...lesson, day: 5 } : lesson));
    const result = finish(repair(data, saturday, () => (trials-- > 0 ? 0 : 1)));
    expect(judge(data, result.lessons).broken).toEqual([]);
    expect(result.lessons.length).toBeLessThan(lessons.length);
    expect(applyMoves(saturday, result.moves)).toEqual(result.lessons);
  });

  test('stopped at once, it does no worse than leaving out a common lesson in conflict', () => {
    const common = lessons.find(({ classId }) => classId === null);
    const absent = withAbsence(
      changeTeacher(data, common.teacherId, () => ({ unavailable: [] })),
      common,
    );
    const { lessons: after } = finish(repair(absent, lessons, () => 1));
    const without = lessons.filter((lesson) => lesson !== common);
    expect(judge(absent, after).points).toBeGreaterThanOrEqual(judge(absent, without).points);
  });

  test('the same input gives the same repair', () => {
    const shorter = lessons.filter((_, i) => i % 9 > 0);
    expect(repaired(data, shorter)).toEqual(repaired({ ...data }, shorter.slice()));
  });
});

test('a common lesson that strands a gap moves to the start of a day', () => {
  const classes = [...'ABCDEFGHIJKL'];
  const data = buildSchool({
    week: { days: [0, 1], periodsPerDay: 3 },
    rows: [[null, 'Assembly', 'Head', 1], ...classes.map((id) => [id, 'Maths', `T${id}`, 2])],
    teachers: {
      TA: { unavailable: [1, 2, 3].map((period) => ({ day: 0, period })) },
      Head: {
        unavailable: [
          { day: 1, period: 2 },
          { day: 1, period: 3 },
        ],
      },
    },
  });
  const maths = classes.flatMap((_, i) => [0, 1].map((day) => buildLesson(data, `q${i + 1}`, day, 1)));
  const { lessons, moves } = repaired(data, [buildLesson(data, 'q0', 0, 2), ...maths]);
  expect(judge(data, lessons).score).toBe(100);
  expect(moves.find(({ index }) => index === 0)).toMatchObject({ to: { period: 1 } });
});

test('clears every conflict, lists what moved and keeps what was placed by hand', { timeout: 120_000 }, () => {
  fc.assert(
    fc.property(damagedTimetables(), ({ data, lessons }) => {
      const result = repaired(data, lessons);
      const before = judge(data, lessons);
      const after = judge(data, result.lessons);
      expect(after.broken).toEqual([]);
      expect(applyMoves(lessons, result.moves)).toEqual(result.lessons);
      expect(applyRepair(data, { lessons, status: 'edited', week: data.school }, result).refusal).toBeNull();
      if (before.broken.length === 0) expect(after.points).toBeGreaterThanOrEqual(before.points);
      lessons.forEach((lesson, index) => {
        const isInnocent = before.broken.every((rule) => !rule.lessons.includes(index));
        if (lesson.manual && isInnocent) expect(result.lessons).toContain(lesson);
      });
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('completes any part of a timetable, however scrambled, when the school has one', { timeout: 120_000 }, () => {
  fc.assert(
    fc.property(perfectTimetables(), fc.noBias(fc.nat()), ({ data, lessons }, choice) => {
      const cells = usableCells(data.school);
      const scrambled = lessons
        .slice(choice % 5)
        .map((lesson, i) => (i % 3 ? lesson : { ...lesson, ...cells[(choice + i) % cells.length] }));
      expect(judge(data, repaired(data, scrambled).lessons).score).toBe(100);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('on tiny schools, restores 100 whenever exhaustive search can', { timeout: 120_000 }, () => {
  const outcomes = { complete: 0, impossible: 0 };
  fc.assert(
    fc.property(outdatedTimetables({ tiny: true }), ({ data, lessons }) => {
      fc.pre(lessons.length <= 7);
      const isComplete = judge(data, repaired(data, lessons).lessons).score === 100;
      if (!isComplete) expect(leastShortfall(data, { allowGaps: false })).toBeGreaterThan(0);
      outcomes[isComplete ? 'complete' : 'impossible']++;
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(Math.min(outcomes.complete, outcomes.impossible)).toBeGreaterThan(30);
});
