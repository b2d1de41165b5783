#!/usr/bin/env node
import { CommanderError } from 'commander';

import { EXIT } from './exit';
import { createProgram } from './program';
import { print } from './text';

const fail = (message: string): void => {
  print(process.stderr, [message]);
  process.exitCode = EXIT.failed;
};

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') fail(`Cannot write to the standard output: ${error.message}`);
});

createProgram()
  .parseAsync()
  .catch((error: Error) => {
    // Commander has printed its own message, and also ends this way after --help.
    if (error instanceof CommanderError) process.exitCode = error.exitCode && EXIT.failed;
    else fail(error.message || String(error));
  });
