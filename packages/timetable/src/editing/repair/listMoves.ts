import { NONE } from '../../numbering/slots';
import { inspectBoard } from '../../rules/inspect';
import { isSameLesson, type Move, moveTo } from '../moves';
import { type Step, toLesson, type Workbench } from '../search/workbench';
import { isFree, mayUseRoom, type Site } from './site';

/** The board's lessons by `requirement * slots.count + slot`; of two in one place, the one placed by hand. */
const indexHomes = ({ board, school }: Workbench): Map<number, number> => {
  const homes = new Map<number, number>();
  board.slotOf.forEach((slot, lesson) => {
    if (slot === NONE || board.requirementOf[lesson] === NONE) return;
    const key = board.requirementOf[lesson]! * school.slots.count + slot;
    if (!homes.has(key) || board.lessons[lesson]!.manual) homes.set(key, lesson);
  });
  return homes;
};

/** Gives a lesson the room that the one before it in this slot had, if that is free. */
const returnToRoom = (bench: Workbench, lesson: number, room: number): void => {
  const slot = bench.slotOf[lesson]!;
  if (room === bench.roomOf[lesson] || !mayUseRoom(bench, bench.requirementOf[lesson]!, room)) return;
  if (room !== NONE && !isFree(bench, bench.board.firstRoom + room, slot)) return;
  bench.lift(lesson);
  bench.put(lesson, slot, room);
};

/**
 * The fewest moves that turn the board's lessons into the site's. The hours of a requirement are interchangeable, so
 * a lesson has not moved if any hour of its requirement ends up in its slot.
 */
export const listMoves = ({ bench, pins }: Site): Move[] => {
  const { board, school, requirementOf, slotOf, roomOf } = bench;
  const homes = indexHomes(bench);
  const isAccountedFor = board.lessons.map(() => false);
  const arrivals = new Map<number, Step[]>();
  const moves: Move[] = [];

  const { conflictsOfLesson } = inspectBoard(board);
  const isUntouched = (lesson: number): boolean =>
    slotOf[lesson] === board.slotOf[lesson] &&
    roomOf[lesson] === board.roomOf[lesson] &&
    !conflictsOfLesson.has(lesson);
  const homeAt = (lesson: number, slot: number): number | undefined =>
    homes.get(requirementOf[lesson]! * school.slots.count + slot);
  const stay = (index: number, step: Step): void => {
    isAccountedFor[index] = true;
    const to = toLesson(bench, step, board.lessons[index]!.manual);
    if (!isSameLesson(to, board.lessons[index])) moves.push(moveTo(board.lessons, index, to));
  };
  for (const pin of pins) stay(homeAt(pin.lesson, pin.slot)!, pin);
  slotOf.forEach((slot, lesson) => {
    if (slot === NONE) return;
    if (isUntouched(lesson)) {
      isAccountedFor[lesson] = true;
      return;
    }
    const requirement = requirementOf[lesson]!;
    const index = homeAt(lesson, slot);
    if (index !== undefined) returnToRoom(bench, lesson, board.roomOf[index]!);
    const step = { lesson, slot, room: roomOf[lesson]! };
    if (index !== undefined) stay(index, step);
    else arrivals.set(requirement, [...(arrivals.get(requirement) ?? []), step]);
  });

  board.lessons.forEach((from, index) => {
    if (isAccountedFor[index]) return;
    const step = arrivals.get(board.requirementOf[index]!)?.shift();
    moves.push(
      step ? { kind: 'move', index, from, to: toLesson(bench, step, false) } : { kind: 'remove', index, from },
    );
  });
  for (const steps of arrivals.values()) {
    for (const step of steps) moves.push({ kind: 'add', to: toLesson(bench, step, false) });
  }
  return moves;
};
