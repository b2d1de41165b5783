import { type Compiled, filled, type Holder, type Kind, LAST, NONE } from '../compile';

/** One lesson of each course in a bundle. */
export type Block = {
  number: number;
  kind: Kind;
  length: number;
  /** A slot, or `NONE` while it waits. */
  start: number;
  /** The bundle's holders, then the room that each of its `picking` courses took last. Never changed in place. */
  held: Holder[];
  /** No search moves it. */
  isPinned: boolean;
};

/** What changes a state. `put` trusts its caller that the block waits, and that nothing is in its way. */
export type Mover = {
  put: (block: Block, start: number, held: Holder[]) => void;
  lift: (block: Block) => void;
};

/** One timetable in the making. It never breaks a hard rule: blocks that fit nowhere wait. */
export type State = Mover & {
  school: Compiled;
  /** Those of a kind follow one another, from `firstBlock[kind.number]`. */
  blocks: Block[];
  firstBlock: number[];
  /** By `holder.slotRow + slot`. */
  grid: (Block | null)[];
  /** Day masks by `holder.dayRow + day`. */
  busy: number[];
};

export const createState = (school: Compiled): State => {
  const { slots, holders, kinds } = school;
  const { dayOf, bitOf } = slots;
  const grid = filled<Block | null>(holders.length * slots.count, null);
  const busy = filled(holders.length * slots.dayCount, 0);
  const blocks: Block[] = [];
  const firstBlock = kinds.map((kind) => {
    const { length, count, bundle } = kind;
    for (let number = blocks.length, end = number + count, held = bundle.holders; number < end; number++) {
      blocks[number] = { number, kind, length, start: NONE, held, isPinned: false };
    }
    return blocks.length - count;
  });

  const put = (block: Block, start: number, held: Holder[], occupant: Block | null = block): void => {
    block.start = occupant ? start : NONE;
    block.held = held;
    const more = block.length - 1;
    const day = dayOf[start]!;
    const bits = ((2 << more) - 1) * bitOf[start]!;
    for (let i = held.length; i--;) {
      const holder = held[i]!;
      const cell = holder.slotRow + start;
      busy[holder.dayRow + day]! ^= bits;
      grid[cell] = occupant;
      for (let later = more; later; later--) grid[cell + later] = occupant;
    }
  };
  const lift = (block: Block): void => put(block, block.start, block.held, null);
  return { school, blocks, firstBlock, grid, busy, put, lift };
};

export const blocksOf = ({ blocks, firstBlock }: State, { number, count }: Kind): Block[] =>
  blocks.slice(firstBlock[number], firstBlock[number]! + count);

/** A block of the kind that waits, if there is one. */
export const waitingBlock = (state: State, kind: Kind): Block | null =>
  blocksOf(state, kind).find(({ start }) => start === NONE) ?? null;

/** The last block of a holder's day. */
export const lastBlockOf = ({ school, grid, busy }: State, { dayRow, slotRow }: Holder, day: number): Block | null =>
  busy[dayRow + day] === 0 ? null : grid[slotRow + day * school.slots.width + LAST[busy[dayRow + day]!]!]!;

/** The periods that a block would take on its day. */
export const periodsAt = ({ school }: State, { length }: Block, start: number): number =>
  ((1 << length) - 1) * school.slots.bitOf[start]!;

/** Whether the block may ever start there, whatever the other blocks do. */
export const isOpenStart = ({ school: { slots } }: State, { kind }: Block, start: number): boolean =>
  (kind.starts[slots.dayOf[start]!]! & slots.bitOf[start]!) !== 0;

/** The other blocks that hold any of `holders` where this one would stand. */
export const blocksInTheWay = (
  { grid }: State,
  block: Block,
  start: number,
  holders: readonly Holder[] = block.kind.bundle.holders,
): Block[] => {
  const found: Block[] = [];
  for (let i = 0; i < holders.length; i++) {
    for (let cell = holders[i]!.slotRow + start, end = cell + block.length; cell < end; cell++) {
      const other = grid[cell]!;
      if (other !== null && other !== block && !found.includes(other)) found.push(other);
    }
  }
  return found;
};

/** Where every block stands. */
export type Snapshot = { starts: number[]; held: Holder[][] };

export const snapshotOf = ({ blocks }: State): Snapshot => ({
  starts: blocks.map(({ start }) => start),
  held: blocks.map(({ held }) => held),
});

export const restore = ({ blocks }: State, { starts, held }: Snapshot, { put, lift }: Mover): void => {
  const strayed = blocks.filter((block, i) => block.start !== starts[i] || block.held !== held[i]);
  for (const block of strayed) if (block.start !== NONE) lift(block);
  for (const { number: i } of strayed) if (starts[i] !== NONE) put(blocks[i]!, starts[i]!, held[i]!);
};
