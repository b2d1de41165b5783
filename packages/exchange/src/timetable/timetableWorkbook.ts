import { sayIn } from '@school-timetable/wording';

import { workbookBytes } from '../xlsx/workbookBytes';
import { gridTable, lessonTable, type Table, type Timetable } from './timetableTables';

const GRID_COLUMN_WIDTH = 18;
const LESSON_COLUMN_WIDTHS = [12, 8, 8, 8, 8, 20, 26, 14, 28, 16];

type Sheet = { name: string; table: Table; widths: number[]; headingRows: number };

/** Spreadsheets read `_x0041_` as a character's code, which is also how to write those that XML forbids. */
const escaped = (text: string): string =>
  text.replace(
    /_(?=x[\da-f]{4}_)|(?!\n)[\p{Cc}\p{Cs}\ufffe\uffff]/giu,
    (odd) => `_x${odd.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

/** The whole school's grids for classes, teachers and rooms, and a flat list of lessons, as an .xlsx file. */
export const timetableWorkbook = (timetable: Timetable): Promise<Uint8Array> => {
  const say = sayIn(timetable.language);
  const grids = (['class', 'teacher', 'room'] as const).map((type): Sheet => {
    const table = gridTable(timetable, type);
    const widths = table[0]!.map(() => GRID_COLUMN_WIDTH);
    return { name: say(`workbook.${type}`), table, widths, headingRows: 2 };
  });
  const list: Sheet = {
    name: say('workbook.lessons'),
    table: lessonTable(timetable),
    widths: LESSON_COLUMN_WIDTHS,
    headingRows: 1,
  };

  return workbookBytes((workbook) => {
    // As text, a name that starts with "=" does not turn into a formula when its cell is edited.
    const plain = { alignment: { wrapText: true, vertical: 'top' as const }, format: '@' };
    const formats = [plain, { ...plain, font: { bold: true } }];
    const [body, heading] = formats.map((format) => workbook.getStyleSheet().createFormat(format).id);

    for (const { name, table, widths, headingRows } of [...grids.filter(({ table }) => table.length > 2), list]) {
      const sheet = workbook.createWorksheet({ name });
      sheet.setData(
        table.map((cells, row) =>
          cells.map((value, column) => {
            const style = row < headingRows || column === 0 ? heading : body;
            return typeof value === 'number' ? value : { value: escaped(value), metadata: { style } };
          }),
        ),
      );
      sheet.setColumns(widths.map((width) => ({ width })));
      // The worksheet's own `freezePane` leaves the pane without its sizes, and writing it then throws.
      sheet.sheetView.pane.state = 'frozen';
      sheet.sheetView.pane.freezePane(1, headingRows, `B${headingRows + 1}`);
      sheet.setPageOrientation('landscape');
      workbook.addWorksheet(sheet);
    }
  });
};
