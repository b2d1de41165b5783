export const sum = (numbers: readonly number[]): number => numbers.reduce((total, number) => total + number, 0);

export const distinct = <Item>(items: readonly Item[]): Item[] => [...new Set(items)];

export const sumOfLargest = (numbers: number[], count: number): number =>
  sum(numbers.sort((a, b) => b - a).slice(0, count));

/** Groups come in the order of their first items. The phone's engine has no `Map.groupBy`. */
export const groupBy = <Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> =>
  groupByEach(items, (item) => [keyOf(item)]);

/** An item is in the group of each of its keys. */
export const groupByEach = <Item, Key>(items: readonly Item[], keysOf: (item: Item) => Key[]): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    for (let i = 0, keys = keysOf(item); i < keys.length; i++) {
      if (!groups.get(keys[i]!)?.push(item)) groups.set(keys[i]!, [item]);
    }
  });
  return groups;
};
