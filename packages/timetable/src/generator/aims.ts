import { FREE_BETWEEN, LESSONS_IN, periodsBefore, spanOf } from '../numbering/dayMasks';
import type { Random } from '../random';
import type { Comfort } from './comfort';
import type { Plan } from './plan';
import type { Rotations } from './rotations';
import type { Swaps } from './swaps';

/** How many swaps are tried on each visit to something that costs. */
const TRIES = 4;
/** One move in so many is a rotation in place of a swap. */
const ROTATION_ODDS = { aimed: 8, stirring: 32 };

/** Which swaps are worth trying. Each visit aims at what costs, and stirs the rest a little to open new ways. */
export type Aims = {
  visitTeacher: (teacher: number) => void;
  visitClass: (schoolClass: number) => void;
};

export const createAims = (
  { layout, grid }: Plan,
  comfort: Comfort,
  { trySwap }: Swaps,
  { tryRotation }: Rotations,
  allowance: () => number,
  random: Random,
): Aims => {
  const { unavailable, slots } = layout.school;
  const { count, dayCount, dayOf, dayLength, firstOfDay } = slots;
  const { classBusy, teacherBusy, classCost, courseDays, courseSpare } = comfort;

  const edgeOf = (mask: number): number => (random(2) === 0 ? periodsBefore(mask) : spanOf(mask) - 1);
  const anyOf = (mask: number): number => {
    for (let skip = random(LESSONS_IN[mask]!); skip > 0; skip--) mask &= mask - 1;
    return periodsBefore(mask);
  };

  const tryMove = (row: number, from: number, to: number, odds = ROTATION_ODDS.aimed): boolean => {
    const requirement = grid[row + from]!;
    return requirement >= 0 && (random(odds) === 0 ? tryRotation : trySwap)(requirement, from, to, allowance());
  };

  /** Moves the first or last lesson of one day next to the lessons of another. */
  const moveEdge = (row: number, days: number, day: number): void => {
    const otherDay = random(dayCount);
    const mask = teacherBusy[days + otherDay]!;
    const beside = mask === 0 ? -1 : ((mask << 1) | (mask >> 1)) & ~mask;
    const open = beside & ~unavailable[days + otherDay]! & ((1 << dayLength[otherDay]!) - 1);
    if (open !== 0)
      tryMove(row, firstOfDay[day]! + edgeOf(teacherBusy[days + day]!), firstOfDay[otherDay]! + anyOf(open));
  };

  const visitTeacher = (teacher: number): void => {
    const row = (layout.firstTeacher + teacher) * count;
    const days = teacher * dayCount;
    for (let day = 0; day < dayCount; day++) {
      for (let tries = 0; tries < TRIES && teacherBusy[days + day] !== 0; tries++) {
        const gaps = FREE_BETWEEN[teacherBusy[days + day]!]! & ~unavailable[days + day]!;
        if (gaps !== 0) {
          const otherDay = random(dayCount);
          const other = teacherBusy[days + otherDay]!;
          if (other !== 0 && tryMove(row, firstOfDay[otherDay]! + edgeOf(other), firstOfDay[day]! + anyOf(gaps)))
            continue;
        }
        moveEdge(row, days, day);
        if (gaps === 0) break;
      }
    }
  };

  /** Moves the last lesson of one day to the end of another. */
  const moveDayEnd = (row: number, days: number, fromDay: number, toDay: number): void => {
    const fromLength = spanOf(classBusy[days + fromDay]!);
    const toLength = spanOf(classBusy[days + toDay]!);
    if (fromDay === toDay || fromLength === 0 || toLength === dayLength[toDay]) return;
    tryMove(row, firstOfDay[fromDay]! + fromLength - 1, firstOfDay[toDay]! + toLength);
  };

  const visitClass = (schoolClass: number): void => {
    const row = schoolClass * count;
    const days = schoolClass * dayCount;
    for (let from = 0, stirred = random(2); from < count; from++) {
      const requirement = grid[row + from]!;
      if (requirement < 0) continue;
      const course = courseDays[requirement]!;
      if (courseSpare[course + dayOf[from]!]! < 0) {
        for (let tries = 0; tries < TRIES; tries++) {
          const to = random(count);
          if (courseSpare[course + dayOf[to]!]! > 0 && tryMove(row, from, to)) break;
        }
      }
      if ((from & 1) === stirred) {
        const to = random(count);
        if (grid[row + to]! >= 0) tryMove(row, from, to, ROTATION_ODDS.stirring);
      }
    }
    if (layout.school.classHours[schoolClass] === count) return;
    for (let day = 0; day < dayCount; day++) {
      moveDayEnd(row, days, day, random(dayCount));
      for (let tries = 0; tries < TRIES / 2 && classCost[days + day]![classBusy[days + day]!] !== 0; tries++) {
        moveDayEnd(row, days, random(dayCount), day);
        moveDayEnd(row, days, day, random(dayCount));
      }
    }
  };

  return { visitTeacher, visitClass };
};
