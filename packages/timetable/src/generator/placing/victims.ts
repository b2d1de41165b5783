import { filled, type Holder, NONE } from '../../compile';
import type { Random } from '../../random';
import { type Block, lastBlockOf, periodsAt, type State } from '../../state';
import { NEVER } from './pressure';

const SMALL_ROOM = 30;

/** Who gives way most cheaply. Each question gives its answer, and leaves what that costs in `price`. */
export type Victims = {
  price: number;
  /** Blocks with the present `mark` are already paid for. */
  paidAt: number[];
  mark: number;
  cheapestOfDay: (holder: Holder, day: number) => Block | null;
  /** The last block of another day than `spared`. */
  cheapestLast: (holder: Holder, spared: number) => Block | null;
  lightestDay: (holder: Holder) => number;
  /** The bundle's holders, and a room for each course that picks one. */
  cheapestRooms: (block: Block, start: number) => Holder[];
};

export const createVictims = (state: State, weight: number[], random: Random): Victims => {
  const { school, blocks, grid, busy } = state;
  const { dayCount, width, dayOf } = school.slots;
  const paidAt = filled(blocks.length, 0);

  const priceOfClearing = (holder: Holder, start: number, length: number): number => {
    let price = 0;
    for (let cell = holder.slotRow + start, end = cell + length, last = null; cell < end; cell++) {
      const other = grid[cell]!;
      if (other !== null && other !== last && paidAt[other.number] !== victims.mark) price += weight[other.number]!;
      last = other;
    }
    return price;
  };

  /** It starts anywhere among the `count`, so that ties fall evenly. */
  const cheapestOf = (count: number, blockAt: (index: number) => Block | null): Block | null => {
    let best: Block | null = null;
    let price = NEVER;
    for (let left = count, index = random(count); left--;) {
      const block = blockAt(++index % count);
      if (block === null || weight[block.number]! >= price) continue;
      best = block;
      price = weight[block.number]!;
    }
    victims.price = price;
    return best;
  };

  const victims: Victims = {
    price: 0,
    paidAt,
    mark: 0,

    cheapestOfDay: ({ slotRow }, day) => cheapestOf(width, (period) => grid[slotRow + day * width + period]!),
    cheapestLast: (holder, spared) =>
      cheapestOf(dayCount, (day) => (day === spared ? null : lastBlockOf(state, holder, day))),

    lightestDay: (holder) => {
      let best = NONE;
      victims.price = NEVER;
      for (let day = 0; day < dayCount; day++) {
        const price = busy[holder.dayRow + day] === 0 ? NEVER : priceOfClearing(holder, day * width, width);
        if (price >= victims.price) continue;
        best = day;
        victims.price = price;
      }
      return best;
    },

    cheapestRooms: (block, start) => {
      const { holders, picking } = block.kind.bundle;
      const day = dayOf[start]!;
      const periods = periodsAt(state, block, start);
      const held = holders.slice();
      victims.price = 0;
      for (let i = 0; i < picking.length; i++) {
        const { pupils } = picking[i]!;
        const rooms = picking[i]!.rooms!;
        let best = rooms[0]!;
        let bestPrice = NEVER;
        for (let left = rooms.length, r = random(left); left > 0 && bestPrice > 0; left--) {
          if (++r === rooms.length) r = 0;
          const room = rooms[r]!;
          if ((periods & ~room.open[day]!) !== 0) continue;
          let price = room.seats < pupils ? SMALL_ROOM : 0;
          if ((periods & busy[room.dayRow + day]!) !== 0) price += priceOfClearing(room, start, block.length);
          if (price >= bestPrice || held.includes(room)) continue;
          best = room;
          bestPrice = price;
        }
        held.push(best);
        victims.price += bestPrice;
      }
      return held;
    },
  };
  return victims;
};
