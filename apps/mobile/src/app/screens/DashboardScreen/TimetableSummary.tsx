import { isStale, type TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/SectionTitle';
import { useRoutes } from '../../navigation/routes';
import { SyncNotice } from '../../records/SyncNotice';
import { useSchoolData } from '../../stores';
import { Figures } from './Figures';
import { useInspection } from './useInspection';

export const TimetableSummary = ({ version }: { version: TimetableVersion }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const data = useSchoolData();
  const inspection = useInspection(data, version);
  const score = inspection?.score;
  const onPress = (): void => navigation.navigate('Timetable');
  const faults = (value: number | undefined) => ({ value, tone: value ? ('danger' as const) : undefined });
  return (
    <>
      <SectionTitle>{t('dashboard.timetable', { name: version.name })}</SectionTitle>
      <Figures
        figures={[
          { label: t('dashboard.score'), value: score, tone: score === 100 ? 'accent' : undefined, onPress },
          { label: t('dashboard.emptySlots'), ...faults(inspection?.emptySlotCount), onPress },
          { label: t('dashboard.conflicts'), ...faults(inspection?.conflicts.length), onPress },
        ]}
      />
      {isStale(version, data.school) && <Banner tone="warning" message={t('dashboard.stale')} />}
      <SyncNotice type="version" id={version.id} />
    </>
  );
};
