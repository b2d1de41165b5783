import { filled, type Holder, NONE } from '../../compile';
import type { Random } from '../../random';
import { type Block, blocksInTheWay, costOfOneMore, createTrail, holdersAt, type State, type Tally } from '../../state';
import { type Effort, effortOf, STEPS } from '../effort';

/** The most that a start can gain over the bunching of its day, at a guess. */
const DAY_SLACK = 4;
const MOST_MOVES = 16;
const MOST_HOMELESS = 4;

/** Keeps the change if it adds no more than `allowance` to the cost. `to` is an open start, or `NONE` for the cheapest. */
export type TryForcing = (seed: Block, to: number, allowance: number) => boolean;

/**
 * Forces a block, placed or waiting, into a start, and each block that it evicts then takes its own cheapest start,
 * where evicting is priced at `eviction`. Dearer than a swap, but the only way on where teachers have few open periods.
 */
export const createForcing = (
  state: State,
  tally: Tally,
  effort: Effort,
  eviction: number,
  random: Random,
): TryForcing => {
  const { school, blocks, grid, busy } = state;
  const { dayCount, width } = school.slots;
  const { dayCost, topics } = tally;
  const trail = createTrail(tally);
  const movedAt = filled(blocks.length, 0);
  const homeless: Block[] = [];
  let stamp = 0;

  const clear = (block: Block, start: number, holders: Holder[]): boolean => {
    const others = blocksInTheWay(state, block, start, holders);
    if (others.length > MOST_MOVES || others.some(({ isPinned }) => isPinned)) return false;
    others.forEach(trail.lift);
    homeless.push(...others);
    return true;
  };

  const force = (block: Block, start: number): boolean => {
    const { holders, picking } = block.kind.bundle;
    if (!clear(block, start, holders)) return false;
    let held = picking.length === 0 ? holders : holdersAt(state, block, start);
    if (held === null) {
      const anyRooms = picking.map(({ rooms }) => rooms![random(rooms!.length)]!);
      held = clear(block, start, anyRooms) ? holdersAt(state, block, start) : null;
    }
    if (held === null) return false;
    trail.put(block, start, held);
    movedAt[block.number] = stamp;
    return true;
  };

  const cheapestStart = (block: Block): number => {
    const { kind, length } = block;
    const aStart = STEPS.start * effortOf(block);
    const cells = grid;
    const { holders, number } = kind.bundle;
    const own = topics[number]!;
    const run = (1 << length) - 1;
    let best = NONE;
    let bestPrice = Infinity;
    for (let left = dayCount, day = random(dayCount); left > 0; left--) {
      if (++day === dayCount) day = 0;
      const dayPrice = costOfOneMore(own, day);
      if (dayPrice - DAY_SLACK >= bestPrice) continue;
      next: for (
        let starts = kind.starts[day]!, start = day * width, periods = run;
        starts !== 0;
        starts >>= 1, start++, periods <<= 1
      ) {
        if ((starts & 1) === 0) continue;
        effort.steps += aStart;
        let price = dayPrice;
        let last: Block | null = null;
        for (let h = holders.length - 1, moves = MOST_MOVES; h >= 0; h--) {
          const holder = holders[h]!;
          const row = holder.dayRow + day;
          const mask = busy[row]!;
          if ((mask & periods) !== periods) price += dayCost[row]![mask | periods]! - dayCost[row]![mask]!;
          if ((mask & periods) === 0) continue;
          for (let cell = holder.slotRow + start, end = cell + length; cell < end; cell++) {
            const other = cells[cell]!;
            if (other === null || other === last) continue;
            if (other.isPinned || other.kind === kind || movedAt[other.number] === stamp || --moves < 0) continue next;
            price += eviction;
            last = other;
          }
        }
        if (price > bestPrice || (price === bestPrice && random(2) === 0)) continue;
        best = start;
        bestPrice = price;
      }
    }
    return best;
  };

  return (seed, to, allowance) => {
    const limit = tally.cost + allowance;
    stamp++;
    homeless.length = 0;
    trail.forget();
    if (seed.start !== NONE) trail.lift(seed);
    let isKept = false;
    for (let moves = 1, block: Block | undefined = seed; block !== undefined; moves++, block = homeless.pop()) {
      const start = moves === 1 && to !== NONE ? to : cheapestStart(block);
      if (start === NONE || !force(block, start)) break;
      isKept = tally.cost <= limit;
      if (isKept || homeless.length > MOST_HOMELESS || moves + homeless.length > MOST_MOVES) break;
    }
    effort.steps += (isKept ? STEPS.move / 2 : STEPS.move) * trail.mark();
    if (!isKept) trail.undoTo(0);
    return isKept;
  };
};
