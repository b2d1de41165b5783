import { isolateName } from '@school-timetable/wording';

/** A row's details in one line, without those that are missing. */
export const detailLine = (...parts: (string | false | null | undefined)[]): string =>
  parts.flatMap((part) => (part ? isolateName(part) : [])).join(' · ');
