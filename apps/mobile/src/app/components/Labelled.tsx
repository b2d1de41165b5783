import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Words } from './Words';

export type LabelProps = { label: string; hint?: string; error?: string; style?: StyleProp<ViewStyle> };

/** A form control with its label above, and its error or else its hint below. */
export const Labelled = ({
  label,
  hint,
  error,
  style,
  children,
}: LabelProps & { children: ReactNode }): ReactElement => (
  <View style={style}>
    <Words size="small" tone="muted">
      {label}
    </Words>
    {children}
    {!!(error ?? hint) && (
      <Words size="hint" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined} style={styles.below}>
        {error ?? hint}
      </Words>
    )}
  </View>
);

const styles = StyleSheet.create({ below: { marginTop: 5 } });
