/** A file is held in memory whole, and again as base64 on its way to the share sheet. */
export const PAGES_PER_FILE = 60;
/** Files of one page are decoded one by one, so more of them can go at once. */
export const FILES_AT_ONCE = 200;

export const inRunsOf = <Item>(size: number, items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, run) => items.slice(run * size, (run + 1) * size));

/** File systems allow 255 bytes, and iOS stores accents and Korean syllables decomposed. */
const BYTES_PER_PART = 70;

const bytesOf = (text: string): number => encodeURIComponent(text.normalize('NFD')).replace(/%../g, '_').length;

const cleaned = (part: string): string => {
  const letters = [...part.replace(/[\s\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#]+/gu, ' ').replace(/^[ .]+/, '')];
  while (bytesOf(letters.join('')) > BYTES_PER_PART) letters.pop();
  return letters.join('').replace(/[ .]+$/, '');
};

/** Joins up to three names that users typed into one that is safe in any folder. It has no extension. */
export const fileNameOf = (parts: readonly string[]): string =>
  parts.map(cleaned).filter(Boolean).join(' - ') || 'School Timetable';

/** Numbers the names that a folder would take for an earlier one, so that no file replaces another. */
export const distinctNames = (names: readonly string[]): string[] => {
  const taken = new Set<string>();
  return names.map((name) => {
    let distinct = name;
    for (let copy = 2; taken.has(distinct.normalize().toLowerCase()); copy++) distinct = `${name} (${copy})`;
    taken.add(distinct.normalize().toLowerCase());
    return distinct;
  });
};
