import type { SyncedType } from '@school-timetable/api';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '../components/ListRow';
import { useSyncRemark } from './useSyncRemark';

type Props = ComponentProps<typeof ListRow> & { type: SyncedType; id: string };

/** A record's row, which also says how the record stands with sync. */
export const SyncedRow = ({ type, id, ...row }: Props): ReactElement => (
  <ListRow {...row} otherRemark={useSyncRemark(type, id)} />
);
