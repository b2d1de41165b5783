import { TIME_LIMIT_MS } from '@school-timetable/timetable';
import { Command, Option } from 'commander';

import { runCheck } from './commands/check';
import { describeExport } from './commands/export';
import { runGenerate } from './commands/generate';
import { describeImport } from './commands/import';
import { runServe } from './commands/serve';
import { MAX_FILE_MEGABYTES } from './files/readJson';
import { MAX_CLASSES } from './files/schoolFile';
import { seconds, wholeNumber } from './options';

/** The package's version, which the bundler fills in. */
declare const VERSION: string;

const SCHOOL_FILE = 'a JSON file with school, classes, teachers, subjects, rooms and requirements';

const GENERATE_NOTES = `
Example:
  school-timetable generate examples/small-school.json --out timetable.json

Ctrl+C stops early and keeps the best timetable so far.
A school file may have up to ${MAX_CLASSES} classes and ${MAX_FILE_MEGABYTES} MB.
Exit status: 0 when a timetable was written, complete or not; 1 when the
pre-check blocks generation; 2 for a bad file or option.`;

const CHECK_NOTES = `
Gaps and unplaced lessons are listed, but are not conflicts.
Exit status: 0 with no conflict; 1 with any; 2 for a bad file or option.`;

export const createProgram = (): Command => {
  const program = new Command('school-timetable')
    .description('Builds a whole school timetable, with no clash and no empty hour.')
    .version(VERSION)
    .showHelpAfterError('Add --help to see how it is used.')
    .exitOverride();

  program
    .command('generate')
    .summary('make a timetable, or repair one')
    .description('Makes a timetable for a school, or repairs one after the school has changed.')
    .argument('<school>', SCHOOL_FILE)
    .option(
      '-o, --out <file>',
      'where to write the result, or - for the standard output (default: a new timetable.json)',
    )
    .option('--seed <number>', 'the same seed gives the same timetable', wholeNumber(0, 2 ** 32 - 1), 1)
    .option('--seconds <number>', 'be done within this long, report included', seconds, TIME_LIMIT_MS / 1000)
    .option('--first', 'stop at the first timetable with every lesson and no class gap')
    .option('--from <result>', 'instead, repair this result, moving as few lessons as possible')
    .option('--improve', 'with --from: make that result more comfortable, around its pins')
    .addHelpText('after', GENERATE_NOTES)
    .action(runGenerate);

  program
    .command('check')
    .summary("list a timetable's conflicts")
    .description('Lists the conflicts of a timetable, however it was made.')
    .argument('<school>', SCHOOL_FILE)
    .argument('<result>', 'a JSON file with lessons: [{ requirementId, day, period, length, roomId }]')
    .option('--json', 'print data instead of words')
    .addHelpText('after', CHECK_NOTES)
    .action(runCheck);

  describeImport(program.command('import'));
  describeExport(program.command('export'));

  program
    .command('serve')
    .summary('run the server and the web app')
    .description('Runs the server, with the web app at its address.')
    .option('--local', 'for this computer alone: sign-in links are printed, and Pro needs no store')
    .addOption(
      new Option('--port <number>', '0 takes any free port')
        .env('PORT')
        .argParser(wholeNumber(0, 65_535))
        .default(3000),
    )
    .option(
      '--data <folder>',
      'where the database is kept, unless DATABASE_URL is set (default: in ~/.school-timetable)',
    )
    .action(runServe);

  return program;
};
