import type { Holder } from '../compile';
import { type Cell, lengthOf, type Lesson, usableCells } from '../entities';
import type { Board } from '../rules/board';
import { onBoard } from '../rules/boardOf';
import type { Conflict } from '../rules/conflict';
import { holderOf, type View } from '../rules/holders';
import { type Trial, tryChange } from '../rules/trial';
import { compareEffects, type Edit, toEdit } from './effect';
import { type Verdict, verdictOn } from './verdicts';
import { bundleOf, byHand, isWaiting, roomsWith, type Waiting, waitingFor, type Wanted } from './waiting';

export type FillList = {
  /** What can go in the cell, best first. `lesson` is the first course's, with its start and its room. */
  options: (Waiting & { lesson: Lesson; edit: Edit })[];
  /** The rest of what the view has left to place, with what blocks each. */
  blocked: (Waiting & { conflicts: Conflict[] })[];
};

/** In a room's view, the lesson goes in that room. */
export const tryPlacing = (board: Board, wanted: Wanted, cell: Cell, shown?: Holder): Trial => {
  const bundle = bundleOf(board, wanted)!;
  return tryChange(board, [{ ...byHand(board, bundle, lengthOf(wanted), cell), rooms: roomsWith(bundle, shown) }]);
};

/** The starts from which a lesson of this length takes in the cell, the cell's own first. */
export const startsOver = ({ day, period }: Cell, length: number): Cell[] =>
  Array.from({ length: Math.max(1, Math.min(length, period)) }, (_, i) => ({ day, period: period - i }));

export const fillList = onBoard((board, view: View, cell: Cell): FillList => {
  const holder = holderOf(board.school, view);
  const list: FillList = { options: [], blocked: [] };
  for (const waiting of waitingFor(board, holder)) {
    const trials = startsOver(cell, waiting.length).map((start) => tryPlacing(board, waiting, start, holder));
    const [best] = trials
      .filter(({ conflicts }) => conflicts.length === 0)
      .map((trial) => ({ ...waiting, lesson: trial.lessons[0]![0]!, edit: toEdit(trial) }))
      .sort((a, b) => compareEffects(a.edit.effect, b.edit.effect));
    const closest = trials.reduce((a, b) => (b.conflicts.length < a.conflicts.length ? b : a));
    if (best) list.options.push(best);
    else list.blocked.push({ ...waiting, conflicts: closest.conflicts });
  }
  list.options.sort((a, b) => compareEffects(a.edit.effect, b.edit.effect) || b.count * b.length - a.count * a.length);
  return list;
});

/** Where an unplaced lesson can start: a verdict on every usable cell, or none when no such lesson is left to place. */
export const verdictsForUnplaced = onBoard((board, wanted: Wanted): Verdict[] => {
  const bundle = bundleOf(board, wanted);
  if (!bundle || !isWaiting(board, bundle, lengthOf(wanted))) return [];
  return usableCells(board.school.data.school).map((cell) => verdictOn(tryPlacing(board, wanted, cell), cell));
});
