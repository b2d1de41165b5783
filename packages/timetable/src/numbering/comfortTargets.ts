import { cachedByIdentity } from '../cachedByIdentity';
import type { NumberedSchool } from './numberSchool';
import { filled, NONE, type Slots } from './slots';

export const DISCOMFORT_WEIGHT = { bunching: 3, unevenness: 2, teacherGaps: 1 } as const;

/** What a comfortable week looks like. A course is one subject in one class, whoever teaches it. */
export type ComfortTargets = {
  /** By requirement; `NONE` for a common course, which belongs to a course in every class. */
  courseOf: number[];
  /** By requirement, for common courses only: its course in each class. */
  commonCourses: Map<number, number[]>;
  /** By course. */
  courseClass: number[];
  courseSubject: number[];
  /** By course: lessons on one day beyond this many are bunching. */
  fairShare: number[];
  /** By class: the length of its longest day when its days are as level as the week allows. */
  level: number[];
};

const levelFor = ({ dayLength, count }: Slots, hours: number, periodsPerDay: number): number => {
  if (hours > count) return periodsPerDay;
  let level = 0;
  for (let room = 0; room < hours; level++) {
    for (let day = 0; day < dayLength.length; day++) if (dayLength[day]! > level) room++;
  }
  return level;
};

/** How far a day with this many lessons is from level. */
export const unevennessOfDay = (lessons: number, level: number, dayLength: number): number =>
  Math.max(0, lessons - level, Math.min(dayLength, level - 1) - lessons);

export const comfortTargets = cachedByIdentity((school: NumberedSchool): ComfortTargets => {
  const { data, slots, subjectOf, hoursOf, commonRequirements } = school;
  const courseOf = filled(hoursOf.length, NONE);
  const commonCourses = new Map(commonRequirements.map((requirement): [number, number[]] => [requirement, []]));
  const courseClass: number[] = [];
  const courseSubject: number[] = [];
  const courseHours: number[] = [];
  const latestCourseOfSubject = filled(data.subjects.length, NONE);

  school.requirementsOfClass.forEach((own, schoolClass) => {
    const firstCourse = courseHours.length;
    const requirements = own.concat(commonRequirements);
    for (let i = 0; i < requirements.length; i++) {
      const requirement = requirements[i]!;
      const subject = subjectOf[requirement]!;
      let course = latestCourseOfSubject[subject]!;
      if (course < firstCourse) {
        course = latestCourseOfSubject[subject] = courseHours.length;
        courseClass[course] = schoolClass;
        courseSubject[course] = subject;
        courseHours[course] = 0;
      }
      courseHours[course]! += hoursOf[requirement]!;
      if (i < own.length) courseOf[requirement] = course;
      else commonCourses.get(requirement)!.push(course);
    }
  });

  return {
    courseOf,
    commonCourses,
    courseClass,
    courseSubject,
    fairShare: courseHours.map((hours) => Math.ceil(hours / slots.dayCount)),
    level: school.classHours.map((hours) => levelFor(slots, hours, data.school.periodsPerDay)),
  };
});
