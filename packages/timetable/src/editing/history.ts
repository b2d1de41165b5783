import { isSameLesson } from './moves';
import type { Editable } from './versionEdits';

export const HISTORY_LIMIT = 100;

type Step = { before: Editable; after: Editable };

/** The latest step is last in both lists. Steps share their unchanged lessons, so they are cheap to keep. */
export type History = { done: readonly Step[]; undone: readonly Step[] };

export type Travel<Version> = { history: History; version: Version };

export const EMPTY_HISTORY: History = { done: [], undone: [] };

const editablePart = ({ lessons, status, week }: Editable): Editable => ({ lessons, status, week });

const hasLessonsOf = ({ lessons }: Editable, other: Editable): boolean =>
  lessons === other.lessons ||
  (lessons.length === other.lessons.length && lessons.every((lesson, i) => isSameLesson(lesson, other.lessons[i])));

/** A step leads on only from the lessons that it left, so it never overwrites a change that came from elsewhere. */
const canLeave = (version: Editable, expected: Editable | undefined): boolean =>
  expected !== undefined && version.status !== 'locked' && hasLessonsOf(version, expected);

export const recordStep = ({ done }: History, before: Editable, after: Editable): History => ({
  done: [...done, { before: editablePart(before), after: editablePart(after) }].slice(-HISTORY_LIMIT),
  undone: [],
});

/** Null when there is nothing to undo, the version is locked, or something else has changed its lessons since. */
export const undo = <Version extends Editable>({ done, undone }: History, version: Version): Travel<Version> | null => {
  const step = done[done.length - 1];
  if (!canLeave(version, step?.after)) return null;
  return { history: { done: done.slice(0, -1), undone: [...undone, step!] }, version: { ...version, ...step!.before } };
};

export const redo = <Version extends Editable>({ done, undone }: History, version: Version): Travel<Version> | null => {
  const step = undone[undone.length - 1];
  if (!canLeave(version, step?.before)) return null;
  return { history: { done: [...done, step!], undone: undone.slice(0, -1) }, version: { ...version, ...step!.after } };
};
