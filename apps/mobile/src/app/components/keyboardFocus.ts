// Where the keyboard's focus goes as pages and panels come and go. A phone sees to that by itself.
import type { Ref } from 'react';
import type { View } from 'react-native';

/** For a page: its title takes a focus that was lost on the way there. */
export const useTitleFocus = (): void => {};

/** For a panel that covers nothing: it takes the focus, closes on Escape, and gives the focus back. */
export const usePanelFocus: (onClose: () => void) => Ref<View> = () => null;
