import { isStale, type TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAttempt } from '../../forms/useAttempt';
import { useSchoolData, useServices } from '../../stores';
import type { Editor } from './useEditor';

type Props = { version: TimetableVersion; failure: Editor['failure']; onRepair: () => void };

export const Notices = ({ version, failure, onRepair }: Props): ReactElement => {
  const { t } = useTranslation();
  const { versions } = useServices();
  const { school } = useSchoolData();
  const { attempt, error } = useAttempt();
  const isLocked = version.status === 'locked';
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={failure.message}
          action={failure.retry && { label: t('common.retry'), onPress: failure.retry }}
        />
      )}
      {!!error && <Banner tone="danger" message={error} />}
      {isLocked && (
        <Banner
          icon="lock"
          message={t('timetable.locked', { name: version.name })}
          action={{ label: t('timetable.unlock'), onPress: () => attempt(() => versions.unlock(version.id)) }}
        />
      )}
      {isStale(version, school) && (
        <Banner
          tone="warning"
          message={t('timetable.stale')}
          action={isLocked ? undefined : { label: t('timetable.repair'), onPress: onRepair }}
        />
      )}
    </>
  );
};
