import { type Holder, NONE, slotsIn } from '../../compile';
import type { Random } from '../../random';
import { type Block, dayExcess, isOpenStart, limitsOf, periodsAt, type State, weekExcess } from '../../state';
import { effortOf } from '../effort';
import { createPressure } from './pressure';
import { type Bias, createPricing, UNAFFORDABLE } from './pricing';
import { isRagged, slackOf } from './reach';
import { createVictims } from './victims';

/** A block under this strain takes any start now and then, which gets the search out of a wrong choice of days. */
const GAMBLE = { strain: 100, odds: 100 };

export type Ejection = {
  /** Places the next block that waits, and gives the steps that this counts for. */
  step: () => number;
  /** Blocks that left the queue, as they have no start beside the pinned ones. */
  stranded: Block[];
  /** Empties the queue, and unlearns what earlier steps taught. */
  reset: () => void;
};

/**
 * Puts the block that has waited longest at its cheapest start, and sends what stood in its way to wait. `evictions`
 * counts them by the holder that was fought over.
 */
export const createEjection = (
  state: State,
  waiting: Block[],
  evictions: number[],
  random: Random,
  bias?: Bias,
): Ejection => {
  const { school, grid, busy, put, lift } = state;
  const { count, width, dayOf } = school.slots;
  const limits = limitsOf(school);
  const pressure = createPressure(state);
  const { weight, strain, cellWeight, historyOf, noteEviction, notePlacing, noteWait } = pressure;
  const victims = createVictims(state, weight, random);
  const { priceAt, cheapestStart } = createPricing(state, pressure, victims, random, bias);
  const stranded: Block[] = [];

  const evict = (block: Block, holder: Holder): void => {
    noteEviction(block);
    lift(block);
    waiting.push(block);
    evictions[holder.number]!++;
  };

  const clear = (holder: Holder, start: number, length: number): void => {
    for (let cell = holder.slotRow + start, end = cell + length; cell < end; cell++) {
      const other = grid[cell]!;
      if (other !== null && !other.isPinned) evict(other, holder);
    }
  };

  /** Gives false when pinned blocks are in the way. */
  const clearLimits = (block: Block, start: number): boolean => {
    const day = dayOf[start]!;
    const limited = limits[block.kind.bundle.number]!;
    for (let i = 0; i < limited.length; i++) {
      const each = limited[i]!;
      const { holder } = each;
      while (dayExcess(each, day, busy[holder.dayRow + day]! | periodsAt(state, block, start)) > 0) {
        const victim = victims.cheapestOfDay(holder, day);
        if (victim === null) return false;
        evict(victim, holder);
      }
      while (weekExcess(state, each, day) > 0) {
        const lightest = victims.lightestDay(holder);
        if (lightest === NONE) return false;
        clear(holder, lightest * width, width);
      }
    }
    return true;
  };

  const force = (block: Block, start: number): void => {
    const { holders, classCount, picking } = block.kind.bundle;
    const waited = waiting.length;
    victims.mark++;
    for (let h = holders.length - 1; h >= 0; h--) clear(holders[h]!, start, block.length);
    if (!clearLimits(block, start)) return void waiting.push(block);
    const held = picking.length === 0 ? holders : victims.cheapestRooms(block, start);
    if (held !== holders && victims.price >= UNAFFORDABLE) return void waiting.push(block);
    for (let h = holders.length; h < held.length; h++) clear(held[h]!, start, block.length);
    put(block, start, held);
    notePlacing(block, waiting.length > waited);
    for (let i = 0; i < classCount; i++) {
      const holder = holders[i]!;
      while (isRagged(holder) && block.start !== NONE && slackOf(state, holder) < 0) {
        evict(victims.cheapestLast(holder, dayOf[start]!) ?? block, holder);
      }
    }
  };

  /**
   * A hole that no waiting block gets to fill. It may be meant for a block of several classes, which is too dear ever to
   * be evicted, so one of them is moved there. Failing that, a ragged class's day ends before it.
   */
  const relieve = (cell: number): void => {
    const holder = school.holders[Math.floor(cell / count)]!;
    const slot = cell % count;
    if (grid[cell] !== null) return;
    let best: Block | null = null;
    let bestPrice = cellWeight[cell]!;
    for (let left = count, each = random(count); left > 0; left--) {
      const block = grid[holder.slotRow + (++each % count)]!;
      if (block === null || block.isPinned || block.kind.bundle.classCount < 2 || !isOpenStart(state, block, slot))
        continue;
      const price = pressure.filledBy(block) + historyOf(block.kind)[slot]!;
      if (price >= bestPrice || priceAt(block, slot, 0) === Infinity) continue;
      best = block;
      bestPrice = price;
    }
    if (best !== null) {
      lift(best);
      force(best, slot);
    } else if (isRagged(holder)) clear(holder, slot, width - (slot % width));
  };

  const place = (block: Block): void => {
    const sore = noteWait(block);
    let start = cheapestStart(block);
    if (start === NONE) return void stranded.push(block);
    if (strain[block.number]! > GAMBLE.strain && random(GAMBLE.odds) === 0) {
      const starts = block.kind.starts.flatMap((mask, day) => slotsIn(school.slots, day, mask));
      const any = starts[random(starts.length)]!;
      if (priceAt(block, any, UNAFFORDABLE) < UNAFFORDABLE) start = any;
    }
    force(block, start);
    if (sore !== NONE && waiting.length > 0) relieve(sore);
  };

  return {
    stranded,
    reset: () => {
      waiting.length = stranded.length = 0;
      pressure.reset();
    },
    step: () => {
      const block = waiting.shift()!;
      place(block);
      return effortOf(block);
    },
  };
};
