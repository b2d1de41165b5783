import type { RecordType, Requirement } from '@school-timetable/timetable';

import type { Fields } from '../../repositories/deviceData';

/** With `opened`, the record that the change started from, only the fields that differ from it are saved. */
export type RecordToSave = {
  [Type in RecordType]: { type: Type; record: Fields<Type>; opened?: Fields<Type> };
}[RecordType];

export type RecordChange = RecordToSave | { type: RecordType; id: string; record: null };

/** A `record` of null deletes the course. */
export const courseChange = (opened: Requirement, record: Requirement | null): RecordChange =>
  record ? { type: 'requirement', record, opened } : { type: 'requirement', id: opened.id, record };
