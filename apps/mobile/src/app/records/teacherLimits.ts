import type { Teacher } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import { readWholeNumber } from '../forms/typedValues';
import { detailLine } from './detailLine';

export const TEACHER_LIMITS = ['maxWeeklyHours', 'maxDailyHours', 'maxDays'] as const;
export type TeacherLimit = (typeof TEACHER_LIMITS)[number];

export const readLimit = (limit: TeacherLimit, typed: string): number | null =>
  readWholeNumber(typed, limit === 'maxDays' ? 'days' : 'hours');

/** The limits that a teacher has besides the weekly maximum. */
export const limitsLine = (
  t: TFunction,
  { maxDailyHours, maxDays }: Pick<Teacher, 'maxDailyHours' | 'maxDays'>,
): string =>
  detailLine(
    !!maxDailyHours && t('teacher.hoursADay', { count: maxDailyHours }),
    !!maxDays && t('teacher.daysAWeek', { count: maxDays }),
  );
