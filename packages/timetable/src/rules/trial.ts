// The rule book's one question: what stops these blocks from going there?
import { type Bundle, COUNT, type Course, type Holder, NONE, wantedTwice } from '../compile';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { limitsOf } from '../state';
import { type Applied, isLimit } from '../terms';
import {
  blockAtCell,
  blocksOf,
  type Board,
  type BoardBlock,
  hoursIn,
  isFixed,
  isSameCell,
  lessonsHolding,
  overlaps,
  viewOf,
} from './board';
import { type Breach, classesTogether, type Conflict, holderBreach, toConflict } from './conflict';
import { uncountedOf, weeklyBreach } from './findConflicts';
import { breachesOfLesson, splitBreach } from './lessonRules';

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
  busy: Uint16Array;
  leaving: BoardBlock[];
  /** For each arrival, its block, which goes by the lessons that it comes from, and one new lesson for each course. */
  arrived: BoardBlock[];
  lessons: Lesson[][];
};

/** The holder's or the bundle's blocks, as the trial has left them. */
export const blocksAfter = ({ board, leaving, arrived }: Trial, owner: Holder | Bundle): BoardBlock[] =>
  blocksOf(board, owner)
    .filter((block) => !leaving.includes(block))
    .concat(arrived.filter(({ bundle, held }) => bundle === owner || held.includes(owner as Holder)));

const isTaken = ({ busy }: Trial, holder: Holder, { day, periods }: BoardBlock): boolean =>
  periods !== 0 && (busy[holder.dayRow + day]! & periods) !== 0;

const lessonsInTheWay = (trial: Trial, holders: readonly Holder[], block: BoardBlock): number[] => {
  const { board, leaving, arrived } = trial;
  const found = new Set<number>();
  for (let h = 0; h < holders.length; h++) {
    const blocks = blocksOf(board, holders[h]!);
    for (let b = 0; b < blocks.length; b++) {
      const other = blocks[b]!;
      if (other.day !== block.day || !overlaps(other, block) || leaving.includes(other)) continue;
      lessonsHolding(board, other, holders[h]!).forEach((place) => found.add(place));
    }
  }
  for (let i = 0; i < arrived.length; i++) {
    const other = arrived[i]!;
    if (!overlaps(other, block) || !other.held.some((holder) => holders.includes(holder))) continue;
    other.lessons.forEach((place) => found.add(place));
  }
  return [...found];
};

/** Big enough comes first, then the room that the lesson has, then the one that its course uses most. */
const pickRoom = (trial: Trial, course: Course, block: BoardBlock, from: BoardBlock[]): Holder | null => {
  const { day, periods } = block;
  const own = blocksOf(trial.board, course.bundle);
  const meritOf = (room: Holder): number =>
    room.seats < course.pupils
      ? room.seats - course.pupils
      : own.reduce((sum, other) => sum + (!other.held.includes(room) ? 0 : from.includes(other) ? own.length : 1), 0);
  const free = course.rooms!.filter(
    (room) => (periods & ~room.open[day]!) === 0 && !isTaken(trial, room, block) && !block.held.includes(room),
  );
  const merits = free.length > 1 ? free.map(meritOf) : [0];
  return free[merits.indexOf(Math.max(...merits))] ?? null;
};

/** Whether the course may have one more lesson of this length there, beside those that count as placed. */
const surplusBreach = (trial: Trial, { bundle, from }: Arrival, block: BoardBlock): Breach | null => {
  const requirementId = bundle.courses[0]!.record.id;
  const fixed = from.find((source) => isFixed(source) && !isSameCell(source.cell, block.cell));
  if (fixed) return { kind: 'notAtFixedTime', requirementId, times: [fixed.cell] };
  const uncounted = uncountedOf(trial.board);
  if (from.length === 1 && !uncounted.has(from[0]!)) return null;
  const counted = blocksAfter(trial, bundle).filter((other) => !uncounted.has(other));
  const hours = hoursIn(counted) + block.length;
  if (hours > bundle.hours) return { kind: 'tooManyLessons', requirementId, hours, required: bundle.hours };
  return splitBreach(bundle, requirementId, [block, ...counted.filter(({ length }) => length === block.length)]);
};

/** A move leaves a teacher's total as it is, so a total that is already too high never stands in its way. */
const weeklyBreaches = (trial: Trial, { bundle, from, length }: Arrival): Breach[] => {
  if (from.length === 1 && from[0]!.held === bundle.holders && from[0]!.length === length) return [];
  return bundle.holders.slice(bundle.classCount).flatMap((holder) => {
    const added = length - hoursIn(from.filter(({ held }) => held.includes(holder)));
    return (added > 0 && weeklyBreach(holder, hoursIn(blocksOf(trial.board, holder)) + added)) || [];
  });
};

/** A week of too many days refuses only a further day, so that it can be mended by hand. */
const limitBreaches = ({ board: { school }, busy }: Trial, { bundle, day, periods }: BoardBlock): Breach[] => {
  const breaches: Breach[] = [];
  limitsOf(school)[bundle!.number]!.forEach(({ holder, day: dayTerms, week: weekTerms }) => {
    const { open, dayRow } = holder;
    const check = (terms: Applied<Holder>[], value: number): void =>
      terms.forEach(({ term: { name, count }, norm }) => {
        if (!isLimit(name) || count(value, norm, open[day]!) === 0) return;
        breaches.push({ kind: name, holder: viewOf(holder), amount: COUNT[value]!, maximum: norm });
      });
    const before = busy[dayRow + day]! & open[day]!;
    check(dayTerms, before | periods);
    if (before !== 0 || weekTerms.length === 0) return;
    const isIn = (each: number): boolean => each === day || (busy[dayRow + each]! & open[each]!) !== 0;
    check(
      weekTerms,
      school.slots.weekBitOf.reduce((days, bit, each) => (isIn(each) ? days | bit : days), 0),
    );
  });
  return breaches;
};

const arrive = (trial: Trial, arrival: Arrival): void => {
  const { board, conflicts } = trial;
  const { school } = board;
  const { bundle, length, from, manual } = arrival;
  const block = blockAtCell(school, bundle, arrival.cell, length, bundle.holders);
  const { day, period } = block.cell;

  const refuse = (breach: Breach, inTheWay: number[] = [], course = bundle.courses[0]!): void => {
    const ids = [course.record.id, ...inTheWay.map((place) => board.lessons[place]!.requirementId)];
    conflicts.push(toConflict(breach, block.cell, inTheWay, ids));
  };

  const roomless: Course[] = [];
  const lessons = bundle.courses.map((course, i): Lesson => {
    const { id: requirementId, classId, teacherId, roomId: namedId } = course.record;
    let room = course.rooms?.length === 1 ? course.rooms[0]! : null;
    if (bundle.picking.includes(course) && namedId === null) {
      room = arrival.rooms?.[i] ?? pickRoom(trial, course, block, from);
      if (room === null) roomless.push(course);
      else block.held = [...block.held, room];
    }
    const lesson: Lesson = { requirementId, classId, teacherId, roomId: room?.id ?? namedId, day, period, manual };
    if (length > 1) lesson.length = length;
    return lesson;
  });

  const surplus = surplusBreach(trial, arrival, block);
  if (surplus) refuse(surplus);
  const isOpen =
    !arrival.rooms &&
    bundle.kinds.some((kind) => kind.length === length && kind.starts[block.day]! & block.periods & -block.periods);
  if (!isOpen) {
    const said = new Set<string>();
    lessons.forEach((lesson, i) => {
      for (const breach of breachesOfLesson(school, block, lesson)) {
        const key = lessons.length > 1 ? JSON.stringify(breach) : '';
        if (breach.kind !== 'roomMissing' && !said.has(key)) refuse(breach, [], bundle.courses[i]);
        if (key) said.add(key);
      }
    });
    for (const holder of wantedTwice(bundle.courses)) refuse({ kind: 'wantedTwice', holder: viewOf(holder) });
  }
  const taken = block.held.filter((holder) => isTaken(trial, holder, block));
  // That a class is busy is plain to see in its week, so teachers and rooms are named first.
  for (const holders of classesTogether(taken).sort((a, b) => b[0]!.number - a[0]!.number)) {
    refuse(holderBreach('Clash', holders), lessonsInTheWay(trial, holders, block));
  }
  for (const course of roomless) {
    const kind = course.rooms!.length === 0 ? 'noSuchRoom' : 'noFreeRoom';
    refuse({ kind, roomType: course.subject.requiresRoomType! }, lessonsInTheWay(trial, course.rooms!, block), course);
  }
  weeklyBreaches(trial, arrival).forEach((breach) => refuse(breach));
  if (block.day !== NONE) limitBreaches(trial, block).forEach((breach) => refuse(breach));

  block.lessons = from.flatMap((source) => source.lessons);
  if (block.day !== NONE) block.held.forEach(({ dayRow }) => (trial.busy[dayRow + block.day]! |= block.periods));
  trial.arrived.push(block);
  trial.lessons.push(lessons);
};

/** Everything that leaves goes first. The arrivals then come in order, until one is refused. */
export const tryChange = (board: Board, arrivals: readonly Arrival[], removed: BoardBlock[] = []): Trial => {
  const leaving = removed.concat(...arrivals.map(({ from }) => from));
  const busy = board.busy.slice();
  const trial: Trial = { board, conflicts: [], busy, leaving, arrived: [], lessons: [] };
  leaving.forEach(({ held, day, periods }) => {
    for (let i = day === NONE ? -1 : held.length - 1; i >= 0; i--) {
      const holder = held[i]!;
      busy[holder.dayRow + day]! &= ~periods;
      if (!board.crowded.has(holder)) continue;
      for (const other of blocksAfter(trial, holder))
        if (other.day === day) busy[holder.dayRow + day]! |= other.periods;
    }
  });
  for (let i = 0; i < arrivals.length && trial.conflicts.length === 0; i++) arrive(trial, arrivals[i]!);
  return trial;
};
