import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { useTranslation } from '../translations/useTranslation';
import { LongList, type LongListHandle, type LongListProps } from './LongList';
import { NothingYet } from './NothingYet';
import { SearchField } from './SearchField';
import { useSearch } from './useSearch';

type Props<Item> = Pick<LongListProps<Item>, 'takenHeight'> & {
  items: readonly Item[];
  /** The words that an item is found by. */
  textOf: (item: Item) => string;
  /** Rows come and go, so they keep no state of their own. */
  renderRow: (item: Item) => ReactElement;
  /** Shown in place of the search and the list while there are no items. */
  whenEmpty?: ReactElement;
  /** Brought into sight whenever it is a new object, even past the search. */
  revealed?: { id: string };
};

const idOf = ({ id }: { id: string }): string => id;

/** A virtualised list under a search field. Give it a parent of bounded height. */
export const SearchList = <Item extends { id: string }>(props: Props<Item>): ReactElement => {
  const { items, textOf, renderRow, whenEmpty, revealed, takenHeight } = props;
  const { t } = useTranslation();
  const list = useRef<LongListHandle>(null);
  const [typed, setTyped] = useState('');
  const found = useSearch(items, textOf, typed);

  const index = found.findIndex(({ id }) => id === revealed?.id);
  const [lastRevealed, setLastRevealed] = useState(revealed);
  if (revealed !== lastRevealed) {
    setLastRevealed(revealed);
    if (index < 0) setTyped('');
  }
  const scrolledTo = useRef(revealed);
  const reveal = useEffectEvent(() => {
    if (index < 0 || !list.current || scrolledTo.current === revealed) return;
    scrolledTo.current = revealed;
    list.current.scrollTo(index);
  });
  useEffect(() => reveal(), [revealed, index]);
  const search = (text: string): void => {
    setTyped(text);
    list.current?.scrollToTop();
  };

  if (items.length === 0 && whenEmpty) return whenEmpty;
  return (
    <View style={styles.fill}>
      <SearchField typed={typed} onType={search} style={styles.search} />
      {found.length === 0 ? (
        <NothingYet icon="search" title={t('common.noMatch')} hint={t('common.noMatchHint')} />
      ) : (
        <LongList ref={list} items={found} keyOf={idOf} renderRow={renderRow} takenHeight={takenHeight} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, search: { marginHorizontal: MARGIN, marginVertical: 4 } });
