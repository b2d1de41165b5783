import type { SyncedType } from '@school-timetable/api';
import type { ReactElement } from 'react';

import { Banner } from '../components/Banner';
import { useSyncRemark } from './useSyncRemark';

/** On a record's own screen: that it was refused, or clashes with another. */
export const SyncNotice = ({ type, id }: { type: SyncedType; id: string }): ReactElement | null => {
  const remark = useSyncRemark(type, id);
  return remark && remark.tone !== 'muted' ? <Banner tone={remark.tone} message={remark.text} /> : null;
};
