import { filled, NONE, UP_TO_LAST } from '../compile';
import { DAYS_A_WEEK } from '../entities';
import { createTabulator, type Table, TERMS, type Weights } from '../terms';
import { eachInSlices, type Work } from '../work';
import { type Block, type Mover, periodsAt, type State } from './state';

const WHOLE_WEEK = (1 << DAYS_A_WEEK) - 1;
const OWNERS_A_YIELD = 50;
const BLOCKS_A_YIELD = 300;

/** What a search pays for. */
export type Prices = {
  weights: Weights;
  /** For each period and course of a block that waits, and once more for a block whose time is fixed. */
  waiting: number;
  waitingFixed: number;
  smallRoom: number;
};

export type WeekTally = { days: number; weekCost: Table };

/** By day: the topic's periods, and how many lessons they are. */
export type TopicTally = WeekTally & { busy: number[]; lessons: number[]; dayCost: Table; lessonsCost: Table };

/** A mover that keeps the cost of a state. Once there is one, the state is changed only through it. */
export type Tally = Mover & {
  cost: number;
  /** By `holder.dayRow + day`. */
  dayCost: Table[];
  /** By holder; null where no week costs anything. */
  weeks: (WeekTally | null)[];
  /** By bundle, in the order of its classes. */
  topics: TopicTally[][];
};

/** What one more lesson on this day would add to the cost of these topics' numbers of lessons. */
export const costOfOneMore = (topics: TopicTally[], day: number): number =>
  topics.reduce(
    (cost, { lessons, lessonsCost }) => cost + lessonsCost[lessons[day]! + 1]! - lessonsCost[lessons[day]!]!,
    0,
  );

type Tables = Pick<Tally, 'cost' | 'dayCost' | 'weeks' | 'topics'>;

/** The tables, and the cost of an empty week. */
function* tabulate({ school }: State, weights: Weights): Work<Tables> {
  const { dayCount, width } = school.slots;
  const wholeDay = (1 << width) - 1;
  const tables: Tables = { cost: 0, dayCost: [], weeks: [], topics: [] };

  const holderDay = createTabulator(TERMS.holderDay, weights);
  const holderWeek = createTabulator(TERMS.holderWeek, weights);
  const seen = new Set<Table>();
  const freeWeeks = new Map<Table, boolean>();
  for (const holder of school.holders) {
    const tableFor = holderDay(holder);
    for (const open of holder.open) {
      const table = tableFor(open, open);
      tables.dayCost.push(table);
      tables.cost += table[0]!;
      if (!seen.has(table)) yield;
      seen.add(table);
    }
    if (holder.number % OWNERS_A_YIELD === 0) yield;
    const weekCost = holderWeek(holder)(WHOLE_WEEK, 0);
    if (!freeWeeks.has(weekCost)) freeWeeks.set(weekCost, !weekCost.some(Boolean));
    tables.weeks.push(freeWeeks.get(weekCost) ? null : { days: 0, weekCost });
    tables.cost += weekCost[0]!;
  }

  const topicDay = createTabulator(TERMS.topicDay, weights);
  const topicLessons = createTabulator(TERMS.topicLessons, weights);
  const topicWeek = createTabulator(TERMS.topicWeek, weights);
  const tallies: TopicTally[] = [];
  yield* eachInSlices(school.topics, OWNERS_A_YIELD, (topic) => {
    const dayCost = topicDay(topic)(wholeDay, wholeDay);
    const lessonsCost = topicLessons(topic)(UP_TO_LAST[width]!, wholeDay);
    const weekCost = topicWeek(topic)(WHOLE_WEEK, 0);
    tallies.push({ days: 0, weekCost, busy: filled(dayCount, 0), lessons: filled(dayCount, 0), dayCost, lessonsCost });
    tables.cost += topic.openDays * (dayCost[0]! + lessonsCost[0]!) + weekCost[0]!;
  });
  tables.topics = school.bundles.map(({ topics }) => topics.map(({ number }) => tallies[number]!));
  return tables;
}

export function* createTally(state: State, prices: Prices): Work<Tally> {
  const { school, blocks } = state;
  const { dayOf, bitOf, weekBitOf } = school.slots;
  const tables = yield* tabulate(state, prices.weights);
  const { dayCost, weeks, topics } = tables;
  const waitingCost = school.kinds.map(
    ({ length, bundle, fixedAt }) =>
      length * bundle.courses.length * prices.waiting + (fixedAt ? prices.waitingFixed : 0),
  );

  /** Counts a block in or out, against the masks of `busy` as they were before. */
  const count = (block: Block, start: number, sign: 1 | -1, busy: number[]): void => {
    const { kind } = block;
    const { holders, picking, number } = kind.bundle;
    const day = dayOf[start]!;
    const periods = ((1 << block.length) - 1) * bitOf[start]!;
    let change = -sign * waitingCost[kind.number]!;
    for (let i = holders.length - 1; i >= 0; i--) {
      const holder = holders[i]!;
      const row = holder.dayRow + day;
      const before = busy[row]!;
      const table = dayCost[row]!;
      change += table[before ^ periods]! - table[before]!;
      if (before !== 0 && before !== periods) continue;
      const week = weeks[holder.number]!;
      if (week !== null) change -= week.weekCost[week.days]! - week.weekCost[(week.days ^= weekBitOf[day]!)]!;
    }
    const own = topics[number]!;
    for (let i = own.length - 1; i >= 0; i--) {
      const topic = own[i]!;
      const { dayCost: table, lessonsCost, weekCost } = topic;
      const before = topic.busy[day]!;
      const lessons = topic.lessons[day]!;
      change += table[(topic.busy[day] = before ^ periods)]! - table[before]!;
      change += lessonsCost[(topic.lessons[day] = lessons + sign)]! - lessonsCost[lessons]!;
      if (before === 0 || before === periods)
        change -= weekCost[topic.days]! - weekCost[(topic.days ^= weekBitOf[day]!)]!;
    }
    for (let i = picking.length - 1; i >= 0; i--) {
      if (block.held[holders.length + i]!.seats < picking[i]!.pupils) change += sign * prices.smallRoom;
    }
    tally.cost += change;
  };

  const { put, lift, busy } = state;
  const tally: Tally = {
    ...tables,
    put: (block, start, held) => {
      block.held = held;
      count(block, start, 1, busy);
      put(block, start, held);
    },
    lift: (block) => {
      count(block, block.start, -1, busy);
      lift(block);
    },
  };

  // The state is left whole while this yields, so the blocks are counted into masks of their own.
  const counted = filled(busy.length, 0);
  yield* eachInSlices(blocks, BLOCKS_A_YIELD, (block) => {
    const { start, kind } = block;
    tally.cost += waitingCost[kind.number]!;
    if (start === NONE) return;
    count(block, start, 1, counted);
    for (const { dayRow } of kind.bundle.holders) counted[dayRow + dayOf[start]!]! |= periodsAt(state, block, start);
  });
  return tally;
}
