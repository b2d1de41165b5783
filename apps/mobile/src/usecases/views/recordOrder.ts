import { cachedByIdentity, nameKey } from '@school-timetable/timetable';

type Listed = { id: string; name?: string };

// Plain strings, because Intl.Collator is slow on Hermes and differs from one device to the next.
const nameOrderOf = cachedByIdentity(({ id, name = '' }: Listed): string => {
  const letters = nameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return `${letters.replace(/\d+/g, (digits) => digits.padStart(10, '0'))}\0${id}`;
});

const sortKeyOf = (record: Listed): string => (record.name === undefined ? record.id : nameOrderOf(record));

/** By name, with "7A" before "10A". Records without a name go by id, which is the order in which they were made. */
export const inListOrder = <Item extends Listed>(records: readonly Item[]): Item[] =>
  records
    .map((record) => ({ record, key: sortKeyOf(record) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ record }) => record);

/** Beyond this many changes, sorting anew is the quicker way. */
const MOST_INSERTIONS = 100;

const placeFor = (list: readonly Listed[], record: Listed): number => {
  const key = sortKeyOf(record);
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortKeyOf(list[middle]!) < key) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** A list that is in order, without the records that are `gone` and with those that have `come`. */
export const withListChanges = <Item extends Listed>(
  list: readonly Item[],
  { gone, come }: { gone: readonly Item[]; come: readonly Item[] },
): readonly Item[] => {
  if (gone.length + come.length === 0) return list;
  if (gone.length + come.length > MOST_INSERTIONS) {
    const going = new Set(gone);
    return inListOrder([...list.filter((record) => !going.has(record)), ...come]);
  }
  const changed = list.slice();
  for (const record of gone) changed.splice(placeFor(changed, record), 1);
  for (const record of come) changed.splice(placeFor(changed, record), 0, record);
  return changed;
};
