import type { Backup } from '@school-timetable/exchange';
import { useMemo } from 'react';

import { useActiveVersion, useSchoolData, useVersions } from '../../stores';

/** The open school with its versions. It is the same object until they change, since a preview is made anew for each. */
export const useBackup = (): Backup => {
  const data = useSchoolData();
  const versions = useVersions();
  const activeVersionId = useActiveVersion()?.id ?? null;
  return useMemo(() => ({ data, versions, activeVersionId }), [data, versions, activeVersionId]);
};
