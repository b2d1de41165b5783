import { COUNT, FIRST, freeBetween, type Holder, LAST, NONE } from '../../compile';
import type { Random } from '../../random';
import { type Block, isOpenStart, type State, type Tally } from '../../state';
import { type Effort, STEPS } from './effort';
import type { TryForcing } from './forcing';
import type { TrySwap } from './swaps';

const TRIES = 1;
const BUNCHED_TRIES = 4;
const TOPIC_TRIES = 2;
const WAITING_TRIES = 8;
const WAITING_ODDS = 2;
const STIR = 100;
const SAME = 0;
const ODDS = 16;
const SODDS = 64;

export type Moves = { trySwap: TrySwap; tryForcing: TryForcing; allowance: () => number };

/** Which moves are worth trying. Each visit aims at what costs, and stirs the rest a little to open new ways. */
export type Aims = {
  visitHolder: (holder: Holder) => void;
  visitBlock: (block: Block) => void;
};

export const createAims = (state: State, tally: Tally, moves: Moves, effort: Effort, random: Random): Aims => {
  const { school, grid, busy } = state;
  const { count, dayCount, width, dayOf } = school.slots;
  const { dayCost, topics } = tally;
  const { trySwap, tryForcing, allowance } = moves;

  const anyOf = (mask: number): number => {
    for (let skip = random(COUNT[mask]!); skip > 0; skip--) mask &= mask - 1;
    return FIRST[mask]!;
  };

  /** Moves a block so that it covers the slot. One time in `odds` it is forced there. */
  const tryMove = (block: Block, slot: number, odds: number): boolean => {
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
    return tryMove(grid[holder.slotRow + fromDay * width + edge]!, toDay * width + anyOf(periods), ODDS);
  };

  const visitHolder = (holder: Holder): void => {
    const { dayRow, open } = holder;
    effort.steps += 3;
    for (let day = 0; day < dayCount; day++) {
      const row = dayRow + day;
      for (let tries = 0; tries < TRIES; tries++) {
        const isCostly = dayCost[row]![busy[row]!] !== 0;
        if (isCostly) {
          const periods = freeBetween(busy[row]!) & open[day]! || beside(holder, day);
          if (moveEdge(holder, random(dayCount), day, periods)) continue;
        }
        const otherDay = random(dayCount);
        moveEdge(holder, day, otherDay, beside(holder, otherDay));
        if (!isCostly) break;
      }
    }
  };

  const visitWaiting = (block: Block): void => {
    for (let tries = 0; tries < WAITING_TRIES && block.start === NONE; tries++) {
      const to = random(count);
      effort.steps++;
      if (isOpenStart(state, block, to)) tryForcing(block, random(WAITING_ODDS) === 0 ? NONE : to, allowance());
    }
  };

  const visitBlock = (block: Block): void => {
    effort.steps += 0.5;
    if (block.isPinned) return;
    if (block.start === NONE) return visitWaiting(block);
    const own = topics[block.kind.bundle.number]!;
    const topic = own.length > 1 ? own[random(own.length)] : own[0];
    const day = dayOf[block.start]!;
    if (topic !== undefined) {
      const { lessons, lessonsCost } = topic;
      const isBunched =
        lessonsCost[lessons[day]!] !== 0 || (lessons[day]! > 1 && lessonsCost[0]! > 0 && lessons.includes(0));
      const tries = isBunched
        ? BUNCHED_TRIES
        : topic.dayCost[topic.busy[day]!] !== 0 || topic.weekCost[topic.days] !== 0
          ? TOPIC_TRIES
          : 0;
      for (let i = 0; i < tries; i++) {
        const to = !isBunched && random(2) === 0 ? day * width + random(width) : random(count);
        if (tryMove(block, to, ODDS)) return;
      }
    }
    if (random(100) < STIR) tryMove(block, random(100) < SAME ? day * width + random(width) : random(count), SODDS);
  };

  return { visitHolder, visitBlock };
};
