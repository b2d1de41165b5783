import {
  type Bottleneck,
  createGeneration,
  createReport,
  type GenerationProgress,
  type Lesson,
  precheck,
  type SchoolData,
} from '@school-timetable/timetable';
import { createWording } from '@school-timetable/wording';

import { drive } from '../drive';
import { EXIT } from '../exit';
import { checkOutput, unusedPath, writeOutput } from '../files/output';
import { formatResult } from '../files/resultFile';
import { readSchool } from '../files/schoolFile';
import { inWords, reportData } from '../reportData';
import { summarise } from '../summary';
import { bulleted, print } from '../text';

export type GenerateOptions = { out?: string; seed: number; seconds: number; first?: boolean; from?: string };

/** `notes` follow the summary. */
type Outcome = { lessons: readonly Lesson[]; bottlenecks?: Bottleneck[]; notes: string[] };

const STANDARD_OUTPUT = '-';
const MOST_LISTED = 10;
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
  return { ...generation.best(), notes: wasStopped ? ['', 'Stopped early, with the best timetable so far.'] : [] };
};

export const runGenerate = async (schoolPath: string, options: GenerateOptions): Promise<void> => {
  const data = await readSchool(schoolPath);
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
  const { out = unusedPath(), from, seed } = options;
  if (out !== STANDARD_OUTPUT) checkOutput(out, from === undefined ? [schoolPath] : [schoolPath, from]);

  const start = clock();
  const { lessons, bottlenecks, notes } = await generateAfresh(data, options);
  const report = createReport(data, lessons, bottlenecks);
  const words = createWording('en', data, lessons);
  const text = formatResult({ seed, score: report.score, report: reportData(report, words), lessons });
  const summary = [...summarise(report, words, MOST_LISTED), ...notes];

  if (out === STANDARD_OUTPUT) {
    process.stdout.write(text);
    print(process.stderr, summary);
  } else {
    writeOutput(out, text);
    print(process.stdout, [`Wrote ${out} in ${((clock() - start) / 1000).toFixed(2)} s.`, ...summary]);
  }
};
