import { type Bundle, filled, type Holder, NONE, slotAt, slotsIn } from '../compile';
import { type Cell, lengthOf } from '../entities';
import { isFixed } from '../rules/blocks';
import type { Board, BoardBlock } from '../rules/board';
import { onBoard } from '../rules/boardOf';
import { uncountedOf } from '../rules/findConflicts';
import { holderOf, type View } from '../rules/holders';
import { type Arrival, tryChange } from '../rules/trial';
import { type Block, createTrail, type Loaded, loadLessons, roomsOf, waitingBlock } from '../state';
import type { Work } from '../work';
import { type Budget, type Link, searchChains, type Task } from './chainSearch';
import { compareEffects, type Edit, toEdit } from './effect';
import { startsOver } from './fill';
import { bundleOf, byHand, isWaiting, roomsWith, waitingFor, type Wanted } from './waiting';

const CHAINS_OFFERED = 3;
/** More are found than offered, so that the most comfortable of the shortest can be chosen. */
const CHAINS_COMPARED = 12;
/** In blocks. A long or shared block has more in its way, so its chains may be longer. */
const LONGEST_CHAIN = { usual: 4, most: 8 };
const STEPS = 60_000;

export type ChainGoal =
  /** Place an unplaced lesson, anywhere or to start in one cell. */
  | ({ kind: 'place'; cell?: Cell } & Wanted)
  /** Fill a free cell with the help of an unplaced lesson or, if the cell is a class gap, close it in any way. */
  | { kind: 'fill'; view: View; cell: Cell }
  | { kind: 'move'; index: number; cell: Cell };

/** A block that the user could mean: a waiting one, or `moved`. */
type Candidate = { bundle: Bundle; length: number; cells?: Cell[]; room?: Holder; moved?: BoardBlock };

/** One search. `from` are the blocks that leave for the one that it puts down. */
type Attempt = Task & { from: BoardBlock[] };

/** The legal part of a board as a state, and the pinned stand-ins for each of its other blocks. */
type LoadedBoard = Loaded & { board: Board; standIns: Map<BoardBlock, Block[]> };

const attemptsFor = ({ board, state, blockOf }: LoadedBoard, candidate: Candidate, tolerated: number[]): Attempt[] => {
  const { bundle, length, cells, room, moved } = candidate;
  const { from } = byHand(board, bundle, length, cells?.[0] ?? { day: NONE, period: 0 }, moved);
  const counted = moved && blockOf[moved.lessons[0]!];
  const blocks = counted
    ? [counted]
    : bundle.kinds.flatMap((kind) => (kind.length === length && waitingBlock(state, kind)) || []);
  const classes = from.flatMap(({ held }) => held.filter(({ type }) => type === 'class'));
  const starts = cells?.map((cell) => slotAt(board.school.slots, cell));
  return blocks.map((block) => ({ from, request: { block, starts, room }, classes, tolerated }));
};

/** Blocks in conflict stay where they are, as pinned stand-ins in each cell that nothing else has. */
const loadBoard = (board: Board): LoadedBoard => {
  const loaded = loadLessons(board.school, board.lessons);
  const { slots } = board.school;
  const { grid, blocks, put } = loaded.state;
  const standInsFor = ({ held, day, periods }: BoardBlock): Block[] =>
    slotsIn(slots, day, periods).map((slot) => {
      const standIn = { ...blocks[0]!, length: 1, isPinned: true };
      const free = held.filter(({ slotRow, open }) => !grid[slotRow + slot] && open[day]! & slots.bitOf[slot]!);
      put(standIn, slot, free);
      return standIn;
    });
  return { ...loaded, board, standIns: new Map([...uncountedOf(board)].map((block) => [block, standInsFor(block)])) };
};

/** The rule book has the last word on each chain, and gives its effect. */
const toArrivals = ({ board, lessonsOf }: LoadedBoard, { request, from }: Attempt, chain: Link[]): Arrival[] =>
  chain.map(({ block, start }) => ({
    bundle: block.kind.bundle,
    length: block.length,
    cell: board.school.slots.cells[start]!,
    from: block === request?.block ? from : [board.blockOf[lessonsOf[block.number]![0]!]!],
    manual: block === request?.block,
    rooms: roomsOf(block, block.held),
  }));

/** Chains that leave the same timetable have the same key, however they order their links. */
const keyOf = (arrivals: Arrival[]): string => {
  const placeOf = ({ bundle, length, cell }: Arrival | BoardBlock): string =>
    `${bundle!.number} ${length} ${cell.day} ${cell.period}`;
  const left = arrivals.flatMap(({ from }) => from.map(placeOf));
  const reached = arrivals.map(placeOf);
  const only = (places: string[], others: string[]): string[] => places.filter((each) => !others.includes(each)).sort();
  return `${only(left, reached)} ${only(reached, left)}`;
};

function* findShortest(loaded: LoadedBoard, attempts: Attempt[]): Work<Edit[]> {
  const trail = createTrail(loaded.state);
  const budget: Budget = { left: STEPS };
  const seen = new Set<string>();
  const offered: Edit[] = [];
  for (let length = 1; length <= LONGEST_CHAIN.most && offered.length < CHAINS_OFFERED; length++) {
    const edits: Edit[] = [];
    for (let i = 0; i < attempts.length && budget.left > 0 && edits.length < CHAINS_COMPARED; i++) {
      const attempt = attempts[i]!;
      const block = attempt.request?.block;
      const size = block ? block.length * Math.max(1, block.kind.bundle.classCount) : 1;
      if (length > LONGEST_CHAIN.usual + 2 * (size - 1)) continue;
      const granted = Math.ceil(budget.left / (attempts.length - i));
      const share = { left: granted };
      for (const source of attempt.from) loaded.standIns.get(source)?.forEach(trail.lift);
      yield* searchChains(loaded.state, trail, attempt, length, share, (chain) => {
        const arrivals = toArrivals(loaded, attempt, chain);
        const key = keyOf(arrivals);
        share.left -= 40 * length;
        if (seen.has(key)) return;
        const trial = tryChange(loaded.board, arrivals);
        const edit = trial.conflicts.length === 0 && toEdit(trial);
        if (!edit || edit.effect.gapsOpened > 0 || (!attempt.request && edit.effect.gapsClosed === 0)) return;
        seen.add(key);
        if (edits.push(edit) === CHAINS_COMPARED) share.left = 0;
      });
      trail.undoTo(0);
      budget.left -= granted - share.left;
    }
    offered.push(...edits.sort((a, b) => compareEffects(a.effect, b.effect)));
  }
  return offered.slice(0, CHAINS_OFFERED);
}

const candidatesFor = (board: Board, goal: ChainGoal): Candidate[] => {
  if (goal.kind === 'move') {
    const moved = board.blockOf[goal.index]!;
    const { bundle, length } = moved;
    return bundle && !isFixed(moved) ? [{ bundle, length, cells: [goal.cell], moved }] : [];
  }
  if (goal.kind === 'place') {
    const [bundle, length] = [bundleOf(board, goal), lengthOf(goal)];
    return bundle && isWaiting(board, bundle, length) ? [{ bundle, length, cells: goal.cell && [goal.cell] }] : [];
  }
  const holder = holderOf(board.school, goal.view);
  return waitingFor(board, holder).map(({ length, ...wanted }) => {
    const bundle = bundleOf(board, wanted)!;
    const cells = holder!.type === 'class' ? undefined : startsOver(goal.cell, length);
    return { bundle, length, cells, room: roomsWith(bundle, holder) && holder };
  });
};

/**
 * Up to three of the shortest chains that break no rule, open no new gap and move no other pinned or fixed lesson, best
 * first. Only the block that was asked for is pinned by them.
 */
export const findChains = onBoard(function* (board, goal: ChainGoal): Work<Edit[]> {
  const { school } = board;
  const slot = goal.cell ? slotAt(school.slots, goal.cell) : NONE;
  if ((goal.cell && slot === NONE) || school.kinds.length === 0) return [];
  const loaded = loadBoard(board);
  yield;
  const tolerated = filled(school.classes.length * school.slots.dayCount, 0);
  for (const { holder, day, mask } of board.readings.classGaps) tolerated[holder.dayRow + day] = mask;
  const attempts = candidatesFor(board, goal).flatMap((candidate) => attemptsFor(loaded, candidate, tolerated));
  const holder = goal.kind === 'fill' && goal.view.type === 'class' && holderOf(school, goal.view);
  if (holder) for (const attempt of attempts) attempt.mustFill = { holder, slot };
  const placing = yield* findShortest(loaded, attempts);
  // Placing a lesson is worth more than merely closing the gap, so those chains are never crowded out by shorter ones.
  if (!holder || placing.length > 0) return placing;
  const [key, bit] = [holder.dayRow + school.slots.dayOf[slot]!, school.slots.bitOf[slot]!];
  if ((tolerated[key]! & bit) === 0) return [];
  tolerated[key]! &= ~bit;
  return yield* findShortest(loaded, [{ request: null, classes: [holder], tolerated, from: [] }]);
});
