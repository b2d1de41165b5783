import { existsSync } from 'node:fs';

import { fetFile, rule, workbookFile } from '@school-timetable/exchange/testing';
import { expect } from 'vitest';

import { test } from '../testing/workspace';

const HEADINGS = 'Class,Subject,Teacher,Hours';
const SHEET = `${HEADINGS}\n7A,Maths,MA1,20\n7A,Art,AR1,13\n`;

test('makes a school that generates, in a week that fits, and says which', ({ cli }) => {
  cli.write('Hill School.csv', SHEET);
  const { status, stdout } = cli.run('import', 'Hill School.csv', '--out', 'school.json');
  expect([status, cli.read('school.json').school.name]).toEqual([0, 'Hill School']);
  expect(stdout).toContain(
    'Chose a week for these hours: Mon Tue Wed Thu Fri, 8 periods a day, with lunch in period 5.',
  );
  cli.run('generate', 'school.json', '--first', '--out', 'result.json');
  expect(cli.read('result.json').score).toBe(100);
});

test('only previews without --out, and never replaces its input', ({ cli }) => {
  cli.write('sheet.csv', SHEET);
  expect(cli.run('import', 'sheet.csv').stdout).toMatch(/Courses: 2 added\nNothing was written/);
  expect(JSON.parse(cli.run('import', 'sheet.csv', '--out', '-').stdout).requirements).toHaveLength(2);
  expect(cli.run('import', 'sheet.csv', '--out', 'sheet.csv')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('replace the input'),
  });
});

test('exits 2 for a bad file, names each bad row, and writes nothing', ({ cli }) => {
  cli.write('sheet.csv', `${SHEET}7A,Music,MU1,1.5\n7A,,MU1,1\n`);
  expect(cli.run('import', 'sheet.csv', '--out', 'school.json')).toMatchObject({
    status: 2,
    stderr: expect.stringMatching(/Row 4: .*1\.5.*\n.*Row 5: /),
  });
  expect(existsSync(cli.path('school.json'))).toBe(false);
  expect(cli.run('import', 'missing.csv')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('no such file'),
  });
});

test('--into changes a school file, and adds nothing twice', ({ cli }) => {
  cli.write('sheet.csv', SHEET);
  cli.write('more.csv', `${HEADINGS}\n7a,Maths,MA1,5\n7B,Art,AR1,1\n`);
  cli.run('import', 'sheet.csv', '--out', 'school.json');
  const merge = () => cli.run('import', 'more.csv', '--into', 'school.json', '--out', 'school.json').stdout;
  expect(merge()).toContain('Courses: 1 added, 1 changed');
  expect(merge()).toContain('has all of it already');
  expect(cli.read('school.json').requirements.map(({ id, weeklyHours }) => [id, weeklyHours])).toEqual([
    ['requirement-1', 5],
    ['requirement-2', 13],
    ['requirement-3', 1],
  ]);
  expect(cli.run('import', 'more.csv', '--into', 'sheet.csv')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('--into takes'),
  });
});

test('--sheet and --columns correct what was guessed', ({ cli }) => {
  const rows = [
    ['Lehrer', 'Nr', 'Klasse', 'Fach', 'Std'],
    ['MA1', 1, '7A', 'Mathe', 4],
  ];
  cli.write('book.xlsx', Buffer.from(workbookFile({ name: 'Notes', rows: [['Read me']] }, { name: 'Plan', rows })));
  const run = (...options) => cli.run('import', 'book.xlsx', ...options);
  expect(run('--sheet', 'plan').stderr).toContain('--columns');
  expect(run('--sheet', 'Other').stderr).toContain('Notes, Plan');
  expect(run('--columns', 'teacher,form').stderr).toContain('not form');
  expect(run('--sheet', 'plan', '--columns', 'teacher,-,class,subject,hours').stdout).toContain('Courses: 1 added');
});

test('lists the rules of a FET file that are left behind', ({ cli }) => {
  cli.write(
    'school.fet',
    fetFile({
      activities: [{ Students: '7A', Subject: 'Art', Teacher: 'AR1' }],
      rules: [rule('MinDaysBetweenActivities')],
    }),
  );
  expect(cli.run('import', 'school.fet', '--out', 'school.json').stdout).toContain(
    'Rule left behind: Min days between activities (1)',
  );
});

test('a backup is a school file for the other commands, and import keeps its ids and versions', ({ cli }) => {
  cli.write('sheet.csv', SHEET);
  const school = JSON.parse(cli.run('import', 'sheet.csv', '--out', '-').stdout.replaceAll('class-1', '7a'));
  const { name, ...week } = school.school;
  const report = { unplaced: [], gaps: 0, overCap: [] };
  const version = {
    id: 'v',
    name,
    createdAt: '2030-09-01T08:00:00.000Z',
    status: 'draft',
    statusBeforeLock: null,
    week,
    score: 0,
    report,
    lessons: [],
  };
  const backup = { ...school, versionsFormat: 1, activeVersionId: 'v', versions: [version] };
  cli.write('backup.json', backup);
  expect(cli.run('generate', 'backup.json', '--first', '--out', '-').status).toBe(0);
  expect(JSON.parse(cli.run('import', 'backup.json', '--out', '-').stdout)).toEqual(backup);
});
