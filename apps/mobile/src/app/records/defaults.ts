import {
  MAX_TEACHER_HOURS,
  nameKey,
  type Subject,
  type Teacher,
  usableCells,
  type Week,
} from '@school-timetable/timetable';

import { SUBJECT_COLORS } from '../styles/palette';

const LONGEST_STEM = 4;

/** Initials, or the first letters of a single word, and a number where another teacher has them already. */
export const shortCodeFor = (name: string, others: readonly Pick<Teacher, 'shortCode'>[]): string => {
  const words = name
    .normalize('NFC')
    .toUpperCase()
    .split(/[\s.,'’()-]+/)
    .filter(Boolean);
  const parts =
    words.length === 1 ? [...words[0]!].slice(0, 3) : words.map((word) => /^\d{1,3}/.exec(word)?.[0] ?? [...word][0]!);
  const stem = parts.reduce((code, part) => (code.length + part.length > LONGEST_STEM ? code : code + part), '');
  const taken = new Set(others.map((teacher) => nameKey(teacher.shortCode)));
  const base = stem || name.trim().slice(0, 1);
  let code = base;
  for (let n = 2; n < 100 && taken.has(nameKey(code)); n++) code = `${base}${n}`;
  return code;
};

/** The whole week, so that a maximum which nobody chose never stands in the way of a first timetable. */
export const defaultMaximum = (week: Week): number => Math.min(usableCells(week).length, MAX_TEACHER_HOURS);

/** The first of the colours that the fewest subjects have. */
export const nextColor = (subjects: readonly Pick<Subject, 'color'>[]): string => {
  const uses = SUBJECT_COLORS.map((color) => subjects.filter((subject) => subject.color === color).length);
  return SUBJECT_COLORS[uses.indexOf(Math.min(...uses))]!;
};
