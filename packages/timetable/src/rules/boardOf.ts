import { cachedByIdentity } from '../cachedByIdentity';
import { compile, type Compiled, filled, NONE } from '../compile';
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
  enterLessons(board, [...lessons.keys()]);
  board.readings = readTerms(board, classes.concat(teachers), topics);
  return board;
};

/** Enters again only the bundles whose lessons differ from `last`'s. Null when that would not pay. */
const carryOver = (last: Board, lessons: readonly Lesson[]): Board | null => {
  const { school, lessons: before } = last;
  // An edit keeps the lessons' order, so where it adds or removes some, all from the `gap` on have shifted alike.
  const shift = lessons.length - before.length;
  let gap = 0;
  while (before[gap + Math.max(0, -shift)] !== lessons[gap + Math.max(0, shift)]) gap++;
  const shifted = (place: number, by: number): number => (place < gap ? place : place + by < gap ? NONE : place + by);
  const gone = before.filter((lesson, place) => lesson !== lessons[shifted(place, shift)]);
  const come = lessons.filter((lesson, place) => lesson !== before[shifted(place, -shift)]);
  if (gone.length + come.length > MOST_CHANGED) return null;
  const changed = new Set(gone.concat(come).map((it) => school.courseById.get(it.requirementId)?.bundle ?? null));

  const board: Board = { ...withOwnMasks(last), ...nothingEntered(lessons), used: last.used.slice() };
  const { blockOf } = board;
  const touched: BoardBlock[] = [];
  last.blockOf.forEach((block, place) => {
    if (block.lessons[0] !== place) return;
    if (changed.has(block.bundle)) return void touched.push(block);
    const stays = shift === 0 || block.lessons[block.lessons.length - 1]! < gap;
    const kept = stays ? block : { ...block, lessons: block.lessons.map((each) => shifted(each, shift)) };
    for (let i = kept.lessons.length; i--;) blockOf[kept.lessons[i]!] = kept;
    if (last.suspects.has(block)) board.suspects.add(kept);
  });
  touched.forEach((block) => mark(board, block, -1));
  changed.forEach((bundle) => bundle?.kinds.forEach(({ number }) => (board.used[number] = 0)));
  const places = [...lessons.keys()].filter((place) => !blockOf[place]);
  enterLessons(board, places);

  board.readings = readAgain(board, touched.concat(places.map((place) => blockOf[place]!)));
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
