import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runInNewContext } from 'node:vm';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { beforeAll, describe, expect, it } from 'vitest';

import { judge } from './testing/checker';

const require = createRequire(import.meta.url);

const HERMES = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
}[`${process.platform} ${process.arch}`];

// The clock stands still, so that only steps count on either engine.
const SCRIPT = `
  import { createReport, fillList, finish, generate, inspect, repair, schoolDataSchema } from './index';
  import { madeUpSchool } from './testing/madeUpSchool';

  const run = (school) => {
    const data = schoolDataSchema.parse(school);
    const { lessons, bottlenecks } = generate(data, { seed: 5, clock: () => 0 });
    return { data, lessons, report: createReport(data, lessons, bottlenecks) };
  };

  const possible = run(madeUpSchool({ classes: 6, seed: 3 }));
  const small = madeUpSchool({ classes: 3, seed: 3 });
  const impossible = run({ ...small, rooms: small.rooms.filter((room) => room.roomType !== 'Gym') });

  const { data, lessons } = possible;
  const index = lessons.findIndex((lesson) => lesson.classId !== null);
  const { classId, teacherId, day, period } = lessons[index];
  const fill = fillList(data, lessons.filter((_, i) => i !== index), { type: 'class', id: classId }, { day, period });

  const away = (teacher) => ({ ...teacher, unavailable: [...teacher.unavailable, { day, period }] });
  const changed = { ...data, teachers: data.teachers.map((each) => (each.id === teacherId ? away(each) : each)) };
  const { conflicts } = inspect(changed, lessons);

  print(JSON.stringify({ possible, impossible, fill, conflicts, repaired: finish(repair(changed, lessons)) }));
`;

const runOnNode = (bundle) => {
  let printed;
  runInNewContext(bundle, { print: (text) => (printed = text) });
  return JSON.parse(printed);
};

/** The code first goes through React Native's Babel preset, as it does for a phone. */
const runOnHermes = (bundle) => {
  const { code } = transformSync(bundle, {
    filename: 'bundle.js',
    configFile: false,
    babelrc: false,
    compact: true,
    presets: [[require.resolve('@react-native/babel-preset'), { enableBabelRuntime: false, dev: false }]],
  });
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    writeFileSync(join(folder, 'bundle.js'), code);
    const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), HERMES);
    return JSON.parse(execFileSync(hermes, ['-O', '-w', join(folder, 'bundle.js')], { encoding: 'utf8' }));
  } finally {
    rmSync(folder, { recursive: true });
  }
};

describe.skipIf(!HERMES)('on a real Hermes VM', () => {
  let onNode;
  let onHermes;

  beforeAll(() => {
    const stdin = { contents: SCRIPT, resolveDir: fileURLToPath(new URL('.', import.meta.url)) };
    const bundle = buildSync({ stdin, bundle: true, write: false, target: 'es2020' }).outputFiles[0].text;
    onNode = runOnNode(bundle);
    onHermes = runOnHermes(bundle);
  }, 300_000);

  it('the same seed gives the same complete timetable as on Node', () => {
    expect(onHermes.possible).toEqual(onNode.possible);
    expect(judge(onHermes.possible.data, onHermes.possible.lessons)).toMatchObject({ broken: [], score: 100 });
  });

  it('an impossible school gets the same timetable and proof', () => {
    expect(onHermes.impossible).toEqual(onNode.impossible);
    expect(onHermes.impossible.report.proofs).toMatchObject([{ kind: 'noRoomOfType' }]);
  });

  it('conflicts, fill and repair are the same', () => {
    const editing = ({ conflicts, fill, repaired }) => ({ conflicts, fill, repaired });
    expect(editing(onHermes)).toEqual(editing(onNode));
    expect(onHermes.conflicts).toMatchObject([{ kind: 'teacherUnavailable' }]);
    expect(onHermes.fill.options).toHaveLength(1);
    expect(onHermes.repaired.moves).not.toEqual([]);
  });
});
