import { LESSONS_IN } from '../numbering/dayMasks';
import { filled, NONE } from '../numbering/slots';
import type { Random } from '../random';
import { type ClassDays, gapWorth, LESSON_WORTH } from './dayWorth';
import { BLOCKED, editorOf, EMPTY, type Plan, poolUser } from './plan';

/** A lesson stranded behind a gap still counts for a little, since the gap may yet be passed on to a day's end. */
const STRANDED_WORTH = 20;
const LONGEST_CHAIN = 3;

export type Trades = {
  /** Tries one change, and keeps it if it loses no more than `allowance`. Gives the plan's worth once trimmed. */
  attempt: (allowance: number) => number;
  /** Places the waiting lessons that fit as things stand. */
  topUp: () => void;
};

/**
 * For a school that cannot be completed: changes that trade lessons against gaps, judged by the score itself. A change
 * forces one lesson into a slot, finds openings for the lessons that it evicts, and plugs the gaps that they leave.
 */
export const createTrades = (plan: Plan, days: ClassDays, random: Random): Trades => {
  const { layout, grid, freeRooms, waiting } = plan;
  const { classRow, teacherRow, roomRow, poolRow } = layout;
  const { classOf, requirementsOfClass, slots } = layout.school;
  const { count, dayCount, dayOf, bitOf, firstOfDay, dayLength } = slots;
  const { busy, tables } = days;
  const { put, lift } = editorOf(plan);
  const hoursWaiting = filled(classOf.length, 0);
  for (const requirement of waiting) hoursWaiting[requirement]!++;
  const hoursListed = hoursWaiting.slice();
  // In a small school a lesson is worth more than several gaps, so one may go well past a day's end.
  const mayBuyGaps = gapWorth(layout.school) < LESSON_WORTH;
  let { worth } = days;
  let gain = 0;
  /** The change under way: requirement and slot of each lesson put or lifted, and of those evicted. */
  const toggled: number[] = [];
  const evicted: number[] = [];

  const toggle = (requirement: number, slot: number): void => {
    const classDay = classOf[requirement]! * dayCount + dayOf[slot]!;
    const table = tables[classDay]!;
    const before = busy[classDay]!;
    const after = (busy[classDay] = before ^ bitOf[slot]!);
    (after > before ? put : lift)(requirement, slot);
    hoursWaiting[requirement]! += after > before ? -1 : 1;
    const worthChange = table.worth[after]! - table.worth[before]!;
    const stranded = LESSONS_IN[after ^ table.kept[after]!]! - LESSONS_IN[before ^ table.kept[before]!]!;
    worth += worthChange;
    gain += worthChange + STRANDED_WORTH * stranded;
  };

  const change = (requirement: number, slot: number): void => {
    toggle(requirement, slot);
    toggled.push(requirement, slot);
  };

  const evict = (requirement: number, slot: number): void => {
    if (requirement < 0) return;
    change(requirement, slot);
    evicted.push(requirement, slot);
  };

  const isBlocked = (requirement: number, slot: number): boolean =>
    grid[teacherRow[requirement]! + slot] === BLOCKED ||
    grid[classRow[requirement]! + slot] === BLOCKED ||
    (roomRow[requirement]! >= 0 && grid[roomRow[requirement]! + slot] === BLOCKED);

  const isPoolFull = (requirement: number, slot: number): boolean =>
    poolRow[requirement]! >= 0 && freeRooms[poolRow[requirement]! + slot] === 0;

  /** For a slot in which the class is free. */
  const fits = (requirement: number, slot: number): boolean =>
    grid[teacherRow[requirement]! + slot] === EMPTY &&
    (roomRow[requirement]! < 0 || grid[roomRow[requirement]! + slot] === EMPTY) &&
    !isPoolFull(requirement, slot);

  const force = (requirement: number, slot: number): void => {
    evict(grid[classRow[requirement]! + slot]!, slot);
    evict(grid[teacherRow[requirement]! + slot]!, slot);
    if (roomRow[requirement]! >= 0) evict(grid[roomRow[requirement]! + slot]!, slot);
    if (isPoolFull(requirement, slot)) evict(poolUser(plan, poolRow[requirement]!, slot, random), slot);
    if (!isPoolFull(requirement, slot)) change(requirement, slot);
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
      if (position === dayLength[day] || grid[teacherRow[requirement]! + slot] === BLOCKED) continue;
      const isGap = mask >> position !== 0;
      const rank = fits(requirement, slot)
        ? isGap
          ? 3
          : 2
        : isGap && mayEvict && !isBlocked(requirement, slot)
          ? 1
          : 0;
      if (rank > bestRank) {
        bestRank = rank;
        best = slot;
      }
    }
    return best;
  };

  /** Gives a vacated cell to a waiting lesson of the class or, if it is a gap, to the last lesson of a day. */
  const plug = (schoolClass: number, slot: number): void => {
    const row = schoolClass * count;
    if (grid[row + slot] !== EMPTY) return;
    const own = requirementsOfClass[schoolClass]!;
    for (let i = 0; i < own.length; i++)
      if (hoursWaiting[own[i]!]! > 0 && fits(own[i]!, slot)) return change(own[i]!, slot);
    if (busy[schoolClass * dayCount + dayOf[slot]!]! < bitOf[slot]!) return;
    for (let left = dayCount, day = random(dayCount); left > 0; left--) {
      if (++day === dayCount) day = 0;
      const mask = busy[schoolClass * dayCount + day]!;
      const last = firstOfDay[day]! + 31 - Math.clz32(mask);
      const requirement = mask === 0 ? EMPTY : grid[row + last]!;
      if (requirement < 0 || !fits(requirement, slot)) continue;
      change(requirement, last);
      return change(requirement, slot);
    }
  };

  /** Brings the waiting list into line with the change. */
  const commit = (): void => {
    for (let i = 0; i < toggled.length; i += 2) {
      const requirement = toggled[i]!;
      for (; hoursListed[requirement]! < hoursWaiting[requirement]!; hoursListed[requirement]!++)
        waiting.push(requirement);
      for (; hoursListed[requirement]! > hoursWaiting[requirement]!; hoursListed[requirement]!--) {
        waiting.splice(waiting.indexOf(requirement), 1);
      }
    }
  };

  /** A random slot within one of the class's days, or just past its end. */
  const reachableSlot = (schoolClass: number): number => {
    const day = dayOf[random(count)]!;
    const length = 32 - Math.clz32(busy[schoolClass * dayCount + day]!);
    return firstOfDay[day]! + random(Math.min(dayLength[day]!, length + 1));
  };

  const attempt = (allowance: number): number => {
    const unplaced = waiting.length === 0 ? NONE : waiting[random(waiting.length)]!;
    const isPlacing = unplaced !== NONE && random(4) === 0;
    const schoolClass =
      unplaced !== NONE && (isPlacing || random(2) === 0) ? classOf[unplaced]! : random(layout.firstTeacher);
    const from = isPlacing ? NONE : reachableSlot(schoolClass);
    const requirement = isPlacing ? unplaced : grid[schoolClass * count + from]!;
    if (requirement < 0) return worth;
    const slot = mayBuyGaps && random(4) === 0 ? random(count) : reachableSlot(schoolClass);
    if (isBlocked(requirement, slot) || grid[schoolClass * count + slot] === requirement) return worth;

    gain = toggled.length = evicted.length = 0;
    if (!isPlacing) change(requirement, from);
    force(requirement, slot);
    for (let i = 0; i < evicted.length; i += 2) {
      const opening = openingFor(evicted[i]!, i < 2 * LONGEST_CHAIN);
      if (opening !== NONE) force(evicted[i]!, opening);
    }
    if (!isPlacing) plug(schoolClass, from);
    for (let i = 0; i < evicted.length; i += 2) plug(classOf[evicted[i]!]!, evicted[i + 1]!);

    if (gain >= -allowance) commit();
    else for (let i = toggled.length - 2; i >= 0; i -= 2) toggle(toggled[i]!, toggled[i + 1]!);
    return worth;
  };

  const topUp = (): void => {
    // A lesson that lengthens a day can bring another's only slot within reach.
    for (let before = Infinity; waiting.length < before; commit()) {
      before = waiting.length;
      for (const requirement of waiting) {
        const opening = openingFor(requirement, false);
        if (opening !== NONE) change(requirement, opening);
      }
    }
  };

  return { attempt, topUp };
};
