import { type ReactElement, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { isSecondTap, tapNumber } from './doubleTap';

type Props = Omit<PressableProps, 'style'> & {
  /** Takes quick taps one after another, as a stepper does, for as long as it keeps its label. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Every control builds on this: large enough for a thumb, it shows the press, and a double tap is one press. */
export const Tappable = ({ repeats, style, disabled, onPress, ...rest }: Props): ReactElement => {
  const theme = useTheme();
  const label = rest['aria-label'];
  const last = useRef<{ tap: number; label?: string }>(null);
  const press: Props['onPress'] = (event) => {
    const isRepeat = repeats && last.current?.tap === tapNumber() - 1 && last.current.label === label;
    if (isSecondTap() && !isRepeat) return;
    last.current = { tap: tapNumber(), label };
    onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      onPress={press}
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
