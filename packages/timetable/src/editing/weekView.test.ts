import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIST_OF } from '../entities';
import { inspect } from '../rules';
import { buildLesson, buildSchool, damagedTimetables } from '../testing';
import { troubleByView, viewOfConflict, weekView } from './weekView';

const data = buildSchool({
  week: { days: [0, 2], periodsPerDay: 5, lunchPeriod: 4, halfDays: [{ day: 2, lastPeriod: 2 }] },
  rows: [
    ['A', 'Maths', 'T1', 3, 'Annex'],
    ['B', 'Maths', 'T1', 1],
    [null, 'Assembly', 'T2', 1],
  ],
  teachers: { T1: { unavailable: [{ day: 2, period: 2 }] } },
});
const at = (id, day, period, changes?) => buildLesson(data, id, day, period, changes);
const lessons = [at('q0', 0, 1), at('q0', 0, 3), at('q1', 0, 1), at('q2', 2, 1), at('q0', 1, 1)];
const sketch = (view, draw) => weekView(data, lessons, view).days.map((cells) => cells.map(draw).join(' '));

test("a class's view has its lessons, common courses, closed cells and empty slots", () => {
  const view = { type: 'class', id: 'A' };
  expect(sketch(view, (cell) => cell.lessons[0]?.subject.name ?? (cell.isEmptySlot ? 'empty' : cell.kind))).toEqual([
    'Maths empty Maths lunch usable',
    'Assembly usable pastHalfDay pastHalfDay pastHalfDay',
  ]);
  expect(weekView(data, lessons, view)).toMatchObject({
    outsideWeek: [{ index: 4, conflicts: [{ kind: 'outsideWeek' }] }],
    conflicts: [{ kind: 'teacherClash' }, { kind: 'outsideWeek' }],
    unplaced: [{ requirementId: 'q0', hours: 1 }],
  });
});

test("a teacher's view has both lessons of a clash, gaps and unavailable cells", () => {
  const draw = (cell) => (cell.isUnavailable ? 'away' : cell.isTeacherGap ? 'gap' : cell.lessons.length);
  expect(sketch({ type: 'teacher', id: 'T1' }, draw)).toEqual(['2 gap 1 0 0', '0 away 0 0 0']);
});

test('a lesson is shown with its records, or without those that were deleted', () => {
  const shown = (among, index) =>
    weekView(data, among, { type: 'class', id: 'A' })
      .days.flat()
      .flatMap((cell) => cell.lessons)
      .find((each) => each.index === index);
  expect(shown(lessons, 0)).toMatchObject({ schoolClass: { name: 'A' }, room: { name: 'Annex' } });
  expect(shown(lessons, 3)).toMatchObject({ isCommon: true, schoolClass: null, teacher: { name: 'T2' } });
  const orphan = at('q0', 0, 1, { requirementId: 'gone', teacherId: 'gone' });
  expect(shown([orphan], 0)).toMatchObject({ subject: null, teacher: null, schoolClass: { name: 'A' } });
});

test('a conflict leads to the record at fault, or else to its class', () => {
  expect(inspect(data, lessons).conflicts.map((conflict) => viewOfConflict(data, lessons, conflict))).toEqual([
    { type: 'teacher', id: 'T1' },
    { type: 'class', id: 'A' },
  ]);
});

test('the counts for choosing a view are those that the view shows', { timeout: 120_000 }, () => {
  fc.assert(
    fc.property(damagedTimetables(), ({ data, lessons }) => {
      for (const type of ['class', 'teacher', 'room']) {
        const troubles = troubleByView(data, lessons, type);
        for (const { id } of data[LIST_OF[type]]) {
          const { days, conflicts } = weekView(data, lessons, { type, id });
          const emptySlots = days.flat().filter((cell) => cell.isEmptySlot).length;
          expect(troubles.get(id) ?? { conflicts: 0, emptySlots: 0 }).toEqual({
            conflicts: conflicts.length,
            emptySlots,
          });
        }
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
