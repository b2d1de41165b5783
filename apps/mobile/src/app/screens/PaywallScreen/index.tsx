import { FREE_LIMITS } from '@school-timetable/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import type { ScreenProps } from '../../navigation/routes';
import { useEntitlement } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { Benefits } from './Benefits';
import { ManagePlan } from './ManagePlan';
import { planStatus } from './planStatus';
import { Shop } from './Shop';

export const PaywallScreen = ({ navigation, route }: ScreenProps<'Paywall'>): ReactElement => {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const { isPro, source } = entitlement;
  const { limit, feature } = route.params ?? {};

  const headline = (): string => {
    if (isPro) return t('paywall.active');
    if (limit) return t(`paywall.limits.${limit}`, { limit: FREE_LIMITS[limit] });
    return t(feature ? `paywall.features.${feature}` : 'paywall.headline');
  };

  return (
    <Page title={t('paywall.title')} scrolls>
      <View style={styles.page}>
        <View style={styles.group} aria-live="polite">
          <Words role="heading" size="title" bold>
            {headline()}
          </Words>
          <Words tone="muted">{planStatus(t, entitlement) ?? t('paywall.promise')}</Words>
        </View>
        <Benefits />
        {isPro ? (
          <View style={styles.group}>
            <ActionButton kind="main" label={t('paywall.continue')} onPress={navigation.goBack} />
            <ManagePlan source={source} />
          </View>
        ) : (
          <Shop lastSource={source} />
        )}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: { padding: MARGIN, paddingBottom: 0, gap: 26 },
  group: { gap: 8 },
});
