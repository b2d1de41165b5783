import {
  blockAt,
  type Cell,
  type ChainGoal,
  compareEffects,
  type Edit,
  type Lesson,
  type SchoolData,
  type Verdict,
  verdictsFor,
  verdictsForUnplaced,
  type View,
} from '@school-timetable/timetable';

export type Unplaced = { requirementId: string; length: number };

/** The lesson that the user is moving or placing, and what each cell would say to its starting there. */
export type Hand = Unplaced & {
  /** Null for a lesson that is not placed yet. */
  from: (Cell & { index: number }) | null;
  verdicts: Verdict[];
  /** The blocked cell that was last tried. */
  refused: (Verdict & { kind: 'refused' }) | null;
  /** The ways to make room, where any are wanted. */
  chains: Edit[] | 'seeking' | null;
};

export const isSameCell = (a: Cell, b: Cell | null | undefined): boolean => a.day === b?.day && a.period === b.period;

type Offer = Extract<Verdict, { edit: Edit }>;

const isOffer = (verdict: Verdict): verdict is Offer => 'edit' in verdict;

export const fitsSomewhere = ({ verdicts }: Hand): boolean => verdicts.some(isOffer);

/** The moves and swaps that are legal, best first. */
export const offersOf = ({ verdicts }: Hand): Offer[] =>
  verdicts.filter(isOffer).sort((a, b) => compareEffects(a.edit.effect, b.edit.effect));

export const verdictOn = (hand: Hand | null, cell: Cell | null): Verdict | null =>
  hand?.verdicts.find((each) => isSameCell(each.cell, cell)) ?? null;

export const handWithPlaced = (data: SchoolData, lessons: readonly Lesson[], index: number, view: View): Hand => {
  const { day, period, length } = blockAt(data, lessons, index);
  const { requirementId } = lessons[index]!;
  const verdicts = verdictsFor(data, lessons, index, view);
  return { requirementId, length, from: { day, period, index }, verdicts, refused: null, chains: null };
};

/** Null when none is left to place. */
export const handWithUnplaced = (data: SchoolData, lessons: readonly Lesson[], lesson: Unplaced): Hand | null => {
  const { requirementId, length } = lesson;
  const verdicts = verdictsForUnplaced(data, lessons, { requirementId, length });
  return verdicts.length > 0 ? { requirementId, length, from: null, verdicts, refused: null, chains: null } : null;
};

/** Room is sought in a cell that was refused, or anywhere for an unplaced lesson that fits nowhere. */
export const goalOf = (hand: Hand): ChainGoal | null => {
  const { requirementId, length, from, refused } = hand;
  if (from) return refused && { kind: 'move', index: from.index, cell: refused.cell };
  return refused || !fitsSomewhere(hand) ? { kind: 'place', requirementId, length, cell: refused?.cell } : null;
};
