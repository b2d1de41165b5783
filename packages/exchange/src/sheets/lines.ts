import { lookAlikeKey, type Work } from '@school-timetable/timetable';

import { inYear } from '../names';
import { listed, type Remark } from '../remark';
import { isDash, isDitto, isEveryClass } from './cells';
import { type ColumnRole, isNameRole, NAME_ROLES, type NameRole, namesOtherFigure, namesTotal } from './headings';
import type { Layout } from './layout';
import type { Row, Sheet } from './sheet';

type TextRole = Exclude<ColumnRole, 'grid'>;

/** The texts of one course, whether it is a row of a list or a cell of a grid. */
export type Entry = Record<TextRole, string> & { row: number };

/** A row that holds a course, or in a grid several. */
export type Line = { entry: Entry; row: Row };

export type Lines = { lines: Line[]; faults: Remark[]; notes: Remark[] };

const NO_TEXTS: Record<TextRole, string> = {
  class: '',
  subject: '',
  teacher: '',
  hours: '',
  room: '',
  lessons: '',
  together: '',
  group: '',
  year: '',
  forename: '',
};

const namesIn = (entry: Entry): string[] => NAME_ROLES.flatMap((role) => entry[role] || []);

/** A row with a subject and more is a course, unless one of its names is just the word. */
const isTotal = ({ entry, row }: Line): boolean =>
  entry.subject && (entry.class || entry.teacher) && !/^\S*tota\S*$/i.test(entry.subject)
    ? [entry.class, entry.teacher].some((name) => /^\S*totals?$/i.test(name))
    : row.cells.some(namesTotal);

/** Whether each name stands once, above its rows, as when merged cells are saved as text. */
const isWrittenOnce = (lines: readonly Line[], role: NameRole): boolean => {
  const names = lines.flatMap(({ entry }) => (entry[role] ? lookAlikeKey(entry[role]) : []));
  return names.length < lines.length && new Set(names).size === names.length;
};

/** Each of the classes in a cell, with its year. */
export const classesInYear = (year: string, classes: string): string =>
  !year || isDash(classes) || isEveryClass(classes)
    ? classes
    : classes.replace(/[^+;]+/g, (name) => ` ${inYear(year, name.trim())} `).trim();

/** The rows under the headings, without totals and repeated headings. */
function* readBody({ name, rows }: Sheet, { headingRow, roles }: Layout, width: number): Work<Omit<Lines, 'notes'>> {
  const columns = roles.flatMap((role, column) => (role && role !== 'grid' ? { role, column } : []));
  const entryOf = ({ number, cells }: Row, above?: Entry): Entry => {
    const entry = { ...NO_TEXTS, row: number };
    for (const { role, column } of columns) {
      const text = cells[column];
      if (text) entry[role] = above && isDitto(text) ? above[role] : entry[role] + (entry[role] && ' + ') + text;
    }
    return entry;
  };
  const heading = rows[headingRow] && entryOf(rows[headingRow]);
  const repeatsHeadings = (entry: Entry): boolean =>
    namesIn(entry).length > 0 &&
    NAME_ROLES.every((role) => entry[role].toLowerCase() === heading?.[role].toLowerCase());

  const faults: Remark[] = [];
  const lines: Line[] = [];
  for (const row of rows.slice(headingRow + 1)) {
    const above = lines[lines.length - 1]?.entry;
    const entry = entryOf(row, above);
    if (name === null && heading && row.cells.slice(width).some(Boolean)) {
      faults.push({ kind: 'tooManyCells', row: row.number });
    } else if (!isTotal({ entry, row }) && !repeatsHeadings(entry)) {
      entry.year ||= above?.year ?? '';
      lines.push({ entry, row });
    }
    yield;
  }
  for (const { entry } of roles.includes('year') || roles.includes('forename') ? lines : []) {
    entry.class = classesInYear(entry.year, entry.class);
    if (entry.teacher && !entry.teacher.includes(entry.forename)) entry.teacher = `${entry.forename} ${entry.teacher}`;
  }
  return { lines, faults };
}

/** The rows that hold courses, with the names that they leave to the rows above. `width` is that of the headings. */
export function* readLines(sheet: Sheet, layout: Layout, width: number): Work<Lines> {
  const { lines: all, faults } = yield* readBody(sheet, layout, width);
  const grid = layout.roles.flatMap((role, column) => (role === 'grid' ? column : []));
  const hasHours = ({ entry, row }: Line): boolean =>
    !!(entry.hours || entry.lessons) || grid.some((column) => row.cells[column]);
  // A last row of numbers alone is a total without its word, and a grid may have a row such as "Class size".
  const last = all.filter(hasHours).pop();
  const isAside = (line: Line): boolean => {
    const [name, other] = namesIn(line.entry);
    if (other) return false;
    return (
      !hasHours(line) ||
      (name
        ? grid.length > 0 && namesOtherFigure(name)
        : line === last && !line.row.cells[layout.roles.indexOf('year')])
    );
  };

  const inOrder = [...new Set(layout.roles.filter(isNameRole))];
  const once = inOrder.filter((role, place) => (place === 0 || role === 'class') && isWrittenOnce(all, role));
  const lines: Line[] = [];
  const skipped: number[] = [];
  const carried: number[] = [];
  const above = { class: '', subject: '', teacher: '' };
  for (const line of all) {
    const { entry } = line;
    const isSkipped = isAside(line);
    // Under an empty first name, the empty names next to it go on from above too.
    const firstFilled = inOrder.findIndex((role) => entry[role]);
    const goesOn = (role: NameRole, place: number): boolean =>
      once.includes(role) || (once.includes(inOrder[0]!) && place < firstFilled);
    const blanks = inOrder.filter((role, place) => !entry[role] && above[role] && goesOn(role, place));
    for (const role of blanks) entry[role] = above[role];
    for (const role of inOrder) above[role] = entry[role];
    if (isSkipped) skipped.push(entry.row);
    else lines.push(line);
    if (!isSkipped && blanks.length > 0) carried.push(entry.row);
    yield;
  }
  const notes: Remark[] = [
    { kind: 'rowsLeftOut', values: listed(skipped) },
    { kind: 'rowsCarried', values: listed(carried) },
  ];
  return { lines, faults, notes };
}
