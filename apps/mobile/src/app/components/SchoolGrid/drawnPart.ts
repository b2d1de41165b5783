import type { Box } from '../WeekGrid/look';
import { type DayColumns, ROW_HEIGHT } from './schoolLayout';

export type DrawnPart = {
  /** By row, a bit for each of its strips that is drawn. A strip is one day's lessons. */
  rows: ReadonlyMap<number, number>;
  /** How many days, from the left, have their headings and lines. */
  reach: number;
};

export type Extent = { rowCount: number; days: readonly Pick<DayColumns, 'x' | 'width'>[] };

export const NOTHING_DRAWN: DrawnPart = { rows: new Map(), reach: 0 };

/** Drawn beyond what is in sight, so that scrolling seldom shows a blank. */
const SPARE = { rows: 3, points: 120 };

/** `last` with up to `count` more strips, those in sight first, and without the rows left behind. `last` itself if done. */
export const drawMore = (last: DrawnPart, { rowCount, days }: Extent, sight: Box, count: number): DrawnPart => {
  const first = Math.max(0, Math.min(rowCount - 1, Math.floor(sight.y / ROW_HEIGHT)));
  const end = Math.min(rowCount, Math.ceil((sight.y + sight.height) / ROW_HEIGHT));
  const [top, bottom] = [Math.max(0, first - SPARE.rows), Math.min(rowCount, end + SPARE.rows)];
  // A day that leaves the sight stays drawn, since removing it from every row would make a long frame.
  const rows = new Map([...last.rows].filter(([row]) => row >= top && row < bottom));
  for (let row = first; row < end; row++) rows.set(row, rows.get(row) ?? 0);

  let reach = Math.max(last.reach, days.filter(({ x }) => x < sight.x + sight.width).length);
  let left = count;
  const fill = (from: number, to: number, beside: number): void => {
    for (let row = from; row < to && left > 0; row++) {
      days.forEach(({ x, width }, place) => {
        const mask = rows.get(row) ?? 0;
        const isNear = x + width > sight.x - beside && x < sight.x + sight.width + beside;
        if (left === 0 || !isNear || mask & (1 << place)) return;
        rows.set(row, mask | (1 << place));
        reach = Math.max(reach, place + 1);
        left--;
      });
    }
  };
  fill(first, end, 0);
  fill(first, bottom, SPARE.points);
  fill(top, first, SPARE.points);
  return left === count && rows.size === last.rows.size ? last : { rows, reach };
};
