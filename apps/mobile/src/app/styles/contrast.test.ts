import { SUBJECT_COLORS } from '@school-timetable/timetable';

import { contrastOf, inkOn } from './contrast';
import { DARK_THEME, LIGHT_THEME } from './theme';

it('gives the ratios that WCAG lists', () => {
  expect(contrastOf('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrastOf('#ffffff', '#777777')).toBeCloseTo(4.48);
});

it.each([LIGHT_THEME, DARK_THEME])('keeps all text of a theme at 4.5:1 (dark: $isDark)', (theme) => {
  const pairs = Object.entries(theme.ink).flatMap(([tone, ink]) =>
    [theme.page, theme.wash[tone], theme.wash.plain].map((ground) => [ink, ground]),
  );
  pairs.push([theme.mainAction.ink, theme.mainAction.fill]);
  expect(pairs.filter(([ink, ground]) => contrastOf(ink, ground) < 4.5)).toEqual([]);
});

it('finds a readable ink for every subject colour and every grey', () => {
  const greys = Array.from({ length: 256 }, (_, level) => `#${level.toString(16).padStart(2, '0').repeat(3)}`);
  expect([...SUBJECT_COLORS, ...greys].filter((fill) => contrastOf(fill, inkOn(fill)) < 4.5)).toEqual([]);
});
