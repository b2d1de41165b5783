import { createTally } from '../state';
import type { Work } from '../work';
import { anneal } from './annealing/anneal';
import { gapLoss, PERIOD_LOSS } from './loss';
import { lossPrices } from './prices';
import { keepIfBetter, type Run } from './run';

/** At its true price a gap can be a wall, so the first stage takes it lightly. `gap` is in periods of lessons. */
const STAGES = [
  { gap: 1.4, hot: 40, cold: 14, share: 0.5 },
  { gap: Infinity, hot: 25, cold: 8, share: 0.5 },
];

/** Pass 3 for an incomplete timetable: anneals for the highest score, and stops at a loss of `floor`. */
export function* salvage(run: Run, steps: number, floor: number, onProgress: (fraction: number) => void): Work<void> {
  const { state, random, hurry } = run;
  let done = 0;
  for (const { gap, hot, cold, share } of STAGES) {
    if (run.best!.loss <= floor) return;
    const tally = yield* createTally(state, lossPrices(Math.min(gap * PERIOD_LOSS, gapLoss(state.school)), 1));
    yield* anneal(state, tally, random, {
      steps: share * steps,
      hot,
      cold,
      eviction: 100,
      floor: gap === Infinity ? floor : 0,
      hurry: () => (hurry() - done) / share,
      onProgress: (fraction) => onProgress(done + share * fraction),
    });
    done += share;
    keepIfBetter(run);
  }
}
