/** `cells` are trimmed, and may have holes. `spans` gives the width of each cell that is merged across columns. */
export type Row = { number: number; cells: (string | undefined)[]; spans?: Map<number, number> };

/** Only rows that hold something. Text has no sheet name. */
export type Sheet = { name: string | null; rows: Row[] };

/** A, B, … Z, AA */
export const columnLetters = (column: number): string =>
  (column >= 26 ? columnLetters(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));
