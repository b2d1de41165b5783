import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { Words } from './Words';

/** Says what the app is working out. */
export const Working = ({ message }: { message: string }): ReactElement => (
  <View role="status" style={styles.row}>
    <ActivityIndicator color={useTheme().ink.accent} aria-hidden />
    <Words size="small" tone="muted" style={styles.message}>
      {message}
    </Words>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: MARGIN, paddingVertical: 15 },
  message: { flexShrink: 1 },
});
