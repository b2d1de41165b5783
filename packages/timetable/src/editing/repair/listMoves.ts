import { NONE } from '../../numbering/slots';
import { inspectBoard } from '../../numbering/formerRules/inspect';
import type { Work } from '../../work';
import { isSameLesson, type Move } from '../moves';
import { type Step, toLesson, type Workbench } from '../search/workbench';
import { isFree, LESSONS_A_SLICE, mayUseRoom, type Site } from './site';

/** The board's lessons by `requirement * slots.count + slot`; of two in one place, the one placed by hand. */
function* indexHomes({ board, school }: Workbench): Work<Map<number, number>> {
  const homes = new Map<number, number>();
  for (let lesson = 0; lesson < board.lessons.length; lesson++) {
    if (lesson % LESSONS_A_SLICE === 0) yield;
    if (board.slotOf[lesson] === NONE || board.requirementOf[lesson] === NONE) continue;
    const key = board.requirementOf[lesson]! * school.slots.count + board.slotOf[lesson]!;
    if (!homes.has(key) || board.lessons[lesson]!.manual) homes.set(key, lesson);
  }
  return homes;
}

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
export function* listMoves({ bench, pins }: Site): Work<Move[]> {
  const { board, school, requirementOf, slotOf, roomOf } = bench;
  const homes = yield* indexHomes(bench);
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
    if (!isSameLesson(to, board.lessons[index])) moves.push({ kind: 'move', index, from: board.lessons[index]!, to });
  };
  for (const pin of pins) stay(homeAt(pin.lesson, pin.slot)!, pin);
  for (let lesson = 0; lesson < slotOf.length; lesson++) {
    if (lesson % LESSONS_A_SLICE === 0) yield;
    const slot = slotOf[lesson]!;
    if (slot === NONE) continue;
    if (isUntouched(lesson)) {
      isAccountedFor[lesson] = true;
      continue;
    }
    const requirement = requirementOf[lesson]!;
    const index = homeAt(lesson, slot);
    if (index !== undefined) returnToRoom(bench, lesson, board.roomOf[index]!);
    const step = { lesson, slot, room: roomOf[lesson]! };
    if (index !== undefined) stay(index, step);
    else arrivals.set(requirement, [...(arrivals.get(requirement) ?? []), step]);
  }

  for (let index = 0; index < board.lessons.length; index++) {
    if (index % LESSONS_A_SLICE === 0) yield;
    if (isAccountedFor[index]) continue;
    const from = board.lessons[index]!;
    const step = arrivals.get(board.requirementOf[index]!)?.shift();
    moves.push(
      step ? { kind: 'move', index, from, to: toLesson(bench, step, false) } : { kind: 'remove', index, from },
    );
  }
  for (const steps of arrivals.values()) {
    for (const step of steps) moves.push({ kind: 'add', to: toLesson(bench, step, false) });
  }
  return moves;
}
