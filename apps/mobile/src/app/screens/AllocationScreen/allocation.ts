import { compile, type Requirement, type SchoolData } from '@school-timetable/timetable';

/** The row of the courses that no class attends. */
export const NO_CLASS = { id: '', name: '' };

export const COLUMN_WIDTH = 76;
export const ROW_HEIGHT = 52;

/** A row's courses, by their subject's id. */
export const coursesInRow = (data: SchoolData, classId: string): Map<string, Requirement[]> => {
  const { holderById, courses } = compile(data);
  const holder = holderById.class.get(classId);
  const attended = holder
    ? holder.bundles.flatMap((bundle) => bundle.courses).filter(({ classes }) => classes.includes(holder))
    : courses.filter(({ classes, record }) => classes.length === 0 && !record.isCommon);
  const bySubject = new Map<string, Requirement[]>();
  for (const { record } of attended)
    bySubject.set(record.subjectId, [...(bySubject.get(record.subjectId) ?? []), record]);
  return bySubject;
};

/** The places, of `count` that are each `size` long, that a window from place `first` on shows, and one more each way. */
export const placesInSight = (first: number, window: number, size: number, count: number): number[] => {
  const from = Math.max(0, first - 1);
  const to = Math.min(count, first + Math.ceil(window / size) + 1);
  return Array.from({ length: Math.max(0, to - from) }, (_, i) => from + i);
};
