import {
  cachedByIdentity,
  groupTogether,
  type Requirement,
  type SchoolClass,
  type SchoolData,
  usableCells,
} from '@school-timetable/timetable';

import { findById } from './findById';
import { includesCell } from './toggleCells';

export type Load = { hours: number; limit: number };

/** The class of the courses that none attends. */
export const NO_CLASS = '';

const count = (hours: Map<string, number>, id: string, { weeklyHours }: Requirement): Map<string, number> =>
  hours.set(id, (hours.get(id) ?? 0) + weeklyHours);

/** Lists need these after every save, and compiling the school for them would take several times as long. */
const indexOf = cachedByIdentity((courses: readonly Requirement[]) => {
  const common: Requirement[] = [];
  const byClass = new Map<string, Requirement[]>();
  const teacherHours = new Map<string, number>();
  const list = (classId: string, course: Requirement): void => {
    const listed = byClass.get(classId);
    if (!listed) byClass.set(classId, [course]);
    else if (listed[listed.length - 1] !== course) listed.push(course);
  };

  for (const course of courses) {
    const { classId, sharedWith, teacherId, coTeacherIds } = course;
    if (course.isCommon) common.push(course);
    else {
      list(classId ?? sharedWith?.[0] ?? NO_CLASS, course);
      sharedWith?.forEach((id) => list(id, course));
    }
    if (teacherId) count(teacherHours, teacherId, course);
    coTeacherIds?.forEach(
      (id, i) => id !== teacherId && coTeacherIds.indexOf(id) === i && count(teacherHours, id, course),
    );
  }
  // A class's hours are counted when they are first asked for.
  return { common, byClass, teacherHours, classHours: new Map<string, number>() };
});

export const coursesOfClass = (data: SchoolData, id: string): readonly Requirement[] => {
  const { common, byClass } = indexOf(data.requirements);
  return [...(id === NO_CLASS ? [] : common), ...(byClass.get(id) ?? [])];
};

/** Those that run together count once. */
export const hoursOf = (courses: readonly Requirement[]): number =>
  groupTogether(courses).reduce((sum, set) => sum + set[0]!.weeklyHours, 0);

const usableIn = cachedByIdentity(usableCells);

/** A class's hours against its open periods, as the pre-check counts them. */
export const classLoad = (data: SchoolData, id: string): Load => {
  const known = indexOf(data.requirements).classHours;
  if (!known.has(id)) known.set(id, hoursOf(coursesOfClass(data, id)));
  const usable = usableIn(data.school);
  const closed = findById(data.classes, id)?.unavailable;
  const open = closed ? usable.filter((cell) => !includesCell(closed, cell)) : usable;
  return { hours: known.get(id)!, limit: open.length };
};

/** A teacher's hours against their weekly maximum. */
export const teacherLoad = (data: SchoolData, id: string): Load => ({
  hours: indexOf(data.requirements).teacherHours.get(id) ?? 0,
  limit: findById(data.teachers, id)?.maxWeeklyHours ?? 0,
});

const hoursBySubject = cachedByIdentity((courses: readonly Requirement[]) =>
  courses.reduce((hours, course) => count(hours, course.subjectId, course), new Map<string, number>()),
);

export const subjectHours = (data: SchoolData, id: string): number => hoursBySubject(data.requirements).get(id) ?? 0;

/** The classes that have more than the common courses. */
export const classesToCopy = (data: SchoolData): SchoolClass[] =>
  data.classes.filter(({ id }) => indexOf(data.requirements).byClass.has(id));
