/** One line an item, up to `most`, and then how many were left out. */
export const bulleted = <Item>(items: readonly Item[], describe: (item: Item) => string, most = Infinity): string[] => [
  ...items.slice(0, most).map((item) => `  - ${describe(item)}`),
  ...(items.length > most ? [`  … and ${items.length - most} more`] : []),
];

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Names come from files, and must not be able to steer the terminal. */
export const print = (stream: NodeJS.WriteStream, lines: readonly string[]): void => {
  stream.write(`${lines.join('\n').replace(/(?!\n)\p{Cc}/gu, '\ufffd')}\n`);
};
