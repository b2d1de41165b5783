import type { TFunction } from 'i18next';

const DAY_KEYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

export const dayName = (t: TFunction, day: number): string => t(`days.${DAY_KEYS[day]!}`);

export const shortDayName = (t: TFunction, day: number): string => t(`shortDays.${DAY_KEYS[day]!}`);
