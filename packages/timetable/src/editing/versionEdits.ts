import { type SchoolData, type TimetableVersion, weekOf } from '../entities';
import type { Conflict } from '../rules/conflict';
import { inspect } from '../rules/inspect';
import { applyMoves, isPinning, isSameLesson, type Move } from './moves';

/** The part of a version that editing changes. Whoever saves it derives the score and the report. */
export type Editable = Pick<TimetableVersion, 'lessons' | 'status' | 'week'>;

/** `outdated`: the lessons or the school have changed since the edit was offered, so it has to be asked for again. */
export type EditOutcome<Version> = { refusal: null; version: Version } | { refusal: 'locked' | 'outdated' };

const sizeOf = (conflict: Conflict): number => ('amount' in conflict ? conflict.amount : conflict.lessons.length);

/** An edit may leave a course's or a teacher's week over its limit, as long as it adds nothing to that. */
const wasThereBefore = (conflict: Conflict, before: Conflict[]): boolean =>
  conflict.cell === null &&
  before.some(
    (old) => old.cell === null && old.records[0]!.id === conflict.records[0]!.id && sizeOf(old) >= sizeOf(conflict),
  );

type Apply = <Version extends Editable>(
  data: SchoolData,
  version: Version,
  edit: { moves: Move[] },
) => EditOutcome<Version>;

const applyChecked: Apply = (data, version, { moves }) => {
  if (version.status === 'locked') return { refusal: 'locked' };
  if (moves.some((move) => move.kind !== 'add' && !isSameLesson(move.from, version.lessons[move.index]))) {
    return { refusal: 'outdated' };
  }
  const lessons = applyMoves(version.lessons, moves);
  const arrived = new Set(moves.flatMap((move) => (move.kind === 'remove' || isPinning(move) ? [] : move.to)));
  const breaksRule = inspect(data, lessons).conflicts.some(
    (conflict) =>
      conflict.lessons.some((place) => arrived.has(lessons[place]!)) &&
      !wasThereBefore(conflict, inspect(data, version.lessons).conflicts),
  );
  return breaksRule ? { refusal: 'outdated' } : { refusal: null, version: { ...version, lessons } };
};

/** Applies a fill, move, swap, removal, pin or chain, and marks the version edited. */
export const applyEdit: Apply = (data, version, edit) =>
  applyChecked(data, { ...version, status: version.status === 'locked' ? 'locked' : 'edited' }, edit);

/** A repaired version fits today's week, so it is no longer stale. Its status stays, as nothing was placed by hand. */
export const applyRepair: Apply = (data, version, edit) =>
  applyChecked(data, { ...version, week: weekOf(data.school) }, edit);
