import { availableSlotCount, type NumberedSchool } from '../numbering/numberSchool';
import type { Slots } from '../numbering/slots';
import type { Random } from '../random';
import { editorOf, EMPTY, type Plan } from './plan';

const TIE_BREAKS = 16;

/**
 * Requirements by fewest legal slots: the teacher's available slots, less those that the teacher's hours use up, and
 * fewer again where a room is needed. The first `constrained` have under a quarter of the week to spare.
 */
export const rankRequirements = (school: NumberedSchool, random: Random): { order: number[]; constrained: number } => {
  const { slots, teacherHours, teacherOf, roomChoices } = school;
  const spareOfTeacher = teacherHours.map((hours, teacher) => {
    const spare = availableSlotCount(school, teacher) - hours;
    return Math.max(0, spare) * TIE_BREAKS + random(TIE_BREAKS);
  });
  const count = teacherOf.length;
  const keys = new Float64Array(count);
  let constrained = 0;
  for (let requirement = 0; requirement < count; requirement++) {
    const teacher = teacherOf[requirement]!;
    const spare = roomChoices[requirement] ? spareOfTeacher[teacher]! >> 1 : spareOfTeacher[teacher]!;
    if (spare < (slots.count * TIE_BREAKS) / 4) constrained++;
    keys[requirement] = spare * count + requirement;
  }
  keys.sort();
  const order: number[] = [];
  for (let i = 0; i < count; i++) order[i] = keys[i]! % count;
  return { order, constrained };
};

/** Period by period across the days, twice over, so that a scan spreads a subject and never has to wrap. */
const acrossTheDays = ({ count, dayCount, dayLength, firstOfDay }: Slots): number[] => {
  const order: number[] = [];
  for (let position = 0; order.length < count; position++) {
    for (let day = 0; day < dayCount; day++) if (position < dayLength[day]!) order.push(firstOfDay[day]! + position);
  }
  return order.concat(order);
};

/** Gives a function that puts a requirement's hours in free slots, and sends those that find none to wait. */
export const createFirstFit = (plan: Plan, random: Random): ((requirement: number, hours: number) => void) => {
  const { layout, grid, freeRooms, waiting } = plan;
  const { put } = editorOf(plan);
  const { count } = layout.school.slots;
  const scan = acrossTheDays(layout.school.slots);
  return (requirement, hours) => {
    const classRow = layout.classRow[requirement]!;
    const teacherRow = layout.teacherRow[requirement]!;
    const roomRow = layout.roomRow[requirement]!;
    const poolRow = layout.poolRow[requirement]!;
    plan.movableCount += hours;
    for (let i = random(count), end = i + count; i < end && hours > 0; i++) {
      const slot = scan[i]!;
      if (grid[teacherRow + slot] !== EMPTY || grid[classRow + slot] !== EMPTY) continue;
      if ((roomRow >= 0 && grid[roomRow + slot] !== EMPTY) || (poolRow >= 0 && freeRooms[poolRow + slot] === 0))
        continue;
      put(requirement, slot);
      hours--;
    }
    while (hours-- > 0) waiting.push(requirement);
  };
};
