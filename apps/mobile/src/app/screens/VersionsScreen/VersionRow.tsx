import { inspect, isStale, type TimetableVersion } from '@school-timetable/timetable';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRow } from '../../components/ListRow';
import { detailLine } from '../../records/detailLine';
import { SyncedRow } from '../../records/SyncedRow';
import { useActiveVersion, useSchoolData } from '../../stores';
import { dateTimeText } from '../../translations/dates';

type Props = Pick<ComponentProps<typeof ListRow>, 'onPress' | 'disabled' | 'accessory'> & { version: TimetableVersion };

export const VersionRow = ({ version, ...row }: Props): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const isActive = useActiveVersion()?.id === version.id;
  const { id, name, status, createdAt, lessons } = version;
  const facts = [
    isActive && t('versions.active'),
    (status === 'edited' || status === 'locked') && t(`timetable.status.${status}`),
    dateTimeText(createdAt),
  ];
  return (
    <SyncedRow
      {...row}
      type="version"
      id={id}
      title={name}
      detail={detailLine(...facts)}
      remark={isStale(version, data.school) ? { tone: 'warning', text: t('versions.stale') } : undefined}
      value={t('timetable.score', { score: inspect(data, lessons).score })}
      valueTone="plain"
      selected={isActive}
    />
  );
};
