import type { Lesson } from '../entities/version';

/** One lesson's part in a change. `index` is its place in the list before the change. */
export type Move =
  | { kind: 'add'; to: Lesson }
  /** `from` and `to` share their cell when only the room, teacher or class changes. */
  | { kind: 'move'; index: number; from: Lesson; to: Lesson }
  | { kind: 'remove'; index: number; from: Lesson };

/** A move of the lesson at `index`, or an added lesson when there is none there. */
export const moveTo = (lessons: readonly Lesson[], index: number, to: Lesson): Move => {
  const from = lessons[index];
  return from ? { kind: 'move', index, from, to } : { kind: 'add', to };
};

/** All at once. Moved lessons keep their order, and added ones come last. */
export const applyMoves = (lessons: readonly Lesson[], moves: readonly Move[]): Lesson[] => {
  const next: (Lesson | null)[] = lessons.slice();
  for (const move of moves) {
    if (move.kind === 'add') next.push(move.to);
    else next[move.index] = move.kind === 'move' ? move.to : null;
  }
  return next.filter((lesson) => lesson !== null);
};

export const isSameLesson = (a: Lesson, b: Lesson | undefined): boolean =>
  a === b ||
  (a.requirementId === b?.requirementId &&
    a.day === b.day &&
    a.period === b.period &&
    a.classId === b.classId &&
    a.teacherId === b.teacherId &&
    a.roomId === b.roomId &&
    a.manual === b.manual);
