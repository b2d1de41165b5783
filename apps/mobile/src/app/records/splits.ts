import { lengthsOf, MAX_LESSON_LENGTH } from '@school-timetable/timetable';

import { readWholeNumber } from '../forms/typedValues';
import { i18n } from '../translations/i18n';

const MOST_SPELT_OUT = 8;

/** A course's lessons as timetablers write them: "2+1+1", or "3×2 + 6×1" where that would be long. */
export const splitText = (split: { weeklyHours: number; longLessons?: readonly number[] }): string => {
  const lengths = lengthsOf(split);
  if (lengths.length === 1) return i18n.t(lengths[0] === 2 ? 'course.double' : 'course.oneLesson');
  if (lengths.length <= MOST_SPELT_OUT) return lengths.join('+');
  const counted = (length: number): string => {
    const count = lengths.filter((each) => each === length).length;
    return count > 1 ? `${count}×${length}` : String(length);
  };
  return [...new Set(lengths)].map(counted).join(' + ');
};

/** The lengths in "3+2", "3, 2" or "3 2", longest first. Null unless each is one that a lesson can have. */
export const readSplit = (typed: string): number[] | null => {
  const parts = typed.normalize('NFKC').split(/[\s+,;/،、-]+/);
  const lengths = parts.map((part) => readWholeNumber(part, 'hours')).filter((length) => length !== null);
  const isValid = lengths.length > 0 && lengths.every((length) => length >= 1 && length <= MAX_LESSON_LENGTH);
  return isValid ? lengths.sort((a, b) => b - a) : null;
};

export const doubles = (count: number): number[] => Array.from({ length: count }, () => 2);
