import type { Lesson } from '../entities/version';
import { markUnavailable } from '../numbering/holders';
import { filled, NONE } from '../numbering/slots';
import type { Random } from '../random';
import type { Layout } from './layout';

export const EMPTY = -1;
/** A teacher's unavailable cell, or the cell of a fixed lesson. */
export const BLOCKED = -2;

/** A lesson that ordinary moves leave alone: a common course, or one that the caller pinned. */
export type FixedLesson = { requirement: number; slot: number; room: number; pinned: Lesson | null };

/** A timetable in the making. It never breaks a hard rule; lessons that fit nowhere wait. */
export type Plan = {
  layout: Layout;
  /** By `row + slot`: a requirement, `EMPTY` or `BLOCKED`. The hours of one requirement are interchangeable. */
  grid: number[];
  /** By `poolRow + slot`. */
  freeRooms: number[];
  fixed: FixedLesson[];
  /** The requirement of each unplaced lesson, common courses aside. */
  waiting: number[];
  /** The movable lessons, placed or waiting. */
  movableCount: number;
};

export const createPlan = (layout: Layout): Plan => {
  const { count } = layout.school.slots;
  const grid = filled(layout.holderCount * count, EMPTY);
  markUnavailable(layout.school, grid, BLOCKED);
  const freeRooms = filled(layout.pools.length * count, 0);
  layout.pools.forEach(({ rooms }, pool) => freeRooms.fill(rooms.length, pool * count, (pool + 1) * count));
  return { layout, grid, freeRooms, fixed: [], waiting: [], movableCount: 0 };
};

export const copyPlan = ({ layout, grid, freeRooms, fixed, waiting, movableCount }: Plan): Plan => ({
  layout,
  movableCount,
  grid: grid.slice(),
  freeRooms: freeRooms.slice(),
  fixed: fixed.slice(),
  waiting: waiting.slice(),
});

export const lessonCountOf = ({ fixed, movableCount, waiting }: Plan): number =>
  fixed.length + movableCount - waiting.length;

export type PlanEditor = {
  /** Into cells that the caller has found empty. */
  put: (requirement: number, slot: number) => void;
  lift: (requirement: number, slot: number) => void;
  /** Lifts a lesson and sends it to wait. */
  evict: (requirement: number, slot: number) => void;
};

export const editorOf = ({ layout, grid, freeRooms, waiting }: Plan): PlanEditor => {
  const { classRow, teacherRow, roomRow, poolRow } = layout;
  const put = (requirement: number, slot: number): void => {
    grid[classRow[requirement]! + slot] = requirement;
    grid[teacherRow[requirement]! + slot] = requirement;
    const room = roomRow[requirement]!;
    if (room >= 0) grid[room + slot] = requirement;
    const pool = poolRow[requirement]!;
    if (pool >= 0) freeRooms[pool + slot]!--;
  };
  const lift = (requirement: number, slot: number): void => {
    grid[classRow[requirement]! + slot] = EMPTY;
    grid[teacherRow[requirement]! + slot] = EMPTY;
    const room = roomRow[requirement]!;
    if (room >= 0) grid[room + slot] = EMPTY;
    const pool = poolRow[requirement]!;
    if (pool >= 0) freeRooms[pool + slot]!++;
  };
  const evict = (requirement: number, slot: number): void => {
    lift(requirement, slot);
    waiting.push(requirement);
  };
  return { put, lift, evict };
};

/** A random movable lesson that holds one of a pool's rooms in a slot, or `NONE`. */
export const poolUser = ({ layout, grid }: Plan, row: number, slot: number, random: Random): number => {
  const { teacherRows } = layout.pools[row / layout.school.slots.count]!;
  const start = random(teacherRows.length);
  for (let i = 0; i < teacherRows.length; i++) {
    const requirement = grid[teacherRows[(start + i) % teacherRows.length]! + slot]!;
    if (requirement >= 0 && layout.poolRow[requirement] === row) return requirement;
  }
  return NONE;
};
