// A timetable's loss is what it lacks of a score of 100, times the required hours, which keeps it a whole number.
import type { Compiled, Holder } from '../compile';
import { SCORE_PENALTY } from '../rules';
import { type Block, createTrail, lastBlockOf, type State } from '../state';
import { classGaps } from '../terms';

export const PERIOD_LOSS = 100;
export const gapLoss = (school: Compiled): number => SCORE_PENALTY.classGap * school.requiredHours;

const periodsOf = ({ length, kind }: Block): number => length * kind.bundle.courses.length;

const gapsOn = ({ busy }: State, { gapsAllowed, dayRow, open }: Holder, day: number): number =>
  gapsAllowed ? 0 : classGaps.count(busy[dayRow + day]!, 0, open[day]!);

export const placedHours = ({ school, blocks }: State): number =>
  blocks.reduce((hours, block) => (block.start < 0 ? hours - periodsOf(block) : hours), school.requiredHours);

export const gapsOf = (state: State, schoolClass: Holder): number =>
  schoolClass.open.reduce((gaps, _, day) => gaps + gapsOn(state, schoolClass, day), 0);

export const lossOf = (state: State): number =>
  PERIOD_LOSS * (state.school.requiredHours - placedHours(state)) +
  gapLoss(state.school) * state.school.classes.reduce((gaps, each) => gaps + gapsOf(state, each), 0);

export const scoreAt = ({ requiredHours }: Compiled, loss: number): number =>
  100 - Math.ceil(loss / (requiredHours || 1));

/** Leaves out the ends of days that cost more in gaps than they add to the score. Pinned and fixed blocks stay. */
export const trimDays = (state: State): void => {
  const { school } = state;
  const { dayCount } = school.slots;
  const trail = createTrail(state);
  const gapsAround = ({ kind: { bundle } }: Block, day: number): number =>
    bundle.holders.reduce((gaps, holder) => gaps + gapsOn(state, holder, day), 0);

  for (const schoolClass of school.classes) {
    for (let day = 0; day < dayCount; day++) {
      for (let change = 0; gapsOn(state, schoolClass, day) > 0;) {
        const last = lastBlockOf(state, schoolClass, day)!;
        if (last.isPinned || last.kind.fixedAt) break;
        const before = gapsAround(last, day);
        trail.lift(last);
        change += PERIOD_LOSS * periodsOf(last) + gapLoss(school) * (gapsAround(last, day) - before);
        if (change > 0) continue;
        trail.forget();
        change = 0;
      }
      trail.undoTo(0);
    }
  }
};
