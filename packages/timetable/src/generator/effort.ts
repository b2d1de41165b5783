import type { NumberedSchool } from '../numbering/numberSchool';

// Effort is counted in steps, never in time, so a seed gives the same timetable on every device that finishes in time.
// It grows faster than the school, which keeps small schools under a second, up to what fits the time limit.

const SMALL_SCHOOL_CLASSES = 6;

const scaled = (school: NumberedSchool, ofSmallSchool: number, most: number): number => {
  const size = Math.max(4, school.data.classes.length) / SMALL_SCHOOL_CLASSES;
  return Math.min(most, ofSmallSchool * size * size);
};

/** The first attempt, and three restarts. */
export const ATTEMPTS = 4;

/** Ejections without a gain, after which the search counts as stuck. */
export const patienceSteps = (school: NumberedSchool): number => 1000 + 2 * school.requiredHours;

/** Ejections in one attempt. Past the smallest schools, a complete timetable is worth a long wait. */
export const ejectionSteps = (school: NumberedSchool): number =>
  school.data.classes.length <= SMALL_SCHOOL_CLASSES ? 15_000 : 400_000;

/** Changes tried in one attempt at a school that could not be completed. */
export const salvageSteps = (school: NumberedSchool): number => scaled(school, 12_000, 200_000);

export const polishSteps = (school: NumberedSchool, isComplete: boolean): number =>
  scaled(school, 650_000, 14_000_000) / (isComplete ? 1 : 4);
