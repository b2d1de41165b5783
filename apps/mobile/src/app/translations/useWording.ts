import type { Lesson } from '@school-timetable/timetable';
import { createWording, type Wording, type WordingLanguage } from '@school-timetable/wording';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchoolData } from '../stores';

/** The sentences for findings about the open school, and about `lessons` if they are given. */
export const useWording = (lessons?: readonly Lesson[]): Wording => {
  const language = useTranslation().i18n.language as WordingLanguage;
  const data = useSchoolData();
  return useMemo(() => createWording(language, data, lessons), [language, data, lessons]);
};
