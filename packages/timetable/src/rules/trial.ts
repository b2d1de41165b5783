// The rule book's one question: what stops these blocks from going there?
import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, type Course, type Holder, NONE, wantedTwice } from '../compile';
import type { Cell, Lesson } from '../entities';
import { limitsOf } from '../state';
import { LIMITS } from '../terms';
import { blocksDuring, blocksOf, hoursIn, isFixed, isSameCell, lessonsHolding, overlaps } from './blocks';
import { blockAtCell, type Board, type BoardBlock, mark, openKindFor, withOwnMasks } from './board';
import { hoursBreach, limitBreach, ownBreaches, splitBreach, weeklyBreach } from './breaches';
import { type Breach, classesTogether, type Conflict, holderBreach, toConflict } from './conflict';
import { uncountedOf } from './findConflicts';
import { viewOf } from './holders';
import { limitsPassed, readTerms } from './readings';

/** A whole block to put down, with the classes and teachers that its courses have now. */
export type Arrival = {
  bundle: Bundle;
  length: number;
  cell: Cell;
  /** The blocks that leave for it: none for a new one, and several when it joins or replaces some in conflict. */
  from: BoardBlock[];
  manual: boolean;
  /** By course: the room to take, where it is not to pick the best that is free. */
  rooms?: (Holder | null)[];
};

/** A change as far as it got. It is legal when `conflicts` is empty. */
export type Trial = {
  board: Board;
  conflicts: Conflict[];
  leaving: BoardBlock[];
  /** For each legal arrival, its block, which goes by the lessons that it comes from, and one new lesson for each course. */
  arrived: BoardBlock[];
  lessons: Lesson[][];
};

/** A copy of the board's masks, which every trial changes and then restores, so that none costs more than it moves. */
const draftOf = cachedByIdentity(withOwnMasks);

const staying = ({ board, leaving }: Trial, owner: Holder | Bundle): BoardBlock[] =>
  blocksOf(board, owner).filter((block) => !leaving.includes(block));

/** Runs `act` with the masks as the trial leaves them. */
export const duringTrial = <Result>(trial: Trial, act: (draft: Board) => Result): Result => {
  const { board, leaving, arrived } = trial;
  const draft = draftOf(board);
  leaving.forEach((block) => mark(draft, block, -1));
  // A block that leaves a clash takes with it the periods of the one that stays.
  const crowded =
    board.crowded.size > 0 ? leaving.flatMap(({ held }) => held.filter((it) => board.crowded.has(it))) : [];
  crowded.forEach((holder) => staying(trial, holder).forEach((block) => mark(draft, block, 0)));
  arrived.forEach((block) => mark(draft, block, 1));
  const result = act(draft);
  arrived.forEach((block) => mark(draft, block, -1));
  leaving.forEach((block) => mark(draft, block, 1));
  return result;
};

const lessonsInTheWay = ({ board, leaving, arrived }: Trial, holders: Holder[], block: BoardBlock): number[] => {
  const found = new Set<number>();
  holders.forEach((holder) =>
    blocksDuring(board, holder, block.day, block.periods).forEach((other) => {
      if (!leaving.includes(other)) lessonsHolding(board, other, holder).forEach((place) => found.add(place));
    }),
  );
  const met = arrived.filter((other) => overlaps(other, block) && other.held.some((it) => holders.includes(it)));
  return [...found].concat(...met.map(({ lessons }) => lessons));
};

/** Big enough comes first, then the room that the lesson has, then the one that its course uses most. */
const pickRoom = (board: Board, course: Course, free: Holder[], from: BoardBlock[]): Holder | null => {
  if (free.length < 2) return free[0] ?? null;
  const own = blocksOf(board, course.bundle);
  const merits = free.map((room) =>
    room.seats < course.pupils
      ? room.seats - course.pupils
      : own.reduce((sum, other) => sum + (!other.held.includes(room) ? 0 : from.includes(other) ? own.length : 1), 0),
  );
  return free[merits.indexOf(Math.max(...merits))]!;
};

/** Whether the course may have one more lesson of this length there, beside those that are placed or fixed. */
const surplusBreach = (trial: Trial, { bundle, from }: Arrival, block: BoardBlock): Breach | null => {
  const course = bundle.courses[0]!;
  const fixed = from.find((source) => isFixed(source) && !isSameCell(source.cell, block.cell));
  if (fixed) return { kind: 'notAtFixedTime', requirementId: course.record.id, times: [fixed.cell] };
  const uncounted = uncountedOf(trial.board);
  if (from.length === 1 && !uncounted.has(from[0]!)) return null;
  const counted = staying(trial, bundle).filter((other) => !uncounted.has(other) || isFixed(other));
  counted.push(block, ...trial.arrived.filter((other) => other.bundle === bundle));
  return hoursBreach(course, hoursIn(counted)) ?? splitBreach(course, block.length, counted);
};

/** A move leaves a teacher's total as it is, so a total that is already too high never stands in its way. */
const weeklyBreaches = (board: Board, { bundle, from, length }: Arrival): Breach[] => {
  if (from.length === 1 && !board.suspects.has(from[0]!)) return [];
  return bundle.holders.slice(bundle.classCount).flatMap((holder) => {
    const added = length - hoursIn(from.filter(({ held }) => held.includes(holder)));
    return (added > 0 && weeklyBreach(board, holder, added)) || [];
  });
};

/** What these periods more would break. A week of too many days refuses only a further day, so it can be mended. */
export const limitBreaches = (draft: Board, holder: Holder, day: number, periods: number): Breach[] => {
  const before = draft.busy[holder.dayRow + day]!;
  draft.busy[holder.dayRow + day]! |= periods;
  const readings = limitsPassed(readTerms(draft, [holder], [], [day], LIMITS));
  draft.busy[holder.dayRow + day] = before;
  const isNewDay = (before & holder.open[day]!) === 0;
  return readings.filter((each) => isNewDay || each.day === day).map(limitBreach);
};

const arrive = (trial: Trial, draft: Board, arrival: Arrival): void => {
  const { board, conflicts } = trial;
  const { bundle, length, from, manual } = arrival;
  const block = blockAtCell(board, bundle, arrival.cell, length);
  const { cell, day, periods } = block;
  const isTaken = ({ dayRow }: Holder): boolean => periods !== 0 && (draft.busy[dayRow + day]! & periods) !== 0;
  const isFree = (room: Holder): boolean =>
    !(periods & ~room.open[day]!) && !isTaken(room) && !block.held.includes(room);

  const refuse = (breach: Breach, inTheWay: number[] = [], course = bundle.courses[0]!): void => {
    const ids = [course.record.id, ...inTheWay.map((place) => board.lessons[place]!.requirementId)];
    conflicts.push(toConflict(breach, cell, inTheWay, ids));
  };

  const lessons = bundle.courses.map((course, i): Lesson => {
    const { id: requirementId, classId, teacherId, roomId: namedId } = course.record;
    const picks = namedId === null && bundle.picking.includes(course);
    const room = picks ? (arrival.rooms?.[i] ?? pickRoom(board, course, course.rooms!.filter(isFree), from)) : null;
    if (room) block.held = [...block.held, room];
    const roomId = namedId ?? (picks ? room : course.rooms?.[0])?.id ?? null;
    const lesson: Lesson = { requirementId, classId, teacherId, roomId, day: cell.day, period: cell.period, manual };
    if (length > 1) lesson.length = length;
    return lesson;
  });

  const surplus = surplusBreach(trial, arrival, block);
  if (surplus) refuse(surplus);
  if (openKindFor(block) === NONE || arrival.rooms?.some((room) => room && periods & ~room.open[day]!)) {
    const own = ownBreaches(board.school, block, lessons).filter(({ breach }) => breach.kind !== 'roomMissing');
    own.forEach(({ breach, parts }) => refuse(breach, [], bundle.courses[parts[0]!]));
    wantedTwice(bundle.courses).forEach((holder) => refuse({ kind: 'wantedTwice', holder: viewOf(holder) }));
  }
  // That a class is busy is plain to see in its week, so teachers and rooms are named first.
  const taken = block.held.some(isTaken) ? classesTogether(block.held.filter(isTaken)).reverse() : [];
  taken.forEach((holders) => refuse(holderBreach('Clash', holders), lessonsInTheWay(trial, holders, block)));
  bundle.picking.forEach((course) => {
    if (lessons[bundle.courses.indexOf(course)]!.roomId !== null) return;
    const kind = course.rooms!.length === 0 ? 'noSuchRoom' : 'noFreeRoom';
    refuse({ kind, roomType: course.subject.requiresRoomType! }, lessonsInTheWay(trial, course.rooms!, block), course);
  });
  weeklyBreaches(board, arrival).forEach((breach) => refuse(breach));
  const limited = day === NONE ? [] : limitsOf(board.school)[bundle.number]!;
  limited.forEach(({ holder }) => limitBreaches(draft, holder, day, periods).forEach((breach) => refuse(breach)));
  if (conflicts.length > 0) return;

  block.lessons = from.flatMap((source) => source.lessons);
  mark(draft, block, 1);
  trial.arrived.push(block);
  trial.lessons.push(lessons);
};

/** Everything that leaves goes first. The arrivals then come in order, until one is refused. */
export const tryChange = (board: Board, arrivals: readonly Arrival[], removed: BoardBlock[] = []): Trial => {
  const leaving = removed.concat(...arrivals.map(({ from }) => from));
  const trial: Trial = { board, conflicts: [], leaving, arrived: [], lessons: [] };
  duringTrial(trial, (draft) => {
    for (let i = 0; i < arrivals.length && trial.conflicts.length === 0; i++) arrive(trial, draft, arrivals[i]!);
  });
  return trial;
};
