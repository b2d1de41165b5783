import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { precheck } from '../diagnosis';
import { schoolDataSchema, usableCells } from '../entities';
import { createRandom, shuffle } from '../random';
import { inspect } from '../rules';
import { buildLesson, buildSchool, generate, judge, madeUpSchool } from '../testing';

const lessonsFor = (data, options = {}) => generate(data, { seed: 1, clock: () => 0, ...options }).lessons;
const readSchool = (name) =>
  schoolDataSchema.parse(JSON.parse(readFileSync(new URL(`../testing/${name}.json`, import.meta.url), 'utf8')));
const cellsOf = (lessons) => lessons.map(({ day, period }) => `${day}/${period}`).sort();
const cells = (days, periods) => days.flatMap((day) => periods.map((period) => ({ day, period })));
const WEEKDAYS = [0, 1, 2, 3, 4];

const threeClasses = (sketch = {}) =>
  buildSchool({
    week: { periodsPerDay: 5 },
    ...sketch,
    rows: [
      ...['7A', '7B', '7C'].flatMap((name) => [
        [name, 'Maths', 'T1', 5],
        [name, 'English', 'T2', 5],
        [name, 'Science', 'T3', 4],
        [name, 'Art', 'T4', 3],
      ]),
      ...(sketch.rows ?? []),
    ],
  });

describe('a school that can be completed', { timeout: 60_000 }, () => {
  it('acceptance 3: has no lesson after a half day ends', () => {
    const data = threeClasses({ week: { periodsPerDay: 5, halfDays: [{ day: 2, lastPeriod: 3 }] } });
    const lessons = lessonsFor(data);
    expect(judge(data, lessons).score).toBe(100);
    expect(Math.max(...lessons.filter(({ day }) => day === 2).map(({ period }) => period))).toBe(3);
  });

  it("acceptance 4: keeps out of a teacher's unavailable cells", () => {
    const data = threeClasses({ teachers: { T1: { unavailable: cells([0], [1, 2, 3]) } } });
    const lessons = lessonsFor(data);
    expect(judge(data, lessons).score).toBe(100);
    expect(lessons.filter(({ teacherId, day, period }) => teacherId === 'T1' && day === 0 && period <= 3)).toEqual([]);
  });

  it('acceptance 6: gives three classes days that run on from period 1', () => {
    const data = threeClasses();
    const lessons = lessonsFor(data);
    expect(inspect(data, lessons)).toMatchObject({ score: 100, classGaps: [] });
    for (const { id } of data.classes) {
      for (const day of WEEKDAYS) {
        const periods = lessons.filter((each) => each.classId === id && each.day === day).map(({ period }) => period);
        expect(periods.sort()).toEqual(periods.map((_, i) => i + 1));
      }
    }
  });

  it('acceptance 7: holds a common course in the same two slots for every class', () => {
    const data = threeClasses({ rows: [[null, 'Assembly', 'T5', 2]] });
    const lessons = lessonsFor(data);
    const common = cellsOf(lessons.filter(({ classId }) => classId === null));
    expect(judge(data, lessons).score).toBe(100);
    expect(new Set(common).size).toBe(2);
    expect(cellsOf(lessons).filter((cell) => common.includes(cell))).toEqual(common);
  });

  it('skips lunch, on days that are not adjacent', () => {
    const data = buildSchool({ week: { days: [0, 3], lunchPeriod: 2 }, rows: [['7A', 'Maths', 'T1', 6]] });
    expect(cellsOf(lessonsFor(data))).toEqual(['0/1', '0/3', '0/4', '3/1', '3/3', '3/4']);
  });

  it('spreads subjects, levels days and leaves teachers no gaps where it can', () => {
    const rows = ['7A', '7B', '7C'].flatMap((name) => ['Maths', 'English', 'Art'].map((id) => [name, id, id, 5]));
    const data = buildSchool({ week: { periodsPerDay: 6 }, rows });
    expect(judge(data, lessonsFor(data))).toMatchObject({ bunching: 0, unevenness: 0, teacherGaps: 0 });
  });

  it('gives a class uneven days when its teacher is in on two only', () => {
    const teachers = { T1: { unavailable: cells([0, 1, 2], [1, 2, 3, 4]) } };
    const data = buildSchool({ rows: [['7A', 'Maths', 'T1', 8]], teachers });
    expect(judge(data, lessonsFor(data)).score).toBe(100);
  });

  it('moves a common course to the one slot that lets the rest fit', () => {
    // 7A has a lesson in every slot, and both of its teachers are away on Thursday in period 3.
    const away = { unavailable: [{ day: 3, period: 3 }] };
    const data = buildSchool({
      rows: [
        ['7A', 'Maths', 'T1', 10],
        ['7A', 'Art', 'T2', 9],
        ['7B', 'Maths', 'T3', 9],
        ['7B', 'Art', 'T4', 10],
        [null, 'Assembly', 'T5', 1],
      ],
      teachers: { T1: away, T2: away },
    });
    const lessons = lessonsFor(data);
    expect(judge(data, lessons).score).toBe(100);
    expect(cellsOf(lessons.filter(({ classId }) => classId === null))).toEqual(['3/3']);
  });

  it('completes a school in which every class, teacher and room is busy all week', () => {
    const random = createRandom(1);
    const eight = () => shuffle([...'12345678'], random);
    const rows = Array.from({ length: 30 }, (_, slot) => {
      const [teachers, rooms] = [eight(), eight()];
      return teachers.map((teacher, i) => [`C${i}`, `S${slot}`, `T${teacher}`, 1, `R${rooms[i]}`]);
    }).flat();
    const data = buildSchool({ week: { periodsPerDay: 6 }, rows });
    expect(judge(data, lessonsFor(data, { stopAtFirst: true }))).toMatchObject({ broken: [], score: 100 });
  });

  it('completes a tight made-up school of 30 classes', () => {
    const data = madeUpSchool({ classes: 30, seed: 7, tightness: 1 });
    expect(judge(data, lessonsFor(data, { stopAtFirst: true }))).toMatchObject({ broken: [], score: 100 });
  });
});

describe('the whole model', { timeout: 60_000 }, () => {
  it('completes a made-up secondary school, and polishes it', () => {
    const data = madeUpSchool({ classes: 12, seed: 2, wholeModel: true });
    const first = judge(data, lessonsFor(data, { stopAtFirst: true }));
    const polished = judge(data, lessonsFor(data));
    expect([first, polished]).toMatchObject(Array(2).fill({ broken: [], score: 100 }));
    expect(polished.discomfort).toBeLessThan(first.discomfort / 4);
  });

  it('puts a double where it spans neither lunch nor a break', () => {
    const week = { days: [0], periodsPerDay: 6, lunchPeriod: 4, breaksAfter: [1, 2] };
    const data = buildSchool({ week, rows: [['7A', 'Art', 'T1', 5, { longLessons: [2] }]] });
    expect(lessonsFor(data).filter(({ length }) => length === 2)).toMatchObject([{ period: 5 }]);
  });

  it('keeps a fixed time for every course that runs with it, and fills the day up to it', () => {
    const rows = [
      ['7A', 'French', 'T1', 1, { togetherId: 'options', fixed: [{ day: 2, period: 3 }] }],
      ['7A', 'German', 'T2', 1, { togetherId: 'options' }],
      ['7A', 'Maths', 'T3', 2],
    ];
    expect(cellsOf(lessonsFor(buildSchool({ rows })))).toEqual(['2/1', '2/2', '2/3', '2/3']);
  });

  it("picks a part-timer's days, and keeps their daily maximum", () => {
    const data = threeClasses({ teachers: { T4: { maxDays: 3, maxDailyHours: 3 } } });
    const days = lessonsFor(data).flatMap(({ teacherId, day }) => (teacherId === 'T4' ? [day] : []));
    expect(WEEKDAYS.map((day) => days.filter((each) => each === day).length).sort()).toEqual([0, 0, 3, 3, 3]);
  });

  it.for([1, 2, 3])('completes ragged classes of part-timers (seed %i)', (seed) => {
    const school = readSchool('raggedPartTimers');
    expect(judge(school, lessonsFor(school, { seed, stopAtFirst: true })).score).toBe(100);
  });

  it('completes a school on which ejection alone stays stuck', () => {
    const school = readSchool('stubbornSchool');
    let looks = 0;
    const lessons = lessonsFor(school, { stopAtFirst: true, clock: () => looks++, limitMs: 40_000 });
    expect(judge(school, lessons).score).toBe(100);
  });
});

describe('rooms', { timeout: 60_000 }, () => {
  const subjects = { Science: { requiresRoomType: 'Lab' } };
  const roomsOf = (lessons, requirementId) => [
    ...new Set(lessons.filter((lesson) => lesson.requirementId === requirementId).map(({ roomId }) => roomId)),
  ];

  it('uses the named room, one room of the type all week, or none', () => {
    const data = buildSchool({
      rows: [
        ['7A', 'Science', 'T1', 10, 'Lab 1'],
        ['7B', 'Science', 'T2', 10],
        ['7B', 'Maths', 'T3', 5],
      ],
      subjects,
      rooms: { 'Lab 1': { roomType: 'lab' }, 'Lab 2': { roomType: ' LAB' }, Hall: {} },
    });
    const lessons = lessonsFor(data);
    expect(['q0', 'q1', 'q2'].map((id) => roomsOf(lessons, id))).toEqual([['Lab 1'], ['Lab 2'], [null]]);
  });

  it('takes turns in the one room that is big enough', () => {
    const data = threeClasses({
      subjects,
      classes: { '7A': { studentCount: 30 }, '7B': { studentCount: 30 }, '7C': { studentCount: 12 } },
      rows: [['7B', 'Science', 'T5', 4]],
      rooms: { Small: { roomType: 'Lab', capacity: 15 }, Big: { roomType: 'Lab', capacity: 32 } },
    });
    expect(inspect(data, lessonsFor(data))).toMatchObject({ score: 100, smallRooms: [] });
  });

  it('hands rooms out so that all fit, even in a first timetable', () => {
    const sizes = [10, 20, 30, 40];
    const data = buildSchool({
      rows: sizes.map((size) => [`C${size}`, 'Science', `T${size}`, 20]),
      subjects,
      classes: Object.fromEntries(sizes.map((size) => [`C${size}`, { studentCount: size }])),
      rooms: Object.fromEntries(sizes.map((size) => [`R${size}`, { roomType: 'Lab', capacity: size }])),
    });
    for (const seed of [1, 2, 3]) {
      expect(inspect(data, lessonsFor(data, { seed, stopAtFirst: true }))).toMatchObject({
        score: 100,
        smallRooms: [],
      });
    }
  });

  it('uses a room that is too small rather than leave lessons out', () => {
    const data = buildSchool({
      rows: [
        ['7A', 'Science', 'T1', 20],
        ['7B', 'Science', 'T2', 20],
      ],
      subjects,
      classes: { '7A': { studentCount: 30 }, '7B': { studentCount: 30 } },
      rooms: { Small: { roomType: 'Lab', capacity: 15 }, Big: { roomType: 'Lab', capacity: 32 } },
    });
    expect(judge(data, lessonsFor(data)).score).toBe(100);
  });
});

describe('pinned lessons', { timeout: 60_000 }, () => {
  it('stay where they are, and the day is filled up to them', () => {
    const data = threeClasses();
    const pinned = [buildLesson(data, 'q0', 4, 5, { manual: true })];
    const lessons = lessonsFor(data, { pinned });
    expect(lessons.filter(({ manual }) => manual)).toEqual(pinned);
    expect(judge(data, lessons).score).toBe(100);
  });

  it('are placed afresh when they break a hard rule', () => {
    const data = threeClasses();
    const pinned = ['q0', 'q4'].map((id) => buildLesson(data, id, 0, 1, { manual: true }));
    const lessons = lessonsFor(data, { pinned });
    expect(lessons.filter(({ manual }) => manual)).toEqual([pinned[0]]);
    expect(judge(data, lessons)).toMatchObject({ broken: [], score: 100 });
  });
});

describe('a school that cannot be completed', { timeout: 60_000 }, () => {
  const lateOnly = (data) => ({ unavailable: usableCells(data.school).filter(({ period }) => period === 1) });

  it('acceptance 5: is blocked by a teacher over the maximum, whom the generator never overworks', () => {
    const data = buildSchool({ rows: [['7A', 'Maths', 'T1', 12]], teachers: { T1: { maxWeeklyHours: 10 } } });
    expect(precheck(data)).toMatchObject([{ teacherId: 'T1' }]);
    expect(judge(data, lessonsFor(data))).toMatchObject({ broken: [], placed: 10, classGaps: 0 });
  });

  it('accepts a gap that costs less than the lessons behind it', () => {
    const rows = [['7A', 'Maths', 'T1', 3]];
    const data = buildSchool({ rows, teachers: { T1: lateOnly(buildSchool({ rows })) } });
    expect(judge(data, lessonsFor(data))).toMatchObject({ placed: 3, classGaps: 1, score: 98 });
  });

  it.each([1, 2, 3, 4])('starts a class late when only that places its lessons (seed %i)', (seed) => {
    const data = buildSchool({ week: { days: [0] }, rows: ['7A', '7B'].map((name) => [name, 'Maths', 'T1', 2]) });
    expect(judge(data, lessonsFor(data, { seed }))).toMatchObject({ placed: 4, classGaps: 2, score: 96 });
  });

  it('leaves lessons out when a gap would cost more', () => {
    const rows = [...Array.from({ length: 10 }, (_, i) => [`C${i}`, 'Art', `A${i}`, 20]), ['7A', 'Maths', 'T1', 3]];
    const data = buildSchool({ rows, teachers: { T1: lateOnly(buildSchool({ rows })) } });
    expect(judge(data, lessonsFor(data))).toMatchObject({ placed: 200, classGaps: 0 });
  });

  it('leaves out a common lesson that would give every class gaps', () => {
    const rows = [...Array.from({ length: 6 }, (_, i) => [`C${i}`, 'Art', `A${i}`, 12]), [null, 'Assembly', 'T1', 1]];
    const teachers = Object.fromEntries(rows.map(([, , id]) => [id, { unavailable: cells([4], [1, 2, 3, 4]) }]));
    teachers.T1 = { unavailable: cells(WEEKDAYS, [1, 2, 3, 4]).slice(0, -1) };
    const data = buildSchool({ rows, teachers });
    expect(judge(data, lessonsFor(data))).toMatchObject({ placed: 72, classGaps: 0 });
  });

  it('names the room that the search fought over', () => {
    const data = buildSchool({
      rows: ['7A', '7B', '7C'].flatMap((name) => [
        [name, 'Music', `M${name}`, 8, 'Studio'],
        [name, 'Maths', `T${name}`, 12],
      ]),
    });
    const { lessons, bottlenecks } = generate(data, { seed: 1, clock: () => 0 });
    expect(judge(data, lessons)).toMatchObject({ broken: [], placed: 56, classGaps: 0 });
    expect(bottlenecks[0]).toMatchObject({ type: 'room', id: 'Studio' });
  });
});
