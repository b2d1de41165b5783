import { describe, expect, test } from 'vitest';

import { buildLesson, buildSchool } from '../testing';
import { pinningOf, removalOf, unpinningOfAll } from './inPlace';
import { applyMoves } from './moves';
import { verdictsFor } from './verdicts';

const data = buildSchool({
  week: { days: [0, 1], lunchPeriod: 4 },
  rows: [
    ['A', 'Maths', 'T1', 1],
    ['A', 'Science', 'T2', 1],
    ['B', 'Maths', 'T1', 1],
    ['B', 'Science', 'T3', 1],
    [null, 'Assembly', 'T4', 1],
  ],
  teachers: { T2: { unavailable: [{ day: 1, period: 3 }] } },
  subjects: { Science: { requiresRoomType: 'lab' } },
  rooms: { First: { roomType: 'lab' }, Second: { roomType: 'lab' } },
});
const at = (id, day, period, changes?) => buildLesson(data, id, day, period, changes);
const classA = { type: 'class', id: 'A' };
const inFirst = { roomId: 'First' };
const verdictAt = (school, lessons, index, view, { day, period }) =>
  verdictsFor(school, lessons, index, view).find(({ cell }) => cell.day === day && cell.period === period);
const verdict = (lessons, day, period) => verdictAt(data, lessons, 0, classA, { day, period });

test('a free cell allows the move, even when it opens a gap', () => {
  expect(verdict([at('q0', 0, 1)], 0, 3)).toMatchObject({
    kind: 'free',
    edit: { moves: [{ to: { day: 0, period: 3, manual: true } }], effect: { gapsOpened: 2 } },
  });
});

test('a refusal names the conflict and the lesson in the way, and lunch gets no verdict', () => {
  expect(verdict([at('q0', 0, 1), at('q2', 0, 2), at('q3', 0, 1, inFirst)], 0, 2)).toMatchObject({
    kind: 'refused',
    conflicts: [{ kind: 'teacherClash', teacherId: 'T1', lessons: [1] }],
  });
  expect(verdict([at('q0', 0, 1)], 0, 4)).toBeUndefined();
});

test('a swap is offered only when it is legal both ways', () => {
  expect(verdict([at('q0', 0, 1), at('q1', 0, 2, inFirst)], 0, 2)).toMatchObject({
    kind: 'swap',
    edit: { moves: [{ to: { period: 2 } }, { index: 1, to: { period: 1, roomId: 'First', manual: false } }] },
  });
  expect(verdict([at('q0', 1, 3), at('q1', 0, 2, inFirst)], 0, 2)).toMatchObject({
    kind: 'refused',
    conflicts: [{ kind: 'classClash' }],
    swapConflicts: [{ kind: 'teacherUnavailable', teacherId: 'T2', cell: { day: 1, period: 3 } }],
  });
});

test('a swap with a lesson of the class is offered in the teacher’s and the room’s view too', () => {
  const lessons = [at('q1', 0, 1, inFirst), at('q0', 0, 2)];
  for (const view of [
    { type: 'teacher', id: 'T2' },
    { type: 'room', id: 'First' },
  ]) {
    expect(verdictAt(data, lessons, 0, view, { day: 0, period: 2 }).kind).toBe('swap');
  }
});

test('in a room’s view, a lesson dropped on another trades with it, though another room is free', () => {
  const lessons = [at('q1', 0, 1, inFirst), at('q3', 0, 2, inFirst)];
  expect(verdictAt(data, lessons, 0, { type: 'room', id: 'First' }, { day: 0, period: 2 })).toMatchObject({
    kind: 'swap',
    edit: { moves: [{ to: inFirst }, { to: inFirst }] },
  });
});

test('a swap says that it displaces a pin, and takes the pin off', () => {
  expect(verdict([at('q0', 0, 1), at('q1', 0, 2, { ...inFirst, manual: true })], 0, 2).edit).toMatchObject({
    moves: [{ to: { manual: true } }, { to: { manual: false } }],
    effect: { pinsMoved: 1 },
  });
});

test('two hours of one requirement are not offered as a swap', () => {
  expect(verdict([at('q0', 0, 1), at('q0', 0, 2)], 0, 2).kind).toBe('current');
  expect(verdict([at('q0', 0, 4), at('q0', 0, 2)], 0, 2)).toMatchObject({ kind: 'refused', swapConflicts: [] });
});

test('a typed room is kept when it is free, and chosen again when it is not', () => {
  const lessons = [at('q1', 0, 1, { roomId: 'Second' }), at('q3', 0, 2, { roomId: 'Second' })];
  expect(verdict(lessons, 0, 3).edit.moves[0].to.roomId).toBe('Second');
  expect(verdict(lessons, 0, 2).edit.moves[0].to.roomId).toBe('First');
});

test('a common course trades with every class’s lesson, or is refused in the name of them all', () => {
  const lessons = [at('q4', 1, 3), at('q2', 0, 2), at('q1', 0, 2, inFirst)];
  expect(verdict(lessons, 0, 2)).toMatchObject({
    conflicts: [{ kind: 'classClash', classIds: ['A', 'B'] }],
    swapConflicts: [{ kind: 'teacherUnavailable' }],
  });
  expect(verdict(lessons.with(0, at('q4', 0, 1)), 0, 2).edit.moves.map(({ to }) => to.period)).toEqual([2, 1, 1]);
});

test('a lesson in conflict can be put down where it stands, to take its new teacher', () => {
  expect(verdict([at('q0', 0, 1)], 0, 1).kind).toBe('current');
  expect(verdict([at('q0', 0, 1, { teacherId: 'T3' })], 0, 1).edit.moves[0].to.teacherId).toBe('T1');
});

test('a lesson too many, and one without a requirement, can only be removed', () => {
  expect(verdict([at('q0', 0, 4), at('q0', 0, 1)], 0, 2)).toMatchObject({ conflicts: [{ kind: 'tooManyLessons' }] });
  const orphan = [at('q0', 0, 1, { requirementId: 'gone' })];
  expect(verdict(orphan, 0, 2)).toMatchObject({ kind: 'refused', conflicts: [{ kind: 'requirementDeleted' }] });
  expect(applyMoves(orphan, removalOf(data, orphan, 0).moves)).toEqual([]);
});

describe('long, together and fixed lessons', () => {
  const school = buildSchool({
    week: { days: [0, 1, 2] },
    rows: [
      ['A', 'Science', 'T1', 2, { longLessons: [2] }],
      ['A', 'Maths', 'T2', 1],
      ['A', 'Art', 'T3', 3],
      ['A', 'French', 'T4', 1, { togetherId: 'x' }],
      ['A', 'German', 'T5', 1, { togetherId: 'x' }],
      ['A', 'Choir', 'T6', 1, { fixed: [{ day: 2, period: 1 }] }],
    ],
    teachers: { T3: { maxDays: 1, maxDailyHours: 2 } },
  });
  const on = (id, day, period) => buildLesson(school, id, day, period, id === 'q0' ? { length: 2 } : {});
  const drop = (lessons, index, day, period) => verdictAt(school, lessons, index, classA, { day, period });
  const after = (lessons, ...where) =>
    applyMoves(lessons, drop(lessons, ...where).edit.moves).map(({ day, period }) => `${day}:${period}`);

  test('a double trades places with two singles, whichever of the three is moved', () => {
    const lessons = [on('q0', 0, 1), on('q1', 1, 3), on('q2', 1, 4)];
    const traded = ['1:3', '0:1', '0:2'];
    expect([after(lessons, 0, 1, 3), after(lessons, 1, 0, 1), after(lessons, 2, 0, 2)]).toEqual([
      traded,
      traded,
      traded,
    ]);
  });

  test('a double and the single beside it close up', () => {
    const lessons = [on('q0', 0, 1), on('q1', 0, 3)];
    for (const [index, period] of [
      [0, 2],
      [1, 1],
    ])
      expect(after(lessons, index, 0, period)).toEqual(['0:2', '0:1']);
  });

  test('courses that run together are moved, removed and pinned as one', () => {
    const lessons = [on('q3', 0, 1), on('q1', 0, 2), on('q4', 0, 1)];
    expect(after(lessons, 2, 0, 2)).toEqual(['0:2', '0:1', '0:2']);
    expect(applyMoves(lessons, removalOf(school, lessons, 2).moves)).toEqual([lessons[1]]);
    const pinned = applyMoves(lessons, pinningOf(school, lessons, 0, true).moves);
    expect(pinned.map(({ manual }) => manual)).toEqual([true, false, true]);
    expect(applyMoves(pinned, unpinningOfAll(school, pinned).moves)).toEqual(lessons);
  });

  test('a fixed lesson is neither moved nor displaced', () => {
    const lessons = [on('q5', 2, 1), on('q1', 0, 1)];
    expect(drop(lessons, 0, 1, 1).conflicts).toMatchObject([{ kind: 'notAtFixedTime' }]);
    expect(drop(lessons, 1, 2, 1).swapConflicts).toMatchObject([{ kind: 'notAtFixedTime' }]);
  });

  test('a teacher’s limits refuse what adds to them, but not a step towards keeping them', () => {
    const lessons = [on('q2', 0, 1), on('q2', 1, 1), on('q2', 1, 2)];
    expect(drop(lessons, 0, 1, 3).conflicts).toMatchObject([{ kind: 'dailyMaximum', amount: 3 }]);
    expect(drop(lessons, 1, 2, 1).conflicts).toMatchObject([{ kind: 'daysMaximum', amount: 3 }]);
    expect(drop(lessons, 1, 0, 2).kind).toBe('free');
  });
});
