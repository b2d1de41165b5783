import type { SyncedType } from '@school-timetable/api';
import type { ReactElement } from 'react';

import { Banner } from '../components/Banner';
import { LostWork } from '../components/LostWork';
import { useSyncRemark } from './useSyncRemark';

type Props = { type: SyncedType; id: string; offersBack?: boolean; onRestored?: () => void };

/** On a record's own screen: that it was refused, clashes with another, or lost an edit, which it offers back. */
export const SyncNotice = ({ type, id, offersBack = true, onRestored }: Props): ReactElement => {
  const remark = useSyncRemark(type, id, { tellsLostWork: false });
  return (
    <>
      {remark && remark.tone !== 'muted' && <Banner tone={remark.tone} message={remark.text} />}
      {offersBack && <LostWork only={({ named }) => named.id === id} onRestored={onRestored} />}
    </>
  );
};
