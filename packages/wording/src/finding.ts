import type { Cell, HolderType, RecordRef, RecordType } from '@school-timetable/timetable';

/** Where to go to see or fix a finding. */
export type Destination =
  | { to: 'record'; record: RecordRef }
  | { to: 'list'; type: Exclude<RecordType, 'requirement'> }
  | { to: 'timetable'; view: RecordRef<HolderType>; cell: Cell | null };

/** What is wrong, why, and what to change. */
export type Finding = { text: string; cause?: string; advice?: string; leadsTo: Destination | null };

export const toRecord = (type: RecordType, id: string): Destination => ({ to: 'record', record: { type, id } });

export const toTimetable = (type: HolderType, id: string, cell: Cell | null = null): Destination => ({
  to: 'timetable',
  view: { type, id },
  cell: cell && { day: cell.day, period: cell.period },
});

/** Joins sentences, leaving out those that do not apply. */
export const paragraph = (...sentences: (string | false | null)[]): string => sentences.filter(Boolean).join(' ');
