import * as z from 'zod';

import { distinct } from '../lists';

export const DAYS_A_WEEK = 7;
export const LAST_DAY = DAYS_A_WEEK - 1;
export const MAX_PERIODS = 12;
const MAX_PAUSE_MINUTES = 240;
const MINUTES_A_DAY = 24 * 60;

export const daySchema = z.int().min(0).max(LAST_DAY);
export const periodSchema = z.int().min(1).max(MAX_PERIODS);
export const cellSchema = z.object({ day: daySchema, period: periodSchema });

/** Day 0 is Monday. Periods count from 1, lunch included. */
export type Cell = z.output<typeof cellSchema>;

const daysSchema = z
  .array(daySchema)
  .min(1)
  .overwrite((days) => distinct(days).sort((a, b) => a - b));

const CLOCK_TIME = /^([01]?\d|2[0-3])[:.hH]([0-5]\d)(?::00)?$/;

const clockTimeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(CLOCK_TIME, 'must be a time such as 08:00')
  .overwrite((time) => time.replace(CLOCK_TIME, '$1:$2').padStart(5, '0'));

const pauseMinutesSchema = z.int().min(1).max(MAX_PAUSE_MINUTES);

/** The clock times of a day. Each period starts when the one before it, and any break after that, has ended. */
const bellsShape = {
  startTime: clockTimeSchema,
  periodMinutes: z.int().min(30).max(90),
  /** That of a period, when absent. */
  lunchMinutes: pauseMinutesSchema.nullish(),
  /** Only their times: `breaksAfter` says which of them a long lesson cannot span. */
  breaks: z
    .array(z.object({ afterPeriod: periodSchema, minutes: pauseMinutesSchema }))
    .max(MAX_PERIODS)
    .optional(),
  ownTimes: z
    .array(z.object({ period: periodSchema, start: clockTimeSchema, end: clockTimeSchema }))
    .max(MAX_PERIODS)
    .optional(),
};

export type Bells = z.output<z.ZodObject<typeof bellsShape>>;

export const weekShape = {
  days: daysSchema,
  firstDay: daySchema.optional(),
  periodsPerDay: periodSchema,
  lunchPeriod: periodSchema.nullable().default(null),
  halfDays: z.array(z.object({ day: daySchema, lastPeriod: periodSchema })).default([]),
  breaksAfter: z.array(periodSchema).max(MAX_PERIODS).optional(),
  ...bellsShape,
  otherBells: z
    .array(z.object({ days: daysSchema, ...bellsShape }))
    .max(DAYS_A_WEEK)
    .optional(),
};

export type Week = z.output<z.ZodObject<typeof weekShape>>;

export type CellKind = 'usable' | 'lunch' | 'pastHalfDay' | 'outsideWeek';

const lastPeriodOf = (week: Week, day: number): number =>
  week.halfDays.find((half) => half.day === day)?.lastPeriod ?? week.periodsPerDay;

export const cellKind = (week: Week, { day, period }: Cell): CellKind => {
  if (!week.days.includes(day) || period < 1 || period > week.periodsPerDay) return 'outsideWeek';
  if (period > lastPeriodOf(week, day)) return 'pastHalfDay';
  return period === week.lunchPeriod ? 'lunch' : 'usable';
};

/** Every cell that can hold a lesson, day by day. Their count is a class's capacity. */
export const usableCells = (week: Week): Cell[] =>
  week.days
    .flatMap((day) => Array.from({ length: week.periodsPerDay }, (_, i) => ({ day, period: i + 1 })))
    .filter((cell) => cellKind(week, cell) === 'usable');

/** How many days after the week's first this one comes. */
export const placeInWeek = (week: Week, day: number): number =>
  (day - (week.firstDay ?? 0) + DAYS_A_WEEK) % DAYS_A_WEEK;

/** The working days as a timetable shows them, from the day that the week starts on. */
export const daysInOrder = (week: Week): number[] =>
  week.days.slice().sort((a, b) => placeInWeek(week, a) - placeInWeek(week, b));

export const bellsOn = (week: Week, day: number): Bells =>
  week.otherBells?.find(({ days }) => days.includes(day)) ?? week;

const minuteOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** By period − 1, in minutes from midnight. */
const minutesOfPeriods = (week: Week, bells: Bells, count: number): { start: number; end: number }[] => {
  let next = minuteOf(bells.startTime);
  return Array.from({ length: count }, (_, i) => {
    const period = i + 1;
    const own = bells.ownTimes?.find((times) => times.period === period);
    const minutes = (period === week.lunchPeriod && bells.lunchMinutes) || bells.periodMinutes;
    const times = own ? { start: minuteOf(own.start), end: minuteOf(own.end) } : { start: next, end: next + minutes };
    next = times.end + (bells.breaks?.find(({ afterPeriod }) => afterPeriod === period)?.minutes ?? 0);
    return times;
  });
};

const clockTime = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** Without a day, by the school's usual bells. */
export const periodTimes = (week: Week, period: number, day?: number): { start: string; end: string } => {
  const { start, end } = minutesOfPeriods(week, day === undefined ? week : bellsOn(week, day), period)[period - 1]!;
  return { start: clockTime(start), end: clockTime(end) };
};

/** Their keys are in the `params.fault` of a validation issue, for wording in the user's language. */
const WEEK_FAULTS = {
  lunchOutsideDay: 'comes after the last period of the day',
  halfDayTooLong: 'has a half day that ends after the last period of the day',
  halfDayRepeated: 'lists the same day twice',
  pastMidnight: 'makes the day pass midnight',
  timesOutOfOrder: 'has a period that ends before it starts, or starts before the one before it ends',
  bellsRepeated: 'lists the same day twice',
  noUsableSlot: 'leaves no period for lessons',
};

/** The rules between a week's fields, for `superRefine` on any schema built from `weekShape`. */
export const refineWeek = (week: Week, context: z.RefinementCtx): void => {
  const refuse = (field: keyof Week, fault: keyof typeof WEEK_FAULTS): void =>
    context.addIssue({ code: 'custom', path: [field], message: WEEK_FAULTS[fault], params: { fault } });

  if ((week.lunchPeriod ?? 0) > week.periodsPerDay) refuse('lunchPeriod', 'lunchOutsideDay');
  if (week.halfDays.some((half) => half.lastPeriod > week.periodsPerDay)) refuse('halfDays', 'halfDayTooLong');
  if (new Set(week.halfDays.map((half) => half.day)).size < week.halfDays.length) refuse('halfDays', 'halfDayRepeated');
  const otherBells = week.otherBells ?? [];
  for (const bells of [week, ...otherBells]) {
    const isUsual = bells === week;
    const periods = minutesOfPeriods(week, bells, Math.min(week.periodsPerDay, MAX_PERIODS));
    if (CLOCK_TIME.test(bells.startTime) && periods.some(({ end }) => end > MINUTES_A_DAY)) {
      refuse(isUsual ? 'startTime' : 'otherBells', 'pastMidnight');
    }
    if (bells.ownTimes && periods.some(({ start, end }, i) => end <= start || start < (periods[i - 1]?.end ?? 0))) {
      refuse(isUsual ? 'ownTimes' : 'otherBells', 'timesOutOfOrder');
    }
  }
  const otherDays = otherBells.flatMap(({ days }) => days);
  if (new Set(otherDays).size < otherDays.length) refuse('otherBells', 'bellsRepeated');
  if (week.lunchPeriod === 1 && week.days.length > 0 && week.days.every((day) => lastPeriodOf(week, day) === 1)) {
    refuse('lunchPeriod', 'noUsableSlot');
  }
};

export const weekSchema = z.object(weekShape).superRefine(refineWeek);

const WEEK_FIELDS = Object.keys(weekShape) as (keyof Week)[];

/** The week alone, out of a school or anything else that has one. */
export const weekOf = (holder: Week): Week =>
  Object.fromEntries(WEEK_FIELDS.flatMap((field) => (field in holder ? [[field, holder[field]]] : []))) as Week;

/** What a week comes to, however it is written. */
const weekKey = (week: Week): string =>
  JSON.stringify([
    week.periodsPerDay,
    week.lunchPeriod,
    distinct(week.breaksAfter ?? []).sort(),
    daysInOrder(week).map((day) => [
      day,
      lastPeriodOf(week, day),
      minutesOfPeriods(week, bellsOn(week, day), week.periodsPerDay),
    ]),
  ]);

export const isSameWeek = (a: Week, b: Week): boolean => weekKey(a) === weekKey(b);
