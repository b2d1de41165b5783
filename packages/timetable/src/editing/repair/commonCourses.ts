import { FREE_BEFORE_LAST } from '../../numbering/dayMasks';
import { filled, NONE } from '../../numbering/slots';
import type { Work } from '../../work';
import { createBranches } from '../search/branches';
import { gapDebt } from '../search/gaps';
import { type Step, takeSteps, type Workbench } from '../search/workbench';
import type { Site } from './site';

/** The common lesson's step, and then one for each lesson that it evicts. */
function* rankLandings(bench: Workbench, lesson: number, slots: number[]): Work<Step[][]> {
  const { school, everyClass, classDays } = bench;
  const tolerated = filled(classDays.length, 0);
  const landings: { steps: Step[]; movesNeeded: number }[] = [];
  const { ofWish } = createBranches(bench, (_, slot, room, evicted) => {
    const steps = [{ lesson, slot, room }, ...evicted.map((each) => ({ lesson: each, slot: NONE, room: NONE }))];
    const isEvicted = everyClass.map((schoolClass) => bench.grid[schoolClass * school.slots.count + slot] !== NONE);
    const back = takeSteps(bench, steps);
    const movesNeeded = everyClass.reduce(
      (sum, schoolClass) => sum + Math.max(Number(isEvicted[schoolClass]), gapDebt(bench, schoolClass, tolerated)),
      0,
    );
    takeSteps(bench, back);
    landings.push({ steps, movesNeeded });
  });
  for (const slot of slots) {
    ofWish({ lesson, slot }, Infinity);
    yield;
  }
  return landings.sort((a, b) => a.movesNeeded - b.movesNeeded).map(({ steps }) => steps);
}

export const isCommon = ({ school, requirementOf }: Workbench, lesson: number): boolean =>
  school.classOf[requirementOf[lesson]!] === NONE;

/** The common lessons that come after a class's gap, and so keep that day from being cut short. */
export const commonLessonsBehindGaps = ({ bench }: Site): number[] => {
  const { count, dayCount, dayOf, bitOf } = bench.school.slots;
  const isBehindGap = (slot: number): boolean =>
    bench.everyClass.some(
      (each) => FREE_BEFORE_LAST[bench.classDays[each * dayCount + dayOf[slot]!]!]! & (bitOf[slot]! - 1),
    );
  // The first class attends them all.
  return bench.grid
    .slice(0, count)
    .filter((lesson, slot) => lesson !== NONE && isCommon(bench, lesson) && isBehindGap(slot));
};

/**
 * A common course displaces a lesson in every class, which is too many for one chain. So each one that waits takes the
 * one of `slots` of this rank, counted from the least disturbing, and the lessons that it evicts wait instead.
 */
export function* landCommonLessons(site: Site, slots: number[], rank: number): Work<void> {
  const { bench } = site;
  for (const lesson of site.waiting.filter((each) => isCommon(bench, each))) {
    const landings = (yield* rankLandings(bench, lesson, slots)).filter((steps) =>
      steps.slice(1).every((step) => !isCommon(bench, step.lesson)),
    );
    const steps = landings[rank % landings.length];
    if (!steps) continue;
    takeSteps(bench, steps);
    site.waiting = site.waiting.filter((each) => each !== lesson).concat(steps.slice(1).map((step) => step.lesson));
  }
}
