import { MAGIC_LINK_MINUTES } from '@school-timetable/api';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/ActionButton';
import { AppMark } from '../../components/AppMark';
import { Banner } from '../../components/Banner';
import { LegalLinks } from '../../components/LegalLinks';
import { Words } from '../../components/Words';
import { FormText } from '../../forms/FormFields';
import { FormPassword } from '../../forms/FormPassword';
import { useServerFeatures } from '../../queries';
import { useExpiredEmail } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { problemText } from '../../translations/problemText';
import { useTranslation } from '../../translations/useTranslation';
import { useWaysIn, type WayIn } from './useWaysIn';

export const SignInScreen = (): ReactElement => {
  const { t } = useTranslation();
  const expiredEmail = useExpiredEmail();
  const { control, submit, focusPassword, underWay, failure, retryLink, linkSentTo } = useWaysIn(expiredEmail ?? '');
  const sendsLinks = useServerFeatures().data?.magicLinks ?? true;
  const sendsBy = (way: WayIn) => ({
    label: t(`signIn.${way}`),
    busy: underWay === way,
    disabled: underWay !== undefined,
    onPress: () => submit(way),
  });
  const news = (): ReactElement | null => {
    if (failure) {
      const action = retryLink && { label: t('common.retry'), onPress: retryLink };
      return <Banner tone="danger" message={problemText(t, failure)} action={action} />;
    }
    if (underWay === 'openedLink') return <Banner message={t('signIn.checkingLink')} />;
    if (linkSentTo) {
      const message = t('signIn.linkSent', { email: linkSentTo, minutes: MAGIC_LINK_MINUTES });
      return <Banner tone="accent" icon="mail" message={message} />;
    }
    return expiredEmail ? <Banner message={t('signIn.expired')} /> : null;
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <View style={styles.head}>
            <AppMark size={64} />
            <Words role="heading" size="figure" bold centered>
              {t('common.appName')}
            </Words>
            <Words tone="muted" centered>
              {t('signIn.promise')}
            </Words>
          </View>
          <FormText
            control={control}
            name="email"
            label={t('signIn.emailField')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            returnKeyType="next"
            onSubmitEditing={focusPassword}
          />
          <FormPassword
            control={control}
            name="password"
            label={t('signIn.passwordField')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => submit('password')}
          />
          {news()}
          <View style={styles.buttons}>
            <ActionButton kind="main" {...sendsBy('password')} />
            <ActionButton {...sendsBy('newAccount')} />
            {sendsLinks && (
              <>
                <ActionButton kind="bare" icon="mail" {...sendsBy('link')} />
                <Words size="hint" tone="muted" centered>
                  {t('signIn.linkHint')}
                </Words>
              </>
            )}
          </View>
          <LegalLinks />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: MARGIN,
    gap: 18,
  },
  head: { alignItems: 'center', gap: 10, marginBottom: 14 },
  buttons: { gap: 10, marginTop: 6 },
});
