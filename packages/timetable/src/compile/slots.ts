import { type Cell, cellKind, DAYS_A_WEEK, daysInOrder, placeInWeek, type Week } from '../entities';
import { filled, FIRST, NONE } from './masks';

/**
 * Every cell of the week, lunch and the ends of half days included, as `day * width + period - 1`. Below `compile`, a
 * day is its place among the working days, counted from the week's first.
 */
export type Slots = {
  count: number;
  dayCount: number;
  width: number;
  /** By slot. */
  cells: Cell[];
  dayOf: number[];
  bitOf: number[];
  /** By day: the periods that can hold a lesson. */
  usable: number[];
  /** By day: its bit in a week mask, which leaves a bit empty for each day off, so that days in a row are neighbours. */
  weekBitOf: number[];
  /** The periods after which a long lesson can go on. */
  unbroken: number;
  /** The periods after lunch, or the day's second half where there is no lunch. */
  afternoon: number;
  /** By the `day` of a `Cell`; `NONE` for a day off. */
  dayNumber: number[];
};

export const numberSlots = (week: Week): Slots => {
  const days = daysInOrder(week);
  const width = week.periodsPerDay;
  const wholeDay = (1 << width) - 1;
  const slots: Slots = {
    count: days.length * width,
    dayCount: days.length,
    width,
    cells: [],
    dayOf: [],
    bitOf: [],
    usable: filled(days.length, 0),
    weekBitOf: days.map((day) => 1 << placeInWeek(week, day)),
    unbroken: (week.breaksAfter ?? []).reduce((mask, period) => mask & ~(1 << (period - 1)), wholeDay),
    afternoon: wholeDay & (-1 << (week.lunchPeriod ?? Math.ceil(width / 2))),
    dayNumber: filled(DAYS_A_WEEK, NONE),
  };
  days.forEach((day, number) => {
    slots.dayNumber[day] = number;
    for (let period = 1, bit = 1; period <= width; period++, bit <<= 1) {
      const cell = { day, period };
      slots.cells.push(cell);
      slots.dayOf.push(number);
      slots.bitOf.push(bit);
      if (cellKind(week, cell) === 'usable') slots.usable[number]! |= bit;
    }
  });
  return slots;
};

/** `NONE` for a cell outside the week. */
export const slotAt = ({ dayNumber, width }: Slots, { day, period }: Cell): number => {
  const number = dayNumber[day] ?? NONE;
  return number === NONE || period < 1 || period > width ? NONE : number * width + period - 1;
};

/** Whether a list of day masks has this slot. */
export const hasSlot = ({ dayOf, bitOf }: Slots, masks: readonly number[], slot: number): boolean =>
  (masks[dayOf[slot]!]! & bitOf[slot]!) !== 0;

/** The slots of a day's mask, in order. */
export const slotsIn = ({ width }: Slots, day: number, mask: number): number[] => {
  const found: number[] = [];
  for (; mask !== 0; mask &= mask - 1) found.push(day * width + FIRST[mask]!);
  return found;
};

/** `open` less some cells. It is the same list when there are none. */
export const without = (slots: Slots, open: number[], cells: readonly Cell[] | undefined): number[] => {
  if (!cells?.length) return open;
  const { dayNumber } = slots;
  const left = open.slice();
  cells.forEach(({ day, period }) => dayNumber[day] !== NONE && (left[dayNumber[day]!]! &= ~(1 << (period - 1))));
  return left;
};

/** Where a lesson of this length can start, on a day with these open periods. */
export const startsIn = ({ unbroken }: Slots, open: number, length: number): number => {
  let starts = open;
  for (let i = 1; i < length; i++) starts &= (open >> i) & (unbroken >> (i - 1));
  return starts;
};

/** The days on which the masks from `dayRow` on have an open period. */
export const weekMask = (weekBitOf: number[], masks: number[], dayRow: number, open: number[]): number => {
  let week = 0;
  for (let day = open.length; --day >= 0;) if (masks[dayRow + day]! & open[day]!) week |= weekBitOf[day]!;
  return week;
};
