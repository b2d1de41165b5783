// Questions about a board's blocks.
import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, filled, type Holder, NONE } from '../compile';
import { type Cell, lengthOf, type Lesson } from '../entities';
import { sum } from '../lists';
import type { Board, BoardBlock } from './board';
import { holdersOfLesson } from './holders';

// An edit looks at few holders, so their lists are made when they are first asked for.
const indexOf = cachedByIdentity(({ school, blockOf, busy }: Board) => {
  const listsFor = ({ length }: unknown[]): (BoardBlock[] | null)[] => filled(length, null);
  const ofBundle = listsFor(school.bundles);
  /** By holder: its blocks that hold other than their bundle does, as when they have picked a room. */
  const unlisted = listsFor(school.holders);
  blockOf.forEach((block, place) => {
    const { bundle, held } = block;
    if (block.lessons[0] !== place) return;
    if (bundle) (ofBundle[bundle.number] ??= []).push(block);
    for (let i = held === bundle?.holders ? 0 : held.length; i--;) (unlisted[held[i]!.number] ??= []).push(block);
  });
  return { ofBundle, unlisted, ofHolder: listsFor(school.holders), ofDay: listsFor(busy) };
});

const gather = (board: Board, holder: Holder, day?: number): BoardBlock[] => {
  const { ofBundle, unlisted } = indexOf(board);
  const strays = unlisted[holder.number] ?? [];
  return strays
    .concat(...holder.bundles.map(({ number }) => ofBundle[number] ?? []))
    .filter((it, i) => it.day === (day ?? it.day) && (i < strays.length || it.held === it.bundle!.holders))
    .sort((a, b) => a.lessons[0]! - b.lessons[0]!);
};

/** In stored order. */
export const blocksOf = (board: Board, owner: Holder | Bundle): BoardBlock[] => {
  const { ofBundle, ofHolder } = indexOf(board);
  return 'courses' in owner ? (ofBundle[owner.number] ?? []) : (ofHolder[owner.number] ??= gather(board, owner));
};

/** Those of a holder's blocks that take any of a day's `periods`. */
export const blocksDuring = (board: Board, holder: Holder, day: number, periods: number): BoardBlock[] => {
  if (day === NONE) return [];
  const own = (indexOf(board).ofDay[holder.dayRow + day] ??= gather(board, holder, day));
  return own.filter((block) => (block.periods & periods) !== 0);
};

export const hoursIn = (blocks: readonly Pick<Lesson, 'length'>[]): number => sum(blocks.map(lengthOf));

export const overlaps = (a: BoardBlock, b: BoardBlock): boolean => a.day === b.day && (a.periods & b.periods) !== 0;

export const isSameCell = (a: Cell | null, b: Cell): boolean => a !== null && a.day === b.day && a.period === b.period;

/** Those of a block's lessons that have this class, teacher or room. */
export const lessonsHolding = (
  { school, lessons }: Board,
  { lessons: places }: BoardBlock,
  holder: Holder,
): number[] =>
  places.length === 1 ? places : places.filter((place) => holdersOfLesson(school, lessons[place]!).includes(holder));

/** Whether the block stands at one of its course's fixed times. */
export const isFixed = ({ bundle, cell, length }: BoardBlock): boolean =>
  bundle !== null && bundle.kinds.some((kind) => kind.length === length && isSameCell(kind.fixedAt, cell));

export const isPinned = ({ lessons }: Board, block: BoardBlock): boolean =>
  block.lessons.some((place) => lessons[place]!.manual);
