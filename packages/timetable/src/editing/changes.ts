import { compile, type Course, type Holder } from '../compile';
import type { Lesson, SchoolData } from '../entities';
import { holderOf, holdersOfLesson } from '../rules/holders';
import { isPinning, type Move, movesBetween } from './moves';

/** The lessons that differ, and whose week is no longer the same, in the order of the school's lists. */
export type Changes = { moves: Move[]; classIds: string[]; teacherIds: string[] };

/** What a sheet shows of a course that its lessons do not store. */
const lookOf = ({ subject, record, classes = [], teachers = [] }: Partial<Course> = {}): string =>
  JSON.stringify([subject?.id, record?.group || null, classes.concat(teachers).map(({ id }) => id)]);

/** A pin is no change. `dataBefore` is for a timetable that keeps its own copy of the school. */
export const changesBetween = (
  data: SchoolData,
  before: readonly Lesson[],
  after: readonly Lesson[],
  dataBefore = data,
): Changes => {
  const [school, schoolBefore] = [compile(data), compile(dataBefore)];
  const moves = movesBetween(before, after).filter((move) => !isPinning(move));
  const isRedrawn = ({ requirementId: id }: Lesson): boolean =>
    school !== schoolBefore && lookOf(school.courseById.get(id)) !== lookOf(schoolBefore.courseById.get(id));
  const gone = [...moves.flatMap((move) => (move.kind === 'add' ? [] : move.from)), ...before.filter(isRedrawn)];
  const come = [...moves.flatMap((move) => (move.kind === 'remove' ? [] : move.to)), ...after.filter(isRedrawn)];
  const left = gone.flatMap((lesson) => holdersOfLesson(schoolBefore, lesson)).map((it) => holderOf(school, it));
  const changed = new Set([...left, ...come.flatMap((lesson) => holdersOfLesson(school, lesson))]);
  const idsOf = (all: Holder[]): string[] => all.filter((holder) => changed.has(holder)).map(({ id }) => id);
  return { moves, classIds: idsOf(school.classes), teacherIds: idsOf(school.teachers) };
};
