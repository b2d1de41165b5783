import type { Inspection } from '@school-timetable/timetable';
import type { Wording } from '@school-timetable/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { termsOf } from '../../components/QualityReport/reportGroups';
import { Words } from '../../components/Words';
import { MARGIN } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import type { Comparison } from './comparison';

type Row = { title: string; figureOf: (inspection: Inspection) => number; isMoreBetter?: boolean; isPart?: boolean };

/** The two versions' figures side by side, with a tick on the better of each pair. */
export const FigureTable = ({ sides, words }: Pick<Comparison, 'sides'> & { words: Wording }): ReactElement => {
  const { t } = useTranslation();
  const borderColor = useTheme().line.hairline;
  const terms = new Set(sides.flatMap(({ data }) => termsOf(data)));
  const rows: Row[] = [
    { title: t('report.score'), figureOf: ({ score }) => score, isMoreBetter: true },
    { title: t('report.conflicts'), figureOf: ({ conflicts }) => conflicts.length },
    { title: t('report.unplaced'), figureOf: ({ missing }) => missing },
    { title: t('report.classGaps'), figureOf: ({ classGaps }) => classGaps.length },
    { title: t('compare.discomfort'), figureOf: ({ discomfort }) => discomfort },
    ...[...terms].map((name): Row => ({
      title: words.discomfortName(name),
      figureOf: (all) => all[name],
      isPart: true,
    })),
  ];
  return (
    <View>
      <View aria-hidden style={[styles.row, { borderColor }]}>
        <View style={styles.title} />
        {sides.map(({ name }, place) => (
          <Words key={place} size="hint" tone="muted" numberOfLines={2} style={styles.name}>
            {name}
          </Words>
        ))}
      </View>
      {rows.map(({ title, figureOf, isMoreBetter, isPart }) => {
        const figures = sides.map(({ inspection }) => figureOf(inspection));
        const best = figures[0] === figures[1] ? null : (isMoreBetter ? Math.max : Math.min)(...figures);
        const label = t('compare.pair', { title, first: figures[0], second: figures[1] });
        return (
          <View key={title} accessible aria-label={label} style={[styles.row, { borderColor }]}>
            <Words size={isPart ? 'small' : 'body'} style={[styles.title, isPart && styles.part]}>
              {title}
            </Words>
            {figures.map((figure, place) => (
              <View key={place} style={styles.figure}>
                {figure === best && <Icon name="check" size={14} tone="accent" />}
                <Words tone={figure === best ? 'accent' : 'plain'} bold={figure === best} style={styles.digits}>
                  {figure}
                </Words>
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 34,
    paddingVertical: 4,
    paddingHorizontal: MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
  part: { paddingLeft: 12 },
  name: { width: '22%', paddingLeft: 6, textAlign: 'right' },
  figure: { width: '22%', flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  digits: { fontVariant: ['tabular-nums'] },
});
