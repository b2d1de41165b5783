import { precheck, type Requirement, type SchoolData } from '@school-timetable/timetable';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRoutes } from '../../navigation/routes';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { findById } from '../../records/findById';
import { workloadOf } from '../../records/workload';
import { useFoundDamage, useServices, useSyncStatus } from '../../stores';

/** What would otherwise go unseen until the user came upon the record. */
export const Notices = ({
  data,
  allCourses,
}: {
  data: SchoolData;
  allCourses: readonly Requirement[];
}): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const openRecord = useOpenRecord();
  const { device } = useServices();
  const { classes, requirements } = data;
  const { refused } = useSyncStatus();
  const foundDamage = useFoundDamage();

  const danglingCount = allCourses.length - requirements.length;
  const dangling = danglingCount > 0 ? allCourses.find(({ id }) => !findById(requirements, id)) : undefined;
  const idle = requirements.length > 0 ? classes.filter(({ id }) => !workloadOf(requirements).hasCourses(id)) : [];
  const blockers = useMemo(() => precheck(data).filter(({ kind }) => kind !== 'nothingToPlace'), [data]);
  const show = (onPress: () => void) => ({ label: t('dashboard.show'), onPress });
  return (
    <>
      {foundDamage && (
        <Banner
          tone="warning"
          message={t('dashboard.damage')}
          action={{ label: t('common.close'), onPress: device.dismissDamage }}
        />
      )}
      {refused > 0 && (
        <Banner
          tone="danger"
          message={t('dashboard.refused', { count: refused })}
          action={show(() => navigation.navigate('Records'))}
        />
      )}
      {blockers.length > 0 && (
        <Banner
          tone="warning"
          message={t('dashboard.blocked', { count: blockers.length })}
          action={show(() => navigation.navigate('Generate'))}
        />
      )}
      {dangling && (
        <Banner
          tone="warning"
          message={t('dashboard.dangling', { count: danglingCount })}
          action={show(() => openRecord({ type: 'requirement', id: dangling.id }))}
        />
      )}
      {idle[0] && (
        <Banner
          message={t('dashboard.idle', { count: idle.length, name: idle[0].name })}
          action={show(() => openRecord({ type: 'class', id: idle[0]!.id }))}
        />
      )}
    </>
  );
};
