import { LESSONS_IN } from '../numbering/dayMasks';
import { NONE } from '../numbering/slots';
import type { Random } from '../random';
import type { ClassDays } from './dayWorth';
import { BLOCKED, EMPTY, movesOn, type Plan, poolUser } from './plan';

/** A lesson stranded behind a gap still counts for something, or no gap could ever be passed on to a day's end. */
const STRANDED_WORTH = 60;
const LONGEST_CHAIN = 3;

export type Salvage = {
  /** Tries one change, and keeps it if it loses no more than `allowance`. Gives the plan's worth once trimmed. */
  attempt: (allowance: number) => number;
  /** Places the waiting lessons that fit as things stand. */
  topUp: () => void;
};

/**
 * For a school that cannot be completed: changes that trade lessons against gaps, judged by the score itself. A change
 * forces one lesson into a slot, then lets each lesson that it evicts take the first free period of one of its days.
 */
export const createSalvage = (plan: Plan, days: ClassDays, random: Random): Salvage => {
  const { layout, grid, freeRooms, waiting } = plan;
  const { classRow, teacherRow, roomRow, poolRow } = layout;
  const { classOf, slots } = layout.school;
  const { count, dayCount, dayOf, bitOf, firstOfDay, dayLength } = slots;
  const { busy, tables } = days;
  const { put, lift } = movesOn(plan);
  let { worth } = days;
  let gain = 0;
  const toggled: number[] = [];
  const evicted: number[] = [];

  const toggle = (requirement: number, slot: number): void => {
    const classDay = classOf[requirement]! * dayCount + dayOf[slot]!;
    const table = tables[classDay]!;
    const before = busy[classDay]!;
    const after = (busy[classDay] = before ^ bitOf[slot]!);
    if (after > before) put(requirement, slot);
    else lift(requirement, slot);
    const change = table.worth[after]! - table.worth[before]!;
    const stranded = LESSONS_IN[after ^ table.kept[after]!]! - LESSONS_IN[before ^ table.kept[before]!]!;
    worth += change;
    gain += change + STRANDED_WORTH * stranded;
  };

  const evict = (requirement: number, slot: number): void => {
    if (requirement < 0) return;
    toggle(requirement, slot);
    toggled.push(requirement, slot);
    evicted.push(requirement);
  };

  const isBlocked = (requirement: number, slot: number): boolean =>
    grid[teacherRow[requirement]! + slot] === BLOCKED ||
    grid[classRow[requirement]! + slot] === BLOCKED ||
    (roomRow[requirement]! >= 0 && grid[roomRow[requirement]! + slot] === BLOCKED);

  const isPoolFull = (requirement: number, slot: number): boolean =>
    poolRow[requirement]! >= 0 && freeRooms[poolRow[requirement]! + slot] === 0;

  const force = (requirement: number, slot: number): void => {
    evict(grid[classRow[requirement]! + slot]!, slot);
    evict(grid[teacherRow[requirement]! + slot]!, slot);
    if (roomRow[requirement]! >= 0) evict(grid[roomRow[requirement]! + slot]!, slot);
    if (isPoolFull(requirement, slot)) evict(poolUser(plan, poolRow[requirement]!, slot, random), slot);
    if (isPoolFull(requirement, slot)) evicted.push(requirement);
    else {
      toggle(requirement, slot);
      toggled.push(requirement, slot);
    }
  };

  /** The first free period of one of the class's days: one that evicts nothing if possible, and a gap before an end. */
  const openingFor = (requirement: number, mayEvict: boolean): number => {
    let best = NONE;
    let bestRank = 0;
    for (let left = dayCount, day = random(dayCount); left > 0; left--) {
      if (++day === dayCount) day = 0;
      const mask = busy[classOf[requirement]! * dayCount + day]!;
      const position = LESSONS_IN[mask & ~(mask + 1)]!;
      const slot = firstOfDay[day]! + position;
      if (position === dayLength[day] || isBlocked(requirement, slot)) continue;
      const isFree =
        grid[teacherRow[requirement]! + slot] === EMPTY &&
        (roomRow[requirement]! < 0 || grid[roomRow[requirement]! + slot] === EMPTY) &&
        !isPoolFull(requirement, slot);
      const isGap = mask >> position !== 0;
      const rank = (isFree ? 2 : 0) + (isGap && (isFree || mayEvict) ? 1 : 0);
      if (rank > bestRank) {
        bestRank = rank;
        best = slot;
      }
    }
    return best;
  };

  const randomClassRow = (): number =>
    waiting.length > 0 && random(2) === 0
      ? classRow[waiting[random(waiting.length)]!]!
      : random(layout.firstTeacher) * count;

  const attempt = (allowance: number): number => {
    const pick = waiting.length > 0 && random(3) === 0 ? random(waiting.length) : NONE;
    const from = random(count);
    const requirement = pick === NONE ? grid[randomClassRow() + from]! : waiting[pick]!;
    if (requirement < 0) return worth;
    const slot = random(count);
    if (isBlocked(requirement, slot) || grid[classRow[requirement]! + slot] === requirement) return worth;

    gain = toggled.length = evicted.length = 0;
    if (pick === NONE) {
      evict(requirement, from);
      evicted.pop();
    }
    force(requirement, slot);
    const leftOut: number[] = [];
    for (let i = 0; i < evicted.length; i++) {
      const opening = openingFor(evicted[i]!, i < LONGEST_CHAIN);
      if (opening === NONE) leftOut.push(evicted[i]!);
      else force(evicted[i]!, opening);
    }

    if (gain < -allowance) for (let i = toggled.length - 2; i >= 0; i -= 2) toggle(toggled[i]!, toggled[i + 1]!);
    else {
      if (pick !== NONE) waiting.splice(pick, 1);
      waiting.push(...leftOut);
    }
    return worth;
  };

  const topUp = (): void => {
    for (const requirement of waiting.splice(0)) {
      const opening = openingFor(requirement, false);
      if (opening === NONE) waiting.push(requirement);
      else toggle(requirement, opening);
    }
  };

  return { attempt, topUp };
};
