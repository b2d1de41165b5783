import { NONE } from '../../compile';
import type { Block } from '../../state';
import { eachInSlices, type Work } from '../../work';
import type { Run } from '../run';
import { createEjection } from './ejection';
import { createFirstFit } from './firstFit';
import { rankKinds } from './order';
import type { Bias } from './pricing';
import { createRefill, suitsRefilling } from './refill';

const KINDS_A_YIELD = 20;
const STEPS_A_YIELD = 40;

/** `stranded`: the only blocks left have no start beside the pinned ones. */
export type Placing = 'complete' | 'stranded' | 'stuck';

/**
 * Pass 1 fits the most constrained kinds, which are those of many holders and long lessons. Pass 2 fits the rest by
 * fewest legal slots, and then makes room for the blocks that found none, while `goOn` says so. Placed blocks stay,
 * until they are evicted.
 */
export function* placeBlocks(
  { state, random, evictions }: Pick<Run, 'state' | 'random' | 'evictions'>,
  goOn: (steps: number) => Work<boolean>,
  onPass: (pass: 1 | 2) => void,
  bias?: Bias,
): Work<Placing> {
  const { school } = state;
  const waiting: Block[] = [];
  const { order, constrained } = rankKinds(school, random);
  onPass(1);
  yield;
  const fit = createFirstFit(state, waiting, random);
  yield* eachInSlices(order.slice(0, constrained), KINDS_A_YIELD, fit);
  onPass(2);
  yield* eachInSlices(order.slice(constrained), KINDS_A_YIELD, fit);
  if (waiting.length > 0) {
    const ejection = createEjection(state, waiting, evictions, random, bias);
    const refill = suitsRefilling(school) ? createRefill(state, waiting, random) : null;
    for (let steps = 0; waiting.length > 0; steps += STEPS_A_YIELD) {
      if (!(yield* goOn(steps))) return ejection.stranded.length > 0 ? 'stranded' : 'stuck';
      for (let left = STEPS_A_YIELD; left > 0 && waiting.length > 0;) left -= ejection.step();
      if (refill && waiting.length > 0 && ejection.stranded.length === 0) {
        yield;
        refill();
      }
      yield;
    }
  }
  return state.blocks.some(({ start }) => start === NONE) ? 'stranded' : 'complete';
}
