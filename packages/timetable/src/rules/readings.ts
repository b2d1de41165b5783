// Reads the table of terms off a timetable's masks. The report, its cases and the effect of an edit all come from here.
import { cachedByIdentity } from '../cachedByIdentity';
import { type Compiled, COUNT, type Holder, NONE, type Topic, topicsOf } from '../compile';
import { DISCOMFORT_WEIGHTS, type DiscomfortName, isDiscomfort, type Term, type TermName, TERMS } from '../terms';
import type { Board, BoardBlock } from './board';

/** By `dayRow + day`: the periods of each holder and each topic, and the number of each topic's lessons. */
export type Masks = { busy: Uint16Array; topicBusy: Uint16Array; topicLessons: Uint16Array };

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

/** A block's topic in each class that it holds. `ofBundle` is that of the school's topics. */
export const topicsIn = (ofBundle: Topic[][], { bundle, held }: BoardBlock): Topic[] => {
  if (bundle === null) return [];
  const topics = ofBundle[bundle.number]!;
  const holdsAll = held === bundle.holders || (topics.length === 1 && held[0] === topics[0]!.schoolClass);
  return holdsAll ? topics : topics.filter(({ schoolClass }) => held.includes(schoolClass));
};

/** Adds the blocks to their topics' masks or, with a `change` of −1, takes them out. */
export const markTopics = (school: Compiled, masks: Masks, blocks: readonly BoardBlock[], change: number): void => {
  const { ofBundle } = topicsOf(school);
  const { topicBusy, topicLessons } = masks;
  for (let b = 0; b < blocks.length; b++) {
    const { day, periods } = blocks[b]!;
    const topics = topicsIn(ofBundle, blocks[b]!);
    for (let i = day === NONE ? -1 : topics.length - 1; i >= 0; i--) {
      const key = topics[i]!.dayRow + day;
      topicBusy[key] = change < 0 ? topicBusy[key]! & ~periods : topicBusy[key]! | periods;
      topicLessons[key]! += change;
    }
  }
};

export const masksOf = cachedByIdentity(({ school, busy, blocks }: Board): Masks => {
  const size = topicsOf(school).all.length * school.slots.dayCount;
  const masks = { busy, topicBusy: new Uint16Array(size), topicLessons: new Uint16Array(size) };
  markTopics(school, masks, blocks, 1);
  return masks;
});

/** What is read: classes and teachers, or topics, with their rows of day masks. */
type Owners<Owner> = { owners: Owner[]; holders: Holder[]; topics: Topic[] | null; rows: Uint16Array };

/** With `lessons`, the terms count those and not the masks. */
const readDays = <Owner extends Holder | Topic>(
  readings: Reading[],
  terms: Term<Owner>[],
  { owners, holders, topics, rows }: Owners<Owner>,
  days: number[],
  lessons: Uint16Array | null,
): void => {
  for (let t = 0; t < terms.length; t++) {
    const { name, normOf, count: countIn, periods } = terms[t]!;
    for (let i = 0; i < owners.length; i++) {
      const norm = normOf(owners[i]!);
      if (norm === null) continue;
      const { dayRow } = owners[i]!;
      const holder = holders[i]!;
      const { open } = holder;
      for (let d = 0, dayCount = days.length; d < dayCount; d++) {
        const day = days[d]!;
        const value = lessons === null ? rows[dayRow + day]! & open[day]! : lessons[dayRow + day]!;
        const count = countIn(value, norm, open[day]!);
        if (count === 0) continue;
        const busy = rows[dayRow + day]! & open[day]!;
        const mask = periods ? periods(busy, norm, open[day]!) : busy;
        const amount = lessons === null ? COUNT[busy]! : value;
        readings.push({ name, holder, topic: topics && topics[i]!, day, mask, amount, norm, count });
      }
    }
  }
};

const readWeeks = <Owner extends Holder | Topic>(
  readings: Reading[],
  terms: Term<Owner>[],
  { owners, holders, topics, rows }: Owners<Owner>,
  weekBitOf: number[],
): void => {
  for (let t = 0; t < terms.length; t++) {
    const { name, normOf, count: countIn } = terms[t]!;
    for (let i = 0; i < owners.length; i++) {
      const norm = normOf(owners[i]!);
      if (norm === null) continue;
      const { dayRow } = owners[i]!;
      const holder = holders[i]!;
      const { open } = holder;
      let mask = 0;
      for (let day = open.length - 1; day >= 0; day--) if (rows[dayRow + day]! & open[day]!) mask |= weekBitOf[day]!;
      const count = countIn(mask, norm, 0);
      if (count === 0) continue;
      readings.push({ name, holder, topic: topics && topics[i]!, day: NONE, mask, amount: COUNT[mask]!, norm, count });
    }
  }
};

/**
 * What these classes, teachers and topics count, on these days and in the week. Lessons in periods that are closed to
 * a holder are left out.
 */
export const readTerms = (
  { slots: { weekBitOf } }: Compiled,
  masks: Masks,
  holders: Holder[],
  topics: Topic[],
  days = [...weekBitOf.keys()],
): Reading[] => {
  const readings: Reading[] = [];
  const ofHolders = { owners: holders, holders, topics: null, rows: masks.busy };
  const ofTopics = { owners: topics, holders: topics.map((topic) => topic.schoolClass), topics, rows: masks.topicBusy };
  readDays(readings, TERMS.holderDay, ofHolders, days, null);
  readWeeks(readings, TERMS.holderWeek, ofHolders, weekBitOf);
  readDays(readings, TERMS.topicDay, ofTopics, days, null);
  readDays(readings, TERMS.topicLessons, ofTopics, days, masks.topicLessons);
  readWeeks(readings, TERMS.topicWeek, ofTopics, weekBitOf);
  return readings;
};

export const readingsOf = cachedByIdentity((board: Board): Reading[] => {
  const { school } = board;
  return readTerms(school, masksOf(board), school.classes.concat(school.teachers), topicsOf(school).all);
});

const NO_DISCOMFORT = Object.fromEntries(['discomfort', ...DISCOMFORT_NAMES].map((name) => [name, 0])) as Discomfort;

/** The discomfort in `readings`, less that in `before`. */
export const discomfortIn = (readings: readonly Reading[], before: readonly Reading[] = []): Discomfort => {
  const sums = { ...NO_DISCOMFORT };
  const add = (name: TermName, count: number): void => {
    if (!isDiscomfort(name)) return;
    sums[name] += count;
    sums.discomfort += count * DISCOMFORT_WEIGHTS[name];
  };
  readings.forEach(({ name, count }) => add(name, count));
  before.forEach(({ name, count }) => add(name, -count));
  return sums;
};
