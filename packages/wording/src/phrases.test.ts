import { expect, test } from 'vitest';

import * as en from './en';
import * as fr from './fr';
import { dayName, sayIn, shortDayName } from './say';

const flatten = (phrases) =>
  Object.entries(phrases).flatMap(([group, keys]) =>
    Object.entries(keys).map(([key, text]) => [`${group}.${key}`, text]),
  );

const placeholdersIn = (phrases) =>
  Object.fromEntries(
    flatten(phrases)
      .filter(([key]) => !key.endsWith('_zero'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

test('each French phrase takes the same values as the English one', () => {
  expect(placeholdersIn(fr)).toEqual(placeholdersIn(en));
});

test('no French punctuation mark can wrap onto a line of its own', () => {
  expect(flatten(fr).filter(([, text]) => /[^\u00a0][:?!;»]|«[^\u00a0]/.test(text))).toEqual([]);
});

test('every singular has its plural', () => {
  const keysEnding = (suffix) =>
    flatten(en).flatMap(([key]) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []));
  expect(keysEnding('_one')).toEqual(keysEnding('_other'));
});

test('plurals follow each language', () => {
  const hoursIn = (language) => [0, 1, 2].map((count) => sayIn(language)('terms.hours', { count }));
  expect(hoursIn('en')).toEqual(['0 hours', '1 hour', '2 hours']);
  expect(hoursIn('fr')).toEqual(['0 heure', '1 heure', '2 heures']);
});

test('days have a long and a short name', () => {
  expect([dayName('en', 0), shortDayName('en', 5), dayName('fr', 2), shortDayName('fr', 3)]).toEqual([
    'Monday',
    'Sat',
    'Mercredi',
    'Jeu',
  ]);
});
