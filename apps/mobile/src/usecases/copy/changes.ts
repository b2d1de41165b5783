import type { SyncedType } from '@school-timetable/api';
import type { TimetableVersion } from '@school-timetable/timetable';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { failure } from '../../repositories/problem';
import { type Edit, entryOf, liveRecord } from './entries';
import { editOfStep } from './lostWork';
import { differingParts, EXISTENCE, withParts } from './parts';
import { validFields } from './validation';
import { packRemembering } from './versions';

type Given<Type extends SyncedType> = Type extends 'version' ? TimetableVersion : Fields<Type>;

type Saving<Type extends SyncedType> = {
  type: Type;
  /** A new record, or the fields to set in one that exists. The school's needs no `id`. */
  record: Partial<Given<Type>> & (Type extends 'school' ? unknown : { id: string });
  /** The record as its form opened it. Only the fields and cells that differ from this are saved. */
  from?: Partial<Given<Type>>;
};

export type RecordChange =
  | { [Type in SyncedType]: Saving<Type> }[SyncedType]
  | { type: Exclude<SyncedType, 'school'>; id: string; record: null };

const asStored = (given: object = {}): object =>
  'lessons' in given && Array.isArray(given.lessons) ? { ...given, lessons: packRemembering(given.lessons) } : given;

const editOf = (copy: SchoolCopy, change: RecordChange): Edit => {
  const { type } = change;
  const id = change.record === null ? change.id : type === 'school' ? copy.id : change.record.id!;
  const current = liveRecord(copy, type, id);
  if (current && 'status' in current && current.status === 'locked') throw failure({ kind: 'locked' });
  if (change.record === null) return { type, id, record: null };

  const opened = { ...current, ...asStored(change.from), id } as Fields;
  const saved = validFields(type, copy.id, { ...opened, ...asStored(change.record), id });
  if (!current) return { type, id, record: saved };
  // Checking a record drops the fields that this release doesn't know, so both sides of the comparison are checked.
  const parts = differingParts(type, validFields(type, copy.id, opened), saved);
  const record = withParts(type, current, saved, parts);
  if (change.from) validFields(type, copy.id, record);
  return { type, id, record, unseen: differingParts(type, opened, current) };
};

/** What the changes make of the records as they are now. One that was deleted meanwhile comes back, with all it took. */
export const editsOf = (copy: SchoolCopy, changes: readonly RecordChange[]): Edit[] => {
  const edits = changes.map((change) => editOf(copy, change));
  const returning = new Set(
    edits.flatMap(({ type, id, record }) => (record && entryOf(copy, type, id)?.record === null ? [id] : [])),
  );
  if (returning.size === 0) return edits;
  const withThem = (copy.taken ?? [])
    .filter((steps) => steps.some(({ id, parts }) => returning.has(id) && parts.includes(EXISTENCE)))
    .flatMap((steps) => steps.flatMap((step) => editOfStep(copy, step) ?? []));
  const byId = new Map([...withThem, ...edits].map((edit) => [edit.id, edit]));
  return [...byId.values()].map((edit) => ({ ...edit, unseen: [EXISTENCE, ...(edit.unseen ?? [])] }));
};
