// A class's reach is its open periods up to each day's last lesson. While that is within its hours, it has no more gaps
// than periods that wait, and so none once all are placed.
import { COUNT, earliest, freeBeforeLast, type Holder, UP_TO_LAST } from '../../compile';
import type { Random } from '../../random';
import { lastBlockOf, type State } from '../../state';

/** A class has few hours below this share of the fullest class's. */
const FEW_HOURS = 0.8;

/** Only such a class can reach too far. */
export const isRagged = ({ gapsAllowed, hours, capacity }: Holder): boolean => !gapsAllowed && hours < capacity;

/** The class's hours less its reach. */
export const slackOf = ({ busy }: State, { dayRow, open, hours }: Holder): number =>
  open.reduce((left, mask, day) => left - COUNT[UP_TO_LAST[busy[dayRow + day]!]! & mask]!, hours);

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

/**
 * Gives a function that draws a ragged class's shape, the periods to fill first: its reach grown to its hours. A class of
 * few hours gets few days, as long as the fullest class's, as such classes would otherwise all want their teachers at dawn.
 */
export const createShaper = (state: State, shapes: number[], random: Random): ((schoolClass: Holder) => void) => {
  const { school, busy } = state;
  const { dayCount } = school.slots;
  const most = Math.max(...school.classes.map(({ hours }) => hours));
  return (schoolClass) => {
    const { open, dayRow, hours } = schoolClass;
    open.forEach((mask, day) => (shapes[dayRow + day] = UP_TO_LAST[busy[dayRow + day]!]! & mask));
    let level = Math.floor((hours < FEW_HOURS * most ? most : hours) / dayCount);
    for (let left = slackOf(state, schoolClass), first = random(dayCount); left > 0; level++) {
      for (let turn = 0; turn < dayCount && left > 0; turn++) {
        const day = (first + turn) % dayCount;
        const shape = shapes[dayRow + day]!;
        const added = earliest(open[day]! & ~shape, Math.min(left, level - COUNT[shape]!));
        shapes[dayRow + day] = shape | added;
        left -= COUNT[added]!;
      }
    }
  };
};
