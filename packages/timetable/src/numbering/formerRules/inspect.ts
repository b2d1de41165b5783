import { cachedByIdentity } from '../../cachedByIdentity';
import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import type { Cell } from '../../entities/week';
import { FREE_BEFORE_LAST, spanOf } from '../dayMasks';
import { filled, NONE } from '../slots';
import { type Board, boardOf } from './board';
import type { Conflict } from './conflict';
import { findConflicts, findUncounted } from './findConflicts';
import { type Discomfort, findDiscomfort, findSmallRooms, type SmallRoom } from './findDiscomfort';

export const SCORE_PENALTY = { classGap: 2, capOverrun: 5 } as const;

export type ClassCell = Cell & { classId: string };

/** Of the `hours` that do not count as placed, `missing` have no lesson at all. The rest have one in conflict. */
export type Unplaced = { requirementId: string; hours: number; missing: number };

export type Overrun = { teacherId: string; hours: number; maximum: number };

/** Everything that can be said of a timetable against today's data. A lesson is named by its place in the list. */
export type Inspection = Discomfort & {
  /** From 0 to 100, rounded down, and at most 99 with any conflict. */
  score: number;
  /** The score neither rounded nor clamped, for ranking. */
  points: number;
  placed: number;
  required: number;
  conflicts: Conflict[];
  /** Only the lessons that have any. */
  conflictsOfLesson: Map<number, Conflict[]>;
  /** The lessons that do not count as placed, in stored order. */
  uncounted: number[];
  unplaced: Unplaced[];
  overCap: Overrun[];
  classGaps: ClassCell[];
  /** The cells to outline: class gaps and, for a class with more unplaced lessons than gaps, each day's next period. */
  emptySlots: ClassCell[];
  /** Summed over classes, the larger of gaps and unplaced lessons. */
  emptySlotCount: number;
  smallRooms: SmallRoom[];
};

const findUnplaced = ({ school, lessonCount, requirementOf }: Board, uncounted: number[]): Unplaced[] => {
  const { hoursOf, data } = school;
  const counted = lessonCount.slice();
  for (const lesson of uncounted) if (requirementOf[lesson] !== NONE) counted[requirementOf[lesson]!]!--;
  const unplaced: Unplaced[] = [];
  for (let requirement = 0; requirement < hoursOf.length; requirement++) {
    const hours = hoursOf[requirement]! - counted[requirement]!;
    if (hours === 0) continue;
    const missing = Math.max(0, hoursOf[requirement]! - lessonCount[requirement]!);
    unplaced.push({ requirementId: data.requirements[requirement]!.id, hours, missing });
  }
  return unplaced;
};

const findEmptySlots = (
  { school, busy }: Board,
  unplaced: Unplaced[],
): Pick<Inspection, 'classGaps' | 'emptySlots' | 'emptySlotCount'> => {
  const { classes } = school.data;
  const { dayCount, dayLength, firstOfDay, cells } = school.slots;
  const ownUnplaced = filled(classes.length, 0);
  let commonUnplaced = 0;
  for (const { requirementId, hours } of unplaced) {
    const schoolClass = school.classOf[school.requirementNumber.get(requirementId)!]!;
    if (schoolClass === NONE) commonUnplaced += hours;
    else ownUnplaced[schoolClass]! += hours;
  }

  const classGaps: ClassCell[] = [];
  const dayEnds: ClassCell[] = [];
  let emptySlotCount = 0;
  for (let schoolClass = 0; schoolClass < classes.length; schoolClass++) {
    const classId = classes[schoolClass]!.id;
    const gapsBefore = classGaps.length;
    for (let day = 0; day < dayCount; day++) {
      let free = FREE_BEFORE_LAST[busy[schoolClass * dayCount + day]!]!;
      for (let slot = firstOfDay[day]!; free !== 0; slot++, free >>= 1) {
        if (free & 1) classGaps.push({ classId, ...cells[slot]! });
      }
    }
    const gaps = classGaps.length - gapsBefore;
    const waiting = ownUnplaced[schoolClass]! + commonUnplaced;
    emptySlotCount += Math.max(gaps, waiting);
    for (let day = 0; waiting > gaps && day < dayCount; day++) {
      const end = spanOf(busy[schoolClass * dayCount + day]!);
      if (end < dayLength[day]!) dayEnds.push({ classId, ...cells[firstOfDay[day]! + end]! });
    }
  }
  return { classGaps, emptySlots: classGaps.concat(dayEnds), emptySlotCount };
};

const groupByLesson = (conflicts: Conflict[]): Map<number, Conflict[]> => {
  const groups = new Map<number, Conflict[]>();
  for (const conflict of conflicts) {
    for (const lesson of conflict.lessons) {
      if (groups.has(lesson)) groups.get(lesson)!.push(conflict);
      else groups.set(lesson, [conflict]);
    }
  }
  return groups;
};

export const inspectBoard = cachedByIdentity((board: Board): Inspection => {
  const conflicts = findConflicts(board);
  const uncounted = findUncounted(board, conflicts);
  const unplaced = findUnplaced(board, uncounted);
  const empty = findEmptySlots(board, unplaced);
  const overCap = conflicts.flatMap((conflict): Overrun[] =>
    conflict.kind === 'teacherOverMaximum'
      ? [{ teacherId: conflict.teacherId, hours: conflict.hours, maximum: conflict.maximum }]
      : [],
  );
  const placed = board.lessons.length - uncounted.length;
  const required = board.school.requiredHours;
  const points =
    (100 * placed) / (required || 1) -
    SCORE_PENALTY.classGap * empty.classGaps.length -
    SCORE_PENALTY.capOverrun * overCap.length;
  return {
    score: Math.max(0, Math.min(conflicts.length > 0 ? 99 : 100, Math.floor(points))),
    points,
    placed,
    required,
    conflicts,
    conflictsOfLesson: groupByLesson(conflicts),
    uncounted,
    unplaced,
    overCap,
    ...empty,
    ...findDiscomfort(board),
    smallRooms: findSmallRooms(board),
  };
});

/** The result is cached by the identity of both arguments, so neither may be changed in place afterwards. */
export const inspect = (data: SchoolData, lessons: readonly Lesson[]): Inspection =>
  inspectBoard(boardOf(data, lessons));
