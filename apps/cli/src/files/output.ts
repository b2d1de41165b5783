import {
  accessSync,
  constants,
  existsSync,
  mkdtempSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { causeOf } from './systemErrors';

/** timetable.json, or else timetable-2.json and so on: without --out, nothing is ever replaced. */
export const unusedPath = (): string => {
  for (let number = 1; ; number++) {
    const path = number === 1 ? 'timetable.json' : `timetable-${number}.json`;
    if (!existsSync(path)) return path;
  }
};

/** Fails before any work is done. An input is known by its inode, so no link or other spelling gets past. */
export const checkOutput = (path: string, inputs: readonly string[]): void => {
  try {
    const existing = statSync(path, { throwIfNoEntry: false, bigint: true });
    if (path === '') throw new Error('it is no file name');
    if (existing?.isDirectory() || /[/\\]$/.test(path)) throw new Error('it is a folder');
    for (const input of existing?.isFile() ? inputs : []) {
      const { dev, ino } = statSync(input, { bigint: true });
      if (dev === existing?.dev && ino === existing.ino) throw new Error(`that would replace the input ${input}`);
    }
    accessSync(existing ? path : dirname(path), constants.W_OK);
  } catch (error) {
    throw new Error(`Cannot write ${path}: ${causeOf(error)}. Choose another --out.`);
  }
};

/** An earlier file stays whole until the new one is. */
export const replaceFile = (path: string, text: string | Uint8Array): void => {
  const existing = statSync(path, { throwIfNoEntry: false });
  if (!existing?.isFile()) return writeFileSync(path, text);
  const target = realpathSync(path);
  const draft = `${target}.${process.pid}.tmp`;
  try {
    writeFileSync(draft, text, { mode: existing.mode });
    renameSync(draft, target);
  } catch (error) {
    rmSync(draft, { force: true });
    throw error;
  }
};

/** When the write fails, the result is saved elsewhere, and the error says where. */
export const writeOutput = (path: string, text: string): void => {
  try {
    replaceFile(path, text);
  } catch (error) {
    const failure = `Cannot write ${path}: ${causeOf(error)}.`;
    let rescue: string;
    try {
      rescue = join(mkdtempSync(join(tmpdir(), 'school-timetable-')), 'timetable.json');
      writeFileSync(rescue, text);
    } catch {
      process.stdout.write(text);
      rescue = 'the standard output';
    }
    throw new Error(`${failure} The timetable was written to ${rescue} instead.`);
  }
};
