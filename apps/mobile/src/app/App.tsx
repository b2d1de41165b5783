import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ActionButton } from './components/ActionButton';
import { ConfirmHost } from './components/ConfirmHost';
import { CrashGuard } from './components/CrashGuard';
import { noteTouch } from './components/noteTouch';
import { NothingYet } from './components/NothingYet';
import { Surface } from './components/Surface';
import { SyncWatch } from './components/SyncBanner';
import { Waiting } from './components/Waiting';
import { Navigation } from './navigation/Navigation';
import { useLanguage, useServices, useStartup } from './stores';
import { DARK_THEME, LIGHT_THEME, ThemeScope } from './styles/theme';
import { deviceLanguage, i18n } from './translations/i18n';
import { TranslationScope, useCurrentTranslation, useTranslation } from './translations/useTranslation';

/** Storage is usually read sooner, and a spinner would only flicker and delay it. */
const SPINNER_AFTER_MS = 400;

const Opening = (): ReactElement => {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.middle}>{isSlow && <Waiting message={t('common.loading')} />}</View>;
};

const OnceOpened = (): ReactElement => {
  const { t } = useTranslation();
  const { device } = useServices();
  const startup = useStartup();
  if (startup === 'ready')
    return (
      <SyncWatch>
        <Navigation />
      </SyncWatch>
    );
  if (startup === 'opening') return <Opening />;
  return (
    <NothingYet icon="warning" title={t(`startup.${startup}`)} hint={t(`startup.${startup}Hint`)}>
      {startup === 'unreadable' && <ActionButton label={t('common.retry')} onPress={device.reopen} />}
    </NothingYet>
  );
};

export const App = (): ReactElement => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const language = useLanguage() ?? deviceLanguage();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  const translation = useCurrentTranslation();

  return (
    <ThemeScope value={theme}>
      <TranslationScope value={translation}>
        <GestureHandlerRootView style={styles.fill}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            <Surface style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
              <CrashGuard>
                <OnceOpened />
                <ConfirmHost />
              </CrashGuard>
            </Surface>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </TranslationScope>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
