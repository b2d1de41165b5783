import { createTally } from '../state';
import type { Work } from '../work';
import { anneal } from './annealing/anneal';
import { type Plight, salvageSteps } from './effort';
import { gapLoss, PERIOD_LOSS } from './loss';
import { lossPrices } from './prices';
import { keepIfBetter, type Run } from './run';

/** At its true price a gap can be a wall, so the first stage takes it lightly. `gap` is in periods of lessons. */
const STAGES = [
  { gap: 1.4, hot: 40, cold: 14 },
  { gap: Infinity, hot: 25, cold: 8 },
];
/** Where every attempt has failed, the way out is a long one. These multiply the stages' figures. */
const LOOSENED = { gap: 0.35, heat: 1.6 };

/** Pass 3 for an incomplete timetable: anneals for the highest score, and stops at a loss of `floor`. */
export function* salvage(run: Run, plight: Plight, floor: number, onProgress: (fraction: number) => void): Work<void> {
  const { state, random, hurry } = run;
  const by = plight === 'stubborn' ? LOOSENED : { gap: 1, heat: 1 };
  for (const [done, { gap, hot, cold }] of STAGES.entries()) {
    if (run.best!.loss <= floor) return;
    const gapPrice = Math.min(Math.round(by.gap * gap * PERIOD_LOSS), gapLoss(state.school));
    const tally = yield* createTally(state, lossPrices(gapPrice, 1));
    yield* anneal(state, tally, random, {
      steps: salvageSteps(state, plight) / STAGES.length,
      hot: by.heat * hot,
      cold: by.heat * cold,
      eviction: 100,
      floor: gap === Infinity ? floor : 0,
      hurry: () => hurry() * STAGES.length - done,
      onProgress: (fraction) => onProgress((done + fraction) / STAGES.length),
    });
    keepIfBetter(run);
  }
}
