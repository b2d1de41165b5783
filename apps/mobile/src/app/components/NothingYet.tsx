import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Words } from './Words';

type Props = { icon: IconName; title: string; hint?: string; children?: ReactNode };

/** Fills a place that has nothing to show. `hint` says what to do next, and `children` are the buttons for it. */
export const NothingYet = ({ icon, title, hint, children }: Props): ReactElement => (
  <ScrollView contentContainerStyle={styles.middle} keyboardShouldPersistTaps="handled">
    <Surface wash="accent" style={styles.picture}>
      <Icon name={icon} size={48} tone="accent" />
    </Surface>
    <Words role="heading" size="title" bold centered>
      {title}
    </Words>
    {hint && (
      <Words tone="muted" centered style={styles.hint}>
        {hint}
      </Words>
    )}
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 32 },
  picture: { padding: 20, borderRadius: 44, marginBottom: 10 },
  hint: { maxWidth: 320, marginBottom: 10 },
});
