import { periodTimes } from '@school-timetable/timetable';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { BareText } from './bare';
import { GridSpot } from './GridSpot';
import type { WeekLayout } from './weekLayout';

/** A row of this height has room for the time at which it ends. */
const ROOMY_ROW = 48;

type Props = { layout: WeekLayout; onPress?: (period: number) => void };

const Headings = ({ layout, onPress }: Props): ReactElement[] => {
  const { t } = useTranslation();
  const { week, days, timeWidth, rowHeight, scale, boxOf } = layout;
  const { ink } = useTheme();
  const zoom = scale.line * scale.text;
  return Array.from({ length: week.periodsPerDay }, (_, i) => {
    const period = i + 1;
    const { start, end } = periodTimes(week, period);
    const isActive = onPress && period !== week.lunchPeriod;
    const times = scale.isPrinted ? `${start}–${end}` : rowHeight >= ROOMY_ROW * zoom ? `${start}\n${end}` : start;
    return (
      <GridSpot
        key={period}
        label={t('grid.periodHeading', { period, start, end })}
        onPress={isActive ? () => onPress(period) : undefined}
        kind={styles.heading}
        style={{ top: boxOf({ day: days[0]!, period })?.y, width: timeWidth, height: rowHeight }}
      >
        <BareText kind={styles.text} style={{ color: isActive ? ink.accent : ink.plain, fontSize: 12 * zoom }}>
          {period}
        </BareText>
        <BareText kind={styles.text} style={{ color: ink.muted, fontSize: 10 * zoom }}>
          {times}
        </BareText>
      </GridSpot>
    );
  });
};

export const PeriodHeadings = memo(Headings);

const styles = StyleSheet.create({
  heading: { position: 'absolute', left: 0, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
