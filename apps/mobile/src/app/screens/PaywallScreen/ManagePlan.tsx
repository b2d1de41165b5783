import type { Store } from '@school-timetable/api';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Words } from '../../components/Words';
import { useTranslation } from '../../translations/useTranslation';
import { ownStore, STORES } from './ownStore';

/** Leads to where a plan is cancelled, resumed or paid for again. */
export const ManagePlan = ({ source }: { source: Store | null }): ReactElement | null => {
  const { t } = useTranslation();
  if (!source || source === 'local') return null;
  return source === (ownStore() ?? source) ? (
    <ActionButton
      kind="bare"
      label={t('paywall.manage')}
      onPress={() => Linking.openURL(STORES[source].subscriptions)}
    />
  ) : (
    <Words size="hint" tone="muted" centered>
      {t('paywall.manageElsewhere')}
    </Words>
  );
};
