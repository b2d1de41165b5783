import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Surface } from '../../components/Surface';
import { Words } from '../../components/Words';
import { MARGIN, TOUCH } from '../../styles/metrics';
import { type Tone, useTheme } from '../../styles/theme';

type Props = { sentence: string; tone: Tone; wash?: Tone; children: ReactNode };

/** Three lines. */
const SENTENCE_HEIGHT = 54;
const MOST_FONT_SCALE = 1.5;

/** Under the grid: how things stand, over what can be done. A long sentence grows over the grid, which holds still. */
export const Bar = ({ sentence, tone, wash, children }: Props): ReactElement => {
  const borderColor = useTheme().line.hairline;
  const height = SENTENCE_HEIGHT * Math.min(MOST_FONT_SCALE, useWindowDimensions().fontScale);
  return (
    <Surface wash={wash} style={styles.bar}>
      <View role="status" aria-live="polite" style={[styles.status, { height }]}>
        <Surface wash={wash} style={[styles.sentence, { minHeight: height, borderColor }]}>
          <Words size="small" tone={tone} maxFontSizeMultiplier={MOST_FONT_SCALE}>
            {sentence}
          </Words>
        </Surface>
      </View>
      <View style={styles.buttons}>{children}</View>
    </Surface>
  );
};

export const BarGap = (): ReactElement => <View style={styles.gap} />;

const styles = StyleSheet.create({
  bar: { paddingBottom: 4 },
  status: { pointerEvents: 'none' },
  sentence: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    justifyContent: 'center',
    paddingHorizontal: MARGIN,
    paddingTop: 4,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: TOUCH, paddingHorizontal: 8 },
  gap: { flexGrow: 1 },
});
