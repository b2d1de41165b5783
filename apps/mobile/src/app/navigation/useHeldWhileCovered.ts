import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

/** The value as it was when the screen was last on top. An uncovered screen shows first, and then catches up. */
export const useHeldWhileCovered = <Value>(value: Value): Value => {
  const isFocused = useIsFocused();
  const isLive = useDeferredValue(isFocused) && isFocused;
  const [held, setHeld] = useState({ value });
  if (isLive && held.value !== value) setHeld({ value });
  return isLive ? value : held.value;
};
