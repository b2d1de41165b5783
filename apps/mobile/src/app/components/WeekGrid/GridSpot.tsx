import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../styles/theme';
import { takesPress } from '../doubleTap';

type Props = { label: string; onPress?: () => void; style: StyleProp<ViewStyle>; children?: ReactNode };

/** A cell or a heading: named for screen readers, and a button that takes quick taps when it has something to do. */
export const GridSpot = ({ label, onPress, style, children }: Props): ReactElement => {
  const veil = `${useTheme().ink.plain}22`;
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => takesPress('grid') && onPress()}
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
