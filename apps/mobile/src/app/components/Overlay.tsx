import { type ReactElement, useId, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/theme';
import { isSecondTap } from './doubleTap';
import { Modal } from './Modal';
import { dismissUppermost, type Layer, removeLayer, showLayer, useOverlays } from './overlayStack';

type Props = Omit<Layer, 'id'>;

const ENTRANCES = { bottom: 'slideInUp', side: 'fadeIn', middle: 'fadeIn' } as const;
const ENTRANCE_MS = 180;

const dismissByTap = (): void => void (isSecondTap() || dismissUppermost());

const Placed = ({ place, isCovered, children }: Pick<Layer, 'place' | 'children'> & { isCovered: boolean }) => (
  // `inert` keeps a browser's Tab key out.
  <View aria-hidden={isCovered} {...{ inert: isCovered }} style={[StyleSheet.absoluteFill, styles.clear]}>
    <KeyboardAvoidingView behavior="padding" style={[styles.room, styles.clear, styles[place]]}>
      {children}
    </KeyboardAvoidingView>
  </View>
);

const Scrim = ({ place }: Pick<Layer, 'place'>): ReactElement => (
  <Pressable
    accessible={false}
    tabIndex={-1}
    onPress={dismissByTap}
    style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().scrim, opacity: place === 'side' ? 0.2 : 0.5 }]}
  />
);

const UpperLayers = (): ReactElement[] => {
  const layers = useOverlays((overlays) => overlays.layers);
  return layers.slice(1).map((layer) => (
    <View key={layer.id} style={StyleSheet.absoluteFill}>
      <Scrim place={layer.place} />
      <Placed place={layer.place} isCovered={layer !== layers.at(-1)}>
        {layer.children}
      </Placed>
    </View>
  ));
};

const NativeModal = ({ place, children }: Pick<Layer, 'place' | 'children'>): ReactElement => {
  const label = useOverlays(({ layers }) => layers.at(-1)?.label);
  const isCovered = useOverlays(({ layers }) => layers.length > 1);
  return (
    <Modal
      isVisible
      aria-label={label}
      animationIn={ENTRANCES[place]}
      animationInTiming={ENTRANCE_MS}
      backdropTransitionInTiming={ENTRANCE_MS}
      backdropOpacity={1}
      customBackdrop={<Scrim place={place} />}
      onBackButtonPress={dismissUppermost}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      style={styles.modal}
    >
      <Placed place={place} isCovered={isCovered}>
        {children}
      </Placed>
      <UpperLayers />
    </Modal>
  );
};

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
  return opensModal ? <NativeModal place={place}>{children}</NativeModal> : null;
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  clear: { pointerEvents: 'box-none' },
  room: { flex: 1 },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  side: { alignItems: 'flex-end' },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
