export const LINE_HEIGHT = 1.2;

const WIDE = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\ufaff\uff00-\uff60]/;
/** Arabic letters join, and take less room than their count suggests. */
const JOINED = /[\u0600-\u06ff]/;
const PIECES = new RegExp(`${WIDE.source}\\s*|(?:(?!${WIDE.source})[^\\s-])+-*\\s*|-+\\s*`, 'g');
/** For text that must be whole, this covers bold type and fonts that are wider than the typical one. */
const WIDTH_MARGIN = 1.12;
/** Below this size, breaking a word reads better than shrinking it. */
const LEAST_TO_KEEP_A_WORD = 7;
const STEP = 0.95;
const MOST_REMEMBERED = 5000;

const emsOfLetter = (letter: string): number => {
  if (WIDE.test(letter) || letter.length > 1) return 1;
  if (JOINED.test(letter)) return 0.48;
  if (/[mwMW]/.test(letter)) return 0.86;
  if (/[ijlftrI.,:' -]/.test(letter)) return 0.32;
  return letter === letter.toLowerCase() ? 0.57 : 0.7;
};

const emsOf = (text: string): number => [...text].reduce((sum, letter) => sum + emsOfLetter(letter), 0);

type Word = { ems: number; withSpace: number };
const measured = new Map<string, Word[]>();

const wordsOf = (text: string): Word[] => {
  if (!measured.has(text)) {
    if (measured.size === MOST_REMEMBERED) measured.clear();
    measured.set(
      text,
      (text.match(PIECES) ?? []).map((word) => ({ ems: emsOf(word.trim()), withSpace: emsOf(word) })),
    );
  }
  return measured.get(text)!;
};

/** With `mayCut`, the text ends on the line of a word that is too long, which reads better than breaking it. */
const wrap = (words: Word[], room: number, mayCut: boolean): { lines: number; isCut: boolean } => {
  let lines = 1;
  let used = 0;
  for (const { ems, withSpace } of words) {
    if (used > 0 && used + ems > room) [lines, used] = [lines + 1, 0];
    const breaks = Math.max(0, Math.ceil(ems / room) - 1);
    if (breaks > 0 && mayCut) return { lines, isCut: true };
    lines += breaks;
    used += withSpace - breaks * room;
  }
  return { lines, isCut: false };
};

export type SizedText = { text: string; size: number };
export type FittedText = {
  size: number;
  /** The most that the text may take, and 0 where there is no room for it. */
  lines: number;
  /** It keeps to its lines even in a wide font. */
  isWhole: boolean;
};

/**
 * The sizes, each at most the one asked for, at which texts fit a box one above another, judged from typical letter
 * widths. They shrink until they are whole, or down to `smallest`, where they give up lines instead.
 */
export const fitTexts = (
  texts: readonly SizedText[],
  box: { width: number; height: number },
  smallest = 0,
): FittedText[] => {
  const mayCut = smallest > 0;
  const width = Math.max(1, mayCut ? box.width : box.width / WIDTH_MARGIN);
  const fitted = texts.map(({ text, size: asked }) => {
    const words = wordsOf(text);
    const unbroken = (STEP * width) / Math.max(0, ...words.map(({ ems }) => ems));
    const size = Math.min(asked, Math.max(smallest || LEAST_TO_KEEP_A_WORD, unbroken));
    return { words, size, ...wrap(words, width / size, mayCut) };
  });
  const spareHeight = (): number =>
    fitted.reduce((left, { size, lines }) => left - size * LINE_HEIGHT * lines, Math.max(1, box.height));
  const greatest = (among: typeof fitted, measure: (text: (typeof fitted)[number]) => number) =>
    among.reduce((most, text) => (measure(text) >= measure(most) ? text : most));

  while (spareHeight() < 0) {
    const shrinkable = fitted.filter(({ size }) => size > smallest);
    if (shrinkable.length > 0) {
      // A long text gives way sooner than a short one, but never alone.
      const text = greatest(shrinkable, ({ size, lines }) => size * Math.sqrt(lines));
      text.size = Math.max(smallest, text.size * STEP);
      Object.assign(text, wrap(text.words, width / text.size, mayCut));
    } else greatest(fitted, ({ lines }) => lines).lines--;
  }
  // The platform's letters may be wider than was judged.
  for (const text of fitted) {
    if (text.lines > 0 && text.words.length > 1 && !text.isCut && spareHeight() >= text.size * LINE_HEIGHT)
      text.lines++;
  }
  return fitted.map(({ words, size, lines }) => {
    const wide = wrap(words, box.width / WIDTH_MARGIN / size, true);
    return { size, lines, isWhole: !wide.isCut && wide.lines <= lines };
  });
};

export const fitsOnLine = (text: string, size: number, width: number): boolean =>
  wordsOf(text).reduce((sum, { withSpace }) => sum + withSpace, 0) <= (STEP * width) / size;

/** As much of the text as should fit on one line, ending in an ellipsis if that is not all. */
export const cutToLine = (text: string, size: number, width: number): string => {
  if (fitsOnLine(text, size, width)) return text;
  let left = (STEP * width) / size - emsOf('M');
  const kept = [...text].filter((letter) => (left -= emsOfLetter(letter)) >= 0);
  return `${kept.join('').trimEnd()}…`;
};
