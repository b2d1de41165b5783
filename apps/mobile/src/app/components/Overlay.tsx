import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useTheme } from '../styles/theme';
import { Modal } from './Modal';

type Props = {
  label: string;
  place: 'bottom' | 'middle';
  onDismiss: () => void;
  /** Covers only its parent, with no native modal of its own. */
  inPlace?: boolean;
  children: ReactNode;
};

/** Covers the app while it is mounted, above the keyboard. The backdrop, Escape and Android's back dismiss it. */
export const Overlay = ({ label, place, onDismiss, inPlace, children }: Props): ReactElement => (
  <Modal
    isVisible
    coverScreen={!inPlace}
    aria-label={label}
    animationIn={place === 'bottom' ? 'slideInUp' : 'fadeIn'}
    animationInTiming={180}
    backdropTransitionInTiming={180}
    backdropColor={useTheme().scrim}
    backdropOpacity={0.5}
    onBackdropPress={onDismiss}
    onBackButtonPress={onDismiss}
    statusBarTranslucent
    supportedOrientations={['portrait', 'landscape']}
    style={styles.modal}
  >
    <KeyboardAvoidingView behavior="padding" style={[styles.room, styles[place]]}>
      {children}
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  modal: { margin: 0 },
  room: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
});
