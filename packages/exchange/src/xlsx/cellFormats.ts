import type { Work } from '@school-timetable/timetable';

import { decodeXml, walkXml } from '../files/walkXml';

const BUILT_IN: Partial<Record<string, string>> = {
  14: 'mm-dd-yy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  20: 'h:mm',
  21: 'h:mm:ss',
  46: '[h]:mm:ss',
};

/** The number format of each cell style. */
export function* readCellFormats(xml: string): Work<(string | undefined)[]> {
  const codes = new Map(Object.entries(BUILT_IN));
  const formats: (string | undefined)[] = [];
  let isInCellStyles = false;
  yield* walkXml(xml, {
    open: (name, attributes) => {
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'numFmt') codes.set(attributes().numFmtId!, decodeXml(attributes().formatCode ?? ''));
      if (name === 'xf' && isInCellStyles) formats.push(codes.get(attributes().numFmtId!));
    },
    close: (name) => (isInCellStyles &&= name !== 'cellXfs'),
  });
  return formats;
}

const DATE_FORMAT = /^(\[.*?\])?(d{1,2}|m{1,3}|y{2,4})\\?[-/. ][dmy]/i;
const LAST_DATE = 2_958_465;

/** As the user sees it, where that matters: 007 is stored as 7, 4:00 as a sixth of a day, and a date as a count of days. */
export const numberAsShown = (stored: string, format = ''): string => {
  const number = Number(Number(stored).toPrecision(15));
  if (Number.isNaN(number)) return stored;
  if (/^0{2,20}$/.test(format) && Number.isInteger(number)) return String(number).padStart(format.length, '0');
  if (DATE_FORMAT.test(format) && number >= 0 && number <= LAST_DATE)
    return new Date(Date.UTC(1899, 11, 30 + number)).toISOString().slice(0, 10);
  if (!/^\[?h+\]?[^m]{1,4}mm/i.test(format)) return String(number);
  const minutes = Math.round(number * 24 * 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
};
