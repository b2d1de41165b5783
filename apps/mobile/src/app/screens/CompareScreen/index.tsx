import type { TimetableVersion, View } from '@school-timetable/timetable';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View as Box } from 'react-native';

import { changeGroups } from '../../components/changeGroups';
import { FindingList } from '../../components/FindingList';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { Waiting } from '../../components/Waiting';
import type { ScreenProps } from '../../navigation/routes';
import { useActiveVersion, useSchoolData, useVersions, useWork } from '../../stores';
import { READABLE_WIDTH } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { useWording } from '../../translations/useWording';
import { compare } from './comparison';
import { FigureTable } from './FigureTable';
import { VersionChoice } from './VersionChoice';
import { viewsThatDiffer, Weeks } from './Weeks';

const TABS = ['figures', 'changes', 'weeks'] as const;

const Compared = ({ from, to }: { from: TimetableVersion; to: TimetableVersion }): ReactElement => {
  const { t } = useTranslation();
  const today = useSchoolData();
  const comparison = useWork(useCallback(() => compare(from, to, today), [from, to, today]));
  const words = useWording(comparison?.sides[1].lessons, comparison?.sides[1].data);
  const [tab, setTab] = useState<(typeof TABS)[number]>('figures');
  const [chosen, setChosen] = useState<View>();
  const show = (view: View): void => {
    setChosen(view);
    setTab('weeks');
  };

  const body = (): ReactElement => {
    if (!comparison) return <Waiting message={t('compare.comparing')} />;
    const { sides, changes } = comparison;
    const views = viewsThatDiffer(comparison);
    const view = views.find(({ id }) => id === chosen?.id) ?? views[0];
    if (tab === 'figures') {
      return (
        <ScrollView contentContainerStyle={styles.readable}>
          <FigureTable sides={sides} words={words} />
        </ScrollView>
      );
    }
    if (!view) return <NothingYet icon="check" title={t('compare.same')} hint={t('compare.sameHint')} />;
    if (tab === 'weeks')
      return <Weeks comparison={comparison} view={view} onShow={setChosen} onChoose={() => setTab('changes')} />;
    return (
      <Box style={[styles.readable, styles.fill]}>
        <FindingList
          groups={changeGroups(t, words, changes)}
          onFollow={(place) => place.to === 'timetable' && show(place.view)}
        />
      </Box>
    );
  };
  return (
    <>
      <UnderlinedTabs
        tabs={TABS.map((value) => ({ value, label: t(`compare.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {body()}
    </>
  );
};

export const CompareScreen = ({ route }: ScreenProps<'Compare'>): ReactElement => {
  const { t } = useTranslation();
  const versions = useVersions();
  const active = useActiveVersion();
  const [[fromId, toId], setIds] = useState<readonly string[]>(route.params?.versionIds ?? []);
  const to = versions.find(({ id }) => id === toId) ?? active;
  const others = versions.filter(({ id }) => id !== to?.id);
  const from = others.find(({ id }) => id === fromId) ?? others[0];
  return (
    <Page fullWidth title={t('compare.title')}>
      {from && to ? (
        <>
          <Box style={styles.choices}>
            {/* Choosing the other side's version makes the two change places. */}
            <VersionChoice
              label={t('compare.from')}
              version={from}
              onChoose={(id) => setIds([id, id === to.id ? from.id : to.id])}
            />
            <VersionChoice
              label={t('compare.to')}
              version={to}
              onChoose={(id) => setIds([id === from.id ? to.id : from.id, id])}
            />
          </Box>
          <Compared from={from} to={to} />
        </>
      ) : (
        <NothingYet icon="versions" title={t('compare.needsTwo')} hint={t('compare.needsTwoHint')} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row' },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
});
