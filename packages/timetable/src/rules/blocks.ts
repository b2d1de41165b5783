// Questions about a board's blocks.
import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, type Compiled, filled, type Holder, NONE } from '../compile';
import type { Cell } from '../entities';
import { groupByEach } from '../groupBy';
import type { Board, BoardBlock } from './board';
import { holdersOfLesson } from './holders';

/** The bundles that may pick each room. */
const pickersOf = cachedByIdentity(({ bundles }: Compiled) =>
  groupByEach(bundles, ({ picking }) => picking.flatMap(({ rooms }) => rooms!)),
);

// An edit looks at few holders, so their lists are made when they are first asked for.
const indexOf = cachedByIdentity(({ school, blockOf, suspects, busy }: Board) => {
  const listsFor = ({ length }: unknown[]): (BoardBlock[] | null)[] => filled(length, null);
  const ofBundle = listsFor(school.bundles);
  blockOf.forEach((block, place) => {
    if (block.bundle && block.lessons[0] === place) (ofBundle[block.bundle.number] ??= []).push(block);
  });
  const suspectsOf = groupByEach([...suspects], ({ held }) => held);
  return { ofBundle, suspectsOf, ofHolder: listsFor(school.holders), ofDay: listsFor(busy) };
});

/** In stored order. */
export const blocksOf = (board: Board, owner: Holder | Bundle): BoardBlock[] => {
  const { ofBundle, suspectsOf, ofHolder } = indexOf(board);
  if ('courses' in owner) return ofBundle[owner.number] ?? [];
  const gather = (): BoardBlock[] => {
    const bundles = owner.bundles.concat(owner.type === 'room' ? (pickersOf(board.school).get(owner) ?? []) : []);
    const near = new Set((suspectsOf.get(owner) ?? []).concat(...bundles.map(({ number }) => ofBundle[number] ?? [])));
    return [...near].filter(({ held }) => held.includes(owner)).sort((a, b) => a.lessons[0]! - b.lessons[0]!);
  };
  return (ofHolder[owner.number] ??= gather());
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
