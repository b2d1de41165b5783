import type { Cell, HolderType, RecordRef } from '../entities';

/** How many periods, summed over courses, no timetable can place, at the least. */
export type Shortfall = {
  /** In any legal timetable. 0 when the argument rests on the no-gap rule. */
  unplaced: number;
  /** In any legal timetable with no class gap. */
  unplacedWithoutGaps: number;
};

/** A shortfall that falls among these courses. */
export type Loss = Shortfall & { requirementIds: string[] };

/** Records of one type. */
export type Party = { type: HolderType; ids: string[] };

/** The start of a fixed or pinned lesson. */
export type SetTime = Cell & { requirementId: string; length: number };

export type Argument = { needed: number; available: number } & (
  | { kind: 'noRoomOfType'; roomType: string; subjectIds: string[] }
  | { kind: 'roomOfWrongType'; roomType: string; subjectId: string; roomId: string }
  /** Two of the courses that run together need this teacher or room. */
  | { kind: 'wantedTwice'; holder: RecordRef<HolderType> }
  /** Lessons of this length have no start that is open to all whom they need. A closed fixed time is in `times`. */
  | { kind: 'noOpenStart'; length: number }
  /**
   * Stretches of `length` periods that a class, a teacher or some rooms need, against those open to the lessons. The
   * courses `besideIds` are not theirs, but clash with each of theirs. `closed` are periods that none of the lessons can
   * use, and would help if they could.
   */
  | { kind: 'crowded'; party: Party; length: number; besideIds: string[]; closed: Cell[] }
  /** The same, against what a teacher's daily and days maximum allow. */
  | { kind: 'overLimits'; teacherId: string; length: number }
  /** The periods that come before these courses' lessons, on the `days` that they take, against the class's other hours. */
  | { kind: 'tooLate'; days: number }
  /** Periods that a class must fill, against the hours of the only courses that can be held then. */
  | { kind: 'periodsShortOfHours'; classId: string; cells: Cell[]; fillerIds: string[] }
  /**
   * Classes or teachers that must be `busy` in a period, against the teachers, rooms or classes that their lessons then
   * need. Shared lessons could save `shared.hours` of the `shared.cells` like it.
   */
  | { kind: 'periodShort'; cell: Cell; busy: Party; means: Party; shared: { hours: number; cells: Cell[] } | null }
  /**
   * The classes' hours against what the week holds, given that a class with no teacher in one period can have no later
   * lesson that day. Each of `thinPeriods` has a teacher for only so many `classes`, and the costliest comes first.
   * `absentIds` are the teachers whose presence then would help, those with the most hours first.
   */
  | { kind: 'weekTooThin'; thinPeriods: (Cell & { classes: number })[]; absentIds: string[] }
);

/**
 * Shows that no timetable has every lesson and no gap, because something is `needed` more often than it is
 * `available`. It rests on the no-gap rule of `classIds`, and on the fixed or pinned `times`.
 */
export type Proof = Argument & Loss & { classIds: string[]; times: SetTime[] };

/** Proofs that share no course add up. */
const addUp = (proofs: readonly Loss[], figure: keyof Shortfall): number => {
  const density = (proof: Loss): number => proof[figure] / proof.requirementIds.length;
  const counted = new Set<string>();
  let sum = 0;
  let largest = 0;
  for (const proof of proofs.filter((each) => each[figure] > 0).sort((a, b) => density(b) - density(a))) {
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
