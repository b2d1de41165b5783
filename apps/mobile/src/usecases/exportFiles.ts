/** A file is held in memory whole, and again as base64 on its way to the share sheet. */
const PAGES_PER_FILE = 60;

export const splitIntoFiles = <Page>(pages: readonly Page[]): Page[][] =>
  Array.from({ length: Math.ceil(pages.length / PAGES_PER_FILE) }, (_, file) =>
    pages.slice(file * PAGES_PER_FILE, (file + 1) * PAGES_PER_FILE),
  );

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
