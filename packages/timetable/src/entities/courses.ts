import { distinct, groupBy } from '../lists';
import type { FixedTime, Requirement } from './records';

type Split = { weeklyHours: number; longLessons?: readonly number[] | undefined };

const namedOnce = (first: string | null, more: readonly string[] = []): string[] =>
  distinct(first === null ? more : [first, ...more]);

/** `classes` are the school's, all of which attend a common course. */
export const classIdsOf = (course: Requirement, classes: readonly { id: string }[]): string[] =>
  course.isCommon ? classes.map(({ id }) => id) : namedOnce(course.classId, course.sharedWith);

export const teacherIdsOf = (course: Requirement): string[] => namedOnce(course.teacherId, course.coTeacherIds);

/** The periods that a lesson or a fixed time takes. */
export const lengthOf = ({ length = 1 }: { length?: number | undefined }): number => length;

/** The length of each of a course's lessons, longest first. */
export const lengthsOf = ({ weeklyHours, longLessons = [] }: Split): number[] => {
  const lengths = longLessons.slice().sort((a, b) => b - a);
  for (let left = lengths.reduce((hours, long) => hours - long, weeklyHours); left > 0; left--) lengths.push(1);
  return lengths;
};

const distinctTimes = (times: readonly FixedTime[]): FixedTime[] => [
  ...new Map(times.map((time) => [`${time.day} ${time.period} ${lengthOf(time)}`, time])).values(),
];

/** A time that is fixed for one of the courses that run together is fixed for all. */
export const fixedTimesOf = (courses: readonly Requirement[]): FixedTime[] =>
  distinctTimes(courses.flatMap((course) => course.fixed ?? []));

/** Each list holds courses that run together, or one that runs alone. */
export const groupTogether = <Course extends Requirement>(courses: readonly Course[]): Course[][] => [
  ...groupBy(courses, (course) => course.togetherId || course).values(),
];

export const SPLIT_FAULTS = {
  longLessonsOverHours: 'take more hours than the course has',
  fixedWithoutLesson: 'sets a time that no lesson matches: the course has no lesson of that length left',
};

export const findSplitFault = (split: Split, fixed: readonly FixedTime[]): keyof typeof SPLIT_FAULTS | null => {
  // Validation asks this of hours that are out of range too, so nothing here is as long as the hours.
  const long = split.longLessons?.slice() ?? [];
  let singles = long.reduce((left, length) => left - length, split.weeklyHours);
  if (singles < 0 && long.length > 0) return 'longLessonsOverHours';
  for (const length of distinctTimes(fixed).map(lengthOf)) {
    if (length === 1 ? --singles < 0 : !long.includes(length)) return 'fixedWithoutLesson';
    if (length > 1) long.splice(long.indexOf(length), 1);
  }
  return null;
};
