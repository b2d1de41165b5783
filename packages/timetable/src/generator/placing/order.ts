import { type Compiled, type Kind } from '../../compile';
import type { Random } from '../../random';

const TIE_BREAKS = 16;
/** Added to the spare periods, so that size still ranks the kinds of teachers who have none. */
const BASE_SPARE = 8;

/**
 * Kinds by fewest legal slots: the periods that their busiest teacher or room has to spare, divided among their periods
 * and holders. The first `constrained` have under a quarter of the week.
 */
export const rankKinds = (
  { kinds, holders, slots }: Compiled,
  random: Random,
): { order: Kind[]; constrained: number } => {
  const spare = holders.map(
    ({ capacity, hours }) => (BASE_SPARE + Math.max(0, capacity - hours)) * TIE_BREAKS + random(TIE_BREAKS),
  );
  const wholeWeek = (BASE_SPARE + slots.count) * TIE_BREAKS;
  const count = kinds.length;
  const keys = new Float64Array(count);
  let constrained = 0;
  for (let number = 0; number < count; number++) {
    const { bundle, length, fixedAt } = kinds[number]!;
    const held = bundle.holders;
    let legal = wholeWeek;
    for (let i = bundle.classCount; i < held.length; i++) {
      const own = spare[held[i]!.number]!;
      if (own < legal) legal = own;
    }
    legal = fixedAt === null ? (legal / (length * (held.length + bundle.picking.length - 1) || 1)) | 0 : -1;
    if (4 * legal < wholeWeek) constrained++;
    keys[number] = (legal + 1) * count + number;
  }
  keys.sort();
  const order: Kind[] = [];
  for (let i = 0; i < count; i++) order[i] = kinds[keys[i]! % count]!;
  return { order, constrained };
};
