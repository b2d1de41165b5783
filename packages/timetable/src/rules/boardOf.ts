import { cachedByIdentity } from '../cachedByIdentity';
import { compile, type Compiled, filled } from '../compile';
import type { Lesson, SchoolData } from '../entities';
import { type Board, type BoardBlock, mark, withOwnMasks } from './board';
import { enterLessons } from './enterLessons';
import { readAgain, readTerms } from './readings';

/** Lessons that have gone or come. More are no edit by hand, and are quicker to enter afresh. */
const MOST_CHANGED = 200;

const nothingEntered = (lessons: readonly Lesson[]): Pick<Board, 'lessons' | 'blockOf' | 'crowded' | 'suspects'> => ({
  lessons,
  blockOf: new Array(lessons.length),
  crowded: new Set(),
  suspects: new Set(),
});

const build = (school: Compiled, lessons: readonly Lesson[]): Board => {
  const { holders, classes, teachers, topics, kinds, slots } = school;
  const rowsFor = (owners: unknown[]): number[] => filled(owners.length * slots.dayCount, 0);
  const masks = { busy: rowsFor(holders), topicBusy: rowsFor(topics), topicLessons: rowsFor(topics) };
  const board = { ...masks, ...nothingEntered(lessons), school, used: filled(kinds.length, 0) } as Board;
  enterLessons(board);
  board.readings = readTerms(board, classes.concat(teachers), topics);
  return board;
};

/** Enters again only the bundles whose lessons differ from `last`'s. Null when that would not pay. */
const carryOver = (last: Board, lessons: readonly Lesson[]): Board | null => {
  const { school, lessons: before } = last;
  // An edit keeps the lessons' order, so where it adds or removes some, all from the `gap` on have shifted alike.
  const shift = lessons.length - before.length;
  const [added, removed] = [Math.max(0, shift), Math.max(0, -shift)];
  let gap = 0;
  while (before[gap + removed] !== lessons[gap + added]) gap++;
  const shifted = (place: number): number => (place < gap ? place : place + shift);
  const differing = (shift < 0 ? before : lessons).slice(gap, gap + Math.abs(shift));
  for (let i = Math.min(before.length, lessons.length); i--;) {
    const was = before[i < gap ? i : i + removed]!;
    const is = lessons[i < gap ? i : i + added]!;
    if (was !== is) differing.push(was, is);
  }
  if (differing.length > MOST_CHANGED) return null;
  const changed = new Set(differing.map((it) => school.courseById.get(it.requirementId)?.bundle ?? null));

  const board: Board = { ...withOwnMasks(last), ...nothingEntered(lessons), used: last.used.slice() };
  const { blockOf } = board;
  const touched: BoardBlock[] = [];
  last.blockOf.forEach((block, place) => {
    if (block.lessons[0] !== place) return;
    if (changed.has(block.bundle)) return void touched.push(block);
    const stays = shift === 0 || block.lessons[block.lessons.length - 1]! < gap;
    const kept = stays ? block : { ...block, lessons: block.lessons.map(shifted) };
    for (let i = kept.lessons.length; i--;) blockOf[kept.lessons[i]!] = kept;
  });
  last.suspects.forEach((it) => changed.has(it.bundle) || board.suspects.add(blockOf[shifted(it.lessons[0]!)]!));
  touched.forEach((block) => mark(board, block, -1));
  changed.forEach((bundle) => bundle?.kinds.forEach(({ number }) => (board.used[number] = 0)));
  enterLessons(board);

  board.readings = readAgain(board, touched.concat(blockOf.filter(({ bundle }) => changed.has(bundle))));
  return board;
};

const boardsOf = cachedByIdentity((data: SchoolData) => {
  let last: Board | undefined;
  // Blocks that clash share their periods in the masks, so one of them cannot be taken out alone.
  const boardWith = cachedByIdentity(
    (lessons: readonly Lesson[]): Board =>
      (last?.crowded.size === 0 && carryOver(last, lessons)) || build(compile(data), lessons),
  );
  return (lessons: readonly Lesson[]): Board => (last = boardWith(lessons));
});

/** Cached by the identity of both arguments. After an edit, it costs little more than what changed. */
export const boardOf = (data: SchoolData, lessons: readonly Lesson[]): Board => boardsOf(data)(lessons);

/** Makes a question about a board into one about a school and its lessons, which is what callers outside have. */
export const onBoard =
  <Rest extends unknown[], Answer>(ask: (board: Board, ...rest: Rest) => Answer) =>
  (data: SchoolData, lessons: readonly Lesson[], ...rest: Rest): Answer =>
    ask(boardOf(data, lessons), ...rest);
