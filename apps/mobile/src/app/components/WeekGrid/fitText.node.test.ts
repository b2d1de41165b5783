import { expect, test } from 'vitest';

import { fitText } from './fitText';

const BOX = { width: 44, height: 32, largest: 11, smallest: 8.5 };

test('a short name keeps the largest type, and leaves the rest of its box', () => {
  expect(fitText('Art', BOX)).toMatchObject({ fontSize: 11, height: 11 * 1.2 });
});

test('a word that is too long is cut on one line, never broken', () => {
  expect(fitText('Mathematics', BOX)).toMatchObject({ fontSize: 8.5, lines: 1 });
});

test('words and Chinese characters wrap', () => {
  expect(fitText('Physical Education', BOX).lines).toBeGreaterThan(1);
  expect(fitText('道德与法治教育', BOX).lines).toBeGreaterThan(1);
});
