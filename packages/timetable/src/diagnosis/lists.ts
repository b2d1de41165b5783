export const sum = (numbers: readonly number[]): number => numbers.reduce((total, number) => total + number, 0);

export const distinct = <Item>(items: readonly Item[]): Item[] => [...new Set(items)];

export const groupsOf = <Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key)!.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};
