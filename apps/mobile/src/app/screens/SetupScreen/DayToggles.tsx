import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Labelled, type LabelProps } from '../../components/Labelled';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { CORNER } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { dayName, shortDayName } from '../../translations/days';

type Props = LabelProps & { days: readonly number[]; chosen: readonly number[]; onToggle: (day: number) => void };

export const DayToggles = ({ days, chosen, onToggle, ...label }: Props): ReactElement => {
  const { t } = useTranslation();
  const { ink, wash, line } = useTheme();
  return (
    <Labelled {...label}>
      <View role="group" aria-label={label.label} style={styles.days}>
        {days.map((day) => {
          const isOn = chosen.includes(day);
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-label={dayName(t, day)}
              aria-checked={isOn}
              onPress={() => onToggle(day)}
              style={[
                styles.day,
                isOn
                  ? { backgroundColor: wash.accent, borderColor: ink.accent }
                  : { borderColor: line.strong, borderStyle: 'dashed' },
              ]}
            >
              <Words size="small" centered bold={isOn} tone={isOn ? 'accent' : 'muted'} maxFontSizeMultiplier={1.3}>
                {shortDayName(t, day)}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: 3, marginTop: 6 },
  day: { flex: 1, borderWidth: 1, borderRadius: CORNER },
});
