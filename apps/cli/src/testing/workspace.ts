import { spawn, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base } from 'vitest';

import { BUNDLE_FOLDER } from './bundle';

export const PROGRAM = join(BUNDLE_FOLDER, 'school-timetable.cjs');

const createWorkspace = (folder: string) => {
  const options = { cwd: folder, env: { PATH: process.env.PATH, HOME: folder, TMPDIR: folder } };
  return {
    path: (name: string) => join(folder, name),
    /** Anything but text and bytes is written as JSON. */
    write: (name: string, content: unknown) =>
      writeFileSync(
        join(folder, name),
        typeof content === 'string' || content instanceof Buffer ? content : JSON.stringify(content),
      ),
    read: (name: string) => JSON.parse(readFileSync(join(folder, name), 'utf8')),
    run: (...args: string[]) => spawnSync(process.execPath, [PROGRAM, ...args], { ...options, encoding: 'utf8' }),
    start: (...args: string[]) => spawn(process.execPath, [PROGRAM, ...args], options),
  };
};

/** Gives each test an empty folder, which is also the command's home and temporary folder. */
export const test = base.extend<{ cli: ReturnType<typeof createWorkspace> }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  cli: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'school-timetable-test-'));
    await use(createWorkspace(folder));
    rmSync(folder, { recursive: true, force: true });
  },
});
