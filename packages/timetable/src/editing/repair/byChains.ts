import type { Lesson } from '../../entities/version';
import { NONE } from '../../numbering/slots';
import type { Work } from '../../work';
import { applyMoves } from '../moves';
import { commonLessonsBehindGaps, isCommon, landCommonLessons } from './commonCourses';
import { effortFor, inspectInSlices, isProvedImpossible, type Job } from './job';
import { listMoves } from './listMoves';
import { createMender, TACTICS } from './mender';
import { openSite, type Site } from './site';
import { trimDays } from './trimDays';

const STEPS = { mending: 250_000, mendingHopeless: 50_000, settling: 40_000 };
/** Most searches end well before their limit. */
const USUAL_SHARE_OF_STEPS = 0.25;
const COMMON_SLOTS_TRIED = 3;

/** Says whether the timetable is complete now. The easy lessons go first, so that hard ones cannot use up their effort. */
function* mend(job: Job, site: Site): Work<boolean> {
  const effort = effortFor(job, STEPS.mending);
  const mender = createMender(site, effort, job.shouldStop);
  const isAffordable = (steps: number): boolean => site.waiting.length * steps * USUAL_SHARE_OF_STEPS < effort.left;
  yield* mender.mend(TACTICS.quick);
  if (mender.isComplete()) return true;
  const isHopeless = yield* isProvedImpossible(job);
  if (isHopeless) effort.left = Math.min(effort.left, effortFor(job, STEPS.mendingHopeless).left);
  yield* mender.mend(TACTICS.near);
  for (const tactic of isHopeless ? [TACTICS.far] : [TACTICS.far, TACTICS.farthest]) {
    if (isAffordable(tactic.steps)) yield* mender.mend(tactic);
  }
  return mender.isComplete();
}

/** Makes the best of a timetable that could not be completed, where a gap costs more than an unplaced lesson. */
function* settle(job: Job, site: Site): Work<void> {
  const effort = effortFor(job, STEPS.settling);
  const mender = createMender(site, effort, job.shouldStop);
  for (const tactic of [TACTICS.quick, TACTICS.near, TACTICS.far]) yield* mender.closeGaps(tactic);
  trimDays(site);
  yield;
  yield* createMender(site, effort, job.shouldStop).mend(TACTICS.near);
}

/** `unfinished` holds the site's lessons unless they are complete. */
export type Attempt = { site: Site; unfinished: readonly Lesson[] | null; points: number; gaps: number };

function* attempt(job: Job, site: Site): Work<Attempt> {
  if (yield* mend(job, site)) return { site, unfinished: null, points: 100, gaps: 0 };
  yield* settle(job, site);
  const lessons = applyMoves(job.board.lessons, yield* listMoves(site));
  const { points, classGaps } = yield* inspectInSlices(job, lessons);
  return { site, unfinished: points === 100 ? null : lessons, points, gaps: classGaps.length };
}

const betterOf = (first: Attempt | null, next: Attempt): Attempt =>
  first && first.points >= next.points ? first : next;

/**
 * A common lesson that has to move, or is among those to `uproot`, is tried in a few slots, and last of all left to the
 * chains, which may drop it. In a class without a period to spare, it could only take the place of another lesson.
 */
function* tryCommonSlots(job: Job, uproot: number[]): Work<Attempt> {
  const { classHours, slots } = job.board.school;
  const slotsTried = classHours.some((hours) => hours > slots.count) ? 0 : COMMON_SLOTS_TRIED;
  // No gap can come before a day's first period.
  const targets = slots.cells.map((_, slot) => slot).filter((slot) => uproot.length === 0 || slots.bitOf[slot] === 1);
  let best: Attempt | null = null;
  for (let rank = 0; ; rank++) {
    const site = yield* openSite(job.board);
    for (const lesson of uproot.filter((each) => site.bench.slotOf[each] !== NONE)) {
      site.bench.lift(lesson);
      site.waiting.push(lesson);
    }
    const isLastTry = rank === slotsTried || !site.waiting.some((lesson) => isCommon(site.bench, lesson));
    if (!isLastTry) yield* landCommonLessons(site, targets, rank);
    best = betterOf(best, yield* attempt(job, site));
    if (best.unfinished === null || isLastTry) return best;
    const isHopeless = yield* isProvedImpossible(job);
    if (isHopeless && best.gaps === 0 && !job.shouldStop()) return best;
    // Another slot would not complete the timetable either, but leaving the lesson out may do better.
    if (isHopeless || job.shouldStop()) rank = slotsTried - 1;
  }
}

/** Moving a common lesson disturbs every class, so one that is not in conflict moves only if it strands a gap. */
export function* repairByChains(job: Job): Work<Attempt> {
  const first = yield* tryCommonSlots(job, []);
  const stranding = first.gaps > 0 && !job.shouldStop() ? commonLessonsBehindGaps(first.site) : [];
  return stranding.length === 0 ? first : betterOf(first, yield* tryCommonSlots(job, stranding));
}
