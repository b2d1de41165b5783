import type { Remark } from '../remark';
import { looksLikeHours } from './cells';
import { type ColumnRole, countHeadings, NAME_ROLES, namesOtherFigure, recogniseHeading } from './headings';
import { columnLetters, type Row, type Sheet } from './sheet';

/** `headingRow` is a place in the sheet's rows, or -1 when it has no headings. A column without a role is left out. */
export type Layout = { sheet: number; headingRow: number; roles: readonly (ColumnRole | null)[] };

const ROWS_SEARCHED = 30;
const ROWS_SAMPLED = 500;

const filledIn = ({ cells }: Row): string[] => cells.filter((cell): cell is string => !!cell);

const findHeadingRow = (rows: readonly Row[]): number => {
  const first = rows.slice(0, ROWS_SEARCHED);
  const counts = first.map(({ cells }) => countHeadings(cells));
  const most = Math.max(0, ...counts);
  if (most >= 2) return counts.indexOf(most);
  const start = first.findIndex((row) => filledIn(row).length > 2);
  return start >= 0 && filledIn(first[start]!).some(looksLikeHours) ? start - 1 : start;
};

const recognisedRoles = (texts: readonly (string | undefined)[]): (ColumnRole | null)[] => {
  const headings = texts.map(recogniseHeading);
  const best = new Map<ColumnRole, number>();
  for (const each of headings) if (each) best.set(each.role, Math.min(each.rank, best.get(each.role) ?? Infinity));
  return headings.map((each) => (each && each.rank === best.get(each.role) ? each.role : null));
};

export const layoutOfSheet = (sheets: readonly Sheet[], sheet: number): Layout => {
  const { rows } = sheets[sheet]!;
  const headingRow = findHeadingRow(rows);
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headings = Array.from({ length: width }, (_, column) => rows[headingRow]?.cells[column]);
  let roles = recognisedRoles(headings);

  const body = rows.slice(headingRow + 1, headingRow + 1 + ROWS_SAMPLED);
  const holdsHours = (column: number): boolean => {
    const cells = body.flatMap((row) => row.cells[column] || []);
    return cells.filter(looksLikeHours).length * 2 >= cells.length;
  };
  const standIn = (role: ColumnRole, other: ColumnRole): void => {
    if (!roles.includes(role)) roles = roles.map((each) => (each === other ? role : each));
  };

  if (NAME_ROLES.filter((role) => roles.includes(role)).length === 2) {
    const unknown = headings.flatMap((text, column) =>
      text && !recogniseHeading(text) && !namesOtherFigure(text) ? column : [],
    );
    const grid = new Set(unknown.filter(holdsHours));
    // A single column of numbers is more likely hours under an unknown heading, unless nothing else is unexplained.
    const isAlone = headings.every(
      (text, column) => !text || roles[column] || grid.has(column) || namesOtherFigure(text),
    );
    const isList = roles.includes('hours') || roles.includes('lessons') || roles.includes('class') || !isAlone;
    if (grid.size > (isList ? 1 : 0)) {
      return {
        sheet,
        headingRow,
        roles: roles.map((role, column) => (grid.has(column) ? 'grid' : role === 'hours' ? null : role)),
      };
    }
  }
  standIn('class', 'group');
  standIn('hours', 'lessons');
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
  const body = rows.slice(headingRow + 1, headingRow + 1 + ROWS_SAMPLED);
  return roles.map((_, column) => ({
    letters: columnLetters(column),
    heading: rows[headingRow]?.cells[column] ?? '',
    example: body.find(({ cells }) => cells[column])?.cells[column] ?? '',
  }));
};
