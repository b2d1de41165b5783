import { compile } from '../compile';
import { lengthOf, type Lesson, type SchoolData } from '../entities';
import { groupBy } from '../lists';
import { isSameCell } from '../rules/blocks';

/** One lesson's part in a change. `index` is its place in the list before the change. */
export type Move =
  | { kind: 'add'; to: Lesson }
  /** `from` and `to` share their cell when only the room, teacher, class or pin changes. */
  | { kind: 'move'; index: number; from: Lesson; to: Lesson }
  | { kind: 'remove'; index: number; from: Lesson };

/** All at once. Moved lessons keep their order, and added ones come last. */
export const applyMoves = (lessons: readonly Lesson[], moves: readonly Move[]): Lesson[] => {
  const next: (Lesson | null)[] = lessons.slice();
  for (const move of moves) {
    if (move.kind === 'add') next.push(move.to);
    else next[move.index] = move.kind === 'move' ? move.to : null;
  }
  return next.filter((lesson) => lesson !== null);
};

const isSameButForPin = (a: Lesson, b: Lesson): boolean =>
  a.requirementId === b.requirementId &&
  isSameCell(a, b) &&
  lengthOf(a) === lengthOf(b) &&
  a.classId === b.classId &&
  a.teacherId === b.teacherId &&
  a.roomId === b.roomId;

export const isSameLesson = (a: Lesson, b: Lesson | undefined): boolean =>
  a === b || (b !== undefined && a.manual === b.manual && isSameButForPin(a, b));

/** Whether a move only pins or unpins its lesson. */
export const isPinning = (move: Move): boolean => move.kind === 'move' && isSameButForPin(move.from, move.to);

const inWeekOrder = (a: Lesson, b: Lesson): number => a.day - b.day || a.period - b.period;

/** Each way to take two lessons of one course for the same one, the closest first. */
const LIKENESSES = [
  isSameLesson,
  (a: Lesson, b: Lesson) => lengthOf(a) === lengthOf(b) && isSameCell(a, b),
  (a: Lesson, b: Lesson) => lengthOf(a) === lengthOf(b),
];

/**
 * The fewest moves that turn the lessons at `places` into `arriving`. A course's lessons are interchangeable, and are
 * paired in the week's order, so blocks stay whole.
 */
export const movesTo = (lessons: readonly Lesson[], places: readonly number[], arriving: readonly Lesson[]): Move[] => {
  const leaving = groupBy(
    places.slice().sort((a, b) => inWeekOrder(lessons[a]!, lessons[b]!)),
    (place) => lessons[place]!.requirementId,
  );
  const moves: Move[] = [];
  let unmatched = arriving.slice().sort(inWeekOrder);
  for (const isLike of LIKENESSES) {
    unmatched = unmatched.filter((to) => {
      const rivals = leaving.get(to.requirementId) ?? [];
      const found = rivals.findIndex((place) => isLike(lessons[place]!, to));
      if (found < 0) return true;
      const index = rivals.splice(found, 1)[0]!;
      if (isLike !== isSameLesson) moves.push({ kind: 'move', index, from: lessons[index]!, to });
      return false;
    });
  }
  for (const to of unmatched) moves.push({ kind: 'add', to });
  leaving.forEach((left) => left.forEach((index) => moves.push({ kind: 'remove', index, from: lessons[index]! })));
  return moves;
};

/** The fewest moves from one timetable to another. */
export const movesBetween = (before: readonly Lesson[], after: readonly Lesson[]): Move[] => {
  const places = [...before.keys()].filter((place) => !isSameLesson(before[place]!, after[place]));
  const arriving = after.filter((lesson, place) => !isSameLesson(lesson, before[place]));
  return movesTo(before, places, arriving);
};

/** Puts the moves of lessons that run together, and go the same way, in one list. */
export const movesByBlock = (data: SchoolData, moves: readonly Move[]): Move[][] => {
  const { courseById } = compile(data);
  const keyOf = (move: Move): string => {
    const ends = [move.kind === 'add' ? null : move.from, move.kind === 'remove' ? null : move.to];
    const { requirementId } = (ends[0] ?? ends[1])!;
    const times = ends.map((end) => end && `${end.day} ${end.period} ${lengthOf(end)}`);
    return `${times} ${courseById.get(requirementId)?.bundle.number ?? `deleted ${requirementId}`}`;
  };
  return [...groupBy(moves, keyOf).values()];
};
