import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { withdrawQuestion } from '../components/confirm';
import { TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { linking, STACK_ROUTE } from './linking';
import { Menu } from './Menu';
import { ScreenStack } from './ScreenStack';

const Drawer = createDrawerNavigator();
const DRAWER_WIDTH = 320;

export const Navigation = (): ReactElement => {
  const { t } = useTranslation();
  const { isDark, page } = useTheme();
  const container = useNavigationContainerRef<ParamListBase>();
  const width = Math.min(DRAWER_WIDTH, useWindowDimensions().width - TOUCH);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: page, card: page } }),
    [isDark, page],
  );
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      // A browser's Back can leave the screen that asked.
      onStateChange={withdrawQuestion}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Drawer.Navigator
        drawerContent={({ navigation }) => <Menu container={container} onClose={() => navigation.closeDrawer()} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
          overlayAccessibilityLabel: t('common.closeMenu'),
          // A swipe from the edge means "back" on both platforms.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name={STACK_ROUTE} component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
};
