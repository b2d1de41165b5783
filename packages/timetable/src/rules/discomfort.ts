import { cachedByIdentity } from '../cachedByIdentity';
import { NONE, slotsIn, UNLIMITED } from '../compile';
import type { Cell } from '../entities';
import { groupBy } from '../lists';
import type { DiscomfortName } from '../terms';
import type { Board } from './board';
import { onBoard } from './boardOf';
import { isRoomTooSmall } from './breaches';
import { type View, viewOf } from './holders';
import { DISCOMFORT_NAMES, type Reading } from './readings';

/** What one term counts for a class, a teacher or one of a class's subjects, on one day or in the week. */
export type DiscomfortCase = {
  name: DiscomfortName;
  holder: View;
  /** For a case of a subject, one of the class's courses in it. */
  requirementId: string | null;
  /** Where to look: the first of `cells` or, on a day without a lesson, the first open period. */
  cell: Cell;
  /** The periods that it is about; for the week, the first of each day. */
  cells: Cell[];
  /** Its share of the term's count. */
  count: number;
  /** The periods, lessons or days that there are, and the figure that the term holds them against. */
  amount: number;
  norm: number;
};

type Cases = Record<DiscomfortName, DiscomfortCase[]>;

export type SmallRoom = {
  requirementId: string;
  roomId: string;
  students: number;
  capacity: number;
  lessons: number[];
};

const toCase = (board: Board, name: DiscomfortName, reading: Reading): DiscomfortCase => {
  const { holder, topic, day, mask, count, amount, norm } = reading;
  const { slots } = board.school;
  const cellsIn = (on: number, periods: number): Cell[] => slotsIn(slots, on, periods).map((at) => slots.cells[at]!);
  const rows = topic ? board.topicBusy : board.busy;
  const cells =
    day === NONE
      ? holder.open.flatMap((open, each) => cellsIn(each, rows[(topic ?? holder).dayRow + each]! & open).slice(0, 1))
      : cellsIn(day, mask);
  const requirementId = topic && topic.bundle.courses.find(({ classes }) => classes.includes(holder))!.record.id;
  const cell = cells[0] ?? cellsIn(day, holder.open[day]!)[0] ?? slots.cells[day * slots.width]!;
  return { name, holder: viewOf(holder), requirementId, cell, cells, count, amount, norm };
};

const casesOf = cachedByIdentity((board: Board) => {
  const casesFor = (name: DiscomfortName): DiscomfortCase[] =>
    board.readings[name].map((each) => toCase(board, name, each));
  return Object.fromEntries(DISCOMFORT_NAMES.map((name) => [name, casesFor(name)])) as Cases;
});

/** By term, in the order of the school's classes or teachers. */
export const discomfortCases = onBoard(casesOf);

export const findSmallRooms = ({ school, lessons }: Board): SmallRoom[] => {
  if (school.rooms.every(({ seats }) => seats === UNLIMITED)) return [];
  const cramped = [...lessons.keys()].filter((place) => isRoomTooSmall(school, lessons[place]!));
  const groups = groupBy(cramped, (place) => JSON.stringify([lessons[place]!.requirementId, lessons[place]!.roomId]));
  return [...groups.values()].map((places) => {
    const { requirementId, roomId } = lessons[places[0]!]!;
    const students = school.courseById.get(requirementId)!.pupils;
    const capacity = school.holderById.room.get(roomId!)!.seats;
    return { requirementId, roomId: roomId!, students, capacity, lessons: places };
  });
};
