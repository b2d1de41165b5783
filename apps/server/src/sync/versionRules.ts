import { asPacked, type WrittenRecord } from '@school-timetable/api';
import { isSameWeek, type Week } from '@school-timetable/timetable';

import { invalid } from '../refusal';

type Written = WrittenRecord<'version'>;
export type StoredVersion = Written & { week: Week };

const haveSameLessons = (a: Written, b: Written): boolean =>
  JSON.stringify(asPacked(a.lessons)) === JSON.stringify(asPacked(b.lessons));

/** Fills in what a write may leave out, and drops what only a locked version has. A deleted school has no week. */
export const completeVersion = (written: Written, stored?: StoredVersion, schoolWeek?: Week): StoredVersion => {
  const week = written.week ?? (stored && haveSameLessons(written, stored) ? stored.week : schoolWeek);
  if (!week) throw invalid('week', 'is needed, because the school is deleted');
  if (written.status !== 'locked') return unlocked({ ...written, week }, written.status);
  const statusBefore = stored?.status === 'locked' ? stored.statusBeforeLock : stored?.status;
  return { ...written, week, statusBeforeLock: written.statusBeforeLock ?? statusBefore ?? 'generated' };
};

const unlocked = ({ snapshot, ...version }: StoredVersion, status: Written['status']): StoredVersion => ({
  ...version,
  ...(snapshot === null && { snapshot }),
  status,
  statusBeforeLock: null,
});

/**
 * Whether the user unlocked the version after this lock was set, rather than never having seen it. A write that builds
 * on the lock has seen it, so no clock is asked.
 */
export const liftsLock = (locked: StoredVersion, unlockedAt: string | null | undefined, hasBase: boolean): boolean =>
  !!unlockedAt && (hasBase ? unlockedAt !== locked.unlockedAt : unlockedAt > locked.updatedAt);

/** What a write makes of a locked version; undefined when the lock refuses it. */
export const passLock = (
  locked: StoredVersion,
  written: StoredVersion,
  hasBase: boolean,
): StoredVersion | undefined => {
  if (liftsLock(locked, written.unlockedAt, hasBase)) return written;
  const isSameTimetable =
    written.name === locked.name && isSameWeek(written.week, locked.week) && haveSameLessons(written, locked);
  if (!isSameTimetable) return undefined;
  const { status, snapshot, score, report } = written;
  if (status !== 'locked') return unlocked(locked, locked.statusBeforeLock!);
  return snapshot && !locked.snapshot ? { ...locked, snapshot, score, report } : undefined;
};
