import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  anySchools,
  buildSchool,
  crampedSchools,
  everyOutcome,
  impossibleSchools,
  madeUpSchool,
  perfectTimetables,
} from '../testing';
import { finish } from '../work';
import { precheck } from './precheck';
import { provedShortfall } from './proof';
import { searchProofs } from './searchProofs';

const proofsOf = (data) => finish(searchProofs(data));
const mondayFirst = { day: 0, period: 1 };
const tuesdayFirst = { day: 1, period: 1 };
const withTeacher = (data, id, changes) => ({
  ...data,
  teachers: data.teachers.map((teacher) => (teacher.id === id ? { ...teacher, ...changes } : teacher)),
});

describe('each way to be impossible has a proof that names its records and numbers, and is told once', () => {
  const party = (type, ...ids) => ({ type, ids });
  const bothClasses = party('class', '7A', '7B');
  // Needed, available, unplaced, unplaced without gaps, and the records.
  const PROOFS = {
    noRoomOfType: ['noRoomOfType', [3, 0, 3, 3], { roomType: 'lab', subjectIds: ['Science'], requirementIds: ['q0'] }],
    roomOfWrongType: ['roomOfWrongType', [2, 0, 2, 2], { roomType: 'lab', subjectId: 'Science', roomId: 'Hall' }],
    roomsOverbooked: ['crowded', [4, 3, 1, 1], { party: party('room', 'Lab'), closed: [{ day: 1, period: 2 }] }],
    commonShortOfSlots: ['crowded', [3, 2, 1, 1], { requirementIds: ['q0', 'q1'] }],
    teacherBesideCommon: ['crowded', [5, 4, 1, 1], { party: party('teacher', 'T2'), besideIds: ['q0'] }],
    teachersShareSlots: ['crowded', [4, 3, 1, 1], { party: party('class', '7A'), requirementIds: ['q0', 'q1'] }],
    daysCutShort: ['crowded', [5, 3, 0, 2], { classIds: ['7A'], closed: [mondayFirst] }],
    teachersOutOfReach: ['tooLate', [3, 2, 0, 1], { classIds: ['7A'], requirementIds: ['q1'] }],
    lateOnTwoDays: ['tooLate', [2, 1, 0, 1], { days: 2 }],
    periodsShortOfHours: [
      'periodsShortOfHours',
      [2, 1, 0, 1],
      { fillerIds: ['q0'], cells: [mondayFirst, tuesdayFirst] },
    ],
    periodShortOfTeachers: [
      'periodShort',
      [2, 1, 0, 1],
      { cell: mondayFirst, busy: bothClasses, means: party('teacher', 'T1') },
    ],
    periodShortOfRooms: [
      'periodShort',
      [2, 1, 0, 1],
      { cell: mondayFirst, busy: bothClasses, means: party('room', 'Lab') },
    ],
    periodShortOfClasses: [
      'periodShort',
      [3, 2, 1, 1],
      { busy: party('teacher', 'T1', 'T2', 'T3'), means: bothClasses },
    ],
    weekTooThin: [
      'weekTooThin',
      [9, 6, 0, 3],
      { absentIds: ['T2', 'T3', 'T4'], thinPeriods: [{ ...mondayFirst, classes: 1 }, tuesdayFirst] },
    ],
    teacherWantedTwice: ['wantedTwice', [2, 1, 4, 4], { holder: { type: 'teacher', id: 'T1' } }],
    noPeriodOpenToAll: ['noOpenStart', [1, 0, 2, 2], { length: 1, requirementIds: ['q0', 'q1'] }],
    noStretchLongEnough: ['noOpenStart', [3, 0, 3, 3], { length: 3, times: [] }],
    tooFewStretches: ['crowded', [2, 1, 3, 3], { party: party('teacher', 'T1'), length: 3 }],
    doublesOverDailyMaximum: ['overLimits', [3, 2, 2, 2], { teacherId: 'T1', length: 2 }],
    fixedOverDaysMaximum: ['overLimits', [2, 1, 1, 1], { times: [mondayFirst, tuesdayFirst] }],
    fixedTimeClosed: ['noOpenStart', [1, 0, 1, 1], { times: [mondayFirst] }],
    fixedOverBreak: ['noOpenStart', [2, 0, 2, 2], { length: 2, times: [mondayFirst] }],
    fixedTimesClash: ['crowded', [2, 1, 1, 1], { party: party('teacher', 'T1'), times: [mondayFirst, mondayFirst] }],
    fixedTimeForcesGap: ['tooLate', [3, 2, 0, 1], { classIds: ['7A'], times: [{ requirementId: 'q0', period: 4 }] }],
    fixedTimeTakesTheTeacher: ['crowded', [2, 1, 0, 1], { classIds: ['7A'], times: [{ requirementId: 'q0' }] }],
    commonCourseTooLate: ['tooLate', [4, 2, 0, 1], { requirementIds: ['q0'] }],
  };
  test.each(Object.entries(impossibleSchools()))('%s', (name, data) => {
    const [kind, [needed, available, unplaced, unplacedWithoutGaps], records] = PROOFS[name];
    expect(precheck(data)).toEqual([]);
    expect(proofsOf(data)).toMatchObject([{ kind, needed, available, unplaced, unplacedWithoutGaps, ...records }]);
  });
});

test('a room type that is full all week counts the named rooms inside it', () => {
  const data = buildSchool({
    week: { days: [0], periodsPerDay: 2 },
    rows: [
      ['7A', 'Science', 'T1', 2],
      ['7B', 'Science', 'T2', 2],
      ['7C', 'Maths', 'T3', 1, 'Lab 2'],
    ],
    subjects: { Science: { requiresRoomType: 'LAB' } },
    rooms: { 'Lab 1': { roomType: 'lab' }, 'Lab 2': { roomType: 'lab' } },
  });
  expect(proofsOf(data)).toMatchObject([
    { kind: 'crowded', party: { ids: ['Lab 2', 'Lab 1'] }, closed: [], needed: 5, available: 4 },
  ]);
});

test('a common course that can fill the short period lifts the proof', () => {
  const short = impossibleSchools().periodShortOfTeachers;
  const assembly = { ...short.requirements[0], id: 'assembly', classId: null, isCommon: true, weeklyHours: 1 };
  expect(proofsOf({ ...short, requirements: [...short.requirements, assembly] })).toEqual([]);
});

test('the first absent teacher that a thin week names eases it', () => {
  const data = impossibleSchools().weekTooThin;
  const eased = withTeacher(data, proofsOf(data)[0].absentIds[0], { unavailable: [tuesdayFirst] });
  expect(provedShortfall(proofsOf(eased)).unplacedWithoutGaps).toBe(0);
});

test('trouble among three classes is found in a large school that shares their teachers', () => {
  const large = madeUpSchool({ classes: 40, seed: 1 });
  const firstPeriods = large.school.days.map((day) => ({ day, period: 1 }));
  const late = { unavailable: firstPeriods };
  const small = buildSchool({
    rows: ['X', 'Y', 'Z'].flatMap((id) => [
      [id, 'Sport', 'Early', 4],
      [id, 'Drama', `Late ${id}`, 9],
    ]),
    teachers: { 'Late X': late, 'Late Y': late, 'Late Z': late },
  });
  const link = { ...small.requirements[1], id: 'link', classId: large.classes[0].id, weeklyHours: 1 };
  const data = {
    ...large,
    ...Object.fromEntries(['classes', 'teachers', 'subjects'].map((list) => [list, [...large[list], ...small[list]]])),
    requirements: [
      ...large.requirements.filter((each) => !each.isCommon),
      ...small.requirements.map((each) => ({ ...each, id: `small ${each.id}` })),
      link,
    ],
  };
  expect(proofsOf(data)[0]).toMatchObject({ kind: 'weekTooThin', classIds: ['X', 'Y', 'Z'], needed: 39 });
});

test('shortfalls add up only when they share no requirement', () => {
  const loss = (unplaced, ...requirementIds) => ({ unplaced, unplacedWithoutGaps: unplaced + 1, requirementIds });
  expect(provedShortfall([loss(2, 'a'), loss(1, 'b')])).toEqual({ unplaced: 3, unplacedWithoutGaps: 5 });
  expect(provedShortfall([loss(2, 'a'), loss(3, 'a', 'b', 'c')])).toEqual({ unplaced: 3, unplacedWithoutGaps: 4 });
});

test('a search works in slices, is carried on by the next caller, and then costs nothing', () => {
  const slicesOf = (data) => [...searchProofs(data)].length;
  const data = madeUpSchool({ classes: 60, seed: 2 });
  const whole = slicesOf({ ...data });
  const abandoned = searchProofs(data);
  abandoned.next();
  abandoned.return([]);
  expect(whole).toBeGreaterThan(10);
  expect([slicesOf(data), slicesOf(data)]).toEqual([whole - 1, 0]);
}, 60_000);

test('a school that has a perfect timetable gets no proof', () => {
  fc.assert(
    fc.property(perfectTimetables(), ({ data }) => void expect(proofsOf(data)).toEqual([])),
    { seed: 1, numRuns: 200 },
  );
  for (const tightness of [0, 1]) expect(proofsOf(madeUpSchool({ classes: 30, seed: 1, tightness }))).toEqual([]);
  expect(proofsOf(madeUpSchool({ classes: 30, seed: 1, wholeModel: true }))).toEqual([]);
}, 120_000);

test('exhaustive search confirms every proof, and few impossible schools go without one', () => {
  const tally = { impossible: 0, proved: 0, kinds: new Set() };
  const confirm = (data) => {
    const proofs = proofsOf(data);
    const outcomes = new Map();
    const fewest = (allowGaps, ids?) => {
      if (!outcomes.has(String(allowGaps))) outcomes.set(String(allowGaps), everyOutcome(data, { allowGaps }));
      const counts = data.requirements.map(({ id }) => Number(ids?.includes(id) ?? true));
      const lost = outcomes
        .get(String(allowGaps))
        .map((left) => left.reduce((sum, hours, i) => sum + hours * counts[i], 0));
      return lost.reduce((a, b) => Math.min(a, b));
    };
    for (const proof of proofs) {
      tally.kinds.add(proof.kind);
      const otherClasses = data.classes.map(({ id }) => id).filter((id) => !proof.classIds.includes(id));
      expect(proof.unplacedWithoutGaps).toBeGreaterThan(0);
      expect(proof.needed).toBeGreaterThan(proof.available);
      expect(proof.unplaced).toBe(proof.classIds.length > 0 ? 0 : proof.unplacedWithoutGaps);
      expect(fewest(otherClasses, proof.requirementIds)).toBeGreaterThanOrEqual(proof.unplacedWithoutGaps);
    }
    const together = provedShortfall(proofs);
    if (together.unplaced > 0) expect(fewest(true)).toBeGreaterThanOrEqual(together.unplaced);
    expect(fewest(false)).toBeGreaterThanOrEqual(together.unplacedWithoutGaps);
    if (precheck(data).length > 0) expect(fewest(true)).toBeGreaterThan(0);
    if (precheck(data).length > 0 || fewest(false) === 0) return;
    tally.impossible++;
    if (proofs.length > 0) tally.proved++;
  };
  fc.assert(fc.property(crampedSchools(), confirm), { seed: 1, numRuns: 300 });
  fc.assert(fc.property(anySchools({ tiny: true }), confirm), { seed: 1, numRuns: 300 });
  expect(tally.kinds.size).toBeGreaterThanOrEqual(9);
  expect(tally.impossible).toBeGreaterThan(100);
  expect(tally.proved / tally.impossible).toBeGreaterThan(0.9);
}, 240_000);
