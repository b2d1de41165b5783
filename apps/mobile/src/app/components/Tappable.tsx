import { type ReactElement, type ReactNode, useId } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { takesPress } from './doubleTap';
import { LightPressable } from './light';

type Props = Pick<AccessibilityProps, 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>> & {
  onPress?: () => void;
  disabled?: boolean;
  children?: ReactNode;
  /** Takes quick taps one after another, as a stepper does, for as long as it keeps its label. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Every control builds on this: large enough for a thumb, it shows the press, and a double tap is one press. */
export const Tappable = ({ repeats, style, disabled, onPress, ...rest }: Props): ReactElement => {
  const theme = useTheme();
  const id = useId();
  const press = (): void => {
    if (takesPress(repeats ? `${id} ${rest['aria-label']}` : undefined)) onPress?.();
  };
  return (
    <LightPressable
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
