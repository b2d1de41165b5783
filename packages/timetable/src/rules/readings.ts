// Reads the table of terms off a timetable's masks. The report, its cases and the effect of an edit all come from here.
import { cachedByIdentity } from '../cachedByIdentity';
import { COUNT, type Holder, NONE, type Topic } from '../compile';
import { DISCOMFORT_WEIGHTS, type DiscomfortName, isDiscomfort, type Term, type TermName, TERMS } from '../terms';
import type { Board } from './board';

/** A term that counts something for one holder, or for one of a class's topics, on one day or in the week. */
export type Reading = {
  name: TermName;
  holder: Holder;
  topic: Topic | null;
  /** `NONE` for the week. */
  day: number;
  /** The periods to point at; for the week, the days. */
  mask: number;
  /** The periods, lessons or days that there are. */
  amount: number;
  norm: number;
  count: number;
};

export const DISCOMFORT_NAMES = Object.keys(DISCOMFORT_WEIGHTS) as DiscomfortName[];

/** Each term's count, and their weighted sum. It never changes the score. */
export type Discomfort = Record<DiscomfortName | 'discomfort', number>;

const THE_WEEK = [NONE];

const daysIn = (rows: number[], dayRow: number, open: number[], weekBitOf: number[]): number => {
  let days = 0;
  for (let day = open.length - 1; day >= 0; day--) if (rows[dayRow + day]! & open[day]!) days |= weekBitOf[day]!;
  return days;
};

/** What `all` the terms count for these owners, on these days and in the week. Closed periods are left out. */
export const readTerms = (board: Board, holders: Holder[], topics: Topic[], days: number[], all = TERMS): Reading[] => {
  const { weekBitOf } = board.school.slots;
  const readings: Reading[] = [];

  /** With `lessons`, the terms count those and not the masks. */
  const read = <Of extends Holder | Topic>(terms: Term<Of>[], owners: Of[], on: number[], lessons?: number[]): void => {
    const areTopics = owners === (topics as Of[]);
    const rows = areTopics ? board.topicBusy : board.busy;
    for (let t = 0; t < terms.length; t++) {
      const { name, normOf, count: countIn, periods } = terms[t]!;
      for (let i = 0; i < owners.length; i++) {
        const norm = normOf(owners[i]!);
        if (norm === null) continue;
        const { dayRow } = owners[i]!;
        const holder = areTopics ? topics[i]!.schoolClass : holders[i]!;
        for (let d = 0, { length } = on, opens = holder.open; d < length; d++) {
          const day = on[d]!;
          const open = day < 0 ? 0 : opens[day]!;
          const busy = day < 0 ? daysIn(rows, dayRow, opens, weekBitOf) : rows[dayRow + day]! & open;
          const count = countIn(lessons ? lessons[dayRow + day]! : busy, norm, open);
          if (count === 0) continue;
          const mask = periods ? periods(busy, norm, open) : busy;
          const amount = lessons ? lessons[dayRow + day]! : COUNT[busy]!;
          readings.push({ name, holder, topic: areTopics ? topics[i]! : null, day, mask, amount, norm, count });
        }
      }
    }
  };

  read(all.holderDay, holders, days);
  read(all.holderWeek, holders, THE_WEEK);
  read(all.topicDay, topics, days);
  read(all.topicLessons, topics, days, board.topicLessons);
  read(all.topicWeek, topics, THE_WEEK);
  return readings;
};

export const readingsOf = cachedByIdentity((board: Board): Reading[] => {
  const { classes, teachers, slots } = board.school;
  return readTerms(board, classes.concat(teachers), board.topics.all, [...slots.usable.keys()]);
});

export const classGapsIn = (readings: Reading[]): Reading[] => readings.filter(({ name }) => name === 'classGaps');

const NO_DISCOMFORT = Object.fromEntries(['discomfort', ...DISCOMFORT_NAMES].map((name) => [name, 0])) as Discomfort;

/** The discomfort in `readings`, less that in `before`. */
export const discomfortIn = (readings: readonly Reading[], before: readonly Reading[] = []): Discomfort => {
  const sums = { ...NO_DISCOMFORT };
  readings.forEach(({ name, count }) => isDiscomfort(name) && (sums[name] += count));
  before.forEach(({ name, count }) => isDiscomfort(name) && (sums[name] -= count));
  DISCOMFORT_NAMES.forEach((name) => (sums.discomfort += sums[name] * DISCOMFORT_WEIGHTS[name]));
  return sums;
};
