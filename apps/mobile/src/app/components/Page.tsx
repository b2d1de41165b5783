import { DrawerActions, useNavigationState, useRoute } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRoutes } from '../navigation/routes';
import { isSectionRoute } from '../navigation/sections';
import { MARGIN } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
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
  /** Stays in sight at the foot, above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
};

const MenuOrBack = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const route = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === route.key);
  return isFirst || isSectionRoute(route) ? (
    <IconButton icon="menu" label={t('common.menu')} onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />
  ) : (
    <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />
  );
};

const WayOut = memo(MenuOrBack);

/** The frame of every signed-in screen: safe areas, the top bar with its menu or back button, and the sync banner. */
export const Page = ({ title, action, error, scrolls, footer, children }: Props): ReactElement => {
  const { line } = useTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <TopBar title={title} left={<WayOut />} right={action} />
        <SyncBanner />
        {!!error && <Banner tone="danger" message={error} />}
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <View style={[styles.footer, { borderColor: line.hairline }]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, paddingBottom: MARGIN },
  footer: { paddingHorizontal: MARGIN, paddingVertical: 10, gap: 8, borderTopWidth: 1 },
});
