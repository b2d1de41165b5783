import { isolateName } from '@school-timetable/wording';

/** A row's details in one line, without those that are missing. */
export const detailLine = (...parts: (string | false | null | undefined)[]): string =>
  parts.flatMap((part) => (part ? isolateName(part) : [])).join(' · ');

const MOST_NAMED = 6;

/** The first few names, for a line that must stay short. */
export const namesOf = (records: readonly { name: string }[]): string => {
  const named = records.slice(0, MOST_NAMED).map(({ name }) => isolateName(name));
  return named.join(', ') + (records.length > MOST_NAMED ? ` +${records.length - MOST_NAMED}` : '');
};
