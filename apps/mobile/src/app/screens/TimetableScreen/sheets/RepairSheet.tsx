import { repair } from '@school-timetable/timetable';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Waiting } from '../../../components/Waiting';
import { useWork } from '../../../stores';
import { useData, useLessons } from '../editorContext';
import { ProposalSheet } from './ProposalSheet';

export const RepairSheet = (): ReactElement => {
  const { t } = useTranslation();
  const data = useData();
  const lessons = useLessons();
  const found = useWork(useCallback(() => repair(data, lessons), [data, lessons]));
  return (
    <ProposalSheet kind="repair" proposed={found?.lessons} waiting={<Waiting message={t('timetable.repairing')} />} />
  );
};
