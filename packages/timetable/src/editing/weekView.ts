import type { HolderType, Room, SchoolClass, SchoolData, Subject, Teacher } from '../entities/records';
import type { Lesson } from '../entities/version';
import { type Cell, type CellKind, cellKind } from '../entities/week';
import { recordOfHolder } from '../numbering/holders';
import { isUnavailable } from '../numbering/numberSchool';
import { CELL_STRIDE, NONE, slotAt } from '../numbering/slots';
import { type Board, boardOf, holderNumber, holdersOfLesson } from '../rules/board';
import type { Conflict } from '../rules/conflict';
import { inspectBoard, type Unplaced } from '../rules/inspect';
import { isRoomTooSmall } from '../rules/lessonRules';
import { unplacedIn, type View } from './unplaced';

/** A lesson with its records. Each is null when the lesson has none or it was deleted. */
export type ShownLesson = {
  index: number;
  lesson: Lesson;
  subject: Subject | null;
  schoolClass: SchoolClass | null;
  teacher: Teacher | null;
  room: Room | null;
  isCommon: boolean;
  isRoomTooSmall: boolean;
  conflicts: Conflict[];
};

export type ShownCell = Cell & {
  kind: CellKind;
  /** More than one is a clash. Lunch and cut-off cells can hold lessons too, after the week has changed. */
  lessons: ShownLesson[];
  /** Only in a class's view. */
  isEmptySlot: boolean;
  /** These two, only in a teacher's view. */
  isUnavailable: boolean;
  isTeacherGap: boolean;
};

export type WeekView = {
  /** By place in `school.days`, then by period − 1. */
  days: ShownCell[][];
  /** On a removed day, or after the last period. */
  outsideWeek: ShownLesson[];
  conflicts: Conflict[];
  unplaced: Unplaced[];
};

export type Trouble = { conflicts: number; emptySlots: number };

const show = (board: Board, index: number): ShownLesson => {
  const { school, lessons } = board;
  const { subjects, classes, teachers, rooms } = school.data;
  const requirement = board.requirementOf[index]!;
  const room = board.roomOf[index]!;
  return {
    index,
    lesson: lessons[index]!,
    subject: requirement === NONE ? null : subjects[school.subjectOf[requirement]!]!,
    schoolClass: classes[board.classOf[index]!] ?? null,
    teacher: teachers[board.teacherOf[index]!] ?? null,
    room: rooms[room] ?? null,
    isCommon: lessons[index]!.classId === null,
    isRoomTooSmall: requirement !== NONE && room !== NONE && isRoomTooSmall(school, requirement, room),
    conflicts: inspectBoard(board).conflictsOfLesson.get(index) ?? [],
  };
};

const isShownIn = ({ type, id }: View, lesson: Lesson): boolean => {
  if (type === 'class') return lesson.classId === id || lesson.classId === null;
  return (type === 'teacher' ? lesson.teacherId : lesson.roomId) === id;
};

const keyOf = ({ day, period }: Cell): number => day * CELL_STRIDE + period;

/** All that the grid of one class, teacher or room shows. */
export const weekView = (data: SchoolData, lessons: readonly Lesson[], view: View): WeekView => {
  const board = boardOf(data, lessons);
  const { emptySlots, teacherGaps, conflicts } = inspectBoard(board);
  const { school: week } = data;
  const holder = holderNumber(board, view);
  const teacher = view.type === 'teacher' && holder !== NONE ? holder - board.firstTeacher : NONE;
  const empty = new Set(
    view.type === 'class' ? emptySlots.filter(({ classId }) => classId === view.id).map(keyOf) : [],
  );
  const idle = new Set(teacher === NONE ? [] : teacherGaps.filter(({ teacherId }) => teacherId === view.id).map(keyOf));

  const days = week.days.map((day) =>
    Array.from({ length: week.periodsPerDay }, (_, i): ShownCell => {
      const cell = { day, period: i + 1 };
      const slot = slotAt(board.school.slots, cell);
      return {
        ...cell,
        kind: cellKind(week, cell),
        lessons: [],
        isEmptySlot: empty.has(keyOf(cell)),
        isUnavailable: teacher !== NONE && slot !== NONE && isUnavailable(board.school, teacher, slot),
        isTeacherGap: idle.has(keyOf(cell)),
      };
    }),
  );
  const outsideWeek: ShownLesson[] = [];
  lessons.forEach((lesson, index) => {
    if (!isShownIn(view, lesson)) return;
    (days[week.days.indexOf(lesson.day)]?.[lesson.period - 1]?.lessons ?? outsideWeek).push(show(board, index));
  });
  return {
    days,
    outsideWeek,
    conflicts: conflicts.filter((conflict) => conflict.lessons.some((index) => isShownIn(view, lessons[index]!))),
    unplaced: unplacedIn(board, view),
  };
};

/** By id, for the classes, teachers or rooms that have any: the conflicts and the outlined cells that their views show. */
export const troubleByView = (data: SchoolData, lessons: readonly Lesson[], type: HolderType): Map<string, Trouble> => {
  const board = boardOf(data, lessons);
  const { conflicts, emptySlots } = inspectBoard(board);
  const troubles = new Map<string, Trouble>();
  const troubleOf = (id: string): Trouble => {
    if (!troubles.has(id)) troubles.set(id, { conflicts: 0, emptySlots: 0 });
    return troubles.get(id)!;
  };
  for (const conflict of conflicts) {
    for (const holder of new Set(conflict.lessons.flatMap((lesson) => holdersOfLesson(board, lesson)))) {
      const record = recordOfHolder(board.school, holder);
      if (record.type === type) troubleOf(record.id).conflicts++;
    }
  }
  if (type === 'class') for (const { classId } of emptySlots) troubleOf(classId).emptySlots++;
  return troubles;
};

/** Where to look for a conflict: at the record at fault if its view shows the conflict, else at the first lesson's. */
export const viewOfConflict = (data: SchoolData, lessons: readonly Lesson[], conflict: Conflict): View | null => {
  const board = boardOf(data, lessons);
  const views = holdersOfLesson(board, conflict.lessons[0]!).map((holder) => recordOfHolder(board.school, holder));
  const [atFault] = conflict.records;
  return views.find(({ type, id }) => type === atFault?.type && id === atFault.id) ?? views[0] ?? null;
};
