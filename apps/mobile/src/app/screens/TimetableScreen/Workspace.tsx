import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { useRoutes } from '../../navigation/routes';
import { useOncePainted } from '../../stores';
import { PANEL_WIDTH } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { useEditorState } from './editorContext';
import { Grids } from './Grids';
import { HandBar } from './HandBar';
import { Notices } from './Notices';
import { RecordList } from './RecordList';
import { ScoreButton } from './ScoreButton';
import { Sheets } from './sheets';
import { StatusBar } from './StatusBar';
import { ViewChooser } from './ViewChooser';

/** From this width there is room for the menu, a week and a panel at once. */
const ROOM_FOR_A_LIST = 1180;

const BarUnderGrid = (): ReactElement => {
  const hand = useEditorState((state) => state.hand);
  return hand ? <HandBar hand={hand} /> : <StatusBar />;
};

/** The list keeps the panel's place, so that the week holds still when a sheet opens over it. */
const ListUnderSheets = (): ReactElement => {
  const isPainted = useOncePainted(true, false);
  const isCovered = useEditorState(({ sheet }) => sheet !== null);
  const borderColor = useTheme().line.hairline;
  return (
    <>
      <View aria-hidden={isCovered} {...{ inert: isCovered }} style={[styles.list, { borderColor }]}>
        {isPainted && <RecordList />}
      </View>
      <View style={styles.overList}>
        <Sheets />
      </View>
    </>
  );
};

const NoCourses = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  return (
    <Page title={t('sections.Timetable')}>
      <NothingYet icon="timetable" title={t('timetable.noCourses')} hint={t('timetable.noCoursesHint')}>
        <ActionButton kind="main" label={t('sections.Records')} onPress={() => navigation.navigate('Records')} />
      </NothingYet>
    </Page>
  );
};

export const Workspace = (): ReactElement => {
  const { t } = useTranslation();
  const hasCourses = useEditorState(({ data }) => data.requirements.length > 0);
  const isOneWeek = useEditorState(({ isWholeSchool }) => !isWholeSchool);
  const hasList = useWindowDimensions().width >= ROOM_FOR_A_LIST && isOneWeek;
  if (!hasCourses) return <NoCourses />;
  return (
    <Page fullWidth title={t('sections.Timetable')} action={<ScoreButton />}>
      <View style={styles.row}>
        <View style={styles.main}>
          <Notices />
          <ViewChooser />
          <Grids />
          <BarUnderGrid />
        </View>
        {hasList ? <ListUnderSheets /> : <Sheets />}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  list: { width: PANEL_WIDTH, maxWidth: '40%', borderLeftWidth: 1 },
  overList: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
