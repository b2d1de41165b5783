import type { Cell } from '@school-timetable/timetable';

import { dayName } from '../../translations/days';
import { i18n } from '../../translations/i18n';

const known = new Map<string, string>();

/** "Monday, period 1:". Every cell's label starts with it, so it is translated once. */
export const placeOf = (language: string, { day, period }: Cell): string => {
  const key = `${language} ${day} ${period}`;
  if (!known.has(key)) {
    const t = i18n.getFixedT(language);
    known.set(key, t('grid.cell', { day: dayName(t, day), period }));
  }
  return known.get(key)!;
};
