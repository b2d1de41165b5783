import type { RecordRef } from '../../entities/records';
import type { Cell } from '../../entities/week';

/** A broken hard rule, with what it takes to put it into words. */
export type Breach =
  /** `classId` is null when a common course clashes in several classes at once. */
  | { kind: 'classClash'; classId: string | null }
  | { kind: 'teacherClash'; teacherId: string }
  | { kind: 'roomClash'; roomId: string }
  | { kind: 'teacherUnavailable'; teacherId: string }
  | { kind: 'teacherOverMaximum'; teacherId: string; hours: number; maximum: number }
  | { kind: 'tooManyLessons'; requirementId: string; hours: number; required: number }
  /** `outsideWeek` is a removed day, or a period after the last. */
  | { kind: 'lunch' | 'pastHalfDay' | 'outsideWeek' }
  | { kind: 'requirementDeleted' }
  /** In these three, the id is the one that the requirement has now. */
  | { kind: 'teacherChanged'; teacherId: string }
  | { kind: 'classChanged'; classId: string | null }
  | { kind: 'roomChanged'; roomId: string }
  | { kind: 'roomDeleted' }
  /** In these three, `roomType` is the one that the subject needs. */
  | { kind: 'roomMissing'; roomType: string }
  | { kind: 'wrongRoomType'; roomId: string; roomType: string }
  /** Only ever a refusal: every room of the type is taken, or the school has none. */
  | { kind: 'noFreeRoom'; roomType: string };

export type ConflictKind = Breach['kind'];

export type Conflict = Breach & {
  /** Null for the two rules about a whole week: `teacherOverMaximum` and `tooManyLessons`. */
  cell: Cell | null;
  /** Places in the list of lessons. In a refusal, these are the lessons in the way, if any. */
  lessons: number[];
  /** The class, teacher or room at fault, if there is one, then the requirements concerned. They may be deleted. */
  records: RecordRef[];
};

const recordsAtFault = (breach: Breach): RecordRef[] => {
  if ('teacherId' in breach) return [{ type: 'teacher', id: breach.teacherId }];
  if ('roomId' in breach) return [{ type: 'room', id: breach.roomId }];
  return 'classId' in breach && breach.classId !== null ? [{ type: 'class', id: breach.classId }] : [];
};

export const toConflict = (
  breach: Breach,
  cell: Cell | null,
  lessons: number[],
  requirementIds: readonly string[],
): Conflict => {
  const records = recordsAtFault(breach);
  for (const id of new Set(requirementIds)) records.push({ type: 'requirement', id });
  return { ...breach, ...(breach.kind === 'classClash' && { classIds: breach.classId ? [breach.classId] : [] }), cell, lessons, records };
};
