import { emsOf, LINE_HEIGHT, WIDE } from './fitText';

export type SizedText = { text: string; size: number };

/** Covers bold type, and fonts that are wider than the typical one. */
const WIDTH_MARGIN = 1.1;
/** Below this size, breaking a word reads better than shrinking it. */
const LEAST_TO_KEEP_A_WORD = 7;
const STEP = 0.95;
const PIECES = new RegExp(`${WIDE.source}\\s*|(?:(?!${WIDE.source})\\S)+\\s*`, 'g');

type Block = { size: number; words: { ems: number; withSpace: number }[] };

const linesOf = ({ size, words }: Block, width: number): number => {
  const room = width / size;
  let lines = 1;
  let used = 0;
  for (const { ems, withSpace } of words) {
    if (used > 0 && used + ems > room) [lines, used] = [lines + 1, 0];
    const breaks = Math.max(0, Math.ceil(ems / room) - 1);
    lines += breaks;
    used += withSpace - breaks * room;
  }
  return lines;
};

/** The sizes, each at most the one asked for, at which texts stacked in a box all show whole. */
export const fitWhole = (texts: readonly SizedText[], box: { width: number; height: number }): number[] => {
  const width = box.width / WIDTH_MARGIN;
  const blocks = texts.map(({ text, size }): Block => {
    const words = (text.match(PIECES) ?? []).map((word) => ({ ems: emsOf(word.trim()), withSpace: emsOf(word) }));
    const unbroken = width / Math.max(0, ...words.map(({ ems }) => ems));
    return { words, size: Math.min(size, Math.max(LEAST_TO_KEEP_A_WORD, unbroken * STEP)) };
  });

  for (;;) {
    const lines = blocks.map((block) => linesOf(block, width));
    const height = blocks.reduce((sum, { size }, i) => sum + size * LINE_HEIGHT * lines[i]!, 0);
    if (height <= box.height) return blocks.map(({ size }) => size);
    // A long text gives way sooner than a short one, but never alone.
    const bulks = blocks.map(({ size }, i) => size * Math.sqrt(lines[i]!));
    blocks[bulks.indexOf(Math.max(...bulks))]!.size *= STEP;
  }
};
