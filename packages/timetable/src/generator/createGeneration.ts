import type { SchoolData } from '../entities/records';
import { numberSchool } from '../numbering/numberSchool';
import { filled } from '../numbering/slots';
import { createRandom } from '../random';
import { finish, type Work } from '../work';
import { LESSON_WORTH } from './dayWorth';
import {
  type Bottleneck,
  type Draft,
  type Generation,
  type GenerationOptions,
  type GenerationProgress,
  TIME_LIMIT_MS,
} from './generation';
import { type Layout, recordOfHolder } from './layout';
import { lessonsOf } from './lessonsOf';
import { runPasses } from './passes';
import { lessonCountOf } from './plan';
import { keepIfBetter, type Run } from './run';
import { measureWorkload } from './workload';

/** Leaves room for the piece of work that is under way, so that a slice ends within 12 ms. */
const SLICE_MS = 6;
/** The last part of the time limit, in which the clock hurries the search. */
const HURRIED_SHARE = 0.2;
const BOTTLENECKS_NAMED = 5;

const findBottlenecks = (layout: Layout, evictions: number[]): Bottleneck[] =>
  evictions
    .map((count, holder) => ({ ...recordOfHolder(layout, holder), evictions: count }))
    .filter((bottleneck) => bottleneck.evictions > 0)
    .sort((a, b) => b.evictions - a.evictions || (a.id < b.id ? -1 : 1))
    .slice(0, BOTTLENECKS_NAMED);

export const createGeneration = (data: SchoolData, options: GenerationOptions): Generation => {
  const { seed, clock, pinned = [], limitMs = TIME_LIMIT_MS, stopAtFirst = false } = options;
  const required = data.requirements.reduce((hours, { weeklyHours }) => hours + weeklyHours, 0);
  let progress: GenerationProgress = { pass: 1, fraction: 0, placed: 0, required, done: false };
  let run: Run | undefined;
  let start: number | undefined;
  let elapsed = 0;

  function* search(): Work<void> {
    const school = numberSchool(data);
    yield;
    run = {
      school,
      workload: measureWorkload(school, pinned),
      random: createRandom(seed),
      evictions: filled(data.classes.length + data.teachers.length + data.rooms.length, 0),
      hurry: () => 1 + (elapsed / limitMs - 1) / HURRIED_SHARE,
      report: (pass, fraction, placed) => {
        progress = {
          pass: pass > progress.pass ? pass : progress.pass,
          fraction: Math.min(1, Math.max(fraction, progress.fraction, elapsed / limitMs)),
          placed,
          required,
          done: false,
        };
      },
      current: null,
      best: null,
    };
    yield;
    yield* runPasses(run, stopAtFirst);
  }
  const work = search();

  const bestSoFar = (): Run['best'] => {
    const kept = { best: run?.best ?? null };
    if (run?.current) finish(keepIfBetter(kept, run.current));
    return kept.best;
  };

  const advance = (): GenerationProgress => {
    const sliceStart = clock();
    start ??= sliceStart;
    for (let now = sliceStart; !progress.done && now - sliceStart < SLICE_MS; now = clock()) {
      elapsed = now - start;
      if (elapsed < limitMs && !work.next().done) continue;
      const kept = bestSoFar();
      progress = { pass: 3, fraction: 1, placed: kept ? lessonCountOf(kept.plan) : 0, required, done: true };
    }
    return progress;
  };

  const best = (): Draft => {
    const kept = bestSoFar();
    if (!kept) {
      const workload = measureWorkload(numberSchool(data), pinned);
      return { lessons: workload.pinned.map((lesson) => lesson.pinned!), bottlenecks: [] };
    }
    const isComplete = kept.worth === LESSON_WORTH * required;
    return {
      lessons: lessonsOf(kept.plan),
      bottlenecks: isComplete ? [] : findBottlenecks(kept.plan.layout, run!.evictions),
    };
  };

  return { advance, best };
};

/** Runs a generation to its end, for callers that have no screen to keep alive. */
export const generate = (data: SchoolData, options: GenerationOptions): Draft => {
  const generation = createGeneration(data, options);
  while (!generation.advance().done);
  return generation.best();
};
