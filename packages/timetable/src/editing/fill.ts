import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { NONE } from '../numbering/slots';
import { type Board, boardOf } from '../rules/board';
import type { Conflict } from '../rules/conflict';
import { type Placement, tryPlacement } from '../rules/placement';
import { compareEdits, type Edit, toEdit } from './effect';
import { moveTo } from './moves';
import { sourcesOf, unplacedIn, type View } from './unplaced';
import type { Verdict } from './verdicts';

export type FillList = {
  /** The unplaced lessons that can go in the cell, best first. `lesson` has its room, and `hours` are left to place. */
  options: { lesson: Lesson; hours: number; edit: Edit }[];
  /** The view's other unplaced lessons, with what blocks each. */
  blocked: { requirementId: string; hours: number; conflicts: Conflict[] }[];
};

type Attempt = Placement & { source: number };

/** The attempt that breaks least, from among the requirement's sources. */
const tryFilling = (board: Board, requirement: number, sources: number[], cell: Cell, room: number): Attempt =>
  sources
    .map((source) => ({ source, ...tryPlacement(board, requirement, cell, { moving: source, room }) }))
    .reduce((best, attempt) => (attempt.conflicts.length < best.conflicts.length ? attempt : best));

const editFor = (board: Board, { source, lesson }: Attempt): Edit =>
  toEdit(board, [moveTo(board.lessons, source, lesson)]);

/** In a room's view, the lessons go in that room. */
export const roomOfView = ({ school }: Board, { type, id }: View): number =>
  type === 'room' ? (school.roomNumber.get(id) ?? NONE) : NONE;

export const fillList = (data: SchoolData, lessons: readonly Lesson[], view: View, cell: Cell): FillList => {
  const board = boardOf(data, lessons);
  const list: FillList = { options: [], blocked: [] };
  for (const { requirementId, hours } of unplacedIn(board, view)) {
    const requirement = board.school.requirementNumber.get(requirementId)!;
    const attempt = tryFilling(board, requirement, sourcesOf(board, requirement), cell, roomOfView(board, view));
    if (attempt.conflicts.length > 0) list.blocked.push({ requirementId, hours, conflicts: attempt.conflicts });
    else list.options.push({ lesson: attempt.lesson, hours, edit: editFor(board, attempt) });
  }
  list.options.sort((a, b) => compareEdits(a.edit, b.edit) || b.hours - a.hours);
  return list;
};

/** Where an unplaced lesson can go: a verdict on every usable cell, or none when the requirement is fully placed. */
export const verdictsForUnplaced = (data: SchoolData, lessons: readonly Lesson[], requirementId: string): Verdict[] => {
  const board = boardOf(data, lessons);
  const requirement = board.school.requirementNumber.get(requirementId);
  const sources = requirement === undefined ? [] : sourcesOf(board, requirement);
  if (sources.length === 0) return [];
  return board.school.slots.cells.map((cell) => {
    const attempt = tryFilling(board, requirement!, sources, cell, NONE);
    return attempt.conflicts.length > 0
      ? { kind: 'refused', cell, conflicts: attempt.conflicts, swapConflicts: [] }
      : { kind: 'free', cell, edit: editFor(board, attempt) };
  });
};
