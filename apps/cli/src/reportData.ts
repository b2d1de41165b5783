import { DISCOMFORT_NAMES, type Report } from '@school-timetable/timetable';
import type { Finding, Wording } from '@school-timetable/wording';

export const inWords = ({ text, cause, advice }: Finding): string => [text, cause, advice].filter(Boolean).join(' ');

export type WordedReport = Record<'conflicts' | 'unplaced' | 'classGaps' | 'smallRooms' | 'proofs', Finding[]>;

export const wordReport = (report: Report, words: Wording): WordedReport => ({
  conflicts: report.conflicts.map(words.conflict),
  unplaced: report.unplaced.map((unplaced) => words.unplaced(unplaced, report)),
  classGaps: report.classGaps.map((gap) => words.gap(gap, report)),
  smallRooms: report.smallRooms.map(words.smallRoom),
  proofs: report.proofs.map(words.proof),
});

/** The report as files hold it: what is wrong as data and in words, and discomfort as counts. */
export const reportData = (report: Report, worded: WordedReport): object => ({
  placed: report.placed,
  required: report.required,
  gaps: report.classGaps.length,
  discomfort: report.discomfort,
  ...Object.fromEntries(DISCOMFORT_NAMES.map((name) => [name, report[name]])),
  overCap: report.overCap.map(({ teacherId }) => teacherId),
  ...Object.fromEntries(
    (Object.keys(worded) as (keyof WordedReport)[]).map((list) => [
      list,
      report[list].map((item, i) => ({ ...item, message: inWords(worded[list][i]!) })),
    ]),
  ),
});
