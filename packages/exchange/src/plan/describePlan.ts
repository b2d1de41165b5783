import { daysInOrder, type Week } from '@school-timetable/timetable';
import { createWording, sayIn, shortDayName, type WordingLanguage } from '@school-timetable/wording';

import type { Outcome } from './planImport';

export const describeWeek = (language: WordingLanguage, week: Week): string => {
  const say = sayIn(language);
  const days = daysInOrder(week).map((day) => shortDayName(language, day));
  const plain = say('importing.week', { days: days.join(' '), count: week.periodsPerDay });
  return week.halfDays.reduce(
    (text, { day, lastPeriod }) =>
      say('importing.shorterDay', { week: text, day: shortDayName(language, day), period: lastPeriod }),
    week.lunchPeriod ? say('importing.weekWithLunch', { week: plain, period: week.lunchPeriod }) : plain,
  );
};

export const describeBlockers = (language: WordingLanguage, { result, blockers }: Outcome, most: number): string[] => {
  if (blockers.length === 0) return [];
  const words = createWording(language, result.data);
  return blockers.slice(0, most).map((blocker) => words.blocker(blocker).text);
};
