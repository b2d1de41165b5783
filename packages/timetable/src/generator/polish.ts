import { createTally } from '../state';
import type { Work } from '../work';
import { anneal } from './annealing/anneal';
import { polishSteps } from './effort';
import { lossOf } from './loss';
import { comfortPrices } from './prices';
import type { Run } from './run';
import { spread } from './spread';

/** Ejections to spread subjects: at first for each step of annealing, and a few more once a round has stirred them. */
const SPREAD = { aStep: 0.006, again: 8000 };
/** Shares of the effort. The short round gives a good timetable early, and is all that an easy school needs. */
const ROUNDS = [0.05, 0.95];
/** The more steps a block there are, the hotter a round can start and still have time to cool. */
const HEAT = { least: 0.3, stepsADegree: 2500, most: 9, cold: 0.2 };
const EVICTION = 7;

/** Pass 3: anneals from the best timetable for the least discomfort, and ends on the best. */
export function* polish(run: Run, onProgress: (fraction: number) => void): Work<void> {
  const { state, random, hurry } = run;
  const { loss } = run.best!;
  const steps = polishSteps(state, loss === 0);
  const tally = yield* createTally(state, comfortPrices(state.school));
  let done = 0;
  for (const share of ROUNDS) {
    if (loss === 0) yield* spread(run, tally, done === 0 ? SPREAD.aStep * steps : SPREAD.again);
    yield* anneal(state, tally, random, {
      steps: share * steps,
      hot: Math.min(HEAT.most, HEAT.least + (share * steps) / state.blocks.length / HEAT.stepsADegree),
      cold: HEAT.cold,
      eviction: EVICTION,
      floor: 0,
      hurry,
      onBetter: (snapshot) => (run.best = { snapshot, loss }),
      onProgress: (fraction) => onProgress(done + share * fraction),
    });
    done += share;
  }
  run.best = { snapshot: run.best!.snapshot, loss: lossOf(state) };
}
