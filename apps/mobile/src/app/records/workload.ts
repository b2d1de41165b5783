import {
  cachedByIdentity,
  compile,
  countAll,
  type Holder,
  type SchoolClass,
  type SchoolData,
} from '@school-timetable/timetable';

import { findById } from './findById';

export type Load = { hours: number; limit: number };

const NO_LOAD: Load = { hours: 0, limit: 0 };

/** A class's hours against its open periods, as the pre-check counts them. */
export const classLoad = (data: SchoolData, id: string): Load => {
  const holder = compile(data).holderById.class.get(id);
  return holder ? { hours: holder.hours, limit: countAll(holder.open) } : NO_LOAD;
};

/** A teacher's hours follow from the courses alone, so no other change compiles the school for them. */
const teachersByCourses = new WeakMap<SchoolData['requirements'], Map<string, Holder>>();

/** A teacher's hours against their weekly maximum. */
export const teacherLoad = (data: SchoolData, id: string): Load => {
  const teachers = teachersByCourses.get(data.requirements) ?? compile(data).holderById.teacher;
  teachersByCourses.set(data.requirements, teachers);
  return { hours: teachers.get(id)?.hours ?? 0, limit: findById(data.teachers, id)?.maxWeeklyHours ?? 0 };
};

const hoursBySubject = cachedByIdentity((courses: SchoolData['requirements']) => {
  const hours = new Map<string, number>();
  for (const { subjectId, weeklyHours } of courses) hours.set(subjectId, (hours.get(subjectId) ?? 0) + weeklyHours);
  return hours;
});

export const subjectHours = (data: SchoolData, id: string): number => hoursBySubject(data.requirements).get(id) ?? 0;

/** The classes that have more than the common courses. */
export const classesToCopy = (data: SchoolData): SchoolClass[] => {
  const { classes } = compile(data);
  return data.classes.filter((_, i) =>
    classes[i]!.bundles.some(({ courses }) => courses.some(({ record }) => !record.isCommon)),
  );
};
