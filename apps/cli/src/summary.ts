import { DISCOMFORT_NAMES, type Report } from '@school-timetable/timetable';
import type { Finding } from '@school-timetable/wording';

import { inWords, type WordedReport } from './reportData';
import { bulleted, counted } from './text';

/** Findings with one cause are listed together, and the cause is given once, below them. */
const section = (title: string, findings: readonly Finding[], most: number): string[] => {
  const byCause = new Map<string, string[]>();
  for (const finding of findings) {
    const cause = inWords({ ...finding, text: '' });
    if (!byCause.has(cause)) byCause.set(cause, []);
    byCause.get(cause)!.push(finding.text);
  }
  const groups = [...byCause];
  const lines = groups
    .slice(0, most)
    .flatMap(([cause, texts]) => [...bulleted(texts, String, most), ...(cause ? [`    ${cause}`] : [])]);
  if (groups.length > most) lines.push(`  … and more, with ${counted(groups.length - most, 'other cause')}`);
  return lines.length > 0 ? ['', `${title}:`, ...lines] : [];
};

/** Such as "teacher gaps 3". The report's own keys keep a complete run from loading the phrases. */
const termCounts = (report: Report): string[] =>
  DISCOMFORT_NAMES.map((name) => `${name.replace(/[A-Z]/, ' $&').toLowerCase()} ${report[name]}`);

/** `most` shortens each list. */
export const summarise = (report: Report, worded: WordedReport, most = Infinity): string[] => {
  const { score, placed, required, conflicts, classGaps, discomfort } = report;
  const faults = `${counted(conflicts.length, 'conflict')}, ${counted(classGaps.length, 'class gap')}`;
  return [
    `Score ${score}: ${placed} of ${counted(required, 'lesson')} placed, ${faults}.`,
    `Discomfort ${discomfort}: ${termCounts(report).join(', ')}.`,
    ...section('Conflicts', worded.conflicts, most),
    ...section('Unplaced lessons', worded.unplaced, most),
    ...section('Class gaps', worded.classGaps, most),
    ...section('Rooms too small', worded.smallRooms, most),
  ];
};
