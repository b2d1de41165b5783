import { findGapsToAllow, type SchoolData } from '@school-timetable/timetable';
import { type ReactElement, useCallback } from 'react';

import type { Follow } from '../../navigation/useFollow';
import { useWork } from '../../stores';
import { useWording } from '../../translations/useWording';
import { FindingRow } from '../FindingRow';

/** For a school that is proved impossible: names the classes that only need free periods allowed, if that is all. */
export const GapsToAllow = ({ data, onFollow }: { data: SchoolData; onFollow: Follow }): ReactElement | null => {
  const words = useWording(undefined, data);
  const classIds = useWork(useCallback(() => findGapsToAllow(data), [data]));
  return classIds?.length ? <FindingRow finding={words.gapsToAllow(classIds)} onFollow={onFollow} /> : null;
};
