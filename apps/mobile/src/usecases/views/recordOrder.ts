import { cachedByIdentity, nameKey } from '@school-timetable/timetable';

type Listed = { id: string; name?: string };

// Plain strings, because Intl.Collator is slow on Hermes and differs from one device to the next.
const sortKeyOf = cachedByIdentity(({ id, name }: Listed): string => {
  if (name === undefined) return id;
  const letters = nameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return `${letters.replace(/\d+/g, (digits) => digits.padStart(10, '0'))}\0${id}`;
});

/** By name, with "7A" before "10A". Records without a name go by id, which is the order in which they were made. */
export const inListOrder = <Item extends Listed>(records: readonly Item[]): Item[] =>
  records
    .map((record) => ({ record, key: sortKeyOf(record) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ record }) => record);
