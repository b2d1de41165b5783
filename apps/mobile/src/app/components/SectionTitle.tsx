import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { Words } from './Words';

/** Heads a group of list rows. */
export const SectionTitle = ({ children }: { children: string }): ReactElement => (
  <Words role="heading" size="small" tone="muted" bold style={styles.title}>
    {children}
  </Words>
);

const styles = StyleSheet.create({ title: { paddingHorizontal: MARGIN, paddingTop: 22, paddingBottom: 6 } });
