import { COUNT, filled, NONE, UP_TO_LAST } from '../../compile';
import type { Random } from '../../random';
import { type Block, dayExcess, type Limits, limitsOf, periodsAt, type State, weekExcess } from '../../state';
import { NEVER, type Pressure } from './pressure';
import { isRagged, slackOf } from './reach';
import type { Victims } from './victims';

/** Prices from here up include something that cannot be done, whatever the start would gain. */
export const UNAFFORDABLE = NEVER / 2;

export type Pricing = {
  /** What the waiting block would evict there, less the holes that it would fill. Not exact from `bound` up. */
  priceAt: (block: Block, start: number, bound: number) => number;
  /** With the history of each start. `NONE` when pinned blocks leave it none. */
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
  const { dayOf, bitOf } = school.slots;
  const { weight, cellWeight, historyOf } = pressure;
  const { paidAt } = victims;
  const limits = limitsOf(school);
  const ragged = school.classes.map(isRagged);
  // By class, for one block's search.
  const surveyedAt = filled(ragged.length, NONE);
  const slack = filled(ragged.length, 0);
  const lastPrice = filled(ragged.length, 0);
  let survey = 0;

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
      if (surveyedAt[number] !== survey) {
        surveyedAt[number] = survey;
        slack[number] = slackOf(state, holder);
        victims.cheapestLast(holder, NONE);
        lastPrice[number] = victims.price;
      }
      if (added > slack[number]!) price += (added - slack[number]!) * lastPrice[number]!;
    }
    return price;
  };

  const priceOfLimits = (limited: Limits[], block: Block, start: number): number => {
    const day = dayOf[start]!;
    const periods = periodsAt(state, block, start);
    let price = 0;
    for (let i = 0; i < limited.length; i++) {
      const each = limited[i]!;
      const excess = dayExcess(each, day, busy[each.holder.dayRow + day]! | periods);
      if (excess > 0) victims.cheapestOfDay(each.holder, day);
      else if (weekExcess(state, each, day) > 0) victims.lightestDay(each.holder);
      else continue;
      price += (excess || 1) * victims.price;
    }
    return price;
  };

  const priceAt: Pricing['priceAt'] = (block, start, bound) => {
    const { kind, length } = block;
    const { bundle } = kind;
    const { holders, classCount } = bundle;
    const mark = ++victims.mark;
    let price = 0;
    for (let h = holders.length - 1; h >= 0; h--) {
      for (let cell = holders[h]!.slotRow + start, end = cell + length; cell < end; cell++) {
        price -= cellWeight[cell]!;
        const other = grid[cell]!;
        if (other === null || paidAt[other.number] === mark) continue;
        if (other.isPinned || (other.kind === kind && other.start === start)) return Infinity;
        paidAt[other.number] = mark;
        price += weight[other.number]!;
      }
    }
    if (price < bound && (classCount > 1 || ragged[holders[0]!.number])) price += priceOfReach(block, start);
    const limited = limits[bundle.number]!;
    if (price < bound && limited.length > 0) price += priceOfLimits(limited, block, start);
    if (price >= bound || bundle.picking.length === 0) return price;
    victims.cheapestRooms(block, start);
    return price + victims.price;
  };

  const cheapestStart: Pricing['cheapestStart'] = (block) => {
    // Locals, because an interpreter reads them faster than a closure's variables.
    const cells = grid;
    const weights = weight;
    const holes = cellWeight;
    const { holders } = block.kind.bundle;
    const { starts, price: history } = historyOf(block.kind);
    const count = starts.length;
    // Most blocks are one period of a class, a teacher and perhaps a room, and the first two rule out most starts.
    const isScreened = block.length === 1 && (holders.length === 2 || holders.length === 3);
    const firstRow = isScreened ? holders[0]!.slotRow : 0;
    const secondRow = isScreened ? holders[1]!.slotRow : 0;
    let best = NONE;
    let bestPrice = UNAFFORDABLE;
    survey++;
    for (let left = count, i = random(count || 1); left > 0; left--) {
      if (++i === count) i = 0;
      const start = starts[i]!;
      const tried = bias ? history[start]! + bias(block, start) : history[start]!;
      if (isScreened) {
        const first = cells[firstRow + start]!;
        const second = cells[secondRow + start]!;
        let least = tried - holes[firstRow + start]! - holes[secondRow + start]!;
        if (first !== null) least += weights[first.number]!;
        if (second !== null && second !== first) least += weights[second.number]!;
        if (least >= bestPrice) continue;
      }
      const price = tried + priceAt(block, start, bestPrice - tried);
      if (price >= bestPrice) continue;
      best = start;
      bestPrice = price;
    }
    return best;
  };

  return { priceAt, cheapestStart };
};
