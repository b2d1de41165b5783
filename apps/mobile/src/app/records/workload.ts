import {
  cachedByIdentity,
  compile,
  countAll,
  type Holder,
  type SchoolClass,
  type SchoolData,
} from '@school-timetable/timetable';

export type Load = { hours: number; limit: number };

const NO_LOAD: Load = { hours: 0, limit: 0 };

const holderOf = (data: SchoolData, type: 'class' | 'teacher', id: string): Holder | undefined =>
  compile(data).holderById[type].get(id);

/** A class's hours against its open periods, as the pre-check counts them. */
export const classLoad = (data: SchoolData, id: string): Load => {
  const holder = holderOf(data, 'class', id);
  return holder ? { hours: holder.hours, limit: countAll(holder.open) } : NO_LOAD;
};

/** A teacher's hours against their weekly maximum. */
export const teacherLoad = (data: SchoolData, id: string): Load => {
  const holder = holderOf(data, 'teacher', id);
  return holder ? { hours: holder.hours, limit: holder.maxWeeklyHours } : NO_LOAD;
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
