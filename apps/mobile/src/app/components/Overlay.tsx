import { type ReactElement, useId, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/theme';
import { Entrance } from './Entrance';
import {
  dismissByTap,
  dismissUppermost,
  type Layer,
  PLACES,
  removeLayer,
  showLayer,
  useOverlays,
} from './overlayStack';

type Props = Omit<Layer, 'id'>;

const Veiled = ({ id, place, children }: Pick<Layer, 'id' | 'place' | 'children'>): ReactElement => {
  const veil = { backgroundColor: useTheme().scrim, opacity: place === 'side' ? 0.2 : 0.5 };
  const isCovered = useOverlays(({ layers }) => layers.at(-1)?.id !== id);
  return (
    <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      <Entrance from={place} style={styles.room}>
        <KeyboardAvoidingView behavior="padding" style={[styles.room, PLACES[place]]}>
          {children}
        </KeyboardAvoidingView>
      </Entrance>
      <Entrance from="middle" style={[StyleSheet.absoluteFill, styles.behind]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismissByTap} style={[styles.fill, veil]} />
      </Entrance>
    </View>
  );
};

const UpperLayers = (): ReactElement[] =>
  useOverlays(({ layers }) => layers)
    .slice(1)
    .map((layer) => <Veiled key={layer.id} {...layer} />);

const NativeModal = ({ children }: Pick<Layer, 'children'>): ReactElement => (
  <Modal
    transparent
    aria-label={useOverlays(({ layers }) => layers.at(-1)?.label)}
    onRequestClose={dismissUppermost}
    statusBarTranslucent
    supportedOrientations={['portrait', 'landscape']}
  >
    {children}
    <UpperLayers />
  </Modal>
);

/**
 * Covers the app while it is mounted, above the keyboard. The backdrop, Escape and Android's back dismiss it.
 *
 * iOS can freeze when two modals close at once, so there is only ever one. The first overlay opens it, and later ones
 * are drawn inside it, where they have the first one's contexts.
 */
export const Overlay = ({ label, place, onDismiss, children }: Props): ReactElement | null => {
  const id = useId();
  useLayoutEffect(() => showLayer({ id, label, place, onDismiss, children }), [id, label, place, onDismiss, children]);
  useLayoutEffect(() => () => removeLayer(id), [id]);
  // A question has no field to type in.
  useLayoutEffect(() => {
    if (place === 'middle') Keyboard.dismiss();
  }, [place]);
  const opensModal = useOverlays(({ layers, isDismissing }) => layers[0]?.id === id && !isDismissing);
  return opensModal ? (
    <NativeModal>
      <Veiled id={id} place={place}>
        {children}
      </Veiled>
    </NativeModal>
  ) : null;
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  behind: { zIndex: -1 },
  room: { flex: 1, pointerEvents: 'box-none' },
});
