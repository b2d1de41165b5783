import { precheck, provedShortfall, searchProofs } from '../../diagnosis';
import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import { type Board, boardOf } from '../../rules/board';
import { inspect, inspectBoard } from '../../rules/inspect';
import type { Work } from '../../work';
import { applyMoves, type Move } from '../moves';
import type { Effort } from '../search/searchChains';
import { isCommon, landCommonLessons } from './commonCourses';
import { listMoves } from './listMoves';
import { createMender, TACTICS } from './mender';
import { regenerate } from './regenerate';
import { openSite, type Site, siteFrom } from './site';
import { trimDays } from './trimDays';

/** `lessons` is the timetable after `moves`. It has no conflict; `inspect` tells whether it is complete. */
export type Repair = { lessons: readonly Lesson[]; moves: Move[] };

const P = (globalThis as any).P ?? {};
/** For a school of up to `USUAL_HOURS`; a larger one gets more in proportion. */
const STEPS = P.steps ?? { mending: 400_000, settling: 100_000, homecoming: 100_000 };
const USUAL_HOURS = 1000;
const COMMON_SLOTS_TRIED = 3;

const effortFor = ({ school }: Board, steps: number): Effort => ({
  left: steps * Math.max(1, school.requiredHours / USUAL_HOURS),
  sinceYield: 0,
});

function* isProvedImpossible(data: SchoolData): Work<boolean> {
  return precheck(data).length > 0 || provedShortfall(yield* searchProofs(data)).unplacedWithoutGaps > 0;
}

function* mend(site: Site): Work<boolean> {
  const { board, school } = site.bench;
  const mender = createMender(site, effortFor(board, STEPS.mending));
  yield* mender.mend(TACTICS.near);
  if (mender.isComplete()) return true;
  const isHopeless = yield* isProvedImpossible(school.data);
  for (const tactic of isHopeless ? [TACTICS.far] : [TACTICS.far, TACTICS.farthest]) yield* mender.mend(tactic);
  return mender.isComplete();
}

/** Makes the best of a timetable that could not be completed, where a gap costs more than an unplaced lesson. */
function* settle(site: Site): Work<void> {
  const effort = effortFor(site.bench.board, STEPS.settling);
  const mender = createMender(site, effort);
  yield* mender.closeGaps(TACTICS.near);
  yield* mender.closeGaps(TACTICS.far);
  trimDays(site);
  yield* createMender(site, effort).mend(TACTICS.near);
}

function* conclude(site: Site): Work<Repair> {
  const { board } = site.bench;
  yield* createMender(site, effortFor(board, STEPS.homecoming)).bringHome();
  yield;
  const moves = listMoves(site);
  return { lessons: applyMoves(board.lessons, moves), moves };
}

/** A common course that has to move is tried in a few slots, and last of all left to the chains, which may drop it. */
function* repairByChains(board: Board): Work<Repair> {
  const pointsOf = ({ lessons }: Repair): number => inspect(board.school.data, lessons).points;
  let best: Repair | null = null;
  for (let rank = 0; ; rank++) {
    const site = openSite(board);
    yield;
    const isLastTry = rank === COMMON_SLOTS_TRIED || !site.waiting.some((lesson) => isCommon(site.bench, lesson));
    if (!isLastTry) yield* landCommonLessons(site, rank);
    if (yield* mend(site)) return yield* conclude(site);
    yield* settle(site);
    const result = yield* conclude(site);
    yield;
    if (best === null || pointsOf(result) > pointsOf(best)) best = result;
    if (isLastTry) return best;
  }
}

/**
 * Clears every conflict, and then every gap and unplaced lesson that it can, moving as few lessons as it can. Lessons
 * placed by hand stay, unless they are themselves in conflict. The same input always gives the same result.
 */
export function* repair(data: SchoolData, lessons: readonly Lesson[]): Work<Repair> {
  const board = boardOf(data, lessons);
  const { score, conflictsOfLesson } = inspectBoard(board);
  if (score === 100) return { lessons, moves: [] };
  yield;
  const mended = yield* repairByChains(board);
  yield;
  if (inspect(data, mended.lessons).score === 100 || (yield* isProvedImpossible(data))) return mended;
  const kept = lessons.filter(({ manual }, index) => manual && !conflictsOfLesson.has(index));
  const complete = yield* regenerate(data, mended.lessons, kept);
  if (complete) P.regen = (P.regen ?? 0) + 1;
  return complete ? yield* conclude(siteFrom(board, boardOf(data, complete))) : mended;
}
