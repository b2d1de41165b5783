import { filled, FIRST, type Holder, type Kind, UP_TO_LAST } from '../../compile';
import type { Random } from '../../random';
import { type Block, fitsAt, holdersAt, limitsOf, type State } from '../../state';
import { createShaper, isRagged, slackOf } from './reach';

/** A block of more holders seldom has only one other in its way. */
const MOST_HOLDERS = 8;
/** Displacements tried for one block. Once any waits, ejection has to be set up anyway, and does better. */
const TRIES = { first: 90, later: 15 };

/** Gives a function that puts a kind's blocks at free starts, a day apart, and sends those that find none to wait. */
export const createFirstFit = (state: State, waiting: Block[], random: Random): ((kind: Kind) => void) => {
  const { school, blocks, firstBlock, grid, busy, put, lift } = state;
  const { dayCount, width } = school.slots;
  const limits = limitsOf(school);
  /** By `holder.dayRow + day`. */
  const shapes = ([] as number[]).concat(...school.holders.map(({ open }) => open));
  const drawShape = createShaper(state, shapes, random);
  school.classes.filter(isRagged).forEach(drawShape);
  /** By kind, as its blocks are interchangeable: the block for whose sake one was last shoved. */
  const shovedFor = filled<Block | null>(school.kinds.length, null);
  let seed: Block;
  let tries = 0;
  let lastDay = random(dayCount);

  const putAt = (block: Block, start: number): boolean => {
    const { holders, picking, number } = block.kind.bundle;
    const held = picking.length ? holdersAt(state, block, start) : holders;
    if (held === null || (limits[number]!.length && !fitsAt(state, block, start, held))) return false;
    put(block, start, held);
    return true;
  };

  /** Puts a block at the first start that its holders have free, or that all but the `shoved` one have. */
  const fit = (block: Block, shoved?: Holder): boolean => {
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
        if (!(shoved ? displace(block, start, shoved) : putAt(block, start))) continue;
        lastDay = day;
        return true;
      }
    }
    return false;
  };

  /** Takes the place of the holder's block there, if that finds another, or takes one in turn. */
  const displace = (block: Block, start: number, holder: Holder): boolean => {
    const other = grid[holder.slotRow + start]!;
    if (other === null || other.isPinned || shovedFor[other.kind.number] === seed || tries-- <= 0) return false;
    const { start: from, held } = other;
    lift(other);
    if (fitsAt(state, block, start, block.kind.bundle.holders) && putAt(block, start)) {
      if (fit(other) || shove(other, holder)) return true;
      lift(block);
    }
    put(other, from, held);
    return false;
  };

  const shove = (block: Block, spared?: Holder): boolean => {
    const { holders, picking } = block.kind.bundle;
    shovedFor[block.kind.number] = seed;
    const contested = holders.length > MOST_HOLDERS ? [] : [...holders, ...(picking[0]?.rooms ?? [])];
    return contested.some((holder) => holder !== spared && tries > 0 && fit(block, holder));
  };

  /** Lets the block go as far past its classes' shapes as their hours allow, and then draws those anew. */
  const stretch = (block: Block): boolean => {
    const ragged = block.kind.bundle.holders.filter((holder) => isRagged(holder) && slackOf(state, holder) > 0);
    ragged.forEach((holder) => {
      const [row, slack] = [holder.dayRow, Math.min(slackOf(state, holder), width)];
      holder.open.forEach((_, day) => (shapes[row + day] = ((UP_TO_LAST[busy[row + day]!]! + 1) << slack) - 1));
    });
    const fits = ragged.length > 0 && fit(block);
    ragged.forEach(drawShape);
    return fits;
  };

  return ({ number, count }) => {
    for (let i = firstBlock[number]!, isStuck = false; count--; i++) {
      const block = blocks[i]!;
      if (block.isPinned || block.start >= 0 || (!isStuck && fit(block))) continue;
      seed = block;
      tries = waiting.length > 0 ? TRIES.later : TRIES.first;
      isStuck ||= !stretch(block) && !shove(block);
      if (isStuck) waiting.push(block);
    }
  };
};
