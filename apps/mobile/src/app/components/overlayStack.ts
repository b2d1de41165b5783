import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { isSecondTap } from './doubleTap';

export const PLACES = StyleSheet.create({
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  side: { alignItems: 'flex-end' },
  middle: { alignItems: 'center', justifyContent: 'center' },
});

export type Layer = {
  id: string;
  label: string;
  place: keyof typeof PLACES;
  onDismiss: () => void;
  children: ReactNode;
};

/** iOS presents no modal while it is still dismissing the last. */
const DISMISSAL_MS = Platform.OS === 'ios' ? 100 : 0;

/** Everything that covers the app, the uppermost last. */
export const useOverlays = create<{ layers: Layer[]; isDismissing: boolean }>(() => ({
  layers: [],
  isDismissing: false,
}));

export const showLayer = (layer: Layer): void =>
  useOverlays.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((other) => (other.id === layer.id ? layer : other))
      : [...layers, layer],
  }));

export const removeLayer = (id: string): void => {
  const { layers, isDismissing } = useOverlays.getState();
  const mustWait = DISMISSAL_MS > 0 && layers[0]?.id === id && !isDismissing;
  useOverlays.setState({ layers: layers.filter((layer) => layer.id !== id), isDismissing: isDismissing || mustWait });
  if (mustWait) setTimeout(() => useOverlays.setState({ isDismissing: false }), DISMISSAL_MS);
};

/** Gives whether there was anything to dismiss. */
export const dismissUppermost = (): boolean => {
  const uppermost = useOverlays.getState().layers.at(-1);
  uppermost?.onDismiss();
  return !!uppermost;
};

export const dismissByTap = (): void => void (isSecondTap() || dismissUppermost());
