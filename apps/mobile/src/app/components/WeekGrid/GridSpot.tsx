import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../styles/theme';

type Props = { label: string; onPress?: () => void; style: StyleProp<ViewStyle>; children?: ReactNode };

/** A cell or a heading: named for screen readers, and a button when it has something to do. */
export const GridSpot = ({ label, onPress, style, children }: Props): ReactElement => {
  const veil = `${useTheme().ink.plain}22`;
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: veil }]}
    >
      {children}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {children}
    </View>
  );
};
