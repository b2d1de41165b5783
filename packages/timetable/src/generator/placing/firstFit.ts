import { FIRST, type Holder, type Kind, NONE } from '../../compile';
import type { Random } from '../../random';
import { type Block, fitsAt, holdersAt, limitsOf, type State } from '../../state';
import { drawShapes } from './reach';

/** By the length of the chain: a block of more holders seldom has so few others in its way. */
const MOST_HOLDERS = [8, 8, 3];

/** Gives a function that puts a kind's blocks at free starts, a day apart, and sends those that find none to wait. */
export const createFirstFit = (state: State, waiting: Block[], random: Random): ((kind: Kind) => void) => {
  const { school, blocks, firstBlock, grid, busy, put, lift } = state;
  const { dayCount, width } = school.slots;
  const limits = limitsOf(school);
  const shapes = drawShapes(state, random);
  let lastDay = random(dayCount);

  /**
   * Puts a block at the first start that its holders have free. One that stands is moved there. A `shoved` holder need
   * not be free, if its block there can go elsewhere, shoving as many others as the chain has `links` left.
   */
  const fit = (block: Block, shoved: Holder | null, links: number): boolean => {
    const { bundle, starts, length } = block.kind;
    const { holders } = bundle;
    const isPlain = shoved === null && limits[bundle.number]!.length === 0 && bundle.picking.length === 0;
    for (let left = dayCount, day = lastDay; left > 0; left--) {
      if (++day === dayCount) day = 0;
      let free = -1;
      for (let h = holders.length - 1; h >= 0; h--) {
        const holder = holders[h]!;
        const row = holder.dayRow + day;
        free &= holder === shoved ? shapes[row]! : shapes[row]! & ~busy[row]!;
      }
      let fits = starts[day]! & free;
      for (let later = 1; later < length; later++) fits &= free >> later;
      for (; fits !== 0; fits &= fits - 1) {
        const start = day * width + FIRST[fits]!;
        if (shoved !== null) {
          const other = grid[shoved.slotRow + start]!;
          if (other === null || other === block || other.isPinned || !shove(other, links - 1, shoved)) continue;
        }
        const held = isPlain ? holders : holdersAt(state, block, start);
        if (held === null || !(isPlain || fitsAt(state, block, start, held))) continue;
        if (block.start !== NONE) lift(block);
        put(block, start, held);
        lastDay = day;
        return true;
      }
    }
    return false;
  };

  const shove = (block: Block, links: number, spared?: Holder): boolean => {
    const { holders } = block.kind.bundle;
    if (holders.length > MOST_HOLDERS[links]!) return false;
    return links === 0 ? fit(block, null, 0) : holders.some((holder) => holder !== spared && fit(block, holder, links));
  };

  return ({ number, count }) => {
    for (let i = firstBlock[number]!, end = i + count; i < end; i++) {
      const block = blocks[i]!;
      if (block.isPinned || block.start !== NONE) continue;
      if (!fit(block, null, 0) && !shove(block, 1) && !shove(block, 2)) waiting.push(block);
    }
  };
};
