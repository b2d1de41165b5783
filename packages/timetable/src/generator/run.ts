import { filled } from '../compile';
import { createRandom, type Random } from '../random';
import { type Snapshot, snapshotOf, type State } from '../state';
import type { GenerationProgress } from './generation';
import { lossOf, trimDays } from './loss';

/** The part of the caller's allowance in which a search is hurried. It ends early enough for the last steps to run. */
const HURRY = { from: 0.8, to: 0.98 };

/** What the passes of one generation share. */
export type Run = {
  state: State;
  random: Random;
  /** By holder: how many blocks were evicted to get at it. */
  evictions: number[];
  /** Below 0 while time is plentiful, and 1 just before the limit. Searches cool at least this far, so they end in time. */
  hurry: () => number;
  report: (pass: GenerationProgress['pass'], fraction: number) => void;
  /** Null until a search has ended. */
  best: { snapshot: Snapshot; loss: number } | null;
};

/** `usedShare` is how much of the caller's allowance is gone, from 0 to 1. */
export const createRun = (state: State, seed: number, usedShare: () => number, report: Run['report']): Run => ({
  state,
  random: createRandom(seed),
  evictions: filled(state.school.holders.length, 0),
  hurry: () => (usedShare() - HURRY.from) / (HURRY.to - HURRY.from),
  report,
  best: null,
});

/** Cuts the state to its best, and keeps it if that beats the best so far. */
export const keepIfBetter = (run: Pick<Run, 'state' | 'best'>): void => {
  trimDays(run.state);
  const loss = lossOf(run.state);
  if (run.best === null || loss < run.best.loss) run.best = { snapshot: snapshotOf(run.state), loss };
};
