import { MAX_LESSON_LENGTH, MAX_PERIODS, type Week } from '@school-timetable/timetable';

import type { Incoming } from '../incoming';
import { type Load, loadsOf } from './loads';

const FEWEST_PERIODS = 6;
const SHORTEST_MORNING = 4;

const fits = ({ hours, longLessons }: Load, days: number, morning: number, afternoon: number): boolean => {
  for (let length = 2; length <= MAX_LESSON_LENGTH; length++) {
    const places = days * (Math.floor(morning / length) + Math.floor(afternoon / length));
    if (longLessons.filter((each) => each >= length).length > places) return false;
  }
  return hours <= days * (morning + afternoon);
};

/**
 * The shortest usual week with room for every class, teacher and room: five days, or else six, with lunch. When none has,
 * it is the longest, and the pre-check then names who is too busy.
 */
export const chooseWeek = (incoming: Incoming): Week => {
  const loads = Object.values(loadsOf(incoming)).flatMap((each) => [...each.values()]);
  const longest = loads.reduce((most, { longLessons }) => longLessons.reduce((a, b) => Math.max(a, b), most), 1);
  const weeks = [5, 6].flatMap((days) =>
    Array.from({ length: MAX_PERIODS - FEWEST_PERIODS }, (_, i) => {
      const periods = FEWEST_PERIODS + i;
      const morning = Math.max(SHORTEST_MORNING, longest, Math.ceil(periods / 2));
      return { days, morning, afternoon: periods - morning };
    }),
  );
  const { days, morning, afternoon } =
    weeks.find((week) => loads.every((load) => fits(load, week.days, week.morning, week.afternoon))) ??
    weeks[weeks.length - 1]!;
  return {
    days: Array.from({ length: days }, (_, day) => day),
    periodsPerDay: afternoon > 0 ? morning + 1 + afternoon : morning,
    lunchPeriod: afternoon > 0 ? morning + 1 : null,
    halfDays: [],
    startTime: '08:00',
    periodMinutes: 60,
  };
};
