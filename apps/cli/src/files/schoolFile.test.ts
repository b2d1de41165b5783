import { spawnSync } from 'node:child_process';
import { truncateSync } from 'node:fs';

import { buildSchool, madeUpSchool } from '@school-timetable/timetable/testing';
import { describe, expect } from 'vitest';

import { PROGRAM, test } from '../testing/workspace';

const school = () => buildSchool({ rows: [['7É', 'Art', 'Teacher 1', 2]] });
const changed = (change) => {
  const data = school();
  change(data);
  return data;
};
const isBlank = (value) => value === null || value === false || value.length === 0;
const generate = (cli) => cli.run('generate', 'school.json', '--first', '--out', '-');
const generateFrom = (cli, content) => {
  cli.write('school.json', content);
  return generate(cli);
};

describe('a school file', () => {
  test.for([
    ['a byte order mark and Windows line ends', `\ufeff${JSON.stringify(school(), null, 2).replaceAll('\n', '\r\n')}`],
    ['unknown fields', { ...changed((data) => (data.classes[0].schoolId = 's')), source: 'x' }],
    ['no optional field', JSON.stringify(school(), (_, value) => (isBlank(value) ? undefined : value))],
    ['a time as people type it', changed((data) => (data.school.startTime = ' 8.00'))],
  ])('reads the same with %s', ([, content], { cli }) => {
    expect(generateFrom(cli, content)).toMatchObject({ status: 0, stdout: generateFrom(cli, school()).stdout });
  });

  test.for([
    ['', 'is empty.'],
    ['{\n  "school": nope\n}', 'is not valid JSON: line 2, column 13: invalid symbol at "nope\\n}".'],
    ['{"school": {', 'is not valid JSON: line 1, column 13: close brace expected at the end of the file.'],
    [Buffer.from(JSON.stringify(school()), 'latin1'), 'is not UTF-8 text. Save it as UTF-8 and try again.'],
    [Buffer.from('\ufeff{}', 'utf16le'), 'is not UTF-8 text. Save it as UTF-8 and try again.'],
    [buildSchool({ rows: Array(201).fill([null, 'Art', 'T', 1]) }), 'has 201 common courses, and the limit is 200.'],
    [{ classes: Array(2001).fill(0) }, 'has 2001 classes, and the limit is 2000.'],
  ])('is refused as a whole, case %#', ([content, message], { cli }) => {
    expect(generateFrom(cli, content)).toMatchObject({ status: 2, stdout: '', stderr: `school.json ${message}\n` });
  });

  test.for([
    ['the file: must be a record in { }, not a list', []],
    ['the file: must be a record in { }, not null', 'null'],
    ['teachers: is missing', changed((data) => delete data.teachers)],
    ['school.days: must not be empty', changed((data) => (data.school.days = []))],
    [
      'school.startTime: must be a time such as 08:00, not "25:00"',
      changed((data) => (data.school.startTime = '25:00')),
    ],
    ['school.lunchPeriod: comes after the last period of the day', changed((data) => (data.school.lunchPeriod = 9))],
    [
      'classes[1].name ("7é"): repeats the name of classes[0]',
      changed((data) => data.classes.push({ id: 'b', name: '7é' })),
    ],
    [
      'teachers[0].unavailable[0].day ("Teacher 1"): must be at most 6, not 7',
      changed((data) => (data.teachers[0].unavailable = [{ day: 7, period: 1 }])),
    ],
    [
      'teachers[0].shortCode ("Teacher 1"): must have at most 6 characters',
      changed((data) => (data.teachers[0].shortCode = 'TEACHER1')),
    ],
    [
      'requirements[0].weeklyHours ("q0"): must be a whole number, not 1.5',
      changed((data) => (data.requirements[0].weeklyHours = 1.5)),
    ],
    [
      'requirements[0].teacherId ("q0"): no teacher has the id "t9"',
      changed((data) => (data.requirements[0].teacherId = 't9')),
    ],
    [
      'requirements[0].longLessons ("q0"): take more hours than the course has',
      changed((data) => (data.requirements[0].longLessons = [6, 6])),
    ],
    [
      'requirements[0].fixed ("q0"): sets a time that no lesson matches: the course has no lesson of that length left',
      changed((data) => (data.requirements[0].fixed = [{ day: 0, period: 1, length: 2 }])),
    ],
    [
      'requirements[1].weeklyHours ("q1"): differs from requirements[0], which runs together with it',
      buildSchool({ rows: [1, 2].map((hours) => ['7A', 'Art', `T${hours}`, hours, { togetherId: 'halves' }]) }),
    ],
    [
      'requirements[0].sharedWith ("q0"): no class has the id "7Z"',
      changed((data) => (data.requirements[0].sharedWith = ['7Z'])),
    ],
  ])('gets the message %s', ([message, content], { cli }) => {
    expect(generateFrom(cli, content)).toMatchObject({
      status: 2,
      stderr: `school.json is not a valid school file:\n  - ${message}\n`,
    });
  });

  test('has its first 20 faults listed', ({ cli }) => {
    const { stderr } = generateFrom(cli, { ...school(), rooms: Array(500).fill(0) });
    expect(stderr).toMatch(/rooms\[19\].*\n {2}… and more\n$/);
  });

  test.for([
    [10_000, 300, /unavailable\[19\].*\n {2}… and more\n$/],
    [1, 3_000_000, /^school.json has 3000000 entries in teachers\[0\].unavailable, and the limit is 2000.\n$/],
  ])('is refused in little memory when %i teachers have %i bad cells', ([teachers, cells, message], { cli }) => {
    const teacher = { ...school().teachers[0], unavailable: Array(cells).fill(0) };
    cli.write('school.json', { ...school(), teachers: Array(teachers).fill(teacher) });
    const args = ['--max-old-space-size=150', PROGRAM, 'generate', cli.path('school.json')];
    const { status, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
    expect(status).toBe(2);
    expect(stderr.replace(cli.path('school.json'), 'school.json')).toMatch(message);
  });

  test('is given a position when it is large and cut short', ({ cli }) => {
    const { stderr } = generateFrom(cli, '{"school": 1'.padEnd(8_000_000));
    expect(stderr).toMatch(/^school.json is not valid JSON: .* at position 8000000.*\n$/);
  });

  test('may be missing, a folder, or past the size limit', ({ cli }) => {
    expect(cli.run('generate', '.').stderr).toBe('Cannot read .: it is a folder.\n');
    expect(generate(cli).stderr).toBe('Cannot read school.json: no such file or directory.\n');
    cli.write('school.json', '');
    truncateSync(cli.path('school.json'), 64 * 2 ** 20 + 1);
    expect(generate(cli).stderr).toBe('school.json is larger than the limit of 64 MB.\n');
  });

  test('may have 1,000 classes and 32 MB', ({ cli }) => {
    cli.write('school.json', JSON.stringify(madeUpSchool({ classes: 1000, seed: 1 })).padEnd(32 * 2 ** 20));
    expect(cli.run('generate', 'school.json', '--first', '--out', 'out.json').status).toBe(0);
    expect(cli.read('out.json').report).toMatchObject({ conflicts: [] });
    expect(cli.read('out.json').score).toBeGreaterThanOrEqual(99);
  });
});
