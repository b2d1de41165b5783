import * as z from 'zod';

export const LAST_DAY = 5;
export const MAX_PERIODS = 12;
const MINUTES_A_DAY = 24 * 60;

export const daySchema = z.int().min(0).max(LAST_DAY);
export const periodSchema = z.int().min(1).max(MAX_PERIODS);
export const cellSchema = z.object({ day: daySchema, period: periodSchema });

/** Day 0 is Monday. Periods count from 1, lunch included. */
export type Cell = z.output<typeof cellSchema>;

const CLOCK_TIME = /^([01]?\d|2[0-3])[:.hH]([0-5]\d)(?::00)?$/;

const startTimeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(CLOCK_TIME, 'must be a time such as 08:00')
  .overwrite((time) => time.replace(CLOCK_TIME, '$1:$2').padStart(5, '0'));

export const weekShape = {
  days: z
    .array(daySchema)
    .min(1)
    .overwrite((days) => [...new Set(days)].sort((a, b) => a - b)),
  periodsPerDay: periodSchema,
  startTime: startTimeSchema,
  periodMinutes: z.int().min(30).max(90),
  lunchPeriod: periodSchema.nullable().default(null),
  halfDays: z.array(z.object({ day: daySchema, lastPeriod: periodSchema })).default([]),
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

const startMinuteOf = (week: Week, period: number): number =>
  Number(week.startTime.slice(0, 2)) * 60 + Number(week.startTime.slice(3)) + (period - 1) * week.periodMinutes;

const clockTime = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

export const periodTimes = (week: Week, period: number): { start: string; end: string } => ({
  start: clockTime(startMinuteOf(week, period)),
  end: clockTime(startMinuteOf(week, period + 1)),
});

const WEEK_FAULTS = {
  lunchOutsideDay: 'comes after the last period of the day',
  halfDayTooLong: 'has a half day that ends after the last period of the day',
  halfDayRepeated: 'lists the same day twice',
  pastMidnight: 'makes the day pass midnight',
  noUsableSlot: 'leaves no period for lessons',
};

/** Found in the `params.fault` of a validation issue, for wording in the user's language. */
export type WeekFault = keyof typeof WEEK_FAULTS;

/** The rules between a week's fields, for `superRefine` on any schema built from `weekShape`. */
export const refineWeek = (week: Week, context: z.RefinementCtx): void => {
  const refuse = (field: keyof Week, fault: WeekFault): void =>
    context.addIssue({ code: 'custom', path: [field], message: WEEK_FAULTS[fault], params: { fault } });

  if ((week.lunchPeriod ?? 0) > week.periodsPerDay) refuse('lunchPeriod', 'lunchOutsideDay');
  if (week.halfDays.some((half) => half.lastPeriod > week.periodsPerDay)) refuse('halfDays', 'halfDayTooLong');
  if (new Set(week.halfDays.map((half) => half.day)).size < week.halfDays.length) refuse('halfDays', 'halfDayRepeated');
  if (CLOCK_TIME.test(week.startTime) && startMinuteOf(week, week.periodsPerDay + 1) > MINUTES_A_DAY) {
    refuse('startTime', 'pastMidnight');
  }
  if (week.lunchPeriod === 1 && week.days.length > 0 && week.days.every((day) => lastPeriodOf(week, day) === 1)) {
    refuse('lunchPeriod', 'noUsableSlot');
  }
};

export const weekSchema = z.object(weekShape).superRefine(refineWeek);

/** The week alone, out of a school or anything else that has one. */
export const weekOf = ({ days, periodsPerDay, startTime, periodMinutes, lunchPeriod, halfDays }: Week): Week => ({
  days,
  periodsPerDay,
  startTime,
  periodMinutes,
  lunchPeriod,
  halfDays,
});

const weekKey = (week: Week): string =>
  JSON.stringify({ ...weekOf(week), halfDays: week.days.map((day) => lastPeriodOf(week, day)) });

export const isSameWeek = (a: Week, b: Week): boolean => weekKey(a) === weekKey(b);
