import type { Report } from '@school-timetable/timetable';
import type { Finding, Wording } from '@school-timetable/wording';

export const inWords = ({ text, cause, advice }: Finding): string => [text, cause, advice].filter(Boolean).join(' ');

const withMessages = <Item>(items: readonly Item[], word: (item: Item) => Finding): (Item & { message: string })[] =>
  items.map((item) => ({ ...item, message: inWords(word(item)) }));

/** The report as files hold it: what is wrong as data and in words, and discomfort as counts. */
export const reportData = (report: Report, words: Wording): object => ({
  placed: report.placed,
  required: report.required,
  gaps: report.classGaps.length,
  discomfort: report.discomfort,
  bunching: report.bunching,
  unevenness: report.unevenness,
  teacherGaps: report.teacherGaps,
  overCap: report.overCap.map(({ teacherId }) => teacherId),
  conflicts: withMessages(report.conflicts, words.conflict),
  unplaced: withMessages(report.unplaced, (unplaced) => words.unplaced(unplaced, report)),
  classGaps: withMessages(report.classGaps, (gap) => words.gap(gap, report)),
  smallRooms: withMessages(report.smallRooms, words.smallRoom),
  proofs: withMessages(report.proofs, words.proof),
});
