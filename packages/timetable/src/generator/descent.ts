import { type Block, createTrail, type Mover, type Tally } from '../state';
import type { Work } from '../work';
import { createEjection } from './placing/ejection';
import type { Bias } from './placing/pricing';
import type { Run } from './run';

const STEPS_A_YIELD = 25;
const UNDONE_A_YIELD = 300;

export type Descent = {
  /** Ejections so far, with one more for each trial. */
  steps: number;
  /**
   * `shake` disturbs the state and gives the blocks to place, which takes up to `most` ejections. The state is left at
   * the cheapest point on that way, and so is never dearer than before.
   */
  trial: (shake: (mover: Mover) => Block[], most: number) => Work<void>;
};

/** Improves a state by short runs of ejection, which find a way where every holder is too busy for a swap. */
export const createDescent = ({ state, random, evictions }: Run, tally: Tally, bias: Bias): Descent => {
  const trail = createTrail(tally);
  const waiting: Block[] = [];
  const ejection = createEjection({ ...state, put: trail.put, lift: trail.lift }, waiting, evictions, random, bias);
  let yieldAt = 0;

  function* trial(shake: (mover: Mover) => Block[], most: number): Work<void> {
    let least = tally.cost;
    let mark = 0;
    descent.steps++;
    trail.forget();
    ejection.reset();
    waiting.push(...shake(trail));
    for (let left = most; ; left--) {
      if (tally.cost <= least) {
        least = tally.cost;
        mark = trail.mark();
      }
      if (descent.steps >= yieldAt) {
        yieldAt = descent.steps + STEPS_A_YIELD;
        yield;
      }
      if (left === 0 || waiting.length === 0) break;
      descent.steps += ejection.step();
    }
    for (; trail.mark() > mark + UNDONE_A_YIELD; yield) trail.undoTo(trail.mark() - UNDONE_A_YIELD);
    trail.undoTo(mark);
  }

  const descent: Descent = { steps: 0, trial };
  return descent;
};
