import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER } from '../styles/metrics';
import type { Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = { icon: IconName; label: string; onPress: () => void; tone?: Tone; disabled?: boolean };

export const IconButton = ({ icon, label, onPress, tone, disabled }: Props): ReactElement => (
  <Tappable repeats aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
    <Icon name={icon} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: CORNER } });
