import { type Bundle, type Compiled, type Course, type Holder, NONE, type Topic } from '../compile';
import type { Cell, Lesson } from '../entities';
import type { Readings } from './readings';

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
type Masks = { busy: number[]; topicBusy: number[]; topicLessons: number[] };

/** Who is where, in any timetable, however broken. */
export type Board = Masks & {
  school: Compiled;
  lessons: readonly Lesson[];
  /** By place in the list of lessons. */
  blockOf: BoardBlock[];
  /** By kind: the blocks that stand at its starts. */
  used: number[];
  readings: Readings;
  /** The holders that may have two lessons at once, and the blocks that may break another rule. No others do. */
  crowded: Set<Holder>;
  suspects: Set<BoardBlock>;
};

const NOTHING: never[] = [];
const NOBODY = { holders: NOTHING, topics: NOTHING };

export const blockAtCell = (
  { school }: Board,
  bundle: Bundle | null,
  { day: weekday, period }: Cell,
  length: number,
  lessons: number[] = NOTHING,
): BoardBlock => {
  const { width, dayNumber, cells } = school.slots;
  const day = period > 0 && period <= width ? (dayNumber[weekday] ?? NONE) : NONE;
  const periods = day < 0 ? 0 : (((1 << length) - 1) << (period - 1)) & ((1 << width) - 1);
  const cell = day < 0 ? { day: weekday, period } : cells[day * width + period - 1]!;
  const { holders: held, topics } = bundle ?? NOBODY;
  return { lessons, bundle, cell, length, day, periods, held, topics };
};

export const withOwnMasks = (board: Board): Board => {
  const { busy, topicBusy, topicLessons } = board;
  return { ...board, busy: busy.slice(), topicBusy: topicBusy.slice(), topicLessons: topicLessons.slice() };
};

/** Enters a block in the masks or, with a `change` of −1, takes it out. Tells whether a holder was busy then. */
export const mark = (masks: Masks, { held, topics, day, periods }: BoardBlock, change: number): boolean => {
  if (!periods) return false;
  const { busy, topicBusy, topicLessons } = masks;
  const cleared = change < 0 ? periods : 0;
  let before = 0;
  for (let i = held.length; i--;) {
    const key = held[i]!.dayRow + day;
    const mask = busy[key]!;
    before |= mask;
    busy[key] = (mask | periods) ^ cleared;
  }
  for (let i = topics.length; i--;) {
    const key = topics[i]!.dayRow + day;
    topicBusy[key] = (topicBusy[key]! | periods) ^ cleared;
    topicLessons[key]! += change;
  }
  return (before & periods) !== 0;
};

/** The number of a kind that may start where the block does and has a block to spare, or `NONE`. */
export const openKindFor = ({ bundle, length, day, periods }: BoardBlock, used: number[] = NOTHING): number => {
  for (let i = 0, { kinds } = bundle!; periods && i < kinds.length; i++) {
    const kind = kinds[i]!;
    const { number } = kind;
    if (kind.length === length && kind.starts[day]! & periods & -periods && used[number] !== kind.count) return number;
  }
  return NONE;
};

export const hasLesson = ({ lessons }: Board, block: BoardBlock, { record }: Course): boolean =>
  block.lessons.some((place) => lessons[place]!.requirementId === record.id);
