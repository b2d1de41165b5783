import type { SchoolData } from '../entities/records';
import { recordOfHolder } from '../numbering/holders';
import { type NumberedSchool, numberSchool } from '../numbering/numberSchool';
import { filled } from '../numbering/slots';
import { createRandom } from '../random';
import { finish, type Work } from '../work';
import { LESSON_WORTH } from './dayWorth';
import type { Bottleneck, Draft, GenerationOptions, GenerationProgress } from './generation';
import { lessonsOf } from './lessonsOf';
import { runPasses } from './passes';
import { lessonCountOf } from './plan';
import { keepIfBetter, type Run } from './run';
import { measureWorkload } from './workload';

/** The part of the caller's allowance in which the search is hurried. It ends early enough for the last steps to run. */
const HURRY = { from: 0.8, to: 0.98 };
const BOTTLENECKS_NAMED = 5;

export type SearchOptions = Omit<GenerationOptions, 'clock' | 'limitMs'> & {
  /** How much of the caller's allowance is gone, from 0 to 1. */
  usedShare: () => number;
};

/** A generation without its clock: the caller drives `work`, and may drop it at any point. */
export type Search = {
  work: Work<void>;
  progress: () => GenerationProgress;
  /** The progress of a search that ends here. */
  outcome: () => GenerationProgress;
  best: () => Draft;
};

const findBottlenecks = (school: NumberedSchool, evictions: number[]): Bottleneck[] =>
  evictions
    .map((count, holder) => ({ ...recordOfHolder(school, holder), evictions: count }))
    .filter((bottleneck) => bottleneck.evictions > 0)
    .sort((a, b) => b.evictions - a.evictions || (a.id < b.id ? -1 : 1))
    .slice(0, BOTTLENECKS_NAMED);

export const createSearch = (data: SchoolData, options: SearchOptions): Search => {
  const { seed, usedShare, pinned = [], stopAtFirst = false } = options;
  const required = data.requirements.reduce((hours, { weeklyHours }) => hours + weeklyHours, 0);
  let progress: GenerationProgress = { pass: 1, fraction: 0, placed: 0, required, done: false };
  let run: Run | undefined;

  const report: Run['report'] = (pass, fraction, placed) => {
    progress = {
      pass: pass > progress.pass ? pass : progress.pass,
      fraction: Math.min(1, Math.max(fraction, progress.fraction, usedShare())),
      placed,
      required,
      done: false,
    };
  };

  function* work(): Work<void> {
    const school = numberSchool(data);
    yield;
    run = {
      school,
      workload: measureWorkload(school, pinned),
      random: createRandom(seed),
      evictions: filled(data.classes.length + data.teachers.length + data.rooms.length, 0),
      hurry: () => (usedShare() - HURRY.from) / (HURRY.to - HURRY.from),
      report,
      current: null,
      best: null,
    };
    yield;
    yield* runPasses(run, stopAtFirst);
  }

  const bestPlan = (): Run['best'] => {
    const kept = { best: run?.best ?? null };
    if (run?.current) finish(keepIfBetter(kept, run.current));
    return kept.best;
  };

  const best = (): Draft => {
    const kept = bestPlan();
    if (!kept) {
      const workload = measureWorkload(numberSchool(data), pinned);
      return { lessons: workload.pinned.map((lesson) => lesson.pinned!), bottlenecks: [] };
    }
    const isComplete = kept.worth === LESSON_WORTH * required;
    return {
      lessons: lessonsOf(kept.plan),
      bottlenecks: isComplete ? [] : findBottlenecks(run!.school, run!.evictions),
    };
  };

  const outcome = (): GenerationProgress => {
    const kept = bestPlan();
    return { pass: 3, fraction: 1, placed: kept ? lessonCountOf(kept.plan) : 0, required, done: true };
  };

  return { work: work(), progress: () => progress, outcome, best };
};
