import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isStale, weekOf } from '../entities';
import { buildLesson, buildSchool, damagedTimetables, repairUntimed } from '../testing';
import { finish } from '../work';
import { fillList } from './fill';
import { EMPTY_HISTORY, HISTORY_LIMIT, recordStep, redo, undo } from './history';
import { pinningOf, removalOf } from './inPlace';
import { applyMoves } from './moves';
import { verdictsFor } from './verdicts';
import { applyEdit, applyRepair } from './versionEdits';

const data = buildSchool({
  rows: [
    ['A', 'Maths', 'T1', 2],
    ['A', 'Art', 'T2', 1],
  ],
});
const lessons = [buildLesson(data, 'q0', 0, 1), buildLesson(data, 'q0', 1, 1)];
const generated = { name: 'First', status: 'generated', week: weekOf(data.school), lessons };
const removal = removalOf(data, lessons, 0);
const [{ edit: fill }] = fillList(data, lessons, { type: 'class', id: 'A' }, { day: 2, period: 1 }).options;
const edited = applyEdit(data, generated, removal).version;
const history = recordStep(EMPTY_HISTORY, generated, edited);

test('an edit marks the version edited and keeps its other fields', () => {
  expect(edited).toEqual({ ...generated, status: 'edited', lessons: [lessons[1]] });
});

test('a locked version refuses edits, repairs, undo and redo', () => {
  const locked = (version) => ({ ...version, status: 'locked' });
  expect(applyEdit(data, locked(generated), removal)).toEqual({ refusal: 'locked' });
  expect(applyRepair(data, locked(generated), finish(repairUntimed(data, lessons)))).toEqual({ refusal: 'locked' });
  expect(undo(history, locked(edited))).toBeNull();
  expect(redo(undo(history, edited).history, locked(generated))).toBeNull();
});

test('an edit is refused once the lessons or the school have changed under it', () => {
  expect(applyEdit(data, edited, removal)).toEqual({ refusal: 'outdated' });
  const elsewhere = { ...generated, lessons: [...lessons, buildLesson(data, 'q1', 3, 1)] };
  expect(applyEdit(data, elsewhere, fill)).toEqual({ refusal: 'outdated' });
  const shorter = { ...data, school: { ...data.school, days: [0, 1] } };
  expect(applyEdit(shorter, generated, fill)).toEqual({ refusal: 'outdated' });
});

test('a repair ends staleness and keeps the status', () => {
  const changed = { ...data, school: { ...data.school, days: [1, 2] } };
  const { version } = applyRepair(changed, generated, finish(repairUntimed(changed, lessons)));
  expect(isStale(version, changed.school)).toBe(false);
  expect(version.status).toBe('generated');
});

test('undo works on an equal copy of the lessons, but never over a change from elsewhere', () => {
  expect(undo(history, structuredClone(edited)).version).toEqual(generated);
  expect(undo(history, { ...edited, lessons: [] })).toBeNull();
});

test('undo and redo give their moves, with the lesson that the user had moved first', () => {
  const before = { ...generated, lessons: [...lessons, buildLesson(data, 'q1', 2, 1)] };
  const [{ edit }] = verdictsFor(data, before.lessons, 2, { type: 'class', id: 'A' });
  const after = applyEdit(data, before, edit).version;
  const undone = undo(recordStep(EMPTY_HISTORY, before, after), after);
  expect(undone.moves).toMatchObject([
    { to: { requirementId: 'q1', day: 2 } },
    { to: { requirementId: 'q0', day: 0 } },
  ]);
  expect(applyMoves(after.lessons, undone.moves)).toEqual(before.lessons);
  expect(redo(undone.history, undone.version).moves).toEqual(edit.moves);
});

test('a lesson in conflict can be pinned', () => {
  const shorter = { ...data, school: { ...data.school, days: [1] } };
  expect(applyEdit(shorter, generated, pinningOf(shorter, lessons, 0, true)).version.lessons[0].manual).toBe(true);
});

test('a new edit ends redo, and the oldest steps are forgotten', () => {
  expect(recordStep(undo(history, edited).history, generated, edited).undone).toEqual([]);
  const long = Array.from({ length: HISTORY_LIMIT + 5 }).reduce((each) => recordStep(each, generated, edited), history);
  expect(long.done).toHaveLength(HISTORY_LIMIT);
});

test('undo and redo restore exactly, after any run of edits', { timeout: 120_000 }, () => {
  fc.assert(
    fc.property(damagedTimetables(), fc.array(fc.noBias(fc.nat()), { maxLength: 8 }), ({ data, lessons }, choices) => {
      let now = { history: EMPTY_HISTORY, version: { ...generated, lessons } };
      const states = [structuredClone(now.version)];
      for (const choice of choices) {
        const { lessons } = now.version;
        if (lessons.length === 0) break;
        const index = choice % lessons.length;
        const verdicts = verdictsFor(data, lessons, index, { type: 'teacher', id: lessons[index].teacherId });
        const edits = [
          removalOf(data, lessons, index),
          pinningOf(data, lessons, index, true),
          ...verdicts.flatMap(({ edit }) => edit ?? []),
        ];
        const { refusal, version } = applyEdit(data, now.version, edits[choice % edits.length]);
        expect(refusal).toBeNull();
        now = { history: recordStep(now.history, now.version, version), version };
        states.push(structuredClone(version));
      }
      for (const state of states.slice(0, -1).reverse()) {
        now = undo(now.history, now.version);
        expect(now.version).toEqual(state);
      }
      expect(undo(now.history, now.version)).toBeNull();
      for (const state of states.slice(1)) {
        now = redo(now.history, now.version);
        expect(now.version).toEqual(state);
      }
      expect(redo(now.history, now.version)).toBeNull();
    }),
    { seed: 1, numRuns: 150 },
  );
});
