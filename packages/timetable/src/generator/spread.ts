import { NONE } from '../compile';
import { type Block, costOfOneMore, type Tally } from '../state';
import type { Work } from '../work';
import { createDescent } from './descent';
import type { Bias } from './placing/pricing';
import type { Run } from './run';

/** What a point of bunching weighs against evictions. */
const BIAS = 18;
/** In ejections. Each sweep allows longer trials, so that the cheap gains come first. */
const TRIAL = { first: 200, growth: 3, longest: 2000 };
const BLOCKS_A_YIELD = 100;

/** Spreads the subjects of a complete timetable over the week, which annealing is slow to do in a tight school. */
export function* spread(run: Run, tally: Tally, mostSteps: number): Work<void> {
  const { state, hurry } = run;
  const { blocks } = state;
  const { dayOf } = state.school.slots;

  const bias: Bias = ({ kind }, start) => BIAS * costOfOneMore(tally.topics[kind.bundle.number]!, dayOf[start]!);
  const descent = createDescent(run, tally, bias);

  const hasBetterDay = ({ kind, start }: Block): boolean =>
    tally.topics[kind.bundle.number]!.some(({ lessons, lessonsCost }) => {
      const here = lessons[dayOf[start]!]!;
      const saved = lessonsCost[here]! - lessonsCost[here - 1]!;
      return lessons.some((there, day) => kind.starts[day] && lessonsCost[there + 1]! - lessonsCost[there]! < saved);
    });

  for (let before = NONE, most = TRIAL.first; descent.steps > before;) {
    before = descent.steps;
    for (const block of blocks) {
      if (descent.steps > mostSteps || hurry() >= 0) return;
      if (block.number % BLOCKS_A_YIELD === 0) yield;
      if (block.isPinned || !hasBetterDay(block)) continue;
      yield* descent.trial(({ lift }) => {
        lift(block);
        return [block];
      }, most);
    }
    most = Math.min(TRIAL.longest, TRIAL.growth * most);
  }
}
