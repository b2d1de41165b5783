import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Words } from '../components/Words';
import { useTheme } from '../styles/theme';

type Props = {
  title: string;
  /** What is set inside. */
  summary?: string;
  /** Unfolds it whenever it turns true, as for a fault inside. */
  needsAttention?: boolean;
  children: ReactNode;
};

/** Fields that most schools never need, folded into one row. */
export const Fold = ({ title, summary, needsAttention = false, children }: Props): ReactElement => {
  const borderColor = useTheme().line.hairline;
  const [state, setState] = useState({ isOpen: needsAttention, needsAttention });
  if (state.needsAttention !== needsAttention) setState({ isOpen: state.isOpen || needsAttention, needsAttention });
  const { isOpen } = state;
  return (
    <View>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setState({ isOpen: !isOpen, needsAttention })}
        style={[styles.row, { borderColor }]}
      >
        <Words tone="accent" style={styles.title}>
          {title}
        </Words>
        <Words size="small" tone="muted" numberOfLines={2} style={styles.summary}>
          {summary}
        </Words>
        <Icon name={isOpen ? 'up' : 'down'} size={16} tone="muted" />
      </Tappable>
      {isOpen && <View style={styles.fields}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, borderBottomWidth: 1 },
  title: { maxWidth: '70%' },
  summary: { flex: 1, textAlign: 'right' },
  fields: { gap: 16, paddingVertical: 14 },
});
