import { groupBy, lookAlikeKey } from '@school-timetable/timetable';

import { distinct } from '../collections';
import type { Remark } from '../remark';
import { looksLikeHours } from './cells';
import { findHeadingRow, headingsAt, isUnknownHeading } from './headingRow';
import { type ColumnRole, NAME_ROLES, namesTotal, recogniseHeading } from './headings';
import { columnLetters, type Row, type Sheet } from './sheet';

/** `headingRow` is a place in the sheet's rows, or -1 when it has no headings. A column without a role is left out. */
export type Layout = { sheet: number; headingRow: number; roles: readonly (ColumnRole | null)[] };

type Roles = (ColumnRole | null)[];

const TIME_OF_DAY = /^(p[eé]riode?|hour|heure|horaire|lesson)$/i;
const ROWS_SAMPLED = 500;
/** A longer lesson is rare, so a column of such numbers counts lessons. */
const LONGEST_USUAL_LESSON = 2;

const bodyOf = (rows: readonly Row[], headingRow: number): Row[] =>
  rows.slice(headingRow + 1, headingRow + 1 + ROWS_SAMPLED);

const recognisedRoles = (texts: readonly (string | undefined)[]): Roles => {
  // Beside "Day", "Period" says when a lesson is: the sheet is a timetable, and has no weekly hours.
  const hasDays = texts.some((text) => /^(day|jour)$/i.test(text ?? ''));
  const headings = texts.map((text) => (hasDays && TIME_OF_DAY.test(text ?? '') ? null : recogniseHeading(text)));
  const best = new Map<ColumnRole, number>();
  for (const each of headings) if (each) best.set(each.role, Math.min(each.rank, best.get(each.role) ?? Infinity));
  return headings.map((each) => (each && each.rank === best.get(each.role) ? each.role : null));
};

/** The columns of hours that names head, or none where the sheet is a list. */
const findGrid = (headings: readonly (string | undefined)[], roles: Roles, body: readonly Row[]): number[] => {
  if (NAME_ROLES.filter((role) => roles.includes(role)).length !== 2) return [];
  const columnsWhere = (test: (text: string | undefined) => boolean): number[] =>
    headings.flatMap((text, column) => (test(text) ? column : []));
  const unknown = columnsWhere(isUnknownHeading);
  const ofHours = unknown.filter((column) => {
    const cells = body.flatMap((row) => row.cells[column] || []);
    return cells.filter(looksLikeHours).length * 2 >= cells.length;
  });
  // What stands beyond the one total of the hours is about the teacher.
  const [total, ...more] = columnsWhere((text) => namesTotal(text) && !/\d/.test(text!));
  const grid = more.length === 0 && total! > ofHours[0]! ? ofHours.filter((column) => column < total!) : ofHours;
  // A single column of numbers is more likely hours under an unknown heading, unless nothing else is unexplained.
  const isList =
    unknown.length > ofHours.length || (['hours', 'lessons', 'class'] as const).some((role) => roles.includes(role));
  return grid.length > (isList ? 1 : 0) ? grid : [];
};

/** Whether most classes are told apart only by their year, as "A" is. */
const needYears = (classes: readonly (readonly [name?: string, year?: string])[]): boolean => {
  const named = classes.filter(([name]) => name);
  const alike = [...groupBy(named, ([name]) => lookAlikeKey(name!))];
  const vague = alike.filter(
    ([name, each]) => name.length === 1 || distinct(each.flatMap(([, year]) => year || [])).length > 1,
  );
  return vague.length * 2 >= alike.length;
};

/** Beside "Hours", "Lessons" may count them too. Two columns that agree are one. */
const withOneCount = (roles: Roles, body: readonly Row[]): Roles => {
  const hours = roles.indexOf('hours');
  const rows = body.filter(({ cells }) => cells[hours]);
  const counts = rows.map(({ cells }) => Number(cells[roles.indexOf('lessons')]));
  const areCounts = counts.length > 1 && counts.every(Boolean) && counts.some((count) => count > LONGEST_USUAL_LESSON);
  return roles.map((role, column) => {
    if (column === hours || (role !== 'hours' && !(role === 'lessons' && areCounts))) return role;
    return rows.every(({ cells }) => cells[column] === cells[hours]) ? null : 'hours';
  });
};

export const layoutOfSheet = (sheets: readonly Sheet[], sheet: number): Layout => {
  const { rows } = sheets[sheet]!;
  const headingRow = findHeadingRow(rows);
  const written = headingsAt(rows, headingRow);
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headings = Array.from({ length: width }, (_, column) => written[column]);
  const body = bodyOf(rows, headingRow);

  let roles = recognisedRoles(headings);
  const replace = (role: ColumnRole, by: ColumnRole | null): void => {
    roles = roles.map((each) => (each === role ? by : each));
  };
  const standIn = (role: ColumnRole, other: ColumnRole): unknown => roles.includes(role) || replace(other, role);
  standIn('teacher', 'forename');
  if (!roles.includes('teacher') || !roles.includes('subject')) standIn('class', 'year');

  const grid = findGrid(headings, roles, body);
  if (grid.length > 0) {
    replace('hours', null);
    for (const column of grid) roles[column] = 'grid';
  } else {
    standIn('class', 'group');
    standIn('class', 'year');
    standIn('hours', 'lessons');
    roles = withOneCount(roles, body);
  }
  const [names, years] = [roles.indexOf('class'), roles.indexOf('year')];
  const classes =
    names < 0
      ? grid.map((column) => [headings[column]] as const)
      : body.map(({ cells }) => [cells[names], cells[years]] as const);
  if (years >= 0 && !needYears(classes)) replace('year', null);
  return { sheet, headingRow, roles };
};

export const findLayoutFaults = ({ roles, headingRow }: Layout): Remark[] => {
  const missing = NAME_ROLES.filter((role) => !roles.includes(role));
  const faults: Remark[] = [];
  if (!roles.includes('grid')) {
    for (const role of [...missing, 'hours'] as const)
      if (!roles.includes(role)) faults.push({ kind: `${role}ColumnMissing` });
  } else if (missing.length !== 1 || roles.includes('hours') || headingRow < 0) faults.push({ kind: 'badGrid' });

  roles.forEach((role, column) => {
    const first = roles.indexOf(role);
    if (first === column || !role || role === 'grid' || role === 'teacher') return;
    faults.push({ kind: 'columnTwice', values: { first: columnLetters(first), second: columnLetters(column) } });
  });
  return faults;
};

/** That of the first sheet whose columns can be read, or else of the first. */
export const guessLayout = (sheets: readonly Sheet[]): Layout => {
  for (const sheet of sheets.keys()) {
    const layout = layoutOfSheet(sheets, sheet);
    if (findLayoutFaults(layout).length === 0) return layout;
  }
  return layoutOfSheet(sheets, 0);
};

export type Column = { letters: string; heading: string; example: string };

/** What a user needs in order to tell the columns apart. */
export const describeColumns = (sheets: readonly Sheet[], { sheet, headingRow, roles }: Layout): Column[] => {
  const { rows } = sheets[sheet]!;
  const body = bodyOf(rows, headingRow);
  const headings = headingsAt(rows, headingRow);
  return roles.map((_, column) => ({
    letters: columnLetters(column),
    heading: headings[column] ?? '',
    example: body.find(({ cells }) => cells[column])?.cells[column] ?? '',
  }));
};
