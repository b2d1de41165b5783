import { filled, NONE } from '../numbering/slots';
import { createBending, NO_PRICE } from './bending';
import { BLOCKED, editorOf, EMPTY, type Plan, poolUser } from './plan';
import type { Run } from './run';
import { CLOSED, type Shapes } from './shapes';

const EVICTION = 100;
/** Added to a requirement's price in a slot each time that it enters or is evicted there. */
const HISTORY = 3;
/** Added to the price of evicting a requirement each time that it has to be placed. */
const WEIGHT = 2;

/**
 * Schools yield to different searches, so each attempt has its own. Prices halve every `memory` steps a lesson, and
 * `farBend` is the price, for each slot, of reaching more than one slot past a day's end.
 */
const TEMPERAMENTS = [
  { memory: 8, farBend: 150 },
  { memory: 3, farBend: 200 },
  { memory: 30, farBend: 60 },
  { memory: 12, farBend: 150 },
];
const FEWEST_LESSONS_REMEMBERED = 250;

export type Ejection = {
  /** Takes up to this many steps, and gives the fewest lessons that were waiting at any point. */
  run: (steps: number) => number;
};

/**
 * Puts a waiting lesson in its cheapest slot and sends what stood there to wait. Lessons that are often evicted get
 * dearer to evict, and slots that are often tried get dearer to try, so the search doesn't go round in circles.
 */
export const createEjection = (plan: Plan, shapes: Shapes, attempt: number, { evictions, random }: Run): Ejection => {
  const { layout, grid, freeRooms, waiting } = plan;
  const { school } = layout;
  const { count, dayCount, dayOf, firstOfDay } = school.slots;
  const { put, lift } = editorOf(plan);
  const requirementCount = school.hoursOf.length;
  const weight = filled(requirementCount, EVICTION);
  const history = filled(requirementCount * count, 0);
  const { memory, farBend } = TEMPERAMENTS[attempt]!;
  const forgetEvery = Math.ceil(
    (memory * Math.max(FEWEST_LESSONS_REMEMBERED, school.requiredHours)) / requirementCount,
  );
  let untilForgetting = forgetEvery;
  let nextToForget = 0;

  const forget = (): void => {
    const requirement = nextToForget;
    nextToForget = (requirement + 1) % requirementCount;
    untilForgetting = forgetEvery;
    weight[requirement] = (weight[requirement]! + EVICTION) >> 1;
    for (let i = requirement * count, end = i + count; i < end; i++) history[i]! >>= 1;
  };

  const evict = (requirement: number, slot: number): void => {
    lift(requirement, slot);
    waiting.push(requirement);
    history[requirement * count + slot]! += HISTORY;
  };

  const clear = (row: number, slot: number): void => {
    const requirement = grid[row + slot]!;
    if (requirement < 0) return;
    evict(requirement, slot);
    evictions[row / count]!++;
  };

  const bending = createBending(plan, shapes, weight, clear);

  const cheapestSlot = (requirement: number): number => {
    // Locals, because an interpreter reads them faster than a closure's variables.
    const cells = grid;
    const weights = weight;
    const histories = history;
    const slotCount = count;
    const classRow = layout.classRow[requirement]!;
    const teacherRow = layout.teacherRow[requirement]!;
    const roomRow = layout.roomRow[requirement]!;
    const poolRow = layout.poolRow[requirement]!;
    const schoolClass = school.classOf[requirement]!;
    const shapeRow = schoolClass * dayCount;
    const historyRow = requirement * slotCount;
    let best = NO_PRICE;
    let bestSlot = NONE;
    let isSurveyed = false;
    for (let left = slotCount, slot = random(slotCount); left > 0; left--) {
      if (++slot === slotCount) slot = 0;
      const taught = cells[teacherRow + slot]!;
      let price = histories[historyRow + slot]!;
      if (taught >= 0) price += weights[taught]!;
      else if (taught === BLOCKED) continue;
      if (price >= best) continue;

      const attended = cells[classRow + slot]!;
      if (attended >= 0) {
        if (attended !== taught) price += weights[attended]!;
        else if (attended === requirement) continue;
      } else if (attended === BLOCKED) continue;
      else if (attended === CLOSED) {
        const day = dayOf[slot]!;
        const beyond = slot - firstOfDay[day]! - shapes[shapeRow + day]!;
        if (beyond > 0) price += farBend * (beyond + 1);
        else {
          if (!isSurveyed) bending.survey(schoolClass);
          isSurveyed = true;
          price += bending.priceOf(day);
        }
      }
      if (price >= best) continue;

      let housed = EMPTY;
      if (roomRow >= 0) {
        housed = cells[roomRow + slot]!;
        if (housed === BLOCKED) continue;
        if (housed >= 0 && housed !== taught && housed !== attended) price += weights[housed]!;
      }
      if (poolRow >= 0 && freeRooms[poolRow + slot] === 0 && housed < 0) {
        const isFreed =
          (taught >= 0 && layout.poolRow[taught] === poolRow) ||
          (attended >= 0 && layout.poolRow[attended] === poolRow);
        if (!isFreed) price += weights[requirement]!;
      }
      if (price < best) {
        best = price;
        bestSlot = slot;
        if (price === 0) break;
      }
    }
    return bestSlot;
  };

  const step = (): void => {
    const pick = waiting.length === 1 ? 0 : random(waiting.length);
    const requirement = waiting[pick]!;
    const slot = cheapestSlot(requirement);
    if (slot === NONE) return;
    history[requirement * count + slot]! += HISTORY;
    weight[requirement]! += WEIGHT;

    const classRow = layout.classRow[requirement]!;
    const roomRow = layout.roomRow[requirement]!;
    const poolRow = layout.poolRow[requirement]!;
    clear(layout.teacherRow[requirement]!, slot);
    if (roomRow >= 0) clear(roomRow, slot);
    clear(classRow, slot);
    if (poolRow >= 0 && freeRooms[poolRow + slot] === 0) {
      const user = poolUser(plan, poolRow, slot, random);
      if (user === NONE) return;
      evict(user, slot);
      for (const room of layout.pools[poolRow / count]!.rooms) evictions[layout.firstRoom + room]!++;
    }
    if (grid[classRow + slot] === CLOSED && !bending.bend(classRow / count, slot)) return;
    put(requirement, slot);
    const last = waiting.pop()!;
    if (pick < waiting.length) waiting[pick] = last;
  };

  return {
    run: (steps) => {
      let fewest = waiting.length;
      for (; steps > 0 && fewest > 0; steps--) {
        step();
        if (--untilForgetting === 0) forget();
        if (waiting.length < fewest) fewest = waiting.length;
      }
      return fewest;
    },
  };
};
