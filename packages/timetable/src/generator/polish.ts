import type { Work } from '../work';
import { createAims } from './aims';
import { createThermostat } from './annealing';
import { bunchingFloor } from './bunchingFloor';
import { tallyComfort } from './comfort';
import { polishSteps, stepsBetweenCopies } from './effort';
import { copyPlan, type Plan } from './plan';
import { createRotations } from './rotations';
import type { Run } from './run';
import { createSwaps } from './swaps';

/** Shares of the effort. Easy schools reach the floor in the short rounds. */
const ROUNDS = [0.04, 0.2, 0.76];
/** The last round is only begun if the one before suggests a gain of a point for so many steps: a second or two. */
const STEPS_WORTH_A_POINT = 1_500_000;
const COLD = 0.15;
const WARM = 0.2;
const HOT = 2;
const STEPS_A_LESSON_A_DEGREE = 2000;
const EXCESS_A_DEGREE = 80;
const STEPS_A_VISIT = 8;
const STEPS_A_YIELD = 1000;

/** Heat undoes knots, but only pays when there is much to gain and time to cool down again. */
const startingHeat = (stepsALesson: number, excess: number): number =>
  Math.min(HOT, WARM + Math.min(stepsALesson / STEPS_A_LESSON_A_DEGREE, excess / EXCESS_A_DEGREE));

/** Pass 3: anneals over swaps, for the least discomfort. `keep` is given each better plan. */
export function* polish(
  run: Run,
  plan: Plan,
  isComplete: boolean,
  keep: (plan: Plan) => void,
  report: (fraction: number) => void,
): Work<void> {
  const { school, random } = run;
  const { firstTeacher: classCount, firstRoom: visitCount } = plan.layout;
  const comfort = yield* tallyComfort(plan);
  const floor = isComplete ? yield* bunchingFloor(school) : 0;
  const thermostat = createThermostat(random);
  const swaps = createSwaps(plan, comfort, random);
  const rotations = createRotations(plan, comfort, random);
  const { visitClass, visitTeacher } = createAims(plan, comfort, swaps, rotations, thermostat.allowance, random);
  const effort = polishSteps(school, isComplete);
  let best = comfort.cost;
  let visits = 0;
  let copyDue = 0;
  const steps = (): number => swaps.steps() + rotations.steps() + visits * STEPS_A_VISIT;

  const sweepUntil = (end: number): void => {
    while (steps() < end && best > floor) {
      const holder = visits++ % visitCount;
      if (holder < classCount) visitClass(holder);
      else visitTeacher(holder - classCount);
      if (comfort.cost >= best || (steps() < copyDue && comfort.cost > floor)) continue;
      best = comfort.cost;
      copyDue = steps() + stepsBetweenCopies(plan);
      keep(copyPlan(plan));
    }
  };

  let gain = 0;
  for (const share of ROUNDS) {
    const isLast = share === ROUNDS[ROUNDS.length - 1];
    if (isLast && Math.min(gain + 1, best - floor) * STEPS_WORTH_A_POINT < share * effort) return;
    const start = steps();
    const before = best;
    const hot = startingHeat((share * effort) / school.requiredHours, best - floor);
    for (let progress = 0; progress < 1 && best > floor;) {
      thermostat.set(hot, COLD, progress);
      sweepUntil(steps() + STEPS_A_YIELD);
      progress = Math.max((steps() - start) / (share * effort), run.hurry());
      report(steps() / effort);
      yield;
    }
    gain = before - best;
  }
}
