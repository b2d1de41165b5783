import { useFocusEffect } from '@react-navigation/native';
import { type Ref, useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { asksToClose, controlsIn, focusTitle, useFocusReturn } from '../../web/focus';
import { useServices } from '../contexts/services';

export const useTitleFocus = (): void => {
  const { pacer } = useServices();
  useFocusEffect(useCallback(() => void pacer.afterPaint().then(focusTitle), [pacer]));
};

export const usePanelFocus = (onClose: () => void): Ref<HTMLElement> => {
  const panel = useRef<HTMLElement>(null);
  useFocusReturn();
  const closeOnEscape = useEffectEvent((event: KeyboardEvent) => {
    if (asksToClose(event) && !(event.target as Element).closest('[aria-modal]')) onClose();
  });
  useEffect(() => {
    controlsIn(panel.current!)[0]?.focus({ preventScroll: true });
    const open = new AbortController();
    window.addEventListener('keydown', (event) => closeOnEscape(event), { signal: open.signal, capture: true });
    return () => open.abort();
  }, []);
  return panel;
};
