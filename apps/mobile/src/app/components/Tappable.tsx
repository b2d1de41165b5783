import { type ReactElement, useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { takesPress } from './doubleTap';

type Props = Omit<PressableProps, 'style'> & {
  /** Takes quick taps one after another, as a stepper does, for as long as it keeps its label. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Every control builds on this: large enough for a thumb, it shows the press, and a double tap is one press. */
export const Tappable = ({ repeats, style, disabled, onPress, ...rest }: Props): ReactElement => {
  const theme = useTheme();
  const id = useId();
  const press: Props['onPress'] = (event) => {
    if (takesPress(repeats ? `${id} ${rest['aria-label']}` : undefined)) onPress?.(event);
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
