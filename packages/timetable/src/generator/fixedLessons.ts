import { NONE } from '../numbering/slots';
import type { Random } from '../random';
import type { Layout } from './layout';
import { BLOCKED, editorOf, EMPTY, type FixedLesson, type Plan, poolUser } from './plan';

const classRowsOf = ({ school, classRow }: Layout, requirement: number): number[] =>
  classRow[requirement] === NONE
    ? school.data.classes.map((_, schoolClass) => schoolClass * school.slots.count)
    : [classRow[requirement]!];

const rowsOf = (layout: Layout, { requirement, room }: FixedLesson): number[] => {
  const rows = classRowsOf(layout, requirement);
  rows.push(layout.teacherRow[requirement]!);
  const roomRow = room === NONE ? layout.roomRow[requirement]! : (layout.firstRoom + room) * layout.school.slots.count;
  if (roomRow !== NONE) rows.push(roomRow);
  return rows;
};

/** Whether only movable lessons stand in the way. */
export const canFix = (plan: Plan, lesson: FixedLesson): boolean => {
  const { layout, grid, fixed } = plan;
  if (rowsOf(layout, lesson).some((row) => grid[row + lesson.slot] === BLOCKED)) return false;
  const pool = layout.poolRow[lesson.requirement]!;
  if (pool === NONE) return true;
  const rivals = fixed.filter(({ requirement, slot }) => slot === lesson.slot && layout.poolRow[requirement] === pool);
  return rivals.length < layout.pools[pool / layout.school.slots.count]!.rooms.length;
};

/** Evicts whatever stands in the way. */
export const fixLesson = (plan: Plan, lesson: FixedLesson, random: Random): void => {
  const { layout, grid, freeRooms } = plan;
  const { evict } = editorOf(plan);
  const { requirement, slot } = lesson;
  for (const row of rowsOf(layout, lesson)) {
    if (grid[row + slot]! >= 0) evict(grid[row + slot]!, slot);
    grid[row + slot] = BLOCKED;
  }
  const pool = layout.poolRow[requirement]!;
  if (pool !== NONE) {
    if (freeRooms[pool + slot] === 0) evict(poolUser(plan, pool, slot, random), slot);
    freeRooms[pool + slot]!--;
  }
  plan.fixed.push(lesson);
};

export const unfixLesson = (plan: Plan, lesson: FixedLesson): void => {
  for (const row of rowsOf(plan.layout, lesson)) plan.grid[row + lesson.slot] = EMPTY;
  const pool = plan.layout.poolRow[lesson.requirement]!;
  if (pool !== NONE) plan.freeRooms[pool + lesson.slot]!++;
  plan.fixed.splice(plan.fixed.indexOf(lesson), 1);
};
