import { isStale, type TimetableVersion } from '@school-timetable/timetable';
import type { ComponentProps, ReactElement } from 'react';

import type { ListRow } from '../../components/ListRow';
import { detailLine } from '../../records/detailLine';
import { SyncedRow } from '../../records/SyncedRow';
import { useActiveVersion, useInspection, useSchoolData, useVersionData } from '../../stores';
import { dateTimeText } from '../../translations/dates';
import { useTranslation } from '../../translations/useTranslation';

type Props = Pick<ComponentProps<typeof ListRow>, 'onPress' | 'disabled' | 'accessory'> & { version: TimetableVersion };

export const VersionRow = ({ version, ...row }: Props): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const shown = useVersionData(version);
  const inspection = useInspection(data, version);
  const isActive = useActiveVersion()?.id === version.id;
  const { id, name, status, createdAt } = version;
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
      remark={
        isStale(version, data.school)
          ? { tone: 'warning', text: t('versions.stale') }
          : shown.differs
            ? { tone: 'muted', text: t('versions.changedSince') }
            : undefined
      }
      value={
        inspection && shown.data.requirements.length > 0 ? t('timetable.score', { score: inspection.score }) : undefined
      }
      valueTone="plain"
      selected={isActive}
    />
  );
};
