import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';

import { type SyncStatus, useSyncStatus } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { Banner } from './Banner';

const SLOW_AFTER_MS = 2000;

type SyncTrouble = Exclude<SyncStatus['phase'], 'idle' | 'syncing'> | 'slow' | null;

const SyncTroubleScope = createContext<SyncTrouble>(null);

/** Null while sync keeps up, so that an ordinary save makes nothing flicker. */
export const useSyncTrouble = (): SyncTrouble => useContext(SyncTroubleScope);

export const SyncWatch = ({ children }: { children: ReactNode }): ReactElement => {
  const { phase } = useSyncStatus();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (phase !== 'syncing') return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [phase]);
  const trouble = phase !== 'idle' && phase !== 'syncing' ? phase : isSlow ? 'slow' : null;
  return <SyncTroubleScope value={trouble}>{children}</SyncTroubleScope>;
};

const LOOKS = {
  offline: { icon: 'offline' },
  slow: { icon: 'clock' },
  serverFailed: { icon: 'warning' },
  needsNewerApp: { tone: 'warning' },
  storageFailed: { tone: 'danger' },
} as const;

export const SyncBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const trouble = useSyncTrouble();
  return trouble && <Banner {...LOOKS[trouble]} message={t(`sync.${trouble}`)} />;
};
