// Edits that put nothing down, and so are never refused.
import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import { type Board, boardOf } from '../rules/board';
import { tryChange } from '../rules/trial';
import { type Edit, toEdit } from './effect';
import type { Move } from './moves';

/** Removes the whole block of the lesson at `index`. */
export const removalOf = (data: SchoolData, lessons: readonly Lesson[], index: number): Edit => {
  const board = boardOf(data, lessons);
  return toEdit(tryChange(board, [], [board.blockOf[index]!]));
};

const pinning = (board: Board, places: number[], manual: boolean): Edit => ({
  ...toEdit(tryChange(board, [])),
  moves: places.flatMap((index): Move[] => {
    const from = board.lessons[index]!;
    return from.manual === manual ? [] : [{ kind: 'move', index, from, to: { ...from, manual } }];
  }),
});

/** Pins or unpins the whole block of the lesson at `index`, where it stands. */
export const pinningOf = (data: SchoolData, lessons: readonly Lesson[], index: number, isPinned: boolean): Edit => {
  const board = boardOf(data, lessons);
  return pinning(board, board.blockOf[index]!.lessons, isPinned);
};

/** It has no moves when nothing is pinned. */
export const unpinningOfAll = (data: SchoolData, lessons: readonly Lesson[]): Edit =>
  pinning(boardOf(data, lessons), [...lessons.keys()], false);
