import { type Bottleneck, composeReport, type Lesson, type Report } from '@school-timetable/timetable';
import type { Finding, Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Follow } from '../navigation/useFollow';
import { useSchoolData, useWork } from '../stores';
import { MARGIN } from '../styles/metrics';
import { useWording } from '../translations/useWording';
import { Banner } from './Banner';
import { type FindingGroup, FindingList, findingsOf } from './FindingList';
import { Waiting } from './Waiting';
import { Words } from './Words';

/** The proofs are listed once, at the top, and not again under each lesson or gap that they explain. */
const withoutProof = (finding: Finding, reason: { kind: string }): Finding =>
  reason.kind === 'impossible' ? { text: finding.text, leadsTo: finding.leadsTo } : finding;

const groupsOf = (t: TFunction, words: Wording, report: Report): FindingGroup[] => {
  const fault = (title: string, findings: FindingGroup['findings'], count?: number): FindingGroup => ({
    title,
    findings,
    count,
    tone: 'danger',
    startsOpen: findings.length <= OPEN_UP_TO,
  });
  const comfort = (title: string, findings: FindingGroup['findings']): FindingGroup => ({
    title,
    findings,
    tone: 'plain',
  });
  const exceptional = [
    { ...fault(t('report.proofs'), findingsOf(report.proofs, words.proof)), startsOpen: true },
    fault(t('report.conflicts'), findingsOf(report.conflicts, words.conflict)),
  ];
  return [
    ...exceptional.filter(({ findings }) => findings.length > 0),
    fault(
      t('report.unplaced'),
      findingsOf(report.unplaced, (entry) => withoutProof(words.unplaced(entry, report), entry.reason)),
      report.required - report.placed,
    ),
    fault(
      t('report.classGaps'),
      findingsOf(report.classGaps, (gap) => withoutProof(words.gap(gap, report), gap.reason)),
    ),
    fault(t('report.overCap'), findingsOf(report.overCap, words.overCap)),
    comfort(t('report.teacherGaps'), findingsOf(report.teacherGaps, words.teacherGap)),
    comfort(t('report.bunchedSubjects'), findingsOf(report.bunchedSubjects, words.bunchedSubject)),
    comfort(t('report.unevenDays'), findingsOf(report.unevenDays, words.unevenDay)),
    comfort(t('report.smallRooms'), findingsOf(report.smallRooms, words.smallRoom)),
  ];
};

/** A longer group starts folded, so that the groups under it stay in sight. */
const OPEN_UP_TO = 8;

const Figure = ({ value, label }: { value: string; label: string }): ReactElement => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
    <Words size="figure" bold centered>
      {value}
    </Words>
    <Words size="small" tone="muted" centered>
      {label}
    </Words>
  </View>
);

type Props = { lessons: readonly Lesson[]; bottlenecks?: readonly Bottleneck[]; caption?: string; onFollow: Follow };

/** The score and all that can be said of a timetable, against today's data. Give it a parent of bounded height. */
export const QualityReport = ({ lessons, bottlenecks, caption, onFollow }: Props): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const words = useWording(lessons);
  const report = useWork(useCallback(() => composeReport(data, lessons, bottlenecks), [data, lessons, bottlenecks]));
  if (!report) return <Waiting message={t('report.composing')} />;

  const { score, placed, required, promiseHolds } = report;
  const header = (
    <>
      <View style={styles.figures}>
        <Figure value={String(score)} label={t('report.score')} />
        <Figure value={t('report.placedOf', { placed, required })} label={t('report.placed')} />
      </View>
      {!!caption && (
        <Words size="small" tone="muted" centered style={styles.caption}>
          {caption}
        </Words>
      )}
      <Banner
        tone={promiseHolds ? 'accent' : 'danger'}
        icon={promiseHolds ? 'check' : undefined}
        message={words.promise(report)}
      />
    </>
  );
  return <FindingList header={header} groups={groupsOf(t, words, report)} onFollow={onFollow} />;
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: MARGIN, gap: 8 },
  figure: { flexGrow: 1 },
  caption: { paddingHorizontal: MARGIN, paddingBottom: 14 },
});
