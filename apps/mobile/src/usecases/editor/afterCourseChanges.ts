import {
  cachedByIdentity,
  canRedo,
  canUndo,
  type Editable,
  type History,
  type Lesson,
} from '@school-timetable/timetable';

import { type CoursesAndTeachers, followCourses } from '../records/followCourses';

/** A version's lessons follow their courses. Those in the history have to as well, for it to lead on. */
export const afterCourseChanges = (history: History, version: Editable, school: CoursesAndTeachers): History => {
  const latest = history.done.at(-1)?.after ?? history.undone.at(-1)?.before;
  if (!latest || canUndo(history, version) || canRedo(history, version)) return history;
  const followed = cachedByIdentity((lessons: readonly Lesson[]) => followCourses(lessons, school));
  if (followed(latest.lessons) === latest.lessons) return history;

  const inStep = (steps: History['done']): History['done'] =>
    steps.map(({ before, after }) => ({
      before: { ...before, lessons: followed(before.lessons) },
      after: { ...after, lessons: followed(after.lessons) },
    }));
  return { done: inStep(history.done), undone: inStep(history.undone) };
};
