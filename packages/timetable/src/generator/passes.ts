import { precheck, provedShortfall, searchProofs, type Shortfall } from '../diagnosis';
import type { NumberedSchool } from '../numbering/numberSchool';
import type { Work } from '../work';
import { gapWorth, LESSON_WORTH, weighClassDays } from './dayWorth';
import { ATTEMPTS, salvageSteps } from './effort';
import { placeLessons } from './placing';
import { copyPlan, lessonCountOf, type Plan } from './plan';
import { polish } from './polish';
import { keepIfBetter, type Run } from './run';
import { salvage } from './salvage';
import { createTrades } from './trades';

/** The shares of the progress bar for the first placing, and for all attempts together. */
const SHARE = { placing: 0.1, attempts: 0.6 };

/** No timetable is worth more. In a small school a gap can cost less than the lessons behind it. */
const highestWorth = (school: NumberedSchool, { unplaced, unplacedWithoutGaps }: Shortfall): number => {
  const withoutGaps = LESSON_WORTH * (school.requiredHours - unplacedWithoutGaps);
  if (gapWorth(school) >= LESSON_WORTH * (Math.max(...school.slots.dayLength) - 1)) return withoutGaps;
  return Math.max(withoutGaps, LESSON_WORTH * (school.requiredHours - unplaced) - gapWorth(school));
};

/** Places and repairs, restarting while a higher score may be in reach. Gives the progress made. */
function* attemptBestScore(run: Run): Work<number> {
  const { school } = run;
  const fullWorth = LESSON_WORTH * school.requiredHours;
  let goal = fullWorth;
  let isHopeless: boolean | undefined;
  let progress = 0;

  // Proofs cost more than most schools do to complete, so they wait until the search is stuck.
  function* shouldGiveUp(plan: Plan): Work<boolean> {
    if (isHopeless === undefined) {
      yield* keepIfBetter(run, plan);
      const shortfall = provedShortfall(yield* searchProofs(school.data));
      goal = highestWorth(school, shortfall);
      isHopeless = shortfall.unplacedWithoutGaps > 0 || precheck(school.data).length > 0;
    }
    return isHopeless;
  }

  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const report = (pass: 1 | 2 | 3, fraction: number, placed: number): void => {
      const placing = attempt === 0 && pass < 3 ? placed / school.requiredHours : 1;
      progress = SHARE.placing * placing + ((SHARE.attempts - SHARE.placing) * (attempt + fraction)) / ATTEMPTS;
      run.report(pass, progress, placed);
    };
    const before = attempt === 0 ? -Infinity : run.best!.worth;
    const plan = yield* placeLessons(run, attempt, {
      shouldGiveUp,
      report: (pass, fraction, placed) => report(pass, fraction / 2, placed),
    });
    run.current = null;
    // Shapes leave no gap, unless fixed lessons stretched them, so there is nothing to weigh.
    const isPerfect = plan.fixed.length === 0 && lessonCountOf(plan) === school.requiredHours;
    if (isPerfect) run.best = { plan, worth: fullWorth };
    else yield* keepIfBetter(run, plan);
    if (run.best!.worth === fullWorth) break;

    yield* shouldGiveUp(plan);
    const placed = lessonCountOf(run.best!.plan);
    yield* salvage(run, plan, salvageSteps(school, attempt), goal, (fraction) => report(3, (1 + fraction) / 2, placed));
    if (run.best!.worth >= goal || run.hurry() > 0 || (isHopeless && run.best!.worth <= before)) break;
  }
  return progress;
}

export function* runPasses(run: Run, stopAtFirst: boolean): Work<void> {
  const progress = yield* attemptBestScore(run);
  const { plan, worth } = run.best!;
  const isComplete = worth === LESSON_WORTH * run.school.requiredHours;
  if (isComplete && stopAtFirst) return;

  const placed = lessonCountOf(plan);
  yield* polish(
    run,
    copyPlan(plan),
    isComplete,
    (better) => (run.best = { plan: better, worth }),
    (fraction) => run.report(3, progress + (1 - progress) * fraction, placed),
  );
  if (isComplete) return;

  // The swaps may have opened slots for lessons that were left out.
  const polished = copyPlan(run.best!.plan);
  createTrades(polished, yield* weighClassDays(polished), run.random).topUp();
  yield* keepIfBetter(run, polished);
}
