import { type Bottleneck, composeReport, type Lesson } from '@school-timetable/timetable';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Follow } from '../../navigation/useFollow';
import { useSchoolData, useWork } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useWording } from '../../translations/useWording';
import { Banner } from '../Banner';
import { FindingList } from '../FindingList';
import { Waiting } from '../Waiting';
import { Words } from '../Words';
import { reportGroups } from './reportGroups';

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
  return <FindingList header={header} groups={reportGroups(t, words, report)} onFollow={onFollow} />;
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: MARGIN, gap: 8 },
  figure: { flexGrow: 1 },
  caption: { paddingHorizontal: MARGIN, paddingBottom: 14 },
});
