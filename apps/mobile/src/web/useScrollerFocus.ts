import { type FocusEvent, type RefObject, useLayoutEffect, useRef } from 'react';

type ScrollerProps = { tabIndex: -1; onFocus: (event: FocusEvent) => void; onBlur: () => void };

/** For a scroller that draws only what is near. It takes the focus from a part that goes, so the keys go on scrolling. */
export const useScrollerFocus = (scroller: RefObject<HTMLElement | null>): ScrollerProps => {
  const focused = useRef<Element>(null);
  useLayoutEffect(() => {
    const isLost = focused.current?.isConnected === false && document.activeElement === document.body;
    if (isLost) scroller.current!.focus({ preventScroll: true });
  });
  return {
    tabIndex: -1,
    onFocus: ({ target }) => void (focused.current = target),
    // React does not call this for an element that it removes.
    onBlur: () => void (focused.current = null),
  };
};
