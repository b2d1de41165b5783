import {
  type Cell,
  cellKind,
  classIdsOf,
  type FixedTime,
  fixedTimesOf,
  groupTogether,
  lengthOf,
  lengthsOf,
  type Requirement,
  type SchoolData,
  teacherIdsOf,
} from '@school-timetable/timetable';

import { attends, sharesTeacherOrRoom } from '../../../usecases/records/courses';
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

/** With `isSet`, the name is the subject of another course, and the cells are its set times. */
type Unavailable = { name?: string; unavailable?: Cell[]; isSet?: boolean };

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

/** The other courses whose set times hold a class, a teacher or the room of these. */
export const setBefore = (data: SchoolData, courses: readonly Requirement[]): Unavailable[] => {
  const meets = (other: Requirement): boolean =>
    courses.some(
      (course) =>
        sharesTeacherOrRoom(course, other) || classIdsOf(course, data.classes).some((id) => attends(other, id)),
    );
  const others = data.requirements.filter(({ id }) => !findById(courses, id));
  return groupTogether(others.filter(({ fixed, togetherId }) => fixed?.length || togetherId))
    .filter((set) => set.some(({ fixed }) => fixed?.length) && set.some(meets))
    .map((set) => ({
      name: findById(data.subjects, set[0]!.subjectId)?.name,
      unavailable: fixedTimesOf(set).flatMap(cellsOf),
      isSet: true,
    }));
};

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
