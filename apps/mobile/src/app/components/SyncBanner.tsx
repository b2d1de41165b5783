import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../stores';
import { Banner } from './Banner';

export const SyncBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const { phase } = useSyncStatus();
  if (phase === 'offline') return <Banner icon="offline" message={t('sync.offline')} />;
  if (phase === 'storageFailed') return <Banner tone="danger" message={t('sync.storageFailed')} />;
  return null;
};
