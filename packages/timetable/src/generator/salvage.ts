import type { Work } from '../work';
import { createThermostat } from './annealing';
import { dropCostlyCommonLessons, weighClassDays } from './dayWorth';
import { stepsBetweenCopies } from './effort';
import { copyPlan, type Plan } from './plan';
import { keepIfBetter, type Run } from './run';
import { createTrades } from './trades';

const HOT = 40;
const COLD = 8;
const STEPS_A_LESSON_FOR_FULL_HEAT = 200;
const STEPS_A_YIELD = 100;

/** Pass 3 for an incomplete plan: anneals over trades for the highest score, and stops at a worth of `goal`. */
export function* salvage(
  run: Run,
  plan: Plan,
  effort: number,
  goal: number,
  report: (fraction: number) => void,
): Work<void> {
  const { school, random } = run;
  const days = yield* weighClassDays(plan);
  const { attempt } = createTrades(plan, days, random);
  const thermostat = createThermostat(random);
  const heat = COLD + (HOT - COLD) * Math.min(1, effort / school.requiredHours / STEPS_A_LESSON_FOR_FULL_HEAT);
  let best = { plan: copyPlan(plan), worth: days.worth };
  let copyDue = 0;
  for (let steps = 0, progress = 0; progress < 1 && best.worth < goal; steps += STEPS_A_YIELD) {
    thermostat.set(heat, COLD, progress);
    for (let i = 0; i < STEPS_A_YIELD; i++) {
      const worth = attempt(thermostat.allowance());
      if (worth <= best.worth || (steps + i < copyDue && worth < goal)) continue;
      best = { plan: copyPlan(plan), worth };
      copyDue = steps + i + stepsBetweenCopies(plan);
    }
    progress = Math.max(steps / effort, run.hurry());
    report(progress);
    yield;
  }
  yield* dropCostlyCommonLessons(best.plan, random);
  yield* keepIfBetter(run, best.plan);
}
