import { type ReactElement, useId, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/theme';
import { isSecondTap } from './doubleTap';
import { Entrance } from './Entrance';
import { dismissUppermost, type Layer, removeLayer, showLayer, useOverlays } from './overlayStack';

type Props = Omit<Layer, 'id'>;

const dismissByTap = (): void => void (isSecondTap() || dismissUppermost());

const Veiled = ({ id, place, children }: Pick<Layer, 'id' | 'place' | 'children'>): ReactElement => {
  const veil = { backgroundColor: useTheme().scrim, opacity: place === 'side' ? 0.2 : 0.5 };
  const isCovered = useOverlays(({ layers }) => layers.at(-1)?.id !== id);
  return (
    // `inert` keeps a browser's Tab key out.
    <View aria-hidden={isCovered} {...{ inert: isCovered }} style={StyleSheet.absoluteFill}>
      <Entrance from={place} style={styles.room}>
        <KeyboardAvoidingView behavior="padding" style={[styles.room, styles[place]]}>
          {children}
        </KeyboardAvoidingView>
      </Entrance>
      {/* After the content, so that a browser gives the focus to that. */}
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
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  side: { alignItems: 'flex-end' },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
