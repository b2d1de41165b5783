import { lookAlikeKey, type Work } from '@school-timetable/timetable';

import { distinct } from '../collections';
import { checkCount } from '../limits';
import { listed, type Remark } from '../remark';
import { isNoHours, looksLikeHours } from './cells';
import { type ColumnRole, NAME_ROLES, type NameRole, namesTotal } from './headings';
import type { Layout } from './layout';
import { columnLetters, type Row, type Sheet } from './sheet';

/** The texts of one course, whether it is a row of a list or a cell of a grid. */
export type Entry = Record<Exclude<ColumnRole, 'grid'>, string> & { row: number };

export type Entries = { entries: Entry[]; faults: Remark[]; notes: Remark[] };

const isTotal = (entry: Entry): boolean =>
  entry.subject && (entry.class || entry.teacher) && !/^\S*tota\S*$/i.test(entry.subject)
    ? [entry.class, entry.teacher].some((name) => /^\S*totals?$/i.test(name))
    : [entry.class, entry.subject, entry.teacher].some(namesTotal);

/** Whether each name stands once, above its rows, as when merged cells are saved as text. */
const isWrittenOnce = (entries: readonly Entry[], role: NameRole): boolean => {
  const names = entries.flatMap((entry) => (entry[role] ? lookAlikeKey(entry[role]) : []));
  return names.length < entries.length && new Set(names).size === names.length;
};

export function* readEntries({ name, rows }: Sheet, { headingRow, roles }: Layout): Work<Entries> {
  const headings = rows[headingRow]?.cells ?? [];
  const columnsOf = (role: ColumnRole | null): number[] =>
    roles.flatMap((each, column) => (each === role ? column : []));
  const grid = columnsOf('grid');
  const across = NAME_ROLES.find((role) => !roles.includes(role));
  const readColumns = roles.flatMap((role, column) => (role && role !== 'grid' ? column : []));

  const entryOf = ({ number, cells }: Row): Entry => {
    const entry = {
      row: number,
      class: '',
      subject: '',
      teacher: '',
      hours: '',
      room: '',
      lessons: '',
      together: '',
      group: '',
    };
    for (const column of readColumns) {
      const role = roles[column] as Exclude<ColumnRole, 'grid'>;
      if (cells[column]) entry[role] += (entry[role] && ' + ') + cells[column];
    }
    return entry;
  };
  const heading = rows[headingRow] && entryOf(rows[headingRow]);
  const repeatsHeadings = (entry: Entry): boolean =>
    NAME_ROLES.every((role) => entry[role].toLowerCase() === heading?.[role].toLowerCase());

  const faults: Remark[] = [];
  const lines: { entry: Entry; row: Row }[] = [];
  for (const row of rows.slice(headingRow + 1)) {
    const entry = entryOf(row);
    if (name === null && heading && row.cells.slice(headings.length).some(Boolean)) {
      faults.push({ kind: 'tooManyCells', row: row.number });
    } else if (!isTotal(entry) && !repeatsHeadings(entry)) lines.push({ entry, row });
    yield;
  }

  const hasHours = ({ entry, row }: (typeof lines)[number]): boolean =>
    !!(entry.hours || entry.lessons) || grid.some((column) => row.cells[column]);
  const namesIn = (entry: Entry): number => NAME_ROLES.filter((role) => entry[role]).length;
  // A last row of numbers alone is a total without its word.
  const last = lines.filter(hasHours).pop();
  const leading = roles.find((role): role is NameRole => NAME_ROLES.some((each) => each === role))!;
  const all = lines.map(({ entry }) => entry);
  const carrying = distinct<NameRole>([leading, 'class']).filter((role) => isWrittenOnce(all, role));

  const entries: Entry[] = [];
  const skipped: number[] = [];
  const carried: number[] = [];
  const above = { class: '', subject: '', teacher: '' };
  for (const line of lines) {
    const { entry, row } = line;
    for (const role of carrying) above[role] = entry[role] || above[role];
    const isAside = hasHours(line) ? line === last && namesIn(entry) === 0 : namesIn(entry) < 2;
    if (isAside) {
      skipped.push(row.number);
      continue;
    }
    const blanks = carrying.filter((role) => above[role] && !entry[role]);
    for (const role of blanks) entry[role] = above[role];
    if (blanks.length > 0) carried.push(row.number);
    if (!across) entries.push(entry);
    for (const column of grid) {
      const hours = row.cells[column];
      if (!hours || isNoHours(hours)) continue;
      // Hours in a cell that is merged across columns are one course for all of them.
      const spanned = grid.filter((each) => each >= column && each < column + (row.spans?.get(column) ?? 1));
      const names = spanned.map((each) => headings[each] ?? '').join(' + ');
      checkCount('Courses', entries.push({ ...entry, hours, [across!]: names }));
    }
    yield;
  }

  const isUsed = (column: number): boolean => lines.some(({ row }) => row.cells[column]);
  const leftOut = columnsOf(null).filter((column) => !namesTotal(headings[column]) && isUsed(column));
  const isUnnamedClass = (column: number): boolean =>
    !!across && !headings[column] && column > grid[0]! && column < grid[grid.length - 1]!;
  for (const column of leftOut.filter(isUnnamedClass)) {
    if (!lines.some(({ row }) => looksLikeHours(row.cells[column] ?? ''))) continue;
    faults.push({ kind: 'gridHeadingMissing', values: { column: columnLetters(column) } });
  }
  const notes: Remark[] = [
    { kind: 'columnsLeftOut', values: listed(leftOut.map((column) => headings[column] || columnLetters(column))) },
    { kind: 'rowsLeftOut', values: listed(skipped) },
    { kind: 'rowsCarried', values: listed(carried) },
  ];
  return { entries, faults, notes };
}
