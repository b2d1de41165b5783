/** Gives a whole number from 0 up to, but not including, `bound`. */
export type Random = (bound: number) => number;

/** Xorshift on 32 bits, so a seed gives the same numbers on every engine. */
export const createRandom = (seed: number): Random => {
  let state = Math.imul(seed + 1, 0x9e3779b1) ^ 0x5bd1e995 || 1;
  return (bound) => {
    let next = state;
    next ^= next << 13;
    next ^= next >>> 17;
    state = next ^= next << 5;
    return (next >>> 2) % bound;
  };
};

export const shuffle = <Item>(items: Item[], random: Random): Item[] => {
  for (let i = items.length - 1; i > 0; i--) {
    const j = random(i + 1);
    const item = items[i]!;
    items[i] = items[j]!;
    items[j] = item;
  }
  return items;
};
