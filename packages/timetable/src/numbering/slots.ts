import { type Cell, LAST_DAY, MAX_PERIODS, usableCells, type Week } from '../entities/week';

export const NONE = -1;

/**
 * The usable cells, numbered day by day, so that lunch and half days vanish from every search. Here a day is its place
 * in `week.days`, and a day mask has one bit for each usable period of that day, the first in bit 0.
 */
export type Slots = {
  count: number;
  dayCount: number;
  cells: Cell[];
  dayOf: number[];
  bitOf: number[];
  firstOfDay: number[];
  dayLength: number[];
  /** By `day * CELL_STRIDE + period`, with the day as in a `Cell`. */
  byCell: number[];
};

export const CELL_STRIDE = MAX_PERIODS + 1;

export const filled = (length: number, value: number): number[] => new Array<number>(length).fill(value);

export const numberSlots = (week: Week): Slots => {
  const cells = usableCells(week);
  const dayOf = cells.map((cell) => week.days.indexOf(cell.day));
  const dayLength = filled(week.days.length, 0);
  const bitOf = dayOf.map((day) => 1 << dayLength[day]!++);
  const firstOfDay = dayLength.map((_, day) => dayLength.slice(0, day).reduce((sum, length) => sum + length, 0));
  const byCell = filled((LAST_DAY + 1) * CELL_STRIDE, NONE);
  cells.forEach(({ day, period }, slot) => (byCell[day * CELL_STRIDE + period] = slot));
  return { count: cells.length, dayCount: week.days.length, cells, dayOf, bitOf, firstOfDay, dayLength, byCell };
};

/** `NONE` for a cell that cannot hold a lesson. */
export const slotAt = (slots: Slots, { day, period }: Cell): number =>
  period >= 1 && period <= MAX_PERIODS ? (slots.byCell[day * CELL_STRIDE + period] ?? NONE) : NONE;
