import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

/** The smallest tablets, upright. */
const WIDE_WINDOW = 744;
/** Tells a tablet from a phone on its side. The window's height would not do: a keyboard changes it. */
const TABLET_SIDE = 600;

const isWide = (): boolean => {
  const { width, height } = Dimensions.get('screen');
  return Dimensions.get('window').width >= WIDE_WINDOW && Math.min(width, height) >= TABLET_SIDE;
};

const watch = (onChange: () => void): (() => void) => {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** On a tablet or a laptop, where the menu stays open and sheets are side panels. */
export const useIsWide = (): boolean => useSyncExternalStore(watch, isWide);
