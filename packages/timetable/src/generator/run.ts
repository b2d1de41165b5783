import type { Random } from '../random';
import { type Block, type Snapshot, snapshotOf, type State } from '../state';
import type { GenerationProgress } from './generation';
import { lossOf, trimDays } from './loss';

/** What the passes of one generation share. */
export type Run = {
  state: State;
  /** The blocks that the user pinned. */
  manual: Set<Block>;
  random: Random;
  /** By holder: how many blocks were evicted to get at it. */
  evictions: number[];
  /** Below 0 while time is plentiful, and 1 just before the limit. Searches cool at least this far, so they end in time. */
  hurry: () => number;
  report: (pass: GenerationProgress['pass'], fraction: number) => void;
  /** Null until a search has ended. */
  best: { snapshot: Snapshot; loss: number } | null;
};

/** Cuts the state to its best, and keeps it if that beats the best so far. */
export const keepIfBetter = (run: Pick<Run, 'state' | 'best'>): void => {
  trimDays(run.state);
  const loss = lossOf(run.state);
  if (run.best === null || loss < run.best.loss) run.best = { snapshot: snapshotOf(run.state), loss };
};
