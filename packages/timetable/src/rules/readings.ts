// Reads the table of terms off a timetable's masks. The report, its cases and the effect of an edit all come from here.
import { COUNT, type Holder, NONE, type Topic } from '../compile';
import { DISCOMFORT_WEIGHTS, type DiscomfortName, isDiscomfort, type Term, type TermName, TERMS } from '../terms';
import type { Board, BoardBlock } from './board';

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

type Scope = 'day' | 'lessons' | 'week';

/** What `all` the terms count for these owners, on these days and in the week. Closed periods are left out. */
export const readTerms = (board: Board, holders: Holder[], topics: Topic[], on?: number[], all = TERMS): Reading[] => {
  const { weekBitOf, usable } = board.school.slots;
  const days = on ?? [...usable.keys()];
  const readings: Reading[] = [];

  /** Of each owner's `rows`, a term reads the week mask, each day's mask, or each day's number of lessons. */
  const read = <Of extends Holder | Topic>(terms: Term<Of>[], owners: Of[], scope: Scope, rows: number[]): void =>
    terms.forEach(({ name, normOf, count: countIn, periods }) => {
      const areTopics = owners === (topics as Of[]);
      const note = (owner: Of, day: number, value: number, norm: number, count: number): void => {
        const topic = areTopics ? (owner as Topic) : null;
        const holder = topic?.schoolClass ?? (owner as Holder);
        const open = holder.open[day] ?? 0;
        const busy = scope === 'lessons' ? board.topicBusy[owner.dayRow + day]! & open : value;
        const [mask, amount] = [periods?.(busy, norm, open) ?? busy, scope === 'lessons' ? value : COUNT[busy]!];
        readings.push({ name, holder, topic, day, mask, amount, norm, count });
      };
      const unmasked = scope === 'lessons' ? -1 : 0;
      const isWeek = scope === 'week';
      owners.forEach((owner) => {
        const norm = normOf(owner);
        if (norm === null) return;
        const { dayRow } = owner;
        const opens = (areTopics ? (owner as Topic).schoolClass : (owner as Holder)).open;
        if (isWeek) {
          let week = 0;
          for (let day = opens.length; day--;) if (rows[dayRow + day]! & opens[day]!) week |= weekBitOf[day]!;
          const count = countIn(week, norm, 0);
          return count && note(owner, NONE, week, norm, count);
        }
        for (let d = 0, { length } = days; d < length; d++) {
          const day = on ? on[d]! : d;
          const open = opens[day]!;
          const value = rows[dayRow + day]! & (open | unmasked);
          const count = countIn(value, norm, open);
          if (count) note(owner, day, value, norm, count);
        }
      });
    });

  read(all.holderDay, holders, 'day', board.busy);
  read(all.holderWeek, holders, 'week', board.busy);
  read(all.topicDay, topics, 'day', board.topicBusy);
  read(all.topicLessons, topics, 'lessons', board.topicLessons);
  read(all.topicWeek, topics, 'week', board.topicBusy);
  return readings;
};

/** The holders and the topics of these blocks, each once. */
export const ownersOf = (blocks: BoardBlock[]): [Holder[], Topic[]] => [
  [...new Set(([] as Holder[]).concat(...blocks.map(({ held }) => held)))],
  [...new Set(([] as Topic[]).concat(...blocks.map(({ topics }) => topics)))],
];

/** The board's readings, with those that these blocks bear on taken anew. Each term's stay in the order of their owners. */
export const readAgain = (board: Board, blocks: BoardBlock[]): Reading[] => {
  const [holders, topics] = ownersOf(blocks);
  const stale = new Set([...holders, ...topics]);
  return board.readings
    .filter(({ topic, holder }) => !stale.has(topic ?? holder))
    .concat(readTerms(board, holders, topics))
    .sort((a, b) => (a.topic ?? a.holder).number - (b.topic ?? b.holder).number);
};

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
