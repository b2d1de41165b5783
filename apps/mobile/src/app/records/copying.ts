import { type Requirement, type SchoolData, teacherIdsOf } from '@school-timetable/timetable';

import type { RecordChange } from '../../usecases/copy/changes';
import { copyCurriculum, coursesToCopy } from '../../usecases/records/copyCurriculum';
import { nameFault, type Picked, startNaming, twoPlacesFault } from './naming';

/** By the id of the teacher who is replaced. One who is left out stays. */
export type Successors = Record<string, Picked>;

export type CopyTarget = { id: string; successors?: Successors };

/** The teachers of these courses, those with the most hours first. */
export const teachersOf = (courses: readonly Requirement[]): string[] => {
  const hours = new Map<string, number>();
  for (const course of courses) {
    for (const id of teacherIdsOf(course)) hours.set(id, (hours.get(id) ?? 0) + course.weeklyHours);
  }
  return [...hours.keys()].sort((a, b) => hours.get(b)! - hours.get(a)!);
};

export type Copying = {
  /** The new teachers, then the courses. */
  changes: RecordChange[];
  /** Why it cannot be saved, by the id of the class. A new teacher's name is faulted beside its own field. */
  faults: Map<string, { message?: string }>;
};

/** The curriculum of the class `from` in each of the `targets`. */
export const planCopies = (data: SchoolData, from: string, targets: CopyTarget[], newId: () => string): Copying => {
  const naming = startNaming(data, newId);
  const faults: Copying['faults'] = new Map();
  const courses = targets.flatMap(({ id: to, successors = {} }) => {
    // Choices made for another class's curriculum may be left over.
    const replaced = teachersOf(coursesToCopy(data.requirements, from, to)).filter((id) => successors[id]);
    if (replaced.some((id) => nameFault(successors[id]!))) {
      faults.set(to, {});
      return [];
    }
    const ids = new Map(replaced.map((id) => [id, naming.teacherId(successors[id]!)]));
    const copies = copyCurriculum(data.requirements, { from, to, successors: ids, newId });
    const message = twoPlacesFault(data, copies, naming);
    if (message) faults.set(to, { message });
    return copies;
  });
  return { changes: [...naming.added, ...courses.map((record) => ({ type: 'requirement' as const, record }))], faults };
};
