import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export type CoverableProps = { isCovered: boolean; children: ReactNode };

/** Fills its parent. While it is covered it is out of sight and reach, but stays mounted, to be shown again at once. */
export const Coverable = ({ isCovered, children }: CoverableProps): ReactElement => (
  <View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, isCovered && styles.covered]} collapsable={false}>
    {children}
  </View>
);

// `display: 'none'` would have the platform throw its views away.
const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });
