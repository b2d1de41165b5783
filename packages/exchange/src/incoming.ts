import type {
  Requirement,
  Room,
  School,
  SchoolClass,
  Subject,
  Teacher,
  TimetableVersion,
} from '@school-timetable/timetable';

import type { Remark } from './remark';

/** Only the fields that the file speaks of. One that is there but undefined is cleared. */
export type Stated<Whole, Needed extends keyof Whole> = Pick<Whole, Needed> & {
  [Field in Exclude<keyof Whole, Needed>]?: Whole[Field] | undefined;
};

export type Named<Whole extends { id: string; name: string }> = Stated<Whole, 'id' | 'name'>;

export type IncomingCourse = Stated<
  Requirement,
  'id' | 'classId' | 'isCommon' | 'subjectId' | 'teacherId' | 'weeklyHours'
>;

/** What a file holds, under ids of its own, whatever its kind. */
export type Incoming = {
  /** Absent for a spreadsheet. */
  school?: School;
  classes: readonly Named<SchoolClass>[];
  teachers: readonly Named<Teacher>[];
  subjects: readonly Named<Subject>[];
  rooms: readonly Named<Room>[];
  requirements: readonly IncomingCourse[];
  /** Present for a backup, whose records replace those that they match. */
  backup?: { versions: readonly TimetableVersion[]; activeVersionId: string | null };
  /** The row of each course. */
  rows?: readonly number[];
  faults: Remark[];
  notes: Remark[];
};
