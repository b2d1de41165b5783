import { filled, type Holder, NONE } from '../../compile';
import { type Block, fitsAt, holdersAt, type State, type Tally } from '../../state';
import { type Effort, effortOf, STEPS } from '../effort';

/**
 * Makes the swap if it adds no more than `allowance` to the cost, and gives whether it did. Within a day, or if
 * `isMirrored`, the two stretches of periods are reversed as they trade places, so a double can pass a single.
 */
export type TrySwap = (seed: Block, to: number, isMirrored: boolean, allowance: number) => boolean;

/**
 * Kempe chains: a block moves, whatever it overlaps there moves the other way, and so on. Only the holders at a chain's
 * ends change their days, so it is priced while it is built. That price is exact for single lessons and a good guess for
 * long ones; the tally has the last word.
 */
export const createSwaps = (state: State, tally: Tally, effort: Effort): TrySwap => {
  const { school, blocks, grid, busy } = state;
  const { dayOf, bitOf, weekBitOf } = school.slots;
  const { dayCost, weeks, topics, put, lift } = tally;
  const links: Block[] = [];
  const targets: number[] = [];
  const origins: number[] = [];
  const heldBefore: Holder[][] = [];
  const linkedAt = filled(blocks.length, 0);
  let stamp = 0;

  /** Blocks that pick a room go last, when the named rooms are taken. Gives false if one lacks a room. */
  const putAll = (size: number): boolean => {
    let isPicking = false;
    for (let i = 0; i < size; i++) {
      const block = links[i]!;
      const { holders, picking } = block.kind.bundle;
      if (picking.length === 0) put(block, targets[i]!, holders);
      else isPicking = true;
    }
    for (let i = 0; isPicking && i < size; i++) {
      const block = links[i]!;
      if (block.start !== NONE) continue;
      const held = holdersAt(state, block, targets[i]!);
      if (held === null || !fitsAt(state, block, targets[i]!, held)) return false;
      put(block, targets[i]!, held);
    }
    return true;
  };

  const commit = (size: number, allowance: number): boolean => {
    const limit = tally.cost + allowance;
    effort.steps += STEPS.move * size;
    for (let i = 0; i < size; i++) {
      const block = links[i]!;
      origins[i] = block.start;
      heldBefore[i] = block.held;
      lift(block);
    }
    if (putAll(size) && tally.cost <= limit) return true;
    effort.steps += STEPS.move * size;
    for (let i = 0; i < size; i++) if (links[i]!.start !== NONE) lift(links[i]!);
    for (let i = 0; i < size; i++) put(links[i]!, origins[i]!, heldBefore[i]!);
    return false;
  };

  return (seed, seedTo, isMirrored, allowance) => {
    // Locals, because an interpreter reads them faster than a closure's variables.
    const cells = grid;
    const chain = links;
    const linked = linkedAt;
    const days = dayOf;
    const mark = ++stamp;
    const seedDay = days[seed.start]!;
    const daySum = seedDay + days[seedTo]!;
    const changesDay = daySum !== 2 * seedDay;
    const mirror = isMirrored || !changesDay ? seed.start + seedTo + seed.length : 0;
    const shift = seedTo - seed.start;
    let size = 1;
    let change = 0;
    chain[0] = seed;
    linked[seed.number] = mark;

    for (let i = 0; i < size; i++) {
      const block = chain[i]!;
      const { start: from, length, kind, held } = block;
      effort.steps++;
      const fromDay = days[from]!;
      const toDay = daySum - fromDay;
      const to = mirror !== 0 ? mirror - from - length : fromDay === seedDay ? from + shift : from - shift;
      if (to < 0 || days[to] !== toDay) return false;
      const toBit = bitOf[to]!;
      if ((kind.starts[toDay]! & toBit) === 0 || block.isPinned) return false;
      targets[i] = to;
      const fromBit = bitOf[from]!;
      const run = (1 << length) - 1;
      const { bundle } = kind;

      const own = topics[bundle.number]!;
      if (own.length > 1) effort.steps += effortOf(block) - 1;
      for (let t = own.length - 1; t >= 0; t--) {
        const topic = own[t]!;
        const there = topic.busy[toDay]!;
        if ((there & (run * toBit)) !== 0) {
          if (i === 0 && length === 1 && cells[held[t]!.slotRow + to]!.kind === kind) return false;
          continue;
        }
        const table = topic.dayCost;
        if (!changesDay) {
          change += table[there ^ (run * (fromBit + toBit))]! - table[there]!;
          continue;
        }
        const { lessons, lessonsCost, weekCost, days: week } = topic;
        const here = topic.busy[fromDay]!;
        const left = here ^ (run * fromBit);
        const had = lessons[fromDay]!;
        const has = lessons[toDay]!;
        change += lessonsCost[had - 1]! - lessonsCost[had]! + lessonsCost[has + 1]! - lessonsCost[has]!;
        change += table[left]! - table[here]! + table[there | (run * toBit)]! - table[there]!;
        change += weekCost[(left === 0 ? week ^ weekBitOf[fromDay]! : week) | weekBitOf[toDay]!]! - weekCost[week]!;
      }

      const sure = bundle.holders.length;
      for (let h = 0; h < held.length; h++) {
        const holder = held[h]!;
        const cell = holder.slotRow + to;
        let entered = 0;
        let vacated = 0;
        for (let p = 0; p < length; p++) {
          const other = cells[cell + p]!;
          if (other === null) {
            entered |= toBit << p;
            vacated |= fromBit << (mirror !== 0 ? length - 1 - p : p);
          } else if (linked[other.number] !== mark && (h < sure || holdersAt(state, block, to) === null)) {
            linked[other.number] = mark;
            chain[size++] = other;
          }
        }
        if (entered === 0 || h >= sure) continue;
        const row = holder.dayRow + fromDay;
        const table = dayCost[row]!;
        const here = busy[row]!;
        if (!changesDay) {
          change += table[here ^ vacated ^ entered]! - table[here]!;
          continue;
        }
        const toRow = holder.dayRow + toDay;
        const toTable = dayCost[toRow]!;
        const there = busy[toRow]!;
        change += table[here ^ vacated]! - table[here]! + toTable[there | entered]! - toTable[there]!;
        if (there !== 0 || here === vacated) continue;
        const week = weeks[holder.number]!;
        if (week !== null) change += week.weekCost[week.days | weekBitOf[toDay]!]! - week.weekCost[week.days]!;
      }
      // The far end of a chain seldom makes up for its start.
      if (change > allowance) return false;
    }
    return commit(size, allowance);
  };
};
