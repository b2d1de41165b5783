// react-native-web's Modal takes three renders to open, and a browser needs none of the care that iOS does.
import { type ReactElement, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { asksToClose, controlsIn, useFocusReturn } from '../../web/focus';
import { cssOf } from '../../web/styles';
import { ENTRANCE } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import {
  dismissByTap,
  dismissUppermost,
  type Layer,
  PLACES,
  removeLayer,
  showLayer,
  useOverlays,
} from './overlayStack';

// An open drop-down keeps only the press of its Escape to itself, and a field stops every press from bubbling.
window.addEventListener('keydown', (event) => asksToClose(event) && dismissUppermost(), { capture: true });

/** Takes the focus into the dialog, and has Tab go round in it. Gives the function that lets it go. */
const holdFocus = (id: string, dialog: HTMLElement): (() => void) => {
  const edge = (place: 0 | -1): HTMLElement => controlsIn(dialog).at(place) ?? dialog;
  const bringBack = (): void => {
    const isUppermost = useOverlays.getState().layers.at(-1)?.id === id;
    if (isUppermost && !dialog.contains(document.activeElement)) edge(0).focus({ preventScroll: true });
  };
  const goRound = (event: KeyboardEvent): void => {
    if (event.key !== 'Tab' || event.target !== edge(event.shiftKey ? 0 : -1)) return;
    event.preventDefault();
    edge(event.shiftKey ? -1 : 0).focus();
  };
  // A field of the next dialog takes the focus before that is among the layers.
  const keepIn = ({ target }: FocusEvent): unknown => (target as Element).closest('[aria-modal]') ?? bringBack();
  bringBack();
  const held = new AbortController();
  document.addEventListener('focusin', keepIn, { signal: held.signal });
  document.addEventListener('keydown', goRound, { signal: held.signal, capture: true });
  return () => held.abort();
};

export const Overlay = ({ label, place, onDismiss, children }: Omit<Layer, 'id'>): ReactElement => {
  const id = useId();
  const dialog = useRef<HTMLDivElement>(null);
  const veil = { backgroundColor: useTheme().scrim };
  useLayoutEffect(() => showLayer({ id, label, place, onDismiss, children: null }), [id, label, place, onDismiss]);
  useLayoutEffect(() => () => removeLayer(id), [id]);
  const isCovered = useOverlays(({ layers }) => layers.slice(0, -1).some((layer) => layer.id === id));

  useEffect(() => (isCovered ? undefined : holdFocus(id, dialog.current!)), [id, isCovered]);
  useFocusReturn();

  return createPortal(
    <div
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={isCovered || undefined}
      inert={isCovered}
      tabIndex={-1}
      className={cssOf([styles.dialog])[0]}
    >
      <div
        onClick={dismissByTap}
        className={
          cssOf([StyleSheet.absoluteFill, veil, place === 'side' ? styles.light : styles.dark, motions.middle])[0]
        }
      />
      <View style={[styles.room, PLACES[place], motions[place]]}>{children}</View>
    </div>,
    // React already listens there. On the body, it would handle every event of the app a second time.
    document.getElementById('root')!,
  );
};

const styles = StyleSheet.create({
  dialog: { position: 'fixed', inset: 0, zIndex: 1, display: 'flex', outlineStyle: 'none' } as object,
  room: { flex: 1, pointerEvents: 'box-none' },
  light: { opacity: 0.2 },
  dark: { opacity: 0.5 },
});

const motions = StyleSheet.create(
  Object.fromEntries(
    Object.entries(ENTRANCE.offsets).map(([from, { x, y }]) => {
      const animationKeyframes = { '0%': { opacity: 0, transform: `translate(${x}px, ${y}px)` } };
      return [from, { animationKeyframes, animationDuration: `${ENTRANCE.ms}ms` } as ViewStyle];
    }),
  ),
);
