import type { Entry, Fields, LostWork } from '../../repositories/deviceData';
import { cursorPath } from './schoolDocuments';

type FirstEntry = Pick<Entry, 'id' | 'updatedAt' | 'record' | 'refusal' | 'unlockedAt'> & {
  queued?: true;
  /** A version whose hand edits lost. */
  lost?: Fields<'version'>;
};

const lostWorkOf = ({ id, updatedAt, record, lost }: FirstEntry): LostWork[] => {
  if (!lost) return [];
  const steps = [{ type: 'version' as const, id, record: lost, parts: ['lessons'] }];
  return [{ id: `${id} ${updatedAt}`, kind: record ? 'replaced' : 'deleted', steps }];
};

/**
 * The first release's school documents, by path, as this release's. An entry is at its school's cursor or before, and
 * the cursor goes: a pull from the start gives each entry its true revision, and the fields that the release dropped.
 */
export const fromFormat1 = (documents: ReadonlyMap<string, unknown>): Map<string, unknown> => {
  const migrated = new Map<string, unknown>();
  for (const [path, value] of documents) {
    const schoolId = path.split('/')[0]!;
    if (!Array.isArray(value)) {
      migrated.set(path, undefined);
      continue;
    }
    const revision = Number(documents.get(cursorPath(schoolId)) ?? 0);
    const entries = (value as FirstEntry[]).map(({ queued, lost, ...entry }): Entry => ({
      ...entry,
      revision,
      queued: queued && 'unstamped',
    }));
    migrated.set(path, entries);
    const lost = (value as FirstEntry[]).flatMap(lostWorkOf);
    const lostPath = `${schoolId}/lost`;
    if (lost.length > 0) migrated.set(lostPath, [...((migrated.get(lostPath) ?? []) as LostWork[]), ...lost]);
  }
  return migrated;
};
