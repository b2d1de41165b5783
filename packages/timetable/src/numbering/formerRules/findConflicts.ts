import type { Cell } from '../../entities/week';
import { recordOfHolder } from '../holders';
import { filled } from '../slots';
import { type Board, EVERY_CLASS, holdersOfLesson } from './board';
import { type Breach, type Conflict, toConflict } from './conflict';
import { breachesOfLesson } from './lessonRules';

export const clashBreach = (board: Board, holder: number): Breach => {
  const { type, id } = recordOfHolder(board.school, holder);
  if (type === 'class') return { kind: 'classClash', classId: id };
  return type === 'teacher' ? { kind: 'teacherClash', teacherId: id } : { kind: 'roomClash', roomId: id };
};

const conflictAmong = (board: Board, breach: Breach, cell: Cell | null, lessons: number[]): Conflict =>
  toConflict(
    breach,
    cell,
    lessons,
    lessons.map((lesson) => board.lessons[lesson]!.requirementId),
  );

const findLessonConflicts = (board: Board): Conflict[] =>
  board.suspects.flatMap((lesson) => {
    const { day, period } = board.lessons[lesson]!;
    return breachesOfLesson(board.school, board.lessons[lesson]!).map((breach) =>
      conflictAmong(board, breach, { day, period }, [lesson]),
    );
  });

const findClashes = (board: Board): Conflict[] => {
  const { count, cells } = board.school.slots;
  const slotsWithCommonClash = new Set<number>();
  const clashes: Conflict[] = [];
  board.crowds.forEach((lessons, key) => {
    const holder = Math.floor(key / count);
    const slot = key % count;
    if (holder >= board.firstTeacher || lessons.some((lesson) => board.classOf[lesson] !== EVERY_CLASS)) {
      clashes.push(conflictAmong(board, clashBreach(board, holder), cells[slot]!, lessons));
    } else if (!slotsWithCommonClash.has(slot)) {
      slotsWithCommonClash.add(slot);
      clashes.push(conflictAmong(board, { kind: 'classClash', classId: null }, cells[slot]!, lessons));
    }
  });
  return clashes;
};

/** One conflict for each owner that has a breach, holding all the lessons that it owns. */
const conflictsOfOwners = (board: Board, ownerOf: number[], breaches: Map<number, Breach>): Conflict[] => {
  if (breaches.size === 0) return [];
  const owned = new Map([...breaches.keys()].map((owner): [number, number[]] => [owner, []]));
  ownerOf.forEach((owner, lesson) => owned.get(owner)?.push(lesson));
  return [...breaches].map(([owner, breach]) => conflictAmong(board, breach, null, owned.get(owner)!));
};

const tooManyLessons = ({ school }: Board, requirement: number, hours: number): Breach => {
  const { id, weeklyHours } = school.data.requirements[requirement]!;
  return { kind: 'tooManyLessons', requirementId: id, hours, required: weeklyHours };
};

export const teacherOverMaximum = ({ school }: Board, teacher: number, hours: number): Breach => {
  const { id, maxWeeklyHours } = school.data.teachers[teacher]!;
  return { kind: 'teacherOverMaximum', teacherId: id, hours, maximum: maxWeeklyHours };
};

const findWeeklyConflicts = (board: Board): Conflict[] => {
  const { lessonCount, teacherLoad } = board;
  const { hoursOf, data } = board.school;
  const surpluses = new Map<number, Breach>();
  const overruns = new Map<number, Breach>();
  for (let requirement = 0; requirement < hoursOf.length; requirement++) {
    const hours = lessonCount[requirement]!;
    if (hours > hoursOf[requirement]!) surpluses.set(requirement, tooManyLessons(board, requirement, hours));
  }
  for (let teacher = 0; teacher < teacherLoad.length; teacher++) {
    const hours = teacherLoad[teacher]!;
    if (hours > data.teachers[teacher]!.maxWeeklyHours)
      overruns.set(teacher, teacherOverMaximum(board, teacher, hours));
  }
  return conflictsOfOwners(board, board.requirementOf, surpluses).concat(
    conflictsOfOwners(board, board.teacherOf, overruns),
  );
};

/** In the order of the week, and those without a cell last. */
export const findConflicts = (board: Board): Conflict[] =>
  findLessonConflicts(board)
    .concat(findClashes(board))
    .sort((a, b) => a.cell!.day - b.cell!.day || a.cell!.period - b.cell!.period)
    .concat(findWeeklyConflicts(board));

/**
 * The lessons that do not count as placed. Taken in stored order, a lesson counts when it breaks no rule against those
 * counted before it. A teacher's maximum is left out, since the score charges for it separately.
 */
export const findUncounted = (board: Board, conflicts: readonly Conflict[]): number[] => {
  if (conflicts.length === 0) return [];
  const { school, requirementOf, slotOf } = board;
  const faulty = new Set<number>();
  const clashing = new Set<number>();
  for (const { cell, lessons } of conflicts) {
    if (cell !== null) for (const lesson of lessons) (lessons.length === 1 ? faulty : clashing).add(lesson);
  }
  const counted = filled(school.hoursOf.length, 0);
  const taken = new Set<number>();
  const uncounted: number[] = [];
  const claimsPlace = (lesson: number): boolean => {
    const keys = holdersOfLesson(board, lesson).map((holder) => holder * school.slots.count + slotOf[lesson]!);
    if (keys.some((key) => taken.has(key))) return false;
    keys.forEach((key) => taken.add(key));
    return true;
  };
  for (let lesson = 0; lesson < requirementOf.length; lesson++) {
    const requirement = requirementOf[lesson]!;
    const isWanted = !faulty.has(lesson) && counted[requirement]! < school.hoursOf[requirement]!;
    if (isWanted && (!clashing.has(lesson) || claimsPlace(lesson))) counted[requirement]!++;
    else uncounted.push(lesson);
  }
  return uncounted;
};
