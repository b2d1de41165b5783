import { FREE_BEFORE_LAST, LESSONS_IN } from '../numbering/dayMasks';
import type { NumberedSchool } from '../numbering/numberSchool';
import { filled } from '../numbering/slots';
import type { Random } from '../random';
import { SCORE_PENALTY } from '../rules';
import type { Work } from '../work';
import { movableCommonLessons } from './commonCourses';
import { fixLesson, unfixLesson } from './fixedLessons';
import { editorOf, EMPTY, type FixedLesson, type Plan } from './plan';
import { fixedLength } from './shapes';

/** Worth is the score times the required hours, which keeps it a whole number. */
export const LESSON_WORTH = 100;
export const gapWorth = (school: NumberedSchool): number => SCORE_PENALTY.classGap * school.requiredHours;

/** By day mask: how much of a class's day to keep so that it adds most to the score, and what it then adds. */
export type DayWorth = { kept: number[]; worth: number[] };

/** The first `fixedLength` periods hold a lesson that cannot go, so the day cannot be cut shorter. */
const tabulateDay = (dayLength: number, fixedLength: number, gapCost: number): DayWorth => {
  const kept = filled(1 << dayLength, 0);
  const worth = filled(1 << dayLength, 0);
  for (let mask = 1, last = 1; mask < kept.length; mask++) {
    if (mask === last << 1) last = mask;
    const whole = LESSON_WORTH * LESSONS_IN[mask]! - gapCost * LESSONS_IN[FREE_BEFORE_LAST[mask]!]!;
    const shorter = mask ^ last;
    const isCut = last >> fixedLength !== 0 && worth[shorter]! >= whole;
    kept[mask] = isCut ? kept[shorter]! : mask;
    worth[mask] = isCut ? worth[shorter]! : whole;
  }
  return { kept, worth };
};

/** A plan's class days, by `class * dayCount + day`, and the worth of the plan once each is cut to its best. */
export type ClassDays = { busy: number[]; tables: DayWorth[]; worth: number };

export function* weighClassDays(plan: Plan): Work<ClassDays> {
  const { school, firstTeacher: classCount } = plan.layout;
  const { count, dayCount, dayLength, dayOf, bitOf } = school.slots;
  const busy = filled(classCount * dayCount, 0);
  const tables: DayWorth[] = [];
  const known = new Map<string, DayWorth>();
  // A common lesson shows in every class's day, but counts once.
  const commonLessons = plan.fixed.filter(({ requirement }) => school.classOf[requirement]! < 0).length;
  let worth = LESSON_WORTH * commonLessons * (1 - classCount);
  for (let schoolClass = 0; schoolClass < classCount; schoolClass++) {
    for (let slot = 0; slot < count; slot++) {
      if (plan.grid[schoolClass * count + slot] !== EMPTY) busy[schoolClass * dayCount + dayOf[slot]!]! |= bitOf[slot]!;
    }
    for (let day = 0; day < dayCount; day++) {
      const fixed = fixedLength(plan, schoolClass, day);
      const key = `${dayLength[day]} ${fixed}`;
      if (!known.has(key)) {
        known.set(key, tabulateDay(dayLength[day]!, fixed, gapWorth(school)));
        yield;
      }
      worth += known.get(key)!.worth[busy[tables.length]!]!;
      tables.push(known.get(key)!);
    }
    if (schoolClass % 64 === 63) yield;
  }
  return { busy, tables, worth };
}

/** Leaves out the lessons that cost more in gaps than they add to the score, and gives the plan's worth. */
export function* trimDays(plan: Plan): Work<number> {
  const { busy, tables, worth } = yield* weighClassDays(plan);
  const { count, dayCount, firstOfDay } = plan.layout.school.slots;
  const { evict } = editorOf(plan);
  busy.forEach((mask, classDay) => {
    const row = Math.floor(classDay / dayCount) * count;
    let cut = mask ^ tables[classDay]!.kept[mask]!;
    for (let slot = firstOfDay[classDay % dayCount]!; cut !== 0; slot++, cut >>= 1) {
      if (cut & 1) evict(plan.grid[row + slot]!, slot);
    }
  });
  return worth;
}

/** A common lesson late in a day can cost every class its gaps. Leaves out those that do. */
export function* dropCostlyCommonLessons(plan: Plan, random: Random): Work<void> {
  const lessons = movableCommonLessons(plan).sort((a, b) => b.slot - a.slot);
  const { dayOf } = plan.layout.school.slots;
  let best = (yield* weighClassDays(plan)).worth;
  for (const day of new Set(lessons.map(({ slot }) => dayOf[slot]))) {
    let lifted: FixedLesson[] = [];
    for (const lesson of lessons.filter(({ slot }) => dayOf[slot] === day)) {
      unfixLesson(plan, lesson);
      lifted.push(lesson);
      const { worth } = yield* weighClassDays(plan);
      if (worth <= best) continue;
      best = worth;
      lifted = [];
    }
    for (const lesson of lifted) fixLesson(plan, lesson, random);
  }
}
