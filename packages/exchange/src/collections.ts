export const addTo = <Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void => {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
};

export const distinct = <Item>(items: Iterable<Item>): Item[] => [...new Set(items)];

export const sumOf = (numbers: readonly number[]): number => numbers.reduce((sum, number) => sum + number, 0);

export const memoised = <Key, Value>(compute: (key: Key) => Value): ((key: Key) => Value) => {
  const known = new Map<Key, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key)!;
  };
};
