import { lookAlikeKey } from '@school-timetable/timetable';

import { inYear } from '../names';
import { looksLikeHours } from './cells';
import { countHeadings, isNameRole, namesOtherFigure, recogniseHeading } from './headings';
import type { Row } from './sheet';

const ROWS_SEARCHED = 30;

const filledIn = ({ cells }: Row): string[] => cells.filter((cell): cell is string => !!cell);

/** As when a grid's classes stand under their years, with nothing of their own under "Teacher" and "Subject". */
const continuesHeadings = (upper: Row, lower: Row | undefined): boolean => {
  if (lower?.number !== upper.number + 1) return false;
  const goOn = upper.cells.filter(
    (text, column) => isNameRole(recogniseHeading(text)?.role) && (lower.cells[column] || text) === text,
  );
  return goOn.length >= 2 && lower.cells.some((text, column) => text && !upper.cells[column]);
};

/** Its place among the rows, or -1. Of headings in two rows, it is the lower. */
export const findHeadingRow = (rows: readonly Row[]): number => {
  const first = rows.slice(0, ROWS_SEARCHED);
  const counts = first.map(({ cells }) => countHeadings(cells));
  const most = Math.max(0, ...counts);
  const place = counts.indexOf(most);
  if (most >= 2) return continuesHeadings(rows[place]!, rows[place + 1]) ? place + 1 : place;
  const start = first.findIndex((row) => filledIn(row).length > 2);
  return start >= 0 && filledIn(first[start]!).some(looksLikeHours) ? start - 1 : start;
};

/** Whether it may be a name that heads a grid's column. */
export const isUnknownHeading = (text: string | undefined): text is string =>
  !!text && !recogniseHeading(text) && !namesOtherFigure(text);

/** The row above fills in what a heading row lacks, and tells "A" of one year from "A" of the next. */
export const headingsAt = (rows: readonly Row[], place: number): (string | undefined)[] => {
  const [upper, row] = [rows[place - 1], rows[place]];
  if (!row || upper?.number !== row.number - 1) return row?.cells ?? [];
  const continues = continuesHeadings(upper, row);
  const names = row.cells.filter(isUnknownHeading).map(lookAlikeKey);
  const repeats = new Set(names).size < names.length;
  let year = '';
  return Array.from({ length: Math.max(row.cells.length, continues ? upper.cells.length : 0) }, (_, column) => {
    const [above, own] = [upper.cells[column], row.cells[column]];
    if (above) year = isUnknownHeading(above) ? above : '';
    if (!own) return continues ? above : own;
    return repeats && isUnknownHeading(own) ? inYear(year, own) : own;
  });
};
