import { isStale, type SchoolData, type TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/SectionTitle';
import { useRoutes } from '../../navigation/routes';
import { SyncNotice } from '../../records/SyncNotice';
import { Figures } from './Figures';
import { useInspection } from './useInspection';

export const TimetableSummary = ({ data, version }: { data: SchoolData; version: TimetableVersion }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const inspection = useInspection(data, version);
  const score = inspection?.score;
  const onPress = (): void => navigation.navigate('Timetable', { sheet: 'report' });
  const faults = (value: number | undefined) => ({
    value,
    tone: value ? ('danger' as const) : undefined,
    onPress: () => navigation.navigate('Timetable', value ? { sheet: 'problems' } : undefined),
  });
  return (
    <>
      <SectionTitle>{t('dashboard.timetable', { name: version.name })}</SectionTitle>
      <Figures
        figures={[
          { label: t('dashboard.score'), value: score, tone: score === 100 ? 'accent' : undefined, onPress },
          { label: t('dashboard.emptySlots'), ...faults(inspection?.emptySlotCount) },
          { label: t('dashboard.conflicts'), ...faults(inspection?.conflicts.length) },
        ]}
      />
      {isStale(version, data.school) && <Banner tone="warning" message={t('dashboard.stale')} />}
      <SyncNotice type="version" id={version.id} />
    </>
  );
};
