import { type PackedLessons, packLessons, unpackLessons } from '@school-timetable/api';
import type { Lesson } from '@school-timetable/timetable';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { liveRecord, liveRecords, schoolOf } from './entries';

const unpacked = new WeakMap<PackedLessons, readonly Lesson[]>();

/** Reading the result back gives the very same list, so that what the engine has cached for it still holds. */
export const packRemembering = (lessons: readonly Lesson[]): PackedLessons => {
  const packed = packLessons(lessons);
  unpacked.set(packed, lessons);
  return packed;
};

/** An unlocked version drops the lessons of deleted requirements. A locked one keeps them, as conflicts. */
export const lessonsOf = (version: Fields<'version'>, copy: SchoolCopy): readonly Lesson[] => {
  const lessons = unpacked.get(version.lessons) ?? unpackLessons(version.lessons);
  unpacked.set(version.lessons, lessons);
  if (version.status === 'locked') return lessons;
  const kept = lessons.filter(({ requirementId }) => liveRecord(copy, 'requirement', requirementId));
  return kept.length === lessons.length ? lessons : kept;
};

export const versionsNewestFirst = (copy: SchoolCopy): Fields<'version'>[] =>
  [...liveRecords(copy, 'version')].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));

/** When the chosen version has been deleted, the newest takes its place. */
export const activeVersionOf = (copy: SchoolCopy): Fields<'version'> | null =>
  liveRecord(copy, 'version', schoolOf(copy)?.activeVersionId ?? '') ?? versionsNewestFirst(copy)[0] ?? null;
