import { NONE } from '../compile';
import { type Cell, usableCells } from '../entities';
import { distinct } from '../lists';
import { blocksDuring, blocksOf, isSameCell, overlaps } from '../rules/blocks';
import { blockAtCell, type Board, type BoardBlock } from '../rules/board';
import { onBoard } from '../rules/boardOf';
import { type Conflict, toConflict } from '../rules/conflict';
import { holderOf, type View } from '../rules/holders';
import { conflictsOfBlock } from '../rules/inspect';
import { type Arrival, type Trial, tryChange } from '../rules/trial';
import { type Edit, toEdit } from './effect';
import { byHand } from './waiting';

/** On a block starting in `cell`. */
export type Verdict = { cell: Cell } &
  /** The block's own cell, or that of another just like it: going there would change nothing. */
  (
    | { kind: 'current' }
    /** A swap is with all that is in the way, whichever view shows it. */
    | { kind: 'free' | 'swap'; edit: Edit }
    /** `conflicts` stop the move. Where only other lessons are in the way, `swapConflicts` stop the swap with them. */
    | { kind: 'refused'; conflicts: Conflict[]; swapConflicts: Conflict[] }
  );

export const verdictOn = (trial: Trial, cell: Cell, swapConflicts: Conflict[] = []): Verdict =>
  trial.conflicts.length > 0
    ? { kind: 'refused', cell, conflicts: trial.conflicts, swapConflicts }
    : { kind: 'free', cell, edit: toEdit(trial) };

/** What taking other lessons away could cure. */
const isCurable = (conflict: Conflict): boolean => conflict.lessons.length > 0 || 'maximum' in conflict;

const blocksInTheWay = ({ board, conflicts }: Trial): BoardBlock[] => {
  const places = conflicts.flatMap(({ kind, lessons }) => (kind.endsWith('Clash') ? lessons : []));
  return distinct(places.map((place) => board.blockOf[place]!));
};

/** Only a whole block with its courses' classes and teachers can be displaced. Any other is settled by itself. */
const canTrade = (board: Board, block: BoardBlock): boolean =>
  !board.suspects.has(block) ||
  (block.lessons.length === block.bundle?.courses.length &&
    conflictsOfBlock(board, block).every(({ kind }) => kind !== 'classChanged' && kind !== 'teacherChanged'));

/** Those that have their room for sure come first, so that the others pick from what is left. */
const displace = (blocks: BoardBlock[], day: number, shift: number): Arrival[] =>
  blocks
    .map((block): Arrival => {
      const cell = { day, period: block.cell.period + shift };
      return { bundle: block.bundle!, length: block.length, cell, from: [block], manual: false };
    })
    .sort((a, b) => a.bundle.picking.length - b.bundle.picking.length);

/**
 * The partners go where the moved block was, in their order. If one reaches beyond that, what it meets there goes the
 * other way too, which is how a single and its neighbour trade with a double. Neighbours on one day close up instead.
 */
const trySwap = (board: Board, moved: BoardBlock, arrival: Arrival, partners: BoardBlock[]): Trial => {
  const distance = arrival.cell.period - moved.cell.period;
  const isBeside =
    arrival.cell.day === moved.cell.day && partners.some(({ length }) => Math.abs(distance) < moved.length + length);
  const shift = isBeside ? -Math.sign(distance) * moved.length : -distance;
  let arrivals = [arrival, ...displace(partners, moved.cell.day, shift)];
  for (;;) {
    const trial = tryChange(board, arrivals);
    const isPartnerRefused = trial.arrived.length > 0 && trial.arrived.length <= partners.length;
    if (isBeside || !isPartnerRefused || !trial.conflicts.every(isCurable)) return trial;
    const met = blocksInTheWay(trial);
    const isNeighbour = (block: BoardBlock): boolean =>
      !overlaps(block, moved) && !trial.leaving.includes(block) && canTrade(board, block);
    if (met.length === 0 || !met.every(isNeighbour)) return trial;
    arrivals = arrivals.concat(displace(met, arrival.cell.day, distance));
  }
};

const judge = (board: Board, index: number, view: View, cell: Cell): Verdict => {
  const moved = board.blockOf[index]!;
  const { bundle, length } = moved;
  const isCurrent = isSameCell(moved.cell, cell);
  if (bundle === null) {
    const conflicts = [toConflict({ kind: 'requirementDeleted' }, cell, [], [board.lessons[index]!.requirementId])];
    return isCurrent ? { kind: 'current', cell } : { kind: 'refused', cell, conflicts, swapConflicts: [] };
  }
  const isTwin = (block: BoardBlock): boolean => block.length === length && isSameCell(block.cell, cell);
  const isSettled = (): boolean => conflictsOfBlock(board, moved).every((conflict) => conflict.cell === null);
  if (blocksOf(board, bundle).some(isTwin) && isSettled()) return { kind: 'current', cell };

  // Put down where it stands, a block in conflict takes its new teacher or a free room, which may be all that it needs.
  const arrival = byHand(board, bundle, length, cell, moved);
  const direct = tryChange(board, [arrival]);
  const { conflicts } = direct;
  if (isCurrent && conflicts.length > 0) return { kind: 'current', cell };

  let swapConflicts: Conflict[] = [];
  if (!isCurrent && moved.day !== NONE && conflicts.every(isCurable)) {
    const inTheWay = blocksInTheWay(direct);
    // In a room's view, a block that is dropped on another is meant to trade with it, though another room may be free.
    const shown = view.type === 'room' && holderOf(board.school, view);
    const { day, periods } = blockAtCell(board, bundle, cell, length);
    const underIt = (shown ? blocksDuring(board, shown, day, periods) : []).filter(
      (block) => !direct.leaving.includes(block) && !inTheWay.includes(block),
    );
    for (const partners of underIt.length > 0 ? [inTheWay.concat(underIt), inTheWay] : [inTheWay]) {
      if (partners.length === 0 || !partners.every((block) => canTrade(board, block))) continue;
      const swap = trySwap(board, moved, arrival, partners);
      if (swap.conflicts.length === 0) return { kind: 'swap', cell, edit: toEdit(swap) };
      swapConflicts = swap.conflicts;
    }
  }
  return verdictOn(direct, cell, swapConflicts);
};

/** The verdict on moving the block of the lesson at `index` to start in each usable cell. */
export const verdictsFor = onBoard((board, index: number, view: View): Verdict[] =>
  usableCells(board.school.data.school).map((cell) => judge(board, index, view, cell)),
);
