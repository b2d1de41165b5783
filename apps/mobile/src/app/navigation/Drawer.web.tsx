// As a navigator, the drawer would have a place in the browser's history, which each choice would first have to undo.
import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { cssOf } from '../../web/styles';
import { ENTRANCE } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { useTranslation } from '../translations/useTranslation';
import type { DrawerProps } from './Drawer';

declare const CloseWatcher: (new (options: { signal: AbortSignal }) => EventTarget) | undefined;

/** While the menu is open, what had the focus before. */
const useOpener = create<HTMLElement | null>(() => null);
const open = (): void => useOpener.setState(document.activeElement as HTMLElement, true);
const close = (): void => useOpener.setState(null, true);

export const useOpenMenu = (): (() => void) => open;

/** On Escape, and on Android's back where the browser tells of it. Gives the function that stops this. */
const closeOnRequest = (): (() => void) => {
  const watch = new AbortController();
  const { signal } = watch;
  window.addEventListener('keyup', ({ key }) => key === 'Escape' && close(), { signal });
  if (typeof CloseWatcher === 'function') new CloseWatcher({ signal }).addEventListener('close', close);
  return () => watch.abort();
};

export const Drawer = ({ width, staysOpen, renderMenu, Screens }: DrawerProps): ReactElement => {
  const { t } = useTranslation();
  const { page, line, scrim } = useTheme();
  const container = useContext(NavigationContainerRefContext);
  const opener = useOpener();
  const isOpen = !!opener && !staysOpen;
  const menu = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (!isOpen) return;
    menu.current!.querySelector<HTMLElement>('[role="menuitem"]')!.focus({ preventScroll: true });
    return () => opener.focus({ preventScroll: true });
  }, [isOpen, opener]);
  useEffect(() => (isOpen ? closeOnRequest() : undefined), [isOpen]);
  useEffect(() => container?.addListener('state', close), [container]);

  const panel = staysOpen ? styles.column : [styles.sliding, !isOpen && styles.away];
  return (
    <View style={styles.frame}>
      <View ref={menu} style={[panel, { width, backgroundColor: page, borderColor: line.hairline }]}>
        {renderMenu({ isOpen, onClose: close })}
      </View>
      <View aria-hidden={isOpen} {...{ inert: isOpen }} style={styles.fill}>
        <Screens />
      </View>
      {isOpen && (
        <button
          aria-label={t('common.closeMenu')}
          onClick={close}
          className={cssOf([styles.veil, { backgroundColor: scrim }])[0]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: { borderRightWidth: 1 },
  sliding: {
    position: 'absolute',
    insetBlock: 0,
    zIndex: 2,
    transitionProperty: 'transform',
    transitionDuration: `${ENTRANCE.ms}ms`,
  },
  away: { transform: 'translateX(-100%)', visibility: 'hidden', transitionProperty: 'transform, visibility' },
  veil: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    zIndex: 1,
    borderWidth: 0,
    opacity: 0.5,
    animationKeyframes: { '0%': { opacity: 0 } },
    animationDuration: `${ENTRANCE.ms}ms`,
  },
} as Record<string, object>);
