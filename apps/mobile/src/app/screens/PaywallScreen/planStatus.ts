import type { Entitlement } from '@school-timetable/api';
import type { TFunction } from 'i18next';

import { dateText } from '../../translations/dates';

/** Which plan runs until when, or when Pro ended. Nothing for someone who never had it. */
export const planStatus = (t: TFunction, { isPro, plan, expiresAt, source }: Entitlement): string | undefined => {
  if (!plan || !expiresAt) return undefined;
  const date = dateText(expiresAt);
  if (!isPro) return t('paywall.endedOn', { date });
  return t('paywall.paidUntil', { plan: t(source === 'local' ? 'paywall.test' : `paywall.plans.${plan}`), date });
};
