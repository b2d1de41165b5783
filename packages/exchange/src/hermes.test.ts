import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { hasHermes, runOnHermes, runOnNode } from '@school-timetable/timetable/hermes';
import { beforeAll, describe, expect, it } from 'vitest';

const here = fileURLToPath(new URL('.', import.meta.url));
const bytesOf = (name) => `Uint8Array.from([${readFileSync(`${here}testing/sheets/${name}`).join()}])`;

// The long texts make every step that works in pieces take several, with characters of all lengths across their ends.
const SCRIPT = `
  import { finish } from '@school-timetable/timetable';
  import { generate } from '@school-timetable/timetable/running';
  import { strToU8 } from 'fflate';
  import { layoutOfSheet, readSource, timetableWorkbook, writeBackup, writeTemplate } from './index';
  import { courseLines, fetFile, imported, rule, workbookFile } from './testing';

  // A bare Hermes has no Intl, and a phone gets its plural rules from the app.
  (globalThis.Intl ??= {}).PluralRules ??= class {
    select = (count) => (count === 1 ? 'one' : 'other');
    resolvedOptions = () => ({ pluralCategories: ['one', 'other'] });
  };
  const read = (content, options) => {
    const { data, faults, notes } = imported(content, options);
    return { courses: data ? courseLines(data) : [], faults, notes };
  };
  const rows = Array.from({ length: 1000 }, (_, i) => ['الصف ' + (i % 50), 'Été 🔬 ' + i, '先生 ' + (i % 50), 1]);
  rows.unshift(['Class', 'Subject', 'Teacher', 'Hours']);
  const fet = strToU8(fetFile({
    hours: ['8:00', '9:00'],
    years: { 7: { '7A': ['1', '2'] } },
    activities: [{ Students: '1', Subject: 'Español', Teacher: 'ES1' }, { Students: '2', Subject: 'Latin', Teacher: 'LA1' }],
    rules: [rule('MinDaysBetweenActivities')],
  }));

  const { data } = imported(fet);
  const { lessons } = generate(data, { seed: 1, clock: () => 0 });

  Promise.all([writeTemplate('fr'), timetableWorkbook({ data, lessons, language: 'en' })]).then(([template, timetable]) => print(JSON.stringify({
    french: read(${bytesOf('plain-french.csv')}),
    windows: read(${bytesOf('plain-windows-1252.csv')}),
    merged: read(${bytesOf('plain-merged.xlsx')}),
    pasted: read(rows.map((cells) => cells.join('\\t')).join('\\n')),
    workbook: read(workbookFile({ rows })),
    fet: read(fet),
    backup: read(writeBackup(imported(workbookFile({ rows })).outcome.result)),
    template: read(template, { layout: layoutOfSheet(finish(readSource(template)).sheets, 1) }),
    timetable: finish(readSource(timetable)).sheets,
  })), (error) => print(JSON.stringify(error.stack)));
`;

describe.skipIf(!hasHermes)('on a real Hermes VM', () => {
  let onNode;
  let onHermes;

  beforeAll(async () => {
    onNode = await runOnNode(SCRIPT, here);
    onHermes = runOnHermes(SCRIPT, here);
  }, 300_000);

  it.each([
    ['french', 12],
    ['merged', 12],
    ['pasted', 1000],
    ['workbook', 1000],
    ['fet', 2],
    ['backup', 1000],
    ['template', 7],
  ])('%s has its %i courses, as on Node', (name, count) => {
    expect(onHermes[name]).toEqual(onNode[name]);
    expect(onHermes[name].courses).toHaveLength(count);
  });

  it('a timetable’s workbook is written as on Node', () => {
    expect(onHermes.timetable).toEqual(onNode.timetable);
    expect(JSON.stringify(onHermes.timetable)).toContain('Español');
  });

  it('names are never garbled', () => {
    expect(onHermes.backup.courses).toEqual(onHermes.pasted.courses);
    expect(onHermes.windows.faults).toEqual([expect.stringContaining('UTF-8')]);
  });
});
