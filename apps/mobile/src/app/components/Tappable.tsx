import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Every control builds on this: large enough for a thumb, and it shows the press. */
export const Tappable = ({ style, disabled, ...rest }: Props): ReactElement => {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        pressed && { backgroundColor: theme.pressed, opacity: 0.75 },
        style,
        disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
