import { asPacked, type WrittenRecord } from '@school-timetable/api';

const POINTING_FIELDS = ['activeVersionId', 'classId', 'subjectId', 'teacherId', 'roomId'];

/** Each id that a record points at, besides its school, with the field that holds it. */
export const referencesOf = (record: WrittenRecord): Map<string, string> => {
  const references = new Map<string, string>();
  for (const [field, id] of Object.entries(record)) {
    if (POINTING_FIELDS.includes(field) && typeof id === 'string') references.set(id, field);
  }
  if ('lessons' in record) {
    for (const id of asPacked(record.lessons).ids) references.set(id, 'lessons');
    for (const { requirementId } of record.report.unplaced) references.set(requirementId, 'report.unplaced');
  }
  return references;
};
