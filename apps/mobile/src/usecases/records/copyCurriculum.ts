import { groupTogether, type Requirement } from '@school-timetable/timetable';

import { attends, handedOver, withClasses } from './courses';

/** The courses of the class `from` in the subjects that `to` lacks. A class that is yet to be made has no id. */
export const coursesToCopy = (courses: readonly Requirement[], from: string, to = ''): Requirement[] => {
  const had = new Set(courses.filter((course) => attends(course, to)).map(({ subjectId }) => subjectId));
  return courses.filter((course) => attends(course, from) && !had.has(course.subjectId));
};

type Copying = { from: string; to: string; successors: ReadonlyMap<string, string>; newId: () => string };

/** The copies are the class's own. Set times stay behind, since a teacher or a room cannot be in two places. */
export const copyCurriculum = (
  courses: readonly Requirement[],
  { from, to, successors, newId }: Copying,
): Requirement[] =>
  groupTogether(coursesToCopy(courses, from, to)).flatMap((set) => {
    const togetherId = set.length > 1 ? newId() : null;
    return set.map((course) => ({
      ...handedOver(withClasses(course, [to]), successors),
      id: newId(),
      togetherId,
      fixed: [],
    }));
  });
