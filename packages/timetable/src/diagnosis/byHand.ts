// Whether one edit by hand would place a lesson or close a gap, and if not, what stops it.
import { cachedByIdentity } from '../cachedByIdentity';
import { before, type Bundle, type Holder, slotsIn, startsIn, UP_TO_LAST } from '../compile';
import type { Cell } from '../entities';
import type { Conflict } from '../rules';
import { blocksDuring, blocksOf, isFixed } from '../rules/blocks';
import type { Board, BoardBlock } from '../rules/board';
import { leftToPlace } from '../rules/breaches';
import { tryChange } from '../rules/trial';
import type { GapReason, UnplacedReason } from './reason';

const REFUSALS_KEPT = 6;

const refusalOf = (board: Board, bundle: Bundle, length: number, cell: Cell, from?: BoardBlock): Conflict | undefined =>
  tryChange(board, [{ bundle, length, cell, from: from ? [from] : [], manual: true }]).conflicts[0];

/** The length of the shortest lesson that a bundle lacks. */
const missingLength = (board: Board, bundle: Bundle): number => {
  const lengths = bundle.kinds.map(({ length }) => length).sort((a, b) => a - b);
  return lengths.find((length) => leftToPlace(bundle, length, blocksOf(board, bundle)).count > 0) ?? 1;
};

const freeFor = ({ school, busy }: Board, holders: readonly Holder[]): number[] =>
  school.slots.usable.map((usable, day) =>
    holders.reduce((free, { open, dayRow }) => free & open[day]! & ~busy[dayRow + day]!, usable),
  );

/** The courses that need one type of room share its list of rooms. */
const freeInAnyOf = cachedByIdentity((board: Board) =>
  cachedByIdentity((rooms: Holder[]) =>
    rooms.map((room) => freeFor(board, [room])).reduce((any, free) => any.map((mask, day) => mask | free[day]!)),
  ),
);

/** The best place for one more lesson: in a gap, then at the end of the shortest day, then anywhere. */
export const findPlace = (board: Board, bundle: Bundle): Extract<UnplacedReason, { kind: 'placeable' }> | null => {
  const { school, busy } = board;
  const length = missingLength(board, bundle);
  const strict = bundle.holders.filter(({ gapsAllowed }) => !gapsAllowed);
  const places = freeFor(board, bundle.holders).flatMap((free, day) => {
    for (const { rooms } of bundle.picking) free &= rooms!.length > 0 ? freeInAnyOf(board)(rooms!)[day]! : 0;
    const starts = bundle.kinds.reduce((mask, kind) => mask | (kind.length === length ? kind.starts[day]! : 0), 0);
    return slotsIn(school.slots, day, starts & startsIn(school.slots, free, length)).map((slot) => {
      const bit = school.slots.bitOf[slot]!;
      const afterLast = strict.map(({ open, dayRow }) => open[day]! & ~UP_TO_LAST[busy[dayRow + day]!]!);
      const opensGap = afterLast.some((periods) => before(periods, bit) !== 0);
      const rank = opensGap ? 1 << school.slots.width : afterLast.some((periods) => periods & bit) ? bit : 0;
      return { cell: school.slots.cells[slot]!, opensGap, rank };
    });
  });
  const best = places.sort((a, b) => a.rank - b.rank).find(({ cell }) => !refusalOf(board, bundle, length, cell));
  return best ? { kind: 'placeable', cell: best.cell, opensGap: best.opensGap } : null;
};

export const listRefusals = (board: Board, bundle: Bundle): UnplacedReason => {
  const { slots } = board.school;
  const length = missingLength(board, bundle);
  const pupils = bundle.holders.slice(0, bundle.classCount || 1);
  const free = freeFor(board, pupils).flatMap((mask, day) => slotsIn(slots, day, startsIn(slots, mask, length)));
  const first = free.slice(0, REFUSALS_KEPT);
  const refusals = first.flatMap((slot) => refusalOf(board, bundle, length, slots.cells[slot]!) ?? []);
  return { kind: 'noFreeSlot', free: free.length, refusals };
};

/** By placing one of the `waiting` bundles, or by moving up a day's last lesson, if no other class shares it. */
export const tryToClose = (board: Board, schoolClass: Holder, cell: Cell, waiting: readonly Bundle[]): GapReason => {
  const refusals: Conflict[] = [];
  for (const bundle of waiting) {
    const refusal = refusalOf(board, bundle, missingLength(board, bundle), cell);
    if (!refusal) return { kind: 'fillable', requirementId: bundle.courses[0]!.record.id };
    refusals.push(refusal);
  }
  for (const block of blocksOf(board, schoolClass)) {
    const { bundle, length, day, periods } = block;
    if (bundle?.classCount !== 1 || bundle.holders[0] !== schoolClass || periods === 0 || isFixed(block)) continue;
    if (board.busy[schoolClass.dayRow + day]! > UP_TO_LAST[periods]!) continue;
    if (blocksDuring(board, schoolClass, day, periods).length > 1) continue;
    const refusal = refusalOf(board, bundle, length, cell, block);
    if (!refusal) return { kind: 'closable', lesson: block.lessons[0]! };
    refusals.push(refusal);
  }
  return { kind: 'nothingFits', refusals };
};
