import type { Lesson } from '../entities/version';
import type { NumberedSchool } from '../numbering/numberSchool';
import { NONE, slotAt } from '../numbering/slots';
import { inspect } from '../rules';
import type { FixedLesson } from './plan';

/** What there is to place, once pinned lessons and hours that no timetable could hold are taken off. */
export type Workload = {
  pinned: FixedLesson[];
  /** By requirement. */
  hours: number[];
  /** By class, pinned lessons included. */
  classHours: number[];
};

const legalPins = (school: NumberedSchool, lessons: readonly Lesson[]): FixedLesson[] => {
  if (lessons.length === 0) return [];
  const uncounted = new Set(inspect(school.data, lessons).uncounted);
  const hoursAllowed = school.data.teachers.map(({ maxWeeklyHours }) => maxWeeklyHours);
  return lessons
    .filter((lesson, i) => !uncounted.has(i) && hoursAllowed[school.teacherNumber.get(lesson.teacherId)!]!-- > 0)
    .map((lesson) => ({
      requirement: school.requirementNumber.get(lesson.requirementId)!,
      slot: slotAt(school.slots, lesson),
      room: lesson.roomId === null ? NONE : school.roomNumber.get(lesson.roomId)!,
      pinned: lesson,
    }));
};

export const leaveOut = (school: NumberedSchool, classHours: number[], requirement: number, hours: number): void => {
  const own = school.classOf[requirement]!;
  if (own !== NONE) classHours[own]! -= hours;
  else for (let schoolClass = 0; schoolClass < classHours.length; schoolClass++) classHours[schoolClass]! -= hours;
};

export const measureWorkload = (school: NumberedSchool, pinnedLessons: readonly Lesson[]): Workload => {
  const { teacherOf, roomChoices } = school;
  const pinned = legalPins(school, pinnedLessons);
  const hours = school.hoursOf.slice();
  const classHours = school.classHours.slice();
  const allowance = school.data.teachers.map(({ maxWeeklyHours }) => maxWeeklyHours);
  for (const { requirement } of pinned) {
    hours[requirement]!--;
    allowance[teacherOf[requirement]!]!--;
  }
  for (let requirement = 0; requirement < hours.length; requirement++) {
    const teacher = teacherOf[requirement]!;
    const wanted = hours[requirement]!;
    const allowed = roomChoices[requirement]?.length === 0 ? 0 : allowance[teacher]!;
    if (wanted > allowed) {
      leaveOut(school, classHours, requirement, wanted - allowed);
      hours[requirement] = allowed;
    }
    allowance[teacher]! -= hours[requirement]!;
  }
  return { pinned, hours, classHours };
};
