import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { compile } from '../compile';
import { lengthsOf, usableCells } from '../entities';
import { createRandom } from '../random';
import { inspect } from '../rules';
import { boardOf } from '../rules/boardOf';
import {
  blockersAt,
  buildLesson,
  buildSchool,
  crampedSchools,
  damagedTimetables,
  impossibleSchools,
  leastShortfall,
  madeUpTimetable,
} from '../testing';
import { finish } from '../work';
import { bestPoints, provePins } from './causes';
import { composeReport, createReport, summariseReport } from './report';
import { searchProofs } from './searchProofs';

const lessonsOf = (data, ...places) => places.map(([id, day, period]) => buildLesson(data, id, day, period));
const reasonsOf = (entries) => entries.map((entry) => entry.reason);

test('a complete timetable keeps the promise, and neither it nor one removal runs the proofs', () => {
  const { data, lessons } = madeUpTimetable({ classes: 12, seed: 1 });
  expect([...composeReport(data, lessons)]).toEqual([]);
  expect(createReport(data, lessons)).toEqual({ ...inspect(data, lessons), proofs: [], promiseHolds: true });

  const first = lessons.find(({ period, classId }) => period === 1 && classId !== null);
  const report = createReport(
    data,
    lessons.filter((lesson) => lesson !== first),
  );
  expect(report.promiseHolds).toBe(false);
  expect(reasonsOf(report.unplaced)).toMatchObject([{ kind: 'placeable', opensGap: false }]);
  expect(reasonsOf(report.classGaps)).toEqual([{ kind: 'fillable', requirementId: first.requirementId }]);
  const untouched = { ...data };
  compile(untouched);
  expect([...searchProofs(data)]).toEqual([...searchProofs(untouched)]);
});

test('a school with nothing to place keeps no promise', () => {
  expect(createReport(buildSchool({ rows: [] }), []).promiseHolds).toBe(false);
});

describe('an unplaced lesson', () => {
  const data = buildSchool({
    week: { days: [0], periodsPerDay: 2 },
    rows: [
      ['7A', 'Maths', 'T1', 1],
      ['7A', 'Art', 'T2', 1],
      ['7B', 'Maths', 'T1', 1],
      ['7B', 'Music', 'T3', 1],
    ],
  });
  const stuck = lessonsOf(data, ['q1', 0, 1], ['q3', 0, 1], ['q2', 0, 2]);

  test('says what blocks it in each free period', () => {
    expect(reasonsOf(createReport(data, stuck).unplaced)).toMatchObject([
      { kind: 'noFreeSlot', refusals: [{ kind: 'teacherClash', teacherId: 'T1', cell: { day: 0, period: 2 } }] },
    ]);
  });

  test('is "not found in time" after a search, with its own bottlenecks first', () => {
    const other = { type: 'class', id: '7B', evictions: 9 };
    const own = { type: 'teacher', id: 'T1', evictions: 5 };
    expect(reasonsOf(createReport(data, stuck, [other, own]).unplaced)).toEqual([
      { kind: 'notFound', bottlenecks: [own, other] },
    ]);
  });

  test('points at the conflict that keeps it from counting', () => {
    const clashing = [...stuck, buildLesson(data, 'q0', 0, 2)];
    expect(reasonsOf(createReport(data, clashing).unplaced)).toMatchObject([
      { kind: 'inConflict', conflict: { kind: 'teacherClash' } },
    ]);
  });

  test('is offered a gap before the end of an earlier day', () => {
    const roomy = buildSchool({ rows: [['7A', 'Maths', 'T1', 2]] });
    const report = createReport(roomy, lessonsOf(roomy, ['q0', 2, 2]));
    expect(report.unplaced[0].reason).toEqual({ kind: 'placeable', cell: { day: 2, period: 1 }, opensGap: false });
  });

  test('says when its only place would open a gap', () => {
    const report = createReport(data, lessonsOf(data, ['q2', 0, 1]));
    expect(report.unplaced[0].reason).toEqual({ kind: 'placeable', cell: { day: 0, period: 2 }, opensGap: true });
  });

  test('cites the blocker or the proof that bears on it', () => {
    const capped = buildSchool({ rows: [['7A', 'Maths', 'T1', 2]], teachers: { T1: { maxWeeklyHours: 1 } } });
    expect(reasonsOf(createReport(capped, lessonsOf(capped, ['q0', 0, 1]), []).unplaced)).toMatchObject([
      { kind: 'blocked', blocker: { kind: 'teacherOverMaximum' } },
    ]);
    const report = createReport(impossibleSchools().noRoomOfType, [], []);
    expect(reasonsOf(report.unplaced)).toMatchObject([{ kind: 'impossible', proof: 0 }, { kind: 'placeable' }]);
    expect(report.proofs).toMatchObject([{ kind: 'noRoomOfType' }]);
  });
});

describe('a gap', () => {
  const schoolWith = (unavailable) =>
    buildSchool({ rows: [['7A', 'Maths', 'T1', 1]], teachers: { T1: { unavailable } } });
  const reasonIn = (data, bottlenecks?) =>
    createReport(data, lessonsOf(data, ['q0', 0, 2]), bottlenecks).classGaps[0].reason;

  test('names the lesson that can move into it', () => {
    expect(reasonIn(schoolWith([]))).toEqual({ kind: 'closable', lesson: 0 });
  });

  test('says what keeps lessons out, or that the search found no way', () => {
    const data = schoolWith([{ day: 0, period: 1 }]);
    expect(reasonIn(data)).toMatchObject({ kind: 'nothingFits', refusals: [{ kind: 'teacherUnavailable' }] });
    expect(reasonIn(data, [])).toEqual({ kind: 'notFound', bottlenecks: [] });
  });

  test('cites the proof that forces it', () => {
    const data = impossibleSchools().daysCutShort;
    const lessons = lessonsOf(data, ['q1', 0, 2], ['q1', 0, 3], ['q0', 1, 1], ['q0', 1, 2], ['q0', 1, 3]);
    const report = createReport(data, lessons, []);
    expect(report.proofs[report.classGaps[0].reason.proof]).toMatchObject({ kind: 'crowded', classIds: ['7A'] });
  });

  test('of any class cites the proof about a common course that cannot come early', () => {
    const data = impossibleSchools().commonCourseTooLate;
    const own = [
      ['q1', 0, 1],
      ['q1', 0, 2],
      ['q2', 0, 1],
      ['q2', 0, 2],
      ['q2', 0, 3],
    ];
    const report = createReport(data, lessonsOf(data, ['q0', 0, 5], ...own), []);
    expect(reasonsOf(report.classGaps)).toEqual(Array(3).fill({ kind: 'impossible', proof: 0 }));
  });

  test('names the pins that force it, and no others', () => {
    const data = buildSchool({
      rows: [
        ['7A', 'Maths', 'T1', 2],
        ['7A', 'Art', 'T2', 1],
        ['7B', 'Art', 'T2', 1],
      ],
    });
    const pin = (id, day, period) => buildLesson(data, id, day, period, { manual: true });
    const lessons = [pin('q0', 0, 1), buildLesson(data, 'q0', 0, 2), pin('q1', 0, 4), pin('q2', 1, 1)];
    expect(reasonsOf(createReport(data, lessons, []).classGaps)).toEqual([
      { kind: 'pinned', pins: [{ requirementId: 'q1', day: 0, period: 4, length: 1 }] },
    ]);
  });
});

test('the best points are those without a gap, or in a small school those with one', () => {
  expect(bestPoints({ unplaced: 0, unplacedWithoutGaps: 1 }, 100)).toBe(99);
  expect(bestPoints({ unplaced: 1, unplacedWithoutGaps: 3 }, 10)).toBe(88);
});

test('exhaustive search confirms that the pins named leave no complete timetable', () => {
  let named = 0;
  const confirm = (data, seed) => {
    const random = createRandom(seed);
    const cells = usableCells(data.school);
    const lessons = data.requirements
      .filter(() => random(2) === 0)
      .map(({ id }) => buildLesson(data, id, 0, 0, { ...cells[random(cells.length)], manual: true }));
    for (const { times } of finish(provePins(boardOf(data, lessons)))) {
      const pinned = (course) => times.filter(({ requirementId }) => requirementId === course.id);
      const requirements = data.requirements.map((each) => ({
        ...each,
        fixed: [...(each.fixed ?? []), ...pinned(each)],
      }));
      expect(leastShortfall({ ...data, requirements }, { allowGaps: false })).toBeGreaterThan(0);
      named++;
    }
  };
  fc.assert(fc.property(crampedSchools(), fc.nat(), confirm), { seed: 1, numRuns: 200 });
  expect(named).toBeGreaterThan(10);
}, 120_000);

test('the summary has an entry for each unplaced hour, the gaps and the teachers over their maximum', () => {
  const data = buildSchool({
    rows: [
      ['7A', 'Maths', 'T1', 2],
      ['7A', 'Art', 'T2', 2],
    ],
    teachers: { T1: { maxWeeklyHours: 1 } },
  });
  expect(summariseReport(createReport(data, lessonsOf(data, ['q0', 0, 1], ['q0', 0, 3])))).toEqual({
    unplaced: Array(2).fill({ requirementId: 'q1', reason: 'placeable' }),
    gaps: 1,
    overCap: ['T1'],
  });
});

test('in any timetable, every reason holds', () => {
  const seen = new Set();
  const check = ({ data, lessons }) => {
    const report = createReport(data, lessons);
    const { placed, required } = report;
    const gapsWith = (changed) => inspect(data, changed).classGaps.length;
    const classGaps = gapsWith(lessons);
    const canGo = (requirementId, cell, length) =>
      blockersAt(data, lessons, { requirementId, length }, cell).length === 0;
    const lengthsOfCourse = (id) => lengthsOf(data.requirements.find((course) => course.id === id));
    const canGoSomehow = (id, cell) => lengthsOfCourse(id).some((length) => canGo(id, cell, length));
    expect(report.promiseHolds).toBe(placed === required && classGaps === 0);
    expect(summariseReport(report).unplaced).toHaveLength(required - placed);
    expect(report.classGaps).toHaveLength(classGaps);

    for (const { requirementId, reason } of report.unplaced) {
      seen.add(reason.kind);
      if (reason.kind === 'placeable') {
        expect(canGoSomehow(requirementId, reason.cell)).toBe(true);
      }
      if (reason.kind === 'noFreeSlot' && report.uncounted.length === 0 && lengthsOfCourse(requirementId)[0] === 1) {
        expect(usableCells(data.school).filter((cell) => canGoSomehow(requirementId, cell))).toEqual([]);
      }
      if (reason.kind === 'impossible') expect(report.proofs[reason.proof]).toBeDefined();
      if (reason.kind === 'inConflict') expect(report.conflicts).toContain(reason.conflict);
    }
    for (const { day, period, reason } of report.classGaps) {
      seen.add(reason.kind);
      if (reason.kind === 'fillable') expect(canGoSomehow(reason.requirementId, { day, period })).toBe(true);
      if (reason.kind === 'closable') {
        const { lessons: moving } = boardOf(data, lessons).blockOf[reason.lesson];
        const moved = lessons.map((lesson, place) => (moving.includes(place) ? { ...lesson, day, period } : lesson));
        expect(gapsWith(moved)).toBeLessThan(classGaps);
      }
    }
  };
  fc.assert(fc.property(damagedTimetables(), check), { seed: 1, numRuns: 200 });
  expect([...seen].sort()).toEqual([
    'blocked',
    'closable',
    'fillable',
    'impossible',
    'inConflict',
    'noFreeSlot',
    'nothingFits',
    'placeable',
  ]);
}, 240_000);
