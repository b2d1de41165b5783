import { cachedByIdentity } from '../cachedByIdentity';
import { freeBetween, type Holder, NONE } from '../compile';
import {
  type Cell,
  type CellKind,
  cellKind,
  type HolderType,
  type Lesson,
  type Room,
  type SchoolClass,
  shownGroup,
  type Subject,
  type Teacher,
} from '../entities';
import { distinct, groupBy, groupByEach } from '../lists';
import { blocksOf, isFixed, isPinned, lessonsHolding } from '../rules/blocks';
import type { Board, BoardBlock } from '../rules/board';
import { onBoard } from '../rules/boardOf';
import { isRoomTooSmall } from '../rules/breaches';
import type { Conflict } from '../rules/conflict';
import { holderOf, holdersOfLesson, type View, viewOf } from '../rules/holders';
import { conflictsOfBlock, inspectBoard } from '../rules/inspect';
import { type Waiting, waitingFor } from './waiting';

/** One course's lesson in a block. Records that were deleted are null, or left out. */
type ShownLesson = {
  index: number;
  lesson: Lesson;
  subject: Subject | null;
  group: string | null;
  classes: SchoolClass[];
  teachers: Teacher[];
  room: Room | null;
  isCommon: boolean;
  isRoomTooSmall: boolean;
};

/** Blocks that overlap are a clash. Lunch and cut-off cells can hold blocks too, after the week has changed. */
export type ShownBlock = Cell & {
  /** That of its first part. Any of its lessons stands for it in an edit. */
  index: number;
  length: number;
  /** The lessons that have the view's class, teacher or room, and all that run together. */
  parts: ShownLesson[];
  allParts: ShownLesson[];
  isFixed: boolean;
  isPinned: boolean;
  conflicts: Conflict[];
};

export type ShownCell = Cell & {
  kind: CellKind;
  isTaken: boolean;
  isUnavailable: boolean;
  /** Only in a class's view. */
  isEmptySlot: boolean;
  /** Only in a teacher's view. */
  isTeacherGap: boolean;
};

export type WeekView = {
  /** By place in `daysInOrder`, then by period − 1. */
  days: ShownCell[][];
  /** In the order of the week. */
  blocks: ShownBlock[];
  /** On a removed day, or after the last period. */
  outsideWeek: ShownBlock[];
  conflicts: Conflict[];
  waiting: Waiting[];
};

export type Trouble = { conflicts: number; emptySlots: number };

const showLesson = ({ school, lessons }: Board, index: number): ShownLesson => {
  const { data, classes, teachers } = school;
  const lesson = lessons[index]!;
  const course = school.courseById.get(lesson.requirementId);
  const shown: ShownLesson = {
    index,
    lesson,
    subject: course?.subject ?? null,
    group: shownGroup(course?.record.group, course?.subject?.name),
    classes: [],
    teachers: [],
    room: null,
    isCommon: lesson.classId === null && course?.record.isCommon === true,
    isRoomTooSmall: isRoomTooSmall(school, lesson),
  };
  holdersOfLesson(school, lesson).forEach(({ type, number }) => {
    if (type === 'class') shown.classes.push(data.classes[number]!);
    else if (type === 'teacher') shown.teachers.push(data.teachers[number - classes.length]!);
    else shown.room = data.rooms[number - classes.length - teachers.length]!;
  });
  return shown;
};

// A common course is in every class's row, so what does not depend on the view is worked out once.
const wholeBlocksOf = cachedByIdentity((board: Board) =>
  cachedByIdentity((block: BoardBlock): ShownBlock => {
    const parts = block.lessons.map((place) => showLesson(board, place));
    return {
      ...block.cell,
      index: block.lessons[0]!,
      length: block.length,
      parts,
      allParts: parts,
      isFixed: isFixed(block),
      isPinned: isPinned(board, block),
      conflicts: conflictsOfBlock(board, block),
    };
  }),
);

const showBlock = (board: Board, block: BoardBlock, holder: Holder): ShownBlock => {
  const whole = wholeBlocksOf(board)(block);
  if (block.lessons.length === 1) return whole;
  const own = lessonsHolding(board, block, holder);
  return { ...whole, index: own[0]!, parts: whole.parts.filter(({ index }) => own.includes(index)) };
};

/** The block of the lesson at `index`, with all its parts. */
export const blockAt = onBoard((board, index: number): ShownBlock => wholeBlocksOf(board)(board.blockOf[index]!));

const emptySlotsOf = cachedByIdentity((board: Board) => groupBy(inspectBoard(board).emptySlots, (at) => at.classId));

const showDays = (board: Board, holder: Holder | undefined): ShownCell[][] => {
  const { slots, data } = board.school;
  const empty = (holder?.type === 'class' && emptySlotsOf(board).get(holder.id)) || [];
  return slots.usable.map((usable, number) => {
    const busy = holder ? board.busy[holder.dayRow + number]! : 0;
    const open = holder?.open[number] ?? usable;
    const gaps = holder?.type === 'teacher' ? freeBetween(busy & open) & open : 0;
    return slots.cells.slice(number * slots.width, (number + 1) * slots.width).map((cell, i) => ({
      day: cell.day,
      period: cell.period,
      kind: usable & (1 << i) ? 'usable' : cellKind(data.school, cell),
      isTaken: (busy & (1 << i)) !== 0,
      isUnavailable: (usable & ~open & (1 << i)) !== 0,
      isEmptySlot: empty.length > 0 && empty.some(({ day, period }) => day === cell.day && period === cell.period),
      isTeacherGap: (gaps & (1 << i)) !== 0,
    }));
  });
};

/** A week shows the conflicts of every block in it. */
const conflictsByHolder = cachedByIdentity((board: Board): Map<Holder, Conflict[]> => {
  const heldIn = ({ lessons }: Conflict): Holder[] => lessons.flatMap((place) => board.blockOf[place]!.held);
  return groupByEach(inspectBoard(board).conflicts, (conflict) => distinct(heldIn(conflict)));
});

/** All that the grid of one class, teacher or room shows. After the first, a view costs only its own lessons. */
export const weekView = onBoard((board, view: View): WeekView => {
  const holder = holderOf(board.school, view);
  const blocks = holder
    ? [...blocksOf(board, holder)].sort((a, b) => a.day - b.day || a.cell.period - b.cell.period)
    : [];
  const show = (block: BoardBlock): ShownBlock => showBlock(board, block, holder!);
  return {
    days: showDays(board, holder),
    blocks: blocks.filter(({ day }) => day !== NONE).map(show),
    outsideWeek: blocks.filter(({ day }) => day === NONE).map(show),
    conflicts: (holder && conflictsByHolder(board).get(holder)) ?? [],
    waiting: waitingFor(board, holder),
  };
});

/** By id, for the classes, teachers or rooms that have any: the conflicts in their weeks, and a class's empty slots. */
export const troubleByView = onBoard((board, type: HolderType): Map<string, Trouble> => {
  const { emptySlotsOfClass } = inspectBoard(board);
  const troubles = [...board.school.holderById[type]].map(([id, holder]): [string, Trouble] => {
    const conflicts = conflictsByHolder(board).get(holder)?.length ?? 0;
    return [id, { conflicts, emptySlots: (type === 'class' && emptySlotsOfClass.get(id)) || 0 }];
  });
  return new Map(troubles.filter(([, { conflicts, emptySlots }]) => conflicts + emptySlots > 0));
});

/** Where to look for a conflict: at a record at fault if its week shows the conflict, else at the first lesson's. */
export const viewOfConflict = onBoard((board, conflict: Conflict): View | null => {
  const { held } = board.blockOf[conflict.lessons[0]!]!;
  const atFault = 'classIds' in conflict ? { type: 'class', id: conflict.classIds[0] } : conflict.records[0];
  const holder = held.find(({ type, id }) => type === atFault?.type && id === atFault.id) ?? held[0];
  return holder ? viewOf(holder) : null;
});
