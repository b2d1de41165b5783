import { sayIn, type WordingLanguage } from '@school-timetable/wording';

import { workbookBytes } from '../xlsx/workbookBytes';

const EXAMPLES = ['plain', 'long', 'shared', 'option', 'otherOption', 'common', 'meeting'] as const;
const HOURS_COLUMN = 3;
const BLANK_ROWS = 500;
const COLUMN_WIDTH = 18;

/** An .xlsx workbook with a sheet to fill in, and one with an example of each kind of course. */
export const writeTemplate = (language: WordingLanguage): Promise<Uint8Array> =>
  workbookBytes((workbook) => {
    const say = sayIn(language);
    const styles = workbook.getStyleSheet();
    const bold = styles.createFormat({ font: { bold: true } }).id;
    // In a cell formatted as text, a spreadsheet leaves 007 and 6-1 as they are typed.
    const text = styles.createFormat({ format: '@' }).id;
    const headings = say('template.headings').split('|');
    const blanks = Array.from({ length: BLANK_ROWS }, () => headings.slice(0, HOURS_COLUMN).map(() => ''));
    const examples = EXAMPLES.map((key) => say(`template.${key}`).split('|'));

    for (const [name, rows] of [
      [say('template.courses'), blanks],
      [say('template.example'), examples],
    ] as const) {
      const sheet = workbook.createWorksheet({ name });
      sheet.setColumns(headings.map(() => ({ width: COLUMN_WIDTH })));
      sheet.setData([
        headings.map((value) => ({ value, metadata: { style: bold } })),
        ...rows.map((cells) =>
          cells.map((cell, column) =>
            column === HOURS_COLUMN ? Number(cell) : { value: cell, metadata: { style: text } },
          ),
        ),
      ]);
      workbook.addWorksheet(sheet);
    }
  });
