import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, compile, type Compiled, type Course, filled, type Holder, NONE } from '../compile';
import type { HolderType, RecordRef, SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';

/** The class, teacher or room whose week is on screen. */
export type View = RecordRef<HolderType>;

/** A block as it is stored: the lessons of one bundle that have the same start and length. It may lack some. */
export type BoardBlock = {
  /** Places in the list of lessons. */
  lessons: number[];
  /** Null when the course was deleted. */
  bundle: Bundle | null;
  cell: Cell;
  length: number;
  /** As `Slots` numbers them. Outside the week the day is `NONE`, and there are no periods. */
  day: number;
  periods: number;
  /** Each once. */
  held: Holder[];
};

/** Who is where, in any timetable, however broken. */
export type Board = {
  school: Compiled;
  lessons: readonly Lesson[];
  blocks: BoardBlock[];
  /** By place in the list of lessons. */
  blockOf: BoardBlock[];
  /** Day masks by `holder.dayRow + day`. */
  busy: Uint16Array;
  /** The holders that may have two lessons at once, and the blocks that may break another rule. No others do. */
  crowded: Set<Holder>;
  suspects: BoardBlock[];
};

const NO_LESSONS: number[] = [];

export const viewOf = ({ type, id }: Holder): View => ({ type, id });

export const holderOf = ({ holderById }: Compiled, { type, id }: View): Holder | undefined => holderById[type].get(id);

/** A lesson stays with the class and teacher that it was placed for, even when its course has changed since. */
export const holdersOfLesson = ({ courseById, holderById }: Compiled, lesson: Lesson): Holder[] => {
  const course = courseById.get(lesson.requirementId);
  const named = (type: HolderType, ids: (string | null)[]): Holder[] =>
    [...new Set(ids)].flatMap((id) => (id === null ? [] : (holderById[type].get(id) ?? [])));
  const classes =
    course?.record.classId === lesson.classId
      ? course.classes
      : named('class', [lesson.classId, ...(course?.record.sharedWith ?? [])]);
  const teachers =
    course?.record.teacherId === lesson.teacherId
      ? course.teachers
      : named('teacher', [lesson.teacherId, ...(course?.record.coTeacherIds ?? [])]);
  return classes.concat(teachers, holderById.room.get(lesson.roomId ?? '') ?? []);
};

/** A block that holds `held` at a cell, with no lessons yet. */
export const blockAtCell = (
  { slots }: Compiled,
  bundle: Bundle | null,
  { day: weekday, period }: Cell,
  length: number,
  held: Holder[],
): BoardBlock => {
  const { width } = slots;
  const day = period > 0 && period <= width ? (slots.dayNumber[weekday] ?? NONE) : NONE;
  const periods = day === NONE ? 0 : (((1 << length) - 1) << (period - 1)) & ((1 << width) - 1);
  const cell = day === NONE ? { day: weekday, period } : slots.cells[day * width + period - 1]!;
  return { lessons: NO_LESSONS, bundle, cell, length, day, periods, held };
};

/** Marks a block's periods as taken. */
const occupy = ({ busy, crowded }: Board, { held, day, periods }: BoardBlock): void => {
  for (let i = day === NONE ? -1 : held.length - 1; i >= 0; i--) {
    const key = held[i]!.dayRow + day;
    const before = busy[key]!;
    if ((before & periods) !== 0) crowded.add(held[i]!);
    busy[key] = before | periods;
  }
};

/** Counts a block against a kind that may start there, if one has a block left. */
const claimsKind = (used: Uint8Array, { kinds }: Bundle, { length, day, periods }: BoardBlock): boolean => {
  for (let i = day === NONE ? kinds.length : 0; i < kinds.length; i++) {
    const kind = kinds[i]!;
    if (kind.length !== length || (kind.starts[day]! & periods & -periods) === 0) continue;
    if (used[kind.number]! < kind.count) return ++used[kind.number]! > 0;
  }
  return false;
};

/** Whether a lesson is with its course's class and teacher, in a room that it may use and that is open then. */
const isAsAsked = ({ record, rooms }: Course, lesson: Lesson, room: Holder | undefined, at: BoardBlock): boolean =>
  record.classId === lesson.classId &&
  record.teacherId === lesson.teacherId &&
  (rooms === null
    ? lesson.roomId === null
    : !!room && rooms.includes(room) && (at.periods & ~room.open[at.day]!) === 0);

// This runs after every generation and every edit, so a lesson that breaks no rule costs only a few look-ups.
const build = (school: Compiled, lessons: readonly Lesson[]): Board => {
  const { courseById, holderById, slots } = school;
  const blocks: BoardBlock[] = [];
  const blockOf = filled<BoardBlock | null>(lessons.length, null) as BoardBlock[];
  const busy = new Uint16Array(school.holders.length * slots.dayCount);
  const board: Board = { school, lessons, blocks, blockOf, busy, crowded: new Set(), suspects: [] };
  const used = new Uint8Array(school.kinds.length);
  const gathering = new Map<string, BoardBlock>();
  const gathered: BoardBlock[] = [];
  const astray = new Set<BoardBlock>();

  for (let place = 0, count = 0; place < lessons.length; place++) {
    const lesson = lessons[place]!;
    const course = courseById.get(lesson.requirementId);
    const bundle = course === undefined ? null : course.bundle;
    const room = lesson.roomId === null ? undefined : holderById.room.get(lesson.roomId);
    let block = blockAtCell(school, bundle, lesson, lesson.length ?? 1, bundle === null ? [] : bundle.holders);
    const isSound = course !== undefined && isAsAsked(course, lesson, room, block);
    if (bundle !== null && bundle.courses.length > 1) {
      const key = `${bundle.number} ${lesson.day} ${lesson.period} ${block.length}`;
      const first = gathering.get(key);
      if (!first) gathering.set(key, block);
      if (first && !hasLesson(board, first, course!)) block = first;
      else gathered.push((blocks[count++] = block));
      block.lessons = [...block.lessons, place];
      if (!isSound) astray.add(block);
      else if (course!.rooms !== null && course!.rooms.length > 1) block.held = [...block.held, room!];
    } else {
      blocks[count++] = block;
      block.lessons = [place];
      if (!isSound) block.held = holdersOfLesson(school, lesson);
      else if (bundle!.picking.length > 0) block.held = [...block.held, room!];
      if (!isSound || !claimsKind(used, bundle!, block)) board.suspects.push(block);
      occupy(board, block);
    }
    blockOf[place] = block;
  }

  for (const block of gathered) {
    const bundle = block.bundle!;
    const isWhole = block.lessons.length === bundle.courses.length && !astray.has(block);
    if (!isWhole || new Set(block.held).size < block.held.length || !claimsKind(used, bundle, block)) {
      block.held = [...new Set(block.lessons.flatMap((place) => holdersOfLesson(school, lessons[place]!)))];
      block.held.forEach((holder) => board.crowded.add(holder));
      board.suspects.push(block);
    }
    occupy(board, block);
  }
  return board;
};

const boardsOf = cachedByIdentity((data: SchoolData) =>
  cachedByIdentity((lessons: readonly Lesson[]) => build(compile(data), lessons)),
);

/** Cached by the identity of both arguments. */
export const boardOf = (data: SchoolData, lessons: readonly Lesson[]): Board => boardsOf(data)(lessons);

const indexOf = cachedByIdentity(({ school, blocks }: Board) => {
  const ofHolder = school.holders.map((): BoardBlock[] => []);
  const ofBundle = school.bundles.map((): BoardBlock[] => []);
  for (let b = 0; b < blocks.length; b++) {
    const block = blocks[b]!;
    if (block.bundle !== null) ofBundle[block.bundle.number]!.push(block);
    for (let i = 0; i < block.held.length; i++) ofHolder[block.held[i]!.number]!.push(block);
  }
  return { ofHolder, ofBundle };
});

/** In stored order. */
export const blocksOf = (board: Board, owner: Holder | Bundle): BoardBlock[] =>
  indexOf(board)['courses' in owner ? 'ofBundle' : 'ofHolder'][owner.number]!;

export const hoursIn = (blocks: readonly BoardBlock[]): number => blocks.reduce((sum, { length }) => sum + length, 0);

export const overlaps = (a: BoardBlock, b: BoardBlock): boolean => a.day === b.day && (a.periods & b.periods) !== 0;

export const hasLesson = ({ lessons }: Board, block: BoardBlock, { record }: Course): boolean =>
  block.lessons.some((place) => lessons[place]!.requirementId === record.id);

/** Those of a block's lessons that have this class, teacher or room. */
export const lessonsHolding = ({ school, lessons }: Board, block: BoardBlock, holder: Holder): number[] =>
  block.lessons.length === 1
    ? block.lessons
    : block.lessons.filter((place) => holdersOfLesson(school, lessons[place]!).includes(holder));

/** Whether the block stands at one of its course's fixed times. */
export const isFixed = ({ bundle, cell, length }: BoardBlock): boolean =>
  bundle !== null && bundle.kinds.some((kind) => kind.length === length && isSameCell(kind.fixedAt, cell));

export const isSameCell = (a: Cell | null, b: Cell): boolean => a !== null && a.day === b.day && a.period === b.period;

export const isPinned = ({ lessons }: Board, block: BoardBlock): boolean =>
  block.lessons.some((place) => lessons[place]!.manual);
