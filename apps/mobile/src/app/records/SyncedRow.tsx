import type { SyncedType } from '@school-timetable/api';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '../components/ListRow';
import { useSyncRemark } from './useSyncRemark';

/** The list hands `t` down, since its hook would cost more than the rest of a row. */
type Props = ComponentProps<typeof ListRow> & { t: TFunction; type: SyncedType; id: string };

/** A record's row, which also says how the record stands with sync. */
export const SyncedRow = ({ t, type, id, ...row }: Props): ReactElement => (
  <ListRow {...row} otherRemark={useSyncRemark(t, type, id)} />
);
