import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/theme';

type Props = { label: string; value: number; max: number };

/** A thin bar for progress or load. It turns red past `max`. */
export const Meter = ({ label, value, max }: Props): ReactElement => {
  const { line } = useTheme();
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: line.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: value > max ? line.alert : line.focus }]} />
    </View>
  );
};

const styles = StyleSheet.create({ bar: { height: 4 } });
