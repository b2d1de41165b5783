// Questions about a board's blocks.
import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, filled, type Holder, NONE } from '../compile';
import type { Cell } from '../entities';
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

/** In stored order. */
export const blocksOf = (board: Board, owner: Holder | Bundle): BoardBlock[] => {
  const { ofBundle, unlisted, ofHolder } = indexOf(board);
  if ('courses' in owner) return ofBundle[owner.number] ?? [];
  return (ofHolder[owner.number] ??= owner.bundles
    .flatMap(({ number, holders }) => ofBundle[number]?.filter(({ held }) => held === holders) ?? [])
    .concat(unlisted[owner.number] ?? [])
    .sort((a, b) => a.lessons[0]! - b.lessons[0]!));
};

/** Those of a holder's blocks that take any of a day's `periods`. */
export const blocksDuring = (board: Board, holder: Holder, day: number, periods: number): BoardBlock[] => {
  if (day === NONE) return [];
  const own = (indexOf(board).ofDay[holder.dayRow + day] ??= blocksOf(board, holder).filter((it) => it.day === day));
  return own.filter((block) => (block.periods & periods) !== 0);
};

export const hoursIn = (blocks: readonly BoardBlock[]): number => blocks.reduce((sum, { length }) => sum + length, 0);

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
