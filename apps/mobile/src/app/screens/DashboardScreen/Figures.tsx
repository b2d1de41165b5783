import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { type Tone, useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';

/** `label` agrees with the number, and `name` is read out before it. */
export type Figure = { label: string; name?: string; value: number | undefined; tone?: Tone; onPress: () => void };

/** Large numbers side by side, each leading to what it counts. A dash stands for one that is not known yet. */
export const Figures = ({ figures }: { figures: readonly Figure[] }): ReactElement => {
  const { t } = useTranslation();
  const borderColor = useTheme().line.hairline;
  return (
    <View style={[styles.figures, { borderColor }]}>
      {figures.map(({ label, name = label, value = '–', tone, onPress }, i) => (
        <Tappable
          key={name}
          aria-label={t('dashboard.figure', { label: name, value })}
          onPress={onPress}
          style={[styles.figure, { borderColor }, i > 0 && styles.divided]}
        >
          <Words size="figure" tone={tone} centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {value}
          </Words>
          <Words size="hint" tone="muted" centered maxFontSizeMultiplier={1.3}>
            {label}
          </Words>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  figure: { flex: 1, justifyContent: 'flex-start', paddingVertical: 14, paddingHorizontal: 2, gap: 2 },
  divided: { borderLeftWidth: 1 },
});
