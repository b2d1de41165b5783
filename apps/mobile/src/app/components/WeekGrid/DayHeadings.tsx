import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { dayName, shortDayName } from '../../translations/days';
import { useTranslation } from '../../translations/useTranslation';
import { BareText, BareView } from './bare';
import { GridSpot } from './GridSpot';
import type { WeekLayout } from './weekLayout';

type Props = { layout: WeekLayout; height: number; onPressDay?: (day: number) => void };

const Headings = ({ layout, height, onPressDay }: Props): ReactElement => {
  const { t } = useTranslation();
  const { days, timeWidth, columnWidth, scale } = layout;
  const { ink, line } = useTheme();
  const type = { color: onPressDay ? ink.accent : ink.muted, fontSize: 12 * scale.line * scale.text };
  return (
    <BareView
      kind={styles.row}
      style={{ height, paddingLeft: timeWidth, borderColor: line.hairline, borderBottomWidth: scale.line }}
    >
      {days.map((day) => (
        <GridSpot
          key={day}
          label={dayName(t, day)}
          onPress={onPressDay && (() => onPressDay(day))}
          kind={styles.heading}
          style={{ width: columnWidth }}
        >
          <BareText kind={styles.name} style={type}>
            {shortDayName(t, day)}
          </BareText>
        </GridSpot>
      ))}
    </BareView>
  );
};

export const DayHeadings = memo(Headings);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 0 },
  heading: { flexShrink: 0, justifyContent: 'center' },
  name: { textAlign: 'center' },
});
