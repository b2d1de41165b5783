import { lookAlikeKey } from '@school-timetable/timetable';
import { useMemo } from 'react';

/** Searching also ignores accents, which people often skip when they type. */
const searchKey = (text: string): string =>
  lookAlikeKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '');

/** The items that hold every typed word. */
export const useSearch = <Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  typed: string,
): readonly Item[] => {
  const query = searchKey(typed);
  const isSearching = query !== '';
  const keys = useMemo(
    () => (isSearching ? items.map((item) => searchKey(textOf(item))) : []),
    [isSearching, items, textOf],
  );
  const terms = query.split(' ');
  return isSearching ? items.filter((_, i) => terms.every((term) => keys[i]!.includes(term))) : items;
};
