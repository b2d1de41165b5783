import { asPacked, type SyncedType, type WrittenRecord } from '@school-timetable/api';
import { referencesOf as referencesOfCourse } from '@school-timetable/timetable';

import { invalid } from '../refusal';
import type { Home } from './recordTable';

/** An id that a record points at. It has no `type` among a version's lessons, which are only kept to their school. */
export type Reference = { id: string; field: string; type?: SyncedType };

/** What a record points at, besides its school. A version's snapshot holds its own records, and points at none. */
export const referencesOf = (type: SyncedType, record: WrittenRecord): Reference[] => {
  if (type === 'requirement') return referencesOfCourse(record as WrittenRecord<'requirement'>);
  if (type === 'school') {
    const { activeVersionId: id } = record as WrittenRecord<'school'>;
    return id ? [{ id, field: 'activeVersionId', type: 'version' }] : [];
  }
  if (type !== 'version') return [];
  const { lessons, report } = record as WrittenRecord<'version'>;
  return [
    ...asPacked(lessons).ids.map((id) => ({ id, field: 'lessons' })),
    ...report.unplaced.map(({ requirementId: id }) => ({ id, field: 'report.unplaced' })),
  ];
};

/** A reference with no row passes, since its record may still be on its way. */
export const checkReferences = (
  references: Reference[],
  homeOf: (id: string) => Home | undefined,
  own: Pick<Home, 'userId' | 'schoolId'>,
): void => {
  for (const { id, field, type } of references) {
    const home = homeOf(id);
    if (!home) continue;
    if (home.userId !== own.userId || (home.schoolId ?? own.schoolId) !== own.schoolId) {
      throw invalid(field, 'points at a record of another school');
    }
    if (type && home.type !== type) throw invalid(field, `must be the id of a ${type}, not of a ${home.type}`);
  }
};
