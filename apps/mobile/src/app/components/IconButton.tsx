import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER } from '../styles/metrics';
import type { Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useSteady } from './useSteady';

type Props = { icon: IconName; label: string; onPress: () => void; tone?: Tone; disabled?: boolean };

const Button = ({ icon, label, onPress, tone, disabled }: Props): ReactElement => (
  <Tappable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
    <Icon name={icon} tone={tone} />
  </Tappable>
);

const SteadyButton = memo(Button);

export const IconButton = (props: Props): ReactElement => (
  <SteadyButton {...props} onPress={useSteady<void>(props.onPress)} />
);

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: CORNER } });
