import type { SyncedType } from '@school-timetable/api';

import type { Refusal } from '../../repositories/deviceData';
import type { AppState } from '../../usecases/createDeviceStore';
import { recordStateOf } from '../../usecases/views/recordState';
import type { Remark } from '../components/ListRow';
import { useSyncTrouble } from '../components/SyncBanner';
import { useAppState } from '../stores/useAppState';
import { refusalText } from '../translations/problemText';
import { useTranslation } from '../translations/useTranslation';

const LOOKS = {
  nameClash: { tone: 'warning' },
  dangling: { tone: 'danger' },
  mismatched: { tone: 'danger' },
  lostWork: { tone: 'warning' },
  pending: { tone: 'muted', icon: 'clock' },
} as const;

/** What to say on a school, or a record of the open one, that was refused, clashes, lost an edit, or has to wait. */
export const useSyncRemark = (
  type: SyncedType,
  id: string,
  { tellsLostWork } = { tellsLostWork: true },
): Remark | undefined => {
  const { t } = useTranslation();
  const isSyncBehind = useSyncTrouble() !== null;
  const gravest = useAppState(({ stored, open, offers }: AppState): Refusal | keyof typeof LOOKS | undefined => {
    const copy = type === 'school' ? stored.schools.get(id) : open?.copy;
    const { refusal, nameClash, dangling, mismatched, pending } = recordStateOf(type, id, copy, open?.data);
    if (refusal) return refusal;
    if (nameClash) return 'nameClash';
    if (dangling) return 'dangling';
    if (mismatched) return 'mismatched';
    if (tellsLostWork && offers.some(({ named }) => named.id === id)) return 'lostWork';
    return pending && isSyncBehind ? 'pending' : undefined;
  });
  if (typeof gravest === 'string') return { ...LOOKS[gravest], text: t(`sync.${gravest}`) };
  return gravest && { tone: 'danger', text: t('sync.refused', { reason: refusalText(t, gravest.code) }) };
};
