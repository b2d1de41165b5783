import { repair } from '@school-timetable/timetable';
import { type ReactElement, useCallback } from 'react';

import { Waiting } from '../../../components/Waiting';
import { useServices, useWork } from '../../../stores';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useLessons } from '../editorContext';
import { ProposalSheet } from './ProposalSheet';

/** By the clock, since the same effort takes a slow phone many times longer. */
const LONGEST_MS = 10_000;

export const RepairSheet = (): ReactElement => {
  const { t } = useTranslation();
  const data = useData();
  const lessons = useLessons();
  const { pacer } = useServices();
  const start = useCallback(() => {
    const began = pacer.foregroundClock();
    return repair(data, lessons, () => (pacer.foregroundClock() - began) / LONGEST_MS);
  }, [data, lessons, pacer]);
  const found = useWork(start);
  return (
    <ProposalSheet kind="repair" proposed={found?.lessons} waiting={<Waiting message={t('timetable.repairing')} />} />
  );
};
