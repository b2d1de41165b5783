import Papa from 'papaparse';

import { checkCount, IMPORT_LIMITS } from '../limits';
import { refuse } from '../remark';
import { countHeadings } from './headings';
import type { Row, Sheet } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 16_384;

/** Papa Parse's own guess is misled by a title, and by decimal commas. The one that shows the headings wins here. */
const delimiterOf = (text: string): string => {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy', preview: 100 });
    const split = data.filter((cells) => cells.length > 2);
    return Math.max(0, ...split.map(countHeadings)) * 1000 + split.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
};

/** CSV, TSV or pasted rows. Every cell stays text. */
export const readDelimited = (typed: string): Sheet => {
  const lines = typed.replace(/\r+\n?/g, '\n');
  const delimiter = delimiterOf(lines);
  // A quote after a space would not count as one.
  const text = lines.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"').trimEnd();
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      number++;
      if (errors.length > 0) refuse({ kind: 'openQuote', row: number });
      const cells = data.slice(0, IMPORT_LIMITS.columns).map((cell) => cell.trim());
      if (data.slice(cells.length).join('').trim()) checkCount('Columns', data.length);
      if (cells.some(Boolean)) checkCount('Rows', rows.push({ number, cells }));
    },
  });
  return { name: null, rows };
};
