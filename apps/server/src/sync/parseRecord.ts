import { type SyncedType, writeSchemas, type WrittenRecord } from '@school-timetable/api';

import { invalid, parseOrRefuse } from '../refusal';

const LISTS_OF_A_WEEK = ['days', 'halfDays', 'unavailable'];
/** A week has at most 72 cells. */
const LONGEST = 1000;

const refuseLongLists = (fields: unknown, prefix: string): void => {
  for (const name of LISTS_OF_A_WEEK) {
    const list = (fields as Record<string, unknown> | null | undefined)?.[name];
    if (Array.isArray(list) && list.length > LONGEST) throw invalid(prefix + name, `has over ${LONGEST} entries`);
  }
};

/** A body may be large for its lessons' sake, so other lists are measured before each entry is checked. */
export const parseRecord = (fields: { type: SyncedType; week?: unknown }): WrittenRecord => {
  refuseLongLists(fields, '');
  refuseLongLists(fields.week, 'week.');
  return parseOrRefuse(writeSchemas[fields.type], fields);
};
