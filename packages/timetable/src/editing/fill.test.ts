import { expect, test } from 'vitest';

import { inspect } from '../rules';
import { blockersAt, buildLesson, buildSchool } from '../testing';
import { fillList, verdictsForUnplaced } from './fill';
import { applyMoves } from './moves';
import { waitingIn } from './waiting';

const data = buildSchool({
  week: { days: [0, 1] },
  rows: [
    ['A', 'Maths', 'T1', 2],
    ['A', 'History', 'T2', 1],
    ['A', 'Science', 'T3', 2],
    ['B', 'History', 'T2', 1],
    ['B', 'Science', 'T4', 1],
  ],
  classes: { A: { studentCount: 30 } },
  subjects: { Science: { requiresRoomType: 'lab' } },
  rooms: { Small: { roomType: 'lab', capacity: 10 }, First: { roomType: 'lab' }, Second: { roomType: 'lab' } },
});
const at = (id, day, period, changes?) => buildLesson(data, id, day, period, changes);
const classA = { type: 'class', id: 'A' };

test('offers the legal lessons best first, with their effect, and says what blocks the rest', () => {
  const lessons = [at('q0', 0, 1), at('q2', 0, 3, { roomId: 'Second' }), at('q3', 0, 2)];
  const { options, blocked } = fillList(data, lessons, classA, { day: 0, period: 2 });
  expect(options).toMatchObject([
    { lesson: { requirementId: 'q0', manual: true }, edit: { effect: { gapsClosed: 1, sameSubjectThatDay: 2 } } },
    { lesson: { requirementId: 'q2', roomId: 'Second' }, edit: { effect: { bunching: 1 } } },
  ]);
  expect(blocked).toMatchObject([
    { requirementId: 'q1', conflicts: [{ kind: 'teacherClash', teacherId: 'T2', lessons: [2] }] },
  ]);
});

test('a lesson that would bunch its subject comes after one that would not', () => {
  const { options } = fillList(data, [at('q0', 0, 1)], classA, { day: 0, period: 2 });
  expect(options.map(({ lesson }) => lesson.requirementId)).toEqual(['q2', 'q1', 'q0']);
});

test('avoids a room that is too small, unless the view is of that room', () => {
  const cell = { day: 0, period: 1 };
  expect(fillList(data, [], { type: 'teacher', id: 'T3' }, cell).options[0]!.lesson.roomId).toBe('First');
  expect(fillList(data, [], { type: 'room', id: 'Small' }, cell).options).toMatchObject([
    { lesson: { requirementId: 'q4', roomId: 'Small' } },
    { lesson: { requirementId: 'q2', roomId: 'Small' }, edit: { effect: { roomTooSmall: true } } },
  ]);
});

test('a lesson on a removed day is unplaced, and filling a cell with it moves it', () => {
  const { options } = fillList(data, [at('q1', 4, 1)], { type: 'teacher', id: 'T2' }, { day: 0, period: 1 });
  expect(options[0]!.edit.moves).toMatchObject([{ kind: 'move', index: 0, to: { day: 0, period: 1 } }]);
});

test('names a missing room type, a full teacher and lunch', () => {
  const school = buildSchool({
    week: { lunchPeriod: 2 },
    rows: [
      ['A', 'Science', 'T1', 1],
      ['A', 'Art', 'T1', 1],
    ],
    teachers: { T1: { maxWeeklyHours: 1 } },
    subjects: { Science: { requiresRoomType: 'lab' } },
  });
  const blockers = blockersAt(
    school,
    [buildLesson(school, 'q1', 0, 1)],
    { requirementId: 'q0' },
    { day: 0, period: 2 },
  );
  expect(blockers.map(({ kind }) => kind)).toEqual(['lunch', 'noSuchRoom', 'teacherOverMaximum']);
});

test('a fully placed requirement has nowhere to go', () => {
  expect(verdictsForUnplaced(data, [at('q1', 0, 1)], { requirementId: 'q1' })).toEqual([]);
});

const whole = buildSchool({
  week: { days: [0] },
  rows: [
    ['A', 'Science', 'T1', 2, { longLessons: [2] }],
    ['B', 'French', 'T2', 1, { togetherId: 'x' }],
    ['B', 'German', 'T3', 1, { togetherId: 'x' }],
    ['C', 'Choir', 'T4', 1, { fixed: [{ day: 0, period: 2 }] }],
  ],
});
const fill = (lessons, id, period) => fillList(whole, lessons, { type: 'class', id }, { day: 0, period });

test('a double is offered for a cell that it only ends in', () => {
  expect(fill([], 'A', 2).options).toMatchObject([{ length: 2, lesson: { period: 1, length: 2 } }]);
});

test('a double takes the place of the singles that its course had before', () => {
  const singles = [buildLesson(whole, 'q0', 0, 1), buildLesson(whole, 'q0', 0, 4)];
  expect(applyMoves(singles, fill(singles, 'A', 2).options[0].edit.moves)).toMatchObject([{ period: 1, length: 2 }]);
});

test('courses that run together are one offer, which gathers their lessons from where they were', () => {
  const apart = [buildLesson(whole, 'q1', 0, 2), buildLesson(whole, 'q2', 0, 3)];
  const { options } = fill(apart, 'B', 1);
  expect(options).toMatchObject([{ requirementIds: ['q1', 'q2'], count: 1 }]);
  expect(inspect(whole, applyMoves(apart, options[0].edit.moves))).toMatchObject({ conflicts: [], placed: 2 });
});

test('a fixed lesson is offered at its time alone', () => {
  const times = [{ day: 0, period: 2 }];
  expect(waitingIn(whole, [], { type: 'teacher', id: 'T4' })).toMatchObject([{ fixedAt: times }]);
  expect(fill([], 'C', 1).blocked).toMatchObject([{ conflicts: [{ kind: 'notAtFixedTime', times }] }]);
  expect(fill([], 'C', 2).options).toHaveLength(1);
});

test('a lesson that is stored twice at its fixed time leaves no hour to fill', () => {
  const school = buildSchool({ rows: [['A', 'Maths', 'T1', 2, { fixed: [{ day: 0, period: 1 }] }]] });
  const twice = [buildLesson(school, 'q0', 0, 1), buildLesson(school, 'q0', 0, 1)];
  expect(fillList(school, twice, { type: 'class', id: 'A' }, { day: 1, period: 1 })).toMatchObject({
    options: [],
    blocked: [{ conflicts: [{ kind: 'tooManyLessons' }] }],
  });
});
