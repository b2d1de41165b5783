import { type SyncedType, writeSchemas, type WrittenRecord } from '@school-timetable/api';

import { invalid, parseOrRefuse } from '../refusal';

/** A week has at most 84 cells. */
const LONGEST_LIST = 1000;
const MOST_VALUES = 10_000;
/** Of a version's ids or listed lessons. A school of 300 classes has about 5,000 and 10,000. */
export const MOST_IDS = 40_000;

/** A version's lists that grow with its school. Their schemas stop at the first bad entry. */
const LONG_LISTS = /^(lessons(\.ids|\.rows)?|report\.(unplaced|overCap)|snapshot\.\w+)$/;

/**
 * A body may be large for those lists' sake, so the rest is measured before a schema reports on every entry of it. An
 * entry of a long list is measured by itself.
 */
const checkBulk = (type: SyncedType, value: unknown, path: string, budget = { left: MOST_VALUES }): void => {
  if (--budget.left < 0) throw invalid(path, `takes the record over ${MOST_VALUES} values`);
  if (typeof value === 'string' && value.includes('\0')) throw invalid(path, 'must not hold a NUL character');
  if (typeof value !== 'object' || value === null) return;
  const prefix = path && `${path}.`;
  if (type === 'version' && Array.isArray(value) && LONG_LISTS.test(path)) {
    if (value.length > MOST_IDS && path !== 'lessons.rows') throw invalid(path, `has over ${MOST_IDS} entries`);
    // Lessons hold no text or list that a schema would go into.
    if (!path.startsWith('lessons')) value.forEach((entry, i) => checkBulk(type, entry, prefix + i));
    return;
  }
  const keys = Array.isArray(value) ? value : Object.keys(value);
  if (keys.length > LONGEST_LIST) throw invalid(path || 'body', `has over ${LONGEST_LIST} entries`);
  for (const [key, inner] of Object.entries(value)) checkBulk(type, inner, prefix + key, budget);
};

export const parseRecord = (type: SyncedType, fields: object): WrittenRecord => {
  checkBulk(type, fields, '');
  return parseOrRefuse(writeSchemas[type], fields);
};
