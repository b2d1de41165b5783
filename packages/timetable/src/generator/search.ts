import { compile, compileInSlices } from '../compile';
import type { Bottleneck } from '../diagnosis';
import type { Lesson, SchoolData } from '../entities';
import { hoursIn } from '../rules/blocks';
import { addLessons, type Block, createState, restore, snapshotOf, type State } from '../state';
import { eachInSlices, finish, type Work } from '../work';
import type { Draft, GenerationOptions, GenerationProgress } from './generation';
import { lossOf, placedHours } from './loss';
import { runPasses } from './passes';
import { startFrom } from './pinning';
import { handOutRooms } from './rooms';
import { createRun, keepIfBetter, type Run } from './run';

const BLOCKS_A_YIELD = 1000;
const BOTTLENECKS_NAMED = 5;

export type SearchOptions = Omit<GenerationOptions, 'clock' | 'limitMs'> & {
  /** How much of the caller's allowance is gone, from 0 to 1. */
  usedShare: () => number;
};

/** A generation without its clock: the caller drives `work`, and may drop it at any point. */
export type Search = {
  work: Work<void>;
  progress: () => GenerationProgress;
  /** The progress of a search that ends here. */
  outcome: () => GenerationProgress;
  best: () => Draft;
};

/** `manual` has the blocks that the user pinned. */
type PinnedRun = Run & { manual: Set<Block> };

const findBottlenecks = ({ state, evictions }: Run): Bottleneck[] =>
  state.school.holders
    .map(({ type, id, number }) => ({ type, id, evictions: evictions[number]! }))
    .filter((bottleneck) => bottleneck.evictions > 0)
    .sort((a, b) => b.evictions - a.evictions || (a.id < b.id ? -1 : 1))
    .slice(0, BOTTLENECKS_NAMED);

/** `state` is the run's own, or a copy of it. */
function* toDraft(run: PinnedRun, state: State, isComplete: boolean): Work<Draft> {
  const { school, blocks } = state;
  const manual = new Set([...run.manual].map(({ number }) => blocks[number]!));
  const held = yield* handOutRooms(state, manual);
  const lessons: Lesson[] = [];
  yield* eachInSlices(blocks, BLOCKS_A_YIELD, (block) => {
    const { start, number, isPinned } = block;
    if (start >= 0) addLessons(lessons, school, block, start, held[number]!, isPinned && manual.has(block));
  });
  return { lessons, bottlenecks: isComplete ? [] : findBottlenecks(run) };
}

/** The better of the best timetable and the one in the making, drawn up on a copy so that the run can go on. */
const draftSoFar = (run: PinnedRun): Draft => {
  const copy = { state: createState(run.state.school), best: run.best };
  run.state.blocks.forEach(({ isPinned }, i) => (copy.state.blocks[i]!.isPinned = isPinned));
  if (copy.best?.loss !== 0) {
    restore(copy.state, snapshotOf(run.state), copy.state);
    keepIfBetter(copy);
  }
  restore(copy.state, copy.best!.snapshot, copy.state);
  return finish(toDraft(run, copy.state, copy.best!.loss === 0));
};

export const createSearch = (data: SchoolData, options: SearchOptions): Search => {
  const { seed, usedShare, pinned = [], from = [], stopAtFirst = false } = options;
  const required = data.requirements.reduce((hours, { weeklyHours }) => hours + weeklyHours, 0);
  let pass: GenerationProgress['pass'] = 1;
  let fraction = 0;
  let run: PinnedRun | undefined;
  let draft: Draft | undefined;

  const report: Run['report'] = (reached, done) => {
    if (reached > pass) pass = reached;
    if (done > fraction) fraction = done;
  };

  const startRun = (): PinnedRun => {
    const { state, manual } = startFrom(compile(data), [...pinned.map((pin) => ({ ...pin, manual: true })), ...from]);
    return { ...createRun(state, seed, usedShare, report), manual };
  };

  function* work(): Work<void> {
    yield* compileInSlices(data);
    yield;
    run = startRun();
    yield;
    if (from.length > 0) run.best = { snapshot: snapshotOf(run.state), loss: lossOf(run.state) };
    yield* runPasses(run, stopAtFirst);
    draft = yield* toDraft(run, run.state, run.best!.loss === 0);
  }

  const best = (): Draft => draft ?? draftSoFar(run ?? startRun());

  const progress = (): GenerationProgress => {
    fraction = Math.min(1, Math.max(fraction, usedShare()));
    const placed = run?.best?.loss === 0 ? required : run ? placedHours(run.state) : 0;
    return { pass, fraction, placed, required, done: false };
  };

  const outcome = (): GenerationProgress => {
    const placed = draft && run!.best!.loss === 0 ? required : hoursIn((draft ??= best()).lessons);
    return { pass: 3, fraction: 1, placed, required, done: true };
  };

  return { work: work(), progress, outcome, best };
};
