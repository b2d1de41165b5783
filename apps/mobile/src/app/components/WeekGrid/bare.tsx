import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { BareButtonProps, BareProps, BareTextProps } from './bareProps';

const named = (label?: string) => label && ({ accessible: true, role: 'img', 'aria-label': label } as const);

export const BareView = ({ kind, style, label, children }: BareProps): ReactElement => (
  <View {...named(label)} style={[kind, style]}>
    {children}
  </View>
);

export const BareText = ({ kind, style, label, lines, children }: BareTextProps): ReactElement => (
  <Text {...named(label)} allowFontScaling={false} numberOfLines={lines} style={[kind, style]}>
    {children}
  </Text>
);

export const BareButton = ({ kind, style, label, pressedColor, onPress, children }: BareButtonProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={onPress}
    style={({ pressed }) => [kind, style, pressed && { backgroundColor: pressedColor }]}
  >
    {children}
  </Pressable>
);
