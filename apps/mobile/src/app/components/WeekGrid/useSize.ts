import { useRoute } from '@react-navigation/native';
import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, type View } from 'react-native';

type Size = { width: number; height: number };
type Frame = { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };

/** By screen, kind of grid and size of window. */
const sizesOnOpening = new Map<string, Size>();

/**
 * A grid's size, which is known before the first frame is shown, and the props that measure it. A grid opens at the size
 * that it last opened at, which saves laying the screen out twice. A week in a page sets its own height, which is given as 0.
 */
export const useSize = (kind: 'week' | 'weekInPage' | 'school'): [Size | null, Frame] => {
  const ref = useRef<View>(null);
  const screen = useRoute().name;
  const [place] = useState(() => `${screen} ${kind} ${JSON.stringify(Dimensions.get('window'))}`);
  const [size, setSize] = useState(sizesOnOpening.get(place) ?? null);
  const isMeasured = useRef(false);
  const take = ({ width, height }: Size): void => {
    if (width === 0) return;
    const next = { width: Math.floor(width), height: kind === 'weekInPage' ? 0 : Math.floor(height) };
    if (!isMeasured.current) sizesOnOpening.set(place, next);
    isMeasured.current = true;
    if (size?.width !== next.width || size.height !== next.height) setSize(next);
  };
  useLayoutEffect(() => {
    const box = !size && ref.current?.getBoundingClientRect?.();
    if (box) take(box);
  });
  return [size, { ref, onLayout: ({ nativeEvent }) => take(nativeEvent.layout) }];
};
