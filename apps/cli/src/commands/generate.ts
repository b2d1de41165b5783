import {
  type Bottleneck,
  changesBetween,
  createGeneration,
  createReport,
  findGapsToAllow,
  finish,
  type GenerationProgress,
  type Lesson,
  precheck,
  type Repair,
  repair,
  type SchoolData,
} from '@school-timetable/timetable';
import { createWording } from '@school-timetable/wording';

import { drive } from '../drive';
import { EXIT } from '../exit';
import { checkOutput, unusedPath, writeOutput } from '../files/output';
import { formatResult, readLessons } from '../files/resultFile';
import { readSchool } from '../files/schoolFile';
import { inWords, reportData, wordReport } from '../reportData';
import { summarise } from '../summary';
import { bulleted, print } from '../text';

export type GenerateOptions = {
  out?: string;
  seed: number;
  seconds: number;
  first?: boolean;
  from?: string;
  improve?: boolean;
};

type Outcome = { lessons: readonly Lesson[]; bottlenecks?: Bottleneck[]; wasStopped: boolean };

/** `fields` go into the result file, and `lines` follow the summary. */
type Note = { fields: object; lines: string[] };

const STANDARD_OUTPUT = '-';
const MOST_LISTED = 10;
const MOVES_LISTED = 100;
const STOPPED_EARLY = ['', 'Stopped early, with the best timetable so far.'];
const TRY_ANOTHER_SEED = ['', 'To generate again, give another --seed: the same one gives the same timetable.'];

/** The report on a very incomplete timetable takes up to this many times as long as reading its school did. */
const REPORT_PER_READING = 7;

const clock = (): number => performance.now();

const search = async (
  data: SchoolData,
  options: GenerateOptions,
  limitMs: number,
  from?: Lesson[],
): Promise<Outcome> => {
  const generation = createGeneration(data, { seed: options.seed, clock, limitMs, stopAtFirst: options.first, from });
  let progress: GenerationProgress;
  const wasStopped = await drive(
    () => (progress = generation.advance()).done,
    () => {
      const { pass, fraction, placed, required } = progress;
      return `Pass ${pass}/3, ${Math.floor(fraction * 100)}%: ${placed} of ${required} lessons placed`;
    },
  );
  return { ...generation.best(), wasStopped };
};

const mend = async (data: SchoolData, earlier: Lesson[], limitMs: number): Promise<Outcome> => {
  const start = clock();
  let wasInterrupted = false;
  const usedShare = (): number => (wasInterrupted ? 1 : Math.min(1, (clock() - start) / limitMs));
  const work = repair(data, earlier, usedShare);
  let step: IteratorResult<void, Repair> | undefined;
  wasInterrupted = await drive(
    () => (step = work.next()).done === true,
    () => 'Repairing…',
  );
  const { lessons } = step?.done ? step.value : finish(work);
  return { lessons, wasStopped: usedShare() === 1 };
};

const noteChanges = (data: SchoolData, earlier: Lesson[], lessons: readonly Lesson[], listsMoves: boolean): Note => {
  const { moves, ...changed } = changesBetween(data, earlier, lessons);
  const words = createWording('en', data, earlier);
  const listed = listsMoves ? bulleted(words.moves(moves.slice(0, MOVES_LISTED)), inWords) : [];
  if (listsMoves && moves.length > MOVES_LISTED) listed.push(`  … and ${moves.length - MOVES_LISTED} more`);
  const sheets = moves.length > 0 ? [words.changed(changed)] : [];
  return { fields: { moves, changed }, lines: ['', words.repair({ moves }), ...listed, ...sheets] };
};

/** Looks until the deadline. */
const noteGapsToAllow = (data: SchoolData, deadline: number): Note[] => {
  const work = findGapsToAllow(data);
  while (clock() < deadline) {
    const { done, value: gapsToAllow } = work.next();
    if (!done) continue;
    if (gapsToAllow.length === 0) break;
    return [{ fields: { gapsToAllow }, lines: ['', createWording('en', data).gapsToAllow(gapsToAllow).text] }];
  }
  return [];
};

export const runGenerate = async (schoolPath: string, options: GenerateOptions): Promise<void> => {
  const { out = unusedPath(), from, improve, seed, seconds } = options;
  if (improve && from === undefined) throw new Error('--improve needs a timetable to start from. Give it with --from.');
  const start = clock();
  const data = readSchool(schoolPath);
  const blockers = precheck(data);
  if (blockers.length > 0) {
    const { blocker } = createWording('en', data);
    print(process.stderr, [
      `No timetable can be made from ${schoolPath}:`,
      ...bulleted(blockers.map(blocker), inWords),
    ]);
    process.exitCode = EXIT.faulty;
    return;
  }
  if (out !== STANDARD_OUTPUT) checkOutput(out, from === undefined ? [schoolPath] : [schoolPath, from]);
  const earlier = from === undefined ? undefined : readLessons(from, data);

  const readingMs = clock() - start;
  const leftMs = Math.max(1, seconds * 1000 - readingMs);
  const limitMs = Math.max(leftMs / 3, leftMs - REPORT_PER_READING * readingMs);
  const isRepair = earlier !== undefined && !improve;
  const outcome = await (isRepair ? mend(data, earlier, limitMs) : search(data, options, limitMs, earlier));
  const { lessons, bottlenecks, wasStopped } = outcome;
  const report = createReport(data, lessons, bottlenecks);
  const notes = [
    ...(earlier ? [noteChanges(data, earlier, lessons, isRepair)] : []),
    ...(report.proofs.length > 0 && !wasStopped ? noteGapsToAllow(data, start + readingMs + limitMs) : []),
  ];

  const worded = wordReport(report, createWording('en', data, lessons));
  const fields = Object.assign(isRepair ? {} : { seed }, ...notes.map((note) => note.fields));
  const text = formatResult({ score: report.score, report: reportData(report, worded), ...fields, lessons });
  const isWorthRetrying = [...report.unplaced, ...report.classGaps].some(({ reason }) => reason.kind === 'notFound');
  const summary = [
    ...summarise(report, worded, MOST_LISTED),
    ...notes.flatMap(({ lines }) => lines),
    ...(wasStopped ? STOPPED_EARLY : isWorthRetrying ? TRY_ANOTHER_SEED : []),
  ];

  if (out === STANDARD_OUTPUT) {
    process.stdout.write(text);
    print(process.stderr, summary);
  } else {
    writeOutput(out, text);
    print(process.stdout, [`Wrote ${out} in ${((clock() - start) / 1000).toFixed(2)} s.`, ...summary]);
  }
};
