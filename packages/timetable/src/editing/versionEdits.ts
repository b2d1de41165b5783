import type { SchoolData } from '../entities/records';
import type { Lesson, TimetableVersion } from '../entities/version';
import { weekOf } from '../entities/week';
import { inspect } from '../rules/inspect';
import type { Edit } from './effect';
import { applyMoves, isSameLesson } from './moves';
import type { Repair } from './repair/repair';

/** The part of a version that editing changes. Whoever saves it derives the score and the report. */
export type Editable = Pick<TimetableVersion, 'lessons' | 'status' | 'week'>;

/** `outdated`: the lessons or the school have changed since the edit was offered, so it has to be asked for again. */
export type EditOutcome<Version> = { refusal: null; version: Version } | { refusal: 'locked' | 'outdated' };

const applyChecked = <Version extends Editable>(
  data: SchoolData,
  version: Version,
  moves: Edit['moves'],
  changes: Partial<Editable>,
): EditOutcome<Version> => {
  if (version.status === 'locked') return { refusal: 'locked' };
  if (moves.some((move) => move.kind !== 'add' && !isSameLesson(move.from, version.lessons[move.index]))) {
    return { refusal: 'outdated' };
  }
  const lessons = applyMoves(version.lessons, moves);
  const arrived = new Set<Lesson>();
  const grown = new Set<string>();
  for (const move of moves) {
    if (move.kind === 'remove') continue;
    arrived.add(move.to);
    if (move.kind === 'add') grown.add(`tooManyLessons ${move.to.requirementId}`);
    if (move.kind === 'add' || move.from.teacherId !== move.to.teacherId) grown.add(`overMaximum ${move.to.teacherId}`);
  }
  const breaksRule = inspect(data, lessons).conflicts.some((conflict) => {
    if (conflict.kind === 'tooManyLessons') return grown.has(`tooManyLessons ${conflict.requirementId}`);
    if (conflict.kind === 'teacherOverMaximum') return grown.has(`overMaximum ${conflict.teacherId}`);
    return conflict.lessons.some((index) => arrived.has(lessons[index]!));
  });
  return breaksRule ? { refusal: 'outdated' } : { refusal: null, version: { ...version, ...changes, lessons } };
};

/** Applies a fill, move, swap, removal or chain, and marks the version edited. */
export const applyEdit = <Version extends Editable>(
  data: SchoolData,
  version: Version,
  edit: Edit,
): EditOutcome<Version> => applyChecked(data, version, edit.moves, { status: 'edited' });

/** A repaired version fits today's week, so it is no longer stale. Its status stays, as nothing was placed by hand. */
export const applyRepair = <Version extends Editable>(
  data: SchoolData,
  version: Version,
  repair: Repair,
): EditOutcome<Version> => applyChecked(data, version, repair.moves, { week: weekOf(data.school) });
