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

/** For a school of up to `USUAL_HOURS`; a larger one gets more in proportion. */
const STEPS = { mending: 250_000, settling: 60_000, homecoming: 100_000 };
const USUAL_HOURS = 1000;
/** Most searches end well before their limit. */
const USUAL_SHARE_OF_STEPS = 0.25;
const COMMON_SLOTS_TRIED = 3;

const effortFor = ({ school }: Board, steps: number): Effort => ({
  left: steps * Math.max(1, school.requiredHours / USUAL_HOURS),
  sinceYield: 0,
});

function* isProvedImpossible(data: SchoolData): Work<boolean> {
  return precheck(data).length > 0 || provedShortfall(yield* searchProofs(data)).unplacedWithoutGaps > 0;
}

/** Says whether the timetable is complete now. */
function* mend(site: Site): Work<boolean> {
  const { board, school } = site.bench;
  const effort = effortFor(board, STEPS.mending);
  const mender = createMender(site, effort);
  yield* mender.mend(TACTICS.near);
  if (mender.isComplete()) return true;
  const isHopeless = yield* isProvedImpossible(school.data);
  for (const tactic of isHopeless ? [TACTICS.far] : [TACTICS.far, TACTICS.farthest]) {
    const isAffordable = site.waiting.length * tactic.steps * USUAL_SHARE_OF_STEPS < effort.left;
    if (isAffordable) yield* mender.mend(tactic);
  }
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

const resultOf = (site: Site): Repair => {
  const moves = listMoves(site);
  return { lessons: applyMoves(site.bench.board.lessons, moves), moves };
};

/** `unfinished` holds the site's lessons unless they are complete. */
type Attempt = { site: Site; unfinished: readonly Lesson[] | null };

/** A common course that has to move is tried in a few slots, and last of all left to the chains, which may drop it. */
function* repairByChains(board: Board): Work<Attempt> {
  let best: (Attempt & { points: number }) | null = null;
  for (let rank = 0; ; rank++) {
    const site = openSite(board);
    yield;
    const isLastTry = rank === COMMON_SLOTS_TRIED || !site.waiting.some((lesson) => isCommon(site.bench, lesson));
    if (!isLastTry) yield* landCommonLessons(site, rank);
    if (yield* mend(site)) return { site, unfinished: null };
    yield* settle(site);
    const { lessons } = resultOf(site);
    yield;
    const { points } = inspect(board.school.data, lessons);
    yield;
    if (points === 100) return { site, unfinished: null };
    if (best === null || points > best.points) best = { site, unfinished: lessons, points };
    if (isLastTry) return best;
  }
}

/** The generator moves many lessons, which is worth it only to complete the timetable or to be rid of its gaps. */
function* repairByGenerator(board: Board, unfinished: readonly Lesson[]): Work<Site | null> {
  const { data } = board.school;
  const { score, classGaps } = inspect(data, unfinished);
  const isHopeless = yield* isProvedImpossible(data);
  if (isHopeless && classGaps.length === 0) return null;
  const { conflictsOfLesson } = inspectBoard(board);
  const better = yield* regenerate(data, unfinished, {
    kept: board.lessons.filter(({ manual }, index) => manual && !conflictsOfLesson.has(index)),
    leastScore: classGaps.length > 0 ? score + 1 : 100,
    isHopeless,
  });
  return better && siteFrom(board, boardOf(data, better));
}

/**
 * Clears every conflict, and then every gap and unplaced lesson that it can, moving as few lessons as it can. Lessons
 * placed by hand stay, unless they are themselves in conflict. The same input always gives the same result.
 */
export function* repair(data: SchoolData, lessons: readonly Lesson[]): Work<Repair> {
  const board = boardOf(data, lessons);
  yield;
  if (inspectBoard(board).score === 100) return { lessons, moves: [] };
  yield;
  const { site: mended, unfinished } = yield* repairByChains(board);
  const site = (unfinished && (yield* repairByGenerator(board, unfinished))) ?? mended;
  yield;
  yield* createMender(site, effortFor(board, STEPS.homecoming)).bringHome();
  yield;
  return resultOf(site);
}
