import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { CORNER } from '../styles/metrics';
import { type Tone, useTheme } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props = {
  label: string;
  onPress: () => void;
  /** `main` is filled, for the one main action of a screen. `bare` is its words alone. */
  kind?: 'main' | 'outlined' | 'bare';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const ActionButton = (props: Props): ReactElement => {
  const { label, onPress, kind = 'outlined', tone = 'accent', icon, disabled, busy, style } = props;
  const theme = useTheme();
  const color = kind === 'main' ? theme.mainAction.ink : theme.ink[tone];
  const frames = {
    main: { backgroundColor: theme.mainAction.fill },
    outlined: { borderWidth: 1, borderColor: color },
    bare: null,
  };
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, frames[kind], style]}
    >
      {busy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Words bold={kind === 'main'} centered style={[styles.label, { color }]}>
        {label}
      </Words>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: CORNER,
  },
  label: { flexShrink: 1 },
});
