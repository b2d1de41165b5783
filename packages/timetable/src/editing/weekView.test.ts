import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIST_OF } from '../entities';
import { inspect } from '../rules';
import { buildLesson, buildSchool, damagedTimetables } from '../testing';
import { blockAt, troubleByView, viewOfConflict, weekView } from './weekView';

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
  expect(sketch(view, (cell) => (cell.isTaken ? 'taken' : cell.isEmptySlot ? 'empty' : cell.kind))).toEqual([
    'taken empty taken lunch usable',
    'taken usable pastHalfDay pastHalfDay pastHalfDay',
  ]);
  expect(weekView(data, lessons, view)).toMatchObject({
    blocks: [{ index: 0 }, { index: 1 }, { index: 3 }],
    outsideWeek: [{ index: 4, conflicts: [{ kind: 'outsideWeek' }] }],
    conflicts: [{ kind: 'teacherClash' }, { kind: 'outsideWeek' }],
    waiting: [{ requirementId: 'q0', count: 1 }],
  });
});

test("a teacher's view has both lessons of a clash, gaps and unavailable cells", () => {
  const draw = (cell) => (cell.isUnavailable ? 'away' : cell.isTeacherGap ? 'gap' : Number(cell.isTaken));
  expect(sketch({ type: 'teacher', id: 'T1' }, draw)).toEqual(['1 gap 1 0 0', '0 away 0 0 0']);
  expect(weekView(data, lessons, { type: 'teacher', id: 'T1' }).blocks.map(({ index }) => index)).toEqual([0, 2, 1]);
});

test('a lesson is shown with its records, or without those that were deleted', () => {
  const shown = (among, index) => blockAt(data, among, index).parts[0];
  expect(shown(lessons, 0)).toMatchObject({ classes: [{ name: 'A' }], room: { name: 'Annex' } });
  expect(shown(lessons, 3)).toMatchObject({ isCommon: true, teachers: [{ name: 'T2' }] });
  const orphan = at('q0', 0, 1, { requirementId: 'gone', teacherId: 'gone' });
  expect(shown([orphan], 0)).toMatchObject({ subject: null, teachers: [], classes: [{ name: 'A' }] });
});

test('courses that run together are one block, whose parts are those of the view', () => {
  const both = { togetherId: 'x', longLessons: [2], fixed: [{ day: 0, period: 1, length: 2 }] };
  const school = buildSchool({
    rows: [
      ['A', 'French', 'T1', 2, { ...both, group: 'One', sharedWith: ['B'] }],
      ['A', 'German', 'T2', 2, { ...both, group: 'Two', coTeacherIds: ['T3'] }],
    ],
  });
  const options = ['q0', 'q1'].map((id) => buildLesson(school, id, 0, 1, { length: 2 }));
  const blocksOf = (type, id) => weekView(school, options, { type, id }).blocks;
  expect(blocksOf('class', 'A')).toMatchObject([
    { length: 2, isFixed: true, parts: [{ group: 'One' }, { group: 'Two' }] },
  ]);
  expect(blocksOf('class', 'B')).toMatchObject([
    { parts: [{ classes: [{ id: 'A' }, { id: 'B' }] }], allParts: [{}, {}] },
  ]);
  expect(blocksOf('teacher', 'T3')).toMatchObject([{ index: 1, parts: [{ teachers: [{ id: 'T2' }, { id: 'T3' }] }] }]);
});

test('a conflict leads to the record at fault, or else to its class', () => {
  expect(inspect(data, lessons).conflicts.map((conflict) => viewOfConflict(data, lessons, conflict))).toEqual([
    { type: 'teacher', id: 'T1' },
    { type: 'class', id: 'A' },
  ]);
});

test('the counts for choosing a view are those of its week, and add up to the school’s', { timeout: 120_000 }, () => {
  fc.assert(
    fc.property(damagedTimetables(), ({ data, lessons }) => {
      let emptySlots = 0;
      for (const type of ['class', 'teacher', 'room']) {
        const troubles = troubleByView(data, lessons, type);
        for (const { id } of data[LIST_OF[type]]) {
          expect(troubles.get(id)?.conflicts ?? 0).toBe(weekView(data, lessons, { type, id }).conflicts.length);
          emptySlots += troubles.get(id)?.emptySlots ?? 0;
        }
      }
      expect(emptySlots).toBe(inspect(data, lessons).emptySlotCount);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a group that only repeats its subject is not shown', () => {
  const school = buildSchool({ rows: [['A', 'French', 'T1', 1, { group: 'french' }]] });
  expect(blockAt(school, [buildLesson(school, 'q0', 0, 1)], 0).parts[0].group).toBeNull();
});
