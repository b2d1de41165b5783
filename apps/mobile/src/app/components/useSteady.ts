import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest handler under one identity, so that a new handler redraws nothing. */
export const useSteady = <Value>(handler: ((value: Value) => void) | undefined): ((value: Value) => void) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((value) => latest.current?.(value), []);
};
