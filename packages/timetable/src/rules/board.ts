import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, compile, type Compiled, type Course, type Holder, NONE, slotAt } from '../compile';
import { lengthOf } from '../entities/courses';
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
  at: Cell,
  length: number,
  held: Holder[],
): BoardBlock => {
  const start = slotAt(slots, at);
  if (start === NONE) {
    return { lessons: [], bundle, cell: { day: at.day, period: at.period }, length, day: NONE, periods: 0, held };
  }
  const periods = (((1 << length) - 1) * slots.bitOf[start]!) & ((1 << slots.width) - 1);
  return { lessons: [], bundle, cell: slots.cells[start]!, length, day: slots.dayOf[start]!, periods, held };
};

/** Whether a lesson is as its course asks, and holds nothing but what the course always holds. */
const isPlain = ({ record, rooms }: Course, { classId, teacherId, roomId }: Lesson): boolean =>
  record.classId === classId &&
  record.teacherId === teacherId &&
  (rooms === null ? roomId === null : rooms.length === 1 && rooms[0]!.id === roomId);

/** Whether a lesson is as its course asks, in a room that it may use and that is open then. */
const isAsAsked = (school: Compiled, lesson: Lesson, { day, periods }: BoardBlock): boolean => {
  const course = school.courseById.get(lesson.requirementId)!;
  const room = school.holderById.room.get(lesson.roomId ?? '');
  if (!room || !course.rooms?.includes(room)) return isPlain(course, lesson);
  const { classId, teacherId } = course.record;
  return classId === lesson.classId && teacherId === lesson.teacherId && (periods & ~room.open[day]!) === 0;
};

const gatherBlocks = (school: Compiled, lessons: readonly Lesson[]): Pick<Board, 'blocks' | 'blockOf'> => {
  const blocks: BoardBlock[] = [];
  const blockOf: BoardBlock[] = [];
  const gathering = new Map<string, BoardBlock>();
  for (let place = 0; place < lessons.length; place++) {
    const lesson = lessons[place]!;
    const course = school.courseById.get(lesson.requirementId);
    const bundle = course?.bundle ?? null;
    const isAlone = bundle === null || bundle.courses.length === 1;
    const held = course && isAlone && isPlain(course, lesson) ? course.bundle.holders : holdersOfLesson(school, lesson);
    const key = isAlone ? null : `${bundle.number} ${lesson.day} ${lesson.period} ${lengthOf(lesson)}`;
    let block = key === null ? undefined : gathering.get(key);
    if (block && !block.lessons.some((other) => lessons[other]!.requirementId === lesson.requirementId)) {
      block.held = [...new Set(block.held.concat(held))];
    } else {
      const isFirst = !block;
      blocks.push((block = blockAtCell(school, bundle, lesson, lesson.length ?? 1, held)));
      if (key !== null && isFirst) gathering.set(key, block);
    }
    block.lessons = block.lessons.length === 0 ? [place] : [...block.lessons, place];
    blockOf[place] = block;
  }
  return { blocks, blockOf };
};

// This runs after every generation and every edit, so a block that breaks no rule costs only a few look-ups.
const build = (school: Compiled, lessons: readonly Lesson[]): Board => {
  const { blocks, blockOf } = gatherBlocks(school, lessons);
  const busy = new Uint16Array(school.holders.length * school.slots.dayCount);
  const used = new Uint8Array(school.kinds.length);
  const crowded = new Set<Holder>();
  const suspects: BoardBlock[] = [];

  const isSound = (block: BoardBlock): boolean => {
    const { bundle, length, day, periods, held } = block;
    if (bundle === null || day === NONE || block.lessons.length < bundle.courses.length) return false;
    if (held !== bundle.holders) {
      if (!block.lessons.every((place) => isAsAsked(school, lessons[place]!, block))) return false;
      if (held.length < bundle.holders.length + bundle.picking.length) return false;
    }
    for (let i = 0; i < bundle.kinds.length; i++) {
      const kind = bundle.kinds[i]!;
      if (kind.length !== length || (kind.starts[day]! & periods & -periods) === 0) continue;
      if (used[kind.number]! < kind.count) return ++used[kind.number]! > 0;
    }
    return false;
  };

  for (let b = 0; b < blocks.length; b++) {
    const block = blocks[b]!;
    const { held, day, periods } = block;
    if (!isSound(block)) {
      suspects.push(block);
      if (block.lessons.length > 1) for (const holder of held) crowded.add(holder);
    }
    for (let i = day === NONE ? -1 : held.length - 1; i >= 0; i--) {
      const key = held[i]!.dayRow + day;
      if ((busy[key]! & periods) !== 0) crowded.add(held[i]!);
      busy[key]! |= periods;
    }
  }
  return { school, lessons, blocks, blockOf, busy, crowded, suspects };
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
