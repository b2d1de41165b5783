import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenMenu } from '../navigation/Drawer';
import { useRoutes } from '../navigation/routes';
import { isSectionRoute } from '../navigation/sections';
import { MARGIN, READABLE_WIDTH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { useIsWide } from '../styles/useIsWide';
import { useTranslation } from '../translations/useTranslation';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { useTitleFocus } from './keyboardFocus';
import { SyncBanner } from './SyncBanner';
import { TopBar } from './TopBar';

type Props = {
  title: string;
  /** At the right of the top bar. */
  action?: ReactNode;
  /** Why the last attempt failed. */
  error?: string;
  /** Without it, the children fill the page and do their own scrolling. */
  scrolls?: boolean;
  /** For grids. Any other page keeps to a readable column on a wide screen. */
  fullWidth?: boolean;
  /** Stays in sight at the foot, above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
};

const MenuOrBack = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const openMenu = useOpenMenu();
  const route = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === route.key);
  const isWide = useIsWide();
  if (!isFirst && !isSectionRoute(route))
    return <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />;
  return isWide ? null : <IconButton icon="menu" label={t('common.menu')} onPress={openMenu} />;
};

/** The frame of every signed-in screen: safe areas, the top bar with its menu or back button, and the sync banner. */
export const Page = ({ title, action, error, scrolls, fullWidth, footer, children }: Props): ReactElement => {
  const { line } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useTitleFocus();
  const column = !fullWidth && styles.column;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
        <TopBar title={title} left={<MenuOrBack />} right={action} />
        <SyncBanner />
        {!!error && <Banner tone="danger" message={error} />}
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.scrolled, column]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.foot, { borderColor: line.hairline }]}>
            <View style={[styles.footer, column]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, paddingBottom: MARGIN },
  column: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
  foot: { borderTopWidth: 1 },
  footer: { paddingHorizontal: MARGIN, paddingVertical: 10, gap: 8 },
});
