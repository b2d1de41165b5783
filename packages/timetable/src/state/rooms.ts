import type { Holder } from '../compile';
import { type Block, periodsAt, type State } from './state';

/**
 * What a waiting block would hold there, with a free room for each course that picks one; null if one finds none.
 * Big enough comes first, then the room that it had, then the smallest.
 */
export const holdersAt = (state: State, block: Block, start: number): Holder[] | null => {
  const { holders, picking } = block.kind.bundle;
  if (picking.length === 0) return holders;
  const { busy } = state;
  const day = state.school.slots.dayOf[start]!;
  const periods = periodsAt(state, block, start);
  const held = holders.slice();
  for (let i = 0; i < picking.length; i++) {
    const { rooms, pupils } = picking[i]!;
    const had = block.held[held.length];
    let best: Holder | null = null;
    for (let r = had ? -1 : 0; r < rooms!.length && (best === null || best.seats < pupils); r++) {
      const room = r < 0 ? had! : rooms![r]!;
      const isFree = (periods & room.open[day]! & ~busy[room.dayRow + day]!) === periods;
      if (isFree && !held.includes(room) && (best === null || room.seats > best.seats)) best = room;
    }
    if (best === null) return null;
    held.push(best);
  }
  return held;
};

/** The room of each of the bundle's courses, for a block that holds `held`. */
export const roomsOf = ({ kind: { bundle } }: Block, held: readonly Holder[]): (Holder | null)[] =>
  bundle.courses.map((course) => {
    const pick = bundle.picking.indexOf(course);
    return pick < 0 ? (course.rooms?.[0] ?? null) : held[bundle.holders.length + pick]!;
  });
