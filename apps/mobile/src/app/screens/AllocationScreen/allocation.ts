import { groupBy, type Requirement, type SchoolData } from '@school-timetable/timetable';

import { coursesOfClass } from '../../records/workload';

export const COLUMN_WIDTH = 76;
export const ROW_HEIGHT = 52;

/** A row's courses, by their subject's id. */
export const coursesInRow = (data: SchoolData, classId: string): Map<string, Requirement[]> =>
  groupBy(coursesOfClass(data, classId), ({ subjectId }) => subjectId);

/** The place of the first item to draw, and those items: `count` in sight from `first` on, and `beyond` more each way. */
export const placesInSight = <Item>(
  items: readonly Item[],
  first: number,
  count: number,
  beyond: number,
): [number, Item[]] => {
  const from = Math.max(0, first - beyond);
  return [from, items.slice(from, Math.max(0, first) + Math.ceil(count) + beyond)];
};
