import { COUNT, filled, FIRST, type Holder, LAST, NONE, UP_TO_LAST } from '../../compile';
import type { Random } from '../../random';
import { type Block, dayExcess, type Limits, limitsOf, type State, weekExcess } from '../../state';
import { NEVER, type Pressure } from './pressure';
import { isRagged, slackOf } from './reach';
import type { Victims } from './victims';

/** Prices from here up include something that cannot be done, whatever the start would gain. */
export const UNAFFORDABLE = NEVER / 2;

/** Once a start costs less, those where the first class and teacher are both taken are passed over, unless biased. */
const TWO_EVICTIONS = 300;

export type Pricing = {
  /** What the waiting block would evict there, less the holes that it would fill. Not exact from `bound` up. */
  priceAt: (block: Block, start: number, bound: number) => number;
  /** With the history of each start, and the limits of its holders. `NONE` when pinned blocks leave it none. */
  cheapestStart: (block: Block) => number;
};

/** What else counts in choosing a start, beside what it evicts. */
export type Bias = (block: Block, start: number) => number;

export const createPricing = (
  state: State,
  pressure: Pressure,
  victims: Victims,
  random: Random,
  bias?: Bias,
): Pricing => {
  const { school, grid, busy } = state;
  const { dayCount, width, dayOf, bitOf } = school.slots;
  const { weight, cellWeight, historyOf } = pressure;
  const { paidAt } = victims;
  const limits = limitsOf(school);
  const ragged = school.classes.map(isRagged);
  // By class, for one block's search.
  const surveyedAt = filled(ragged.length, NONE);
  const slack = filled(ragged.length, 0);
  const lastPrice = filled(ragged.length, 0);
  let survey = 0;

  const surveyClass = (holder: Holder): void => {
    surveyedAt[holder.number] = survey;
    slack[holder.number] = slackOf(state, holder);
    victims.cheapestLast(holder, NONE);
    lastPrice[holder.number] = victims.price;
  };

  const priceOfReach = ({ kind, length }: Block, start: number): number => {
    const { holders, classCount } = kind.bundle;
    const day = dayOf[start]!;
    const reached = (bitOf[start]! << length) - 1;
    let price = 0;
    for (let i = 0; i < classCount; i++) {
      const holder = holders[i]!;
      const { number } = holder;
      if (!ragged[number]) continue;
      const added = COUNT[reached & holder.open[day]! & ~UP_TO_LAST[busy[holder.dayRow + day]!]!]!;
      if (added === 0) continue;
      if (surveyedAt[number] !== survey) surveyClass(holder);
      if (added > slack[number]!) price += (added - slack[number]!) * lastPrice[number]!;
    }
    return price;
  };

  /** Much the same at every start of a day, so it is worked out for one. */
  const priceOfLimits = (limited: Limits[], { kind, length }: Block, day: number): number => {
    const starts = kind.starts[day]!;
    let price = 0;
    victims.mark++;
    for (let i = 0; i < limited.length; i++) {
      const each = limited[i]!;
      const before = busy[each.holder.dayRow + day]!;
      const periods = ((1 << length) - 1) << LAST[starts & ~before || starts]!;
      const excess = dayExcess(each, day, before | periods);
      if (excess > 0) victims.cheapestOfDay(each.holder, day);
      else if (before === 0 && weekExcess(state, each, day) > 0) victims.lightestDay(each.holder);
      else continue;
      price += (excess || 1) * victims.price;
    }
    return price;
  };

  const priceAt: Pricing['priceAt'] = (block, start, bound) => {
    const { kind, length } = block;
    const { bundle } = kind;
    const { holders, classCount } = bundle;
    const cells = grid;
    const mark = ++victims.mark;
    let price = 0;
    for (let h = holders.length - 1; h >= 0; h--) {
      for (let cell = holders[h]!.slotRow + start, end = cell + length; cell < end; cell++) {
        price -= cellWeight[cell]!;
        const other = cells[cell]!;
        if (other === null || paidAt[other.number] === mark) continue;
        if (other.isPinned || (other.kind === kind && other.start === start)) return Infinity;
        paidAt[other.number] = mark;
        price += weight[other.number]!;
      }
    }
    if (price < bound && (classCount > 1 || ragged[holders[0]!.number])) price += priceOfReach(block, start);
    if (price >= bound || bundle.picking.length === 0) return price;
    victims.cheapestRooms(block, start);
    return price + victims.price;
  };

  const cheapestStart: Pricing['cheapestStart'] = (block) => {
    // Locals, because an interpreter reads them faster than a closure's variables.
    const cells = grid;
    const weights = weight;
    const holes = cellWeight;
    const firstOf = FIRST;
    const { kind } = block;
    const { holders, classCount, number } = kind.bundle;
    const history = historyOf(kind);
    const limited = limits[number]!;
    // The first period of the first class and teacher rules out most starts.
    const one = holders[0]!;
    const oneRow = one.slotRow;
    const other = holders[classCount] ?? one;
    const otherRow = other.slotRow;
    const passOverBelow = bias || other === one ? -Infinity : TWO_EVICTIONS;
    let best = NONE;
    let bestPrice = UNAFFORDABLE;
    let overreach = 0;
    survey++;
    if (ragged[one.number]) {
      surveyClass(one);
      if (slack[one.number]! <= 0) overreach = lastPrice[one.number]!;
    }
    for (let left = dayCount, day = random(dayCount); left > 0; left--) {
      if (++day === dayCount) day = 0;
      let starts = kind.starts[day]!;
      if (starts === 0) continue;
      if (bestPrice < passOverBelow) starts &= ~(busy[one.dayRow + day]! & busy[other.dayRow + day]!);
      const dawn = day * width;
      const dusk = dawn + LAST[busy[one.dayRow + day]!]!;
      const dayPrice = limited.length === 0 ? 0 : priceOfLimits(limited, block, day);
      for (; starts !== 0; starts &= starts - 1) {
        const start = dawn + firstOf[starts]!;
        const tried = dayPrice + (bias ? history[start]! + bias(block, start) : history[start]!);
        const first = cells[oneRow + start]!;
        const second = cells[otherRow + start]!;
        let least = tried - holes[oneRow + start]! - holes[otherRow + start]!;
        if (first !== null) least += weights[first.number]!;
        else if (start > dusk) least += overreach;
        if (second !== null && second !== first) least += weights[second.number]!;
        if (least >= bestPrice) continue;
        const price = tried + priceAt(block, start, bestPrice - tried);
        if (price >= bestPrice) continue;
        best = start;
        bestPrice = price;
      }
    }
    return best;
  };

  return { priceAt, cheapestStart };
};
