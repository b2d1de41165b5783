import type { Compiled, Holder, Kind } from '../../compile';
import type { Random } from '../../random';

const TIE_BREAKS = 16;
/** Added to the spare periods, so that size still ranks the kinds of teachers who have none. */
const BASE_SPARE = 8;

/** A class that keeps the no-gap rule can use only as many periods as it has hours. */
const leewayOf = ({ gapsAllowed, capacity, hours }: Holder): number =>
  gapsAllowed ? BASE_SPARE + Math.max(0, capacity - hours) : hours;

type Ranking = { order: Kind[]; constrained: number };

/**
 * Kinds by fewest legal slots: the leeway of their tightest holder, divided among their periods and holders. The first
 * `constrained` have under a quarter of the week.
 */
export const rankKinds = ({ kinds, holders, slots }: Compiled, random: Random): Ranking => {
  const spare = holders.map((holder) => leewayOf(holder) * TIE_BREAKS + random(TIE_BREAKS));
  const wholeWeek = (BASE_SPARE + slots.count) * TIE_BREAKS;
  const count = kinds.length;
  const keys = new Float64Array(count);
  let constrained = 0;
  kinds.forEach(({ number, bundle: { holders: held, picking }, length, fixedAt }) => {
    let legal = wholeWeek;
    for (let i = held.length; i--;) legal = Math.min(legal, spare[held[i]!.number]!);
    legal = fixedAt ? -1 : (legal / (length * (held.length + picking.length - 1) || 1)) | 0;
    if (4 * legal < wholeWeek) constrained++;
    keys[number] = (legal + 1) * count + number;
  });
  keys.sort();
  return { order: kinds.map((_, i) => kinds[keys[i]! % count]!), constrained };
};
