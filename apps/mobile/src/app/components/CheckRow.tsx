import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props = { label: string; hint?: string; checked: boolean; onChange: (checked: boolean) => void };

export const CheckRow = ({ label, hint, checked, onChange }: Props): ReactElement => {
  const { mainAction, ink } = useTheme();
  const box = checked ? { backgroundColor: mainAction.fill, borderColor: mainAction.fill } : { borderColor: ink.muted };
  return (
    <Tappable repeats role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <View style={[styles.box, box]}>{checked && <Icon name="check" size={15} color={mainAction.ink} />}</View>
      <View style={styles.texts}>
        <Words>{label}</Words>
        {hint && (
          <Words size="hint" tone="muted">
            {hint}
          </Words>
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  box: { width: 22, height: 22, borderWidth: 1, borderRadius: CORNER, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
});
