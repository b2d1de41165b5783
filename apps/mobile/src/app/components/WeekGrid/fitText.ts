export const WIDE = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\ufaff\uff00-\uff60]/;
/** Arabic letters join, and take less room than their count suggests. */
const JOINED = /[\u0600-\u06ff]/;
const BREAKS = new RegExp(`[\\s-]+|(${WIDE.source})`);
export const LINE_HEIGHT = 1.2;

const emsOfLetter = (letter: string): number => {
  if (WIDE.test(letter) || letter.length > 1) return 1;
  if (/[mwMW]/.test(letter)) return 0.86;
  if (/[ijlftrI.,:' ]/.test(letter)) return 0.32;
  return letter === letter.toLowerCase() ? 0.57 : 0.7;
};

export const emsOf = (text: string): number => [...text].reduce((sum, letter) => sum + emsOfLetter(letter), 0);

type Box = { width: number; height: number; largest: number; smallest: number };
export type FittedText = {
  fontSize: number;
  lineHeight: number;
  /** The most that it may take. */
  lines: number;
  /** The height that it should need. */
  height: number;
};

/** The largest type at which `text` should fit a box with no word broken, judged from typical letter widths. */
export const fitText = (text: string, { width, height, largest, smallest }: Box): FittedText => {
  const longestWord = Math.max(...text.split(BREAKS).map((word = '') => emsOf(word)));
  const ems = emsOf(text);
  const linesAt = (size: number): number => Math.max(1, Math.floor(height / (size * LINE_HEIGHT)));
  // Wrapping at words leaves about a third of each line unused.
  const fits = (size: number): boolean =>
    longestWord * size <= width && (ems * size <= width || ems * size <= 0.7 * width * linesAt(size));

  let fontSize = largest;
  while (fontSize > smallest && !fits(fontSize)) fontSize = Math.max(smallest, fontSize * 0.95);
  const lineHeight = fontSize * LINE_HEIGHT;
  // A word that is still too long reads better cut short than broken in two.
  const lines = longestWord * fontSize * (JOINED.test(text) ? 0.8 : 1) > width ? 1 : linesAt(fontSize);
  return { fontSize, lineHeight, lines, height: lineHeight * (ems * fontSize <= 0.9 * width ? 1 : lines) };
};
