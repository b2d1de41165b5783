import { filled } from '../numbering/slots';
import { type Random, shuffle } from '../random';
import { editorOf, EMPTY, type Plan } from './plan';

const SLOTS_REFILLED = 7;
const MOST_BRANCHES = 3000;
const MOST_CLASSES = 12;

/** About as much work as a refill, in ejections. */
export const STEPS_A_REFILL = 400;

/** Backtracking pays only in a small school with hardly a teacher to spare in any slot. */
export const suitsRefilling = ({ layout: { firstTeacher: classCount } }: Plan, available: number[]): boolean =>
  classCount <= MOST_CLASSES && available.every((teachers) => teachers <= classCount + 1);

/** The slots in which a class has an unfilled cell, made up to `SLOTS_REFILLED` with random ones. */
const chooseSlots = ({ layout, grid }: Plan, random: Random): number[] => {
  const { count } = layout.school.slots;
  const slots = new Set<number>();
  for (let cell = layout.firstTeacher * count - 1; cell >= 0; cell--) if (grid[cell] === EMPTY) slots.add(cell % count);
  while (slots.size < Math.min(SLOTS_REFILLED, count)) slots.add(random(count));
  return [...slots];
};

/**
 * Empties a few slots and fills them again, one slot after another, by backtracking. Where every teacher and room is
 * busy all week, this finds the last lessons their place far sooner than ejection. Changes nothing unless it fills
 * every cell.
 */
export const refillSlots = (plan: Plan, random: Random): void => {
  const { layout, grid, freeRooms, waiting } = plan;
  const { teacherRow, roomRow, poolRow } = layout;
  const { classOf, slots } = layout.school;
  const { put, lift } = editorOf(plan);
  const hoursLeft = filled(classOf.length, 0);
  const candidates = Array.from({ length: layout.firstTeacher }, (): number[] => []);
  const release = (requirement: number): void => {
    if (hoursLeft[requirement]!++ === 0) candidates[classOf[requirement]!]!.push(requirement);
  };

  const cells: { slot: number; choices: number[]; opensSlot: boolean; before: number }[] = [];
  waiting.forEach(release);
  for (const slot of chooseSlots(plan, random)) {
    const first = cells.length;
    candidates.forEach((choices, schoolClass) => {
      const before = grid[schoolClass * slots.count + slot]!;
      if (before < EMPTY) return;
      cells.push({ slot, choices, opensSlot: cells.length === first, before });
      if (before === EMPTY) return;
      lift(before, slot);
      release(before);
    });
  }
  for (const choices of candidates) shuffle(choices, random);

  let branches = 0;
  const fillFrom = (index: number): boolean => {
    if (index === cells.length) return true;
    const { slot, choices, opensSlot } = cells[index]!;
    for (let i = 0; i < choices.length; i++) {
      const requirement = choices[i]!;
      if (hoursLeft[requirement] === 0 || grid[teacherRow[requirement]! + slot] !== EMPTY) continue;
      if (roomRow[requirement]! >= 0 && grid[roomRow[requirement]! + slot] !== EMPTY) continue;
      if (poolRow[requirement]! >= 0 && freeRooms[poolRow[requirement]! + slot] === 0) continue;
      if (++branches > MOST_BRANCHES) return false;
      put(requirement, slot);
      hoursLeft[requirement]!--;
      if (fillFrom(index + 1)) return true;
      lift(requirement, slot);
      hoursLeft[requirement]!++;
      // The slots are much alike, so another first lesson would mostly find the same fillings in another order.
      if (opensSlot) break;
    }
    return false;
  };

  if (fillFrom(0)) waiting.splice(0, waiting.length, ...hoursLeft.flatMap((hours, each) => filled(hours, each)));
  else for (const { slot, before } of cells) if (before !== EMPTY) put(before, slot);
};
