import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { useTranslation } from '../translations/useTranslation';

export type MenuProps = { isOpen: boolean; onClose: () => void };

export type DrawerProps = {
  width: number;
  staysOpen: boolean;
  renderMenu: (props: MenuProps) => ReactElement;
  Screens: ComponentType;
};

const { Navigator, Screen } = createDrawerNavigator();

const Content = ({ renderMenu, onClose }: Pick<DrawerProps, 'renderMenu'> & { onClose: () => void }): ReactElement =>
  renderMenu({ isOpen: useDrawerStatus() === 'open', onClose });

/** The menu, over the screens or beside them. */
export const Drawer = ({ width, staysOpen, renderMenu, Screens }: DrawerProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Navigator
      drawerContent={({ navigation }) => <Content renderMenu={renderMenu} onClose={navigation.closeDrawer} />}
      screenOptions={{
        headerShown: false,
        drawerType: staysOpen ? 'permanent' : 'front',
        drawerStyle: { width, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
        overlayAccessibilityLabel: t('common.closeMenu'),
        // A swipe from the edge means "back" on both platforms.
        swipeEdgeWidth: 0,
      }}
    >
      <Screen name="Stack" component={Screens} />
    </Navigator>
  );
};

export const useOpenMenu = (): (() => void) => {
  const navigation = useNavigation();
  return () => navigation.dispatch(DrawerActions.openDrawer());
};
