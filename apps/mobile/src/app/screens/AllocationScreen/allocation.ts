import { groupBy, type Requirement, type SchoolData } from '@school-timetable/timetable';

import { coursesOfClass } from '../../records/workload';

export const COLUMN_WIDTH = 76;
export const ROW_HEIGHT = 52;

/** A row's courses, by their subject's id. */
export const coursesInRow = (data: SchoolData, classId: string): Map<string, Requirement[]> =>
  groupBy(coursesOfClass(data, classId), ({ subjectId }) => subjectId);

/** The places, of `count` that are each `size` long, that a window from place `first` on shows, and one more each way. */
export const placesInSight = (first: number, window: number, size: number, count: number): number[] => {
  const from = Math.max(0, first - 1);
  const to = Math.min(count, first + Math.ceil(window / size) + 1);
  return Array.from({ length: Math.max(0, to - from) }, (_, i) => from + i);
};
