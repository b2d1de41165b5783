import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '../../components/Surface';
import { Words } from '../../components/Words';
import { MARGIN, TOUCH } from '../../styles/metrics';
import { type Tone, useTheme } from '../../styles/theme';

type Props = { sentence: string; tone: Tone; wash?: Tone; children: ReactNode };

/** Under the grid: how things stand, over what can be done. It keeps its height, so that the grid holds still. */
export const Bar = ({ sentence, tone, wash, children }: Props): ReactElement => (
  <Surface wash={wash} style={[styles.bar, { borderColor: useTheme().line.hairline }]}>
    <View role="status" aria-live="polite" style={styles.sentence}>
      <Words size="small" tone={tone} maxFontSizeMultiplier={1.5}>
        {sentence}
      </Words>
    </View>
    <View style={styles.buttons}>{children}</View>
  </Surface>
);

export const BarGap = (): ReactElement => <View style={styles.gap} />;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingBottom: 4 },
  sentence: { minHeight: 52, justifyContent: 'center', paddingHorizontal: MARGIN, paddingTop: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: TOUCH, paddingHorizontal: 8 },
  gap: { flexGrow: 1 },
});
