import {
  type Bells,
  DAYS_A_WEEK,
  periodTimes,
  type School,
  schoolSchema,
  type Week,
  weekSchema,
} from '@school-timetable/timetable';

import { readClockTime, readWholeNumber } from '../../forms/typedValues';
import type { TypedFields } from '../../forms/useCheckedForm';

/** A break with no minutes only keeps long lessons from spanning it. */
export type TypedBreak = { afterPeriod: number; minutes: string; canSpan: boolean };
export type TypedTimes = { period: number; start: string; end: string };
export type TypedBells = Record<'startTime' | 'periodMinutes' | 'lunchMinutes', string> & {
  breaks: TypedBreak[];
  ownTimes: TypedTimes[];
};
export type TypedSchool = TypedBells &
  Pick<Week, 'days' | 'halfDays'> &
  Record<'name' | 'periodsPerDay' | 'lunchPeriod' | 'firstDay', string> & {
    otherBells: (TypedBells & { days: number[] })[];
  };

const typedBellsOf = (bells: Bells, breaksAfter: readonly number[] = []): TypedBells => {
  const { breaks = [], ownTimes = [] } = bells;
  const periods = [...new Set([...breaks.map(({ afterPeriod }) => afterPeriod), ...breaksAfter])];
  return {
    startTime: bells.startTime,
    periodMinutes: String(bells.periodMinutes),
    lunchMinutes: String(bells.lunchMinutes ?? ''),
    breaks: periods.map((afterPeriod) => ({
      afterPeriod,
      minutes: String(breaks.find((pause) => pause.afterPeriod === afterPeriod)?.minutes ?? ''),
      canSpan: !breaksAfter.includes(afterPeriod),
    })),
    ownTimes,
  };
};

export const typedSchoolOf = (school: School): TypedSchool => ({
  name: school.name,
  days: school.days,
  firstDay: String(school.firstDay ?? 0),
  halfDays: school.halfDays,
  periodsPerDay: String(school.periodsPerDay),
  lunchPeriod: String(school.lunchPeriod ?? ''),
  ...typedBellsOf(school, school.breaksAfter),
  otherBells: (school.otherBells ?? []).map((bells) => ({ days: bells.days, ...typedBellsOf(bells) })),
});

const hasMinutes = ({ minutes }: TypedBreak): boolean => (readWholeNumber(minutes, 'minutes') ?? 0) !== 0;

/** Where a break's minutes are in what `readSchool` gives, or −1 if it has none. */
export const placeAmongTimed = (breaks: readonly TypedBreak[], pause: TypedBreak): number =>
  breaks.filter(hasMinutes).indexOf(pause);

const readBells = (typed: TypedBells): Bells => ({
  startTime: readClockTime(typed.startTime),
  periodMinutes: readWholeNumber(typed.periodMinutes, 'minutes')!,
  lunchMinutes: readWholeNumber(typed.lunchMinutes, 'minutes'),
  breaks: typed.breaks
    .filter(hasMinutes)
    .map(({ afterPeriod, minutes }) => ({ afterPeriod, minutes: readWholeNumber(minutes, 'minutes')! })),
  ownTimes: typed.ownTimes.map(({ period, start, end }) => ({
    period,
    start: readClockTime(start),
    end: readClockTime(end),
  })),
});

/** Lunch and half days that the week has no room for are left out, but stay typed in case it grows again. */
export const readSchool = (typed: TypedSchool): School => {
  const { name, days } = typed;
  const periodsPerDay = Number(typed.periodsPerDay);
  const lunchPeriod = Number(typed.lunchPeriod);
  return {
    name,
    days,
    firstDay: Number(typed.firstDay),
    periodsPerDay,
    lunchPeriod: lunchPeriod > 0 && lunchPeriod <= periodsPerDay ? lunchPeriod : null,
    halfDays: typed.halfDays.filter(({ day, lastPeriod }) => days.includes(day) && lastPeriod < periodsPerDay),
    breaksAfter: typed.breaks.filter(({ canSpan }) => !canSpan).map(({ afterPeriod }) => afterPeriod),
    ...readBells(typed),
    otherBells: typed.otherBells.map((bells) => ({ days: bells.days, ...readBells(bells) })),
  };
};

/** The school as its form would save it untouched, to tell what the user changed. */
export const untouched = (school: School): School => schoolSchema.parse(readSchool(typedSchoolOf(school)));

/** When a period would be without times of its own. Empty while the bells are not valid. */
export const usualTimes = (week: Week, typed: TypedBells, period: number): TypedTimes => {
  const ownTimes = typed.ownTimes.filter((times) => times.period < period);
  const { data } = weekSchema.safeParse({
    ...readBells({ ...typed, ownTimes }),
    days: [0],
    periodsPerDay: week.periodsPerDay,
    lunchPeriod: week.lunchPeriod,
  });
  return { period, ...(data ? periodTimes(data, period) : { start: '', end: '' }) };
};

/** The last period before lunch, or else the middle of the day. */
export const usualHalfDayEnd = ({ lunchPeriod, periodsPerDay }: Week): number =>
  lunchPeriod !== null && lunchPeriod > 1 ? lunchPeriod - 1 : Math.ceil(periodsPerDay / 2);

export const periodsUpTo = (last: number): number[] => Array.from({ length: last }, (_, i) => i + 1);

export const weekdaysFrom = (first: number): number[] =>
  Array.from({ length: DAYS_A_WEEK }, (_, i) => (first + i) % DAYS_A_WEEK);

/** The part of the form that a group of fields shows and changes. */
export type Part<Typed> = TypedFields<Typed> & { week: Week };
