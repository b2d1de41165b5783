import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  arriveLegally,
  buildLesson,
  buildSchool,
  damagedTimetables,
  judge,
  lessonsInEachRoom,
  listClassGaps,
} from '../testing';
import { applyMoves } from './moves';
import { removalOf, verdictAt, verdictsFor } from './verdicts';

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
const verdict = (lessons, day, period) => verdictAt(data, lessons, 0, classA, { day, period });

test('a free cell allows the move, even when it opens a gap', () => {
  expect(verdict([at('q0', 0, 1)], 0, 3)).toMatchObject({
    kind: 'free',
    edit: { moves: [{ to: { day: 0, period: 3, manual: true } }], effect: { gapsOpened: 2 } },
  });
});

test('a refusal names the conflict and the lesson in the way', () => {
  expect(verdict([at('q0', 0, 1), at('q2', 0, 2)], 0, 2)).toMatchObject({
    kind: 'refused',
    conflicts: [{ kind: 'teacherClash', teacherId: 'T1', lessons: [1] }],
  });
  expect(verdict([at('q0', 0, 1)], 0, 4)).toMatchObject({ conflicts: [{ kind: 'lunch' }] });
});

test('a swap is offered only when it is legal both ways', () => {
  expect(verdict([at('q0', 0, 1), at('q1', 0, 2, inFirst)], 0, 2)).toMatchObject({
    kind: 'swap',
    edit: { moves: [{ to: { period: 2 } }, { index: 1, to: { period: 1, roomId: 'First', manual: true } }] },
  });
  expect(verdict([at('q0', 1, 3), at('q1', 0, 2, inFirst)], 0, 2)).toMatchObject({
    kind: 'refused',
    conflicts: [{ kind: 'classClash' }],
    swapConflicts: [{ kind: 'teacherUnavailable', teacherId: 'T2', cell: { day: 1, period: 3 } }],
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

test('a common course needs every class to be free', () => {
  const lessons = [at('q4', 0, 1), at('q2', 0, 2)];
  expect(verdict(lessons, 0, 2)).toMatchObject({ kind: 'refused', conflicts: [{ kind: 'classClash', classId: 'B' }] });
  expect(verdict(lessons, 1, 1)).toMatchObject({ kind: 'free', edit: { effect: { gapsOpened: 1 } } });
});

test('a lesson in conflict can be put down where it stands, to take its new teacher', () => {
  expect(verdict([at('q0', 0, 1)], 0, 1).kind).toBe('current');
  expect(verdict([at('q0', 0, 1, { teacherId: 'T3' })], 0, 1).edit.moves[0].to.teacherId).toBe('T1');
});

test('a lesson too many can be moved, and one without a requirement can only be removed', () => {
  expect(verdict([at('q0', 0, 1), at('q0', 0, 1)], 0, 2).kind).toBe('free');
  const orphan = [at('q0', 0, 1, { requirementId: 'gone' })];
  expect(verdict(orphan, 0, 2)).toMatchObject({ kind: 'refused', conflicts: [{ kind: 'requirementDeleted' }] });
  expect(applyMoves(orphan, removalOf(data, orphan, 0).moves)).toEqual([]);
});

const expectTrueEffect = (data, lessons, { moves, effect }) => {
  const changed = applyMoves(lessons, moves);
  const [before, after] = [lessons, changed].map((each) => judge(data, each));
  const [gapsBefore, gapsAfter] = [lessons, changed].map((each) => listClassGaps(data, each));
  expect(effect).toMatchObject({
    gapsClosed: gapsBefore.filter((gap) => !gapsAfter.includes(gap)).length,
    gapsOpened: gapsAfter.filter((gap) => !gapsBefore.includes(gap)).length,
    ...Object.fromEntries(
      ['bunching', 'unevenness', 'teacherGaps', 'discomfort'].map((k) => [k, after[k] - before[k]]),
    ),
  });
};

test(
  'every offered move is legal with the effect stated, and every refused one is illegal',
  { timeout: 120_000 },
  () => {
    const seen = { current: 0, free: 0, swap: 0, refused: 0 };
    fc.assert(
      fc.property(damagedTimetables(), fc.noBias(fc.nat()), ({ data, lessons }, choice) => {
        fc.pre(lessons.length > 0 && lessons.length < 80);
        const index = choice % lessons.length;
        const from = lessons[index];
        const views = [
          { type: 'class', id: from.classId ?? 'c0' },
          { type: 'teacher', id: from.teacherId },
          ...(from.roomId ? [{ type: 'room', id: from.roomId }] : []),
        ];
        expectTrueEffect(data, lessons, removalOf(data, lessons, index));
        fc.pre(data.requirements.some(({ id }) => id === from.requirementId));
        for (const { kind, cell, edit } of verdictsFor(data, lessons, index, views[choice % views.length])) {
          seen[kind]++;
          if (edit) {
            const arrivals = edit.moves.map(({ to }) => to);
            expect(arrivals[0]).toMatchObject(cell);
            expect(arriveLegally(data, lessons, applyMoves(lessons, edit.moves), arrivals)).toBe(true);
            expectTrueEffect(data, lessons, edit);
          } else if (kind === 'refused') {
            for (const to of lessonsInEachRoom(data, from.requirementId, cell)) {
              expect(arriveLegally(data, lessons, lessons.with(index, to), [to])).toBe(false);
            }
          }
        }
      }),
      { seed: 1, numRuns: 200 },
    );
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
  },
);
