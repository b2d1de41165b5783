import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, linkSync, lstatSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { DISCOMFORT_NAMES, schoolDataSchema } from '@school-timetable/timetable';
import {
  buildSchool,
  impossibleSchools,
  judge,
  madeUpSchool,
  madeUpTimetable,
} from '@school-timetable/timetable/testing';
import { describe, expect } from 'vitest';

import { PROGRAM, test } from '../testing/workspace';

const EXAMPLE = fileURLToPath(new URL('../../../../examples/small-school.json', import.meta.url));
const SECONDARY = EXAMPLE.replace('small-school', 'secondary-school');
const school = madeUpSchool({ classes: 3, seed: 1 });
const oneDay = { days: [0], periodsPerDay: 2 };

describe('generate', () => {
  test('completes the example on an interpreter, and says so', ({ cli }) => {
    const args = ['--jitless', '--no-expose-wasm', PROGRAM, 'generate', EXAMPLE, '--out', cli.path('out.json')];
    const printed = execFileSync(process.execPath, args, { encoding: 'utf8' });
    expect(printed).toContain('Score 100: 76 of 76 lessons placed, 0 conflicts, 0 class gaps.');
    expect(cli.read('out.json').lessons).toHaveLength(76);
  });

  test('completes the secondary school, with the score and report that an independent checker and check find', ({
    cli,
  }) => {
    expect(cli.run('generate', SECONDARY, '--first', '--out', 'out.json')).toMatchObject({ status: 0, stderr: '' });
    const result = cli.read('out.json');
    const judged = judge(schoolDataSchema.parse(JSON.parse(readFileSync(SECONDARY, 'utf8'))), result.lessons);
    const counts = Object.fromEntries(
      ['placed', 'required', 'discomfort', ...DISCOMFORT_NAMES].map((name) => [name, judged[name]]),
    );
    expect(judged).toMatchObject({ broken: [], score: 100 });
    expect(result).toMatchObject({ format: 1, score: 100, report: { ...counts, gaps: 0 } });
    expect(JSON.parse(cli.run('check', SECONDARY, 'out.json', '--json').stdout)).toEqual({
      score: 100,
      ...result.report,
    });
  });

  test('gives the same timetable for the same seed only', ({ cli }) => {
    cli.write('school.json', school);
    const lessons = (seed) =>
      JSON.parse(cli.run('generate', 'school.json', '--seed', seed, '--out', '-').stdout).lessons;
    expect(lessons('7')).toEqual(lessons('7'));
    expect(lessons('7')).not.toEqual(lessons('8'));
  });

  test('writes the best timetable of an impossible school, with the cause', ({ cli }) => {
    const rows = [
      ['7A', 'Science', 'T1', 2, 'Lab'],
      ['7B', 'Science', 'T2', 1, 'Lab'],
    ];
    cli.write('school.json', buildSchool({ week: oneDay, rows }));
    const { status, stdout } = cli.run('generate', 'school.json', '--seconds', '2', '--out', 'out.json');
    const { score, report } = cli.read('out.json');
    expect({ status, score }).toEqual({ status: 0, score: 66 });
    expect(report.unplaced).toMatchObject([{ hours: 1, reason: { kind: 'impossible' } }]);
    expect(report.proofs[report.unplaced[0].reason.proof]).toMatchObject({ needed: 3, available: 2 });
    expect(stdout).toMatch(/Unplaced lessons:\n.*Science.*\n.*Lab/);
  });

  test('advises another seed only when it found no way in time, and free periods where they complete it', ({ cli }) => {
    // Five classes in a ring, each sharing a lesson with the next, need three periods, which no proof says.
    const rows = [...'ABCDE'].map((id, i) => [id, 'Art', null, 1, { sharedWith: ['BCDEA'[i]] }]);
    cli.write('school.json', buildSchool({ week: oneDay, rows }));
    expect(cli.run('generate', 'school.json', '--seconds', '2').stdout).toMatch(/No way was found[^]*another --seed/);
    cli.write('school.json', impossibleSchools().commonCourseTooLate);
    const { stdout } = cli.run('generate', 'school.json', '--out', 'out.json');
    expect(stdout).toContain('Allowing free periods for 7A and 7B would complete the timetable.');
    expect(stdout).not.toMatch(/generate again/i);
    expect(cli.read('out.json').gapsToAllow).toEqual(['7A', '7B']);
  });

  test('lists every class and teacher that blocks it, and writes nothing', ({ cli }) => {
    const rows = [
      ['7A', 'Maths', 'Teacher 1', 12],
      ['7A', 'Art', 'Teacher 2', 9],
    ];
    cli.write('school.json', buildSchool({ rows, teachers: { 'Teacher 1': { maxWeeklyHours: 10 } } }));
    const { status, stderr } = cli.run('generate', 'school.json', '--out', 'out.json');
    expect(status).toBe(1);
    expect(stderr).toMatch(/7A.*21.*20/);
    expect(stderr).toMatch(/Teacher 1.*12.*10/);
    expect(existsSync(cli.path('out.json'))).toBe(false);
  });

  test('keeps ids that look like JSON, and keeps names from steering the terminal', ({ cli }) => {
    const data = buildSchool({ rows: [['7A', 'Art', 'T\u001b[2J', 2]] });
    data.requirements[0].id = '{"requirementId":1}\n';
    cli.write('school.json', data);
    cli.run('generate', 'school.json', '--out', 'out.json');
    expect(cli.read('out.json').lessons[1].requirementId).toBe(data.requirements[0].id);

    data.teachers[0].maxWeeklyHours = 1;
    cli.write('school.json', data);
    expect(cli.run('generate', 'school.json').stderr).toContain('T\ufffd[2J');
  });

  test.for([
    ['--seed', 'abc'],
    ['--seed', '1.5'],
    ['--seed', ''],
    ['--seconds', '0'],
    ['--seconds', 'soon'],
    ['--fast'],
    ['--improve'],
  ])('refuses the option %s %s', (option, { cli }) => {
    const { status, stderr } = cli.run('generate', EXAMPLE, ...option);
    expect(status).toBe(2);
    expect(stderr).toContain(option[0]);
  });

  test('explains itself', ({ cli }) => {
    expect(cli.run('generate', '--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('--seconds') });
    expect(cli.run('--version').stdout).toMatch(/^\d+\.\d+\.\d+/);
  });
});

/** Presses Ctrl+C at the first progress line, and gives what was printed. The interpreter leaves time for that. */
const interruptAt = async (cli, progress, args) => {
  cli.write('terminal.cjs', 'process.stderr.isTTY = true;');
  const flags = ['--no-opt', '--no-sparkplug', '--no-maglev', '--require', './terminal.cjs'];
  const child = spawn(process.execPath, [...flags, PROGRAM, ...args], { cwd: cli.path('.') });
  const printed = child.stdout.toArray();
  expect(String(await once(child.stderr, 'data'))).toMatch(progress);
  child.kill('SIGINT');
  expect(await once(child, 'exit')).toEqual([0, null]);
  return (await printed).join('');
};

describe('generate --from', () => {
  test('moves a few lessons to clear a conflict, and lists them', ({ cli }) => {
    const { data, lessons } = madeUpTimetable({ classes: 3, seed: 1, tightness: 0 });
    const { teacherId, day, period } = lessons[0];
    data.teachers.find(({ id }) => id === teacherId).unavailable.push({ day, period });
    cli.write('school.json', data);
    cli.write('before.json', { lessons: lessons.map(({ classId, teacherId, manual, ...needed }) => needed) });

    const { status, stdout } = cli.run('generate', 'school.json', '--from', 'before.json', '--out', 'after.json');
    const after = cli.read('after.json');
    const moved = after.lessons.filter(
      (lesson, i) => lesson.day !== lessons[i].day || lesson.period !== lessons[i].period,
    );
    expect(status).toBe(0);
    expect(judge(data, after.lessons)).toMatchObject({ broken: [], score: 100 });
    expect(moved.length).toBeLessThanOrEqual(4);
    expect(after.moves.map((move) => move.to)).toEqual(expect.arrayContaining(moved));
    expect(stdout).toContain('Mathematics for 7A moves from');
    expect(after.changed.teacherIds).toContain(teacherId);
  });

  test('with --improve makes a timetable more comfortable around its pins, and says whose week changed', ({ cli }) => {
    const { data, lessons } = madeUpTimetable({ classes: 3, seed: 1, wholeModel: true });
    const pin = { ...lessons.find(({ length }) => length > 1), manual: true };
    cli.write('school.json', data);
    const isPin = ({ requirementId, day }) => requirementId === pin.requirementId && day === pin.day;
    cli.write('before.json', { lessons: lessons.map((lesson) => (isPin(lesson) ? pin : lesson)) });
    const { stdout } = cli.run('generate', 'school.json', '--from', 'before.json', '--improve', '--out', 'after.json');
    const after = cli.read('after.json');
    expect(judge(data, after.lessons)).toMatchObject({ broken: [], score: 100 });
    expect(after.report.discomfort).toBeLessThan(judge(data, lessons).discomfort);
    expect(after.lessons).toContainEqual(pin);
    expect(stdout).toContain('need a new sheet');
  });

  const writeLongRepair = (cli) => {
    const { data, lessons } = madeUpTimetable({ classes: 300, seed: 1 });
    cli.write('school.json', data);
    cli.write('before.json', { lessons: lessons.map((lesson) => ({ ...lesson, day: lesson.day || 5 })) });
    return ['generate', 'school.json', '--from', 'before.json', '--out', 'out.json'];
  };

  test('stops after --seconds, with no conflict left', ({ cli }) => {
    const { status, stdout } = cli.run(...writeLongRepair(cli), '--seconds', '0.001');
    expect(status).toBe(0);
    expect(stdout).toContain('Stopped early');
    expect(judge(cli.read('school.json'), cli.read('out.json').lessons).broken).toEqual([]);
  });

  test('writes the repair so far after Ctrl+C', async ({ cli }) => {
    expect(await interruptAt(cli, /Repairing/, writeLongRepair(cli))).toContain('Stopped early');
    expect(judge(cli.read('school.json'), cli.read('out.json').lessons).broken).toEqual([]);
  });
});

describe('the output', () => {
  test('replaces nothing without --out', ({ cli }) => {
    cli.write('timetable.json', { kept: true });
    expect(cli.run('generate', EXAMPLE, '--first').stdout).toContain('Wrote timetable-2.json');
    expect(cli.read('timetable.json')).toEqual({ kept: true });
    expect(cli.read('timetable-2.json').score).toBe(100);
  });

  test('replaces an earlier result through a link, and leaves no draft behind', ({ cli }) => {
    cli.write('real.json', {});
    symlinkSync('real.json', cli.path('link.json'));
    cli.run('generate', EXAMPLE, '--first', '--out', 'link.json');
    expect(cli.read('real.json').score).toBe(100);
    expect(lstatSync(cli.path('link.json')).isSymbolicLink()).toBe(true);
    expect(readdirSync(cli.path('.')).sort()).toEqual(['link.json', 'real.json']);
  });

  test.for(['school.json', './school.json', 'soft.json', 'hard.json', 'before.json'])(
    'never replaces an input, named as %s',
    (out, { cli }) => {
      cli.write('school.json', school);
      cli.write('before.json', { lessons: [] });
      symlinkSync('school.json', cli.path('soft.json'));
      linkSync(cli.path('school.json'), cli.path('hard.json'));
      const { status, stderr } = cli.run('generate', 'school.json', '--from', 'before.json', '--out', out);
      expect(status).toBe(2);
      expect(stderr).toContain('would replace the input');
      expect([cli.read('school.json'), cli.read('before.json')]).toEqual([school, { lessons: [] }]);
    },
  );

  test.for([
    ['missing/out.json', 'no such file or directory'],
    ['folder', 'it is a folder'],
    ['', 'it is no file name'],
  ])('is refused at %j', ([out, cause], { cli }) => {
    mkdirSync(cli.path('folder'));
    expect(cli.run('generate', EXAMPLE, '--out', out)).toMatchObject({
      status: 2,
      stderr: `Cannot write ${out}: ${cause}. Choose another --out.\n`,
    });
  });

  test('is saved elsewhere when the write fails after all', ({ cli }) => {
    symlinkSync('missing/out.json', cli.path('out.json'));
    const { status, stderr } = cli.run('generate', EXAMPLE, '--first', '--out', 'out.json');
    expect(status).toBe(2);
    expect(cli.read(stderr.match(/(school-timetable-\w+\/timetable\.json) instead/)[1]).score).toBe(100);
  });

  test('holds the best timetable so far after Ctrl+C at the progress line', async ({ cli }) => {
    const data = madeUpSchool({ classes: 300, seed: 1, tightness: 0.8 });
    cli.write('school.json', data);
    const progress = /Pass \d\/3, \d+%: \d+ of \d+ lessons placed/;
    expect(await interruptAt(cli, progress, ['generate', 'school.json', '--out', 'out.json'])).toContain(
      'Stopped early',
    );
    expect(cli.read('out.json').report.conflicts).toEqual([]);
  });
});
