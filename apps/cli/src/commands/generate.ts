import {
  type Bottleneck,
  createGeneration,
  createReport,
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
import { inWords, reportData } from '../reportData';
import { summarise } from '../summary';
import { bulleted, print } from '../text';

export type GenerateOptions = { out?: string; seed: number; seconds: number; first?: boolean; from?: string };

/** `origin` goes into the result file, and `notes` follow the summary. */
type Outcome = { lessons: readonly Lesson[]; bottlenecks?: Bottleneck[]; origin: object; notes: string[] };

const STANDARD_OUTPUT = '-';
const MOST_LISTED = 10;
const STOPPED_EARLY = ['', 'Stopped early, with the best timetable so far.'];
const TRY_ANOTHER_SEED = ['', 'To generate again, give another --seed: the same one gives the same timetable.'];
const clock = (): number => performance.now();

const generateAfresh = async (data: SchoolData, { seed, seconds, first }: GenerateOptions): Promise<Outcome> => {
  const generation = createGeneration(data, { seed, clock, limitMs: seconds * 1000, stopAtFirst: first });
  let progress: GenerationProgress;
  const wasStopped = await drive(
    () => (progress = generation.advance()).done,
    () => {
      const { pass, fraction, placed, required } = progress;
      return `Pass ${pass}/3, ${Math.floor(fraction * 100)}%: ${placed} of ${required} lessons placed`;
    },
  );
  const notes = wasStopped ? STOPPED_EARLY : [];
  return { ...generation.best(), origin: { seed }, notes };
};

const repairEarlier = async (data: SchoolData, path: string, seconds: number): Promise<Outcome> => {
  const earlier = readLessons(path, data);
  const deadline = clock() + seconds * 1000;
  let isStopped = false;
  const work = repair(data, earlier, () =>
    (isStopped ||= clock() > deadline) ? 1 : 1 - (deadline - clock()) / (seconds * 1000),
  );
  let step: IteratorResult<void, Repair> | undefined;
  const wasInterrupted = await drive(
    () => (step = work.next()).done === true,
    () => 'Repairing…',
  );
  isStopped ||= wasInterrupted;
  const repaired = step?.done ? step.value : finish(work);
  const { lessons, moves } = repaired;
  const words = createWording('en', data, earlier);
  const notes = ['', words.repair(repaired), ...bulleted(moves.map(words.move), inWords)];
  return { lessons, origin: { moves }, notes: isStopped ? [...notes, ...STOPPED_EARLY] : notes };
};

export const runGenerate = async (schoolPath: string, options: GenerateOptions): Promise<void> => {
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
  const { out = unusedPath(), from } = options;
  if (out !== STANDARD_OUTPUT) checkOutput(out, from === undefined ? [schoolPath] : [schoolPath, from]);

  const start = clock();
  const outcome = from === undefined ? generateAfresh(data, options) : repairEarlier(data, from, options.seconds);
  const { lessons, bottlenecks, origin, notes } = await outcome;
  const report = createReport(data, lessons, bottlenecks);
  const words = createWording('en', data, lessons);
  const text = formatResult({ score: report.score, report: reportData(report, words), ...origin, lessons });
  const isWorthRetrying = [...report.unplaced, ...report.classGaps].some(({ reason }) => reason.kind === 'notFound');
  const summary = [...summarise(report, words, MOST_LISTED), ...notes, ...(isWorthRetrying ? TRY_ANOTHER_SEED : [])];

  if (out === STANDARD_OUTPUT) {
    process.stdout.write(text);
    print(process.stderr, summary);
  } else {
    writeOutput(out, text);
    print(process.stdout, [`Wrote ${out} in ${((clock() - start) / 1000).toFixed(2)} s.`, ...summary]);
  }
};
