import {
  bellsOn,
  type Cell,
  cellKind,
  daysInOrder,
  lengthOf,
  type Lesson,
  periodTimes,
  type Week,
} from '@school-timetable/timetable';

import { inRunsOf } from '../../../../usecases/exportFiles';
import { periodsBeforeBreaks } from '../../../components/WeekGrid/weekLayout';
import { BODY } from './pages';

export const NAME_WIDTH = 62;
/** Room for four letters of 6 points. */
const NARROWEST_COLUMN = 16.5;
const LUNCH_WIDTH = 5;
const BREAK_WIDTH = 2;

export type WallColumn = Cell & { x: number; width: number; start: string; end: string };

/** The days that share a page. `pauses` are lunch and the breaks. */
export type WallBand = {
  days: number[];
  columns: WallColumn[];
  columnWidth: number;
  pauses: { x: number; width: number }[];
};

type Strip = { cell: Cell } | { pause: number };

const stripsOfDay = (week: Week, day: number, isUsed: (cell: Cell) => boolean): Strip[] => {
  const beforeBreaks = periodsBeforeBreaks({ ...week, breaks: bellsOn(week, day).breaks });
  return Array.from({ length: week.periodsPerDay }, (_, i): Strip[] => {
    const cell = { day, period: i + 1 };
    const kind = cellKind(week, cell);
    if (kind !== 'usable' && !isUsed(cell)) return kind === 'lunch' ? [{ pause: LUNCH_WIDTH }] : [];
    const goesOn = cellKind(week, { day, period: cell.period + 1 }) === 'usable';
    return goesOn && beforeBreaks.includes(cell.period) ? [{ cell }, { pause: BREAK_WIDTH }] : [{ cell }];
  }).flat();
};

const columnWidthOf = (strips: readonly Strip[]): number => {
  const paused = strips.reduce((sum, strip) => sum + ('pause' in strip ? strip.pause : 0), 0);
  return (BODY.width - NAME_WIDTH - paused) / Math.max(1, strips.filter((strip) => 'cell' in strip).length);
};

/** Splits the week over as few pages as keep its columns readable. Lunch has a column only if a lesson was left in it. */
export const wallBands = (week: Week, lessons: readonly Lesson[]): WallBand[] => {
  const used = new Set<string>();
  for (const lesson of lessons) {
    for (let i = 0; i < lengthOf(lesson); i++) used.add(`${lesson.day} ${lesson.period + i}`);
  }
  const stripsOf = (days: number[]): Strip[] =>
    days.flatMap((day) => stripsOfDay(week, day, ({ period }) => used.has(`${day} ${period}`)));
  const splitInto = (count: number): number[][] => inRunsOf(Math.ceil(week.days.length / count), daysInOrder(week));
  const widthWith = (count: number): number =>
    Math.min(...splitInto(count).map((days) => columnWidthOf(stripsOf(days))));
  let count = 1;
  while (widthWith(count) < NARROWEST_COLUMN) count++;

  const columnWidth = widthWith(count);
  return splitInto(count).map((days) => {
    const band: WallBand = { days, columnWidth, columns: [], pauses: [] };
    let x = NAME_WIDTH;
    for (const strip of stripsOf(days)) {
      const width = 'cell' in strip ? columnWidth : strip.pause;
      if ('pause' in strip) band.pauses.push({ x, width });
      else band.columns.push({ ...strip.cell, x, width, ...periodTimes(week, strip.cell.period, strip.cell.day) });
      x += width;
    }
    return band;
  });
};
