import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { FREE_BEFORE_LAST } from '../numbering/dayMasks';
import { filled, NONE, slotAt } from '../numbering/slots';
import { type Board, boardOf, holderNumber, holdersOfLesson } from '../rules/board';
import { inspectBoard } from '../rules/inspect';
import { overMaximumWith } from '../rules/placement';
import type { Work } from '../work';
import { compareEdits, type Edit, toEdit } from './effect';
import { roomOfView } from './fill';
import { moveTo } from './moves';
import type { Wish } from './search/branches';
import { type Quest, searchChains } from './search/searchChains';
import { addObstacle, createWorkbench, toLesson, type Workbench } from './search/workbench';
import { sourcesOf, unplacedIn, type View } from './unplaced';

const MAX_CHAIN_MOVES = 4;
const CHAINS_OFFERED = 3;
/** More are found than offered, so that the most comfortable of the shortest can be chosen. */
const RIVALS = { wanted: 9, steps: 1_500 };
const STEPS = 15_000;

export type ChainGoal =
  /** Place an unplaced lesson, anywhere or in one cell. */
  | { kind: 'place'; requirementId: string; cell?: Cell }
  /** Fill a free cell with the help of an unplaced lesson or, if the cell is a class gap, close it in any way. */
  | { kind: 'fill'; view: View; cell: Cell }
  | { kind: 'move'; index: number; cell: Cell };

/** Lessons in conflict stay as obstacles, except the one that is `lifted`. */
const layOut = (board: Board, lifted: number): Workbench => {
  const bench = createWorkbench(board);
  const stuck = new Set(inspectBoard(board).uncounted);
  board.slotOf.forEach((slot, lesson) => {
    if (lesson === lifted || slot === NONE) return;
    if (stuck.has(lesson)) addObstacle(bench, holdersOfLesson(board, lesson), slot);
    else bench.put(lesson, slot, board.roomOf[lesson]!);
  });
  return bench;
};

const presentGaps = ({ busy, firstTeacher, school }: Board): number[] =>
  busy.slice(0, firstTeacher * school.slots.dayCount).map((mask) => FREE_BEFORE_LAST[mask]!);

function* findEdits(bench: Workbench, wishes: Wish[], terms: Partial<Quest>, steps: number): Work<Edit[]> {
  const { board } = bench;
  const quest: Quest = {
    wishes,
    indebted: [],
    tolerated: presentGaps(board),
    allowedDebt: filled(board.firstTeacher, 0),
    maxMoves: MAX_CHAIN_MOVES,
    maxStrays: Infinity,
    weights: { made: 1, needed: 1, stray: 0 },
    wanted: CHAINS_OFFERED,
    rivals: RIVALS,
    steps,
    ...terms,
  };
  const edits: Edit[] = [];
  for (const chain of yield* searchChains(bench, quest, { left: steps, sinceYield: 0 })) {
    const moves = chain.steps.map((step) => moveTo(board.lessons, step.lesson, toLesson(bench, step, true)));
    edits.push(toEdit(board, moves));
    yield;
  }
  return edits;
}

/** `source` is the lesson to move, or `NONE` for a new one. */
type Supply = { requirement: number; source: number };

const suppliesOf = (board: Board, requirementId: string): Supply[] => {
  const requirement = board.school.requirementNumber.get(requirementId);
  return requirement === undefined ? [] : sourcesOf(board, requirement).map((source) => ({ requirement, source }));
};

/** Chains that put down one of the supplies. */
function* placeOneOf(
  board: Board,
  supplies: Supply[],
  where: Omit<Wish, 'lesson'>,
  mustFill?: Quest['mustFill'],
): Work<Edit[]> {
  const usable = supplies.filter(({ requirement, source }) => !overMaximumWith(board, requirement, source));
  const sources = new Set(usable.map(({ source }) => source));
  const edits: Edit[] = [];
  for (const lifted of sources) {
    const bench = layOut(board, lifted);
    yield;
    const wishes = usable
      .filter(({ source }) => source === lifted)
      .map(({ requirement }) => ({ lesson: lifted === NONE ? bench.addLesson(requirement) : lifted, ...where }));
    const indebted = lifted === NONE ? [] : holdersOfLesson(board, lifted).filter((each) => each < board.firstTeacher);
    edits.push(...(yield* findEdits(bench, wishes, { indebted, mustFill }, STEPS / sources.size)));
  }
  return edits;
}

function* closeGap(board: Board, schoolClass: number, slot: number): Work<Edit[]> {
  const { dayCount, dayOf, bitOf } = board.school.slots;
  const tolerated = presentGaps(board);
  const key = schoolClass * dayCount + dayOf[slot]!;
  if ((tolerated[key]! & bitOf[slot]!) === 0) return [];
  tolerated[key]! &= ~bitOf[slot]!;
  return yield* findEdits(layOut(board, NONE), [], { indebted: [schoolClass], tolerated }, STEPS);
}

const handPlacedIn = ({ moves }: Edit): number =>
  moves.filter((move) => move.kind !== 'add' && move.from.manual).length;

const bestOf = (edits: Edit[], count: number): Edit[] =>
  edits
    .sort((a, b) => a.moves.length - b.moves.length || handPlacedIn(a) - handPlacedIn(b) || compareEdits(a, b))
    .slice(0, count);

function* fillCell(board: Board, view: View, slot: number): Work<Edit[]> {
  const holder = holderNumber(board, view);
  if (holder === NONE) return [];
  const supplies = unplacedIn(board, view).flatMap(({ requirementId }) => suppliesOf(board, requirementId));
  if (view.type !== 'class') return yield* placeOneOf(board, supplies, { slot, room: roomOfView(board, view) });
  // Placing a lesson is worth more than merely closing the gap, so those chains are never crowded out by shorter ones.
  const placing = yield* placeOneOf(board, supplies, {}, { schoolClass: holder, slot });
  if (placing.length > 0) return placing;
  return yield* closeGap(board, holder, slot);
}

function* chainsFor(board: Board, goal: ChainGoal): Work<Edit[]> {
  const slot = goal.cell ? slotAt(board.school.slots, goal.cell) : NONE;
  if (goal.cell && slot === NONE) return [];
  if (goal.kind === 'fill') return yield* fillCell(board, goal.view, slot);
  if (goal.kind === 'place') return yield* placeOneOf(board, suppliesOf(board, goal.requirementId), { slot });
  const requirement = board.requirementOf[goal.index]!;
  return requirement === NONE ? [] : yield* placeOneOf(board, [{ requirement, source: goal.index }], { slot });
}

/** Up to three of the shortest chains of at most four moves that break no rule and open no new gap, best first. */
export function* findChains(data: SchoolData, lessons: readonly Lesson[], goal: ChainGoal): Work<Edit[]> {
  return bestOf(yield* chainsFor(boardOf(data, lessons), goal), CHAINS_OFFERED);
}
