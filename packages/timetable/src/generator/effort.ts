import type { NumberedSchool } from '../numbering/numberSchool';
import type { Plan } from './plan';

// Effort is counted in steps, never in time, so a seed gives the same timetable on every device that finishes in time.
// The figures keep a small school under a second, and the largest within the time limit, on an interpreter.

const SMALL_SCHOOL_CLASSES = 6;

const isSmall = (school: NumberedSchool): boolean => school.data.classes.length <= SMALL_SCHOOL_CLASSES;

/** The first attempt, and three restarts. */
export const ATTEMPTS = 4;

/** Ejections without a gain, after which the search counts as stuck. */
export const patienceSteps = (school: NumberedSchool): number => 1000 + 2 * school.requiredHours;

/** Ejections before a stuck search asks for a proof, which costs about as much. */
export const stepsBeforeProof = (school: NumberedSchool): number => 4000 + 2 * school.requiredHours;

/** Ejections in one attempt. Past the smallest schools, a complete timetable is worth a long wait. */
export const ejectionSteps = (school: NumberedSchool): number => (isSmall(school) ? 15_000 : 250_000);

/** Changes tried on a school that could not be completed. Each restart is given longer. */
export const salvageSteps = (school: NumberedSchool, attempt: number): number =>
  (isSmall(school) ? 5000 : 60_000) * (attempt + 1);

const SMALL_POLISH = 600_000;
const MOST_POLISH = 12_000_000;

export const polishSteps = (school: NumberedSchool, isComplete: boolean): number => {
  const size = Math.max(1, school.data.classes.length / SMALL_SCHOOL_CLASSES);
  return Math.min(MOST_POLISH, SMALL_POLISH * size * size) / (isComplete ? 1 : 4);
};

/** Steps between two copies of a better plan, so that copying a large school never outweighs the search. */
export const stepsBetweenCopies = (plan: Plan): number => plan.grid.length >> 6;
