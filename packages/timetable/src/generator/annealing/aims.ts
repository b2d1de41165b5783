import { COUNT, earliest, FIRST, freeBetween, type Holder, LAST, NONE } from '../../compile';
import type { Random } from '../../random';
import { type Block, isOpenStart, type State, type Tally } from '../../state';
import { type Effort, STEPS } from '../effort';
import { createForcing } from './forcing';
import { createSwaps } from './swaps';

/** Moves in one visit, by what is wrong with the block. */
const TRIES = { bunched: 4, awkward: 2, waiting: 8 };
/** One move in so many is forced. The others are swaps. */
const FORCING_ODDS = { aimed: 24, stirring: 2000 };

/** Which moves are worth trying. Each visit aims at what costs, and stirs the rest a little to open new ways. */
export type Aims = {
  visitHolder: (holder: Holder) => void;
  visitBlock: (block: Block) => void;
  /** Tries to move a placed block so that it covers the slot. */
  tryMove: (block: Block, slot: number) => boolean;
};

export type Tolerance = {
  /** How much worse the next change may make things. Drawing it first lets a hopeless change be dropped early. */
  allowance: () => number;
  /** The forcing move's guess at what an evicted block will cost. */
  eviction: number;
};

export const createAims = (state: State, tally: Tally, tolerance: Tolerance, effort: Effort, random: Random): Aims => {
  const { school, grid, busy } = state;
  const { count, dayCount, width, dayOf } = school.slots;
  const { dayCost, topics } = tally;
  const { allowance } = tolerance;
  const trySwap = createSwaps(state, tally, effort);
  const tryForcing = createForcing(state, tally, effort, tolerance.eviction, random);

  const anyOf = (mask: number): number => LAST[earliest(mask, 1 + random(COUNT[mask]!))]!;

  const tryMove = (block: Block, slot: number, odds = FORCING_ODDS.aimed): boolean => {
    const to = block.length === 1 ? slot : slot - random(block.length);
    effort.steps += STEPS.choice;
    if (to < 0 || block.isPinned || !isOpenStart(state, block, to)) return false;
    const draw = random(2 * odds);
    return draw < 2 ? tryForcing(block, to, allowance()) : trySwap(block, to, (draw & 1) === 0, allowance());
  };

  /** The periods in which a lesson would leave no new gap. */
  const beside = ({ open, dayRow, gapsAllowed }: Holder, day: number): number => {
    const mask = busy[dayRow + day]!;
    const free = open[day]! & ~mask;
    if (!gapsAllowed) return free & -free;
    if (mask === 0) return free;
    const later = free & -(mask & -mask);
    const inside = freeBetween(mask) & free;
    const after = later & ~inside;
    const before = free & ~later;
    return inside | (after & -after) | (before === 0 ? 0 : 1 << LAST[before]!);
  };

  /** Moves the first or last block of one day to one of these periods of another. */
  const moveEdge = (holder: Holder, fromDay: number, toDay: number, periods: number): boolean => {
    const mask = busy[holder.dayRow + fromDay]!;
    if (mask === 0 || periods === 0) return false;
    const edge = holder.gapsAllowed && random(2) === 0 ? FIRST[mask]! : LAST[mask]!;
    return tryMove(grid[holder.slotRow + fromDay * width + edge]!, toDay * width + anyOf(periods));
  };

  const visitHolder = (holder: Holder): void => {
    const { dayRow, open } = holder;
    effort.steps += STEPS.holder;
    for (let day = 0; day < dayCount; day++) {
      const mask = busy[dayRow + day]!;
      if (dayCost[dayRow + day]![mask] !== 0) {
        const periods = freeBetween(mask) & open[day]! || beside(holder, day);
        if (moveEdge(holder, random(dayCount), day, periods)) continue;
      }
      const otherDay = random(dayCount);
      moveEdge(holder, day, otherDay, beside(holder, otherDay));
    }
  };

  const visitWaiting = (block: Block): void => {
    for (let tries = 0; tries < TRIES.waiting && block.start === NONE; tries++) {
      const to = random(count);
      effort.steps += STEPS.choice;
      if (isOpenStart(state, block, to)) tryForcing(block, random(2) === 0 ? NONE : to, allowance());
    }
  };

  const visitBlock = (block: Block): void => {
    effort.steps += STEPS.block;
    if (block.isPinned) return;
    if (block.start === NONE) return visitWaiting(block);
    const own = topics[block.kind.bundle.number]!;
    const topic = own.length > 1 ? own[random(own.length)] : own[0];
    const day = dayOf[block.start]!;
    if (topic !== undefined) {
      const { lessons, lessonsCost } = topic;
      const here = lessons[day]!;
      if (lessonsCost[here] !== 0 || (here > 1 && lessonsCost[0]! > 0 && lessons.includes(0))) {
        for (let i = 0; i < TRIES.bunched; i++) if (tryMove(block, random(count))) return;
      } else if (topic.dayCost[topic.busy[day]!] !== 0 || topic.weekCost[topic.days] !== 0) {
        for (let i = 0; i < TRIES.awkward; i++) {
          if (tryMove(block, random(2) === 0 ? day * width + random(width) : random(count))) return;
        }
      }
    }
    tryMove(block, random(count), FORCING_ODDS.stirring);
  };

  return { visitHolder, visitBlock, tryMove };
};
