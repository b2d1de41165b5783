import { type SyncedType, writeSchemas, type WrittenRecord } from '@school-timetable/api';

import type { Pause } from '../pause';
import { invalid, parseOrRefuse } from '../refusal';

/** A week has at most 84 cells. */
const LONGEST_LIST = 1000;
const MOST_VALUES = 10_000;
/** Of a version's ids or listed lessons. A school of 300 classes has about 5,000 and 10,000. */
export const MOST_IDS = 40_000;

/** A version's lists that grow with its school. Their schemas stop at the first bad entry. */
const LONG_LISTS = /^(lessons(\.ids|\.rows)?|report\.(unplaced|overCap)|snapshot\.\w+)$/;

type Path = (string | number)[];
type LongList = { path: Path; entries: unknown[] };

/**
 * A body may be large for those lists' sake, so the rest is measured before a schema reports on every entry of it. The
 * long lists go into `longLists`, where that is given.
 */
const checkBulk = (value: unknown, path: Path, longLists?: LongList[], budget = { left: MOST_VALUES }): void => {
  if (--budget.left < 0) throw invalid(path.join('.'), `takes the record over ${MOST_VALUES} values`);
  if (typeof value === 'string' && value.includes('\0')) throw invalid(path.join('.'), 'must not hold a NUL character');
  if (typeof value !== 'object' || value === null) return;
  if (longLists && Array.isArray(value) && LONG_LISTS.test(path.join('.'))) {
    longLists.push({ path: [...path], entries: value });
    return;
  }
  const size = Array.isArray(value) ? value.length : Object.keys(value).length;
  if (size > LONGEST_LIST) throw invalid(path.join('.') || 'body', `has over ${LONGEST_LIST} entries`);
  for (const key in value) {
    path.push(key);
    checkBulk(value[key as keyof object], path, longLists, budget);
    path.pop();
  }
};

const checkLongList = async ({ path, entries }: LongList, pause: Pause): Promise<void> => {
  const field = path.join('.');
  if (entries.length > MOST_IDS && field !== 'lessons.rows') throw invalid(field, `has over ${MOST_IDS} entries`);
  // Lessons hold no text or list that a schema would go into.
  if (path[0] === 'lessons') return;
  for (const [i, entry] of entries.entries()) {
    checkBulk(entry, [...path, i]);
    await pause();
  }
};

export const parseRecord = async (type: SyncedType, fields: object, pause: Pause): Promise<WrittenRecord> => {
  const longLists: LongList[] | undefined = type === 'version' ? [] : undefined;
  checkBulk(fields, [], longLists);
  for (const list of longLists ?? []) await checkLongList(list, pause);
  await pause();
  const record = parseOrRefuse(writeSchemas[type], fields);
  await pause();
  return record;
};
