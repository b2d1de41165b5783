import type { Holder } from '../compile';
import type { Cell, RecordRef } from '../entities';
import type { LimitName } from '../terms';
import type { View } from './holders';

/** `classId` is null when there are several. */
type Classes = { classId: string | null; classIds: string[] };

/** A broken hard rule, with what it takes to put it into words. */
export type Breach =
  | ({ kind: 'classClash' | 'classUnavailable' } & Classes)
  | { kind: 'teacherClash' | 'teacherUnavailable'; teacherId: string }
  | { kind: 'roomClash' | 'roomUnavailable'; roomId: string }
  | { kind: 'subjectUnavailable'; subjectId: string }
  | { kind: 'courseUnavailable'; requirementId: string }
  /** Where a lesson starts. `outsideWeek` is a removed day, or a period after the last. */
  | { kind: 'lunch' | 'pastHalfDay' | 'outsideWeek' }
  /** What a long lesson runs into. */
  | { kind: 'spansLunch' | 'spansBreak' | 'pastDayEnd' }
  | { kind: 'teacherOverMaximum'; teacherId: string; hours: number; maximum: number }
  /** `amount` is the periods of the conflict's day, or the days of the week. */
  | { kind: LimitName; holder: View; amount: number; maximum: number }
  | { kind: 'tooManyLessons'; requirementId: string; hours: number; required: number }
  /** The course has more lessons of this length than the `allowed` that its hours are split into. */
  | { kind: 'wrongLength'; requirementId: string; length: number; allowed: number }
  /** A lesson stands elsewhere, where one should be at each of these times. */
  | { kind: 'notAtFixedTime'; requirementId: string; times: Cell[] }
  /** These courses run together with the lesson's, and are not there. */
  | { kind: 'notTogether'; absentIds: string[] }
  | { kind: 'requirementDeleted' }
  /** In these three, the id is the one that the course has now. */
  | { kind: 'teacherChanged'; teacherId: string | null }
  | { kind: 'classChanged'; classId: string | null }
  | { kind: 'roomChanged'; roomId: string }
  | { kind: 'roomDeleted' }
  /** In these, `roomType` is the one that the subject needs. */
  | { kind: 'roomMissing'; roomType: string }
  | { kind: 'wrongRoomType'; roomId: string; roomType: string }
  /** The rest are only ever refusals. */
  | { kind: 'noFreeRoom' | 'noSuchRoom'; roomType: string }
  /** Two of the courses that run together need this teacher or room. */
  | { kind: 'wantedTwice'; holder: View };

export type ConflictKind = Breach['kind'];

export type Conflict = Breach & {
  /** Null for the rules about a whole week. In a refusal, it is where the refused lesson would start. */
  cell: Cell | null;
  /** Places in the list of lessons. In a refusal, these are the lessons in the way, if any. */
  lessons: number[];
  /**
   * The class, teacher or room at fault, if there is one, then the courses concerned, which may be deleted. In a
   * refusal, the first course is the refused one.
   */
  records: RecordRef[];
};

/** One teacher, one room, or any number of classes that are taken twice or unavailable. */
export const holderBreach = (fault: 'Clash' | 'Unavailable', holders: readonly Holder[]): Breach => {
  const { type, id } = holders[0]!;
  if (type === 'teacher') return { kind: `teacher${fault}`, teacherId: id };
  if (type === 'room') return { kind: `room${fault}`, roomId: id };
  return { kind: `class${fault}`, classId: holders.length === 1 ? id : null, classIds: holders.map(({ id }) => id) };
};

/** All the classes as one group, then each teacher and room as a group of its own. */
export const classesTogether = (holders: readonly Holder[]): Holder[][] => {
  const classes = holders.filter(({ type }) => type === 'class');
  const others = holders.filter(({ type }) => type !== 'class').map((holder) => [holder]);
  return classes.length > 0 ? [classes, ...others] : others;
};

const recordsAtFault = (breach: Breach): RecordRef[] => {
  if ('holder' in breach) return [breach.holder];
  if ('teacherId' in breach && breach.teacherId !== null) return [{ type: 'teacher', id: breach.teacherId }];
  if ('roomId' in breach) return [{ type: 'room', id: breach.roomId }];
  return 'classId' in breach && breach.classId !== null ? [{ type: 'class', id: breach.classId }] : [];
};

export const toConflict = (breach: Breach, cell: Cell | null, lessons: number[], courseIds: string[]): Conflict => {
  const records = recordsAtFault(breach);
  new Set(courseIds).forEach((id) => records.push({ type: 'requirement', id }));
  return Object.assign({ cell, lessons, records }, breach);
};
