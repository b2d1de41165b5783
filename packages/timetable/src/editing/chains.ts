import { type Bundle, filled, type Holder, NONE, slotAt, slotsIn } from '../compile';
import { lengthOf } from '../entities/courses';
import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { blockAtCell, type Board, type BoardBlock, boardOf, holderOf, isFixed, type View } from '../rules/board';
import { uncountedOf } from '../rules/findConflicts';
import { readingsOf } from '../rules/readings';
import { type Arrival, tryChange } from '../rules/trial';
import { type Block, createTrail, type Loaded, loadLessons, roomsOf, waitingBlock } from '../state';
import type { Work } from '../work';
import { type Budget, type Goal, searchChains, type Step } from './chainSearch';
import { compareEffects, type Edit, toEdit } from './effect';
import { startsOver } from './fill';
import { bundleOf, isWaiting, roomsWith, sourcesFor, waitingFor, type Wanted } from './waiting';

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
type Attempt = { goal: Goal; from: BoardBlock[] };

const presentGaps = (board: Board): number[] => {
  const gaps = filled(board.school.classes.length * board.school.slots.dayCount, 0);
  for (const { name, holder, day, mask } of readingsOf(board))
    if (name === 'classGaps') gaps[holder.dayRow + day] = mask;
  return gaps;
};

const attemptsFor = (board: Board, { state, blockOf }: Loaded, candidate: Candidate): Attempt[] => {
  const { school } = board;
  const { bundle, length, cells, room, moved } = candidate;
  const from = sourcesFor(
    board,
    blockAtCell(school, bundle, cells?.[0] ?? { day: NONE, period: 0 }, length, []),
    moved,
  );
  const counted = moved && blockOf[moved.lessons[0]!];
  const blocks = counted
    ? [counted]
    : bundle.kinds.flatMap((kind) => (kind.length === length && waitingBlock(state, kind)) || []);
  const classes = from.flatMap(({ held }) => held.filter(({ type }) => type === 'class'));
  const starts = cells?.map((cell) => slotAt(school.slots, cell));
  return blocks.map((block) => ({
    from,
    goal: { request: { block, starts, room }, classes, tolerated: presentGaps(board) },
  }));
};

/** Blocks in conflict stay where they are, as pinned stand-ins in each cell that nothing else has. */
const addObstacles = (board: Board, { state }: Loaded): Map<BoardBlock, Block[]> => {
  const obstacles = new Map<BoardBlock, Block[]>();
  uncountedOf(board).forEach((stored) => {
    const standIns: Block[] = [];
    for (const slot of slotsIn(board.school.slots, stored.day, stored.periods)) {
      const held = stored.held.filter(({ slotRow }) => state.grid[slotRow + slot] === null);
      standIns.push({ ...state.blocks[0]!, length: 1, isPinned: true });
      state.put(standIns[standIns.length - 1]!, slot, held);
    }
    obstacles.set(stored, standIns);
  });
  return obstacles;
};

/** The rule book has the last word on each chain, and gives its effect. */
const toArrivals = (board: Board, { lessonsOf }: Loaded, { goal, from }: Attempt, chain: Step[]): Arrival[] =>
  chain.map(({ block, start }) => {
    const manual = block === goal.request?.block;
    return {
      bundle: block.kind.bundle,
      length: block.length,
      cell: board.school.slots.cells[start]!,
      from: manual ? from : [board.blockOf[lessonsOf[block.number]![0]!]!],
      manual,
      rooms: roomsOf(block, block.held),
    };
  });

/** Chains that leave the same timetable have the same key, however they order their steps. */
const keyOf = (arrivals: Arrival[]): string => {
  const placeOf = ({ bundle, length, cell }: Arrival | BoardBlock): string =>
    `${bundle!.number} ${length} ${cell.day} ${cell.period}`;
  const left = arrivals.flatMap(({ from }) => from.map(placeOf));
  const reached = arrivals.map(placeOf);
  const only = (places: string[], others: string[]): string[] => places.filter((each) => !others.includes(each)).sort();
  return `${only(left, reached)} ${only(reached, left)}`;
};

function* findShortest(
  board: Board,
  loaded: Loaded,
  attempts: Attempt[],
  obstacles: Map<BoardBlock, Block[]>,
): Work<Edit[]> {
  const trail = createTrail(loaded.state);
  const budget: Budget = { left: STEPS };
  const seen = new Set<string>();
  const offered: Edit[] = [];
  for (let length = 1; length <= LONGEST_CHAIN.most && offered.length < CHAINS_OFFERED; length++) {
    const edits: Edit[] = [];
    for (let i = 0; i < attempts.length && budget.left > 0 && edits.length < CHAINS_COMPARED; i++) {
      const attempt = attempts[i]!;
      const block = attempt.goal.request?.block;
      const size = block ? block.length * Math.max(1, block.kind.bundle.classCount) : 1;
      if (length > LONGEST_CHAIN.usual + 2 * (size - 1)) continue;
      const granted = Math.ceil(budget.left / (attempts.length - i));
      const share = { left: granted };
      for (const source of attempt.from) obstacles.get(source)?.forEach(trail.lift);
      yield* searchChains(loaded.state, trail, attempt.goal, length, share, (chain) => {
        const arrivals = toArrivals(board, loaded, attempt, chain);
        const key = keyOf(arrivals);
        share.left -= 40 * length;
        if (seen.has(key)) return;
        const trial = tryChange(board, arrivals);
        if (trial.conflicts.length > 0) return;
        seen.add(key);
        if (edits.push(toEdit(trial)) === CHAINS_COMPARED) share.left = 0;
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
export function* findChains(data: SchoolData, lessons: readonly Lesson[], goal: ChainGoal): Work<Edit[]> {
  const board = boardOf(data, lessons);
  const { school } = board;
  const slot = goal.cell ? slotAt(school.slots, goal.cell) : NONE;
  if ((goal.cell && slot === NONE) || school.kinds.length === 0) return [];
  const loaded = loadLessons(school, lessons);
  const obstacles = addObstacles(board, loaded);
  yield;
  const attempts = candidatesFor(board, goal).flatMap((candidate) => attemptsFor(board, loaded, candidate));
  const holder = goal.kind === 'fill' && goal.view.type === 'class' && holderOf(school, goal.view);
  if (holder) for (const attempt of attempts) attempt.goal.mustFill = { holder, slot };
  const placing = yield* findShortest(board, loaded, attempts, obstacles);
  // Placing a lesson is worth more than merely closing the gap, so those chains are never crowded out by shorter ones.
  if (!holder || placing.length > 0) return placing;
  const tolerated = presentGaps(board);
  const [key, bit] = [holder.dayRow + school.slots.dayOf[slot]!, school.slots.bitOf[slot]!];
  if ((tolerated[key]! & bit) === 0) return [];
  tolerated[key]! &= ~bit;
  return yield* findShortest(
    board,
    loaded,
    [{ goal: { request: null, classes: [holder], tolerated }, from: [] }],
    obstacles,
  );
}
