import { FlashList, type FlashListRef, useFlashListContext } from '@shopify/flash-list';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export type LongListHandle = {
  scrollToTop: () => void;
  /** Unless the row is in sight. */ scrollTo: (index: number) => void;
};

export type LongListProps<Item> = {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  /** Rows come and go, or are recycled, so they keep no state of their own. */
  renderRow: (item: Item, index: number) => ReactElement | null;
  header?: ReactElement;
  footer?: ReactElement;
  /** At least how much of the window's height the bars and the header take. It spares a browser rows in the first frame. */
  takenHeight?: number;
  ref?: Ref<LongListHandle>;
};

const DRAWN_BEYOND_SIGHT = 100;
/** By default the first screenful is drawn and measured two rows at a time. */
const ALL_AT_ONCE = { initialDrawBatchSize: 30 };
const STAYS_PUT = { disabled: true };

/** A row's size can arrive after the list has been shortened, and FlashList would throw on it. */
const Cell = ({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement => {
  const list = useFlashListContext();
  return <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
};

/** Draws only the rows near the screen. Give it a parent of bounded height. */
export const LongList = <Item,>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  ref,
}: LongListProps<Item>): ReactElement => {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.current?.scrollToTop({ animated: false }),
    scrollTo: (index) => {
      const { startIndex, endIndex } = list.current!.computeVisibleIndices();
      if (index < startIndex || index > endIndex) void list.current!.scrollToIndex({ index, viewPosition: 0.3 });
    },
  }));
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      CellRendererComponent={Cell}
      drawDistance={DRAWN_BEYOND_SIGHT}
      overrideProps={ALL_AT_ONCE}
      maintainVisibleContentPosition={STAYS_PUT}
      keyboardShouldPersistTaps="handled"
    />
  );
};
