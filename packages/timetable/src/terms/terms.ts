// Every rule and discomfort that can be read off a mask, stated once. The report, the effect of a move and the search
// all read this table.
import { COUNT, freeBeforeLast, freeBetween, type Holder, type Topic, UNLIMITED } from '../compile';
import { MAX_PERIODS } from '../entities';

export const DISCOMFORT_WEIGHTS = {
  bunching: 10,
  freePeriods: 3,
  loneLessons: 3,
  unevenness: 2,
  longDays: 2,
  teacherGaps: 1,
  scatter: 1,
  closeDays: 1,
  lateLessons: 1,
} as const;

export type DiscomfortName = keyof typeof DISCOMFORT_WEIGHTS;
/** Hard rules. */
export type LimitName = 'dailyMaximum' | 'daysMaximum';
export type TermName = DiscomfortName | LimitName | 'classGaps';

export const isDiscomfort = (name: TermName): name is DiscomfortName => name in DISCOMFORT_WEIGHTS;
export const isLimit = (name: TermName): name is LimitName => name !== 'classGaps' && !isDiscomfort(name);

export type Term<Owner> = {
  name: TermName;
  /** All that the term needs to know of its owner, and the figure that explains it. Null where it does not apply. */
  normOf: (owner: Owner) => number | null;
  /** The cases in one value of its scope. `open` is the holder's, or the topic's class's, open periods of that day. */
  count: (value: number, norm: number, open: number) => number;
  /** The periods to point at, where they are not the day's lessons. */
  periods?: (busy: number, norm: number, open: number) => number;
  /** Only for speed: a day with fewer of the topic's lessons has no case, and is not read. */
  fewestLessons?: (norm: number) => number;
};

/** A term that counts the periods which it points at. */
const eachOf = (periods: Term<never>['count']): Pick<Term<never>, 'count' | 'periods'> => ({
  periods,
  count: (busy, norm, open) => COUNT[periods(busy, norm, open)]!,
});

const beyond = (mask: number, most: number): number => (COUNT[mask]! > most ? COUNT[mask]! - most : 0);

const waits = eachOf((busy, _, open) => freeBetween(busy) & open);

/** The one term that the score counts. */
export const classGaps: Term<Holder> = {
  name: 'classGaps',
  normOf: ({ gapsAllowed }) => (gapsAllowed ? null : 0),
  ...eachOf((busy, _, open) => freeBeforeLast(busy) & open),
};

const USUAL_LONGEST_DAY = 6;

/** The length of a class's longest day when its days are as level as they can be. */
const levelOf = ({ open, hours }: Holder): number => {
  let level = Math.min(MAX_PERIODS, Math.ceil(hours / open.length));
  while (level < MAX_PERIODS && open.reduce((room, mask) => room + Math.min(level, COUNT[mask]!), 0) < hours) level++;
  return level;
};

const longestFairDay = (teacher: Holder): number =>
  Math.max(USUAL_LONGEST_DAY, 1 + Math.ceil(teacher.hours / Math.min(teacher.maxDays, teacher.openDays || 1)));

/** The value is the day mask of a class's or teacher's lessons, within its open periods. */
const holderDay: Term<Holder>[] = [
  {
    name: 'dailyMaximum',
    normOf: ({ maxDailyHours }) => (maxDailyHours < UNLIMITED ? maxDailyHours : null),
    count: beyond,
  },
  classGaps,
  { name: 'freePeriods', normOf: ({ type, gapsAllowed }) => (type === 'class' && gapsAllowed ? 0 : null), ...waits },
  {
    name: 'unevenness',
    normOf: (holder) => (holder.type === 'class' ? levelOf(holder) : null),
    count: (busy, level, open) => Math.max(0, COUNT[busy]! - level, Math.min(COUNT[open]!, level - 1) - COUNT[busy]!),
  },
  { name: 'teacherGaps', normOf: ({ type }) => (type === 'teacher' ? 0 : null), ...waits },
  {
    name: 'loneLessons',
    normOf: ({ type, hours }) => (type === 'teacher' && hours > 1 ? 0 : null),
    count: (busy) => (COUNT[busy] === 1 ? 1 : 0),
  },
  {
    name: 'longDays',
    normOf: (holder) => (holder.type === 'teacher' ? longestFairDay(holder) : null),
    count: beyond,
  },
];

/** The value is the week mask of the days on which a holder has lessons. */
const holderWeek: Term<Holder>[] = [
  {
    name: 'daysMaximum',
    normOf: ({ maxDays }) => (maxDays < UNLIMITED ? maxDays : null),
    count: beyond,
  },
];

/** The value is the day mask of a topic's lessons. */
const topicDay: Term<Topic>[] = [
  {
    name: 'scatter',
    normOf: ({ lessons }) => (lessons > 1 ? 0 : null),
    count: (busy) => (busy === 0 ? 0 : COUNT[busy & ~(busy << 1)]! - 1),
    fewestLessons: () => 2,
  },
  { name: 'lateLessons', normOf: ({ late }) => late || null, ...eachOf((busy, late) => busy & late) },
];

/** The value is the number of a topic's lessons on a day. */
const topicLessons: Term<Topic>[] = [
  {
    name: 'bunching',
    normOf: ({ lessons, openDays }) => lessons / openDays,
    count: (lessons, share, open) => (open === 0 ? 0 : (lessons > share ? lessons - share : share - lessons) | 0),
    fewestLessons: (share) => (share < 1 ? 2 : 0),
  },
];

/** The value is the week mask of the days on which a topic has lessons. */
const topicWeek: Term<Topic>[] = [
  {
    name: 'closeDays',
    normOf: ({ lessons, openDays }) => ((lessons === 2 || lessons === 3) && openDays > lessons ? lessons : null),
    count: (days, lessons) => (COUNT[days] === lessons && freeBetween(days) === 0 ? 1 : 0),
  },
];

/** By scope. */
export const TERMS = { holderDay, holderWeek, topicDay, topicLessons, topicWeek };

const onlyLimits = (terms: Term<Holder>[]): Term<Holder>[] => terms.filter(({ name }) => isLimit(name));
export const LIMITS: typeof TERMS = {
  holderDay: onlyLimits(holderDay),
  holderWeek: onlyLimits(holderWeek),
  topicDay: [],
  topicLessons: [],
  topicWeek: [],
};

/** A term as it holds for one owner. */
export type Applied<Owner> = { term: Term<Owner>; norm: number };

export const applying = <Owner>(terms: readonly Term<Owner>[], owner: Owner): Applied<Owner>[] =>
  terms.map((term) => ({ term, norm: term.normOf(owner) })).filter((it): it is Applied<Owner> => it.norm !== null);
