import { filled, NONE } from '../numbering/slots';
import type { Work } from '../work';
import { BLOCKED, editorOf, EMPTY, type Plan } from './plan';

/** A class's cell past the end of its day. Only the placing passes use it. */
export const CLOSED = -3;

/**
 * How long each class's day is, by `class * dayCount + day`. The lengths add up to the class's hours and lessons go only
 * inside them, so a complete timetable has no gap by construction.
 */
export type Shapes = number[];

const OVERBOOKED = 100;

/** By slot, counting only teachers with a class of their own. */
export const teachersAvailable = ({ layout, grid }: Plan): number[] => {
  const { slots, requirementsOfTeacher, classOf } = layout.school;
  const { count } = slots;
  const available = filled(count, 0);
  for (let teacher = 0; teacher < requirementsOfTeacher.length; teacher++) {
    if (requirementsOfTeacher[teacher]!.every((requirement) => classOf[requirement] === NONE)) continue;
    const row = (layout.firstTeacher + teacher) * count;
    for (let slot = 0; slot < count; slot++) if (grid[row + slot] !== BLOCKED) available[slot]!++;
  }
  return available;
};

/** The length that a day needs to reach its last fixed lesson. */
export const fixedLength = ({ layout, grid }: Plan, schoolClass: number, day: number): number => {
  const { count, firstOfDay, dayLength } = layout.school.slots;
  const first = schoolClass * count + firstOfDay[day]!;
  let length = dayLength[day]!;
  while (length > 0 && grid[first + length - 1] !== BLOCKED) length--;
  return length;
};

/** Classes take turns to add an hour to their shortest day, sparing the slots that are short of teachers. */
export function* drawShapes(plan: Plan, classHours: number[], available: number[]): Work<Shapes> {
  const { school, firstTeacher: classCount } = plan.layout;
  const { count, dayCount, dayLength, firstOfDay } = school.slots;
  const shapes = filled(classCount * dayCount, 0);
  const hoursLeft = classHours.slice();
  const demand = filled(count, 0);
  const price = filled(count, 0);
  const demandMore = (slot: number, day: number, classes: number): void => {
    const wanted = (demand[slot]! += classes);
    price[slot] =
      slot - firstOfDay[day]! + wanted / (available[slot]! + 1) + (wanted >= available[slot]! ? OVERBOOKED : 0);
  };
  for (let slot = 0; slot < count; slot++) demandMore(slot, school.slots.dayOf[slot]!, 0);

  for (let schoolClass = 0; schoolClass < classCount; schoolClass++) {
    const isFull = hoursLeft[schoolClass]! >= count;
    if (!isFull && plan.fixed.length === 0) continue;
    for (let day = 0; day < dayCount; day++) {
      const length = isFull ? dayLength[day]! : fixedLength(plan, schoolClass, day);
      shapes[schoolClass * dayCount + day] = length;
      hoursLeft[schoolClass]! -= length;
      for (let i = 0; i < length; i++) demandMore(firstOfDay[day]! + i, day, 1);
    }
    if (isFull) hoursLeft[schoolClass] = 0;
    if (schoolClass % 64 === 63) yield;
  }

  const addRound = (): boolean => {
    let added = false;
    for (let schoolClass = 0, row = 0; schoolClass < classCount; schoolClass++, row += dayCount) {
      if (hoursLeft[schoolClass]!-- <= 0) continue;
      let bestDay = 0;
      let bestPrice = Infinity;
      for (let day = 0; day < dayCount; day++) {
        const length = shapes[row + day]!;
        if (length < dayLength[day]! && price[firstOfDay[day]! + length]! < bestPrice) {
          bestPrice = price[firstOfDay[day]! + length]!;
          bestDay = day;
        }
      }
      demandMore(firstOfDay[bestDay]! + shapes[row + bestDay]!++, bestDay, 1);
      added = true;
    }
    return added;
  };
  while (addRound()) if (classCount > 64) yield;

  for (let classDay = 0; classDay < shapes.length; classDay++) {
    const day = classDay % dayCount;
    const first = ((classDay - day) / dayCount) * count + firstOfDay[day]!;
    for (let i = shapes[classDay]!; i < dayLength[day]!; i++) plan.grid[first + i] = CLOSED;
  }
  return shapes;
}

/** Stretches every class's day to reach a slot that a common course has moved to, and shortens its longest days. */
export const stretchShapes = (plan: Plan, shapes: Shapes, slot: number): void => {
  const { layout, grid } = plan;
  const { count, dayCount, dayOf, firstOfDay } = layout.school.slots;
  const { evict } = editorOf(plan);
  const day = dayOf[slot]!;
  for (let schoolClass = 0; schoolClass < layout.firstTeacher; schoolClass++) {
    const row = schoolClass * dayCount;
    const endOf = (each: number): number => firstOfDay[each]! + shapes[row + each]!;
    while (endOf(day) <= slot) {
      if (endOf(day) < slot) grid[schoolClass * count + endOf(day)] = EMPTY;
      shapes[row + day]!++;
      let longest = NONE;
      for (let other = 0; other < dayCount; other++) {
        const canShorten = other !== day && shapes[row + other]! > fixedLength(plan, schoolClass, other);
        if (canShorten && (longest === NONE || shapes[row + other]! > shapes[row + longest]!)) longest = other;
      }
      if (longest === NONE) continue;
      shapes[row + longest]!--;
      const cell = schoolClass * count + endOf(longest);
      if (grid[cell]! >= 0) evict(grid[cell]!, endOf(longest));
      grid[cell] = CLOSED;
    }
  }
};

export const eraseShapes = ({ layout, grid }: Plan): void => {
  const classCells = layout.firstTeacher * layout.school.slots.count;
  for (let cell = 0; cell < classCells; cell++) if (grid[cell] === CLOSED) grid[cell] = EMPTY;
};
