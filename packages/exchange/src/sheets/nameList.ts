import { lookAlikeKey } from '@school-timetable/timetable';

import { distinct, memoised } from '../collections';
import { type NamedType, tidyName } from '../names';
import { isDash } from './cells';

/** The records that a sheet names. A record's id is its name's key, and its first spelling is kept. */
export type NameList = {
  idsIn: (text: string) => string[];
  nameOf: (id: string) => string;
  records: () => { id: string; name: string }[];
  /** Those that were taken as one name, though they look like several. */
  doubted: string[];
};

/** These may also be part of a name, as in "Smith, J", a mixed class "CP/CE1" or a heading on two lines. */
const DOUBTFUL = { class: /[,&\n]|\s(?:\/|and|et)\s/i, teacher: /[,&/\n]|\s(?:and|et)\s/i };

/** Such as "A+" and "Bac+2". */
const PLUS_IN_NAME = /\+\s*$|^\s*\+|^\D+\+\d$/;

/**
 * `texts` are all the cells of the column, and `existing` the school's records. A cell of classes or teachers may hold
 * several, and a doubtful separator counts only between names that stand alone somewhere else.
 */
export const createNameList = (
  type: NamedType,
  texts: readonly string[],
  existing: readonly { name: string }[],
): NameList => {
  const keyOf = memoised(lookAlikeKey);
  const inSchool = new Set(existing.map(({ name }) => keyOf(name)));
  const doubtful = type === 'class' || type === 'teacher' ? DOUBTFUL[type] : null;
  const splitSurely = (text: string): string[] =>
    !doubtful || inSchool.has(keyOf(text))
      ? [text]
      : text.split(/;|\s\+\s/).flatMap((part) => (PLUS_IN_NAME.test(part) ? part : part.split('+')));
  const known = new Set([...inSchool, ...distinct(texts).flatMap(splitSurely).map(keyOf)]);
  const doubted: string[] = [];
  const splitFurther = (name: string): string[] => {
    if (!doubtful || inSchool.has(keyOf(name))) return [name];
    const parts = name.split(doubtful);
    const { length } = parts.filter((part) => known.has(keyOf(part)));
    const mayBeList = length > 0 || (parts.length > 1 && !/[,\n]/.test(name));
    if (mayBeList && length < parts.length) doubted.push(tidyName(name));
    return length === parts.length ? parts : [name];
  };

  const names = new Map<string, string>();
  const idsIn = memoised((text: string) =>
    distinct(
      splitSurely(text)
        .flatMap(splitFurther)
        .flatMap((name) => {
          const id = keyOf(name);
          if (!id || isDash(id)) return [];
          if (!names.has(id)) names.set(id, tidyName(name));
          return id;
        }),
    ),
  );
  return {
    idsIn,
    doubted,
    nameOf: (id) => names.get(id)!,
    records: () => [...names].map(([id, name]) => ({ id, name })),
  };
};
