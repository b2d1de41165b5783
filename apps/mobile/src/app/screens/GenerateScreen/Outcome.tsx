import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { QualityReport } from '../../components/QualityReport';
import { useRoutes } from '../../navigation/routes';
import { useFollow } from '../../navigation/useFollow';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useSchoolData, useVersions } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import type { Stage } from './useGenerating';

type Props = { stage: Extract<Stage, { draft: unknown }>; onAgain: () => void };

export const Outcome = ({ stage, onAgain }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const follow = useFollow();
  const data = useSchoolData();
  const version = useVersions().find(({ id }) => stage.name === 'saved' && id === stage.versionId);
  useLeaveGuard(stage.name === 'unsaved');

  // The report follows the user's edits, but what the search found speaks only of the timetable that it left.
  const lessons = version?.lessons ?? stage.draft.lessons;
  const bottlenecks = lessons === stage.draft.lessons ? stage.draft.bottlenecks : undefined;
  const footer = (
    <>
      {stage.name === 'saved' ? (
        <ActionButton kind="main" label={t('generate.view')} onPress={() => navigation.navigate('Timetable')} />
      ) : (
        <ActionButton kind="main" label={t('generate.saveAgain')} busy={!stage.retry} onPress={() => stage.retry?.()} />
      )}
      <ActionButton kind="bare" label={t('generate.again')} onPress={onAgain} />
    </>
  );
  return (
    <Page title={t('sections.Generate')} error={stage.name === 'unsaved' ? stage.error : undefined} footer={footer}>
      <QualityReport
        data={data}
        lessons={lessons}
        bottlenecks={bottlenecks}
        caption={version && t('generate.savedAs', { name: version.name })}
        onFollow={follow}
        onImprove={version && (() => navigation.navigate('Timetable', { versionId: version.id, sheet: 'improve' }))}
      />
    </Page>
  );
};
