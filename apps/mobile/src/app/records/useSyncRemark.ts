import type { SyncedType } from '@school-timetable/api';
import type { TFunction } from 'i18next';

import type { Remark } from '../components/ListRow';
import { useSyncTrouble } from '../components/SyncBanner';
import { useHasOffer, useRecordState } from '../stores';
import { refusalText } from '../translations/problemText';

/** What to say on a record that was refused, clashes with another, lost an edit, or has to wait. */
export const useSyncRemark = (
  t: TFunction,
  type: SyncedType,
  id: string,
  { tellsLostWork } = { tellsLostWork: true },
): Remark | undefined => {
  const { refusal, nameClash, dangling, mismatched, pending } = useRecordState(type, id);
  const hasLostWork = useHasOffer(id);
  const isSyncBehind = useSyncTrouble() !== null;
  if (refusal) return { tone: 'danger', text: t('sync.refused', { reason: refusalText(t, refusal.code) }) };
  if (nameClash) return { tone: 'warning', text: t('sync.nameClash') };
  if (dangling) return { tone: 'danger', text: t('sync.dangling') };
  if (mismatched) return { tone: 'danger', text: t('sync.mismatched') };
  if (hasLostWork && tellsLostWork) return { tone: 'warning', text: t('sync.lostWork') };
  return pending && isSyncBehind ? { tone: 'muted', icon: 'clock', text: t('sync.pending') } : undefined;
};
