import type { Plan, Store } from '@school-timetable/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { LegalLinks } from '../../components/LegalLinks';
import { Waiting } from '../../components/Waiting';
import { Words } from '../../components/Words';
import { useServices } from '../../stores';
import { problemText } from '../../translations/problemText';
import { useTranslation } from '../../translations/useTranslation';
import { ManagePlan } from './ManagePlan';
import { ownStore, STORES } from './ownStore';
import { PlanChoice } from './PlanChoice';

const OUTCOME_TONES = {
  pending: 'plain',
  suspended: 'warning',
  unverified: 'warning',
  nothingOwned: 'plain',
  ended: 'plain',
  storeUnreachable: 'danger',
  storeRefused: 'danger',
} as const;

/** The plans, with what the stores require beside them: price and period, renewal terms, Restore and legal links. */
export const Shop = ({ lastSource }: { lastSource: Store | null }): ReactElement => {
  const { t } = useTranslation();
  const { purchases } = useServices();
  const [preferred, setPreferred] = useState<Plan>('year');
  const offers = useQuery({ queryKey: ['offers'], queryFn: purchases.listOffers, gcTime: 0 });
  const order = useMutation({
    mutationFn: (wish: Plan | 'restore') => (wish === 'restore' ? purchases.restore() : purchases.buy(wish)),
  });

  if (offers.isPending) return <Waiting message={t('common.loading')} />;
  if (offers.data === null)
    return (
      <View style={styles.shop}>
        <Banner message={t('paywall.soldOnPhones')} />
        <ManagePlan source={lastSource} />
      </View>
    );

  const chosen = offers.data?.find(({ plan }) => plan === preferred) ?? offers.data?.[0];
  const ordering = (wish: Plan | 'restore') => ({
    busy: order.isPending && order.variables === wish,
    disabled: order.isPending,
    onPress: () => order.mutate(wish),
  });
  const outcome = order.data === 'pro' || order.data === 'cancelled' ? undefined : order.data;
  const store = ownStore();

  return (
    <View style={styles.shop}>
      <View role="radiogroup" style={styles.shop}>
        {offers.data?.map((offer) => (
          <PlanChoice
            key={offer.plan}
            offer={offer}
            isChosen={offer === chosen}
            onChoose={() => setPreferred(offer.plan)}
          />
        ))}
      </View>
      {order.error && <Banner tone="danger" message={problemText(t, order.error)} />}
      {outcome && <Banner tone={OUTCOME_TONES[outcome]} message={t(`paywall.outcomes.${outcome}`)} />}
      {chosen ? (
        <ActionButton kind="main" label={t('paywall.subscribe')} {...ordering(chosen.plan)} />
      ) : (
        <Banner
          tone="danger"
          message={t('paywall.noPlans')}
          action={{ label: t('common.retry'), onPress: () => offers.refetch() }}
        />
      )}
      <ActionButton kind="bare" label={t('paywall.restore')} {...ordering('restore')} />
      <ManagePlan source={outcome === 'suspended' && store ? store : lastSource} />
      <Words size="hint" tone="muted">
        {store && chosen?.price !== null ? t('paywall.renewal', { store: STORES[store].name }) : t('paywall.testHint')}
      </Words>
      <LegalLinks />
    </View>
  );
};

const styles = StyleSheet.create({
  shop: { gap: 10 },
});
