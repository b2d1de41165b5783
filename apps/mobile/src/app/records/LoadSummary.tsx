import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '../components/Meter';
import { Words } from '../components/Words';
import { MARGIN } from '../styles/metrics';

type Props = { label: string; figures: string; hours: number; limit: number; fault?: string };

/** Hours against what there is room for. */
export const LoadSummary = ({ label, figures, hours, limit, fault }: Props): ReactElement => {
  const isOver = hours > limit;
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <Words tone="muted">{label}</Words>
        <Words bold tone={isOver ? 'danger' : 'plain'}>
          {figures}
        </Words>
      </View>
      <Meter label={label} value={hours} max={limit} />
      {!!fault && (
        <Words size="small" tone="danger">
          {fault}
        </Words>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: MARGIN, paddingVertical: 14, gap: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
