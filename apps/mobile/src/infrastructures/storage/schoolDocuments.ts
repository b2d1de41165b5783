import { SYNCED_TYPES, type SyncedType } from '@school-timetable/api';

import { emptySchoolCopy, type Entries, type Entry, type SchoolCopy } from '../../repositories/deviceData';

/** What a school stores beside its entries, a document each. */
const NOTES = ['cursor', 'deletions', 'lost'] as const;
type Note = (typeof NOTES)[number];

const isNote = (kind: string | undefined): kind is Note => NOTES.includes(kind as Note);

export const cursorPath = (schoolId: string): string => `${schoolId}/cursor`;

/**
 * The documents to write, by their path under the account, to get from one copy of a school to the other. A bucket is
 * one document, since a key for each record would be slow to open and one for all of them slow to save.
 */
export const changedSchoolDocuments = (
  id: string,
  before = emptySchoolCopy(id),
  after = emptySchoolCopy(id),
): [string, unknown][] => {
  const buckets = SYNCED_TYPES.flatMap((type) => {
    const [old, next]: Entries[] = [before.entries[type], after.entries[type]];
    return [...new Set([...old!.keys(), ...next!.keys()])]
      .filter((key) => old!.get(key) !== next!.get(key))
      .map((key): [string, unknown] => [
        `${id}/${type}/${key}`,
        next!.has(key) ? [...next!.get(key)!.values()] : undefined,
      ]);
  });
  const notes = NOTES.filter((note) => before[note] !== after[note]).map((note): [string, unknown] => [
    `${id}/${note}`,
    after[note].length > 0 ? after[note] : undefined,
  ]);
  return [...buckets, ...notes];
};

const isEntry = (entry: Partial<Entry> | null): boolean =>
  typeof entry?.id === 'string' && typeof entry.updatedAt === 'string' && typeof entry.record === 'object';

const isListOf = <Item>(value: unknown, isItem: (item: Item) => boolean): boolean =>
  Array.isArray(value) && value.every(isItem);

export const isSoundSchoolDocument = (path: string, value: unknown): boolean => {
  const [, kind] = path.split('/');
  if (kind === 'cursor') return typeof value === 'string';
  if (kind === 'deletions') return isListOf(value, (each: { before?: unknown } | null) => Array.isArray(each?.before));
  if (kind === 'lost') return isListOf(value, (each: { steps?: unknown[] } | null) => Boolean(each?.steps?.[0]));
  return SYNCED_TYPES.includes(kind as SyncedType) && isListOf(value, isEntry);
};

export const schoolsFromDocuments = (documents: Iterable<[string, unknown]>): Map<string, SchoolCopy> => {
  const schools = new Map<string, SchoolCopy>();
  for (const [path, value] of documents) {
    const [id, kind, key] = path.split('/') as [string, SyncedType | Note, string];
    const copy = schools.get(id) ?? emptySchoolCopy(id);
    schools.set(id, copy);
    if (isNote(kind)) Object.assign(copy, { [kind]: value });
    else {
      const bucket = new Map<string, Entry>();
      for (const entry of value as Entry[]) bucket.set(entry.id, entry);
      (copy.entries[kind] as Map<string, unknown>).set(key, bucket);
    }
  }
  return schools;
};
