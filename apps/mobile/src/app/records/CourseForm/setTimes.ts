import {
  type Cell,
  cellKind,
  classIdsOf,
  type FixedTime,
  lengthOf,
  lengthsOf,
  type Requirement,
  type SchoolData,
  teacherIdsOf,
} from '@school-timetable/timetable';

import { findById } from '../findById';
import { includesCell } from '../toggleCells';

export const cellsOf = (time: FixedTime): Cell[] =>
  Array.from({ length: lengthOf(time) }, (_, i) => ({ day: time.day, period: time.period + i }));

/** The lengths of the lessons that have no time yet, longest first. */
export const lengthsLeft = (course: Requirement, fixed: readonly FixedTime[]): number[] => {
  const left = lengthsOf(course);
  for (const length of fixed.map(lengthOf)) if (left.includes(length)) left.splice(left.indexOf(length), 1);
  return left;
};

type Unavailable = { name?: string; unavailable?: Cell[] };

/** All whose unavailable cells bind these courses. The courses themselves have no name. */
export const boundBy = (data: SchoolData, courses: readonly Requirement[]): Unavailable[] =>
  courses
    .flatMap((course): (Unavailable | undefined)[] => [
      ...classIdsOf(course, data.classes).map((id) => findById(data.classes, id)),
      ...teacherIdsOf(course).map((id) => findById(data.teachers, id)),
      findById(data.subjects, course.subjectId),
      findById(data.rooms, course.roomId),
      course,
    ])
    .filter((record): record is Unavailable => !!record?.unavailable?.length);

export const whoIsAway = (records: readonly Unavailable[], cells: readonly Cell[]): Unavailable | undefined =>
  records.find(({ unavailable }) => cells.some((cell) => includesCell(unavailable!, cell)));

/** Whether the lesson stays within a stretch of the day, and clear of the other set times. */
export const fits = ({ school }: SchoolData, time: FixedTime, others: readonly FixedTime[]): boolean => {
  const taken = others.flatMap(cellsOf);
  return cellsOf(time).every(
    (cell, i) =>
      cellKind(school, cell) === 'usable' &&
      !includesCell(taken, cell) &&
      !(i > 0 && school.breaksAfter?.includes(cell.period - 1)),
  );
};
