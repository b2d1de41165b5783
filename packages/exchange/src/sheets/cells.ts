import { lookAlikeKey, MAX_LESSON_LENGTH, MAX_REQUIREMENT_HOURS } from '@school-timetable/timetable';

import { sumOf } from '../collections';
import { quoted, type Remark } from '../remark';

/** The zeros of the Arabic, Persian, Devanagari and Bengali digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

const withPlainDigits = (text: string): string =>
  lookAlikeKey(text).replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code < zero + 10)!);
  });

const WHOLE_HOURS =
  /^'?(\d{1,9})(?:[.,]0{1,2}|:00(?::00)?| ?H ?00)? ?(?:(?:H|HRS?|HOURS?|HEURES?|P|PDS?|P[EÉ]RIODE?S?|LESSONS?|S[EÉ]ANCES?)\.?)?(?: ?(?:\/|PER|PAR|A) ?(?:WEEK|WK|SEMAINE|SEM)\.?)?$/;

/** 5 is [5], and 2+2+1 is [2, 2, 1]. Null unless all are whole numbers. */
const numbersIn = (text: string): number[] | null => {
  const numbers = (/^\d+$/.test(text) ? text : withPlainDigits(text))
    .split('+')
    .map((part) => Number(WHOLE_HOURS.exec(part.trim())?.[1]));
  return numbers.some(Number.isNaN) ? null : numbers;
};

/** A dash says that there is none. */
export const isDash = (text: string): boolean => /^[-‐‑–—−]+$/.test(text);

export const isDitto = (text: string): boolean => /^(["“”»〃]|''|idem|ditto)$/i.test(text);

export const isEveryClass = (text: string): boolean =>
  /^(ALL|ALL CLASSES|WHOLE SCHOOL|TOUS|TOUTES|TOUTES LES CLASSES)$/.test(lookAlikeKey(text));

/** Right or not. */
export const looksLikeHours = (text: string): boolean =>
  isDash(text) || /^[=#]|^-?[\d.,:+ ]+(H ?\d*)?$/.test(withPlainDigits(text)) || numbersIn(text) !== null;

export const isNoHours = (text: string): boolean => isDash(text) || numbersIn(text)?.join() === '0';

/** `longLessons` is absent where the row doesn't say. */
export type Hours = { weeklyHours: number; longLessons?: number[] };

export const readHours = (hours: string, lessons: string): Hours | Remark => {
  if (!hours && !lessons) return { kind: 'noHours' };
  const terms = numbersIn(hours || lessons) ?? [0];
  const weeklyHours = sumOf(terms);
  if (weeklyHours < 1 || weeklyHours > MAX_REQUIREMENT_HOURS) {
    return { kind: 'badHours', values: { text: quoted(hours || lessons), most: MAX_REQUIREMENT_HOURS } };
  }
  const split = lessons && !isDash(lessons) ? lessons : terms.length > 1 && hours;
  if (!split) return { weeklyHours };

  const lengths = numbersIn(split.replace(/[,;](?=\s*[1-9])/g, '+'));
  const values = { text: quoted(split), hours: weeklyHours, most: MAX_LESSON_LENGTH };
  if (!lengths?.every((length) => length >= 1 && length <= MAX_LESSON_LENGTH)) return { kind: 'badLessons', values };
  // The single lessons may be left out, but then all of them.
  const rest = weeklyHours - sumOf(lengths);
  if (rest < 0 || (rest > 0 && lengths.includes(1))) return { kind: 'lessonsDiffer', values };
  return { weeklyHours, longLessons: lengths.filter((length) => length > 1).sort((a, b) => b - a) };
};
