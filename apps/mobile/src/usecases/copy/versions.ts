import { type PackedLessons, packLessons, unpackLessons } from '@school-timetable/api';
import { cachedByIdentity, type Lesson } from '@school-timetable/timetable';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { liveRecord, liveRecords, schoolOf } from './entries';

const unpacked = new WeakMap<PackedLessons, readonly Lesson[]>();

/** Reading the result back gives the very same list, so that what the engine has cached for it still holds. */
export const packRemembering = (lessons: readonly Lesson[]): PackedLessons => {
  const packed = packLessons(lessons);
  unpacked.set(packed, lessons);
  return packed;
};

const idsOf = cachedByIdentity((records: readonly { id: string }[]) => new Set(records.map(({ id }) => id)));

const unpack = (packed: PackedLessons): readonly Lesson[] => {
  if (!unpacked.has(packed)) unpacked.set(packed, unpackLessons(packed));
  return unpacked.get(packed)!;
};

/** Without the lessons of courses that are deleted or, in a locked version, were deleted when it took its snapshot. */
export const lessonsOf = (
  { lessons: packed, status, snapshot }: Fields<'version'>,
  copy: SchoolCopy,
): readonly Lesson[] => {
  const lessons = unpack(packed);
  const courses = (status === 'locked' && snapshot?.requirements) || liveRecords(copy, 'requirement');
  const ids = idsOf(courses);
  const kept = lessons.filter(({ requirementId }) => ids.has(requirementId));
  return kept.length === lessons.length ? lessons : kept;
};

export const versionsNewestFirst = (copy: SchoolCopy): Fields<'version'>[] =>
  [...liveRecords(copy, 'version')].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));

/** When the chosen version has been deleted, the newest takes its place. */
export const activeVersionOf = (copy: SchoolCopy): Fields<'version'> | null =>
  liveRecord(copy, 'version', schoolOf(copy)?.activeVersionId ?? '') ?? versionsNewestFirst(copy)[0] ?? null;
