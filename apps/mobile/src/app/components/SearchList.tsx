import { nameKey } from '@school-timetable/timetable';
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LineInput } from './LineInput';
import { NothingYet } from './NothingYet';

type Props<Item> = {
  items: readonly Item[];
  /** The words that an item is found by. Keep the function's identity stable. */
  textOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Shown in place of the search and the list while there are no items. */
  whenEmpty?: ReactElement;
};

/** Searching also ignores accents, which people often skip when they type. */
const searchKey = (text: string): string =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '');

const Field = ({ typed, onType }: { typed: string; onType: (text: string) => void }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <LineInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        value={typed}
        onChangeText={onType}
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

const SearchField = memo(Field);

/** A virtualised list under a search field. Give it a parent of bounded height. */
export const SearchList = <Item extends { id: string }>(props: Props<Item>): ReactElement => {
  const { items, textOf, renderRow, whenEmpty } = props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = searchKey(useDeferredValue(typed));
  const isSearching = query !== '';
  const keys = useMemo(
    () => (isSearching ? items.map((item) => searchKey(textOf(item))) : []),
    [isSearching, items, textOf],
  );
  const found = useMemo(() => {
    const terms = query.split(' ');
    return query ? items.filter((_, i) => terms.every((term) => keys[i]!.includes(term))) : items;
  }, [items, keys, query]);
  const renderItem = useCallback(({ item }: { item: Item }) => renderRow(item), [renderRow]);

  if (items.length === 0 && whenEmpty) return whenEmpty;
  return (
    <View style={styles.fill}>
      <SearchField typed={typed} onType={setTyped} />
      {found.length === 0 ? (
        <NothingYet icon="search" title={t('common.noMatch')} hint={t('common.noMatchHint')} />
      ) : (
        <FlatList
          data={found}
          renderItem={renderItem}
          initialNumToRender={14}
          windowSize={2}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: MARGIN, marginVertical: 4, justifyContent: 'center' },
  input: { paddingLeft: 28, paddingRight: 36 },
  lens: { position: 'absolute', left: 0, pointerEvents: 'none' },
  clear: { position: 'absolute', right: -12 },
});
