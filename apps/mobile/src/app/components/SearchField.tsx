import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTranslation } from '../translations/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LineInput } from './LineInput';

type Props = { typed: string; onType: (text: string) => void; autoFocus?: boolean; style?: StyleProp<ViewStyle> };

export const SearchField = ({ typed, onType, autoFocus, style }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={[styles.search, style]}>
      <LineInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        value={typed}
        onChangeText={onType}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} tone="muted" />
      </View>
      {typed !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" tone="muted" label={t('common.clearSearch')} onPress={() => onType('')} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  input: { paddingLeft: 28, paddingRight: 36 },
  lens: { position: 'absolute', left: 0, pointerEvents: 'none' },
  clear: { position: 'absolute', right: -12 },
});
