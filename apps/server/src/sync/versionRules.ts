import { asPacked, type WrittenRecord } from '@school-timetable/api';
import { isSameWeek, type Week } from '@school-timetable/timetable';

type Written = WrittenRecord<'version'>;
export type StoredVersion = Written & { week: Week };

const haveSameLessons = (a: Written, b: Written): boolean =>
  JSON.stringify(asPacked(a.lessons)) === JSON.stringify(asPacked(b.lessons));

/** Fills in what a write may leave out. The week is unknown only when the school is deleted. */
export const completeVersion = (written: Written, stored?: StoredVersion, schoolWeek?: Week): Written => {
  const statusBefore = stored?.status === 'locked' ? stored.statusBeforeLock : stored?.status;
  return {
    ...written,
    statusBeforeLock: written.status === 'locked' ? (written.statusBeforeLock ?? statusBefore ?? 'generated') : null,
    week: written.week ?? (stored && haveSameLessons(written, stored) ? stored.week : schoolWeek),
  };
};

/** Whether the user unlocked the version after this lock was set, rather than never having seen it. */
export const liftsLock = (locked: StoredVersion, unlockedAt: string | null | undefined): boolean =>
  !!unlockedAt && unlockedAt > locked.updatedAt;

/** What a write makes of a locked version; undefined when it is no unlock. */
export const passLock = (locked: StoredVersion, written: StoredVersion): StoredVersion | undefined => {
  if (liftsLock(locked, written.unlockedAt)) return written;
  const isBareUnlock =
    written.status !== 'locked' &&
    written.name === locked.name &&
    isSameWeek(written.week, locked.week) &&
    haveSameLessons(written, locked);
  if (!isBareUnlock) return undefined;
  return { ...locked, status: locked.statusBeforeLock!, statusBeforeLock: null, updatedAt: written.updatedAt };
};
