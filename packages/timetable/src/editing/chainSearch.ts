// The shortest ways to put a block down, by deepening a search over the blocks that it displaces.
import { FIRST, type Holder, NONE, slotsIn } from '../compile';
import { dayExcess, fitsAt, limitsOf, weekExcess } from '../state/limits';
import { holdersAt } from '../state/rooms';
import { type Block, blocksInTheWay, lastBlockOf, periodsAt, type State } from '../state/state';
import type { Trail } from '../state/trail';
import { classGaps } from '../terms';
import type { Work } from '../work';

/** A block to put down, at one of `starts` and in `room` if they are given. */
export type Request = { block: Block; starts?: number[]; room?: Holder };

export type Task = {
  /** Without one, the chain only closes gaps. */
  request: Request | null;
  /** The classes that may have a gap too many before the first move. */
  classes: Holder[];
  /** By `dayRow + day`: the gaps that may stay. */
  tolerated: number[];
  /** A class's slot that has to end up with a lesson. */
  mustFill?: { holder: Holder; slot: number };
};

/** A block going to `start`, once those in its way are lifted. */
export type Link = { block: Block; start: number; evicted: Block[]; room?: Holder };

/** Counted in steps and never in time, so that the result is the same on every device. */
export type Budget = { left: number };

type Node = { links: Link[]; next: number; mark: number; lifted: Block[]; classes: Holder[] };

/** When every room of a type is taken, only the first few are fought over. */
const MOST_ROOMS = 4;
const STEPS_A_SLICE = 400;

/** Calls `found` for each chain of exactly `length` links, with the state as the chain leaves it. */
export function* searchChains(
  state: State,
  trail: Trail,
  task: Task,
  length: number,
  budget: Budget,
  found: (chain: Link[]) => void,
): Work<void> {
  const { school, busy, grid } = state;
  const { slots } = school;
  const limits = limitsOf(school);
  const chain: Link[] = [];

  const isStuck = (block: Block): boolean =>
    block.isPinned || block.kind.fixedAt !== null || chain.some((link) => link.block === block);

  const blocksOn = ({ slotRow, dayRow }: Holder, day: number): Block[] => [
    ...new Set(slotsIn(slots, day, busy[dayRow + day]!).map((slot) => grid[slotRow + slot]!)),
  ];

  /** The sets of blocks, any one of which might free a room for the link, or keep a teacher within their limits. */
  const rivalsOf = ({ block, start, evicted }: Link): Block[][] => {
    const { picking, number } = block.kind.bundle;
    const day = slots.dayOf[start]!;
    const staying = (blocks: Block[]): Block[] => blocks.filter((other) => other !== block && !evicted.includes(other));
    const periods = periodsAt(state, block, start);
    const rivals: Block[][] = [];
    picking.forEach(({ rooms }) => {
      const open = rooms!.filter((room) => (periods & ~room.open[day]!) === 0);
      const contested = open.some(({ dayRow }) => !(periods & busy[dayRow + day]!)) ? [] : open.slice(0, MOST_ROOMS);
      rivals.push(...contested.map((room) => staying(blocksInTheWay(state, block, start, [room]))));
    });
    limits[number]!.forEach((each) => {
      const on = (other: number): Block[] => staying(blocksOn(each.holder, other));
      if (dayExcess(each, day, busy[each.holder.dayRow + day]! | periods)) rivals.push(...on(day).map((it) => [it]));
      if (weekExcess(state, each, day)) rivals.push(...slots.usable.map((_, other) => on(other)));
    });
    return rivals.filter((blocks) => blocks.length > 0 && !blocks.some(isStuck));
  };

  /** Adds each way to grant a request that evicts at most `most` blocks. */
  const addLinks = (links: Link[], { block, starts, room }: Request, most: number): void => {
    const { kind } = block;
    const holders = room ? [...kind.bundle.holders, room] : kind.bundle.holders;
    const hasRivals = kind.bundle.picking.length + limits[kind.bundle.number]!.length > 0;
    for (let day = 0; day < slots.dayCount; day++) {
      let open = kind.starts[day]!;
      // With nothing to evict, the masks rule out nearly every start at once.
      for (let i = 0; most === 0 && block.start === NONE && i < holders.length; i++)
        open &= ~busy[holders[i]!.dayRow + day]!;
      for (; open !== 0; open &= open - 1) {
        const start = day * slots.width + FIRST[open]!;
        if (start === block.start || (starts && !starts.includes(start))) continue;
        budget.left -= 1 + (holders.length >> 2);
        const evicted = blocksInTheWay(state, block, start, holders);
        if (evicted.length > most) continue;
        // Two blocks of a kind gain nothing by trading places.
        if (evicted.some((other) => isStuck(other) || (other.kind === kind && other.start === start))) continue;
        const link = { block, start, evicted, room };
        links.push(link);
        if (!hasRivals || evicted.length === most) continue;
        budget.left -= 4;
        for (const rivals of rivalsOf(link)) {
          if (evicted.length + rivals.length <= most) links.push({ ...link, evicted: evicted.concat(rivals) });
        }
      }
    }
  };

  const newGaps = ({ dayRow, open }: Holder, day: number): number =>
    classGaps.periods!(busy[dayRow + day]! & open[day]!, 0, open[day]!) & ~task.tolerated[dayRow + day]!;

  const dayWithNewGap = (holder: Holder): number => {
    for (let day = 0; day < slots.dayCount; day++) if (newGaps(holder, day) !== 0) return day;
    return NONE;
  };

  /** Either one of the class's blocks fills the gap, or the last of that day has to leave. */
  const addGapLinks = (links: Link[], holder: Holder, most: number): void => {
    const day = dayWithNewGap(holder);
    const [gap] = slotsIn(slots, day, newGaps(holder, day));
    const last = lastBlockOf(state, holder, day);
    for (let slot = 0; slot < slots.count; slot++) {
      const block = grid[holder.slotRow + slot];
      if (!block || block.start !== slot || isStuck(block)) continue;
      const starts = block === last ? undefined : Array.from({ length: block.length }, (_, i) => gap! - i);
      addLinks(links, { block, starts }, most);
    }
  };

  const take = ({ block, start, evicted, room }: Link): boolean => {
    for (let i = 0; i < evicted.length; i++) trail.lift(evicted[i]!);
    if (block.start !== NONE) trail.lift(block);
    const { bundle } = block.kind;
    let held = holdersAt(state, block, start);
    if (held && room && !held.includes(room)) {
      held = held.slice();
      held[bundle.holders.length + bundle.picking.findIndex(({ rooms }) => rooms!.includes(room))] = room;
    }
    if (held === null || !fitsAt(state, block, start, held)) return false;
    trail.put(block, start, held);
    return true;
  };

  /** The classes with a new gap, out of those that had one and those that the link touched. */
  const classesWithGaps = (before: Holder[], { block, evicted }: Link): Holder[] => {
    const classes = new Set(before);
    [block, ...evicted].forEach(({ kind: { bundle } }) => {
      for (let c = 0; c < bundle.classCount; c++) classes.add(bundle.holders[c]!);
    });
    budget.left -= 2 * classes.size;
    return [...classes].filter((holder) => !holder.gapsAllowed && dayWithNewGap(holder) !== NONE);
  };

  const nodeOf = (lifted: Block[], classes: Holder[], request: Request | null): Node => {
    const links: Link[] = [];
    const most = length - chain.length - Math.max(1, lifted.length);
    if (request) addLinks(links, request, most);
    else if (classes.length > 0) addGapLinks(links, classes[0]!, most);
    return { links, next: 0, mark: trail.mark(), lifted: lifted.slice(0, -1), classes };
  };

  const path = [nodeOf([], task.classes, task.request)];
  const { mark } = path[0]!;
  for (let sliceEnd = budget.left - STEPS_A_SLICE; path.length > 0 && budget.left > 0;) {
    const node = path[path.length - 1]!;
    trail.undoTo(node.mark);
    chain.length = path.length - 1;
    const link = node.links[node.next++];
    if (!link) path.pop();
    budget.left -= 4;
    if (!link || !take(link)) continue;
    chain.push(link);
    const lifted = node.lifted.concat(link.evicted);
    const classes = classesWithGaps(node.classes, link);
    const isLeftToItself = (holder: Holder): boolean => !lifted.some(({ held }) => held.includes(holder));
    const needed = lifted.length + Number(classes.some(isLeftToItself));
    const { mustFill } = task;
    if (needed === 0) {
      if (chain.length === length && (!mustFill || grid[mustFill.holder.slotRow + mustFill.slot])) found(chain);
    } else if (chain.length + needed <= length) {
      path.push(nodeOf(lifted, classes, lifted.length > 0 ? { block: lifted[lifted.length - 1]! } : null));
    }
    if (budget.left < sliceEnd) {
      sliceEnd = budget.left - STEPS_A_SLICE;
      yield;
    }
  }
  trail.undoTo(mark);
}
