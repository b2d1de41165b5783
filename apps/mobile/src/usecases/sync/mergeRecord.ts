import type { SyncedType } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import type { Entry, Fields, LostWork, PartStamps } from '../../repositories/deviceData';
import { isAhead, partStamp, writtenOf } from '../copy/edits';
import { lostWork } from '../copy/lostWork';
import { differingParts, EXISTENCE, fieldOfPart, LESSONS, LOCK, SNAPSHOT, withParts } from '../copy/parts';
import { isValidMix } from '../copy/validation';

export type LiveEntry = Entry & { record: Fields };
type Version = Fields<'version'>;

export const isLive = (entry: Entry | undefined): entry is LiveEntry => Boolean(entry?.record);

export const hasMovedOn = (local: Entry, remote: Entry): boolean => remote.revision > local.revision;

/** A stamp that a wrong clock gave counts as the earliest. */
export const credible = (stamp: string, now: number): string => (isAhead(stamp, now) ? '' : stamp);

const stampOf = (written: Pick<Entry, 'edits'> | undefined, part: string): string | undefined =>
  written?.edits?.[part]?.at;

export const unsentParts = (entry: Entry): string[] =>
  entry.queued
    ? Object.keys(entry.edits ?? {}).filter((part) => stampOf(entry, part) !== stampOf(entry.base, part))
    : [];

/** Whether a queued part is this user's work. What is only sent again may be another device's, which then offers it. */
export const isUsers = ({ queued, own }: Entry, part: string): boolean => queued !== 'upkeep' || !!own?.includes(part);

/** Whether the server's record is a version under a lock that this device's user has not lifted. */
export const isLockedAgainst = (local: Entry, remote: Entry, now: number): boolean => {
  const locked = remote.record as Version | null;
  if (locked?.status !== 'locked') return false;
  const { unlockedAt } = (local.record as Version | null) ?? local;
  if (!unlockedAt || unlockedAt === locked.unlockedAt) return true;
  return hasMovedOn(local, remote) && unlockedAt <= credible(stampOf(remote, LOCK) ?? remote.updatedAt, now);
};

/** The server's state as the device's own. What is unchanged keeps its identity. */
export const adopted = (local: Entry | undefined, remote: Entry): Entry => {
  if (!local) return remote;
  const record = isEqual(local.record, remote.record) ? local.record : remote.record;
  if (!local.queued && local.revision === remote.revision && record === local.record) return local;
  if (!record) {
    const edits = { ...local.edits, [EXISTENCE]: { at: remote.updatedAt } };
    return { ...remote, edits, own: local.record ? undefined : local.own };
  }
  return { ...remote, record, own: local.own?.filter((part) => stampOf(local, part) === stampOf(remote, part)) };
};

/** Stays queued as it is, now building on the server's state. */
export const rebased = (local: Entry, remote: Entry): Entry =>
  local.revision === remote.revision && local.base
    ? local
    : { ...local, revision: remote.revision, base: writtenOf(remote) };

/** Tells, for a part that differs, which sides have changed it. */
const authorsOf = (
  type: SyncedType,
  local: LiveEntry,
  remote: LiveEntry,
): ((part: string) => { isMine: boolean; isTheirs: boolean }) => {
  const base = local.queued ? local.base : local;
  const isMoved = hasMovedOn(local, remote);
  if (local.queued === 'unstamped' || base?.record === null) {
    // Any part may have changed on either side, but for fields that the release which queued the write didn't know.
    return (part) => {
      const isMine = part === LOCK || fieldOfPart(part) in local.record;
      return { isMine, isTheirs: isMoved || !isMine };
    };
  }
  if (!base) {
    return (part) => {
      const [mine, theirs] = [stampOf(local, part), stampOf(remote, part)];
      if (!isMoved) return { isMine: true, isTheirs: false };
      const isMine = mine === theirs ? local.updatedAt > remote.updatedAt : mine !== undefined;
      return { isMine, isTheirs: !isMine || (mine !== theirs && theirs !== undefined) };
    };
  }
  // Stamps also show a part that was changed and then changed back. Values show what a program without stamps changed.
  const changedIn = (side: LiveEntry): ((part: string) => boolean) => {
    const parts = new Set(differingParts(type, base.record!, side.record));
    return (part) => parts.has(part) || stampOf(side, part) !== stampOf(base, part);
  };
  const [isMine, isTheirs] = [changedIn(local), changedIn(remote)];
  return (part) => ({ isMine: isMine(part), isTheirs: isTheirs(part) });
};

/** Of the parts that differ: those that keep this device's value, and those whose saved value is lost on either side. */
type Verdict = { kept: string[]; lost: string[]; overruled: string[]; edits: PartStamps };

const weigh = (type: SyncedType, local: LiveEntry, remote: LiveEntry, differing: string[], now: number): Verdict => {
  const authors = authorsOf(type, local, remote);
  const verdict: Verdict = { kept: [], lost: [], overruled: [], edits: { ...remote.edits } };
  for (const part of unsentParts(local)) {
    if (differing.includes(part) || stampOf(local, part)! <= credible(stampOf(remote, part) ?? '', now)) continue;
    verdict.edits[part] = partStamp(stampOf(local, part)!, remote.edits?.[part]?.over, local.edits![part]!.over);
  }
  for (const part of differing) {
    const { isMine, isTheirs } = authors(part);
    const [mine, theirs] = [local.edits?.[part], remote.edits?.[part]];
    const theirStamp = theirs?.at === stampOf(local.base, part) ? undefined : theirs?.at;
    const at = (mine?.at === stampOf(local.base, part) ? undefined : mine?.at) ?? local.updatedAt;
    const isClash = isMine && isTheirs;
    if (!isMine || (isTheirs && at <= credible(theirStamp ?? remote.updatedAt, now))) {
      const wasReplacedUnseen = mine && theirs?.over?.includes(mine.at) && local.own?.includes(part);
      if (wasReplacedUnseen || (isClash && isUsers(local, part))) verdict.lost.push(part);
      continue;
    }
    verdict.kept.push(part);
    if (isClash && !theirStamp) verdict.overruled.push(part);
    if (mine || local.queued !== 'upkeep')
      verdict.edits[part] = partStamp(at, theirs?.over, mine?.over, isClash && theirStamp ? [theirStamp] : undefined);
  }
  return verdict;
};

export type Merged = { entry: Entry; lost: LostWork[] };

/** Merges a record that both sides have, part by part. Where both changed a part, the newer edit wins. */
export const mergeRecord = (type: SyncedType, local: LiveEntry, remote: LiveEntry, now: number): Merged => {
  if (!local.queued && !local.own?.length) return { entry: adopted(local, remote), lost: [] };
  const differing = differingParts(type, local.record, remote.record);
  const verdict = weigh(type, local, remote, differing, now);
  let { kept, lost, overruled } = verdict;

  const isLocked = isLockedAgainst(local, remote, now);
  const addsSnapshot = kept.join() === SNAPSHOT && !(remote.record as Version).snapshot;
  if (
    kept.includes(LOCK) &&
    (local.record as Version).status === 'locked' &&
    differing.includes(LESSONS) &&
    !kept.includes(LESSONS)
  ) {
    // The lock now holds other lessons than its user saw. They need a new snapshot, and the user is offered those seen.
    kept = kept.filter((part) => part !== SNAPSHOT);
    if (isUsers(local, LOCK)) lost = [...new Set([...lost, LESSONS])];
  }
  const record = withParts(type, remote.record, local.record, kept);
  const isRefused = (isLocked && !addsSnapshot) || (kept.length > 0 && !isValidMix(type, record));
  if (isRefused) [lost, overruled] = [[...lost, ...kept.filter((part) => isUsers(local, part))], []];

  const offer = (kind: LostWork['kind'], from: LiveEntry, parts: string[]): LostWork[] => {
    const restorable = parts.filter((part) => part !== LOCK && part !== SNAPSHOT);
    const step = { type, id: local.id, record: from.record, parts: restorable };
    return restorable.length > 0 ? [lostWork(kind, [step], `${from.updatedAt} ${remote.revision}`)] : [];
  };
  const offers = [...offer('replaced', local, lost), ...offer('overruled', remote, overruled)];
  if (isRefused || (kept.length === 0 && isEqual(verdict.edits, { ...remote.edits }))) {
    return { entry: adopted(local, remote), lost: offers };
  }
  const entry: Entry = {
    ...rebased(local, remote),
    updatedAt: local.updatedAt > credible(remote.updatedAt, now) ? local.updatedAt : remote.updatedAt,
    record: differingParts(type, record, local.record).length === 0 ? local.record : record,
    edits: Object.keys(verdict.edits).length > 0 ? verdict.edits : undefined,
    queued: local.queued === 'upkeep' ? 'upkeep' : 'edit',
    own: local.own?.filter((part) => stampOf(local, part) === verdict.edits[part]?.at),
  };
  return { entry, lost: offers };
};
