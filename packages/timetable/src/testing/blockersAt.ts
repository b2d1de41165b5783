import { tryPlacing } from '../editing/fill';
import type { Wanted } from '../editing/waiting';
import type { Cell } from '../entities';
import { onBoard } from '../rules/boardOf';

/** What stops one more lesson of a course from starting in any cell, usable or not; nothing when it can. */
export const blockersAt = onBoard((board, wanted: Wanted, cell: Cell) => tryPlacing(board, wanted, cell).conflicts);
