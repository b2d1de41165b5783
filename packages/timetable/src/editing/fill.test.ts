import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIST_OF, usableCells } from '../entities';
import { blockersAt, inspect } from '../rules';
import { arriveLegally, buildLesson, buildSchool, damagedTimetables, judge, lessonsInEachRoom } from '../testing';
import { fillList, verdictsForUnplaced } from './fill';
import { applyMoves } from './moves';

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
    rows: [['A', 'Science', 'T1', 2]],
    teachers: { T1: { maxWeeklyHours: 1 } },
    subjects: { Science: { requiresRoomType: 'lab' } },
  });
  const blockers = blockersAt(school, [buildLesson(school, 'q0', 0, 1)], 'q0', { day: 0, period: 2 });
  expect(blockers.map(({ kind }) => kind)).toEqual(['lunch', 'noFreeRoom', 'teacherOverMaximum']);
});

test('a fully placed requirement has nowhere to go', () => {
  expect(verdictsForUnplaced(data, [at('q1', 0, 1)], 'q1')).toEqual([]);
});

/** Adds a lesson, or moves one that doesn't count, in every room, and asks the checker. */
const canFill = (data, lessons, requirementId, cell, roomId) => {
  const { uncounted } = inspect(data, lessons);
  const sources = [-1, ...uncounted.filter((index) => lessons[index].requirementId === requirementId)];
  return lessonsInEachRoom(data, requirementId, cell).some(
    (to) =>
      (roomId === undefined || to.roomId === roomId) &&
      sources.some((source) => {
        const after = [...lessons.filter((_, index) => index !== source), to];
        return arriveLegally(data, lessons, after, [to]);
      }),
  );
};

const belongsTo = (data, { type, id }, requirement) => {
  if (type === 'class') return requirement.isCommon || requirement.classId === id;
  if (type === 'teacher') return requirement.teacherId === id;
  const { requiresRoomType } = data.subjects.find((subject) => subject.id === requirement.subjectId);
  const { roomType } = data.rooms.find((room) => room.id === id);
  return requirement.roomId ? requirement.roomId === id : !!roomType && roomType.toLowerCase() === requiresRoomType;
};

test('the fill list equals the brute-force list, in every view', { timeout: 120_000 }, () => {
  let offered = 0;
  fc.assert(
    fc.property(damagedTimetables(), fc.noBias(fc.nat()), ({ data, lessons }, choice) => {
      const { unplaced, uncounted } = inspect(data, lessons);
      const all = usableCells(data.school);
      const cells = all.filter((_, i) => (i + choice) % Math.ceil(all.length / 4) === 0);
      const waiting = data.requirements.filter(({ id }) => unplaced.some((each) => each.requirementId === id));
      const before = judge(data, lessons);
      for (const type of ['class', 'teacher', 'room']) {
        const records = data[LIST_OF[type]];
        if (records.length === 0) continue;
        const view = { type, id: records[choice % records.length].id };
        const candidates = waiting.filter((requirement) => belongsTo(data, view, requirement)).map(({ id }) => id);
        for (const cell of cells) {
          const { options, blocked } = fillList(data, lessons, view, cell);
          const legal = candidates.filter((id) =>
            canFill(data, lessons, id, cell, type === 'room' ? view.id : undefined),
          );
          expect(options.map(({ lesson }) => lesson.requirementId).sort()).toEqual([...legal].sort());
          expect(blocked.map(({ requirementId }) => requirementId)).toEqual(
            candidates.filter((id) => !legal.includes(id)),
          );
          for (const { lesson, edit } of options) {
            const after = applyMoves(lessons, edit.moves);
            expect(arriveLegally(data, lessons, after, [lesson])).toBe(true);
            if (uncounted.length === 0) expect(judge(data, after).placed).toBe(before.placed + 1);
            offered++;
          }
        }
      }
      for (const { id } of waiting.slice(0, 1)) {
        const verdicts = verdictsForUnplaced(data, lessons, id).filter(({ cell }) =>
          cells.some(({ day, period }) => day === cell.day && period === cell.period),
        );
        expect(verdicts.map(({ kind }) => kind === 'free')).toEqual(
          cells.map((cell) => canFill(data, lessons, id, cell)),
        );
      }
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(offered).toBeGreaterThan(100);
});
