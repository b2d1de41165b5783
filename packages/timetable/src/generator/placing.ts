import { NONE } from '../numbering/slots';
import { shuffle } from '../random';
import type { Work } from '../work';
import { createCommonCourses } from './commonCourses';
import { ejectionSteps, patienceSteps, stepsBeforeProof } from './effort';
import { createEjection } from './ejection';
import { createFirstFit, rankRequirements } from './firstFit';
import { fixLesson } from './fixedLessons';
import { createLayout } from './layout';
import { createPlan, lessonCountOf, type Plan } from './plan';
import { refillSlots, STEPS_A_REFILL, suitsRefilling } from './refill';
import { reserveBigRooms } from './rooms';
import type { Run } from './run';
import { drawShapes, eraseShapes, teachersAvailable } from './shapes';
import { leaveOut } from './workload';

const STEPS_A_YIELD = 200;
const REFILLS_A_ROUND = 2;

type Hooks = {
  /** Asked each time the search is stuck. */
  shouldGiveUp: (plan: Plan) => Work<boolean>;
  report: (pass: 1 | 2, fraction: number, placed: number) => void;
};

/**
 * Pass 1 places the common courses and the most constrained requirements. Pass 2 places the rest by fewest legal slots,
 * and then makes room for the lessons that found none. A restart chooses more freely and reserves no rooms.
 */
export function* placeLessons(run: Run, attempt: number, { shouldGiveUp, report }: Hooks): Work<Plan> {
  const { school, workload, random } = run;
  const isRestart = attempt > 0;
  const roomChoices = isRestart ? school.roomChoices : reserveBigRooms(school);
  yield;
  const layout = createLayout(school, roomChoices);
  yield;
  const plan = createPlan(layout);
  const { waiting } = plan;
  yield;
  const available = teachersAvailable(plan);
  for (const lesson of workload.pinned) {
    fixLesson(plan, lesson, random);
    if (plan.fixed.length % 64 === 0) yield;
  }
  run.current = plan;

  const commonCourses = createCommonCourses(plan, available, random);
  const classHours = workload.classHours.slice();
  const { order, constrained } = rankRequirements(school, random);
  const common = school.commonRequirements.length === 0 ? [] : order.filter((each) => layout.classRow[each] === NONE);
  yield;
  for (const requirement of isRestart ? shuffle(common, random) : common) {
    for (let hour = 0; hour < workload.hours[requirement]!; hour++) {
      const slot = yield* commonCourses.place(requirement, isRestart);
      if (slot === NONE) leaveOut(school, classHours, requirement, 1);
    }
  }
  const shapes = yield* drawShapes(plan, classHours, available);
  yield;

  const fit = createFirstFit(plan, random);
  for (let i = 0; i < order.length; i++) {
    if (i % STEPS_A_YIELD === 0) {
      report(i === 0 || i < constrained ? 1 : 2, 0, lessonCountOf(plan));
      yield;
    }
    const requirement = order[i]!;
    if (layout.classRow[requirement] !== NONE) fit(requirement, workload.hours[requirement]!);
  }

  const ejection = createEjection(plan, shapes, attempt, run);
  const effort = ejectionSteps(school);
  const refills = suitsRefilling(plan, available) ? REFILLS_A_ROUND : 0;
  let fewest = waiting.length;
  for (let steps = 0, lastGain = 0; waiting.length > 0 && steps < effort && run.hurry() < 0; steps += STEPS_A_YIELD) {
    const fewestNow = ejection.run(STEPS_A_YIELD);
    report(2, steps / effort, lessonCountOf(plan));
    yield;
    for (let i = 0; i < refills && waiting.length > 0; i++, steps += STEPS_A_REFILL) {
      refillSlots(plan, random);
      yield;
    }
    if (fewestNow < fewest) {
      fewest = fewestNow;
      lastGain = steps;
    } else if (waiting.length > 0 && steps - lastGain > patienceSteps(school)) {
      if (steps > stepsBeforeProof(school) && (yield* shouldGiveUp(plan))) break;
      if (yield* commonCourses.moveOne(shapes)) fewest = Infinity;
      lastGain = steps;
    }
  }
  eraseShapes(plan);
  return plan;
}
