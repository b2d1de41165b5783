import { inspect, type TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { LostWork } from '../../components/LostWork';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { useSteady } from '../../components/useSteady';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useActiveVersion, useSchoolData } from '../../stores';
import { HandBar } from './HandBar';
import { LessonGrid } from './LessonGrid';
import { Notices } from './Notices';
import { ScoreButton } from './ScoreButton';
import { Sheets } from './sheets';
import { StatusBar } from './StatusBar';
import { useWorkspace } from './useWorkspace';
import { ViewChooser } from './ViewChooser';

const VersionPage = ({ stored, params }: { stored: TimetableVersion; params: Routes['Timetable'] }): ReactElement => {
  const { t } = useTranslation();
  const workspace = useWorkspace(stored, params);
  const { version, viewing, week, holding, note, failure, open } = workspace;
  const inspection = inspect(useSchoolData(), version.lessons);
  // Opening a sheet, saving and syncing then redraw neither the chooser nor the grid.
  const show = useSteady(viewing.show);
  const onPress = useSteady(workspace.pressCell);
  const onLongPress = useSteady(workspace.holdCell);
  useLeaveGuard(!!failure?.retry);
  return (
    <Page
      title={t('sections.Timetable')}
      action={<ScoreButton score={inspection.score} status={version.status} onPress={() => open({ name: 'report' })} />}
    >
      <LostWork only={({ steps }) => steps[0]!.type === 'version'} />
      <Notices version={version} failure={failure} onRepair={() => open({ name: 'repair' })} />
      <ViewChooser {...viewing} show={show} lessons={version.lessons} />
      {week ? (
        <LessonGrid
          week={week}
          type={viewing.type}
          holding={holding}
          chosen={note?.cell ?? null}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      ) : (
        <NothingYet icon={viewing.type} title={t(`timetable.none.${viewing.type}`)} hint={t('timetable.noneHint')} />
      )}
      {holding ? (
        <HandBar workspace={workspace} holding={holding} />
      ) : (
        <StatusBar workspace={workspace} inspection={inspection} />
      )}
      <Sheets workspace={workspace} />
    </Page>
  );
};

export const TimetableScreen = ({ route, navigation }: ScreenProps<'Timetable'>): ReactElement => {
  const { t } = useTranslation();
  const version = useActiveVersion();
  if (version) return <VersionPage key={version.id} stored={version} params={route.params} />;
  return (
    <Page title={t('sections.Timetable')}>
      <LostWork only={({ steps }) => steps[0]!.type === 'version'} />
      <NothingYet icon="timetable" title={t('timetable.noVersion')} hint={t('timetable.noVersionHint')}>
        <ActionButton kind="main" label={t('generate.start')} onPress={() => navigation.navigate('Generate')} />
      </NothingYet>
    </Page>
  );
};
