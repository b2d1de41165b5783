import { LIST_OF, usableCells } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AdSlot } from '../../components/AdSlot';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { NAMED_TYPES, useRoutes } from '../../navigation/routes';
import { LoadSummary } from '../../records/LoadSummary';
import { classLoad } from '../../records/workload';
import { useActiveVersion, useInspection, useSchoolData } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { Figures } from './Figures';
import { FirstSteps } from './FirstSteps';
import { Notices } from './Notices';
import { Obstacles } from './Obstacles';
import { TimetableSummary } from './TimetableSummary';

export const DashboardScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const data = useSchoolData();
  const version = useActiveVersion();
  const { school, classes, requirements } = data;
  const hasCourses = classes.length > 0 && requirements.length > 0;

  const capacity = usableCells(school).length;
  const loads = classes.map(({ id }) => classLoad(data, id));
  const hours = loads.reduce((sum, load) => sum + load.hours, 0);
  const slots = loads.reduce((sum, load) => sum + load.limit, 0);
  const inspection = useInspection(data, version);
  // A locked version is scored by its own copy of the school, so it says nothing about today's.
  const isInDoubt = !version || version.status === 'locked' || (!!inspection && inspection.score < 100);

  const generate = { label: t('sections.Generate'), onPress: () => navigation.navigate('Generate') };
  const view = { label: t('dashboard.view'), onPress: () => navigation.navigate('Timetable') };
  return (
    <Page
      title={t('sections.Dashboard')}
      scrolls
      footer={
        <>
          <ActionButton kind={hasCourses ? 'main' : 'outlined'} {...(version ? view : generate)} />
          <View style={styles.pair}>
            <ActionButton {...(version ? generate : view)} disabled={!version} style={styles.half} />
            <ActionButton
              label={t('sections.Records')}
              onPress={() => navigation.navigate('Records')}
              style={styles.half}
            />
          </View>
          <AdSlot />
        </>
      }
    >
      <Obstacles data={data} isInDoubt={isInDoubt} />
      <Notices data={data} />
      <View style={styles.head}>
        <Words size="title" bold>
          {school.name}
        </Words>
        <Words size="small" tone="muted">
          {t('schools.week', { count: school.days.length, slots: capacity })}
        </Words>
      </View>
      <Figures
        figures={NAMED_TYPES.map((type) => ({
          label: t(`dashboard.${type}`, { count: data[LIST_OF[type]].length }),
          name: t(`records.${type}.all`),
          value: data[LIST_OF[type]].length,
          onPress: () => navigation.navigate('Records', { type }),
        }))}
      />
      {classes.length > 0 && (
        <LoadSummary
          label={t('dashboard.required')}
          figures={t('dashboard.hoursInSlots', { hours, count: slots })}
          hours={hours}
          limit={slots}
        />
      )}
      {hasCourses && (
        <ListRow
          title={t('allocation.title')}
          detail={t('allocation.hint')}
          leadsOn
          onPress={() => navigation.navigate('Allocation')}
        />
      )}
      {version && requirements.length > 0 ? (
        <TimetableSummary data={data} version={version} inspection={inspection} />
      ) : (
        <FirstSteps firstClass={classes[0]} hasCourses={hasCourses} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  head: { padding: MARGIN, gap: 4 },
  pair: { flexDirection: 'row', gap: 8 },
  half: { flex: 1 },
});
