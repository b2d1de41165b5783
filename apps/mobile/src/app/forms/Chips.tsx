import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../components/Tappable';
import { Words } from '../components/Words';
import { CORNER } from '../styles/metrics';
import { useTheme } from '../styles/theme';

type Props<Value> = {
  label: string;
  /** `spoken` is for a label that is cut short. */
  chips: readonly { value: Value; label: string; spoken?: string }[];
  chosen: readonly Value[];
  onChange: (chosen: Value[]) => void;
  /** Shares the row out evenly. */
  fills?: boolean;
};

/** Any number out of a few, a tap each. What is chosen keeps its order. */
export const Chips = <Value extends string | number>(props: Props<Value>): ReactElement => {
  const { label, chips, chosen, onChange, fills } = props;
  const { ink, wash, line } = useTheme();
  const on = { backgroundColor: wash.accent, borderColor: ink.accent };
  const off = { borderColor: line.strong, borderStyle: 'dashed' } as const;
  return (
    <View role="group" aria-label={label} style={[styles.chips, fills && styles.tight]}>
      {chips.map(({ value, label, spoken = label }) => {
        const isOn = chosen.includes(value);
        return (
          <Tappable
            key={value}
            role="checkbox"
            aria-label={spoken}
            aria-checked={isOn}
            onPress={() => onChange(isOn ? chosen.filter((other) => other !== value) : [...chosen, value])}
            style={[styles.chip, fills ? styles.share : styles.padded, isOn ? on : off]}
          >
            <Words size="small" centered bold={isOn} tone={isOn ? 'accent' : 'muted'} maxFontSizeMultiplier={1.3}>
              {label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  tight: { gap: 2 },
  chip: { maxWidth: '100%', borderWidth: 1, borderRadius: CORNER },
  share: { flex: 1, maxWidth: 80 },
  padded: { paddingHorizontal: 10 },
});
