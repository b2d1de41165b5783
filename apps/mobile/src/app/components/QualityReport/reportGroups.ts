import {
  type Conflict,
  DISCOMFORT_NAMES,
  type discomfortCases,
  type DiscomfortName,
  type Report,
  type SchoolData,
} from '@school-timetable/timetable';
import type { Finding, Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';

import { type FindingGroup, findingsOf } from '../FindingList';

type Findings = FindingGroup['findings'];

/** A long group starts with its first few findings, so that the groups under it stay in reach. */
const faults = (title: string, findings: Findings, shownAtFirst = 3): FindingGroup => ({
  title,
  findings,
  shownAtFirst,
  tone: 'danger',
});

const remarks = (title: string, findings: Findings): FindingGroup => ({ title, findings, tone: 'plain' });

export const hasFindings = ({ findings }: FindingGroup): boolean => findings.length > 0;

export const conflictGroups = (t: TFunction, words: Wording, conflicts: Conflict[]): FindingGroup[] => {
  const outside = conflicts.filter(({ kind }) => kind === 'outsideWeek');
  const inside = conflicts.filter(({ kind }) => kind !== 'outsideWeek');
  return [
    faults(t('report.conflicts'), findingsOf(inside, words.conflict), 10),
    faults(t('report.outsideWeek'), findingsOf(outside, words.conflict), 10),
  ].filter(hasFindings);
};

/** Proofs are listed once, and not again under each lesson or gap that they explain. */
export const emptyHourGroups = (t: TFunction, words: Wording, report: Report): FindingGroup[] => {
  const brief = (finding: Finding, { kind }: { kind: string }): Finding =>
    kind === 'impossible' ? { text: finding.text, leadsTo: finding.leadsTo } : finding;
  // A lesson in conflict does not count as placed either, but it is listed among the conflicts.
  const missing = report.unplaced.filter((entry) => entry.missing > 0);
  const unplaced = findingsOf(missing, (entry) => brief(words.unplaced(entry, report), entry.reason));
  const gaps = findingsOf(report.classGaps, (gap) => brief(words.gap(gap, report), gap.reason));
  return [
    ...[faults(t('report.proofs'), findingsOf(report.proofs, words.proof), 1)].filter(hasFindings),
    { ...faults(t('report.unplaced'), unplaced), count: report.missing },
    faults(t('report.classGaps'), gaps),
  ];
};

export const faultGroups = (t: TFunction, words: Wording, report: Report): FindingGroup[] => [
  ...conflictGroups(t, words, report.conflicts),
  ...emptyHourGroups(t, words, report),
  faults(t('report.overCap'), findingsOf(report.overCap, words.conflict)),
];

/** The terms that count in a school. Two can only in one that asks for them. */
export const termsOf = ({ classes, subjects }: SchoolData): DiscomfortName[] =>
  DISCOMFORT_NAMES.filter(
    (name) =>
      (name !== 'freePeriods' || classes.some(({ gapsAllowed }) => gapsAllowed)) &&
      (name !== 'lateLessons' || subjects.some(({ prefersMorning }) => prefersMorning)),
  );

export type Cases = ReturnType<typeof discomfortCases>;

export const comfortGroups = (
  t: TFunction,
  words: Wording,
  data: SchoolData,
  report: Report,
  cases: Cases,
): FindingGroup[] => [
  ...termsOf(data).map((name) => ({
    ...remarks(words.discomfortName(name), findingsOf(cases[name], words.discomfortCase)),
    count: report[name],
  })),
  remarks(t('report.smallRooms'), findingsOf(report.smallRooms, words.smallRoom)),
];
