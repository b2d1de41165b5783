import { inspect, isStale, type SchoolData, type TimetableVersion, type Week } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import type { Question } from '../../components/confirm';

/** What to ask before a version is handed out, if anything. `today` is the school's week as it is now. */
export const doubtsAbout = (
  t: TFunction,
  version: TimetableVersion,
  data: SchoolData,
  today: Week,
): Question | null => {
  const { conflicts, missing } = inspect(data, version.lessons);
  const [first, ...more] = [
    conflicts.length > 0 && [t('pdf.conflictsTitle', { count: conflicts.length }), t('pdf.conflictsHint')],
    isStale(version, today) && [t('pdf.staleTitle'), t('pdf.staleHint')],
    missing > 0 && [t('pdf.incompleteTitle', { count: missing }), t('pdf.incompleteHint')],
  ].filter((doubt) => doubt !== false);
  if (!first) return null;
  const message = [first[1], ...more.map(([title, hint]) => `${title}. ${hint}`)].join('\n\n');
  return { title: first[0]!, message, action: t('pdf.exportAnyway') };
};
