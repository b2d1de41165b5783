import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { useTranslation } from '../translations/useTranslation';
import { ListCell } from './ListCell';
import { NothingYet } from './NothingYet';
import { RestsWhenCovered } from './RestsWhenCovered';
import { SearchField } from './SearchField';
import { FIRST_ROWS, useIsFirstFrame } from './useIsFirstFrame';
import { useSearch } from './useSearch';

type Props<Item> = {
  items: readonly Item[];
  /** The words that an item is found by. */
  textOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderRow: (item: Item) => ReactElement;
  /** Shown in place of the search and the list while there are no items. */
  whenEmpty?: ReactElement;
  /** Brought into sight whenever it is a new object, even past the search. */
  revealed?: { id: string };
};

const idOf = ({ id }: { id: string }): string => id;
const DRAWN_BEYOND_SIGHT = 100;
/** By default the first screenful is drawn and measured two rows at a time. */
const ALL_AT_ONCE = { initialDrawBatchSize: 30 };
const STAYS_PUT = { disabled: true };

/** A virtualised list under a search field. Give it a parent of bounded height. */
export const SearchList = <Item extends { id: string }>(props: Props<Item>): ReactElement => {
  const { items, textOf, renderRow, whenEmpty, revealed } = props;
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const [typed, setTyped] = useState('');
  const found = useSearch(items, textOf, useDeferredValue(typed));
  const isFirstFrame = useIsFirstFrame();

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
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index < startIndex || index > endIndex) void list.current.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => reveal(), [revealed, index]);
  const search = (text: string): void => {
    setTyped(text);
    list.current?.scrollToTop({ animated: false });
  };

  if (items.length === 0 && whenEmpty) return whenEmpty;
  return (
    <View style={styles.fill}>
      <SearchField typed={typed} onType={search} style={styles.search} />
      {found.length === 0 ? (
        <NothingYet icon="search" title={t('common.noMatch')} hint={t('common.noMatchHint')} />
      ) : (
        <RestsWhenCovered>
          <FlashList
            drawDistance={DRAWN_BEYOND_SIGHT}
            overrideProps={ALL_AT_ONCE}
            CellRendererComponent={ListCell}
            ref={list}
            data={isFirstFrame ? found.slice(0, FIRST_ROWS) : found}
            keyExtractor={idOf}
            renderItem={({ item }) => renderRow(item)}
            maintainVisibleContentPosition={STAYS_PUT}
            keyboardShouldPersistTaps="handled"
          />
        </RestsWhenCovered>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, search: { marginHorizontal: MARGIN, marginVertical: 4 } });
