import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Words } from '../../../components/Words';
import { MARGIN } from '../../../styles/metrics';

/** A sentence among the rows of a sheet. */
export const Remark = ({ children }: { children: string }): ReactElement => (
  <Words tone="muted" style={styles.remark}>
    {children}
  </Words>
);

const styles = StyleSheet.create({ remark: { paddingHorizontal: MARGIN, paddingVertical: 14 } });
