import { periodTimes, type Week } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Words } from '../Words';
import type { GridMetrics } from './cellLook';
import { GridSpot } from './GridSpot';

type Props = { week: Week; metrics: GridMetrics; isPrinted: boolean; onPress?: (period: number) => void };

const Headings = ({ week, metrics: { timeWidth, rowHeight, scale }, isPrinted, onPress }: Props): ReactElement[] => {
  const { t } = useTranslation();
  return Array.from({ length: week.periodsPerDay }, (_, i) => {
    const period = i + 1;
    const { start, end } = periodTimes(week, period);
    const isActive = onPress && period !== week.lunchPeriod;
    return (
      <GridSpot
        key={period}
        label={t('grid.periodHeading', { period, start, end })}
        onPress={isActive ? () => onPress(period) : undefined}
        style={[styles.heading, { width: timeWidth, height: rowHeight }]}
      >
        <Words tone={isActive ? 'accent' : 'plain'} centered allowFontScaling={false} style={{ fontSize: 12 * scale }}>
          {period}
        </Words>
        <Words tone="muted" centered allowFontScaling={false} style={{ fontSize: 10 * scale }}>
          {isPrinted ? `${start}–${end}` : start}
        </Words>
      </GridSpot>
    );
  });
};

export const PeriodHeadings = memo(Headings, isEqual);

const styles = StyleSheet.create({ heading: { justifyContent: 'center' } });
