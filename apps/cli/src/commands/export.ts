import { inspect } from '@school-timetable/timetable';
import type { WordingLanguage } from '@school-timetable/wording';
import { type Command, Option } from 'commander';

import { checkOutput, replaceFile } from '../files/output';
import { readLessons } from '../files/resultFile';
import { readSchool } from '../files/schoolFile';
import { causeOf } from '../files/systemErrors';
import { print } from '../text';

type Options = { out: string; language: WordingLanguage };

const NOTES = `
Example:
  school-timetable export school.json timetable.json --out timetable.xlsx

A timetable with conflicts or missing lessons is written too, with a warning.
Exit status: 0 when the file was written; 2 for a bad file or option.`;

const runExport = async (schoolPath: string, resultPath: string, { out, language }: Options): Promise<void> => {
  if (!/\.xlsx$/i.test(out))
    throw new Error(`--out must name an .xlsx file, and ${out} is not one. The app makes PDFs.`);
  const data = readSchool(schoolPath);
  const lessons = readLessons(resultPath, data);
  checkOutput(out, [schoolPath, resultPath]);
  const { timetableWorkbook } = await import('@school-timetable/exchange');
  const bytes = await timetableWorkbook({ data, lessons, language });
  try {
    replaceFile(out, bytes);
  } catch (error) {
    throw new Error(`Cannot write ${out}: ${causeOf(error)}.`);
  }

  const { conflicts, missing } = inspect(data, lessons);
  if (conflicts.length + missing > 0) {
    print(process.stderr, [
      `Warning: conflicts: ${conflicts.length}, hours not placed: ${missing}. "check" lists them.`,
    ]);
  }
  print(process.stdout, [`Wrote ${out}.`]);
};

export const describeExport = (command: Command): Command =>
  command
    .summary('write a timetable as a spreadsheet')
    .description("Writes the whole school's grids, and a list of its lessons, as an .xlsx file.")
    .argument('<school>', 'a school file')
    .argument('<result>', 'its timetable, as generate writes it')
    .requiredOption('-o, --out <file>', 'the .xlsx file to write')
    .addOption(new Option('--language <code>', 'of the headings').choices(['en', 'fr']).default('en'))
    .addHelpText('after', NOTES)
    .action(runExport);
