import { FIRST, type Kind, NONE } from '../../compile';
import type { Random } from '../../random';
import { type Block, holdersAt, limitsOf, passesLimit, type State } from '../../state';
import { drawShapes } from './reach';

/** Gives a function that puts a kind's blocks at free starts, a day apart, and sends those that find none to wait. */
export const createFirstFit = (state: State, waiting: Block[], random: Random): ((kind: Kind) => void) => {
  const { school, blocks, firstBlock, busy, put } = state;
  const { dayCount, width } = school.slots;
  const limits = limitsOf(school);
  const shapes = drawShapes(state, random);
  let nextDay = random(dayCount);

  return ({ number, count, bundle, length, starts }) => {
    const { holders } = bundle;
    const limited = limits[bundle.number]!;
    const isPlain = limited.length === 0 && bundle.picking.length === 0;
    const lastHolder = holders.length - 1;
    let day = nextDay;
    nextBlock: for (let i = firstBlock[number]!, end = i + count; i < end; i++) {
      const block = blocks[i]!;
      if (block.isPinned || block.start !== NONE) continue;
      for (let daysLeft = dayCount; daysLeft > 0; daysLeft--) {
        if (++day === dayCount) day = 0;
        let free = -1;
        for (let h = lastHolder; h >= 0; h--) {
          const row = holders[h]!.dayRow + day;
          free &= shapes[row]! & ~busy[row]!;
        }
        let fits = starts[day]! & free;
        for (let later = 1; later < length; later++) fits &= free >> later;
        for (; fits !== 0; fits &= fits - 1) {
          const start = day * width + FIRST[fits]!;
          if (!isPlain && passesLimit(state, limited, block, start)) continue;
          const held = isPlain ? holders : holdersAt(state, block, start);
          if (held === null) continue;
          put(block, start, held);
          continue nextBlock;
        }
      }
      waiting.push(block);
    }
    nextDay = day;
  };
};
