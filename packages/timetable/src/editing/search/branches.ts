import { FREE_BEFORE_LAST, periodsBefore, spanOf } from '../../numbering/dayMasks';
import { NONE } from '../../numbering/slots';
import type { Workbench } from './workbench';

/** A lesson to put down: in any slot and room that it may use, unless one is given. */
export type Wish = { lesson: number; slot?: number; room?: number };

type Offer = (lesson: number, slot: number, room: number, evicted: number[]) => void;

export type Branches = {
  /** Offers each way to grant a wish that evicts at most `limit` lessons. */
  ofWish: (wish: Wish, limit: number) => void;
  /** Offers each first step towards closing a day's first gap that is not tolerated. */
  ofGap: (schoolClass: number, tolerated: number[], limit: number) => void;
};

/** When every room of a type is taken, only the best few are fought over. */
const ROOMS_CONTESTED = 4;

export const createBranches = (bench: Workbench, offer: Offer): Branches => {
  const { school, grid, blocked, classDays, requirementOf, slotOf, hasMoved } = bench;
  const { firstTeacher, firstRoom } = bench.board;
  const { count, dayCount, firstOfDay } = school.slots;

  const offerRooms = (
    lesson: number,
    slot: number,
    rooms: readonly number[],
    evicted: number[],
    limit: number,
  ): void => {
    for (let i = 0; i < rooms.length; i++) {
      const cell = (firstRoom + rooms[i]!) * count + slot;
      const user = grid[cell]!;
      if (blocked[cell] === 0 && (user === NONE || evicted.includes(user))) {
        return offer(lesson, slot, rooms[i]!, evicted);
      }
    }
    for (let i = 0, offered = 0; i < rooms.length && offered < ROOMS_CONTESTED && evicted.length < limit; i++) {
      const cell = (firstRoom + rooms[i]!) * count + slot;
      if (blocked[cell] !== 0 || hasMoved[grid[cell]!]) continue;
      offer(lesson, slot, rooms[i]!, [...evicted, grid[cell]!]);
      offered++;
    }
  };

  const ofWish: Branches['ofWish'] = ({ lesson, slot: onlySlot = NONE, room: onlyRoom = NONE }, limit) => {
    const requirement = requirementOf[lesson]!;
    const own = school.classOf[requirement]!;
    const firstClassRow = own === NONE ? 0 : own * count;
    const classRowsEnd = own === NONE ? firstTeacher * count : firstClassRow + count;
    const teacherRow = (firstTeacher + school.teacherOf[requirement]!) * count;
    const rooms = onlyRoom === NONE ? bench.roomsFor(lesson) : [onlyRoom];
    const end = onlySlot === NONE ? count : onlySlot + 1;

    eachSlot: for (let slot = onlySlot === NONE ? 0 : onlySlot; slot < end; slot++) {
      if (blocked[teacherRow + slot] !== 0) continue;
      const taught = grid[teacherRow + slot]!;
      // Two hours of one requirement gain nothing by trading places.
      if (taught !== NONE && (limit === 0 || hasMoved[taught] || requirementOf[taught] === requirement)) continue;
      const evicted = taught === NONE ? [] : [taught];
      for (let cell = firstClassRow + slot; cell < classRowsEnd; cell += count) {
        if (blocked[cell] !== 0) continue eachSlot;
        const attended = grid[cell]!;
        if (attended === NONE || evicted.includes(attended)) continue;
        if (hasMoved[attended] || evicted.push(attended) > limit) continue eachSlot;
      }
      if (rooms === null) offer(lesson, slot, NONE, evicted);
      else offerRooms(lesson, slot, rooms, evicted, limit);
    }
  };

  // Either one of the class's lessons fills the gap, or the last lesson of that day has to leave.
  const ofGap: Branches['ofGap'] = (schoolClass, tolerated, limit) => {
    const row = schoolClass * count;
    for (let day = 0, key = schoolClass * dayCount; day < dayCount; day++, key++) {
      const gaps = FREE_BEFORE_LAST[classDays[key]!]! & ~tolerated[key]!;
      if (gaps === 0) continue;
      const gap = firstOfDay[day]! + periodsBefore(gaps);
      const last = firstOfDay[day]! + spanOf(classDays[key]!) - 1;
      for (let cell = row; cell < row + count; cell++) {
        const lesson = grid[cell]!;
        if (lesson !== NONE && !hasMoved[lesson]) ofWish({ lesson, slot: slotOf[lesson] === last ? NONE : gap }, limit);
      }
    }
  };

  return { ofWish, ofGap };
};
