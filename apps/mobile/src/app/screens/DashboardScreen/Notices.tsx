import type { SchoolData } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { LostWork } from '../../components/LostWork';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { findById } from '../../records/findById';
import { classLoad } from '../../records/workload';
import { useFoundDamage, useRecords, useServices, useSyncStatus } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { useShowRefused } from './useShowRefused';

/** What would otherwise go unseen until the user came upon the record. */
export const Notices = ({ data }: { data: SchoolData }): ReactElement => {
  const { t } = useTranslation();
  const showRefused = useShowRefused();
  const openRecord = useOpenRecord();
  const { device } = useServices();
  const { classes, requirements } = data;
  const allCourses = useRecords('requirement');
  const { refused } = useSyncStatus();
  const foundDamage = useFoundDamage();

  const danglingCount = allCourses.length - requirements.length;
  const dangling = danglingCount > 0 ? allCourses.find(({ id }) => !findById(requirements, id)) : undefined;
  const idle = requirements.length > 0 ? classes.filter(({ id }) => classLoad(data, id).hours === 0) : [];
  const show = (onPress: () => void) => ({ label: t('dashboard.show'), onPress });
  return (
    <>
      <LostWork />
      {foundDamage && (
        <Banner
          tone="warning"
          message={t('dashboard.damage')}
          action={{ label: t('common.close'), onPress: device.dismissDamage }}
        />
      )}
      {refused > 0 && (
        <Banner tone="danger" message={t('dashboard.refused', { count: refused })} action={show(showRefused)} />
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
