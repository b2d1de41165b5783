import type { Random } from '../random';

export const pick = <Item>(items: readonly Item[], random: Random): Item => items[random(items.length)]!;

export const numbered = <Item>(count: number, make: (i: number) => Item): Item[] =>
  Array.from({ length: count }, (_, i) => make(i));

export const someOf = <Item>(items: readonly Item[], percent: number, random: Random): Item[] =>
  items.filter(() => random(100) < percent);
