import { isSameLesson, type Move, movesBetween } from './moves';
import type { Editable } from './versionEdits';

export const HISTORY_LIMIT = 100;

type Step = { before: Editable; after: Editable };

/**
 * The latest step is last in both lists. Steps share their unchanged lessons, so they are cheap to keep, and they know
 * nothing of the school, so they outlast a change to it.
 */
export type History = { done: readonly Step[]; undone: readonly Step[] };

/** `moves` are those that the undo or redo makes, with the lesson that the user had asked for first. */
export type Travel<Version> = { history: History; version: Version; moves: Move[] };

export const EMPTY_HISTORY: History = { done: [], undone: [] };

const editablePart = ({ lessons, status, week }: Editable): Editable => ({ lessons, status, week });

/** A step leads on only from the lessons that it left, so it never overwrites a change that came from elsewhere. */
const canLeave = ({ status, lessons }: Editable, expected: Editable | undefined): boolean =>
  status !== 'locked' &&
  lessons.length === expected?.lessons.length &&
  (lessons === expected.lessons || lessons.every((each, i) => isSameLesson(each, expected.lessons[i])));

export const recordStep = ({ done }: History, before: Editable, after: Editable): History => ({
  done: [...done, { before: editablePart(before), after: editablePart(after) }].slice(-HISTORY_LIMIT),
  undone: [],
});

/** False when there is nothing to undo, the version is locked, or something else has changed its lessons since. */
export const canUndo = ({ done }: History, version: Editable): boolean =>
  canLeave(version, done[done.length - 1]?.after);

export const canRedo = ({ undone }: History, version: Editable): boolean =>
  canLeave(version, undone[undone.length - 1]?.before);

/** The step pinned what the user put down, which is at the `byHand` end of its move. */
const movesOfStep = (from: Editable, to: Editable, byHand: 'from' | 'to'): Move[] => {
  const rankOf = (move: Move): number => (move.kind !== 'move' || move[byHand].manual ? 0 : 1);
  return movesBetween(from.lessons, to.lessons).sort((a, b) => rankOf(a) - rankOf(b));
};

export const undo = <Version extends Editable>(past: History, version: Version): Travel<Version> | null => {
  if (!canUndo(past, version)) return null;
  const step = past.done[past.done.length - 1]!;
  const history = { done: past.done.slice(0, -1), undone: [...past.undone, step] };
  return { history, version: { ...version, ...step.before }, moves: movesOfStep(version, step.before, 'from') };
};

export const redo = <Version extends Editable>(past: History, version: Version): Travel<Version> | null => {
  if (!canRedo(past, version)) return null;
  const step = past.undone[past.undone.length - 1]!;
  const history = { done: [...past.done, step], undone: past.undone.slice(0, -1) };
  return { history, version: { ...version, ...step.after }, moves: movesOfStep(version, step.after, 'to') };
};
