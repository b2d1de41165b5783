// Reads the table of terms off a timetable's masks. The report, its cases and the effect of an edit all come from here.
import { COUNT, type Holder, NONE, type Topic } from '../compile';
import { DISCOMFORT_WEIGHTS, type DiscomfortName, isLimit, type Term, type TermName, TERMS } from '../terms';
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

/** Each term's are in the order of their owners. */
export type Readings = Record<TermName, Reading[]>;

export const DISCOMFORT_NAMES = Object.keys(DISCOMFORT_WEIGHTS) as DiscomfortName[];

/** Each term's count, and their weighted sum. It never changes the score. */
export type Discomfort = Record<DiscomfortName | 'discomfort', number>;

type Scope = 'day' | 'lessons' | 'week';

/** What `all` the terms count for these owners, `on` these days or all, and in the week. Closed periods are left out. */
export const readTerms = (board: Board, holders: Holder[], topics: Topic[], on?: number[], all = TERMS): Readings => {
  const { busy: holderBusy, topicBusy, topicLessons } = board;
  const { weekBitOf } = board.school.slots;
  const readings = {} as Readings;

  /** Of each owner's `rows`, a term reads the week mask, each day's mask, or each day's number of lessons. */
  const read = <Of extends Holder | Topic>(terms: Term<Of>[], owners: Of[], scope: Scope, rows: number[]): void =>
    terms.forEach(({ name, normOf, count: countIn, periods, fewestLessons }) => {
      const found: Reading[] = (readings[name] = []);
      const areTopics = owners === (topics as Of[]);
      const unmasked = scope === 'lessons' ? -1 : 0;
      const isWeek = scope === 'week';
      const note = (owner: Of, day: number, value: number, norm: number, count: number): void => {
        const topic = areTopics ? (owner as Topic) : null;
        const holder = topic?.schoolClass ?? (owner as Holder);
        const open = isWeek ? 0 : holder.open[day]!;
        const busy = unmasked ? topicBusy[owner.dayRow + day]! & open : value;
        const mask = periods ? periods(busy, norm, open) : busy;
        const amount = unmasked ? value : COUNT[busy]!;
        found.push({ name, holder, topic, day, mask, amount, norm, count });
      };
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
        for (let d = 0, { length } = on ?? opens, fewest = fewestLessons?.(norm); d < length; d++) {
          const day = on ? on[d]! : d;
          if (fewest && topicLessons[dayRow + day]! < fewest) continue;
          const open = opens[day]!;
          const value = rows[dayRow + day]! & (open | unmasked);
          const count = countIn(value, norm, open);
          if (count) note(owner, day, value, norm, count);
        }
      });
    });

  read(all.holderDay, holders, 'day', holderBusy);
  read(all.holderWeek, holders, 'week', holderBusy);
  read(all.topicDay, topics, 'day', topicBusy);
  read(all.topicLessons, topics, 'lessons', topicLessons);
  read(all.topicWeek, topics, 'week', topicBusy);
  return readings;
};

/** The holders and the topics of these blocks, each once. */
export const ownersOf = (blocks: BoardBlock[]): [Holder[], Topic[]] => [
  [...new Set(([] as Holder[]).concat(...blocks.map(({ held }) => held)))],
  [...new Set(([] as Topic[]).concat(...blocks.map(({ topics }) => topics)))],
];

/** The board's readings, with those that these blocks bear on taken anew. */
export const readAgain = (board: Board, blocks: BoardBlock[]): Readings => {
  const [holders, topics] = ownersOf(blocks);
  const stale = new Set([...holders, ...topics]);
  const readings = readTerms(board, holders, topics);
  for (const name of Object.keys(readings) as TermName[]) {
    const kept = board.readings[name].filter(({ topic, holder }) => !stale.has(topic ?? holder));
    readings[name] = kept
      .concat(readings[name])
      .sort((a, b) => (a.topic ?? a.holder).number - (b.topic ?? b.holder).number);
  }
  return readings;
};

export const limitsPassed = (readings: Readings): Reading[] =>
  (Object.keys(readings) as TermName[]).filter(isLimit).flatMap((name) => readings[name]);

const casesIn = (readings: Reading[]): number => readings.reduce((sum, { count }) => sum + count, 0);

/** The discomfort in `readings`, less that in `before`. */
export const discomfortIn = (readings: Readings, before?: Readings): Discomfort => {
  const sums = { discomfort: 0 } as Discomfort;
  DISCOMFORT_NAMES.forEach((name) => {
    sums[name] = casesIn(readings[name]) - (before ? casesIn(before[name]) : 0);
    sums.discomfort += sums[name] * DISCOMFORT_WEIGHTS[name];
  });
  return sums;
};
