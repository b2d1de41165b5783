/** A phone's screen reader goes by where the rows are on the screen. */
export const keepReadingOrder: (row: unknown, index: number) => void = () => undefined;
