import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MARGIN } from '../styles/metrics';
import type { Tone } from '../styles/theme';
import { ActionButton } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Words } from './Words';

type Props = { message: string; tone?: Tone; icon?: IconName; action?: { label: string; onPress: () => void } };

/** A strip that says how things stand, with at most one thing to do about it. */
export const Banner = ({ message, tone = 'plain', icon, action }: Props): ReactElement => {
  const isTrouble = tone === 'danger' || tone === 'warning';
  return (
    <Surface wash={tone} role={isTrouble ? 'alert' : 'status'} aria-live="polite" style={styles.banner}>
      <Icon name={icon ?? (isTrouble ? 'warning' : 'info')} size={18} tone={tone} />
      <Words size="small" tone={tone} style={styles.message}>
        {message}
      </Words>
      {action && <ActionButton kind="bare" tone={tone} {...action} style={styles.action} />}
    </Surface>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: MARGIN },
  message: { flex: 1, paddingVertical: 9 },
  action: { marginRight: -12, maxWidth: '45%' },
});
