import { lookAlikeKey, type RecordType } from '@school-timetable/timetable';

export type NamedType = Exclude<RecordType, 'requirement'>;

/** On one line, with single spaces. Control characters and stray zero-width ones go. */
export const tidyName = (text: string): string =>
  text
    .normalize('NFC')
    // eslint-disable-next-line no-control-regex -- they are what it removes
    .replace(/[\0-\x08\x0e-\x1f\x7f\xad\u200b\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** In lower case, without accents or punctuation. */
export const foldedWords = (text: string): string[] =>
  lookAlikeKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~°·]+/)
    .filter(Boolean);

/** "7" and "A" are "7A", and "6ème" and "A" are "6ème A". */
export const inYear = (year: string, name: string): string =>
  [year, name].join(/\d$/.test(year) && /^\D$/.test(name) ? '' : ' ').trim();

/** `name`, or else "name (2)" and so on, within `longest`. The result's key is added to `taken`. */
export const claimName = (name: string, longest: number, taken: Set<string>): string => {
  for (let number = 1; ; number = number === 9 ? taken.size + 1 : number + 1) {
    const suffix = number > 1 ? ` (${number})` : '';
    const claimed = (
      name
        .slice(0, longest - suffix.length)
        .replace(/[\ud800-\udbff]$/, '')
        .trim() + suffix
    ).trim();
    if (taken.size < taken.add(lookAlikeKey(claimed)).size) return claimed;
  }
};
