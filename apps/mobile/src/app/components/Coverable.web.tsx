import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CoverableProps } from './Coverable';

export const Coverable = ({ isCovered, children }: CoverableProps): ReactElement => (
  <View aria-hidden={isCovered} style={[styles.frame, isCovered && styles.covered]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, contain: 'strict' },
  // It keeps its layout, but is not drawn, and nothing in it can take the focus. A style that is inherited, such as
  // `pointerEvents`, would have everything in it styled anew when it is uncovered.
  covered: { contentVisibility: 'hidden', zIndex: -1 },
} as Record<string, object>);
