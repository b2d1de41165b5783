import { stampAfter, type SyncedType } from '@school-timetable/api';
import { cachedByIdentity } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { DeviceData, Entries, Entry, Fields, SchoolCopy } from '../../repositories/deviceData';

export type TypedEntry = { type: SyncedType; entry: Entry };

/** What the user did to one record. A `record` of null deletes it. */
export type Edit = { type: SyncedType; id: string; record: Fields | null };

const liveRecordsOf = cachedByIdentity((entries: Entries) => {
  const records: Fields[] = [];
  entries.forEach(({ record }) => record && records.push(record));
  return records;
});

export const liveRecords = <Type extends SyncedType>(copy: SchoolCopy, type: Type): readonly Fields<Type>[] =>
  liveRecordsOf(copy.entries[type] as Entries) as Fields<Type>[];

export const liveRecord = <Type extends SyncedType>(copy: SchoolCopy, type: Type, id: string): Fields<Type> | null =>
  (copy.entries[type] as Entries<Type>).get(id)?.record ?? null;

export const schoolOf = (copy: SchoolCopy): Fields<'school'> | null => liveRecord(copy, 'school', copy.id);

export const withEntries = (copy: SchoolCopy, changed: readonly TypedEntry[]): SchoolCopy => {
  const maps: Partial<Record<SyncedType, Map<string, Entry>>> = {};
  for (const { type, entry } of changed) {
    if (copy.entries[type].get(entry.id) === entry) continue;
    (maps[type] ??= new Map<string, Entry>(copy.entries[type])).set(entry.id, entry);
  }
  if (Object.keys(maps).length === 0) return copy;
  return { ...copy, entries: { ...copy.entries, ...maps } as SchoolCopy['entries'] };
};

/** Stamps and queues each edit that changes something, or whose record the server has refused. */
export const withEdits = (copy: SchoolCopy, edits: readonly Edit[], now: number): SchoolCopy =>
  withEntries(
    copy,
    edits.flatMap(({ type, id, record }) => {
      const replaced: Entry | undefined = copy.entries[type].get(id);
      if (!replaced?.refusal && isEqual(replaced?.record ?? null, record)) return [];
      const entry: Entry = { id, updatedAt: stampAfter(replaced?.updatedAt, now), record, queued: true };
      if (replaced?.lost) entry.lost = replaced.lost;
      if (type === 'version' && !record) entry.unlockedAt = liveRecord(copy, 'version', id)?.unlockedAt ?? null;
      return [{ type, entry }];
    }),
  );

/** A `copy` of null takes the school off the device. */
export const withSchool = (data: DeviceData, id: string, copy: SchoolCopy | null): DeviceData => {
  if ((data.schools.get(id) ?? null) === copy) return data;
  const schools = new Map(data.schools);
  if (copy) schools.set(id, copy);
  else schools.delete(id);
  return { ...data, schools };
};
