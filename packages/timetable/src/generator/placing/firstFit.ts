import { filled, FIRST, type Holder, type Kind, UP_TO_LAST } from '../../compile';
import type { Random } from '../../random';
import { type Block, fitsAt, holdersAt, limitsOf, type State } from '../../state';
import { createShaper, isRagged, slackOf } from './reach';

/** By the length of the chain: a block of more holders seldom has so few others in its way. */
const MOST_HOLDERS = [8, 8, 3];

/** Gives a function that puts a kind's blocks at free starts, a day apart, and sends those that find none to wait. */
export const createFirstFit = (state: State, waiting: Block[], random: Random): ((kind: Kind) => void) => {
  const { school, blocks, firstBlock, grid, busy, put, lift } = state;
  const { dayCount, width } = school.slots;
  const limits = limitsOf(school);
  /** By `holder.dayRow + day`. */
  const shapes = ([] as number[]).concat(...school.holders.map(({ open }) => open));
  const drawShape = createShaper(state, shapes, random);
  school.classes.filter(isRagged).forEach(drawShape);
  // By kind, as its blocks are interchangeable: the search, plus the links, with which one was last shoved in vain.
  const triedAt = filled(school.kinds.length, 0);
  let search = 0;
  let lastDay = random(dayCount);

  /**
   * Puts a block at the first start that its holders have free. One that stands is moved there. A `shoved` holder need
   * not be free, if its block there can go elsewhere, shoving as many others as the chain has `links` left.
   */
  const fit = (block: Block, shoved?: Holder, links = 0): boolean => {
    const { bundle, starts, length } = block.kind;
    const { holders } = bundle;
    for (let left = dayCount, day = lastDay, { length: count } = holders; left--;) {
      day = (day + 1) % dayCount;
      let free = -1;
      for (let h = 0; free && h < count; h++) {
        const holder = holders[h]!;
        const row = holder.dayRow + day;
        free &= shoved && holder === shoved ? shapes[row]! : shapes[row]! & ~busy[row]!;
      }
      if (!free) continue;
      let fits = starts[day]! & free;
      for (let later = length; --later;) fits &= free >> later;
      for (; fits; fits &= fits - 1) {
        const start = day * width + FIRST[fits]!;
        if (shoved) {
          const other = grid[shoved.slotRow + start]!;
          if (other === null || other === block || other.isPinned || !shove(other, links - 1, shoved)) continue;
        }
        const isPlain = !(shoved || bundle.picking.length || limits[bundle.number]!.length);
        const held = isPlain ? holders : holdersAt(state, block, start);
        if (held === null || !(isPlain || fitsAt(state, block, start, held))) continue;
        if (block.start >= 0) lift(block);
        put(block, start, held);
        lastDay = day;
        return true;
      }
    }
    return false;
  };

  const shove = (block: Block, links: number, spared?: Holder): boolean => {
    const { bundle, number } = block.kind;
    if (triedAt[number]! >= search + links || bundle.holders.length > MOST_HOLDERS[links]!) return false;
    triedAt[number] = search + links;
    return links ? bundle.holders.some((holder) => holder !== spared && fit(block, holder, links)) : fit(block);
  };

  /** Lets the block go as far past its classes' shapes as their hours allow, and then draws those anew. */
  const stretch = (block: Block): boolean => {
    const ragged = block.kind.bundle.holders.filter((holder) => isRagged(holder) && slackOf(state, holder) > 0);
    ragged.forEach((holder) => {
      const slack = Math.min(slackOf(state, holder), width);
      for (let row = holder.dayRow, left = dayCount; left--; row++)
        shapes[row] = ((UP_TO_LAST[busy[row]!]! + 1) << slack) - 1;
    });
    const fits = ragged.length > 0 && fit(block);
    ragged.forEach(drawShape);
    return fits;
  };

  return ({ number, count }) => {
    for (let i = firstBlock[number]!, isStuck = false; count--; i++) {
      const block = blocks[i]!;
      if (block.isPinned || block.start >= 0 || (!isStuck && fit(block))) continue;
      search += MOST_HOLDERS.length;
      isStuck ||= !stretch(block) && !shove(block, 1) && !shove(block, 2);
      if (isStuck) waiting.push(block);
    }
  };
};
