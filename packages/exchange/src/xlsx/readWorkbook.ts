import type { Work } from '@school-timetable/timetable';

import { decodeText } from '../files/decodeText';
import { decodeXml, walkXml, type XmlVisitor } from '../files/walkXml';
import { checkCount, IMPORT_LIMITS } from '../limits';
import { type OnProgress, partOf } from '../progress';
import { refuse } from '../remark';
import type { Row, Sheet } from '../sheets/sheet';
import { numberAsShown, readCellFormats } from './cellFormats';
import { unzipXml } from './unzipXml';

// Cells are picked from the XML here, because the libraries that read a whole workbook cannot pause for the screen, hide
// merged cells, and give an empty cell for one that holds an error.

type Lookups = { strings: string[]; formats: (string | undefined)[] };

const unescaped = (text: string): string =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Joins the runs of a text, without its phonetic guide. */
const createTextRuns = (): Required<XmlVisitor> & { take: () => string } => {
  let runs = '';
  let isPhonetic = false;
  return {
    open: (name) => (isPhonetic ||= name === 'rPh'),
    close: (name, text) => {
      if (name === 't' && !isPhonetic) runs += text;
      isPhonetic &&= name !== 'rPh';
    },
    take: () => {
      const text = unescaped(runs);
      runs = '';
      return text;
    },
  };
};

function* readStrings(xml: string): Work<string[]> {
  const strings: string[] = [];
  const runs = createTextRuns();
  yield* walkXml(xml, {
    open: runs.open,
    close: (name, text) => (name === 'si' ? strings.push(runs.take()) : runs.close(name, text)),
  });
  return strings;
}

const columnOf = (address: string): number => {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) column = column * 26 + address.charCodeAt(at) - 64;
  return column - 1;
};

/** A cell that is merged downwards stands in each of its rows. */
const spreadMerged = (rows: Row[], ranges: readonly string[]): void => {
  const places = new Map(rows.map(({ number }, place) => [number, place]));
  for (const range of ranges) {
    const [first = '', last = first] = range.split(':');
    const [top, bottom] = [first, last].map((address) => Number(address.replace(/\D/g, ''))) as [number, number];
    const column = columnOf(first);
    const width = Math.min(columnOf(last) - column + 1, IMPORT_LIMITS.columns);
    const start = places.get(top) ?? rows.length;
    const text = rows[start]?.cells[column];
    for (let place = start; text && (rows[place]?.number ?? Infinity) <= bottom; place++) {
      const row = rows[place]!;
      if (place > start && row.cells[column]) break;
      row.cells[column] = text;
      if (width > 1) (row.spans ??= new Map()).set(column, width);
    }
  }
};

function* readRows(xml: string, { strings, formats }: Lookups, onProgress: OnProgress): Work<Row[]> {
  const rows: Row[] = [];
  const merged: string[] = [];
  const runs = createTextRuns();
  let row: Row = { number: 0, cells: [] };
  let column = -1;
  let cell: Record<string, string> = {};
  let stored = '';
  let formula = '';

  const textOfCell = (): string => {
    if (cell.t === 'inlineStr') return runs.take();
    // A formula that was never worked out must not pass for an empty cell.
    if (!stored) return formula && cell.t !== 'str' ? `=${formula}` : '';
    if (cell.t === 's') return strings[Number(stored)] ?? '';
    return cell.t && cell.t !== 'n' ? unescaped(stored) : numberAsShown(stored, formats[Number(cell.s)]);
  };

  const open: XmlVisitor['open'] = (name, attributes) => {
    if (name === 'c') {
      cell = attributes();
      column = cell.r ? columnOf(cell.r) : column + 1;
      stored = formula = '';
    } else if (name === 'row') {
      row = { number: Number(attributes().r) || row.number + 1, cells: [] };
      column = -1;
    } else if (name === 'mergeCell') merged.push(attributes().ref ?? '');
    else runs.open(name, attributes);
  };
  const close: XmlVisitor['close'] = (name, text) => {
    if (name === 'v') stored = text;
    else if (name === 'f') formula = text;
    else if (name === 'c') {
      const shown = textOfCell().trim();
      if (!shown) return;
      checkCount('Columns', column + 1);
      row.cells[column] = shown;
    } else if (name === 'row' && row.cells.length > 0) checkCount('Rows', rows.push(row));
    else runs.close(name, text);
  };
  yield* walkXml(xml, { open, close }, onProgress);
  spreadMerged(rows, merged);
  return rows;
}

function* attributesOfEach(xml: string, tag: string): Work<Record<string, string>[]> {
  const found: Record<string, string>[] = [];
  yield* walkXml(xml, { open: (name, attributes) => name === tag && found.push(attributes()) });
  return found;
}

/** The sheets that aren't hidden. */
export function* readWorkbook(bytes: Uint8Array, onProgress: OnProgress): Work<Sheet[]> {
  const files = yield* unzipXml(bytes);
  if (!files.has('xl/workbook.xml')) refuse({ kind: 'otherSpreadsheet' });
  // Each file is read once, however many sheets point at it.
  const xmlAt = (target = ''): Work<string> => {
    const path = (target.startsWith('/') ? target.slice(1) : `xl/${target}`).toLowerCase();
    const file = files.get(path) ?? new Uint8Array();
    files.delete(path);
    return decodeText(file);
  };

  const links = yield* attributesOfEach(yield* xmlAt('_rels/workbook.xml.rels'), 'Relationship');
  const targets = new Map(links.map(({ Id, Target }) => [Id, Target]));
  const xmlOfType = (type: string): Work<string> => xmlAt(links.find(({ Type }) => Type?.endsWith(type))?.Target);
  const lookups = {
    strings: yield* readStrings(yield* xmlOfType('/sharedStrings')),
    formats: yield* readCellFormats(yield* xmlOfType('/styles')),
  };

  const tabs = yield* attributesOfEach(yield* xmlAt('workbook.xml'), 'sheet');
  const sheets: Sheet[] = [];
  for (const [place, tab] of tabs.entries()) {
    if (tab.state && tab.state !== 'visible') continue;
    const xml = yield* xmlAt(targets.get(Object.entries(tab).find(([key]) => key.endsWith(':id'))?.[1]));
    const rows = yield* readRows(xml, lookups, partOf(onProgress, place / tabs.length, (place + 1) / tabs.length));
    sheets.push({ name: decodeXml(tab.name ?? ''), rows });
  }
  return sheets;
}
