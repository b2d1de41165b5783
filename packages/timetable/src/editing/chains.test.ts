import { expect, test } from 'vitest';

import { away, buildLesson, buildSchool } from '../testing';
import { finish } from '../work';
import { findChains } from './chains';

const data = buildSchool({
  week: { days: [0], periodsPerDay: 3 },
  rows: [
    ['A', 'Maths', 'T1', 1],
    ['A', 'Art', 'T2', 1],
    ['B', 'Maths', 'T1', 1],
    ['B', 'Music', 'T3', 1],
  ],
  teachers: { T1: { maxWeeklyHours: 2 } },
});
const at = (id, period) => buildLesson(data, id, 0, period);
const cell = (period) => ({ day: 0, period });
const spell = (lessons, goal, school = data) =>
  finish(findChains(school, lessons, goal)).map(({ moves }) =>
    moves.map(({ to }) => `${to.requirementId} to ${to.period}`).join(', '),
  );

test('makes room for an unplaced lesson, shortest chain first', () => {
  expect(spell([at('q1', 1), at('q3', 1), at('q2', 2)], { kind: 'place', requirementId: 'q0' })).toEqual([
    'q0 to 1, q1 to 2',
    'q0 to 2, q2 to 1, q3 to 2',
  ]);
});

test('makes room for a refused move', () => {
  const full = [at('q0', 1), at('q1', 2), at('q3', 1), at('q2', 2)];
  const chains = spell(full, { kind: 'move', index: 0, cell: cell(2) });
  expect(chains.map((chain) => chain.split(', ').sort())).toEqual([['q0 to 2', 'q1 to 1', 'q2 to 1', 'q3 to 2']]);
});

test('fills an empty slot with the help of an unplaced lesson that cannot go there itself', () => {
  const goal = { kind: 'fill', view: { type: 'class', id: 'A' }, cell: cell(2) };
  expect(spell([at('q1', 1), at('q3', 1), at('q2', 2)], goal)[0]).toBe('q0 to 1, q1 to 2');
});

test('closes a gap when the class has nothing unplaced', () => {
  const goal = { kind: 'fill', view: { type: 'class', id: 'A' }, cell: cell(2) };
  expect(spell([at('q0', 1), at('q1', 3)], goal)[0]).toBe('q1 to 2');
});

test('offers nothing for lunch, for a placed requirement or past a teacher’s maximum', () => {
  expect(spell([at('q0', 1)], { kind: 'move', index: 0, cell: cell(9) })).toEqual([]);
  expect(spell([at('q0', 1)], { kind: 'place', requirementId: 'q0' })).toEqual([]);
  const teachers = data.teachers.map((teacher) => ({ ...teacher, maxWeeklyHours: 1 }));
  expect(spell([at('q0', 1)], { kind: 'place', requirementId: 'q2' }, { ...data, teachers })).toEqual([]);
});

test('pins only the lesson that was asked for, and never moves another pin', () => {
  const lessons = [at('q1', 1), at('q3', 1), at('q2', 2)];
  const goal = { kind: 'place', requirementId: 'q0' };
  expect(finish(findChains(data, lessons, goal))[0].moves.map(({ to }) => to.manual)).toEqual([true, false]);
  expect(spell(lessons.with(0, { ...lessons[0], manual: true }), goal)).toEqual(['q0 to 2, q2 to 1, q3 to 2']);
});

test('clears two singles out of a double’s way, and moves courses that run together as one', () => {
  const school = buildSchool({
    week: { days: [0], periodsPerDay: 4 },
    rows: [
      ['A', 'Science', 'T1', 2, { longLessons: [2] }],
      ['A', 'French', 'T2', 1, { togetherId: 'x' }],
      ['A', 'German', 'T3', 1, { togetherId: 'x' }],
      ['A', 'Art', 'T4', 1],
    ],
    teachers: { T1: away('..xx'), T4: away('..x.') },
  });
  const lessons = [buildLesson(school, 'q1', 0, 1), buildLesson(school, 'q2', 0, 1), buildLesson(school, 'q3', 0, 2)];
  expect(spell(lessons, { kind: 'place', requirementId: 'q0', length: 2 }, school)).toEqual([
    'q0 to 1, q3 to 4, q1 to 3, q2 to 3',
  ]);
});

test('does not take a gap for closed while a lesson in conflict still comes after it', () => {
  const school = { ...data, school: { ...data.school, days: [0, 1] } };
  const lessons = [at('q0', 1), at('q1', 3), { ...at('q1', 3), requirementId: 'gone' }];
  const goal = { kind: 'fill', view: { type: 'class', id: 'A' }, cell: cell(2) };
  const chains = finish(findChains(school, lessons, goal));
  expect(chains[0].moves).toMatchObject([{ to: { requirementId: 'q1', ...cell(2) } }]);
  expect(chains.map(({ effect }) => effect.gapsClosed)).not.toContain(0);
});
