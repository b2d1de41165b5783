import { strToU8, zipSync } from 'fflate';

import { columnLetters } from '../sheets/sheet';

/** `xml` is a cell's attributes and content, after its address. Null is no cell. */
type Value = string | number | null | { xml: string };

export type MadeSheet = {
  name?: string;
  rows: readonly (readonly Value[])[];
  merged?: readonly string[];
  isHidden?: boolean;
};

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** The parts of an .xlsx file that are read, laid out as Excel does. Styles 1 to 3 are 000, a time and a date. */
export const workbookFile = (...sheets: MadeSheet[]): Uint8Array => {
  const strings = new Map<string, number>();
  const cell = (value: NonNullable<Value>): string => {
    if (typeof value === 'object') return value.xml;
    if (typeof value === 'number') return `><v>${value}</v>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return `t="s"><v>${strings.get(value)}</v>`;
  };
  const sheetXml = ({ rows, merged = [] }: MadeSheet): string => {
    const data = rows.map((cells, row) => {
      const xml = cells.map((value, column) =>
        value === null ? '' : `<c r="${columnLetters(column)}${row + 1}" ${cell(value)}</c>`,
      );
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    });
    const ranges = merged.map((range) => `<mergeCell ref="${range}"/>`).join('');
    return `<worksheet><sheetData>${data.join('')}</sheetData><mergeCells>${ranges}</mergeCells></worksheet>`;
  };
  const link = (id: string, type: string, target: string): string =>
    `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`;
  const tabs = sheets.map(
    ({ name = 'Sheet', isHidden }, i) => `<sheet name="${name}" ${isHidden ? 'state="hidden" ' : ''}r:id="s${i}"/>`,
  );
  const links = sheets.map((_, i) => link(`s${i}`, 'worksheet', `worksheets/sheet${i}.xml`));

  const files = {
    ...Object.fromEntries(sheets.map((sheet, i) => [`xl/worksheets/sheet${i}.xml`, sheetXml(sheet)])),
    'xl/sharedStrings.xml': `<sst>${[...strings.keys()].map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
    'xl/styles.xml':
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="000"/></numFmts><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>' +
      '<cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="20"/><xf numFmtId="16"/></cellXfs></styleSheet>',
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}${link('t', 'sharedStrings', 'sharedStrings.xml')}${link('u', 'styles', 'styles.xml')}</Relationships>`,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])));
};
