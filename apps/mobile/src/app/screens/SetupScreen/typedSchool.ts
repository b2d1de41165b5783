import { type School, type Week, weekShape } from '@school-timetable/timetable';

import { readClockTime, readWholeNumber } from '../../forms/typedValues';

export type TypedSchool = Pick<Week, 'days' | 'halfDays'> &
  Record<'name' | 'periodsPerDay' | 'startTime' | 'periodMinutes' | 'lunchPeriod', string>;

export const typedSchoolOf = (school: School): TypedSchool => ({
  ...school,
  periodsPerDay: String(school.periodsPerDay),
  periodMinutes: String(school.periodMinutes),
  lunchPeriod: String(school.lunchPeriod ?? ''),
});

/** A half day counts only on a working day, and only if it ends early. */
export const readSchool = (typed: TypedSchool): School => {
  const periodsPerDay = Number(typed.periodsPerDay);
  return {
    ...typed,
    periodsPerDay,
    startTime: readClockTime(typed.startTime),
    periodMinutes: readWholeNumber(typed.periodMinutes, 'minutes')!,
    lunchPeriod: readWholeNumber(typed.lunchPeriod),
    halfDays: typed.halfDays.filter(({ day, lastPeriod }) => typed.days.includes(day) && lastPeriod < periodsPerDay),
  };
};

/** The week to draw while the user types. A time that is not valid yet keeps its saved value. */
export const previewOf = (typed: TypedSchool, saved: Week): Week => {
  const week = readSchool(typed);
  return {
    ...week,
    startTime: weekShape.startTime.catch(saved.startTime).parse(week.startTime),
    periodMinutes: weekShape.periodMinutes.catch(saved.periodMinutes).parse(week.periodMinutes),
  };
};

/** The last period before lunch, or else the middle of the day. */
export const usualHalfDayEnd = ({ lunchPeriod, periodsPerDay }: Week): number =>
  lunchPeriod !== null && lunchPeriod > 1 ? lunchPeriod - 1 : Math.ceil(periodsPerDay / 2);
