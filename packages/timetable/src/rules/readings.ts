// Reads the table of terms off a timetable's masks. The report, its cases and the effect of an edit all come from here.
import { COUNT, type Holder, NONE, type Topic, weekMask } from '../compile';
import { distinct } from '../lists';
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
  const readings = {} as Readings;

  /** Of each owner, a term reads the week mask, each day's mask, or each day's number of lessons. */
  const read = <Of extends Holder | Topic>(terms: Term<Of>[], owners: Of[], scope: Scope): void => {
    const { weekBitOf } = board.school.slots;
    const { topicLessons } = board;
    const areTopics = owners === (topics as Of[]);
    const masks = areTopics ? board.topicBusy : board.busy;
    const days = scope === 'week' ? [NONE] : (on ?? weekBitOf.map((_, day) => day));
    const countsLessons = scope === 'lessons';
    for (const { name, normOf, count: countIn, periods, fewestLessons } of terms) {
      const found: Reading[] = (readings[name] = []);
      for (let i = 0, { length } = owners; i < length; i++) {
        const owner = owners[i]!;
        const norm = normOf(owner);
        if (norm === null) continue;
        const topic = areTopics ? (owner as Topic) : null;
        const holder = topic ? topic.schoolClass : (owner as Holder);
        const { dayRow } = owner;
        const opens = holder.open;
        for (let d = 0, { length } = days, fewest = fewestLessons?.(norm); d < length; d++) {
          const day = days[d]!;
          if (fewest && topicLessons[dayRow + day]! < fewest) continue;
          const open = day < 0 ? 0 : opens[day]!;
          const busy = day < 0 ? weekMask(weekBitOf, masks, dayRow, opens) : masks[dayRow + day]! & open;
          const count = countIn(countsLessons ? topicLessons[dayRow + day]! : busy, norm, open);
          if (!count) continue;
          const amount = countsLessons ? topicLessons[dayRow + day]! : COUNT[busy]!;
          found.push({ name, holder, topic, day, mask: periods?.(busy, norm, open) ?? busy, amount, norm, count });
        }
      }
    }
  };

  // Bunching's norm is a fraction. Read later, it would make an interpreter rebuild every reading before it.
  read(all.topicLessons, topics, 'lessons');
  read(all.holderDay, holders, 'day');
  read(all.holderWeek, holders, 'week');
  read(all.topicDay, topics, 'day');
  read(all.topicWeek, topics, 'week');
  return readings;
};

/** The holders and the topics of these blocks, each once. */
export const ownersOf = (blocks: BoardBlock[]): [Holder[], Topic[]] => [
  distinct(([] as Holder[]).concat(...blocks.map(({ held }) => held))),
  distinct(([] as Topic[]).concat(...blocks.map(({ topics }) => topics))),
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
