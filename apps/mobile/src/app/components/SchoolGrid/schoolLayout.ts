import { type Cell, cellKind, type Week } from '@school-timetable/timetable';

import { TOUCH } from '../../styles/metrics';
import type { Box } from '../WeekGrid/look';
import { periodsBeforeBreaks } from '../WeekGrid/weekLayout';

export const ROW_HEIGHT = TOUCH;
const LUNCH_WIDTH = 14;
const NARROWEST_IN_A_WEEK = 56;
const WIDEST_COLUMN = 130;

export type Column = Cell & { x: number; width: number; isLunch: boolean; edge: 'day' | 'break' | 'period' };
export type DayColumns = { day: number; x: number; width: number; columns: Column[] };

/** A column for each period of the given days, up to the end of a half day. */
export type SchoolLayout = {
  days: DayColumns[];
  width: number;
  columnWidth: number;
  /** Null where there is no column. A span is cut at the end of the day. */
  boxOf: (span: Cell & { length?: number }, row: number) => Box | null;
  cellAt: (x: number) => Cell | null;
};

const cellsOf = (week: Week, day: number): Cell[] =>
  Array.from({ length: week.periodsPerDay }, (_, i) => ({ day, period: i + 1 })).filter(
    (cell) => cellKind(week, cell) !== 'pastHalfDay',
  );

/** The columns share the room, unless they would be too narrow to tap or to read. */
export const columnWidthFor = (week: Week, days: readonly number[], room: number): number => {
  const cells = days.flatMap((day) => cellsOf(week, day));
  const lunches = cells.filter(({ period }) => period === week.lunchPeriod).length;
  const share = Math.floor((room - lunches * LUNCH_WIDTH) / (cells.length - lunches));
  return Math.min(WIDEST_COLUMN, Math.max(days.length > 1 ? NARROWEST_IN_A_WEEK : TOUCH, share));
};

export const layOutSchool = (week: Week, days: readonly number[], columnWidth: number): SchoolLayout => {
  const beforeBreaks = periodsBeforeBreaks(week);
  let end = 0;
  const laidOut = days.map((day): DayColumns => {
    const cells = cellsOf(week, day);
    const x = end;
    const columns = cells.map(({ period }): Column => {
      const isLunch = period === week.lunchPeriod;
      const width = isLunch ? LUNCH_WIDTH : columnWidth;
      const edge = period === cells.length ? 'day' : beforeBreaks.includes(period) ? 'break' : 'period';
      end += width;
      return { day, period, x: end - width, width, isLunch, edge };
    });
    return { day, x, width: end - x, columns };
  });

  return {
    days: laidOut,
    width: end,
    columnWidth,
    boxOf: ({ day, period, length = 1 }, row) => {
      const spanned = laidOut[days.indexOf(day)]?.columns.slice(period - 1, period - 1 + length) ?? [];
      const width = spanned.reduce((sum, column) => sum + column.width, 0);
      return spanned[0] ? { x: spanned[0].x, y: row * ROW_HEIGHT, width, height: ROW_HEIGHT } : null;
    },
    cellAt: (x) => {
      const column = laidOut.flatMap(({ columns }) => columns).find((each) => x >= each.x && x < each.x + each.width);
      return column ? { day: column.day, period: column.period } : null;
    },
  };
};
