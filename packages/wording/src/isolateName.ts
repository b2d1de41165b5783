const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const OPEN = '\u2068';
const CLOSE = '\u2069';

/** Keeps a right-to-left name from reordering the sentence around it. Other text, and text already done, stays as is. */
export const isolateName = (name: string): string =>
  RIGHT_TO_LEFT.test(name) && !name.includes(OPEN) ? OPEN + name + CLOSE : name;
