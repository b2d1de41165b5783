import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** The value as it was when the screen was last on top. */
export const useHeldWhileCovered = <Value extends object | null>(value: Value): Value => {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
};
