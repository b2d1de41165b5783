import { lookAlikeKey } from './names';
import { LONGEST_NAME, MAX_TEACHER_HOURS, type Subject, type Teacher } from './records';
import { usableCells, type Week } from './week';

/** Handed to new subjects in turn. */
// prettier-ignore
export const SUBJECT_COLORS = [
  '#e54459', '#f58d3d', '#fac52d', '#a6d930', '#2bc366', '#1bd0c9', '#1d99e9', '#4f48c4', '#af56b3',
  '#b82e31', '#db701c', '#998f36', '#89c291', '#266f55', '#13808f', '#366689', '#fd79a8', '#aabdcf',
] as const;

const LONGEST_STEM = 4;

/** Initials, or the first letters of a single word, and a number where their `lookAlikeKey` is taken. */
export const shortCodeAmong = (name: string, taken: ReadonlySet<string>): string => {
  const words = name
    .normalize('NFC')
    .toUpperCase()
    .split(/[\s.,'’()-]+/)
    .filter(Boolean);
  const parts =
    words.length === 1 ? [...words[0]!].slice(0, 3) : words.map((word) => /^\d{1,3}/.exec(word)?.[0] ?? [...word][0]!);
  const stem = parts.reduce((code, part) => (code.length + part.length > LONGEST_STEM ? code : code + part), '');
  const base = stem || name.trim().slice(0, 1);
  let code = base;
  for (let n = 2; taken.has(lookAlikeKey(code)); n++) {
    code = `${[...base].slice(0, LONGEST_NAME.shortCode - String(n).length).join('')}${n}`;
  }
  return code;
};

export const shortCodeFor = (name: string, others: readonly Pick<Teacher, 'shortCode'>[]): string =>
  shortCodeAmong(name, new Set(others.map((teacher) => lookAlikeKey(teacher.shortCode))));

/** The whole week, so that a maximum which nobody chose never stands in the way of a first timetable. */
export const defaultMaximum = (week: Week): number => Math.min(usableCells(week).length, MAX_TEACHER_HOURS);

/** The first of the colours that the fewest subjects have. */
export const nextColor = (subjects: readonly Pick<Subject, 'color'>[]): string => {
  const uses = SUBJECT_COLORS.map((color) => subjects.filter((subject) => subject.color === color).length);
  return SUBJECT_COLORS[uses.indexOf(Math.min(...uses))]!;
};
