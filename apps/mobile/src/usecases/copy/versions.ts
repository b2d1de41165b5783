import { type PackedLessons, packLessons, unpackLessons } from '@school-timetable/api';
import type { Lesson } from '@school-timetable/timetable';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { followCourses } from '../records/followCourses';
import { liveRecord, liveRecords, schoolOf } from './entries';

const unpacked = new WeakMap<PackedLessons, readonly Lesson[]>();

/** Reading the result back gives the very same list, so that what the engine has cached for it still holds. */
export const packRemembering = (lessons: readonly Lesson[]): PackedLessons => {
  const packed = packLessons(lessons);
  unpacked.set(packed, lessons);
  return packed;
};

const unpack = (packed: PackedLessons): readonly Lesson[] => {
  if (!unpacked.has(packed)) unpacked.set(packed, unpackLessons(packed));
  return unpacked.get(packed)!;
};

/** In step with today's courses or, in a locked version, with those of its snapshot. */
export const lessonsOf = ({ lessons, status, snapshot }: Fields<'version'>, copy: SchoolCopy): readonly Lesson[] => {
  const today = { requirements: liveRecords(copy, 'requirement'), teachers: liveRecords(copy, 'teacher') };
  return followCourses(unpack(lessons), (status === 'locked' && snapshot) || today);
};

export const versionsNewestFirst = (copy: SchoolCopy): Fields<'version'>[] =>
  [...liveRecords(copy, 'version')].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));

/** When the chosen version has been deleted, the newest takes its place. */
export const activeVersionOf = (copy: SchoolCopy): Fields<'version'> | null =>
  liveRecord(copy, 'version', schoolOf(copy)?.activeVersionId ?? '') ?? versionsNewestFirst(copy)[0] ?? null;
