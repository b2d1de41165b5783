// What the search has learnt. Blocks that are hard to place, and cells that are hard to fill, both get heavier, so that
// the easy ones give way to them.
import { filled, FIRST, type Holder, type Kind, NONE, UP_TO_LAST } from '../../compile';
import { type Block, blocksOf, type State } from '../../state';

/** The price of what cannot be done. */
export const NEVER = 1_000_000;

const EVICTION = { block: 100, furtherPeriod: 50, furtherHolder: 15 };
const GROWTH = { history: 24, block: 8, hole: 8 };
/** Each time that a hole has gained this much, the search takes stronger measures to fill it. */
const SORE = 250;
/** Everything halves once in so many steps a block. */
const MEMORY = 3;
const FEWEST_BLOCKS_REMEMBERED = 250;

export type Pressure = {
  /** By block: the price of evicting it. That is its size, its `strain`, and the weight of the cells that it fills. */
  weight: number[];
  strain: number[];
  /** By `holder.slotRow + slot`: how much it is worth to fill the cell. */
  cellWeight: number[];
  /** The weight of the cells that a placed block fills. */
  filledBy: (block: Block) => number;
  /** By slot: what it has come to cost to try that start again. */
  historyOf: (kind: Kind) => number[];
  noteEviction: (block: Block) => void;
  notePlacing: (block: Block, hadToEvict: boolean) => void;
  /** Weighs down the cells that the waiting block's holders must still fill. Gives one that is now sore, or `NONE`. */
  noteWait: (block: Block) => number;
  /** Unlearns everything. */
  reset: () => void;
};

export const createPressure = (state: State): Pressure => {
  const { school, blocks, grid, busy } = state;
  const { slots } = school;
  const { dayCount, width } = slots;
  const sizes = school.kinds.map(
    ({ length, bundle }) =>
      EVICTION.block + EVICTION.furtherPeriod * (length - 1) + EVICTION.furtherHolder * (bundle.holders.length - 2),
  );
  const weight = blocks.map((block) => (block.isPinned ? NEVER : sizes[block.kind.number]!));
  const strain = filled(blocks.length, 0);
  const cellWeight = filled(grid.length, 0);
  const histories = filled<number[] | null>(school.kinds.length, null);
  const weighedCells: number[] = [];
  const tried: Kind[] = [];
  const forgetEvery = MEMORY * Math.max(FEWEST_BLOCKS_REMEMBERED, blocks.length);
  let untilForgetting = forgetEvery;

  const openHistory = (kind: Kind): number[] => {
    tried.push(kind);
    return filled(slots.count, 0);
  };
  const historyOf = (kind: Kind): number[] => (histories[kind.number] ??= openHistory(kind));

  const filledBy = ({ held, start, length }: Block): number => {
    let sum = 0;
    for (let h = held.length - 1; h >= 0; h--) {
      for (let cell = held[h]!.slotRow + start, end = cell + length; cell < end; cell++) sum += cellWeight[cell]!;
    }
    return sum;
  };

  const reweigh = (block: Block): void => {
    weight[block.number] = sizes[block.kind.number]! + strain[block.number]! + filledBy(block);
  };

  const forget = (): void => {
    untilForgetting = forgetEvery;
    for (const kind of tried) histories[kind.number] = historyOf(kind).map((price) => price >> 1);
    for (const cell of weighedCells.splice(0)) if ((cellWeight[cell]! >>= 1) > 0) weighedCells.push(cell);
    for (const block of tried.flatMap((kind) => blocksOf(state, kind))) {
      strain[block.number]! >>= 1;
      if (block.start !== NONE && !block.isPinned) reweigh(block);
    }
  };

  const reset = (): void => {
    for (const cell of weighedCells.splice(0)) cellWeight[cell] = 0;
    for (const { number, count } of tried.splice(0)) {
      const first = state.firstBlock[number]!;
      histories[number] = null;
      strain.fill(0, first, first + count);
      for (let i = first; i < first + count; i++) if (!blocks[i]!.isPinned) weight[i] = sizes[number]!;
    }
  };

  const weighHoles = ({ open, dayRow, slotRow }: Holder, isToBeFull: boolean): number => {
    let sore = NONE;
    for (let day = 0; day < dayCount; day++) {
      const mask = busy[dayRow + day]!;
      for (let holes = open[day]! & ~mask & (isToBeFull ? -1 : UP_TO_LAST[mask]!); holes !== 0; holes &= holes - 1) {
        const cell = slotRow + day * width + FIRST[holes]!;
        if (cellWeight[cell] === 0) weighedCells.push(cell);
        if ((cellWeight[cell]! += GROWTH.hole) % SORE < GROWTH.hole) sore = cell;
      }
    }
    return sore;
  };

  return {
    weight,
    strain,
    cellWeight,
    filledBy,
    historyOf,
    reset,
    noteEviction: ({ kind, start }) => {
      historyOf(kind)[start]! += GROWTH.history * (kind.bundle.classCount || 1);
    },
    notePlacing: (block, hadToEvict) => {
      historyOf(block.kind)[block.start]! += GROWTH.history;
      if (hadToEvict) strain[block.number]! += GROWTH.block;
      reweigh(block);
    },
    noteWait: ({ kind }) => {
      if (--untilForgetting === 0) forget();
      const { holders } = kind.bundle;
      let sore = NONE;
      for (let h = holders.length - 1; h >= 0; h--) {
        const holder = holders[h]!;
        const isToBeFull = holder.hours >= holder.capacity;
        const cell = isToBeFull || !holder.gapsAllowed ? weighHoles(holder, isToBeFull) : NONE;
        if (cell !== NONE) sore = cell;
      }
      return sore;
    },
  };
};
