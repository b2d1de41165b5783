import type { NumberedSchool } from '../numbering/numberSchool';
import type { Random } from '../random';
import type { Work } from '../work';
import { trimDays } from './dayWorth';
import type { GenerationProgress } from './generation';
import { copyPlan, type Plan } from './plan';
import { eraseShapes } from './shapes';
import type { Workload } from './workload';

/** What the passes of one generation share. */
export type Run = {
  school: NumberedSchool;
  workload: Workload;
  random: Random;
  /** By holder: how many lessons were evicted to get at it. */
  evictions: number[];
  /** Below 0 while time is plentiful, and 1 just before the limit. Searches cool at least this far, so they end in time. */
  hurry: () => number;
  report: (pass: GenerationProgress['pass'], fraction: number, placed: number) => void;
  /** The plan of the placing passes, while they are at work on it. */
  current: Plan | null;
  /** Trimmed, without shapes, and never changed once it is here. */
  best: { plan: Plan; worth: number } | null;
};

/** Keeps a copy of the plan, cut to its best, if that beats the best so far. */
export function* keepIfBetter(run: Pick<Run, 'best'>, plan: Plan): Work<void> {
  const copy = copyPlan(plan);
  eraseShapes(copy);
  const worth = yield* trimDays(copy);
  if (run.best === null || worth > run.best.worth) run.best = { plan: copy, worth };
}
