import {
  type Bottleneck,
  composeReport,
  discomfortCases,
  type Lesson,
  type Report,
  type SchoolData,
  type Work,
} from '@school-timetable/timetable';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Follow } from '../../navigation/useFollow';
import { useWork } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { useWording } from '../../translations/useWording';
import { ActionButton } from '../ActionButton';
import { Banner } from '../Banner';
import { FindingList } from '../FindingList';
import { Waiting } from '../Waiting';
import { Words } from '../Words';
import { GapsToAllow } from './GapsToAllow';
import { type Cases, comfortGroups, faultGroups } from './reportGroups';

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

const Improvement = ({ discomfort, onImprove }: { discomfort: number; onImprove?: () => void }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.improvement}>
      <Words size="small" tone="muted" style={styles.explanation}>
        {t('report.discomfort', { discomfort })}
      </Words>
      {onImprove && discomfort > 0 && (
        <ActionButton icon="generate" label={t('timetable.improve')} onPress={onImprove} />
      )}
    </View>
  );
};

type Timetable = { data: SchoolData; lessons: readonly Lesson[]; bottlenecks?: readonly Bottleneck[] };

function* lookOver({ data, lessons, bottlenecks }: Timetable): Work<{ report: Report; cases: Cases }> {
  const report = yield* composeReport(data, lessons, bottlenecks);
  yield;
  return { report, cases: discomfortCases(data, lessons) };
}

type Props = Timetable & { caption?: string; onFollow: Follow; onImprove?: () => void };

/** The score and all that can be said of a timetable. Give it a parent of bounded height. */
export const QualityReport = ({ data, lessons, bottlenecks, caption, onFollow, onImprove }: Props): ReactElement => {
  const { t } = useTranslation();
  const words = useWording(lessons, data);
  const found = useWork(useCallback(() => lookOver({ data, lessons, bottlenecks }), [data, lessons, bottlenecks]));
  if (!found) return <Waiting message={t('report.composing')} />;

  const { report, cases } = found;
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
      {report.proofs.length > 0 && <GapsToAllow data={data} onFollow={onFollow} />}
    </>
  );
  const [first, ...comfort] = comfortGroups(t, words, data, report, cases);
  const lead = <Improvement discomfort={report.discomfort} onImprove={onImprove} />;
  const groups = [...faultGroups(t, words, report), { ...first!, section: t('report.comfort'), lead }, ...comfort];
  return <FindingList header={header} groups={groups} onFollow={onFollow} />;
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: MARGIN, gap: 8 },
  figure: { flexGrow: 1 },
  improvement: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: MARGIN, paddingVertical: 6 },
  explanation: { flex: 1 },
  caption: { paddingHorizontal: MARGIN, paddingBottom: 14 },
});
