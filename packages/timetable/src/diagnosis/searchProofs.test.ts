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

describe('each kind of proof names its records and numbers, and is told once', () => {
  // Needed, available, unplaced, unplaced without gaps, and the records.
  test.each([
    ['noRoomOfType', [3, 0, 3, 3], { roomType: 'lab', subjectIds: ['Science'], requirementIds: ['q0'] }],
    ['roomOfWrongType', [2, 0, 2, 2], { roomType: 'lab', subjectId: 'Science', roomId: 'Hall' }],
    ['roomsOverbooked', [4, 3, 1, 1], { roomIds: ['Lab'], teacherIds: ['T1', 'T2'], unused: [{ day: 1, period: 2 }] }],
    ['commonShortOfSlots', [3, 2, 1, 1], { subjectIds: ['Assembly', 'Choir'], teacherIds: ['T1', 'T2'] }],
    ['teacherBesideCommon', [4, 3, 1, 1], { teacherId: 'T2', commonHours: 1 }],
    ['teachersShareSlots', [4, 3, 1, 1], { classId: '7A', teacherIds: ['T1', 'T2'], requirementIds: ['q0', 'q1'] }],
    ['daysCutShort', [5, 3, 0, 2], { classId: '7A', cuts: [mondayFirst] }],
    ['teachersOutOfReach', [1, 0, 0, 1], { classIds: ['7A'], teacherIds: ['T2'] }],
    ['periodsShortOfHours', [2, 1, 0, 1], { classId: '7A', teacherIds: ['T1'], cells: [mondayFirst, tuesdayFirst] }],
    ['periodShortOfTeachers', [2, 1, 0, 1], { cell: mondayFirst, classIds: ['7A', '7B'], teacherIds: ['T1'] }],
    ['periodShortOfRooms', [2, 1, 0, 1], { cell: mondayFirst, classIds: ['7A', '7B'], roomIds: ['Lab'] }],
    ['periodShortOfClasses', [3, 2, 1, 1], { cell: mondayFirst, teacherIds: ['T1', 'T2', 'T3'] }],
    [
      'weekTooThin',
      [9, 6, 0, 3],
      {
        absentIds: ['T2', 'T3', 'T4'],
        thinPeriods: [
          { ...mondayFirst, classes: 1 },
          { ...tuesdayFirst, classes: 1 },
        ],
      },
    ],
  ])('%s', (kind, [needed, available, unplaced, unplacedWithoutGaps], records) => {
    const data = impossibleSchools()[kind];
    expect(precheck(data)).toEqual([]);
    expect(proofsOf(data)).toMatchObject([{ kind, needed, available, unplaced, unplacedWithoutGaps, ...records }]);
  });
});

test('a room type that is full all week blames no teacher, and counts the named rooms inside it', () => {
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
    { kind: 'roomsOverbooked', roomType: 'lab', teacherIds: [], needed: 5, available: 4 },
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

test('what the pre-check says is not said again', () => {
  const data = buildSchool({
    week: { days: [0] },
    rows: [
      ['7A', 'Maths', 'T1', 3],
      ['7A', 'Art', 'T2', 3],
    ],
  });
  expect(precheck(data)).toHaveLength(1);
  expect(proofsOf(data)).toEqual([]);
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
    { seed: 1, numRuns: 500 },
  );
  for (const tightness of [0, 1]) expect(proofsOf(madeUpSchool({ classes: 30, seed: 1, tightness }))).toEqual([]);
}, 120_000);

test('exhaustive search confirms every proof, and few impossible schools go without one', () => {
  const tally = { impossible: 0, proved: 0 };
  const confirm = (data) => {
    const proofs = proofsOf(data);
    const outcomes = {
      unplaced: everyOutcome(data, { allowGaps: true }),
      unplacedWithoutGaps: everyOutcome(data, { allowGaps: false }),
    };
    const fewest = (figure, ids) => {
      const counts = data.requirements.map(({ id }) => Number(ids?.includes(id) ?? true));
      const lost = outcomes[figure].map((left) => left.reduce((sum, hours, i) => sum + hours * counts[i], 0));
      return lost.reduce((a, b) => Math.min(a, b));
    };
    for (const proof of proofs) {
      expect(proof.unplacedWithoutGaps).toBeGreaterThan(0);
      expect(proof.needed).toBeGreaterThan(proof.available);
    }
    for (const claim of [...proofs, provedShortfall(proofs)]) {
      for (const figure of Object.keys(outcomes)) {
        expect(fewest(figure, claim.requirementIds)).toBeGreaterThanOrEqual(claim[figure]);
      }
    }
    if (precheck(data).length > 0 || fewest('unplacedWithoutGaps') === 0) return;
    tally.impossible++;
    if (proofs.length > 0) tally.proved++;
  };
  fc.assert(fc.property(crampedSchools(), confirm), { seed: 1, numRuns: 300 });
  fc.assert(fc.property(anySchools({ tiny: true }), confirm), { seed: 1, numRuns: 100 });
  expect(tally.impossible).toBeGreaterThan(100);
  expect(tally.proved / tally.impossible).toBeGreaterThan(0.9);
}, 240_000);
