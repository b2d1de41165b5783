import type { Change, SyncedType } from '@school-timetable/api';
import * as z from 'zod';

import type { Entry, Fields, LostWork, SchoolCopy, TypedEntry } from '../../repositories/deviceData';
import { entryOf, mapEntries, withEntries } from '../copy/entries';
import { tidied, withLostWork } from '../copy/lostWork';
import { settleOwnDeletions, settleTheirDeletions, withUndoneDeletions } from './deletions';
import { adopted, hasMovedOn, isLive, type Merged, mergeRecord, rebased } from './mergeRecord';

/** The server stores these unchecked. */
const partStampsSchema = z.record(
  z.string(),
  z.looseObject({ at: z.iso.datetime(), over: z.array(z.string()).optional() }),
);

const arrivalOf = ({ type, id, updatedAt, revision, record: sent }: Change): TypedEntry => {
  if (!sent) return { type, entry: { id, updatedAt, revision, record: null } };
  const { schoolId, ownerId, updatedAt: _, edits, ...record } = sent as Record<string, unknown>;
  const stamps = edits === undefined ? undefined : partStampsSchema.safeParse(edits).data;
  return { type, entry: { id, updatedAt, revision, record: record as Fields, edits: stamps } };
};

const mergeEntry = (type: SyncedType, local: Entry | undefined, remote: Entry, now: number): Merged => {
  if (isLive(local) && isLive(remote)) return mergeRecord(type, local, remote, now);
  // A clash with a deletion is settled for all that the deletion takes, before or after this.
  const isAhead = local?.queued && (local.record ? !hasMovedOn(local, remote) : remote.record !== null);
  return { entry: isAhead ? rebased(local, remote) : adopted(local, remote), lost: [] };
};

/** Takes in the server's latest state of some records. Gives null once the school is deleted. */
export const withChanges = (held: SchoolCopy, changes: readonly Change[], now: number): SchoolCopy | null => {
  if (changes.length === 0) return held;
  const arrivals = new Map(changes.map((change) => [change.id, arrivalOf(change)]));
  const before = settleOwnDeletions(held, arrivals, now);
  const lost: LostWork[] = [];
  const entries = [...arrivals.values()].map(({ type, entry: remote }) => {
    const merged = mergeEntry(type, entryOf(before, type, remote.id), remote, now);
    lost.push(...merged.lost);
    return { type, entry: merged.entry };
  });
  const after = withLostWork(withEntries(before, entries), lost);
  return tidied(withUndoneDeletions(before, settleTheirDeletions(before, after, arrivals, now), arrivals));
};

/** An entry whose state the server has lost. What the server does have is at `revision` or before. */
const sentAgain = (entry: Entry, revision: number): Entry => ({
  ...entry,
  revision,
  base: undefined,
  queued: entry.queued ?? 'upkeep',
});

/** After the server was restored from a backup. */
export const withHistoryLost = (copy: SchoolCopy, keptUntil: number): SchoolCopy => ({
  ...mapEntries(copy, (entry) => (entry.revision > keptUntil ? sentAgain(entry, keptUntil) : entry)),
  cursor: '',
});

/** Queues as new the records that the server turns out not to have, as when it has erased a school that comes back. */
export const withAbsences = (copy: SchoolCopy, isAbsent: (id: string) => boolean): SchoolCopy =>
  mapEntries(copy, (entry) =>
    isAbsent(entry.id) && (entry.queued ? entry.revision > 0 : entry.record) ? sentAgain(entry, 0) : entry,
  );
