import { DISCOMFORT_WEIGHT } from '../numbering/comfortTargets';
import { FREE_BETWEEN, LESSONS_IN } from '../numbering/dayMasks';
import { filled, NONE } from '../numbering/slots';
import type { Random } from '../random';
import type { Comfort } from './comfort';
import { BLOCKED, editorOf, type Plan, poolUser } from './plan';

/** A chain is dropped once it costs this much more than allowed, as its far end seldom makes that up. */
const HOPE = 1;
const BUNCHING = DISCOMFORT_WEIGHT.bunching;

export type Swaps = {
  /** Swaps the chain if it adds no more than `allowance` to the cost, and gives whether it did. */
  trySwap: (requirement: number, from: number, to: number, allowance: number) => boolean;
  /** Lessons looked at or moved so far. */
  steps: () => number;
};

/**
 * Kempe chains: a lesson moves to another slot, whatever it clashes with there moves to the first slot, and so on. The
 * result is always legal. Only the holders at a chain's ends change their days, so it is priced while it is built.
 */
export const createSwaps = (plan: Plan, comfort: Comfort, random: Random): Swaps => {
  const { layout, grid, freeRooms } = plan;
  const { classRow, teacherRow, roomRow, poolRow } = layout;
  const { dayOf, bitOf } = layout.school.slots;
  const { unavailable } = layout.school;
  const { classDays, teacherDays, courseDays, classBusy, teacherBusy, courseSpare, classCost } = comfort;
  const { put, lift } = editorOf(plan);
  // Two slots hold at most two lessons a class. A requirement is never in a chain twice.
  const links = filled(2 * layout.firstTeacher, 0);
  const origins = links.slice();
  const linkedAt = filled(classRow.length, 0);
  const poolInflow = filled(freeRooms.length, 0);
  let stamp = 0;
  let steps = 0;

  const classChange = (requirement: number, from: number, to: number): number => {
    const left = classDays[requirement]! + dayOf[from]!;
    const entered = classDays[requirement]! + dayOf[to]!;
    const costs = classCost[left]!;
    const mask = classBusy[left]!;
    if (left === entered) return costs[mask ^ bitOf[from]! ^ bitOf[to]!]! - costs[mask]!;
    const otherCosts = classCost[entered]!;
    const other = classBusy[entered]!;
    return costs[mask ^ bitOf[from]!]! - costs[mask]! + otherCosts[other | bitOf[to]!]! - otherCosts[other]!;
  };

  const teacherChange = (requirement: number, from: number, to: number): number => {
    const counts = LESSONS_IN;
    const between = FREE_BETWEEN;
    const left = teacherDays[requirement]! + dayOf[from]!;
    const entered = teacherDays[requirement]! + dayOf[to]!;
    const mask = teacherBusy[left]!;
    const open = ~unavailable[left]!;
    const before = counts[between[mask]! & open]!;
    if (left === entered) return counts[between[mask ^ bitOf[from]! ^ bitOf[to]!]! & open]! - before;
    const other = teacherBusy[entered]!;
    const otherOpen = ~unavailable[entered]!;
    const otherChange = counts[between[other | bitOf[to]!]! & otherOpen]! - counts[between[other]! & otherOpen]!;
    return counts[between[mask ^ bitOf[from]!]! & open]! - before + otherChange;
  };

  /** The cell of `freeRooms` that the chain would overdraw, or `NONE`. */
  const overdrawnPool = (length: number, slotSum: number): number => {
    for (let i = 0; i < length; i++) {
      const pool = poolRow[links[i]!]!;
      if (pool < 0) continue;
      poolInflow[pool + origins[i]!]!--;
      poolInflow[pool + slotSum - origins[i]!]!++;
    }
    let overdrawn = NONE;
    for (let i = 0; i < length; i++) {
      const pool = poolRow[links[i]!]!;
      if (pool < 0) continue;
      const left = pool + origins[i]!;
      const entered = pool + slotSum - origins[i]!;
      if (poolInflow[entered]! > freeRooms[entered]!) overdrawn = entered;
      else if (poolInflow[left]! > freeRooms[left]!) overdrawn = left;
      poolInflow[entered] = poolInflow[left] = 0;
    }
    steps += length;
    return overdrawn;
  };

  const swap = (length: number, slotSum: number): void => {
    for (let i = 0; i < length; i++) lift(links[i]!, origins[i]!);
    for (let i = 0; i < length; i++) {
      const requirement = links[i]!;
      const from = origins[i]!;
      const to = slotSum - from;
      const left = dayOf[from]!;
      const entered = dayOf[to]!;
      const classDay = classDays[requirement]!;
      const teacherDay = teacherDays[requirement]!;
      const courseDay = courseDays[requirement]!;
      put(requirement, to);
      classBusy[classDay + left]! ^= bitOf[from]!;
      classBusy[classDay + entered]! ^= bitOf[to]!;
      teacherBusy[teacherDay + left]! ^= bitOf[from]!;
      teacherBusy[teacherDay + entered]! ^= bitOf[to]!;
      courseSpare[courseDay + left]!++;
      courseSpare[courseDay + entered]!--;
    }
    steps += 2 * length;
  };

  const trySwap = (seed: number, seedFrom: number, seedTo: number, allowance: number): boolean => {
    // Locals, because an interpreter reads them faster than a closure's variables.
    const cells = grid;
    const chain = links;
    const froms = origins;
    const linked = linkedAt;
    const mark = ++stamp;
    const slotSum = seedFrom + seedTo;
    const daySum = dayOf[seedFrom]! + dayOf[seedTo]!;
    const changesDay = dayOf[seedFrom] !== dayOf[seedTo];
    const hopeless = allowance + HOPE;
    let length = 1;
    let change = 0;
    let usesPool = false;
    chain[0] = seed;
    froms[0] = seedFrom;
    linked[seed] = mark;

    for (let i = 0; i < length; i++) {
      steps++;
      const requirement = chain[i]!;
      const from = froms[i]!;
      const to = slotSum - from;
      const taught = cells[teacherRow[requirement]! + to]!;
      if (taught === BLOCKED || taught === requirement) return false;
      const attended = cells[classRow[requirement]! + to]!;
      if (attended >= 0) {
        if (linked[attended] !== mark) {
          linked[attended] = mark;
          chain[length] = attended;
          froms[length++] = to;
        }
      } else if (attended === BLOCKED) return false;
      else change += classChange(requirement, from, to);

      if (taught < 0) change += teacherChange(requirement, from, to);
      else if (linked[taught] !== mark) {
        linked[taught] = mark;
        chain[length] = taught;
        froms[length++] = to;
      }

      if (changesDay) {
        const course = courseDays[requirement]!;
        const day = dayOf[to]!;
        const bunching =
          (courseSpare[course + day]! <= 0 ? BUNCHING : 0) - (courseSpare[course + daySum - day]! < 0 ? BUNCHING : 0);
        if (bunching !== 0 && (attended < 0 || courseDays[attended] !== course)) change += bunching;
      }
      if (change > hopeless) return false;

      const room = roomRow[requirement]!;
      if (room >= 0) {
        const housed = cells[room + to]!;
        if (housed === BLOCKED) return false;
        if (housed >= 0 && linked[housed] !== mark) {
          linked[housed] = mark;
          chain[length] = housed;
          froms[length++] = to;
        }
      }

      if (poolRow[requirement]! >= 0) usesPool = true;
      if (usesPool && i === length - 1) {
        const overdrawn = overdrawnPool(length, slotSum);
        if (overdrawn === NONE) break;
        const slot = overdrawn % dayOf.length;
        const user = poolUser(plan, overdrawn - slot, slot, random);
        if (user === NONE || linked[user] === mark) return false;
        linked[user] = mark;
        chain[length] = user;
        froms[length++] = slot;
      }
    }

    if (change > allowance) return false;
    swap(length, slotSum);
    comfort.cost += change;
    return true;
  };

  return { trySwap, steps: () => steps };
};
