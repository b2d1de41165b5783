import { SYNCED_TYPES, type SyncedType } from '@school-timetable/api';
import { cachedByIdentity } from '@school-timetable/timetable';

import {
  bucketOf,
  type DeviceData,
  type Entries,
  type Entry,
  type Fields,
  type SchoolCopy,
  type TypedEntry,
} from '../../repositories/deviceData';

/** What the user did to one record. A `record` of null deletes it. */
export type Edit = {
  type: SyncedType;
  id: string;
  record: Fields | null;
  /** Parts that changed after the user last saw the record. If the edit sets one, the device that changed it is told. */
  unseen?: readonly string[];
};

/** Lists what `pick` makes of the entries. After an edit, only the entries of one bucket are looked at again. */
export const pickedFromEntries = <Item>(
  pick: (entry: Entry) => Item | null | false | undefined,
): ((entries: Entries) => Item[]) => {
  const inBucket = cachedByIdentity(
    (bucket: ReadonlyMap<string, Entry>) => [...bucket.values()].map(pick).filter(Boolean) as Item[],
  );
  return cachedByIdentity((entries: Entries) => ([] as Item[]).concat(...[...entries.values()].map(inBucket)));
};

const allOf = pickedFromEntries((entry) => entry);
const liveRecordsOf = pickedFromEntries(({ record }) => record);

export const allEntries = (copy: SchoolCopy): TypedEntry[] =>
  SYNCED_TYPES.flatMap((type) => allOf(copy.entries[type]).map((entry) => ({ type, entry })));

export const entryOf = <Type extends SyncedType>(copy: SchoolCopy, type: Type, id: string): Entry<Type> | undefined =>
  (copy.entries[type] as Entries<Type>).get(bucketOf(type, id))?.get(id);

export const liveRecords = <Type extends SyncedType>(copy: SchoolCopy, type: Type): readonly Fields<Type>[] =>
  liveRecordsOf(copy.entries[type] as Entries) as Fields<Type>[];

export const liveRecord = <Type extends SyncedType>(copy: SchoolCopy, type: Type, id: string): Fields<Type> | null =>
  entryOf(copy, type, id)?.record ?? null;

export const schoolOf = (copy: SchoolCopy): Fields<'school'> | null => liveRecord(copy, 'school', copy.id);

/** The records of a type that only `before` has in that very state, and those that only `after` has. */
export const changedRecords = (before: Entries, after: Entries): { gone: Fields[]; come: Fields[] } => {
  const onlyIn = (one: Entries, other: Entries): Fields[] =>
    [...one].flatMap(([key, bucket]) => {
      const counterpart = other.get(key);
      if (bucket === counterpart) return [];
      return [...bucket.values()].flatMap(({ id, record }) =>
        record && record !== counterpart?.get(id)?.record ? [record] : [],
      );
    });
  return { gone: onlyIn(before, after), come: onlyIn(after, before) };
};

export const withEntries = (copy: SchoolCopy, changed: readonly TypedEntry[]): SchoolCopy => {
  const types: Partial<Record<SyncedType, Map<string, ReadonlyMap<string, Entry>>>> = {};
  for (const { type, entry } of changed) {
    const key = bucketOf(type, entry.id);
    const held: ReadonlyMap<string, Entry> | undefined = copy.entries[type].get(key);
    if (held?.get(entry.id) === entry && !types[type]) continue;
    const buckets = (types[type] ??= new Map<string, ReadonlyMap<string, Entry>>(copy.entries[type]));
    const bucket = buckets.get(key);
    if (bucket?.get(entry.id) === entry) continue;
    if (bucket === held) buckets.set(key, new Map(held));
    (buckets.get(key) as Map<string, Entry>).set(entry.id, entry);
  }
  if (Object.keys(types).length === 0) return copy;
  return { ...copy, entries: { ...copy.entries, ...types } as SchoolCopy['entries'] };
};

/** Rewrites every entry, and those that unsent deletions keep in order to be taken back. */
export const mapEntries = (copy: SchoolCopy, rewrite: (entry: Entry) => Entry): SchoolCopy => {
  const rewriteAll = (entries: readonly TypedEntry[]): TypedEntry[] =>
    entries.map(({ type, entry }) => ({ type, entry: rewrite(entry) }));
  const rewritten = withEntries(copy, rewriteAll(allEntries(copy)));
  if (copy.deletions.length === 0) return rewritten;
  return { ...rewritten, deletions: copy.deletions.map(({ at, before }) => ({ at, before: rewriteAll(before) })) };
};

/** A `copy` of null takes the school off the device. */
export const withSchool = (data: DeviceData, id: string, copy: SchoolCopy | null): DeviceData => {
  if ((data.schools.get(id) ?? null) === copy) return data;
  const schools = new Map(data.schools);
  if (copy) schools.set(id, copy);
  else schools.delete(id);
  return { ...data, schools };
};

export const mapSchools = (data: DeviceData, change: (copy: SchoolCopy) => SchoolCopy): DeviceData =>
  [...data.schools.values()].reduce((changed, copy) => withSchool(changed, copy.id, change(copy)), data);
