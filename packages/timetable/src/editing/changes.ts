import { compile, type Course, type Holder } from '../compile';
import type { HolderType, SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import { holdersOfLesson } from '../rules/holders';
import { isPinning, type Move, movesBetween } from './moves';

/** The lessons that differ, and whose week is no longer the same, in the order of the school's lists. */
export type Changes = { moves: Move[]; classIds: string[]; teacherIds: string[]; roomIds: string[] };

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
  const changed: Record<HolderType, Set<string>> = { class: new Set(), teacher: new Set(), room: new Set() };
  const note = ({ type, id }: Holder): unknown => changed[type].add(id);
  gone.forEach((lesson) => holdersOfLesson(schoolBefore, lesson).forEach(note));
  come.forEach((lesson) => holdersOfLesson(school, lesson).forEach(note));
  const idsOf = (holders: Holder[]): string[] => holders.flatMap(({ type, id }) => (changed[type].has(id) ? id : []));
  return { moves, classIds: idsOf(school.classes), teacherIds: idsOf(school.teachers), roomIds: idsOf(school.rooms) };
};
