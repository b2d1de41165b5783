// React Navigation's routers with views of the app's own. Its views wrap each screen in headers and animated values that
// go unused here, and they lay a screen out anew each time that it is uncovered.
import type { DrawerNavigationOptions } from '@react-navigation/drawer';
import {
  createNavigatorFactory,
  DrawerActions,
  type DrawerNavigationState,
  DrawerRouter,
  type ParamListBase,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { cssOf } from '../../web/styles';
import { ENTRANCE } from '../styles/metrics';
import { useTheme } from '../styles/theme';

const StackNavigator = (props: { children: ReactNode }): ReactElement => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, i) => (
        <View key={key} aria-hidden={i !== state.index} style={[styles.screen, i !== state.index && styles.covered]}>
          {descriptors[key]!.render()}
        </View>
      ))}
    </NavigationContent>
  );
};

const DrawerStatus = createContext<'open' | 'closed'>('closed');

export const useDrawerStatus = (): 'open' | 'closed' => useContext(DrawerStatus);

type DrawerProps = {
  children: ReactNode;
  drawerContent: (props: { navigation: object }) => ReactNode;
};

const DrawerNavigator = ({ drawerContent, ...props }: DrawerProps): ReactElement => {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(DrawerRouter, props);
  const { page, line, scrim } = useTheme();
  const { options, render } = descriptors[state.routes[state.index]!.key]!;
  const { drawerType, drawerStyle, overlayAccessibilityLabel } = options as DrawerNavigationOptions;
  const staysOpen = drawerType === 'permanent';
  const isOpen = (state as DrawerNavigationState<ParamListBase>).history.some(({ type }) => type === 'drawer');

  useEffect(() => {
    if (!isOpen) return;
    const closeOnEscape = ({ key }: KeyboardEvent): unknown =>
      key === 'Escape' && navigation.dispatch(DrawerActions.closeDrawer());
    window.addEventListener('keyup', closeOnEscape);
    return () => window.removeEventListener('keyup', closeOnEscape);
  }, [isOpen, navigation]);

  const panel = staysOpen ? styles.column : [styles.sliding, !isOpen && styles.away];
  return (
    <NavigationContent>
      <DrawerStatus value={isOpen ? 'open' : 'closed'}>
        <View style={styles.frame}>
          <View style={[panel, { backgroundColor: page, borderColor: line.hairline }, drawerStyle]}>
            {drawerContent({ navigation })}
          </View>
          <View aria-hidden={isOpen && !staysOpen} style={styles.fill}>
            {render()}
          </View>
          {isOpen && !staysOpen && (
            <button
              aria-label={overlayAccessibilityLabel}
              onClick={() => navigation.dispatch(DrawerActions.closeDrawer())}
              className={cssOf([styles.veil, { backgroundColor: scrim }])[0]}
            />
          )}
        </View>
      </DrawerStatus>
    </NavigationContent>
  );
};

export const Drawer = createNavigatorFactory(DrawerNavigator)();
export const Stack = createNavigatorFactory(StackNavigator)();

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  screen: { position: 'absolute', inset: 0, contain: 'strict' },
  // It keeps its layout, but is not drawn, and nothing in it can take the focus.
  covered: { contentVisibility: 'hidden', pointerEvents: 'none' },
  column: { borderRightWidth: 1 },
  sliding: {
    position: 'absolute',
    insetBlock: 0,
    zIndex: 2,
    transitionProperty: 'transform, visibility',
    transitionDuration: `${ENTRANCE.ms}ms`,
  },
  away: { transform: 'translateX(-100%)', visibility: 'hidden' },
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
