import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

type Size = { width: number; height: number };
type Frame = { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };

/** A view's size, which is known before the first frame is shown, and the props that measure it. */
export const useSize = (): [Size | null, Frame] => {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);
  // A covered screen measures 0 in a browser.
  const take = ({ width, height }: Size): void => {
    const next = { width: Math.floor(width), height: Math.floor(height) };
    if (width > 0) setSize((old) => (old?.width === next.width && old.height === next.height ? old : next));
  };
  useLayoutEffect(() => {
    const box = ref.current?.getBoundingClientRect?.();
    if (box) take(box);
  }, []);
  return [size, { ref, onLayout: ({ nativeEvent }) => take(nativeEvent.layout) }];
};
