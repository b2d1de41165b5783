import { type Compiled, FIRST, NONE } from '../compile';
import type { Lesson } from '../entities/version';
import { type Block, blocksInTheWay, blocksOf, createState, fitsAt, loadLessons, type State } from '../state';

/** A fixed block that picks a room is not pinned, so that it can give its room up, and come back with another. */
const pinFixedBlocks = (state: State): void => {
  const { school, blocks, firstBlock } = state;
  for (const { number, starts, bundle } of school.kinds.filter(({ fixedAt }) => fixedAt)) {
    if (bundle.picking.length > 0) continue;
    const block = blocks[firstBlock[number]!]!;
    const day = starts.findIndex((mask) => mask !== 0);
    block.isPinned = true;
    if (block.start !== NONE || day === NONE) continue;
    const start = day * school.slots.width + FIRST[starts[day]!]!;
    const inTheWay = blocksInTheWay(state, block, start);
    if (inTheWay.some(({ isPinned }) => isPinned)) continue;
    inTheWay.forEach(state.lift);
    if (fitsAt(state, block, start, bundle.holders)) state.put(block, start, bundle.holders);
    else block.isPinned = false;
  }
};

/** In a school that fails the pre-check, blocks past a teacher's weekly maximum are pinned while they wait. */
const withholdOvertime = (state: State): void => {
  const rank = ({ start, isPinned }: Block): number => (start === NONE ? 2 : isPinned ? 0 : 1);
  for (const teacher of state.school.teachers.filter(({ hours, maxWeeklyHours }) => hours > maxWeeklyHours)) {
    const own = teacher.bundles
      .flatMap(({ kinds }) => kinds)
      .flatMap((kind) => blocksOf(state, kind))
      .filter(({ start, isPinned }) => start !== NONE || !isPinned);
    let left = teacher.maxWeeklyHours;
    for (const block of own.sort((a, b) => rank(a) - rank(b) || b.length - a.length || a.number - b.number)) {
      if (block.length <= left) left -= block.length;
      else {
        if (block.start !== NONE) state.lift(block);
        block.isPinned = true;
      }
    }
  }
};

/** Pins what no search may move, beside the user's own pins. */
export const pinUnmovable = (state: State): void => {
  pinFixedBlocks(state);
  withholdOvertime(state);
};

/** A state with the legal part of `lessons` in place. `manual` has the blocks that the user pinned. */
export const startFrom = (school: Compiled, lessons: readonly Lesson[]): { state: State; manual: Set<Block> } => {
  const state = lessons.length === 0 ? createState(school) : loadLessons(school, lessons).state;
  const manual = new Set(lessons.length === 0 ? [] : state.blocks.filter(({ isPinned }) => isPinned));
  pinUnmovable(state);
  return { state, manual };
};
