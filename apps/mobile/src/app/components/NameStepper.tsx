import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../translations/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props<Item> = {
  items: readonly Item[];
  place: number;
  name: string;
  label: string;
  /** Under the name, in red. */
  trouble?: string;
  onStep: (item: Item) => void;
  /** Opens the list of them all. */
  onPress: () => void;
};

/** The name of one of many, between arrows to the one before and the one after. */
export const NameStepper = <Item,>({
  items,
  place,
  name,
  label,
  trouble,
  onStep,
  onPress,
}: Props<Item>): ReactElement => {
  const { t } = useTranslation();
  const isAlone = items.length < 2;
  const step = (by: number): void => onStep(items[(place + by + items.length) % items.length]!);
  return (
    <View style={styles.row}>
      <IconButton icon="back" label={t('timetable.previous')} disabled={isAlone} onPress={() => step(-1)} />
      <Tappable aria-label={[label, trouble].filter(Boolean).join(', ')} onPress={onPress} style={styles.choice}>
        <View style={styles.name}>
          <Words bold centered numberOfLines={trouble ? 1 : 2} style={styles.shrinks}>
            {name}
          </Words>
          <Icon name="down" size={16} tone="muted" />
        </View>
        {!!trouble && (
          <Words size="hint" tone="danger" numberOfLines={1}>
            {trouble}
          </Words>
        )}
      </Tappable>
      <IconButton icon="forward" label={t('timetable.next')} disabled={isAlone} onPress={() => step(1)} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 8 },
  choice: { flex: 1, alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
