import { cachedByIdentity } from '../cachedByIdentity';
import type { Bundle, Holder } from '../compile';
import type { Cell } from '../entities';
import { distinct } from '../lists';
import { blocksOf, hoursIn, isFixed, isSameCell, overlaps } from '../rules/blocks';
import { blockAtCell, type Board, type BoardBlock, hasLesson } from '../rules/board';
import { onBoard } from '../rules/boardOf';
import { type Left, leftToPlace } from '../rules/breaches';
import { uncountedOf } from '../rules/findConflicts';
import { holderOf, type View } from '../rules/holders';
import { inspectBoard } from '../rules/inspect';
import type { Arrival } from '../rules/trial';

/** A lesson to place, with all that run together with it. Its length is 1 when absent. */
export type Wanted = { requirementId: string; length?: number };

/** The blocks of one bundle and length that do not count as placed, whether they are missing or in conflict. */
export type Waiting = Left & Required<Wanted> & { requirementIds: string[] };

const waitingOfBundle = (board: Board, bundle: Bundle): Waiting[] => {
  const counted = blocksOf(board, bundle).filter((block) => !uncountedOf(board).has(block));
  const requirementIds = bundle.courses.map(({ record }) => record.id);
  return distinct(bundle.kinds.map(({ length }) => length)).flatMap((length) => {
    const { count, fixedAt } = leftToPlace(bundle, length, counted);
    return count > 0 ? { requirementId: requirementIds[0]!, requirementIds, length, count, fixedAt } : [];
  });
};

export const bundleOf = ({ school }: Board, { requirementId }: Wanted): Bundle | undefined =>
  school.courseById.get(requirementId)?.bundle;

const waitingOf = cachedByIdentity((board: Board): Map<Bundle, Waiting[]> => {
  const bundles = new Set(inspectBoard(board).unplaced.map((unplaced) => bundleOf(board, unplaced)!));
  return new Map([...bundles].map((bundle) => [bundle, waitingOfBundle(board, bundle)]));
});

/** For a room, these are the lessons that name it or need its type. */
export const waitingFor = (board: Board, holder: Holder | undefined): Waiting[] => {
  const waiting = waitingOf(board);
  const bundles =
    holder?.type === 'room'
      ? [...waiting.keys()].filter(({ courses }) => courses.some(({ rooms }) => rooms?.includes(holder)))
      : (holder?.bundles ?? []);
  return bundles.flatMap((bundle) => waiting.get(bundle) ?? []);
};

/** What is left to place in one view's week or, without a view, in the whole school. */
export const waitingIn = onBoard((board, view?: View): Waiting[] =>
  view ? waitingFor(board, holderOf(board.school, view)) : [...waitingOf(board).values()].flat(),
);

export const isWaiting = (board: Board, bundle: Bundle, length: number): boolean =>
  (waitingOf(board).get(bundle) ?? []).some((waiting) => waiting.length === length);

/**
 * The blocks that leave when one is put down: `moved`, if there is one, and those in conflict that it can take its
 * lessons from, since that clears their conflict too. Then any in conflict that the course no longer has hours for.
 */
const sourcesFor = (board: Board, target: BoardBlock, moved?: BoardBlock): BoardBlock[] => {
  const bundle = target.bundle!;
  const sources = moved ? [moved] : [];
  if (moved?.lessons.length === bundle.courses.length) return sources;
  const blocks = blocksOf(board, bundle);
  const spare = blocks
    .filter((block) => block !== moved && uncountedOf(board).has(block))
    .filter((block) => !isFixed(block) || isSameCell(block.cell, target.cell))
    .sort((a, b) => Number(overlaps(b, target)) - Number(overlaps(a, target)));
  for (const course of bundle.courses) {
    const hasCourse = (block: BoardBlock): boolean => hasLesson(board, block, course);
    const isSupplied = (): boolean => sources.some((block) => hasCourse(block) && block.length === target.length);
    const own = spare.filter((block) => hasCourse(block) && !sources.includes(block));
    if (!isSupplied()) sources.push(...own.filter(({ length }) => length === target.length).slice(0, 1));
    for (const block of isSupplied() ? [] : own) {
      const staying = blocks.filter((other) => hasCourse(other) && !sources.includes(other));
      if (hoursIn(staying) + target.length > bundle.hours) sources.push(block);
    }
  }
  return sources;
};

/** By course, the room to take so that the block is in this one. Nothing when it is no room, or none to pick. */
export const roomsWith = ({ courses, picking }: Bundle, room: Holder | undefined): Arrival['rooms'] => {
  const user = room?.type === 'room' && picking.find(({ rooms }) => rooms!.includes(room));
  return user && !user.bundle.holders.includes(room) ? courses.map((each) => (each === user ? room : null)) : undefined;
};

/** The arrival of a block that the user puts down: a waiting one, or `moved`. */
export const byHand = (board: Board, bundle: Bundle, length: number, cell: Cell, moved?: BoardBlock): Arrival => {
  const from = sourcesFor(board, blockAtCell(board, bundle, cell, length), moved);
  return { bundle, length, cell, from, manual: true };
};
