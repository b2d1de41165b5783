import {
  composeReport,
  createGeneration,
  type Draft,
  type GenerationOptions,
  type GenerationProgress,
  type Report,
  type SchoolData,
} from '@school-timetable/timetable';

import type { Pacer } from '../repositories/pacer';
import { runInSlices } from './runInSlices';

/** Drawing takes time from the search, so progress is told only this often. */
const PROGRESS_EVERY_MS = 200;

export const randomSeed = (): number => Math.floor(Math.random() * 2 ** 32);

export type Generated = Draft & { report: Report };

export type GenerationRun = {
  /** Nothing, after `cancel`. */
  result: Promise<Generated | undefined>;
  cancel: () => void;
  /** Ends the search with the best timetable so far. */
  settle: () => void;
};

type Request = Pick<GenerationOptions, 'seed' | 'pinned' | 'from'> & {
  data: SchoolData;
  onProgress: (progress: GenerationProgress) => void;
};

/** Generates in slices. It rests while the app is in the background. */
export const runGeneration = ({ data, onProgress, ...options }: Request, pacer: Pacer): GenerationRun => {
  let order: 'search' | 'settle' | 'cancel' = 'search';
  const isWanted = (): boolean => order !== 'cancel';

  const run = async (): Promise<Generated | undefined> => {
    await pacer.afterPaint();
    const generation = createGeneration(data, { ...options, clock: pacer.foregroundClock });
    let toldAt = -Infinity;
    for (let isDone = false; !isDone;) {
      // A slice is measured by the clock, which stands still in the background.
      await pacer.inForeground();
      if (order !== 'search') break;
      const progress = generation.advance();
      isDone = progress.done;
      if (isDone || pacer.foregroundClock() - toldAt >= PROGRESS_EVERY_MS) {
        toldAt = pacer.foregroundClock();
        onProgress(progress);
      }
      await pacer.nextTurn();
    }
    if (!isWanted()) return undefined;
    const draft = generation.best();
    await pacer.nextTurn();
    const report = await runInSlices(composeReport(data, draft.lessons, draft.bottlenecks), pacer, isWanted);
    await pacer.nextTurn();
    return report && isWanted() ? { ...draft, report } : undefined;
  };

  return {
    result: run(),
    cancel: () => {
      order = 'cancel';
    },
    settle: () => {
      if (order === 'search') order = 'settle';
    },
  };
};
