// Questions about a board's blocks.
import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, filled, type Holder, NONE } from '../compile';
import type { Cell } from '../entities';
import type { Board, BoardBlock } from './board';
import { holdersOfLesson } from './holders';

const indexOf = cachedByIdentity(({ school, blocks, busy }: Board) => {
  const ofHolder = school.holders.map((): BoardBlock[] => []);
  const ofBundle = school.bundles.map((): BoardBlock[] => []);
  const ofDay = filled<BoardBlock[] | null>(busy.length, null);
  blocks.forEach((block) => {
    if (block.bundle !== null) ofBundle[block.bundle.number]!.push(block);
    for (let i = 0, { held, day } = block; i < held.length; i++) {
      ofHolder[held[i]!.number]!.push(block);
      if (day !== NONE) (ofDay[held[i]!.dayRow + day] ??= []).push(block);
    }
  });
  return { ofHolder, ofBundle, ofDay };
});

/** In stored order. */
export const blocksOf = (board: Board, owner: Holder | Bundle): BoardBlock[] =>
  indexOf(board)['courses' in owner ? 'ofBundle' : 'ofHolder'][owner.number]!;

/** Those of a holder's blocks that take any of a day's `periods`. */
export const blocksDuring = (board: Board, { dayRow }: Holder, day: number, periods: number): BoardBlock[] =>
  indexOf(board).ofDay[dayRow + day]?.filter((block) => (block.periods & periods) !== 0) ?? [];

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
