import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, type Course, firstOf, type Holder, lastOf, NONE } from '../compile';
import { type Cell, placeInWeek } from '../entities/week';
import { groupBy } from '../groupBy';
import { loadLessons } from '../state';
import { isLimit } from '../terms';
import {
  blocksOf,
  type Board,
  type BoardBlock,
  hasLesson,
  hoursIn,
  isFixed,
  isSameCell,
  lessonsHolding,
  viewOf,
} from './board';
import { type Breach, type Conflict, holderBreach, toConflict } from './conflict';
import { breachesOfLesson, splitBreach } from './lessonRules';
import { readingsOf } from './readings';

const conflictAmong = (board: Board, breach: Breach, cell: Cell | null, lessons: number[]): Conflict =>
  toConflict(
    breach,
    cell,
    lessons,
    lessons.map((place) => board.lessons[place]!.requirementId),
  );

const cellAt = ({ school: { slots } }: Board, day: number, bit: number): Cell => slots.cells[day * slots.width + bit]!;

const lessonsOfHolder = (board: Board, blocks: readonly BoardBlock[], holder: Holder): number[] =>
  blocks.flatMap((block) => lessonsHolding(board, block, holder));

/** A breach that several of the block's lessons have in common is one conflict. */
const findInBlock = (board: Board, block: BoardBlock): Conflict[] => {
  const found = block.lessons.flatMap((place) =>
    breachesOfLesson(board.school, block, board.lessons[place]!).map((breach) => ({ breach, place })),
  );
  const conflicts = [...groupBy(found, ({ breach }) => JSON.stringify(breach)).values()].map((same) =>
    conflictAmong(
      board,
      same[0]!.breach,
      block.cell,
      same.map(({ place }) => place),
    ),
  );
  const isThere = (course: Course): boolean =>
    blocksOf(board, course.bundle).some(
      (other) => other.length === block.length && isSameCell(other.cell, block.cell) && hasLesson(board, other, course),
    );
  const absent = block.bundle?.courses.filter((course) => !hasLesson(board, block, course) && !isThere(course)) ?? [];
  if (absent.length === 0) return conflicts;
  const breach: Breach = { kind: 'notTogether', absentIds: absent.map(({ record }) => record.id) };
  return [...conflicts, conflictAmong(board, breach, block.cell, block.lessons)];
};

/** The same blocks that meet in several periods, or in several classes, are one conflict. */
const findClashes = (board: Board): Conflict[] => {
  const clashes = new Map<string, { holders: Set<Holder>; cell: Cell; lessons: Set<number> }>();
  for (const holder of [...board.crowded].sort((a, b) => a.number - b.number)) {
    groupBy(blocksOf(board, holder), ({ day }) => day).forEach((blocks, day) => {
      for (let left = board.school.slots.usable[day] ?? 0; left !== 0; left &= left - 1) {
        const met = blocks.filter(({ periods }) => (periods & left & -left) !== 0);
        const lessons = lessonsOfHolder(board, met, holder);
        if ((holder.type === 'class' ? met : lessons).length < 2) continue;
        const key = `${holder.type === 'class' ? NONE : holder.number} ${met.map((block) => block.lessons[0])}`;
        const clash = clashes.get(key) ?? {
          holders: new Set(),
          cell: cellAt(board, day, firstOf(left)),
          lessons: new Set(),
        };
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
const findOverLimits = (board: Board): Conflict[] =>
  readingsOf(board).flatMap(({ name, holder, day, mask, amount, norm }) => {
    if (!isLimit(name)) return [];
    const blocks = blocksOf(board, holder).filter((block) => day === NONE || block.day === day);
    const breach: Breach = { kind: name, holder: viewOf(holder), amount, maximum: norm };
    const cell = day === NONE ? null : cellAt(board, day, lastOf(mask));
    return conflictAmong(board, breach, cell, lessonsOfHolder(board, blocks, holder));
  });

const findSurplus = (board: Board, bundle: Bundle): Conflict[] =>
  bundle.courses.flatMap((course) => {
    const requirementId = course.record.id;
    const among = (breach: Breach, blocks: BoardBlock[]): Conflict =>
      conflictAmong(
        board,
        breach,
        null,
        blocks.flatMap(({ lessons }) =>
          lessons.filter((place) => board.lessons[place]!.requirementId === requirementId),
        ),
      );
    const own = blocksOf(board, bundle).filter((block) => hasLesson(board, block, course));
    const hours = hoursIn(own);
    if (hours > bundle.hours)
      return among({ kind: 'tooManyLessons', requirementId, hours, required: bundle.hours }, own);
    return [...groupBy(own, ({ length }) => length).values()].flatMap((blocks) => {
      const breach = splitBreach(bundle, requirementId, blocks);
      const unfixed = blocks.filter((block) => !isFixed(block));
      return breach ? among(breach, unfixed) : [];
    });
  });

export const weeklyBreach = ({ id, maxWeeklyHours }: Holder, hours: number): Breach | null =>
  hours > maxWeeklyHours ? { kind: 'teacherOverMaximum', teacherId: id, hours, maximum: maxWeeklyHours } : null;

const findOverruns = (board: Board): Conflict[] =>
  board.school.teachers.flatMap((teacher) => {
    if (board.suspects.length === 0 && teacher.hours <= teacher.maxWeeklyHours) return [];
    const blocks = blocksOf(board, teacher);
    const breach = weeklyBreach(teacher, hoursIn(blocks));
    return breach ? conflictAmong(board, breach, null, lessonsOfHolder(board, blocks, teacher)) : [];
  });

/** In the order of the week, and those without a cell last. */
export const conflictsOf = cachedByIdentity((board: Board): Conflict[] => {
  const { suspects, school } = board;
  const rankOf = ({ cell }: Conflict): number =>
    cell === null ? Number.MAX_SAFE_INTEGER : placeInWeek(school.data.school, cell.day) * 100 + cell.period;
  return [
    ...suspects.flatMap((block) => findInBlock(board, block)),
    ...findClashes(board),
    ...findOverLimits(board),
    ...[...new Set(suspects.flatMap(({ bundle }) => bundle ?? []))].flatMap((bundle) => findSurplus(board, bundle)),
    ...findOverruns(board),
  ].sort((a, b) => rankOf(a) - rankOf(b));
});

/** The blocks that are in the timetable, but do not count as placed. Only those in a conflict can keep one out. */
export const uncountedOf = cachedByIdentity((board: Board): Set<BoardBlock> => {
  const contested = new Set<BoardBlock>();
  for (const { kind, lessons } of conflictsOf(board)) {
    if (kind !== 'teacherOverMaximum') lessons.forEach((place) => contested.add(board.blockOf[place]!));
  }
  if (contested.size === 0) return contested;
  const places = [...contested].flatMap(({ lessons }) => lessons).sort((a, b) => a - b);
  const { blockOf } = loadLessons(
    board.school,
    places.map((place) => board.lessons[place]!),
  );
  return new Set(places.filter((_, i) => blockOf[i] === null).map((place) => board.blockOf[place]!));
});
