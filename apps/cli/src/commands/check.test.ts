import { fileURLToPath } from 'node:url';

import { buildSchool } from '@school-timetable/timetable/testing';
import { describe, expect } from 'vitest';

import { test } from '../testing/workspace';

const school = buildSchool({
  rows: [
    ['7A', 'Maths', 'Teacher 1', 2],
    ['7B', 'Maths', 'Teacher 1', 1],
  ],
});
const lesson = (requirementId, day, period, more) => ({ requirementId, day, period, roomId: null, ...more });
const check = (cli, lessons, ...flags) => {
  cli.write('school.json', school);
  cli.write('result.json', { lessons });
  return cli.run('check', 'school.json', 'result.json', ...flags);
};

describe('check', () => {
  test('words a conflict, and exits with 1', ({ cli }) => {
    const { status, stdout } = check(cli, [lesson('q0', 0, 1), lesson('q1', 0, 1)]);
    expect(status).toBe(1);
    expect(stdout).toMatch(/Conflicts:\n {2}- Teacher 1.*Monday period 1/);
  });

  test('lists gaps and unplaced lessons, and exits with 0', ({ cli }) => {
    const { status, stdout } = check(cli, [lesson('q0', 0, 2), lesson('q1', 0, 1)]);
    expect(status).toBe(0);
    expect(stdout).toContain('Score 64: 2 of 3 lessons placed, 0 conflicts, 1 class gap.');
    expect(stdout).toMatch(/Unplaced lessons:\n.*7A[^]*Class gaps:\n.*7A/);
  });

  test('gives the same as data', ({ cli }) => {
    const { status, stdout } = check(cli, [lesson('q0', 0, 1), lesson('q1', 0, 1)], '--json');
    expect(status).toBe(1);
    expect(JSON.parse(stdout)).toMatchObject({
      score: 33,
      conflicts: [{ kind: 'teacherClash', cell: { day: 0, period: 1 }, lessons: [0, 1], message: expect.any(String) }],
    });
  });

  test.for([
    ['requirementDeleted', lesson('gone', 0, 1)],
    ['outsideWeek', lesson('q0', 9, 1)],
    ['outsideWeek', lesson('q0', -1, 1)],
    ['outsideWeek', lesson('q0', 0, 0)],
    ['outsideWeek', lesson('q0', 0, 99)],
    ['roomDeleted', lesson('q0', 0, 1, { roomId: 'gone' })],
    ['teacherChanged', lesson('q0', 0, 1, { teacherId: 'gone' })],
  ])('finds the conflict %s in %j', ([kind, stray], { cli }) => {
    const { status, stdout } = check(cli, [stray], '--json');
    expect(status).toBe(1);
    expect(JSON.parse(stdout).conflicts).toMatchObject([{ kind }]);
    expect(JSON.parse(stdout).conflicts[0].message).not.toMatch(/undefined|\{\{/);
  });

  test('tells a bad file from a conflict by its exit status', ({ cli }) => {
    expect(check(cli, [lesson('q0', 'Monday', 1)])).toMatchObject({
      status: 2,
      stderr: 'result.json is not a valid result file:\n  - lessons[0].day: must be a number, not "Monday"\n',
    });
  });

  test('refuses a result of a later format', ({ cli }) => {
    cli.write('school.json', school);
    cli.write('result.json', { format: 2, lessons: [] });
    expect(cli.run('check', 'school.json', 'result.json').stderr).toContain('newer release');
  });
});

// Users keep such files. Never change these: add others beside them.
describe.each([
  ['0.1', 76],
  ['0.2', 22],
])('the files of release %s', (release, periods) => {
  const [schoolFile, resultFile] = ['school', 'result'].map((name) =>
    fileURLToPath(new URL(`../testing/fixtures/${name}-${release}.json`, import.meta.url)),
  );

  test('open whole', ({ cli }) => {
    const { status, stdout } = cli.run('check', schoolFile, resultFile, '--json');
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({ score: 100, placed: periods, required: periods });
  });

  test('need no repair', ({ cli }) => {
    cli.run('generate', schoolFile, '--from', resultFile, '--out', 'out.json');
    expect(cli.read('out.json')).toMatchObject({ score: 100, moves: [] });
    expect(cli.read('out.json').lessons.filter((each) => each.manual)).toHaveLength(1);
  });
});

test('a common lesson counts towards the limit once for each class', ({ cli }) => {
  const rows = Array.from({ length: 100 }, (_, i) => [`Class ${i}`, 'Art', 'Teacher 1', 1]);
  cli.write('school.json', buildSchool({ rows: [[null, 'Assembly', 'Teacher 2', 1], ...rows] }));
  cli.write('result.json', { lessons: Array(2001).fill({ requirementId: 'q0', day: 0, period: 1 }) });
  expect(cli.run('check', 'school.json', 'result.json')).toMatchObject({
    status: 2,
    stderr: 'result.json has 200100 lessons, counting a shared one for each of its classes, and the limit is 200000.\n',
  });
});
