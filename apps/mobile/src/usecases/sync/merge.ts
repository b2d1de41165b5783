import { type Change, type SyncedType, unpackLessons } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import type { Entry, Fields, Refusal, SchoolCopy } from '../../repositories/deviceData';
import { schoolOf, type TypedEntry, withEntries } from '../copy/entries';
import { queuedEntries } from '../copy/queue';
import { fieldsOf } from '../copy/validation';

/** The server's answer to one queued write. */
export type Outcome = TypedEntry &
  ({ kind: 'accepted' } | { kind: 'superseded'; by: Change } | { kind: 'refused'; refusal: Refusal });

const hasHandEdits = ({ status, statusBeforeLock, lessons }: Fields<'version'>): boolean =>
  (statusBeforeLock ?? status) === 'edited' || unpackLessons(lessons).some((lesson) => lesson.manual);

const lostEdits = (type: SyncedType, loser: Entry | undefined, winner: Fields | null): Entry['lost'] => {
  if (type !== 'version' || !loser?.queued || !loser.record) return loser?.lost;
  const version = loser.record as Fields<'version'>;
  const areLost = hasHandEdits(version) && !isEqual(version.lessons, (winner as Fields<'version'> | null)?.lessons);
  return areLost ? version : loser.lost;
};

const adopt = (local: Entry | undefined, { type, id, updatedAt, record: sent }: Change): Entry => {
  const fields = sent && fieldsOf(sent);
  const record = local && isEqual(local.record, fields) ? local.record : fields;
  if (local && !local.queued && local.record === record && local.updatedAt === updatedAt) return local;
  const lost = lostEdits(type, local, record);
  return { id, updatedAt, record, ...(lost && { lost }) };
};

const merge = (local: Entry | undefined, change: Change): Entry => {
  if (!local || local.updatedAt <= change.updatedAt) return adopt(local, change);
  // If the server had accepted it, the server has gone back in time, as after a restore from a backup.
  return local.queued ? local : { ...local, queued: true };
};

/** Unsent work that is newer than a school's deletion elsewhere brings the school back. */
const keepingUnsentWork = (before: SchoolCopy, after: SchoolCopy): SchoolCopy | null => {
  const school = after.entries.school.get(after.id);
  if (!school || school.record || school.queued) return after;
  const record = schoolOf(before);
  const deletedAt = school.updatedAt;
  const updatedAt = queuedEntries(after).reduce(
    (latest, { entry }) => (entry.updatedAt > latest ? entry.updatedAt : latest),
    deletedAt,
  );
  if (!record || updatedAt === deletedAt) return null;
  return withEntries(after, [{ type: 'school', entry: { id: after.id, updatedAt, record, queued: true } }]);
};

/** The later write wins, and the server's on equal stamps. Gives null once the school is deleted. */
export const withChanges = (copy: SchoolCopy, changes: readonly Change[]): SchoolCopy | null =>
  keepingUnsentWork(
    copy,
    withEntries(
      copy,
      changes.map((change) => ({ type: change.type, entry: merge(copy.entries[change.type].get(change.id), change) })),
    ),
  );

const settle = (local: Entry, outcome: Outcome): Entry => {
  if (outcome.kind === 'superseded') return adopt(local, outcome.by);
  if (outcome.kind === 'refused')
    return isEqual(local.refusal, outcome.refusal) ? local : { ...local, refusal: outcome.refusal };
  const { queued, refusal, ...accepted } = local;
  return accepted;
};

/** A record that was edited again while its write was under way stays queued. Gives null once the school is deleted. */
export const withOutcomes = (copy: SchoolCopy, outcomes: readonly Outcome[]): SchoolCopy | null =>
  keepingUnsentWork(
    copy,
    withEntries(
      copy,
      outcomes.flatMap((outcome) => {
        const { type, entry: sent } = outcome;
        const local = copy.entries[type].get(sent.id);
        return local?.updatedAt === sent.updatedAt ? [{ type, entry: settle(local, outcome) }] : [];
      }),
    ),
  );
