import { distinctNames, fileNameOf, inRunsOf, PAGES_PER_FILE } from './exportFiles';

it.each([
  [0, []],
  [60, [60]],
  [61, [60, 1]],
  [300, [60, 60, 60, 60, 60]],
])('splits %i pages into files of %j, in order', (count, sizes) => {
  const pages = Array.from({ length: count }, (_, i) => i);
  expect(inRunsOf(PAGES_PER_FILE, pages).map(({ length }) => length)).toEqual(sizes);
  expect(inRunsOf(PAGES_PER_FILE, pages).flat()).toEqual(pages);
});

it.each([
  [['École du Parc', '7A', 'Version 1'], 'École du Parc - 7A - Version 1'],
  [['مدرسة', '七年级', '2026/27'], 'مدرسة - 七年级 - 2026 27'],
  [['../../Notes', 'a\\b:c*d?"<>|', ' v1. '], 'Notes - a b c d - v1'],
  [['Line\r\none', 'x\u202Ey\0', '100% #1'], 'Line one - x y - 100 1'],
  [['Half \ud83c', '???', '.'], 'Half'],
  [['???'], 'School Timetable'],
])('names %j as %j', (parts, name) => {
  expect(fileNameOf(parts)).toBe(name);
});

it('gives files that a folder would confuse a name each', () => {
  expect(distinctNames(['a b', 'A B', 'a b (2)', 'c'])).toEqual(['a b', 'A B (2)', 'a b (2) (2)', 'c']);
});

it.each(['a', 'é', '学', '한', '🏫'])('keeps a name of the longest parts in %s within 255 bytes', (letter) => {
  const name = fileNameOf(Array(3).fill(letter.repeat(80)));
  expect(Buffer.byteLength(`${name}.pdf`.normalize('NFD'))).toBeLessThanOrEqual(255);
  expect(name).toMatch(new RegExp(`^(${letter}+)( - \\1){2}$`, 'u'));
});
