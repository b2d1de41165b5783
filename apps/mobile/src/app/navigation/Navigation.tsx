import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { withdrawQuestion } from '../components/confirm';
import { useSession } from '../stores';
import { MENU_WIDTH, TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { useIsWide } from '../styles/useIsWide';
import { useTranslation } from '../translations/useTranslation';
import { Drawer } from './Drawer';
import { linking } from './linking';
import { Menu } from './Menu';
import { ScreenStack } from './ScreenStack';

const DRAWER_WIDTH = 320;

export const Navigation = (): ReactElement => {
  const { t } = useTranslation();
  const { isDark, page, line } = useTheme();
  const container = useNavigationContainerRef<ParamListBase>();
  const width = Math.min(DRAWER_WIDTH, useWindowDimensions().width - TOUCH);
  const isSignedIn = !!useSession();
  const isWide = useIsWide() && isSignedIn;
  const colors = { ...DefaultTheme.colors, background: page, card: page, border: line.hairline };
  const theme = { ...DefaultTheme, dark: isDark, colors };
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      // A browser's Back can leave the screen that asked.
      onStateChange={withdrawQuestion}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Drawer
        width={isWide ? MENU_WIDTH : width}
        staysOpen={isWide}
        renderMenu={(menu) => <Menu {...menu} container={container} staysOpen={isWide} />}
        Screens={ScreenStack}
      />
    </NavigationContainer>
  );
};
