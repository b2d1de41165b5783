import { startStandIn } from '@school-timetable/server/testing';
import { canUndo } from '@school-timetable/timetable';
import { afterAll, expect, test, vi } from 'vitest';

import { aTeacher, aTimetable, enterSchool, newUser } from '../../infrastructures/testing/samples';
import { createEditor } from './createEditor';
import { offersOf } from './hand';

const server = await startStandIn();
afterAll(server.close);

const FIRST = { day: 1, period: 1 };

const openEditor = async () => {
  const { app, device } = await newUser(server.url);
  const { versionId, lessons } = await enterSchool(app);
  const stored = () => app.read().open.activeVersion;
  const pacer = { nextTurn: async () => undefined, afterPaint: async () => undefined };
  const editor = createEditor({ ...app, pacer, histories: new Map() }, stored());
  const stop = editor.follow();
  const removeFirst = () => {
    editor.lift(FIRST);
    editor.remove(editor.store.getState().hand.from.index);
  };
  return { app, device, editor, versionId, lessons, stored, stop, removeFirst, read: editor.store.getState };
};

test('an edit shows at once, and keeps its note and its lessons when it has been stored', async () => {
  const { lessons, stored, removeFirst, read } = await openEditor();
  removeFirst();
  const shown = read().version.lessons;
  expect([shown.length, stored().lessons.length]).toEqual([lessons.length - 1, lessons.length]);
  await vi.waitFor(() => expect(read().version).toBe(stored()));
  expect(stored().lessons).toBe(shown);
  expect(read().note.kind).toBe('edit');
});

test('aiming gives a cell’s verdict without changing the hand, until the lesson is let go', async () => {
  const { editor, read } = await openEditor();
  editor.lift(FIRST);
  const { hand } = read();
  const [best] = offersOf(hand);
  editor.aim(best.cell);
  expect(read().aimed).toBe(best);
  expect(read().hand).toBe(hand);
  editor.drop(null);
  expect(read()).toMatchObject({ aimed: null, hand: null });
});

test('undo goes to what it changes, also after a change of data', async () => {
  const { app, editor, lessons, stored, removeFirst, read } = await openEditor();
  const { view } = read();
  removeFirst();
  await app.schools.apply([{ type: 'teacher', record: aTeacher('Newcomer', { shortCode: 'NEW' }) }]);
  editor.show({ type: 'class', id: read().data.classes[1].id });
  editor.undo();
  expect(read()).toMatchObject({ view, chosen: FIRST, day: FIRST.day, note: { kind: 'undo' } });
  await vi.waitFor(() => expect(read().version).toBe(stored()));
  expect(stored()).toMatchObject({ status: 'generated', lessons });
});

test('undo still works once another course is deleted, and does not bring that one back', async () => {
  const { app, editor, lessons, stored, removeFirst, read } = await openEditor();
  removeFirst();
  await vi.waitFor(() => expect(read().version).toBe(stored()));
  const { requirementId } = lessons.find(({ classId }) => classId === read().data.classes[1].id);
  await app.schools.apply([{ type: 'requirement', id: requirementId, record: null }]);
  editor.undo();
  expect(read().version.lessons).toEqual(lessons.filter((lesson) => lesson.requirementId !== requirementId));
});

test('undo still works once a teacher is deleted and their courses are kept', async () => {
  const { app, editor, lessons, stored, removeFirst, read } = await openEditor();
  removeFirst();
  await vi.waitFor(() => expect(read().version).toBe(stored()));
  const { teacherId } = lessons[0];
  await app.records.remove('teacher', teacherId, { keepsCourses: true });
  editor.undo();
  const untaught = lessons.map((lesson) => (lesson.teacherId === teacherId ? { ...lesson, teacherId: null } : lesson));
  expect(read().version.lessons).toEqual(untaught);
});

test('an edit that cannot be stored stays on screen until it can', async () => {
  const { device, editor, lessons, stored, removeFirst, read } = await openEditor();
  device.beforeWrite = () => {
    throw new Error('full');
  };
  removeFirst();
  await vi.waitFor(() => expect(read().failure).toMatchObject({ canRetry: true }));
  expect(read().version.lessons).toHaveLength(lessons.length - 1);
  device.beforeWrite = () => undefined;
  editor.retry();
  await vi.waitFor(() => expect(stored().lessons).toHaveLength(lessons.length - 1));
  expect(read().failure).toBeNull();
});

test('lessons that change elsewhere empty the hand, and end the history', async () => {
  const { app, editor, versionId, lessons, stored, removeFirst, read } = await openEditor();
  removeFirst();
  await vi.waitFor(() => expect(read().version).toBe(stored()));
  editor.lift({ day: 1, period: 2 });
  await app.versions.saveEdits(versionId, aTimetable(lessons.slice(5)));
  expect(read().hand).toBeNull();
  expect(canUndo(read().history, read().version)).toBe(false);
});

test('a covered editor hears nothing, and catches up when it is shown again', async () => {
  const { app, editor, versionId, stop, read } = await openEditor();
  stop();
  await app.versions.lock(versionId);
  expect(read().version.status).toBe('generated');
  editor.follow();
  editor.lift(FIRST);
  expect(read()).toMatchObject({ hand: null, note: { kind: 'notApplied', refusal: 'locked' } });
});
