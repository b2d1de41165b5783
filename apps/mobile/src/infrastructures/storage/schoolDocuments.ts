import { SYNCED_TYPES, type SyncedType } from '@school-timetable/api';

import { emptySchoolCopy, type Entries, type Entry, type SchoolCopy } from '../../repositories/deviceData';

const BUCKETS = 32;

/** Records share a few documents, since a key each would be slow to open and one document slow to save. */
const bucketOf = (type: SyncedType, id: string): string =>
  type === 'version' ? id : String(parseInt(id.slice(-2), 16) % BUCKETS);

const changedBuckets = (type: SyncedType, before: Entries, after: Entries): Map<string, Entry[]> => {
  const buckets = new Map<string, Entry[]>();
  if (before === after) return buckets;
  after.forEach((entry, id) => before.get(id) !== entry && buckets.set(bucketOf(type, id), []));
  before.forEach((_, id) => !after.has(id) && buckets.set(bucketOf(type, id), []));
  after.forEach((entry, id) => buckets.get(bucketOf(type, id))?.push(entry));
  return buckets;
};

export const cursorPath = (schoolId: string): string => `${schoolId}/cursor`;

/** The documents to write, by their path under the account, to get from one copy of a school to the other. */
export const changedSchoolDocuments = (
  id: string,
  before = emptySchoolCopy(id),
  after = emptySchoolCopy(id),
): [string, unknown][] => {
  const documents = SYNCED_TYPES.flatMap((type) =>
    [...changedBuckets(type, before.entries[type], after.entries[type])].map(([bucket, entries]): [string, unknown] => [
      `${id}/${type}/${bucket}`,
      entries.length > 0 ? entries : undefined,
    ]),
  );
  return before.cursor === after.cursor ? documents : [...documents, [cursorPath(id), after.cursor || undefined]];
};

const isEntry = (entry: Partial<Entry> | null): boolean =>
  typeof entry?.id === 'string' && typeof entry.updatedAt === 'string' && typeof entry.record === 'object';

export const isSoundSchoolDocument = (path: string, value: unknown): boolean => {
  const [, kind] = path.split('/');
  if (kind === 'cursor') return typeof value === 'string';
  return SYNCED_TYPES.includes(kind as SyncedType) && Array.isArray(value) && value.every(isEntry);
};

export const schoolsFromDocuments = (documents: Iterable<[string, unknown]>): Map<string, SchoolCopy> => {
  const schools = new Map<string, SchoolCopy>();
  for (const [path, value] of documents) {
    const [id, kind] = path.split('/') as [string, SyncedType | 'cursor'];
    const copy = schools.get(id) ?? emptySchoolCopy(id);
    schools.set(id, copy);
    if (kind === 'cursor') copy.cursor = value as string;
    else for (const entry of value as Entry[]) (copy.entries[kind] as Map<string, Entry>).set(entry.id, entry);
  }
  return schools;
};
