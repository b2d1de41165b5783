import type { Requirement } from '@school-timetable/timetable';

type Copy = { type: 'requirement'; record: Requirement };

/** One class's own courses, as new records for another. Common courses need no copy. */
export const copyCurriculum = (
  requirements: readonly Requirement[],
  { from, to, newId }: { from: string; to: string; newId: () => string },
): Copy[] =>
  requirements
    .filter((requirement) => requirement.classId === from)
    .map((requirement) => ({ type: 'requirement', record: { ...requirement, id: newId(), classId: to } }));
