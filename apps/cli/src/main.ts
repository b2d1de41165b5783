#!/usr/bin/env node
import { CommanderError } from 'commander';

import { EXIT } from './exit';
import { createProgram } from './program';
import { print } from './text';

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') return;
  print(process.stderr, [`Cannot write to the standard output: ${error.message}`]);
  process.exitCode = EXIT.failed;
});

try {
  await createProgram().parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exitCode = error.exitCode && EXIT.failed;
  else {
    print(process.stderr, [(error as Error).message || String(error)]);
    process.exitCode = EXIT.failed;
  }
}
