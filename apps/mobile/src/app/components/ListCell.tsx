import { useFlashListContext } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

import { keepReadingOrder } from './keepReadingOrder';

type Props = ViewProps & { index: number; ref: RefObject<View | null> };

/** Every FlashList's `CellRendererComponent`. */
export const ListCell = ({ index, onLayout, ref, ...view }: Props): ReactElement => {
  const list = useFlashListContext();
  useEffect(() => keepReadingOrder(ref.current, index), [ref, index]);
  // A row's size can arrive after a deferred render has shortened the list, and FlashList would throw on it.
  return <View {...view} ref={ref} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
};
