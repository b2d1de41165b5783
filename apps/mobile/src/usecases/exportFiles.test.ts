import { fileNameOf, splitIntoFiles } from './exportFiles';

it.each([
  [0, []],
  [60, [60]],
  [61, [60, 1]],
  [300, [60, 60, 60, 60, 60]],
])('splits %i pages into files of %j, in order', (count, sizes) => {
  const pages = Array.from({ length: count }, (_, i) => i);
  expect(splitIntoFiles(pages).map(({ length }) => length)).toEqual(sizes);
  expect(splitIntoFiles(pages).flat()).toEqual(pages);
});

it.each([
  [['École du Parc', '7A', 'Version 1'], 'École du Parc - 7A - Version 1'],
  [['مدرسة', '七年级', '2026/27'], 'مدرسة - 七年级 - 2026 27'],
  [['../../Notes', 'a\\b:c*d?"<>|', ' v1. '], 'Notes - a b c d - v1'],
  [['Line\r\none', 'x\u202Ey\0', '100% #1'], 'Line one - x y - 100 1'],
  [['Half \ud83c', '???', '.'], 'Half'],
  [['???'], 'PDF'],
])('names %j as %j', (parts, name) => {
  expect(fileNameOf(parts)).toBe(name);
});

it.each(['a', 'é', '学', '한', '🏫'])('keeps a name of the longest parts in %s within 255 bytes', (letter) => {
  const name = fileNameOf(Array(3).fill(letter.repeat(80)));
  expect(Buffer.byteLength(`${name}.pdf`.normalize('NFD'))).toBeLessThanOrEqual(255);
  expect(name).toMatch(new RegExp(`^(${letter}+)( - \\1){2}$`, 'u'));
});
