import type { Report } from '@school-timetable/timetable';
import type { Finding, Wording } from '@school-timetable/wording';

import { inWords } from './reportData';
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

/** `most` shortens each list. */
export const summarise = (report: Report, words: Wording, most = Infinity): string[] => {
  const { score, placed, required, conflicts, classGaps, discomfort, bunching, unevenness, teacherGaps } = report;
  const faults = `${counted(conflicts.length, 'conflict')}, ${counted(classGaps.length, 'class gap')}`;
  return [
    `Score ${score}: ${placed} of ${counted(required, 'lesson')} placed, ${faults}.`,
    `Discomfort ${discomfort}: bunching ${bunching}, unevenness ${unevenness}, teacher gaps ${teacherGaps}.`,
    ...section('Conflicts', conflicts.map(words.conflict), most),
    ...section(
      'Unplaced lessons',
      report.unplaced.map((unplaced) => words.unplaced(unplaced, report)),
      most,
    ),
    ...section(
      'Class gaps',
      classGaps.map((gap) => words.gap(gap, report)),
      most,
    ),
    ...section('Rooms too small', report.smallRooms.map(words.smallRoom), most),
  ];
};
