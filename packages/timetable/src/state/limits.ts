import { cachedByIdentity } from '../cachedByIdentity';
import { type Compiled, filled, type Holder, weekMask } from '../compile';
import { type Applied, applying, LIMITS } from '../terms';
import { type Block, periodsAt, type State } from './state';

/** The hard terms that hold for one holder. */
export type Limits = { holder: Holder; day: Applied<Holder>[]; week: Applied<Holder>[] };

/** By bundle: the limits of those of its holders that have any. */
export const limitsOf = cachedByIdentity(({ holders, bundles }: Compiled): Limits[][] => {
  const ofBundle = filled<Limits[]>(bundles.length, []);
  const terms = LIMITS.holderDay.concat(LIMITS.holderWeek);
  for (const holder of new Set(terms.flatMap(({ normOf }) => holders.filter((each) => normOf(each) !== null)))) {
    const limits = { holder, day: applying(LIMITS.holderDay, holder), week: applying(LIMITS.holderWeek, holder) };
    holder.bundles.forEach(({ number }) => (ofBundle[number] = [...ofBundle[number]!, limits]));
  }
  return ofBundle;
});

/** By how much a day of this mask would pass the holder's limits. */
export const dayExcess = ({ holder, day: terms }: Limits, day: number, busy: number): number => {
  let excess = 0;
  for (let i = 0; i < terms.length; i++) excess += terms[i]!.term.count(busy, terms[i]!.norm, holder.open[day]!);
  return excess;
};

/** By how much the holder's week would pass its limits, with a lesson on this day too. */
export const weekExcess = ({ school, busy }: State, { holder, week: terms }: Limits, day: number): number => {
  if (terms.length === 0 || busy[holder.dayRow + day] !== 0) return 0;
  const { weekBitOf } = school.slots;
  const days = weekBitOf[day]! | weekMask(weekBitOf, busy, holder.dayRow, holder.open);
  let excess = 0;
  for (let i = 0; i < terms.length; i++) excess += terms[i]!.term.count(days, terms[i]!.norm, 0);
  return excess;
};

/** Whether a waiting block can be put at one of its open starts, holding `held`, with no other block moved. */
export const fitsAt = (state: State, block: Block, start: number, held: readonly Holder[]): boolean => {
  const { school, busy } = state;
  const day = school.slots.dayOf[start]!;
  const periods = periodsAt(state, block, start);
  for (let i = held.length - 1; i >= 0; i--) {
    const { open, dayRow } = held[i]!;
    if ((periods & open[day]! & ~busy[dayRow + day]!) !== periods) return false;
  }
  return limitsOf(school)[block.kind.bundle.number]!.every(
    (each) => dayExcess(each, day, busy[each.holder.dayRow + day]! | periods) + weekExcess(state, each, day) === 0,
  );
};
