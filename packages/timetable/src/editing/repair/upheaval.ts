import { freeBeforeLast } from '../../compile';
import type { Bias } from '../../generator/placing/pricing';
import { comfortPrices } from '../../generator/prices';
import type { Run } from '../../generator/run';
import { type Block, createTally, periodsAt, type State, type Tally } from '../../state';
import { eachInSlices, type Work } from '../../work';
import { homeAt, type Homes, isAsItWas } from './homes';

/** In points of discomfort: what moving one more lesson, or changing one more room, must save to be worth it. */
const UPHEAVAL = { move: 15, room: 10 };
/** Weighed against evictions. The noise makes each trial take another way. */
const BIAS = { home: 150, gap: 250, noise: 60 };
const BLOCKS_A_YIELD = 500;

/** A tally that adds the upheaval to the loss and the discomfort. `unsettled` has the blocks that are not as they were. */
export function* tallyUpheaval(state: State, homes: Homes): Work<{ tally: Tally; unsettled: Set<Block> }> {
  const comfort = yield* createTally(state, comfortPrices(state.school));
  const upheavalOf = (block: Block): number => {
    const home = homeAt(homes, block, block.start);
    return !home ? UPHEAVAL.move * block.kind.bundle.courses.length : isAsItWas(block.held, home) ? 0 : UPHEAVAL.room;
  };

  const unsettled = new Set<Block>();
  yield* eachInSlices(state.blocks, BLOCKS_A_YIELD, (it) => !it.isPinned && upheavalOf(it) > 0 && unsettled.add(it));

  let added = 0;
  const tally: Tally = {
    ...comfort,
    put: (block, start, held) => {
      comfort.put(block, start, held);
      const own = upheavalOf(block);
      if (own === 0) unsettled.delete(block);
      added += own;
      tally.cost = comfort.cost + added;
    },
    lift: (block) => {
      added -= upheavalOf(block);
      unsettled.add(block);
      comfort.lift(block);
      tally.cost = comfort.cost + added;
    },
  };
  return { tally, unsettled };
}

/** Draws ejection towards homes, and away from gaps. */
export const homeBias = ({ state, random }: Run, homes: Homes): Bias => {
  const { busy, school } = state;
  const { dayOf, bitOf } = school.slots;
  return (block, start) => {
    const { holders, classCount } = block.kind.bundle;
    const day = dayOf[start]!;
    let price = homeAt(homes, block, start) ? -BIAS.home : random(BIAS.noise);
    for (let i = 0; i < classCount; i++) {
      const { gapsAllowed, dayRow, open } = holders[i]!;
      const before = busy[dayRow + day]!;
      if (gapsAllowed || before >= bitOf[start]!) continue;
      if ((freeBeforeLast(before | periodsAt(state, block, start)) & open[day]!) !== 0) price += BIAS.gap;
    }
    return price;
  };
};
