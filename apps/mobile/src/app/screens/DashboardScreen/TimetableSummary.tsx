import { type Inspection, isStale, type SchoolData, type TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/SectionTitle';
import { useRoutes } from '../../navigation/routes';
import { SyncNotice } from '../../records/SyncNotice';
import { useTranslation } from '../../translations/useTranslation';
import { Figures } from './Figures';

type Props = { data: SchoolData; version: TimetableVersion; inspection: Inspection | undefined };

export const TimetableSummary = ({ data, version, inspection }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const score = inspection?.score;
  const onPress = (): void => navigation.navigate('Timetable', { sheet: 'report' });
  const faults = (kind: 'emptySlots' | 'conflicts', value: number | undefined) => ({
    label: t(`dashboard.${kind}`, { count: value ?? 2 }),
    name: t(`dashboard.${kind}_other`),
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
          faults('emptySlots', inspection?.emptySlotCount),
          faults('conflicts', inspection?.conflicts.length),
        ]}
      />
      {isStale(version, data.school) && <Banner tone="warning" message={t('dashboard.stale')} />}
      <SyncNotice type="version" id={version.id} offersBack={false} />
    </>
  );
};
