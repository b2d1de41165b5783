import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, filled, freeBetween, type Holder, slotsIn, UP_TO_LAST } from '../compile';
import type { Cell } from '../entities';
import { distinct, groupBy, groupByEach } from '../lists';
import { blocksOf, hoursIn } from './blocks';
import { type Board, type BoardBlock, hasLesson } from './board';
import { onBoard } from './boardOf';
import type { Conflict } from './conflict';
import { findSmallRooms, type SmallRoom } from './discomfort';
import { conflictsOf, uncountedOf } from './findConflicts';
import { type Discomfort, discomfortIn } from './readings';

export const SCORE_PENALTY = { classGap: 2, capOverrun: 5 } as const;

export type ClassCell = Cell & { classId: string };

/** Of the `hours` that do not count as placed, `missing` have no lesson at all. The rest have one in conflict. */
export type Unplaced = { requirementId: string; hours: number; missing: number };

type EmptySlots = {
  classGaps: ClassCell[];
  /** The cells to outline: class gaps and, for a class with more missing periods than gaps, where it could take them. */
  emptySlots: ClassCell[];
  /** By id, for the classes that have any: the larger of its gaps and its missing periods. */
  emptySlotsOfClass: Map<string, number>;
  emptySlotCount: number;
};

/** Everything that can be said of a timetable against today's data. A lesson is named by its place in the list. */
export type Inspection = Discomfort &
  EmptySlots & {
    /** From 0 to 100, rounded down, and at most 99 with any conflict. */
    score: number;
    /** The score neither rounded nor clamped, for ranking. */
    points: number;
    /** These three are in periods, summed over courses. */
    placed: number;
    required: number;
    missing: number;
    conflicts: Conflict[];
    /** Only the lessons that have any. */
    conflictsOfLesson: Map<number, Conflict[]>;
    /** The lessons that do not count as placed, in stored order. */
    uncounted: number[];
    unplaced: Unplaced[];
    overCap: (Conflict & { kind: 'teacherOverMaximum' })[];
    smallRooms: SmallRoom[];
  };

const findUnplaced = (board: Board): Unplaced[] => {
  const uncounted = uncountedOf(board);
  const short = board.school.kinds.filter(({ number, count }) => board.used[number] !== count);
  const bundles = new Set([...short, ...board.suspects, ...uncounted].map(({ bundle }) => bundle));
  const courses = [...bundles].flatMap((bundle) => bundle?.courses ?? []).sort((a, b) => a.number - b.number);
  return courses.flatMap((course) => {
    const stored = blocksOf(board, course.bundle).filter((block) => hasLesson(board, block, course));
    const hours = course.bundle.hours - hoursIn(stored.filter((block) => !uncounted.has(block)));
    const missing = Math.max(0, course.bundle.hours - hoursIn(stored));
    return hours > 0 ? { requirementId: course.record.id, hours, missing } : [];
  });
};

/** By class. Courses that run together count once, and not for a period in which any of them has a lesson. */
const missingOfClasses = ({ school }: Board, unplaced: Unplaced[]): number[] => {
  const missing = filled(school.classes.length, 0);
  const bundleOf = ({ requirementId }: Unplaced): Bundle => school.courseById.get(requirementId)!.bundle;
  groupBy(unplaced, bundleOf).forEach((courses, { holders, classCount }) => {
    const periods = Math.min(...courses.map((course) => course.missing));
    for (let i = 0; i < classCount; i++) missing[holders[i]!.number]! += periods;
  });
  return missing;
};

const findEmptySlots = (board: Board, unplaced: Unplaced[]): EmptySlots => {
  const { slots, classes } = board.school;
  const cellsIn = ({ id }: Holder, day: number, mask: number): ClassCell[] =>
    slotsIn(slots, day, mask).map((slot) => ({ classId: id, ...slots.cells[slot]! }));
  const whereToAdd = (holder: Holder): ClassCell[] =>
    holder.open.flatMap((open, day) => {
      const busy = board.busy[holder.dayRow + day]! & open;
      const after = open & ~UP_TO_LAST[busy]!;
      return cellsIn(holder, day, (after & -after) | (holder.gapsAllowed ? freeBetween(busy) & open : 0));
    });

  const missing = missingOfClasses(board, unplaced);
  const classGaps = board.readings.classGaps.flatMap(({ holder, day, mask }) => cellsIn(holder, day, mask));
  const gapsOf = groupBy(classGaps, ({ classId }) => classId);
  const counts = classes.map(({ id, number }) => Math.max(missing[number]!, gapsOf.get(id)?.length ?? 0));
  const short = classes.filter(({ id, number }) => missing[number]! > (gapsOf.get(id)?.length ?? 0));
  return {
    classGaps,
    emptySlots: classGaps.concat(short.flatMap(whereToAdd)),
    emptySlotsOfClass: new Map(classes.flatMap(({ id, number }) => (counts[number] ? [[id, counts[number]]] : []))),
    emptySlotCount: counts.reduce((sum, count) => sum + count, 0),
  };
};

export const inspectBoard = cachedByIdentity((board: Board): Inspection => {
  const conflicts = conflictsOf(board);
  const unplaced = findUnplaced(board);
  const empty = findEmptySlots(board, unplaced);
  const overCap = conflicts.filter((conflict) => conflict.kind === 'teacherOverMaximum');
  const required = board.school.requiredHours;
  const placed = unplaced.reduce((left, { hours }) => left - hours, required);
  const penalty = SCORE_PENALTY.classGap * empty.classGaps.length + SCORE_PENALTY.capOverrun * overCap.length;
  const points = (100 * placed) / (required || 1) - penalty;
  return {
    score: Math.max(0, Math.min(conflicts.length > 0 ? 99 : 100, Math.floor(points))),
    points,
    placed,
    required,
    missing: unplaced.reduce((sum, { missing }) => sum + missing, 0),
    conflicts,
    conflictsOfLesson: groupByEach(conflicts, ({ lessons }) => lessons),
    uncounted: [...uncountedOf(board)].flatMap(({ lessons }) => lessons).sort((a, b) => a - b),
    unplaced,
    overCap,
    ...empty,
    ...discomfortIn(board.readings),
    smallRooms: findSmallRooms(board),
  };
});

export const conflictsOfBlock = (board: Board, { lessons }: BoardBlock): Conflict[] =>
  distinct(lessons.flatMap((place) => inspectBoard(board).conflictsOfLesson.get(place) ?? []));

/** The result is cached by the identity of both arguments, so neither may be changed in place afterwards. */
export const inspect = onBoard(inspectBoard);
