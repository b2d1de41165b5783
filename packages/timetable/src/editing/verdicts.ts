import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { NONE, slotAt } from '../numbering/slots';
import { type Board, boardOf, holderNumber, occupantsAt } from '../rules/board';
import { type Conflict, toConflict } from '../rules/conflict';
import { inspectBoard } from '../rules/inspect';
import { tryPlacement } from '../rules/placement';
import { type Edit, toEdit } from './effect';
import { moveTo } from './moves';
import type { View } from './unplaced';

export type Verdict = { cell: Cell } &
  /** The lesson's own cell, or that of another hour of its requirement: going there would change nothing. */
  (
    | { kind: 'current' }
    /** A swap is with the lesson that the view shows in the cell, which is the edit's second move. */
    | { kind: 'free' | 'swap'; edit: Edit }
    /** `conflicts` stop the move. If the view shows a lesson in the cell, `swapConflicts` stop the swap with it. */
    | { kind: 'refused'; conflicts: Conflict[]; swapConflicts: Conflict[] }
  );

/** The one lesson that the view shows in a cell. One that awaits a new teacher has to be settled by itself. */
const swapPartner = (board: Board, view: View, slot: number): number => {
  const holder = holderNumber(board, view);
  const shown = holder === NONE || slot === NONE ? [] : occupantsAt(board, holder, slot);
  if (shown.length !== 1) return NONE;
  const partner = shown[0]!;
  const requirement = board.requirementOf[partner]!;
  return requirement !== NONE && board.school.teacherOf[requirement] === board.teacherOf[partner] ? partner : NONE;
};

const hasCellConflict = (board: Board, index: number): boolean =>
  !!inspectBoard(board)
    .conflictsOfLesson.get(index)
    ?.some(({ cell }) => cell !== null);

/** The verdict on moving a lesson to one cell, usable or not. */
export const verdictAt = (
  data: SchoolData,
  lessons: readonly Lesson[],
  index: number,
  view: View,
  cell: Cell,
): Verdict => {
  const board = boardOf(data, lessons);
  const from = lessons[index]!;
  const requirement = board.requirementOf[index]!;
  const isCurrent = cell.day === from.day && cell.period === from.period;
  if (requirement === NONE) {
    const conflicts = [toConflict({ kind: 'requirementDeleted' }, cell, [], [from.requirementId])];
    return isCurrent ? { kind: 'current', cell } : { kind: 'refused', cell, conflicts, swapConflicts: [] };
  }

  const { lesson, conflicts } = tryPlacement(board, requirement, cell, { moving: index });
  // Put down where it stands, a lesson in conflict takes its new teacher or a free room, which may be all that it needs.
  if (isCurrent && (conflicts.length > 0 || !hasCellConflict(board, index))) return { kind: 'current', cell };

  const partner = isCurrent ? NONE : swapPartner(board, view, slotAt(board.school.slots, cell));
  const isTwin = board.requirementOf[partner] === requirement;
  if (isTwin && !hasCellConflict(board, index)) return { kind: 'current', cell };
  let swapConflicts: Conflict[] = [];
  if (partner !== NONE && !isTwin) {
    const there = tryPlacement(board, requirement, cell, { moving: index, leaving: partner });
    const back = tryPlacement(board, board.requirementOf[partner]!, from, { moving: partner, leaving: index });
    swapConflicts = there.conflicts.concat(back.conflicts);
    if (swapConflicts.length === 0) {
      const moves = [moveTo(lessons, index, there.lesson), moveTo(lessons, partner, back.lesson)];
      return { kind: 'swap', cell, edit: toEdit(board, moves) };
    }
  }
  return conflicts.length > 0
    ? { kind: 'refused', cell, conflicts, swapConflicts }
    : { kind: 'free', cell, edit: toEdit(board, [moveTo(lessons, index, lesson)]) };
};

/** The verdict on moving a lesson to each usable cell. */
export const verdictsFor = (data: SchoolData, lessons: readonly Lesson[], index: number, view: View): Verdict[] =>
  boardOf(data, lessons).school.slots.cells.map((cell) => verdictAt(data, lessons, index, view, cell));

/** A removal is never refused. */
export const removalOf = (data: SchoolData, lessons: readonly Lesson[], index: number): Edit =>
  toEdit(boardOf(data, lessons), [{ kind: 'remove', index, from: lessons[index]! }]);
