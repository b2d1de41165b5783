import { expect, it } from 'vitest';

import { lookAlikeKey, nameKey } from './names';

it.each(['l’atelier d’art', " L'ATELIER  D'ART", 'Lʼate\u00adlier d`art', "\u200fL'atelier\u00a0d'art\u200b\ufe0f"])(
  '%j looks like any other spelling of it',
  (name) => expect(lookAlikeKey(name)).toBe(lookAlikeKey("L'atelier d'art")),
);

it.each(['', ' ', '\u200b', '\u3164 \u2800', '\ufeff\u2060'])('%j shows nothing', (name) =>
  expect(lookAlikeKey(name)).toBe(''),
);

it('keeps accents, digits and spaces between words', () =>
  expect(new Set(['7 A', '7A', '7À', '8A'].map(lookAlikeKey)).size).toBe(4));

it('leaves stored names that only look alike apart, so that their school still opens', () =>
  expect(nameKey('d’art')).not.toBe(nameKey("d'art")));
