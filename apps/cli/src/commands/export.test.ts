import { existsSync, readFileSync } from 'node:fs';

import { readSource } from '@school-timetable/exchange';
import { finish } from '@school-timetable/timetable';
import { buildSchool } from '@school-timetable/timetable/testing';
import { describe, expect } from 'vitest';

import { test } from '../testing/workspace';

const exportWith = (cli, periods, ...options) => {
  cli.write('school.json', buildSchool({ rows: [['7A', '=1+1', 'Teacher 1', 2]] }));
  cli.write('result.json', { lessons: periods.map((period) => ({ requirementId: 'q0', day: 0, period })) });
  return cli.run('export', 'school.json', 'result.json', ...options);
};
const sheetsOf = (cli) => finish(readSource(readFileSync(cli.path('out.xlsx')))).sheets;
const sheetNames = (cli) => sheetsOf(cli).map(({ name }) => name);

describe('export', () => {
  test('writes the grids and the list of lessons', ({ cli }) => {
    expect(exportWith(cli, [1, 2], '--out', 'out.xlsx')).toMatchObject({ status: 0, stderr: '' });
    expect(sheetNames(cli)).toEqual(['Classes', 'Teachers', 'Lessons']);
  });

  test('keeps a long lesson whole', ({ cli }) => {
    cli.write('sheet.csv', 'Class,Subject,Teacher,Hours,Lessons\n7A,Science,SC1,2,2');
    cli.run('import', 'sheet.csv', '--out', 'school.json');
    cli.run('generate', 'school.json', '--first', '--out', 'result.json');
    expect(cli.run('export', 'school.json', 'result.json', '--out', 'out.xlsx').stderr).toBe('');
    expect(sheetsOf(cli).at(-1).rows[1].cells.slice(1, 5)).toEqual(['1', '08:00', '10:00', '2']);
  });

  test('warns of what is wrong with the timetable, and still writes it', ({ cli }) => {
    const { status, stderr } = exportWith(cli, [1], '--out', 'out.xlsx', '--language', 'fr');
    expect([status, stderr]).toEqual([0, expect.stringContaining('hours not placed: 1')]);
    expect(sheetNames(cli)).toEqual(['Classes', 'Enseignants', 'Cours']);
  });

  test.for([
    [['--out', 'out.pdf'], '.xlsx'],
    [['--out', 'missing/out.xlsx'], 'Cannot write'],
    [[], '--out'],
  ])('refuses %j', ([options, cause], { cli }) => {
    expect(exportWith(cli, [1], ...options)).toMatchObject({ status: 2, stderr: expect.stringContaining(cause) });
    expect(existsSync(cli.path('out.pdf'))).toBe(false);
  });
});
