// Edits that put nothing down, and so are never refused.
import type { Board } from '../rules/board';
import { onBoard } from '../rules/boardOf';
import { tryChange } from '../rules/trial';
import { type Edit, toEdit } from './effect';
import type { Move } from './moves';

/** Removes the whole block of the lesson at `index`. */
export const removalOf = onBoard((board, index: number): Edit => toEdit(tryChange(board, [], [board.blockOf[index]!])));

const pinning = (board: Board, places: number[], manual: boolean): Edit => ({
  ...toEdit(tryChange(board, [])),
  moves: places.flatMap((index): Move[] => {
    const from = board.lessons[index]!;
    return from.manual === manual ? [] : [{ kind: 'move', index, from, to: { ...from, manual } }];
  }),
});

/** Pins or unpins the whole block of the lesson at `index`, where it stands. */
export const pinningOf = onBoard((board, index: number, isPinned: boolean): Edit =>
  pinning(board, board.blockOf[index]!.lessons, isPinned),
);

/** It has no moves when nothing is pinned. */
export const unpinningOfAll = onBoard((board): Edit => pinning(board, [...board.lessons.keys()], false));
