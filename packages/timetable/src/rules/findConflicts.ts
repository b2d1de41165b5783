import { cachedByIdentity } from '../cachedByIdentity';
import { type Course, FIRST, type Holder, LAST, NONE } from '../compile';
import { type Cell, placeInWeek } from '../entities';
import { distinct } from '../lists';
import { loadLessons } from '../state';
import { blocksDuring, blocksOf, hoursIn, isFixed, isSameCell, lessonsHolding } from './blocks';
import { type Board, type BoardBlock, hasLesson } from './board';
import { hoursBreach, limitBreach, ownBreaches, splitBreach, weeklyBreach } from './breaches';
import { type Breach, type Conflict, holderBreach, toConflict } from './conflict';
import { limitsPassed, type Reading } from './readings';

const conflictAmong = (board: Board, breach: Breach, cell: Cell | null, lessons: number[]): Conflict => {
  const courseIds = lessons.map((place) => board.lessons[place]!.requirementId);
  return toConflict(breach, cell, lessons, courseIds);
};

const cellAt = ({ school: { slots } }: Board, day: number, bit: number): Cell => slots.cells[day * slots.width + bit]!;

const lessonsOfHolder = (board: Board, blocks: readonly BoardBlock[], holder: Holder): number[] =>
  blocks.flatMap((block) => lessonsHolding(board, block, holder));

const findInBlock = (board: Board, block: BoardBlock): Conflict[] => {
  const lessons = block.lessons.map((place) => board.lessons[place]!);
  const conflicts = ownBreaches(board.school, block, lessons).map(({ breach, parts }) => {
    const places = parts.map((part) => block.lessons[part]!);
    return conflictAmong(board, breach, block.cell, places);
  });
  if (lessons.length === (block.bundle?.courses.length ?? 1)) return conflicts;
  const there = blocksOf(board, block.bundle!).filter(
    ({ length, cell }) => length === block.length && isSameCell(cell, block.cell),
  );
  const absent = block.bundle!.courses.filter((course) => !there.some((other) => hasLesson(board, other, course)));
  const breach: Breach = { kind: 'notTogether', absentIds: absent.map(({ record }) => record.id) };
  return absent.length > 0 ? [...conflicts, conflictAmong(board, breach, block.cell, block.lessons)] : conflicts;
};

/** The same blocks that meet in several periods, or in several classes, are one conflict. */
const findClashes = (board: Board): Conflict[] => {
  const clashes = new Map<string, { holders: Set<Holder>; cell: Cell; lessons: Set<number> }>();
  for (const holder of [...board.crowded].sort((a, b) => a.number - b.number)) {
    board.school.slots.usable.forEach((usable, day) => {
      for (let left = usable & board.busy[holder.dayRow + day]!; left !== 0; left &= left - 1) {
        const met = blocksDuring(board, holder, day, left & -left);
        if (met.length === 1 && met[0]!.lessons.length === 1) continue;
        const lessons = lessonsOfHolder(board, met, holder);
        if ((holder.type === 'class' ? met : lessons).length < 2) continue;
        const key = `${holder.type === 'class' ? NONE : holder.number} ${met.map((block) => block.lessons[0])}`;
        const cell = cellAt(board, day, FIRST[left]!);
        const clash = clashes.get(key) ?? { holders: new Set(), cell, lessons: new Set() };
        clash.holders.add(holder);
        for (const place of lessons) clash.lessons.add(place);
        clashes.set(key, clash);
      }
    });
  }
  return [...clashes.values()].map(({ holders, cell, lessons }) =>
    conflictAmong(board, holderBreach('Clash', [...holders]), cell, [...lessons]),
  );
};

/** A day's limit is shown at the day's last lesson. */
const findOverLimit = (board: Board, reading: Reading): Conflict => {
  const { holder, day, mask } = reading;
  const blocks = blocksOf(board, holder).filter((block) => day === NONE || block.day === day);
  const cell = day === NONE ? null : cellAt(board, day, LAST[mask]!);
  return conflictAmong(board, limitBreach(reading), cell, lessonsOfHolder(board, blocks, holder));
};

const findSurplus = (board: Board, course: Course): Conflict[] => {
  const isOwn = (place: number): boolean => board.lessons[place]!.requirementId === course.record.id;
  const among = (breach: Breach, blocks: BoardBlock[]): Conflict =>
    conflictAmong(board, breach, null, blocks.flatMap(({ lessons }) => lessons).filter(isOwn));
  const own = blocksOf(board, course.bundle).filter(({ lessons }) => lessons.some(isOwn));
  const tooMany = hoursBreach(course, hoursIn(own));
  if (tooMany) return [among(tooMany, own)];
  return distinct(own.map(({ length }) => length)).flatMap((length) => {
    const breach = splitBreach(course, length, own);
    const isAtFault = (block: BoardBlock): boolean => block.length === length && !isFixed(block);
    return breach ? among(breach, own.filter(isAtFault)) : [];
  });
};

const findOverrun = (board: Board, teacher: Holder): Conflict[] => {
  const breach = weeklyBreach(board, teacher);
  return breach ? [conflictAmong(board, breach, null, lessonsOfHolder(board, blocksOf(board, teacher), teacher))] : [];
};

/** In the order of the week, and those without a cell last. */
export const conflictsOf = cachedByIdentity((board: Board): Conflict[] => {
  const suspects = [...board.suspects].sort((a, b) => a.lessons[0]! - b.lessons[0]!);
  const courses = new Set(suspects.flatMap(({ bundle }) => bundle?.courses ?? []));
  const rankOf = ({ cell }: Conflict): number =>
    cell === null ? Number.MAX_SAFE_INTEGER : placeInWeek(board.school.data.school, cell.day) * 100 + cell.period;
  return [
    ...suspects.flatMap((block) => findInBlock(board, block)),
    ...findClashes(board),
    ...limitsPassed(board.readings).map((reading) => findOverLimit(board, reading)),
    ...[...courses].flatMap((course) => findSurplus(board, course)),
    ...board.school.teachers.flatMap((teacher) => findOverrun(board, teacher)),
  ].sort((a, b) => rankOf(a) - rankOf(b));
});

/** The blocks that are in the timetable, but do not count as placed. Only those in a conflict can keep one out. */
export const uncountedOf = cachedByIdentity((board: Board): Set<BoardBlock> => {
  const conflicts = conflictsOf(board).filter(({ kind }) => kind !== 'teacherOverMaximum');
  const contested = new Set(conflicts.flatMap(({ lessons }) => lessons).map((place) => board.blockOf[place]!));
  if (contested.size === 0) return contested;
  const places = [...contested].flatMap(({ lessons }) => lessons).sort((a, b) => a - b);
  const lessons = places.map((place) => board.lessons[place]!);
  const { blockOf } = loadLessons(board.school, lessons);
  return new Set(places.filter((_, i) => blockOf[i] === null).map((place) => board.blockOf[place]!));
});
