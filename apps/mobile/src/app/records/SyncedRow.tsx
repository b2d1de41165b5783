import type { SyncedType } from '@school-timetable/api';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '../components/ListRow';
import { useSyncRemark } from './useSyncRemark';

type Props = ComponentProps<typeof ListRow> & { type: SyncedType; id: string };

/** A record's row. Trouble with syncing it comes before the row's own `remark`, and mere waiting comes after. */
export const SyncedRow = ({ type, id, remark, ...row }: Props): ReactElement => {
  const syncRemark = useSyncRemark(type, id);
  return <ListRow {...row} remark={syncRemark?.tone === 'muted' ? (remark ?? syncRemark) : (syncRemark ?? remark)} />;
};
