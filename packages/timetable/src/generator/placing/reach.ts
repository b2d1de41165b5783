// A class's reach is its open periods up to each day's last lesson. While that is within its hours, it has no more gaps
// than periods that wait, and so none once all are placed.
import { COUNT, countAll, filled, freeBeforeLast, type Holder, UP_TO_LAST } from '../../compile';
import type { Random } from '../../random';
import { lastBlockOf, type State } from '../../state';

/** Only such a class can reach too far. */
export const isRagged = ({ gapsAllowed, hours, open }: Holder): boolean => !gapsAllowed && hours < countAll(open);

/** The class's hours less its reach. */
export const slackOf = ({ busy }: State, { dayRow, open, hours }: Holder): number => {
  for (let day = open.length - 1; day >= 0; day--) hours -= COUNT[UP_TO_LAST[busy[dayRow + day]!]! & open[day]!]!;
  return hours;
};

/** Lifts last blocks, those behind gaps first, until no class reaches too far. Gives false if pinned blocks prevent that. */
export const pullBackReach = (state: State): boolean => {
  const { school, busy } = state;
  let isWithin = true;
  for (const schoolClass of school.classes.filter(isRagged)) {
    const { open, dayRow } = schoolClass;
    while (slackOf(state, schoolClass) < 0) {
      const lasts = open.flatMap((_, day) => {
        const last = lastBlockOf(state, schoolClass, day);
        return last && !last.isPinned ? [{ last, gaps: COUNT[freeBeforeLast(busy[dayRow + day]!) & open[day]!]! }] : [];
      });
      isWithin &&= lasts.length > 0;
      if (lasts.length === 0) break;
      state.lift(lasts.reduce((a, b) => (b.gaps > a.gaps ? b : a)).last);
    }
  }
  return isWithin;
};

/** By `holder.dayRow + day`, the periods to fill first: for a ragged class, its reach grown to a level week of its hours. */
export const drawShapes = (state: State, random: Random): number[] => {
  const { school, busy } = state;
  const { dayCount } = school.slots;
  const shapes = filled(busy.length, -1);
  for (const schoolClass of school.classes.filter(isRagged)) {
    const { open, dayRow } = schoolClass;
    for (let day = 0; day < dayCount; day++) shapes[dayRow + day] = UP_TO_LAST[busy[dayRow + day]!]! & open[day]!;
    for (let left = slackOf(state, schoolClass), level = 0, day = random(dayCount); left > 0; level++) {
      for (let turn = 0; turn < dayCount && left > 0; turn++, day = (day + 1) % dayCount) {
        const shape = shapes[dayRow + day]!;
        const beyond = open[day]! & ~shape;
        if (beyond === 0 || COUNT[shape]! > level) continue;
        shapes[dayRow + day] = shape | (beyond & -beyond);
        left--;
      }
    }
  }
  return shapes;
};
