import { asPacked, type SyncedType, type WrittenRecord } from '@school-timetable/api';

import { invalid } from '../refusal';
import type { Row } from './recordTable';

/** An id that a record points at. It has no `type` among a version's lessons, which are only kept to their school. */
export type Reference = { id: string; field: string; type?: SyncedType };

const POINTING_FIELDS: Record<string, SyncedType> = {
  activeVersionId: 'version',
  classId: 'class',
  subjectId: 'subject',
  teacherId: 'teacher',
  roomId: 'room',
};

/** What a record points at, besides its school. */
export const referencesOf = (record: WrittenRecord): Reference[] => {
  if ('lessons' in record) {
    return [
      ...asPacked(record.lessons).ids.map((id) => ({ id, field: 'lessons' })),
      ...record.report.unplaced.map(({ requirementId: id }) => ({ id, field: 'report.unplaced' })),
    ];
  }
  return Object.entries(record).flatMap(([field, id]) => {
    const type = POINTING_FIELDS[field];
    return type && typeof id === 'string' ? [{ id, field, type }] : [];
  });
};

/** A reference with no row passes, since its record may still be on its way. */
export const checkReferences = (
  references: Reference[],
  rows: Row[],
  home: { userId: string; schoolId: string },
): void => {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const { id, field, type } of references) {
    const row = rowsById.get(id);
    if (!row) continue;
    if (row.userId !== home.userId || (row.schoolId ?? home.schoolId) !== home.schoolId) {
      throw invalid(field, 'points at a record of another school');
    }
    if (type && row.type !== type) throw invalid(field, `must be the id of a ${type}, not of a ${row.type}`);
  }
};
