import type { Requirement } from '@school-timetable/timetable';

/** Courses in the order of the records that `field` points at. Any that point at none come first. */
export const inOrderOf = (
  records: readonly { id: string }[],
  field: 'classId' | 'subjectId',
  courses: readonly Requirement[],
): Requirement[] => {
  const places = new Map<string | null, number>(records.map(({ id }, place) => [id, place]));
  return [...courses].sort((a, b) => (places.get(a[field]) ?? -1) - (places.get(b[field]) ?? -1));
};
