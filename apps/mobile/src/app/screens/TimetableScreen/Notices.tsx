import { isStale } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { LostWork } from '../../components/LostWork';
import { useAttempt } from '../../forms/useAttempt';
import { useActiveVersion, useSchoolData, useServices, useUnlock, useVersionData } from '../../stores';
import { problemText } from '../../translations/problemText';
import { useTranslation } from '../../translations/useTranslation';
import { useEditor, useEditorState } from './editorContext';

export const LostVersions = (): ReactElement => <LostWork only={({ steps }) => steps[0]!.type === 'version'} />;

export const Notices = (): ReactElement => {
  const { t } = useTranslation();
  const { versions } = useServices();
  const { open, retry } = useEditor();
  const unlock = useUnlock();
  const version = useEditorState((state) => state.version);
  const failure = useEditorState((state) => state.failure);
  const { school } = useSchoolData();
  const { differs } = useVersionData(version);
  const { attempt, error } = useAttempt();
  const { id, name } = version;
  const isActive = useActiveVersion()?.id === id;
  const isLocked = version.status === 'locked';
  return (
    <>
      <LostVersions />
      {failure && (
        <Banner
          tone="danger"
          message={problemText(t, failure.error)}
          action={failure.canRetry ? { label: t('common.retry'), onPress: retry } : undefined}
        />
      )}
      {!!error && <Banner tone="danger" message={error} />}
      {!isActive && (
        <Banner
          icon="versions"
          message={t('timetable.notActive', { name })}
          action={{ label: t('timetable.setActive'), onPress: () => attempt(() => versions.setActive(id)) }}
        />
      )}
      {isLocked && (
        <Banner
          icon="lock"
          message={[t('timetable.locked', { name }), differs && t('versions.differs')].filter(Boolean).join(' ')}
          action={{ label: t('timetable.unlock'), onPress: () => attempt(() => unlock(version)) }}
        />
      )}
      {isStale(version, school) && (
        <Banner
          tone="warning"
          message={t('timetable.stale')}
          action={isLocked ? undefined : { label: t('timetable.repair'), onPress: () => open({ name: 'repair' }) }}
        />
      )}
    </>
  );
};
