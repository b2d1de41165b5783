import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import type { BareButtonProps, BareTextProps, BareTileProps, BareViewProps } from './bareProps';
import { LINE_HEIGHT } from './fitTexts';

const named = (label?: string) => label && ({ accessible: true, role: 'img', 'aria-label': label } as const);

export const BareView = ({ kind, style, label, isHidden, children }: BareViewProps): ReactElement => (
  <View {...named(label)} aria-hidden={isHidden} style={[kind, style]}>
    {children}
  </View>
);

export const BareText = ({ kind, style, label, lines, headroom, children }: BareTextProps): ReactElement => (
  <Text
    {...named(label)}
    allowFontScaling={false}
    numberOfLines={lines}
    style={[kind, style, !!headroom && { paddingTop: headroom }]}
  >
    {children}
  </Text>
);

export const BareButton = ({ kind, style, label, onPress, children }: BareButtonProps): ReactElement => {
  const veil = { backgroundColor: `${useTheme().ink.plain}22` };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [kind, style, pressed && veil]}
    >
      {children}
    </Pressable>
  );
};

export const BareTile = ({ style, ink, texts, isTurned, children }: BareTileProps): ReactElement => (
  <View style={[styles.tile, isTurned && styles.turned, style]}>
    {children}
    {texts.map(({ text, size, lines, isBold }, i) => (
      <Text
        key={i}
        allowFontScaling={false}
        numberOfLines={lines}
        style={[styles.text, isBold && styles.bold, { color: ink, fontSize: size, lineHeight: size * LINE_HEIGHT }]}
      >
        {text}
      </Text>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tile: { position: 'absolute', justifyContent: 'center', paddingHorizontal: 1 },
  turned: { transform: [{ rotate: '-90deg' }] },
  text: { textAlign: 'center', fontWeight: '500' },
  bold: { fontWeight: '700' },
});
