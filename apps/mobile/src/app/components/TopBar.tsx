import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { Words } from './Words';

type Props = { title: string; left?: ReactNode; right?: ReactNode };

/** Heads a page or a sheet. The title stays centred while there is room for it. */
export const TopBar = ({ title, left, right }: Props): ReactElement => (
  <View style={[styles.bar, { borderColor: useTheme().line.hairline }]}>
    <View style={styles.side}>
      <View style={styles.controls}>{left}</View>
    </View>
    <Words role="heading" size="title" centered numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
      {title}
    </Words>
    <View style={[styles.side, styles.right]}>
      <View style={styles.controls}>{right}</View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: { minHeight: 45, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, borderBottomWidth: 1 },
  side: { flexGrow: 1, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  controls: { flexDirection: 'row', minWidth: TOUCH },
  title: { flexShrink: 1, margin: 4 },
});
