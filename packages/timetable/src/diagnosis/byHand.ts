import type { Cell } from '../entities/week';
import { spanOf } from '../numbering/dayMasks';
import { NONE } from '../numbering/slots';
import { type Board, occupantsAt } from '../numbering/formerRules/board';
import type { Conflict } from '../numbering/formerRules/conflict';
import { tryPlacement } from '../numbering/formerRules/placement';
import type { GapReason, UnplacedReason } from './reason';

/**
 * The slots in which all these classes are free. The `snug` ones open no gap: first those that close one, then the ends
 * of the shortest days.
 */
const freeSlotsOf = ({ school, busy }: Board, classes: readonly number[]): { snug: number[]; apart: number[] } => {
  const { dayCount, dayLength, firstOfDay, bitOf } = school.slots;
  const gaps: number[] = [];
  const dayEnds: number[] = [];
  const apart: number[] = [];
  for (let day = 0; day < dayCount; day++) {
    let taken = 0;
    let shortestSpan = dayLength[day]!;
    for (const schoolClass of classes) {
      const mask = busy[schoolClass * dayCount + day]!;
      taken |= mask;
      shortestSpan = Math.min(shortestSpan, spanOf(mask));
    }
    for (let i = 0; i < dayLength[day]!; i++) {
      if ((taken >> i) & 1) continue;
      (i < shortestSpan ? gaps : i === shortestSpan ? dayEnds : apart).push(firstOfDay[day]! + i);
    }
  }
  return { snug: gaps.concat(dayEnds.sort((a, b) => bitOf[a]! - bitOf[b]!)), apart };
};

/** Whether one more lesson of a requirement can be put in by hand, and if not, what stops it. */
export const tryToPlace = (board: Board, requirement: number): UnplacedReason => {
  const { data, slots, classOf } = board.school;
  const classes = classOf[requirement] === NONE ? data.classes.map((_, i) => i) : [classOf[requirement]!];
  const { snug, apart } = freeSlotsOf(board, classes);
  const refusals: Conflict[] = [];
  for (const slot of snug.concat(apart)) {
    const cell = slots.cells[slot]!;
    const [refusal] = tryPlacement(board, requirement, cell).conflicts;
    if (!refusal) return { kind: 'placeable', cell, opensGap: refusals.length >= snug.length };
    refusals.push(refusal);
  }
  return { kind: 'noFreeSlot', refusals };
};

const lastLessonsOf = (board: Board, schoolClass: number): number[] => {
  const { dayCount, firstOfDay } = board.school.slots;
  return firstOfDay.flatMap((first, day) => {
    const span = spanOf(board.busy[schoolClass * dayCount + day]!);
    const lessons = span === 0 ? [] : occupantsAt(board, schoolClass, first + span - 1);
    return lessons.length === 1 ? lessons : [];
  });
};

/** Whether a gap can be closed by one edit: placing one of the `waiting` requirements, or moving a lesson up. */
export const tryToClose = (board: Board, schoolClass: number, cell: Cell, waiting: readonly number[]): GapReason => {
  const { data, classOf } = board.school;
  const refusals: Conflict[] = [];
  for (const requirement of waiting) {
    const [refusal] = tryPlacement(board, requirement, cell).conflicts;
    if (!refusal) return { kind: 'fillable', requirementId: data.requirements[requirement]!.id };
    refusals.push(refusal);
  }
  for (const lesson of lastLessonsOf(board, schoolClass)) {
    const requirement = board.requirementOf[lesson]!;
    if (board.classOf[lesson] !== schoolClass || classOf[requirement] !== schoolClass) continue;
    const [refusal] = tryPlacement(board, requirement, cell, { moving: lesson }).conflicts;
    if (!refusal) return { kind: 'closable', lesson };
    refusals.push(refusal);
  }
  return { kind: 'nothingFits', refusals };
};
