import type { Lesson, SchoolData } from '@school-timetable/timetable';
import { createWording, type Wording, type WordingLanguage } from '@school-timetable/wording';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchoolData } from '../stores';

/** The sentences for findings about the open school or a version's `own` data, and about `lessons` if they are given. */
export const useWording = (lessons?: readonly Lesson[], own?: SchoolData): Wording => {
  const language = useTranslation().i18n.language as WordingLanguage;
  const today = useSchoolData();
  const data = own ?? today;
  return useMemo(() => createWording(language, data, lessons), [language, data, lessons]);
};
