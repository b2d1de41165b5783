import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { dayName, shortDayName } from '../../translations/days';
import { Words } from '../Words';
import type { GridMetrics } from './cellLook';
import { GridSpot } from './GridSpot';

type Props = { days: readonly number[]; metrics: GridMetrics; height: number; onPressDay?: (day: number) => void };

const Headings = ({ days, metrics, height, onPressDay }: Props): ReactElement => {
  const { t } = useTranslation();
  const { timeWidth, columnWidth, scale } = metrics;
  const borderColor = useTheme().line.hairline;
  return (
    <View style={[styles.row, { height, paddingLeft: timeWidth, borderColor, borderBottomWidth: scale }]}>
      {days.map((day) => (
        <GridSpot
          key={day}
          label={dayName(t, day)}
          onPress={onPressDay && (() => onPressDay(day))}
          style={[styles.heading, { width: columnWidth }]}
        >
          <Words
            tone={onPressDay ? 'accent' : 'muted'}
            centered
            allowFontScaling={false}
            style={{ fontSize: 12 * scale }}
          >
            {shortDayName(t, day)}
          </Words>
        </GridSpot>
      ))}
    </View>
  );
};

export const DayHeadings = memo(Headings, isEqual);

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, heading: { justifyContent: 'center' } });
