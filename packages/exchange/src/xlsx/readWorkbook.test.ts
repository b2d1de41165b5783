import { finish, schoolDataSchema } from '@school-timetable/timetable';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { readSource } from '../readSource';
import { layoutOfSheet } from '../sheets/layout';
import { writeTemplate } from '../sheets/template';
import { courseLines, imported, workbookFile } from '../testing';

const HEADINGS = ['Class', 'Subject', 'Teacher', 'Hours'];
const linesIn = (...sheets) => courseLines(imported(workbookFile(...sheets)).data);

it('reads cells as they are shown', () => {
  const rich = {
    xml: 't="inlineStr"><is><r><t>R&amp;D </t></r><r><t>&#128300;_x000D_</t></r><rPh><t>guide</t></rPh></is>',
  };
  const rows = [
    HEADINGS,
    [{ xml: 's="1"><v>7</v>' }, rich, '1E2', { xml: '><f>0.1*30</f><v>3.0000000000000004</v>' }],
    [7, 'Art', { xml: 't="str"><f>A1</f><v>AR1</v>' }, { xml: 's="2"><v>0.16666666666666666</v>' }],
  ];
  expect(linesIn({ rows })).toEqual(['007|R&D 🔬|1E2|3', '7|Art|AR1|4']);
});

it('takes no error or unworked formula for an empty cell', () => {
  const rows = [
    ['Teacher', 'Subject', '7A', '7B'],
    [],
    ['MA1', 'Maths', { xml: 't="e"><v>#REF!</v>' }, 4],
    ['AR1', 'Art', 1, { xml: '><f>C4</f><v></v>' }],
  ];
  expect(imported(workbookFile({ rows })).faults).toEqual([
    expect.stringMatching(/^Row 3: .*#REF!/),
    expect.stringMatching(/^Row 4: .*=C4/),
  ]);
});

it('refuses a name that the spreadsheet turned into a date', () =>
  expect(imported(workbookFile({ rows: [HEADINGS, [{ xml: 's="3"><v>46393</v>' }, 'Art', 'AR1', 1]] })).faults).toEqual(
    [expect.stringMatching(/^Row 2: .* the date 2027-01-06/)],
  ));

it('reads a grid whose headings are merged over two rows', () => {
  const rows = [
    ['Teacher', 'Subject', 'Year 7', null, 'Total'],
    [null, null, '7A', '7B'],
    ['MA1', 'Maths', 4, 5, 9],
  ];
  expect(linesIn({ rows, merged: ['A1:A2', 'B1:B2', 'C1:D1', 'E1:E2'] })).toEqual(['7A|Maths|MA1|4', '7B|Maths|MA1|5']);
});

it('gives a merged cell to each of its rows, and no further', () => {
  const rows = [HEADINGS, ['7A', 'Maths', 'T1', 4], [null, 'Art', null, 1], [null, 'Study', null, 2]];
  expect(linesIn({ rows, merged: ['A2:A4', 'C2:C3'] })).toEqual(['7A|Maths|T1|4', '7A|Art|T1|1', '7A|Study||2']);
});

it('makes one course of hours that are merged across classes', () => {
  const rows = [
    ['Teacher', 'Subject', '7A', '7B', '7C'],
    ['MU1', 'Choir', 2, null, 1],
  ];
  expect(linesIn({ rows, merged: ['C2:D2'] })).toEqual(['7A+7B|Choir|MU1|2', '7C|Choir|MU1|1']);
});

it('reads the first sheet in sight that has courses, and names the others', () => {
  const sheet = (name, isHidden) => ({ name, isHidden, rows: [HEADINGS, [name, 'Art', 'AR1', 1]] });
  const { data, notes } = imported(
    workbookFile(sheet('Old', true), { name: 'Notes', rows: [['Read me']] }, sheet('Now'), sheet('Next')),
  );
  expect(courseLines(data)).toEqual(['Now|Art|AR1|1']);
  expect(notes).toEqual(['The sheets Notes, Next are not read.']);
});

it('refuses what unzips past the limit, even when it claims not to', () => {
  const zip = zipSync({ 'xl/workbook.xml': new Uint8Array(33 * 2 ** 20) }, { level: 1 });
  expect(imported(zip).faults).toEqual([expect.stringContaining('limit of 32 MB')]);
  const view = new DataView(zip.buffer);
  for (const sizeAt of [22, Buffer.from(zip).lastIndexOf('PK\x01\x02') + 24]) view.setUint32(sizeAt, 100, true);
  expect(imported(zip).faults).toEqual([expect.stringContaining('limit of 32 MB')]);
});

it('names what is wrong with other and damaged files', () => {
  const whole = workbookFile({ rows: [HEADINGS] });
  expect(imported(whole.subarray(0, 300)).faults).toEqual([expect.stringContaining('damaged')]);
  expect(imported(zipSync({ 'content.xml': strToU8('<a/>') })).faults).toEqual([
    expect.stringContaining('not an .xlsx'),
  ]);
  expect(imported(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)).faults).toEqual([
    expect.stringContaining('not an .xlsx'),
  ]);
});

it.each(['en', 'fr'])(
  'the template in %s has headings that are known, and an example that imports',
  async (language) => {
    const template = await writeTemplate(language);
    expect(imported(template).faults).toEqual(['The file has no courses.']);
    const roles = ['class', 'subject', 'teacher', 'hours', 'room', 'lessons', 'together', 'group'];
    const { sheets } = finish(readSource(template));
    expect(layoutOfSheet(sheets, 1).roles).toEqual(roles);
    const { data, faults } = imported(template, { layout: layoutOfSheet(sheets, 1) });
    expect(faults).toEqual([]);
    expect(schoolDataSchema.parse(data).requirements).toHaveLength(7);
  },
);
