import { type HTMLAttributes, type KeyboardEvent, type RefObject, useLayoutEffect, useRef } from 'react';

import { controlsIn } from './focus';

/** A browser would go to the first control that is drawn, which lies above what is in sight. */
const tabIntoSight = (event: KeyboardEvent): void => {
  const { key, shiftKey, target, currentTarget } = event;
  if (key !== 'Tab' || shiftKey || target !== currentTarget) return;
  const { top } = currentTarget.getBoundingClientRect();
  const first = controlsIn(currentTarget).find((control) => control.getBoundingClientRect().top >= top);
  if (first) event.preventDefault();
  first?.focus();
};

/** For a scroller that draws only what is near. It takes the focus from a part that goes, so the keys go on scrolling. */
export const useScrollerFocus = (scroller: RefObject<HTMLElement | null>): HTMLAttributes<HTMLElement> => {
  const focused = useRef<Element>(null);
  useLayoutEffect(() => {
    const isLost = focused.current?.isConnected === false && document.activeElement === document.body;
    if (isLost) scroller.current!.focus({ preventScroll: true });
  });
  return {
    tabIndex: -1,
    onKeyDown: tabIntoSight,
    onFocus: ({ target }) => void (focused.current = target),
    // React does not call this for an element that it removes.
    onBlur: () => void (focused.current = null),
  };
};
