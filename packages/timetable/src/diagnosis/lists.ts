export const sum = (numbers: readonly number[]): number => numbers.reduce((total, number) => total + number, 0);

export const distinct = <Item>(items: readonly Item[]): Item[] => [...new Set(items)];

export const sumOfLargest = (numbers: number[], count: number): number =>
  sum(numbers.sort((a, b) => b - a).slice(0, count));
