import type { Language } from '@school-timetable/api';
import * as wording from '@school-timetable/wording';
import type { TFunction } from 'i18next';

const DAYS = [0, 1, 2, 3, 4, 5, 6] as const;
type Day = (typeof DAYS)[number];
type DayNames = Record<`${Day}`, string>;

/** The app's screens name days just as the findings do. */
export const dayNamesIn = (language: Language): { days: DayNames; shortDays: DayNames } => {
  const namedBy = (name: typeof wording.dayName): DayNames =>
    Object.fromEntries(DAYS.map((day) => [day, name(language, day)])) as DayNames;
  return { days: namedBy(wording.dayName), shortDays: namedBy(wording.shortDayName) };
};

export const dayName = (t: TFunction, day: number): string => t(`days.${day as Day}`);

export const shortDayName = (t: TFunction, day: number): string => t(`shortDays.${day as Day}`);
