import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, compile, type Compiled, type Course, filled, type Holder, NONE } from '../compile';
import { type Topic, type Topics, topicsOf } from '../compile/topics';
import type { Cell, Lesson, SchoolData } from '../entities';
import { holdersOfLesson } from './holders';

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
  /** Each holder once, and its topic in each of the classes. */
  held: Holder[];
  topics: Topic[];
};

/** By `dayRow + day`: the periods of each holder and each topic, and the number of each topic's lessons. */
export type Masks = { busy: number[]; topicBusy: number[]; topicLessons: number[] };

/** Who is where, in any timetable, however broken. */
export type Board = Masks & {
  school: Compiled;
  topics: Topics;
  lessons: readonly Lesson[];
  blocks: BoardBlock[];
  /** By place in the list of lessons. */
  blockOf: BoardBlock[];
  /** The holders that may have two lessons at once, and the blocks that may break another rule. No others do. */
  crowded: Set<Holder>;
  suspects: Set<BoardBlock>;
};

const NOTHING: never[] = [];

export const blockAtCell = (board: Board, bundle: Bundle | null, at: Cell, length: number): BoardBlock => {
  const { width, dayNumber, cells } = board.school.slots;
  const { period } = at;
  const day = period > 0 && period <= width ? (dayNumber[at.day] ?? NONE) : NONE;
  const periods = day === NONE ? 0 : (((1 << length) - 1) << (period - 1)) & ((1 << width) - 1);
  const cell = day === NONE ? { day: at.day, period } : cells[day * width + period - 1]!;
  const topics = bundle ? board.topics.ofBundle[bundle.number]! : NOTHING;
  return { lessons: NOTHING, bundle, cell, length, day, periods, held: bundle ? bundle.holders : NOTHING, topics };
};

/** Enters a block in the masks or, with a `change` of −1, takes it out. Tells whether a holder was busy then. */
export const mark = (masks: Masks, { held, topics, day, periods }: BoardBlock, change: number): boolean => {
  if (periods === 0) return false;
  const { busy, topicBusy, topicLessons } = masks;
  const cleared = change < 0 ? periods : 0;
  let before = 0;
  for (let i = held.length - 1; i >= 0; i--) {
    const key = held[i]!.dayRow + day;
    before |= busy[key]!;
    busy[key] = (busy[key]! | periods) ^ cleared;
  }
  for (let i = topics.length - 1; i >= 0; i--) {
    const key = topics[i]!.dayRow + day;
    topicBusy[key] = (topicBusy[key]! | periods) ^ cleared;
    topicLessons[key]! += change;
  }
  return (before & periods) !== 0;
};

/** The number of a kind that may start where the block does and has a block to spare, or `NONE`. */
export const openKindFor = ({ bundle, length, day, periods }: BoardBlock, used: number[] = NOTHING): number => {
  for (let i = 0, { kinds } = bundle!; periods !== 0 && i < kinds.length; i++) {
    const kind = kinds[i]!;
    const fits = kind.length === length && (kind.starts[day]! & periods & -periods) !== 0;
    if (fits && used[kind.number] !== kind.count) return kind.number;
  }
  return NONE;
};

/** Adds a lesson's room to its block. False when the course does not ask for that room, or it is closed then. */
const takeRoom = ({ school }: Board, block: BoardBlock, { rooms }: Course, roomId: string | null): boolean => {
  const room = school.holderById.room.get(roomId!);
  if (!room || !rooms?.includes(room)) return false;
  if (rooms.length === 1) return true;
  if (block.held.includes(room)) return false;
  block.held = [...block.held, room];
  return (block.periods & ~room.open[block.day]!) === 0;
};

const gatherBlocks = (board: Board): void => {
  const { school, lessons, blocks, blockOf, suspects } = board;
  const firstAt = new Map<string, BoardBlock>();
  for (let place = 0, count = 0; place < lessons.length; place++) {
    const lesson = lessons[place]!;
    const course = school.courseById.get(lesson.requirementId);
    let block = blockAtCell(board, course ? course.bundle : null, lesson, lesson.length ?? 1);
    block.lessons = [place];
    if (course && course.bundle.courses.length > 1) {
      const key = `${course.bundle.number} ${lesson.day} ${lesson.period} ${block.length}`;
      const first = firstAt.get(key);
      if (!first) firstAt.set(key, block);
      else if (!hasLesson(board, first, course)) (block = first).lessons.push(place);
    }
    if (block.lessons.length === 1) blocks[count++] = block;
    blockOf[place] = block;
    const isAsAsked =
      course?.record.classId === lesson.classId &&
      course.record.teacherId === lesson.teacherId &&
      ((course.rooms === null && lesson.roomId === null) || takeRoom(board, block, course, lesson.roomId));
    if (!isAsAsked) suspects.add(block);
  }
};

// This runs after every generation and every edit, so a lesson that breaks no rule costs only a few look-ups.
const build = (school: Compiled, lessons: readonly Lesson[]): Board => {
  const topics = topicsOf(school);
  const rowsFor = (owners: unknown[]): number[] => filled(owners.length * school.slots.dayCount, 0);
  const masks = { busy: rowsFor(school.holders), topicBusy: rowsFor(topics.all), topicLessons: rowsFor(topics.all) };
  const [crowded, suspects] = [new Set<Holder>(), new Set<BoardBlock>()];
  const board: Board = { ...masks, school, topics, lessons, blocks: [], blockOf: [], crowded, suspects };
  gatherBlocks(board);
  const used = filled(school.kinds.length, 0);
  for (let i = 0, { blocks } = board, hasStrays = suspects.size > 0; i < blocks.length; i++) {
    const block = blocks[i]!;
    const isWhole = !(hasStrays && suspects.has(block)) && block.lessons.length === block.bundle!.courses.length;
    const kind = isWhole ? openKindFor(block, used) : NONE;
    if (kind !== NONE) used[kind]!++;
    else suspects.add(block);
    if (!isWhole) {
      block.held = [...new Set(block.lessons.flatMap((place) => holdersOfLesson(school, lessons[place]!)))];
      block.topics = block.topics.filter(({ schoolClass }) => block.held.includes(schoolClass));
    }
    const mayClash = mark(board, block, 1) || (kind === NONE && block.lessons.length > 1 && block.day !== NONE);
    if (mayClash) for (const holder of block.held) crowded.add(holder);
  }
  return board;
};

const boardsOf = cachedByIdentity((data: SchoolData) =>
  cachedByIdentity((lessons: readonly Lesson[]) => build(compile(data), lessons)),
);

/** Cached by the identity of both arguments. */
export const boardOf = (data: SchoolData, lessons: readonly Lesson[]): Board => boardsOf(data)(lessons);

export const hasLesson = ({ lessons }: Board, block: BoardBlock, { record }: Course): boolean =>
  block.lessons.some((place) => lessons[place]!.requirementId === record.id);
