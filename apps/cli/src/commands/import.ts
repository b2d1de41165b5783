import { existsSync } from 'node:fs';
import { parse } from 'node:path';

import type * as Exchange from '@school-timetable/exchange';
import { finish, LIST_OF, LONGEST_NAME, nameKey, type RecordType } from '@school-timetable/timetable';
import type { Command } from 'commander';

import { checkOutput, writeOutput } from '../files/output';
import { readFile } from '../files/readJson';
import { bulleted, print } from '../text';

type Options = { out?: string; into?: string; sheet?: string; columns?: string };

const MOST_LISTED = 100;
const LEFT_OUT = '-';

const NOTES = `
Examples:
  school-timetable import allocation.xlsx --out school.json
  school-timetable import changes.csv --into school.json --out school.json

Without --out, it only says what it would do.
Exit status: 0 when the file can be imported; 2 for a bad file or option.`;

const refusal = (exchange: typeof Exchange, path: string, faults: readonly Exchange.Remark[]): Error => {
  const listed = bulleted(faults, (fault) => exchange.describeRemark('en', fault), MOST_LISTED);
  const hint = faults.some(exchange.isAboutColumns) ? ['--columns says what each column holds.'] : [];
  return new Error([`${path} cannot be imported:`, ...listed, ...hint].join('\n'));
};

const layoutOf = (
  exchange: typeof Exchange,
  source: Exchange.Source,
  { sheet, columns }: Options,
): Exchange.Layout | undefined => {
  if (source.kind === 'refused' || (sheet === undefined && columns === undefined)) return undefined;
  if (source.kind !== 'sheets') throw new Error('--sheet and --columns are only for a spreadsheet.');
  const names = source.sheets.map(({ name }) => name ?? '');
  const place = sheet === undefined ? null : names.findIndex((name) => nameKey(name) === nameKey(sheet));
  if (place === -1)
    throw new Error(`No sheet is named ${sheet}. The file has: ${names.join(', ') || 'no named sheet'}.`);
  const layout = place === null ? exchange.guessLayout(source.sheets) : exchange.layoutOfSheet(source.sheets, place);
  if (columns === undefined) return layout;

  const roles = columns.split(',').map((typed) => {
    const word = typed.trim().toLowerCase() || LEFT_OUT;
    const role = exchange.COLUMN_ROLES.find((each) => each === word);
    if (role || word === LEFT_OUT) return role ?? null;
    throw new Error(`--columns takes ${exchange.COLUMN_ROLES.join(', ')} or ${LEFT_OUT}, not ${typed}.`);
  });
  return { ...layout, roles: layout.roles.map((_, column) => roles[column] ?? null) };
};

/** class-1, class-2 and so on, past those that the school has. */
const countingIds = (school?: Exchange.Backup): Exchange.NewId => {
  const lists = school ? [...Object.values(LIST_OF).map((list) => school.data[list]), school.versions] : [];
  const taken = new Set(lists.flatMap((records) => records.map(({ id }) => id)));
  for (const { lessons } of school?.versions ?? []) for (const { requirementId } of lessons) taken.add(requirementId);
  const counts = new Map<string, number>();
  return (type) => {
    let count = counts.get(type) ?? 0;
    while (taken.has(`${type}-${++count}`));
    counts.set(type, count);
    return `${type}-${count}`;
  };
};

const TITLES = { class: 'Classes', teacher: 'Teachers', subject: 'Subjects', room: 'Rooms', requirement: 'Courses' };

const summarise = (exchange: typeof Exchange, outcome: Exchange.Outcome, isChosen: boolean): string[] => {
  const counts = (Object.keys(TITLES) as RecordType[]).flatMap((type) => {
    const { length } = outcome.changes[type];
    const changed = outcome.changes[type].filter(({ before }) => before).length;
    return length > 0 ? `${TITLES[type]}: ${length - changed} added${changed > 0 ? `, ${changed} changed` : ''}` : [];
  });
  const week = outcome.school && exchange.describeWeek('en', outcome.school);
  const lines = [
    ...(week ? [isChosen ? `Chose a week for these hours: ${week}.` : `Week: ${week}.`] : []),
    ...counts,
    ...(outcome.newVersions.length > 0 ? [`Versions: ${outcome.newVersions.length} added`] : []),
  ];
  return lines.length > 0 ? lines : ['The school has all of it already.'];
};

const titled = (title: string, lines: readonly string[]): string[] =>
  lines.length > 0 ? [title, ...bulleted(lines, String)] : [];

const runImport = async (path: string, options: Options): Promise<void> => {
  const { out, into } = options;
  const bytes = readFile(path);
  const isToFile = out !== undefined && out !== '-';
  if (isToFile) checkOutput(out, [path]);
  const exchange = await import('@school-timetable/exchange');

  const target = into === undefined ? undefined : finish(exchange.readSource(readFile(into)));
  if (target?.kind === 'refused') throw refusal(exchange, into!, target.faults);
  const school = target?.kind === 'school' ? target.backup : undefined;
  if (target && !school) throw new Error(`--into takes a school file, and ${into} is not one.`);

  const source = finish(exchange.readSource(bytes));
  const keepsIds = !school && source.kind === 'school' && source.backup;
  const { faults, notes, outcome } = finish(
    exchange.planImport(source, {
      into: school ?? { name: parse(path).name.trim().slice(0, LONGEST_NAME.school) || 'School' },
      layout: layoutOf(exchange, source, options),
      newId: keepsIds ? (_, inFile) => inFile : countingIds(school),
    }),
  );
  if (!outcome || faults.length > 0) throw refusal(exchange, path, faults);

  const isReplacing = isToFile && existsSync(out);
  const file = Buffer.from(exchange.writeBackup(outcome.result)).toString();
  if (isToFile) writeOutput(out, file);
  else if (out) process.stdout.write(file);
  print(out === '-' ? process.stderr : process.stdout, [
    ...summarise(exchange, outcome, source.kind === 'sheets'),
    ...titled(
      'Notes:',
      notes.map((note) => exchange.describeRemark('en', note)),
    ),
    ...titled('To put right before generating:', exchange.describeBlockers('en', outcome, MOST_LISTED)),
    ...(isToFile
      ? [`${isReplacing ? 'Replaced' : 'Wrote'} ${out}.`]
      : out
        ? []
        : ['Nothing was written. Add --out SCHOOL.json.']),
  ]);
};

export const describeImport = (command: Command): Command =>
  command
    .summary('make a school file from a spreadsheet or a FET file')
    .description('Makes a school file from a spreadsheet, a FET file or a backup, or adds them to one.')
    .argument('<file>', 'an .xlsx, .csv, .tsv, .fet or backup file')
    .option('-o, --out <file>', 'where to write the school, or - for the standard output')
    .option('--into <school>', 'start from this school file; what it has already is not added twice')
    .option('--sheet <name>', 'the sheet of a workbook to read (default: the first with courses)')
    .option('--columns <list>', 'what each column holds, such as teacher,class,-,subject,hours')
    .addHelpText('after', NOTES)
    .action(runImport);
