import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildLesson, buildSchool, damagedTimetables } from '../testing';
import { changesBetween } from './changes';
import { effectBetween } from './effect';
import { applyMoves, movesBetween, movesByBlock } from './moves';

const data = buildSchool({
  rows: [
    ['A', 'Maths', 'T1', 2],
    ['A', 'French', 'T2', 1, { togetherId: 'x', sharedWith: ['B'] }],
    ['A', 'German', 'T3', 1, { togetherId: 'x', coTeacherIds: ['T4'], roomId: 'Annex' }],
    ['C', 'Art', 'T5', 1],
  ],
});
const at = (id, day, period, changes?) => buildLesson(data, id, day, period, changes);
const before = [at('q0', 0, 1), at('q0', 1, 1), at('q1', 2, 1), at('q2', 2, 1), at('q3', 0, 1)];

test('the order of the lessons and their pins are no change', () => {
  const after = before.toReversed().map((lesson) => ({ ...lesson, manual: true }));
  expect(changesBetween(data, before, after)).toEqual({ moves: [], classIds: [], teacherIds: [] });
});

test('a block that moves changes the week of all its classes and teachers', () => {
  const after = before.map((lesson) => (lesson.day === 2 ? { ...lesson, day: 1, period: 3 } : lesson));
  const { moves, ...changed } = changesBetween(data, before, after);
  expect(changed).toEqual({ classIds: ['A', 'B'], teacherIds: ['T2', 'T3', 'T4'] });
  expect(movesByBlock(data, moves)).toMatchObject([[{ index: 2 }, { index: 3 }]]);
  expect(effectBetween(data, before, after)).toMatchObject({ gapsOpened: 3, gapsClosed: 0 });
});

test('of a course’s lessons, only those at another time have moved', () => {
  const { moves } = changesBetween(data, before, before.with(0, at('q0', 1, 1)).with(1, at('q0', 3, 1)));
  expect(moves).toMatchObject([{ kind: 'move', from: { day: 0 }, to: { day: 3 } }]);
});

test('against an older copy of the school, a new co-teacher is a change though no lesson moves', () => {
  const today = { ...data, requirements: data.requirements.with(3, { ...data.requirements[3], coTeacherIds: ['T1'] }) };
  expect(changesBetween(today, before, before, data)).toMatchObject({
    moves: [],
    classIds: ['C'],
    teacherIds: ['T1', 'T5'],
  });
});

test('the moves between any two timetables turn the one into the other', { timeout: 120_000 }, () => {
  const spell = (lessons) => lessons.map((lesson) => JSON.stringify(Object.entries(lesson).sort())).sort();
  fc.assert(
    fc.property(damagedTimetables(), damagedTimetables(), ({ lessons }, other) => {
      const after = [...other.lessons.slice(0, 20), ...lessons.slice(5)];
      expect(spell(applyMoves(lessons, movesBetween(lessons, after)))).toEqual(spell(after));
    }),
    { seed: 1, numRuns: 100 },
  );
});
