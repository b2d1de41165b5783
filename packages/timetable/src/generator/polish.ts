import { createTally, type Prices, restore, type State } from '../state';
import { DISCOMFORT_WEIGHTS, isDiscomfort } from '../terms';
import type { Work } from '../work';
import { anneal } from './annealing/anneal';
import { polishSteps } from './effort';
import { gapLoss, lossOf } from './loss';
import { spread } from './spread';
import type { Run } from './run';
import { lossPrices } from './salvage';

/** Makes a period of lessons, or a gap, worth more than any gain in comfort. */
const LOSS_SCALE = 50;
const SPREAD = 0.15;
const SMALL_ROOM = 20;
/** Shares of the effort. The short round gives a good timetable early, and is all that an easy school needs. */
const ROUNDS = [0.05, 1 - 0.05];

/** The score first, and then comfort. */
export const comfortPrices = ({ school }: State): Prices => {
  const prices = lossPrices(gapLoss(school), LOSS_SCALE);
  const weights: Prices['weights'] = (name) => (isDiscomfort(name) ? DISCOMFORT_WEIGHTS[name] : prices.weights(name));
  return { ...prices, weights, smallRoom: SMALL_ROOM };
};

/** Pass 3: anneals from the best timetable for the least discomfort, and ends on the best. */
export function* polish(run: Run, onProgress: (fraction: number) => void): Work<void> {
  const { state, random, hurry } = run;
  const steps = polishSteps(state, run.best!.loss === 0);
  if (run.best!.loss === 0) yield* spread(run, SPREAD * steps / 25);
  const tally = yield* createTally(state, comfortPrices(state));
  let done = 0;
  for (const share of ROUNDS) {
    const best = yield* anneal(state, tally, random, {
      steps: share * steps * (1 - SPREAD),
      hot: Math.min(3, 0.3 + (share * steps) / state.blocks.length / 1000),
      cold: 0.25,
      eviction: 4,
      floor: 0,
      hurry,
      onBetter: (snapshot) => (run.best = { snapshot, loss: run.best!.loss }),
      onProgress: (fraction) => onProgress(done + share * fraction),
    });
    done += share;
    restore(state, best, tally);
    yield;
  }
  run.best = { snapshot: run.best!.snapshot, loss: lossOf(state) };
}
