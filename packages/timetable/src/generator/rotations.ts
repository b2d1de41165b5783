import { DISCOMFORT_WEIGHT } from '../numbering/comfortTargets';
import { FREE_BETWEEN, LESSONS_IN } from '../numbering/dayMasks';
import { filled, NONE } from '../numbering/slots';
import type { Random } from '../random';
import type { Comfort } from './comfort';
import { BLOCKED, editorOf, EMPTY, type Plan } from './plan';

const MOST_MOVES = 10;
const MOST_HOMELESS = 3;
const EVICTION = 4;
const BUNCHING = DISCOMFORT_WEIGHT.bunching;

export type Rotations = {
  /** Keeps the rotation if it adds no more than `allowance` to the cost, and gives whether it did. */
  tryRotation: (requirement: number, from: number, to: number, allowance: number) => boolean;
  /** In the same measure as a swap's. */
  steps: () => number;
};

/**
 * Moves lessons round three slots or more: one is forced into a slot, and each lesson that is evicted takes its own
 * cheapest slot. Dearer than a swap, but the only way on where teachers have few available cells.
 */
export const createRotations = (plan: Plan, comfort: Comfort, random: Random): Rotations => {
  const { layout, grid, freeRooms } = plan;
  const { classRow, teacherRow, roomRow, poolRow } = layout;
  const { unavailable, slots } = layout.school;
  const { count, dayCount, dayOf, bitOf, firstOfDay, dayLength } = slots;
  const { classDays, teacherDays, courseDays, classBusy, teacherBusy, courseSpare, classCost } = comfort;
  const { put, lift } = editorOf(plan);
  const movedAt = filled(layout.firstTeacher * count, 0);
  const toggled: number[] = [];
  const homeless: number[] = [];
  let stamp = 0;
  let steps = 0;

  /** Puts or lifts a lesson, whichever can be done. */
  const toggle = (requirement: number, slot: number): void => {
    const day = dayOf[slot]!;
    const classDay = classDays[requirement]! + day;
    const teacherDay = teacherDays[requirement]! + day;
    const courseDay = courseDays[requirement]! + day;
    const costs = classCost[classDay]!;
    const open = ~unavailable[teacherDay]!;
    let change = -costs[classBusy[classDay]!]! - LESSONS_IN[FREE_BETWEEN[teacherBusy[teacherDay]!]! & open]!;
    change += costs[(classBusy[classDay]! ^= bitOf[slot]!)]!;
    change += LESSONS_IN[FREE_BETWEEN[(teacherBusy[teacherDay]! ^= bitOf[slot]!)]! & open]!;
    if (classBusy[classDay]! & bitOf[slot]!) {
      put(requirement, slot);
      if (--courseSpare[courseDay]! < 0) change += BUNCHING;
    } else {
      lift(requirement, slot);
      if (courseSpare[courseDay]!++ < 0) change -= BUNCHING;
    }
    comfort.cost += change;
    steps++;
  };

  const evict = (requirement: number, slot: number): void => {
    if (requirement < 0) return;
    toggle(requirement, slot);
    toggled.push(requirement, slot);
    homeless.push(requirement);
  };

  const force = (requirement: number, slot: number): boolean => {
    const room = roomRow[requirement]!;
    const pool = poolRow[requirement]!;
    if (room >= 0 && grid[room + slot] === BLOCKED) return false;
    evict(grid[classRow[requirement]! + slot]!, slot);
    evict(grid[teacherRow[requirement]! + slot]!, slot);
    if (room >= 0) evict(grid[room + slot]!, slot);
    if (pool >= 0 && freeRooms[pool + slot] === 0) return false;
    toggle(requirement, slot);
    toggled.push(requirement, slot);
    movedAt[classRow[requirement]! + slot] = stamp;
    return true;
  };

  const cheapestSlot = (requirement: number): number => {
    const cells = grid;
    const attendedRow = classRow[requirement]!;
    const taughtRow = teacherRow[requirement]!;
    const days = classDays[requirement]!;
    let hasGap = false;
    for (let day = 0; day < dayCount; day++) if (classBusy[days + day]! & (classBusy[days + day]! + 1)) hasGap = true;
    let best = NONE;
    let bestPrice = Infinity;
    for (let left = dayCount, day = random(dayCount); left > 0; left--) {
      if (++day === dayCount) day = 0;
      const dayPrice = courseSpare[courseDays[requirement]! + day]! > 0 ? 0 : BUNCHING;
      if (dayPrice >= bestPrice) continue;
      const mask = classBusy[days + day]!;
      const costs = classCost[days + day]!;
      const teacherMask = teacherBusy[teacherDays[requirement]! + day]!;
      const open = ~unavailable[teacherDays[requirement]! + day]!;
      const gaps = LESSONS_IN[FREE_BETWEEN[teacherMask]! & open]!;
      const reach = Math.min(dayLength[day]!, 32 - Math.clz32(mask) + (hasGap ? 0 : 1));
      for (let slot = firstOfDay[day]!, end = slot + reach, bit = 1; slot < end; slot++, bit <<= 1) {
        const taught = cells[taughtRow + slot]!;
        if (taught === BLOCKED) continue;
        const attended = cells[attendedRow + slot]!;
        let price = dayPrice + (taught === EMPTY ? 0 : EVICTION) + (attended === EMPTY ? 0 : EVICTION);
        if (price > bestPrice || attended === BLOCKED || attended === requirement) continue;
        if (attended >= 0 && movedAt[attendedRow + slot] === stamp) continue;
        if (taught >= 0 && movedAt[classRow[taught]! + slot] === stamp) continue;
        if (taught === EMPTY) price += LESSONS_IN[FREE_BETWEEN[teacherMask | bit]! & open]! - gaps;
        if (bit > mask) price += costs[mask | bit]! - costs[mask]!;
        if (price < bestPrice || (price === bestPrice && random(2) === 0)) {
          bestPrice = price;
          best = slot;
        }
      }
    }
    steps += count >> 2;
    return best;
  };

  const tryRotation = (seed: number, from: number, to: number, allowance: number): boolean => {
    const taught = grid[teacherRow[seed]! + to];
    if (taught === BLOCKED || taught === seed || grid[classRow[seed]! + to] === BLOCKED) return false;
    const limit = comfort.cost + allowance;
    stamp++;
    toggled.length = homeless.length = 0;
    evict(seed, from);
    let isAlive = force(homeless.pop()!, to);
    for (let moves = 1; isAlive && homeless.length > 0; moves++) {
      const isLost = homeless.length > MOST_HOMELESS || moves + homeless.length > MOST_MOVES;
      const requirement = homeless.pop()!;
      const slot = isLost ? NONE : cheapestSlot(requirement);
      isAlive = slot !== NONE && force(requirement, slot);
    }
    if (isAlive && comfort.cost <= limit) return true;
    for (let i = toggled.length - 2; i >= 0; i -= 2) toggle(toggled[i]!, toggled[i + 1]!);
    return false;
  };

  return { tryRotation, steps: () => steps };
};
