import type { Lesson, SchoolData } from '@school-timetable/timetable';
import { createWording, type Wording } from '@school-timetable/wording';
import { useMemo } from 'react';

import { useSchoolData } from '../stores';
import { useTranslation } from './useTranslation';

/** The sentences for findings about the open school or a version's `own` data, and about `lessons` if they are given. */
export const useWording = (lessons?: readonly Lesson[], own?: SchoolData): Wording => {
  const { language } = useTranslation();
  const today = useSchoolData();
  const data = own ?? today;
  return useMemo(() => createWording(language, data, lessons), [language, data, lessons]);
};
