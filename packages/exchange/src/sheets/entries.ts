import { groupBy, lookAlikeKey, type Work } from '@school-timetable/timetable';

import { checkCount } from '../limits';
import { listed, type Remark } from '../remark';
import { isNoHours, looksLikeHours } from './cells';
import { headingsAt } from './headingRow';
import { type ColumnRole, NAME_ROLES, namesTotal } from './headings';
import type { Layout } from './layout';
import { classesInYear, type Entry, readLines } from './lines';
import { columnLetters, type Sheet } from './sheet';

export type Entries = { entries: Entry[]; faults: Remark[]; notes: Remark[] };

/** An entry for each row of a list, or each cell of hours in a grid. */
export function* readEntries(sheet: Sheet, layout: Layout): Work<Entries> {
  const { headingRow, roles } = layout;
  const headings = headingsAt(sheet.rows, headingRow);
  const { lines, faults, notes } = yield* readLines(sheet, layout, headings.length);
  const columnsOf = (role: ColumnRole | null): number[] =>
    roles.flatMap((each, column) => (each === role ? column : []));
  const isUsed = (column: number): boolean => lines.some(({ row }) => row.cells[column]);
  const leftOut = columnsOf(null).filter((column) => !namesTotal(headings[column]) && isUsed(column));
  notes.unshift({
    kind: 'columnsLeftOut',
    values: listed(leftOut.map((column) => headings[column] || columnLetters(column))),
  });

  const across = NAME_ROLES.find((role) => !roles.includes(role));
  if (!across) return { entries: lines.map(({ entry }) => entry), faults, notes };

  const grid = columnsOf('grid');
  const entries: Entry[] = [];
  for (const { entry, row } of lines) {
    for (const column of grid) {
      const hours = row.cells[column];
      if (!hours || isNoHours(hours)) continue;
      // Hours in a cell that is merged across columns are one course for all of them.
      const spanned = grid.filter((each) => each >= column && each < column + (row.spans?.get(column) ?? 1));
      const names = spanned.map((each) => headings[each] ?? '').join(' + ');
      const named = { ...entry, hours, [across]: across === 'class' ? classesInYear(entry.year, names) : names };
      checkCount('Courses', entries.push(named));
    }
    yield;
  }

  for (const column of leftOut) {
    const isAmongHours = !headings[column] && column > grid[0]! && column < grid[grid.length - 1]!;
    if (isAmongHours && lines.some(({ row }) => looksLikeHours(row.cells[column] ?? '')))
      faults.push({ kind: 'gridHeadingMissing', values: { column: columnLetters(column) } });
  }
  for (const columns of groupBy(grid, (column) => lookAlikeKey(headings[column] ?? '')).values()) {
    const [first, second] = columns.map(columnLetters);
    if (second) faults.push({ kind: 'columnTwice', values: { first: first!, second } });
  }
  return { entries, faults, notes };
}
