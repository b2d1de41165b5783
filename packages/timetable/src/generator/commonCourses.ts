import { comfortTargets } from '../numbering/comfortTargets';
import { filled, NONE } from '../numbering/slots';
import type { Random } from '../random';
import type { Work } from '../work';
import { canFix, fixLesson, unfixLesson } from './fixedLessons';
import { BLOCKED, EMPTY, type FixedLesson, type Plan } from './plan';
import { fixedLength, type Shapes, stretchShapes } from './shapes';

const PRICE = {
  gap: 1000,
  longDay: 20,
  sameDay: 30,
  midDay: 6,
  dayEnd: 3,
  lessonLost: 100,
  teacherLacking: 30,
  unfilled: 30,
  teachersIdled: 10,
  noise: 2,
  restlessNoise: 20,
};

/** A common lesson stops every other teacher, so it suits a slot in which few are in, and none with no slot to spare. */
const priceForTeachers = ({ layout, grid, fixed }: Plan, requirement: number): number[] => {
  const { slots, teacherHours, teacherOf, classOf, hoursOf, commonRequirements } = layout.school;
  const prices = filled(slots.count, 0);
  const commonSlots = fixed.filter((lesson) => classOf[lesson.requirement] === NONE).map(({ slot }) => slot);
  const commonHoursLeft = commonRequirements.reduce((hours, each) => hours + hoursOf[each]!, -commonSlots.length);
  const hoursLeft = teacherHours.slice();
  for (const lesson of fixed) hoursLeft[teacherOf[lesson.requirement]!]!--;
  hoursLeft.forEach((hours, teacher) => {
    if (hours === 0 || teacher === teacherOf[requirement]) return;
    const row = (layout.firstTeacher + teacher) * slots.count;
    let spare = -hours;
    for (let slot = 0; slot < slots.count; slot++) if (grid[row + slot] !== BLOCKED) spare++;
    for (const slot of commonSlots) if (grid[row + slot] !== BLOCKED) spare--;
    const squeeze = spare <= 0 ? 1 : spare < commonHoursLeft ? 1 / commonHoursLeft : 0;
    const price = PRICE.teachersIdled / hoursLeft.length + PRICE.lessonLost * squeeze;
    for (let slot = 0; slot < slots.count; slot++) if (grid[row + slot] !== BLOCKED) prices[slot]! += price;
  });
  return prices;
};

/** It also suits the edge of a day, which opens no teacher gap, and a slot in which classes would lack teachers. */
function* priceSlots(plan: Plan, requirement: number, available: number[]): Work<number[]> {
  const { school, firstTeacher: classCount } = plan.layout;
  const { count, dayCount, dayLength, firstOfDay } = school.slots;
  const { level } = comfortTargets(school);
  const prices = priceForTeachers(plan, requirement);
  const classesIn = filled(count, 0);
  yield;

  for (let schoolClass = 0; schoolClass < classCount; schoolClass++) {
    const lengths = dayLength.map((_, day) => fixedLength(plan, schoolClass, day));
    const hoursToSpare = lengths.reduce((hours, length) => hours - length, school.classHours[schoolClass]!);
    for (let day = 0; day < dayCount; day++) {
      const dayEnd = Math.min(dayLength[day]!, level[schoolClass]!);
      for (let length = 1; length <= dayLength[day]!; length++) {
        let price = PRICE.gap * Math.max(0, length - lengths[day]! - Math.max(0, hoursToSpare));
        if (length > dayEnd) price += PRICE.longDay * (length - dayEnd);
        else if (length > 1) price += length < dayEnd ? PRICE.midDay : PRICE.dayEnd;
        prices[firstOfDay[day]! + length - 1]! += price / classCount;
        if (length < level[schoolClass]! || school.classHours[schoolClass] === count)
          classesIn[firstOfDay[day]! + length - 1]!++;
      }
    }
    if (schoolClass % 64 === 63) yield;
  }

  const sameSubject = filled(dayCount, 0);
  for (const lesson of plan.fixed) {
    const isRival = school.classOf[lesson.requirement] === NONE;
    if (isRival && school.subjectOf[lesson.requirement] === school.subjectOf[requirement]) {
      sameSubject[school.slots.dayOf[lesson.slot]!]!++;
    }
  }
  return prices.map(
    (price, slot) =>
      price +
      PRICE.sameDay * sameSubject[school.slots.dayOf[slot]!]! -
      PRICE.teacherLacking * Math.max(0, classesIn[slot]! - available[slot]!),
  );
}

export const movableCommonLessons = (plan: Plan): FixedLesson[] => plan.fixed.filter(({ pinned }) => pinned === null);

export type CommonCourses = {
  /** Fixes one hour of a common course in its cheapest slot, and gives that slot or `NONE`. */
  place: (requirement: number, isRestless: boolean) => Work<number>;
  /** For a search that is stuck: chooses a slot afresh for one common lesson, and gives whether there was any. */
  moveOne: (shapes: Shapes) => Work<boolean>;
};

export const createCommonCourses = (plan: Plan, available: number[], random: Random): CommonCourses => {
  const { count } = plan.layout.school.slots;
  // Slots that stay unfilled while the search is stuck are those that a common lesson would relieve.
  const unfilled = filled(count, 0);

  function* place(requirement: number, isRestless: boolean): Work<number> {
    const noise = isRestless ? PRICE.restlessNoise : PRICE.noise;
    const lesson = (yield* priceSlots(plan, requirement, available))
      .map((price, slot) => ({ slot, price: price - PRICE.unfilled * unfilled[slot]! + (noise * random(1000)) / 1000 }))
      .sort((a, b) => a.price - b.price || a.slot - b.slot)
      .map(({ slot }): FixedLesson => ({ requirement, slot, room: NONE, pinned: null }))
      .find((each) => canFix(plan, each));
    if (!lesson) return NONE;
    fixLesson(plan, lesson, random);
    return lesson.slot;
  }

  function* moveOne(shapes: Shapes): Work<boolean> {
    const movable = movableCommonLessons(plan);
    if (movable.length === 0) return false;
    for (let slot = 0; slot < count; slot++) {
      if (plan.grid[slot] !== BLOCKED) unfilled[slot]! /= 2;
      for (let schoolClass = 0; schoolClass < plan.layout.firstTeacher; schoolClass++) {
        if (plan.grid[schoolClass * count + slot] === EMPTY) unfilled[slot]! += 1 / plan.waiting.length;
      }
    }
    const lesson = movable[random(movable.length)]!;
    unfixLesson(plan, lesson);
    stretchShapes(plan, shapes, yield* place(lesson.requirement, true));
    return true;
  }

  return { place, moveOne };
};
