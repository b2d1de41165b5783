import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { runInNewContext } from 'node:vm';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const require = createRequire(import.meta.url);

const BINARIES: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const BINARY = BINARIES[`${process.platform} ${process.arch}`];

export const hasHermes = BINARY !== undefined;

const bundle = (contents: string, resolveDir: string): string =>
  buildSync({ stdin: { contents, resolveDir }, bundle: true, write: false, target: 'es2020' }).outputFiles[0]!.text;

/** Runs a module, whose imports start from `folder`, with no globals but the language's. It must `print` JSON once. */
export const runOnNode = (script: string, folder: string): Promise<unknown> =>
  new Promise((resolve) => {
    runInNewContext(bundle(script, folder), { print: (text: string) => resolve(JSON.parse(text)) });
  });

/** The same on Hermes. The code first goes through React Native's Babel preset, as it does for a phone. */
export const runOnHermes = (script: string, folder: string): unknown => {
  const { code } = transformSync(bundle(script, folder), {
    filename: 'bundle.js',
    configFile: false,
    babelrc: false,
    compact: true,
    presets: [[require.resolve('@react-native/babel-preset'), { enableBabelRuntime: false, dev: false }]],
  })!;
  const scratch = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const path = join(scratch, 'bundle.js');
    writeFileSync(path, code!);
    const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), BINARY!);
    return JSON.parse(execFileSync(hermes, ['-O', '-w', path], { encoding: 'utf8', maxBuffer: Infinity }));
  } finally {
    rmSync(scratch, { recursive: true });
  }
};
