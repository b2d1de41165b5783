import type { Cell } from '../entities/week';

/** How many lessons no timetable can place, at the least. */
export type Shortfall = {
  /** In any legal timetable. 0 when only the promise of no empty hours stands in the way. */
  unplaced: number;
  /** In any legal timetable with no class gap. */
  unplacedWithoutGaps: number;
};

/** A shortfall that falls among these requirements. */
export type Loss = Shortfall & { requirementIds: string[] };

/** A period, and for how many of the classes it has a teacher. */
export type ThinPeriod = Cell & { classes: number };

/** When a common course could take a short period: how many hours they have, and all the periods that need them. */
export type CommonCover = { hours: number; cells: Cell[] };

type Argument =
  /** Hours of these subjects, and no room. */
  | { kind: 'noRoomOfType'; roomType: string; subjectIds: string[] }
  /** Hours held in a named room that is not of the subject's type. */
  | { kind: 'roomOfWrongType'; roomType: string; subjectId: string; roomId: string }
  /**
   * Hours in one room, or in the rooms of a type, against what they can hold beside `commonHours` of common courses.
   * `teacherIds` is empty unless their availability is part of the cause; `unused` are the slots
   * that too few of them can use.
   */
  | {
      kind: 'roomsOverbooked';
      roomType: string | null;
      roomIds: string[];
      teacherIds: string[];
      unused: Cell[];
      commonHours: number;
    }
  /** Hours of common courses against the slots open to them. */
  | { kind: 'commonShortOfSlots'; subjectIds: string[]; teacherIds: string[] }
  /** A teacher's hours against the slots that common courses leave them. */
  | { kind: 'teacherBesideCommon'; teacherId: string; commonHours: number }
  /** These teachers' hours in one class against the slots in which any of them is available; `unused` are the rest. */
  | { kind: 'teachersShareSlots'; classId: string; teacherIds: string[]; unused: Cell[] }
  /** A class's hours against the slots before `cuts`, periods in which none of its teachers is available. */
  | { kind: 'daysCutShort'; classId: string; cuts: Cell[] }
  /** These teachers' hours against their available slots that the classes can reach without a gap. */
  | { kind: 'teachersOutOfReach'; classIds: string[]; teacherIds: string[]; cuts: Cell[] }
  /** Periods that a class must fill against the hours of the only teachers available then. */
  | { kind: 'periodsShortOfHours'; classId: string; teacherIds: string[]; cells: Cell[] }
  /** Classes that must have a lesson in a period against their teachers available then. */
  | { kind: 'periodShortOfTeachers'; cell: Cell; classIds: string[]; teacherIds: string[]; cover: CommonCover | null }
  /** Classes that must have a lesson in a period against the rooms that they can use. */
  | { kind: 'periodShortOfRooms'; cell: Cell; classIds: string[]; roomIds: string[]; cover: CommonCover | null }
  /** Teachers with no slot to spare against the classes that they can teach in a period. */
  | { kind: 'periodShortOfClasses'; cell: Cell; teacherIds: string[]; classIds: string[] }
  /**
   * These classes' hours against what the week holds, given that a class with no teacher in one period can have no
   * later lesson that day. The costliest of `thinPeriods` comes first; `absentIds` are the teachers whose
   * presence then would help, those with the most hours first.
   */
  | { kind: 'weekTooThin'; classIds: string[]; thinPeriods: ThinPeriod[]; absentIds: string[] };

/**
 * Shows that no timetable has every lesson and no gap, because something is `needed` more often than it is
 * `available`.
 */
export type Proof = Argument & Loss & { needed: number; available: number };

/** Proofs that share no requirement add up. */
const addUp = (proofs: readonly Loss[], figure: keyof Shortfall): number => {
  const density = (proof: Loss): number => proof[figure] / proof.requirementIds.length;
  const counted = new Set<string>();
  let sum = 0;
  let largest = 0;
  for (const proof of [...proofs].sort((a, b) => density(b) - density(a))) {
    largest = Math.max(largest, proof[figure]);
    if (proof.requirementIds.some((id) => counted.has(id))) continue;
    proof.requirementIds.forEach((id) => counted.add(id));
    sum += proof[figure];
  }
  return Math.max(sum, largest);
};

/** What the proofs show together. A timetable that leaves out no more than this places all that can be placed. */
export const provedShortfall = (proofs: readonly Loss[]): Shortfall => {
  const unplaced = addUp(proofs, 'unplaced');
  return { unplaced, unplacedWithoutGaps: Math.max(unplaced, addUp(proofs, 'unplacedWithoutGaps')) };
};
