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
  return held === bundle.holders ? topics : topics.filter(({ schoolClass }) => held.includes(schoolClass));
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

/** What these classes, teachers and topics count. Lessons in periods that are closed to a holder are left out. */
export const readTerms = (school: Compiled, masks: Masks, holders: Holder[], topics: Topic[]): Reading[] => {
  const { dayCount, weekBitOf } = school.slots;
  const readings: Reading[] = [];

  const read = <Owner extends Holder | Topic>(
    terms: Term<Owner>[],
    owners: Owner[],
    scope: 'day' | 'lessons' | 'week',
  ): void => {
    const isTopic = owners === topics;
    const rows = isTopic ? masks.topicBusy : masks.busy;
    const lessons = scope === 'lessons' ? masks.topicLessons : null;
    for (let t = 0; t < terms.length; t++) {
      const { name, normOf, count: countIn, periods } = terms[t]!;
      for (let o = 0; o < owners.length; o++) {
        const owner = owners[o]!;
        const norm = normOf(owner);
        if (norm === null) continue;
        const topic = isTopic ? (owner as Topic) : null;
        const holder = topic === null ? (owner as Holder) : topic.schoolClass;
        const { open } = holder;
        let days = 0;
        for (let day = 0, key = owner.dayRow; day < dayCount; day++, key++) {
          const busy = rows[key]! & open[day]!;
          if (scope === 'week') {
            if (busy !== 0) days |= weekBitOf[day]!;
            continue;
          }
          const count = countIn(lessons === null ? busy : lessons[key]!, norm, open[day]!);
          if (count === 0) continue;
          const mask = periods ? periods(busy, norm, open[day]!) : busy;
          readings.push({ name, holder, topic, day, mask, amount: lessons?.[key] ?? COUNT[busy]!, norm, count });
        }
        const count = scope === 'week' ? countIn(days, norm, 0) : 0;
        if (count > 0) readings.push({ name, holder, topic, day: NONE, mask: days, amount: COUNT[days]!, norm, count });
      }
    }
  };

  read(TERMS.holderDay, holders, 'day');
  read(TERMS.holderWeek, holders, 'week');
  read(TERMS.topicDay, topics, 'day');
  read(TERMS.topicLessons, topics, 'lessons');
  read(TERMS.topicWeek, topics, 'week');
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
