import { comfortTargets, DISCOMFORT_WEIGHT, unevennessOfDay } from '../numbering/comfortTargets';
import { FREE_BEFORE_LAST, FREE_BETWEEN, LESSONS_IN } from '../numbering/dayMasks';
import { filled, NONE } from '../numbering/slots';
import type { Work } from '../work';
import type { Plan } from './plan';

/** The tallies behind a plan's discomfort. Each has a row of `dayCount` entries for a class, teacher or course. */
export type Comfort = {
  /** By requirement: where its rows start. */
  classDays: number[];
  teacherDays: number[];
  courseDays: number[];
  /** Day masks of lessons. */
  classBusy: number[];
  teacherBusy: number[];
  /** How many more lessons of the course the day takes without bunching; negative once it is bunched. */
  courseSpare: number[];
  /** By class day, then by day mask: the cost of its gaps and its unevenness. */
  classCost: number[][];
  /** Discomfort, plus `CLASS_GAP_COST` for each class gap. */
  cost: number;
};

/** More than any gain in comfort is worth. */
export const CLASS_GAP_COST = 1000;

const tabulateClassCost = (level: number, dayLength: number): number[] => {
  const costs = filled(1 << dayLength, 0);
  const byLessons = filled(dayLength + 1, 0).map((_, lessons) => unevennessOfDay(lessons, level, dayLength));
  for (let mask = 0; mask < costs.length; mask++) {
    costs[mask] =
      CLASS_GAP_COST * LESSONS_IN[FREE_BEFORE_LAST[mask]!]! +
      DISCOMFORT_WEIGHT.unevenness * byLessons[LESSONS_IN[mask]!]!;
  }
  return costs;
};

export function* tallyComfort({ layout, grid, fixed }: Plan): Work<Comfort> {
  const { school, firstTeacher: classCount } = layout;
  const { count, dayCount, dayOf, bitOf, dayLength } = school.slots;
  const { courseOf, commonCourses, fairShare, level } = comfortTargets(school);
  yield;
  const rowsOf = (numbers: number[]): number[] => numbers.map((number) => number * dayCount);
  const classDays = rowsOf(school.classOf);
  const teacherDays = rowsOf(school.teacherOf);
  const courseDays = rowsOf(courseOf);
  const classBusy = filled(classCount * dayCount, 0);
  const teacherBusy = filled(school.unavailable.length, 0);
  const courseSpare = filled(fairShare.length * dayCount, 0);
  fairShare.forEach((share, course) => courseSpare.fill(share, course * dayCount, (course + 1) * dayCount));
  yield;

  let cost = 0;
  const add = (requirement: number, slot: number, schoolClass: number, course: number): void => {
    const day = dayOf[slot]!;
    classBusy[schoolClass * dayCount + day]! |= bitOf[slot]!;
    teacherBusy[teacherDays[requirement]! + day]! |= bitOf[slot]!;
    if (--courseSpare[course * dayCount + day]! < 0) cost += DISCOMFORT_WEIGHT.bunching;
  };
  for (const { requirement, slot } of fixed) {
    if (courseOf[requirement] !== NONE) add(requirement, slot, school.classOf[requirement]!, courseOf[requirement]!);
    else commonCourses.get(requirement)!.forEach((course, schoolClass) => add(requirement, slot, schoolClass, course));
  }

  const tables = new Map<string, number[]>();
  const classCost: number[][] = [];
  for (let schoolClass = 0; schoolClass < classCount; schoolClass++) {
    for (let slot = 0; slot < count; slot++) {
      const requirement = grid[schoolClass * count + slot]!;
      if (requirement >= 0) add(requirement, slot, schoolClass, courseOf[requirement]!);
    }
    for (let day = 0; day < dayCount; day++) {
      const key = `${level[schoolClass]} ${dayLength[day]}`;
      if (!tables.has(key)) {
        tables.set(key, tabulateClassCost(level[schoolClass]!, dayLength[day]!));
        yield;
      }
      cost += tables.get(key)![classBusy[classCost.length]!]!;
      classCost.push(tables.get(key)!);
    }
    if (schoolClass % 64 === 63) yield;
  }
  teacherBusy.forEach(
    (mask, teacherDay) => (cost += LESSONS_IN[FREE_BETWEEN[mask]! & ~school.unavailable[teacherDay]!]!),
  );
  return { classDays, teacherDays, courseDays, classBusy, teacherBusy, courseSpare, classCost, cost };
}
