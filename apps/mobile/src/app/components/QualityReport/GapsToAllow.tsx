import { findGapsToAllow, type SchoolData } from '@school-timetable/timetable';
import { type ReactElement, type ReactNode, useCallback } from 'react';

import type { Follow } from '../../navigation/useFollow';
import { useWork } from '../../stores';
import { useWording } from '../../translations/useWording';
import { FindingRow } from '../FindingRow';

type Props = { data: SchoolData; onFollow: Follow; renderAction?: (classIds: readonly string[]) => ReactNode };

/** For a school that is proved impossible: names the classes that only need free periods allowed, if that is all. */
export const GapsToAllow = ({ data, onFollow, renderAction }: Props): ReactElement | null => {
  const words = useWording(undefined, data);
  const classIds = useWork(useCallback(() => findGapsToAllow(data), [data]));
  if (!classIds?.length) return null;
  return (
    <>
      <FindingRow finding={words.gapsToAllow(classIds)} onFollow={onFollow} />
      {renderAction?.(classIds)}
    </>
  );
};
