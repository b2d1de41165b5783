import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import { boardOf } from '../../numbering/formerRules/board';
import { inspectBoard } from '../../numbering/formerRules/inspect';
import type { Work } from '../../work';
import { applyMoves, type Move } from '../moves';
import { repairByChains } from './byChains';
import { effortFor, inspectInSlices, isProvedImpossible, type Job } from './job';
import { listMoves } from './listMoves';
import { createMender } from './mender';
import { regenerate } from './regenerate';
import { type Site, siteFrom } from './site';

/** `lessons` is the timetable after `moves`. It has no conflict; `inspect` tells whether it is complete. */
export type Repair = { lessons: readonly Lesson[]; moves: Move[] };

const HOMECOMING_STEPS = 100_000;

/** The generator moves many lessons, which is worth it only to complete the timetable or to be rid of its gaps. */
function* repairByGenerator(job: Job, unfinished: readonly Lesson[]): Work<Site | null> {
  const { board } = job;
  const { score, classGaps } = yield* inspectInSlices(job, unfinished);
  const isHopeless = yield* isProvedImpossible(job);
  if (isHopeless && classGaps.length === 0) return null;
  const { conflictsOfLesson } = inspectBoard(board);
  const better = yield* regenerate(job, unfinished, {
    kept: board.lessons.filter(({ manual }, index) => manual && !conflictsOfLesson.has(index)),
    leastScore: classGaps.length > 0 ? score + 1 : 100,
    isHopeless,
  });
  return better && (yield* siteFrom(board, boardOf(board.school.data, better)));
}

/**
 * Clears every conflict, and then every gap and unplaced lesson that it can, moving as few lessons as it can. Lessons
 * placed by hand stay, unless they are themselves in conflict. The same input always gives the same result, unless
 * `shouldStop` ends the search early: the result is then the best so far, and still has no conflict.
 */
export function* repair(data: SchoolData, lessons: readonly Lesson[], shouldStop = (): boolean => false): Work<Repair> {
  const job = { board: boardOf(data, lessons), shouldStop };
  if ((yield* inspectInSlices(job, lessons)).score === 100) return { lessons, moves: [] };
  const { site: mended, unfinished } = yield* repairByChains(job);
  const site = (unfinished && (yield* repairByGenerator(job, unfinished))) ?? mended;
  yield;
  yield* createMender(site, effortFor(job, HOMECOMING_STEPS), shouldStop).bringHome();
  const moves = yield* listMoves(site);
  return { lessons: applyMoves(lessons, moves), moves };
}
