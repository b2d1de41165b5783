import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { dayName, shortDayName } from '../../translations/days';
import { useTranslation } from '../../translations/useTranslation';
import { Words } from '../Words';
import { GridSpot } from './GridSpot';
import type { WeekLayout } from './weekLayout';

type Props = { layout: WeekLayout; height: number; onPressDay?: (day: number) => void };

const Headings = ({ layout, height, onPressDay }: Props): ReactElement => {
  const { t } = useTranslation();
  const { days, timeWidth, columnWidth, scale } = layout;
  const borderColor = useTheme().line.hairline;
  return (
    <View style={[styles.row, { height, paddingLeft: timeWidth, borderColor, borderBottomWidth: scale.line }]}>
      {days.map((day) => (
        <GridSpot
          key={day}
          label={dayName(t, day)}
          onPress={onPressDay && (() => onPressDay(day))}
          kind={styles.heading}
          style={{ width: columnWidth }}
        >
          <Words
            tone={onPressDay ? 'accent' : 'muted'}
            centered
            allowFontScaling={false}
            style={{ fontSize: 12 * scale.line * scale.text }}
          >
            {shortDayName(t, day)}
          </Words>
        </GridSpot>
      ))}
    </View>
  );
};

export const DayHeadings = memo(Headings);

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, heading: { justifyContent: 'center' } });
